from fastapi import APIRouter

from damla.accounts.dependencies import CurrentUserDep
from damla.certificates import download_router
from damla.certificates.dependencies import HeldCertificateDep, IssuedCertificateDep
from damla.certificates.models import Certificate
from damla.certificates.queries import build_search_condition, fetch_certificate_page
from damla.certificates.schemas import CertificateResponse, build_certificate_response
from damla.certificates.service import mark_certificate_revoked
from damla.core.dependencies import NowDep, SessionDep, SettingsDep
from damla.core.pagination import Page, PageParamsDep
from damla.core.search import SearchText
from damla.organisations.dependencies import ManagedOrganisationDep

router = APIRouter(tags=["certificates"])
router.include_router(download_router.router)


@router.get("/certificates")
def list_certificates(
    session: SessionDep, settings: SettingsDep, user: CurrentUserDep, page: PageParamsDep
) -> Page[CertificateResponse]:
    """The caller's certificates, newest first, revoked ones included."""
    return fetch_certificate_page(session, settings, Certificate.user_id == user.id, page)


@router.get("/certificates/{certificate_id}")
def get_certificate(certificate: HeldCertificateDep, settings: SettingsDep) -> CertificateResponse:
    return build_certificate_response(certificate, settings)


# Completions and check-ins issue certificates, so their tags refresh this list too.
@router.get(
    "/manage/organisations/{organisation_id}/certificates",
    tags=["manage", "applications", "attendees"],
)
def list_issued_certificates(
    session: SessionDep,
    settings: SettingsDep,
    organisation: ManagedOrganisationDep,
    page: PageParamsDep,
    q: SearchText = "",
) -> Page[CertificateResponse]:
    scope = (Certificate.organisation_id == organisation.id) & build_search_condition(q)
    return fetch_certificate_page(session, settings, scope, page)


@router.post("/manage/certificates/{certificate_id}/revoke", tags=["manage"])
def revoke_certificate(
    certificate: IssuedCertificateDep, session: SessionDep, settings: SettingsDep, now: NowDep
) -> CertificateResponse:
    """Final and idempotent. The holder is notified."""
    mark_certificate_revoked(session, certificate, now)
    return build_certificate_response(certificate, settings)
