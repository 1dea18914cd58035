from datetime import datetime
from typing import Literal
from uuid import UUID

from damla.certificates.codes import build_verify_url
from damla.certificates.models import Certificate, CertificateSourceType
from damla.core.schemas import ApiModel
from damla.core.settings import Settings


class PublicCertificateFields(ApiModel):
    """What anyone who has the verification code can read."""

    verify_code: str
    issued_at: datetime
    holder_name: str
    issuer_name: str
    title: str
    start_at: datetime
    end_at: datetime
    time_zone: str
    hours: float


class ValidVerification(PublicCertificateFields):
    status: Literal["valid"] = "valid"


class RevokedVerification(ApiModel):
    status: Literal["revoked"] = "revoked"


class CertificateResponse(PublicCertificateFields):
    id: UUID
    user_id: UUID
    org_id: UUID
    source_type: CertificateSourceType
    source_id: UUID
    revoked: bool
    verify_url: str


def build_certificate_response(certificate: Certificate, settings: Settings) -> CertificateResponse:
    return CertificateResponse(
        **PublicCertificateFields.model_validate(certificate).model_dump(),
        id=certificate.id,
        user_id=certificate.user_id,
        org_id=certificate.organisation_id,
        source_type=certificate.source_type,
        source_id=certificate.source_id,
        revoked=certificate.revoked,
        verify_url=build_verify_url(settings, certificate.verify_code),
    )
