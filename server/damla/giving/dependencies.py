from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from damla.core.dependencies import SessionDep
from damla.giving.brands import authenticate_brand, get_organisation_brand
from damla.giving.errors import InvalidApiKeyError
from damla.giving.models import Brand, Payout
from damla.giving.payouts import get_payout
from damla.organisations.dependencies import ManagedOrganisationDep, OwnedOrganisationDep

ApiKeyCredentialsDep = Annotated[
    HTTPAuthorizationCredentials | None,
    Depends(HTTPBearer(scheme_name="BrandApiKey", auto_error=False)),
]


def provide_reporting_brand(credentials: ApiKeyCredentialsDep, session: SessionDep) -> Brand:
    if credentials is None:
        raise InvalidApiKeyError("The request has no 'Authorization: Bearer <API key>' header")
    return authenticate_brand(session, credentials.credentials)


def provide_managed_brand(organisation: ManagedOrganisationDep, session: SessionDep) -> Brand:
    return get_organisation_brand(session, organisation.id)


def provide_owned_brand(organisation: OwnedOrganisationDep, session: SessionDep) -> Brand:
    return get_organisation_brand(session, organisation.id)


def provide_managed_payout(
    payout_id: UUID, organisation: ManagedOrganisationDep, session: SessionDep
) -> Payout:
    return get_payout(session, organisation, payout_id)


ReportingBrandDep = Annotated[Brand, Depends(provide_reporting_brand)]
ManagedBrandDep = Annotated[Brand, Depends(provide_managed_brand)]
OwnedBrandDep = Annotated[Brand, Depends(provide_owned_brand)]
ManagedPayoutDep = Annotated[Payout, Depends(provide_managed_payout)]
