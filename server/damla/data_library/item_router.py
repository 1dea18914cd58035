from pathlib import PurePath
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, Response
from fastapi.concurrency import run_in_threadpool

from damla.core.dependencies import GatewaysDep, SessionDep
from damla.core.downloads import build_download_headers
from damla.core.errors import NotFoundError
from damla.core.pagination import Page, PageParamsDep
from damla.core.search import SearchText
from damla.core.uploads import MULTIPART_OVERHEAD_BYTES
from damla.data_library import items
from damla.data_library.schemas import (
    LibraryFileCreate,
    LibraryItemResponse,
    LibraryItemUpdate,
    LibraryLinkCreate,
    LibraryScope,
)
from damla.organisations.dependencies import ManagedOrganisationDep

MAX_FILE_BODY_BYTES = items.MAX_FILE_BYTES + MULTIPART_OVERHEAD_BYTES

router = APIRouter(prefix="/library", tags=["library"])


class BinaryResponse(Response):
    """A browser never renders this type, so an upload cannot run on the panel's origin."""

    media_type = "application/octet-stream"


@router.get("")
def list_library_items(
    organisation: ManagedOrganisationDep,
    page: PageParamsDep,
    session: SessionDep,
    scope: LibraryScope = LibraryScope.OWN,
    q: SearchText = "",
) -> Page[LibraryItemResponse]:
    """Newest first. `q` searches the title, source, year and tags."""
    return items.fetch_items(session, organisation.id, scope, q, page)


@router.post("/links", status_code=201)
def create_library_link(
    organisation: ManagedOrganisationDep, body: LibraryLinkCreate, session: SessionDep
) -> LibraryItemResponse:
    item = items.find_retried_item(session, organisation.id, body)
    return LibraryItemResponse.model_validate(
        item or items.create_item(session, organisation, body)
    )


@router.post("/files", status_code=201, max_body_size=MAX_FILE_BODY_BYTES)
async def upload_library_file(
    organisation: ManagedOrganisationDep,
    body: Annotated[LibraryFileCreate, Form(media_type="multipart/form-data")],
    session: SessionDep,
    gateways: GatewaysDep,
) -> LibraryItemResponse:
    item = await run_in_threadpool(items.find_retried_item, session, organisation.id, body)
    if item is None:
        item = await run_in_threadpool(items.create_item, session, organisation, body)
        await gateways.storage.save_upload(item.file_key, await body.file.read())
    return LibraryItemResponse.model_validate(item)


@router.put("/{library_item_id}")
def update_library_item(
    organisation: ManagedOrganisationDep,
    library_item_id: UUID,
    body: LibraryItemUpdate,
    session: SessionDep,
) -> LibraryItemResponse:
    item = items.get_owned_item(session, organisation.id, library_item_id)
    items.update_item(session, item, body)
    return LibraryItemResponse.model_validate(item)


@router.delete("/{library_item_id}", status_code=204)
def delete_library_item(
    organisation: ManagedOrganisationDep, library_item_id: UUID, session: SessionDep
) -> None:
    items.delete_item(session, items.get_owned_item(session, organisation.id, library_item_id))


@router.get("/{library_item_id}/file", response_class=BinaryResponse)
def download_library_file(
    organisation: ManagedOrganisationDep,
    library_item_id: UUID,
    session: SessionDep,
    gateways: GatewaysDep,
) -> BinaryResponse:
    item = items.get_readable_item(session, organisation.id, library_item_id)
    if item.file_name is None:
        raise NotFoundError(f"Library item {item.id} is a link and has no file")
    headers = build_download_headers(f"{item.id}{PurePath(item.file_name).suffix.lower()}")
    return BinaryResponse(gateways.storage.read(item.file_key), headers=headers)
