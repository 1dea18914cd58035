from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends

from damla.accounts.dependencies import require_admin
from damla.core.dependencies import SessionDep
from damla.core.pagination import Page, PageParamsDep
from damla.core.search import SearchText
from damla.funding import queries, service
from damla.funding.models import Grant
from damla.funding.schemas import GrantCreate, GrantFields, GrantResponse

router = APIRouter(prefix="/admin/grants", tags=["admin"], dependencies=[Depends(require_admin)])


def provide_curated_grant(curated_grant_id: UUID, session: SessionDep) -> Grant:
    return service.get_owned_grant(session, None, curated_grant_id)


CuratedGrantDep = Annotated[Grant, Depends(provide_curated_grant)]


@router.get("")
def list_curated_grants(
    page: PageParamsDep, session: SessionDep, q: SearchText = ""
) -> Page[GrantResponse]:
    """Latest deadline first. Organisations' private entries are not included."""
    return queries.fetch_curated_grants(session, q, page)


@router.post("", status_code=201)
def create_curated_grant(body: GrantCreate, session: SessionDep) -> GrantResponse:
    """A curated grant requires `url`."""
    return GrantResponse.model_validate(service.create_grant(session, None, body))


@router.put("/{curated_grant_id}")
def update_curated_grant(
    grant: CuratedGrantDep, body: GrantFields, session: SessionDep
) -> GrantResponse:
    service.update_grant(session, grant, body)
    return GrantResponse.model_validate(grant)


@router.post("/{curated_grant_id}/withdraw", status_code=204)
def withdraw_curated_grant(grant: CuratedGrantDep) -> None:
    grant.is_withdrawn = True


@router.post("/{curated_grant_id}/restore", status_code=204)
def restore_curated_grant(grant: CuratedGrantDep) -> None:
    grant.is_withdrawn = False
