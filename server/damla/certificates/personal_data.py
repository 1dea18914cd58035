from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from damla.certificates.models import Certificate
from damla.certificates.schemas import PublicCertificateFields
from damla.certificates.service import erase_user_certificates


class ExportedCertificate(PublicCertificateFields):
    revoked: bool


def erase_personal_data(session: Session, user_id: UUID, _now: datetime) -> None:
    erase_user_certificates(session, user_id)


def export_personal_data(session: Session, user_id: UUID) -> list[ExportedCertificate]:
    certificates = session.scalars(
        select(Certificate).filter_by(user_id=user_id).order_by(Certificate.issued_at)
    )
    return [ExportedCertificate.model_validate(certificate) for certificate in certificates]
