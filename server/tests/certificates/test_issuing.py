import re

from damla.certificates.models import Certificate
from damla.certificates.service import erase_certificate, issue_certificates
from damla.core.database import create_session_factory
from tests.accounts.factories import create_user
from tests.certificates.factories import ISSUED_AT, create_certificate, create_completed_work
from tests.concurrency import run_concurrently


def test_verify_code_is_ten_crockford_characters(session):
    assert re.fullmatch(r"[0-9A-HJKMNP-TV-Z]{10}", create_certificate(session).verify_code)


def test_concurrent_issuing_yields_one_certificate(session, engine, gateways):
    user, work = create_user(session), create_completed_work(session)

    def issue_in_own_transaction(_index):
        with create_session_factory(engine, gateways).begin() as own_session:
            issue_certificates(own_session, work, {user: ISSUED_AT})

    run_concurrently(issue_in_own_transaction, range(8))

    assert session.query(Certificate).count() == 1


def test_renaming_the_holder_does_not_change_the_certificate(session):
    user = create_user(session, display_name="Deniz Yıldız")
    certificate = create_certificate(session, user)

    user.display_name = "Someone Else"
    reissued = create_certificate(session, user, source_id=certificate.source_id)

    session.refresh(reissued)
    assert (reissued.id, reissued.holder_name) == (certificate.id, "Deniz Yıldız")


def test_erased_certificate_is_reissued_with_a_new_code(session):
    user = create_user(session)
    erased = create_certificate(session, user)
    erase_certificate(session, erased)

    reissued = create_certificate(session, user, source_id=erased.source_id)

    assert reissued.verify_code != erased.verify_code
