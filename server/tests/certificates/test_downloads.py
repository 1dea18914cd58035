import pytest

from damla.certificates.codes import format_verify_code
from damla.certificates.errors import IssuerNotVerifiedError
from damla.certificates.files import build_pdf_key
from damla.certificates.jobs import enqueue_unrendered_certificates
from damla.certificates.service import erase_certificate, mark_certificate_revoked
from damla.core.file_deletion import delete_pending_files
from damla.core.languages import Language
from damla.gateways.errors import GatewayUnavailableError
from tests.accounts.factories import create_user, get_auth_headers
from tests.certificates.documents import extract_text
from tests.certificates.factories import create_certificate
from tests.organisations.factories import create_member_headers, create_organisation
from tests.responses import get_error


@pytest.fixture
def holder(session):
    return create_user(session, locale=Language.TR)


@pytest.fixture
def issuer(session):
    return create_organisation(session)


@pytest.fixture
def certificate(session, clock, holder, issuer):
    return create_certificate(session, holder, clock.get_now(), organisation=issuer)


@pytest.fixture
def download_as_holder(client, session, holder, certificate):
    headers = get_auth_headers(session, holder)
    return lambda **params: client.get(
        f"/certificates/{certificate.id}/pdf", params=params, headers=headers
    )


def run_periodic_job(gateways, job):
    gateways.jobs.enqueue(job.name, [])


def raise_storage_failure(*_arguments):
    raise GatewayUnavailableError("Simulated storage failure")


def test_download_works_before_the_job_has_run(download_as_holder, gateways):
    response = download_as_holder()

    assert gateways.storage.files == {}
    assert response.headers["Content-Type"] == "application/pdf"
    assert "Gönüllülük sertifikası" in extract_text(response.content)


def test_download_serves_the_stored_file(download_as_holder, gateways, certificate):
    run_periodic_job(gateways, enqueue_unrendered_certificates)
    gateways.storage.files[build_pdf_key(certificate.id)] += b"stored"

    assert download_as_holder().content.endswith(b"stored")


def test_download_in_another_language_is_rendered_again(download_as_holder, gateways):
    run_periodic_job(gateways, enqueue_unrendered_certificates)

    assert "Certificate of volunteering" in extract_text(download_as_holder(language="en").content)


def test_download_works_after_the_stored_file_is_lost(download_as_holder, gateways):
    run_periodic_job(gateways, enqueue_unrendered_certificates)
    gateways.storage.files.clear()

    assert "Deniz Yıldız" in extract_text(download_as_holder().content)


def test_failed_rendering_is_retried(gateways, certificate, monkeypatch):
    with monkeypatch.context() as patch:
        patch.setattr(gateways.storage, "save", raise_storage_failure)
        run_periodic_job(gateways, enqueue_unrendered_certificates)

    run_periodic_job(gateways, enqueue_unrendered_certificates)

    assert list(gateways.storage.files) == [build_pdf_key(certificate.id)]


def test_failed_file_deletion_is_retried(session, gateways, certificate, monkeypatch):
    run_periodic_job(gateways, enqueue_unrendered_certificates)
    with monkeypatch.context() as patch:
        patch.setattr(gateways.storage, "delete", raise_storage_failure)
        erase_certificate(session, certificate)
        session.commit()
    assert gateways.storage.files != {}

    run_periodic_job(gateways, delete_pending_files)

    assert gateways.storage.files == {}


def test_revocation_deletes_the_stored_file(session, clock, gateways, certificate):
    gateways.storage.save(build_pdf_key(certificate.id), b"pdf")

    mark_certificate_revoked(session, certificate, clock.get_now())
    session.commit()

    assert gateways.storage.files == {}


def test_downloads_count_against_the_rendering_limit(download_as_holder, settings, clock):
    settings.renderings_per_minute = 1
    clock.set(clock.get_now())
    download_as_holder()

    assert get_error(download_as_holder()) == (429, "rate_limited")


def test_revoked_certificate_cannot_be_downloaded(download_as_holder, certificate):
    certificate.revoked = True

    assert get_error(download_as_holder()) == (409, "certificate_revoked")


def test_issuer_downloads_in_the_language_of_the_holder(client, session, issuer, certificate):
    headers = create_member_headers(session, issuer)

    response = client.get(f"/manage/certificates/{certificate.id}/pdf", headers=headers)

    assert "Gönüllülük sertifikası" in extract_text(response.content)


@pytest.mark.parametrize("prefix", ["", "/manage"])
def test_member_of_another_organisation_cannot_download(client, session, certificate, prefix):
    headers = create_member_headers(session, create_organisation(session))

    response = client.get(f"{prefix}/certificates/{certificate.id}/pdf", headers=headers)

    assert get_error(response) == (404, "not_found")


def test_record_lists_only_own_valid_certificates(client, session, holder, certificate):
    create_certificate(session, holder, title="Excluded").revoked = True
    create_certificate(session, title="Excluded")

    response = client.get("/volunteer-record", headers=get_auth_headers(session, holder))

    text = extract_text(response.content)
    assert format_verify_code(certificate.verify_code) in text
    assert "Excluded" not in text


def test_unverified_organisation_cannot_issue(session):
    with pytest.raises(IssuerNotVerifiedError):
        create_certificate(session, organisation=create_organisation(session, verified=False))
