from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import bindparam, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from damla.accounts.models import User
from damla.certificates.codes import VERIFY_CODE_LENGTH
from damla.certificates.errors import IssuerNotVerifiedError
from damla.certificates.files import build_pdf_key
from damla.certificates.models import Certificate, CertificateSourceType, CertificateTombstone
from damla.core.codes import generate_code
from damla.core.file_deletion import schedule_file_deletion
from damla.core.search import normalize_search_text
from damla.notifications.service import notify_users, publish_change
from damla.notifications.types import NotificationType
from damla.organisations.models import Organisation

INSERT_CERTIFICATE = (
    insert(Certificate)
    .values(search_vector=func.to_tsvector("simple", bindparam("search_text")))
    .on_conflict_do_nothing(index_elements=[Certificate.user_id, Certificate.source_id])
)


@dataclass(frozen=True)
class CompletedWork:
    """The listing or event that a certificate attests."""

    source_type: CertificateSourceType
    source_id: UUID
    organisation_id: UUID
    issuer_name: str
    title: str
    start_at: datetime
    end_at: datetime
    time_zone: str
    hours: Decimal


def issue_certificates(
    session: Session, work: CompletedWork, instants_by_holder: Mapping[User, datetime]
) -> None:
    """A holder who has a certificate for `work.source_id`, even a revoked one, keeps it."""
    if not session.get_one(Organisation, work.organisation_id).verified:
        raise IssuerNotVerifiedError(f"Organisation {work.organisation_id} is not verified")
    rows = [
        {
            "user_id": holder.id,
            "holder_name": holder.display_name,
            "language": holder.locale,
            "verify_code": generate_code(VERIFY_CODE_LENGTH),
            "issued_at": issued_at,
            "search_text": normalize_search_text(f"{holder.display_name} {work.title}"),
            **vars(work),
        }
        for holder, issued_at in instants_by_holder.items()
    ]
    if rows:
        session.connection().execute(INSERT_CERTIFICATE, rows)
        publish_change(session, [holder.id for holder in instants_by_holder], ["certificates"])


def mark_certificate_revoked(session: Session, certificate: Certificate, now: datetime) -> None:
    """Revoke on the issuer's behalf and notify the holder, who still sees the certificate."""
    revoked_id = session.scalar(
        update(Certificate)
        .where(Certificate.id == certificate.id, ~Certificate.revoked)
        .values(revoked=True)
        .returning(Certificate.id)
    )
    if revoked_id is not None:
        schedule_file_deletion(session, build_pdf_key(certificate.id))
        notify_users(
            session,
            [certificate.user_id],
            NotificationType.CERTIFICATE_REVOKED,
            certificate.id,
            now,
            title=certificate.title,
            organisation_name=certificate.issuer_name,
        )


def erase_certificate(session: Session, certificate: Certificate) -> None:
    """Delete all but the code, which then verifies as revoked. The source can be issued again."""
    session.add(CertificateTombstone(verify_code=certificate.verify_code))
    session.delete(certificate)
    session.flush()
    schedule_file_deletion(session, build_pdf_key(certificate.id))
    publish_change(session, [certificate.user_id], ["certificates"], certificate.id)


def erase_user_certificates(session: Session, user_id: UUID) -> None:
    for certificate in session.scalars(select(Certificate).filter_by(user_id=user_id)).all():
        erase_certificate(session, certificate)


def count_valid_certificates(session: Session, user_id: UUID) -> int:
    statement = select(func.count()).where(Certificate.user_id == user_id, ~Certificate.revoked)
    return session.execute(statement).scalar_one()
