from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, select, true
from sqlalchemy.orm import Session

from damla.certificates.models import Certificate, CertificateTombstone
from damla.certificates.schemas import (
    CertificateResponse,
    RevokedVerification,
    ValidVerification,
    build_certificate_response,
)
from damla.core.codes import normalize_code
from damla.core.errors import NotFoundError
from damla.core.pagination import KeysetQuery, Page, PageParams
from damla.core.search import build_search_query, match_search_query, normalize_search_text
from damla.core.settings import Settings


def fetch_certificate(
    session: Session, scope: ColumnElement[bool], certificate_id: UUID
) -> Certificate:
    """`scope` selects the certificates that the caller may read."""
    certificate = session.scalar(select(Certificate).where(scope, Certificate.id == certificate_id))
    if certificate is None:
        raise NotFoundError(f"No certificate has id={certificate_id}")
    return certificate


def fetch_certificate_page(
    session: Session, settings: Settings, scope: ColumnElement[bool], page: PageParams
) -> Page[CertificateResponse]:
    query = KeysetQuery(
        select(Certificate).where(scope), Certificate.issued_at, Certificate.id, descending=True
    )
    return query.fetch_page(
        session, page, lambda row: build_certificate_response(row.Certificate, settings)
    )


def build_search_condition(search_text: str) -> ColumnElement[bool]:
    """Match the holder's name and the title, or else the whole verification code."""
    search_query = build_search_query(search_text)
    if search_query is None:
        return true()
    has_code = Certificate.verify_code == normalize_code(normalize_search_text(search_text))
    return match_search_query(Certificate.search_vector, search_query) | has_code


def list_valid_certificates(session: Session, user_id: UUID) -> Sequence[Certificate]:
    """The most recent work first."""
    return session.scalars(
        select(Certificate)
        .filter_by(user_id=user_id, revoked=False)
        .order_by(Certificate.start_at.desc(), Certificate.id)
    ).all()


def find_verification(
    session: Session, code: str
) -> ValidVerification | RevokedVerification | None:
    """Look up `code` as a person typed it. Returns None if no certificate ever had it."""
    verify_code = normalize_code(code)
    certificate = session.scalar(select(Certificate).filter_by(verify_code=verify_code))
    if certificate and not certificate.revoked:
        return ValidVerification.model_validate(certificate)
    if certificate or session.get(CertificateTombstone, verify_code):
        return RevokedVerification()
    return None
