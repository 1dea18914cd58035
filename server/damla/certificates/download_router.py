from fastapi import APIRouter, Depends

from damla.accounts.dependencies import CurrentUserDep, enforce_rendering_limit
from damla.certificates.dependencies import HeldCertificateDep, IssuedCertificateDep
from damla.certificates.files import load_certificate_pdf
from damla.certificates.models import Certificate
from damla.certificates.queries import list_valid_certificates
from damla.certificates.record_pdf import render_volunteer_record
from damla.core.dependencies import GatewaysDep, NowDep, SessionDep, SettingsDep
from damla.core.downloads import PdfResponse, build_pdf_response
from damla.core.languages import Language
from damla.core.settings import Settings
from damla.gateways import Gateways

router = APIRouter(
    default_response_class=PdfResponse, dependencies=[Depends(enforce_rendering_limit)]
)


@router.get("/certificates/{certificate_id}/pdf")
def download_certificate(
    certificate: HeldCertificateDep,
    user: CurrentUserDep,
    gateways: GatewaysDep,
    settings: SettingsDep,
    language: Language | None = None,
) -> PdfResponse:
    """`language` defaults to the caller's. 409 `certificate_revoked`."""
    return _build_download(certificate, language or user.locale, gateways, settings)


@router.get("/manage/certificates/{certificate_id}/pdf", tags=["manage"])
def download_issued_certificate(
    certificate: IssuedCertificateDep,
    gateways: GatewaysDep,
    settings: SettingsDep,
    language: Language | None = None,
) -> PdfResponse:
    """`language` defaults to the holder's at the time of issue. 409 `certificate_revoked`."""
    return _build_download(certificate, language or certificate.language, gateways, settings)


@router.get("/volunteer-record")
def download_volunteer_record(
    user: CurrentUserDep,
    session: SessionDep,
    settings: SettingsDep,
    now: NowDep,
    language: Language | None = None,
) -> PdfResponse:
    """The caller's valid certificates and total hours. `language` defaults to the caller's."""
    certificates = list_valid_certificates(session, user.id)
    content = render_volunteer_record(user, certificates, language or user.locale, settings, now)
    return build_pdf_response(content, "damla-volunteer-record.pdf")


def _build_download(
    certificate: Certificate, language: Language, gateways: Gateways, settings: Settings
) -> PdfResponse:
    content = load_certificate_pdf(certificate, language, gateways.storage, settings)
    return build_pdf_response(content, f"damla-certificate-{certificate.verify_code}.pdf")
