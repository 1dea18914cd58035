from pathlib import PureWindowsPath
from uuid import UUID, uuid4

from fastapi import UploadFile
from sqlalchemy import and_, func, or_, select
from sqlalchemy.orm import Session, contains_eager

from damla.core.errors import FieldReason, InvalidFieldError, NotFoundError
from damla.core.file_deletion import schedule_file_deletion
from damla.core.idempotency import find_previously_created, validate_same_values
from damla.core.pagination import KeysetQuery, Page, PageParams
from damla.core.search import (
    build_search_vector,
    filter_by_search_text,
)
from damla.core.transactions import acquire_transaction_lock
from damla.core.uploads import validate_upload_size
from damla.data_library.errors import LibraryQuotaExceededError, SharingRequiresVerificationError
from damla.data_library.models import LibraryItem
from damla.data_library.schemas import (
    LibraryFileCreate,
    LibraryItemFields,
    LibraryItemResponse,
    LibraryItemUpdate,
    LibraryLinkCreate,
    LibraryScope,
)
from damla.organisations.members import publish_change_to_members
from damla.organisations.models import Organisation

MAX_FILE_BYTES = 20 * 1024 * 1024
MAX_BYTES_PER_ORGANISATION = 500 * 1024 * 1024
MAX_BYTES_UNTIL_VERIFIED = 50 * 1024 * 1024
MAX_FILE_STEM_LENGTH = 120
FILE_EXTENSIONS = (".pdf", ".docx", ".xlsx", ".pptx", ".odt", ".ods", ".csv", ".txt")

SELECT_ITEMS = (
    select(LibraryItem).join(Organisation).options(contains_eager(LibraryItem.organisation))
)
IS_SHARED = and_(LibraryItem.is_shared, Organisation.verified)


def fetch_items(
    session: Session, organisation_id: UUID, scope: LibraryScope, search_text: str, page: PageParams
) -> Page[LibraryItemResponse]:
    is_own = LibraryItem.organisation_id == organisation_id
    statement = SELECT_ITEMS.where(is_own if scope is LibraryScope.OWN else IS_SHARED & ~is_own)
    statement = filter_by_search_text(statement, LibraryItem.search_vector, search_text)
    query = KeysetQuery(statement, LibraryItem.created_at, LibraryItem.id, descending=True)
    return query.fetch_page(session, page, lambda row: LibraryItemResponse.model_validate(row[0]))


def get_readable_item(session: Session, organisation_id: UUID, item_id: UUID) -> LibraryItem:
    is_readable = or_(LibraryItem.organisation_id == organisation_id, IS_SHARED)
    item = session.scalar(SELECT_ITEMS.where(LibraryItem.id == item_id, is_readable))
    if item is None:
        raise NotFoundError(f"Organisation {organisation_id} sees no library item {item_id}")
    return item


def get_owned_item(session: Session, organisation_id: UUID, item_id: UUID) -> LibraryItem:
    item = get_readable_item(session, organisation_id, item_id)
    if item.organisation_id != organisation_id:
        raise NotFoundError(f"Organisation {organisation_id} owns no library item {item_id}")
    return item


def create_item(
    session: Session, organisation: Organisation, body: LibraryLinkCreate | LibraryFileCreate
) -> LibraryItem:
    """For a file, the caller stores the content under the item's `file_key`."""
    item = LibraryItem(id=body.id or uuid4(), organisation=organisation)
    if isinstance(body, LibraryFileCreate):
        validate_upload_size(body.file, MAX_FILE_BYTES)
        item.file_name, item.file_size = _parse_file_name(body.file), body.file.size
        _validate_quota(session, organisation, body.file.size or 0)
    else:
        item.url = str(body.url)
    _assign_fields(session, item, body)
    session.add(item)
    session.flush()
    return item


def find_retried_item(
    session: Session, organisation_id: UUID, body: LibraryLinkCreate | LibraryFileCreate
) -> LibraryItem | None:
    is_own_item = LibraryItem.organisation_id == organisation_id
    item = find_previously_created(session, LibraryItem, body.id, is_own_item)
    if item:
        validate_same_values(item, body.model_dump(exclude={"file"}))
    if item and isinstance(body, LibraryFileCreate):
        validate_same_values(
            item, {"file_name": _parse_file_name(body.file), "file_size": body.file.size}
        )
    return item


def update_item(session: Session, item: LibraryItem, body: LibraryItemUpdate) -> None:
    if item.url and body.url:
        item.url = str(body.url)
    _assign_fields(session, item, body)


def delete_item(session: Session, item: LibraryItem) -> None:
    if item.file_name:
        schedule_file_deletion(session, item.file_key)
    publish_change_to_members(session, item.organisation_id, ["library"], item.id)
    session.delete(item)


def _assign_fields(session: Session, item: LibraryItem, fields: LibraryItemFields) -> None:
    organisation = item.organisation
    if fields.is_shared and not organisation.verified:
        raise SharingRequiresVerificationError(f"Organisation {organisation.id} is not verified")
    for name in LibraryItemFields.model_fields:
        setattr(item, name, getattr(fields, name))
    item.search_vector = build_search_vector(
        fields.title, fields.source, str(fields.year or ""), *fields.tags
    )
    publish_change_to_members(session, organisation.id, ["library"], item.id)


def _parse_file_name(file: UploadFile) -> str:
    # A Windows path accepts both separators, so the directories of any client are dropped.
    path = PureWindowsPath("".join(filter(str.isprintable, file.filename or "")))
    if not file.size or path.suffix.lower() not in FILE_EXTENSIONS:
        message = f"file is empty, or its extension is not one of {', '.join(FILE_EXTENSIONS)}"
        raise InvalidFieldError("file", FieldReason.INVALID, message)
    return path.stem[:MAX_FILE_STEM_LENGTH] + path.suffix


def _validate_quota(session: Session, organisation: Organisation, added_bytes: int) -> None:
    max_bytes = MAX_BYTES_PER_ORGANISATION if organisation.verified else MAX_BYTES_UNTIL_VERIFIED
    # Without the lock, concurrent uploads each sum the sizes without the other's row.
    acquire_transaction_lock(session, f"library:{organisation.id}")
    used_bytes = session.scalar(
        select(func.sum(LibraryItem.file_size)).filter_by(organisation_id=organisation.id)
    )
    if (used_bytes or 0) + added_bytes > max_bytes:
        raise LibraryQuotaExceededError(
            f"Organisation {organisation.id} can store at most {max_bytes} bytes of files"
        )
