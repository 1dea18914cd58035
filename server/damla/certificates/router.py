from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from damla.accounts.dependencies import CurrentUserDep
from damla.certificates.models import Certificate
from damla.certificates.queries import fetch_certificate, fetch_certificate_page
from damla.certificates.schemas import CertificateResponse, build_certificate_response
from damla.core.dependencies import SessionDep, SettingsDep
from damla.core.pagination import Page, PageParamsDep

router = APIRouter(tags=["certificates"])

CertificateId = Annotated[UUID, Path(alias="id")]


@router.get("/certificates")
def list_certificates(
    session: SessionDep, settings: SettingsDep, user: CurrentUserDep, page: PageParamsDep
) -> Page[CertificateResponse]:
    """The caller's certificates, newest first, revoked ones included."""
    return fetch_certificate_page(session, settings, Certificate.user_id == user.id, page)


@router.get("/certificates/{id}")
def get_certificate(
    session: SessionDep, settings: SettingsDep, user: CurrentUserDep, certificate_id: CertificateId
) -> CertificateResponse:
    certificate = fetch_certificate(session, Certificate.user_id == user.id, certificate_id)
    return build_certificate_response(certificate, settings)
