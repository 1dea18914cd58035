from datetime import UTC, datetime
from decimal import Decimal
from uuid import uuid4

from damla.certificates.models import Certificate, CertificateSourceType
from damla.certificates.service import CompletedWork, issue_certificates
from tests.accounts.factories import create_user
from tests.organisations.factories import create_organisation

ISSUED_AT = datetime(2027, 1, 17, 9, tzinfo=UTC)


def create_completed_work(session, organisation=None, **overrides):
    defaults = {
        "source_type": CertificateSourceType.LISTING,
        "source_id": uuid4(),
        "organisation_id": (organisation or create_organisation(session)).id,
        "issuer_name": "Blue Coast Society",
        "title": "Moda shore clean-up",
        "start_at": datetime(2027, 1, 16, 7, tzinfo=UTC),
        "end_at": datetime(2027, 1, 16, 10, tzinfo=UTC),
        "time_zone": "Europe/Istanbul",
        "hours": Decimal(3),
    }
    return CompletedWork(**defaults | overrides)


def create_certificate(session, user=None, issued_at=ISSUED_AT, **work_overrides):
    work = create_completed_work(session, **work_overrides)
    user = user or create_user(session)
    issue_certificates(session, work, {user: issued_at})
    keys = {"user_id": user.id, "source_id": work.source_id}
    certificate = session.query(Certificate).filter_by(**keys).one()
    session.commit()
    return certificate
