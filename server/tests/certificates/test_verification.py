import pytest

from damla.certificates.service import erase_user_certificates
from tests.accounts.factories import create_user
from tests.certificates.factories import create_certificate


def test_valid_certificate_shows_only_its_public_fields(client, session):
    certificate = create_certificate(session)

    assert client.get(f"/verify/{certificate.verify_code}").json() == {
        "status": "valid",
        "verifyCode": certificate.verify_code,
        "holderName": "Deniz Yıldız",
        "issuerName": "Blue Coast Society",
        "title": "Moda shore clean-up",
        "startAt": "2027-01-16T07:00:00Z",
        "endAt": "2027-01-16T10:00:00Z",
        "timeZone": "Europe/Istanbul",
        "hours": 3,
        "issuedAt": "2027-01-17T09:00:00Z",
    }


@pytest.mark.parametrize("code", ["8h3kq0mx2d", "8H3KQ 0MX2D", "8H3KQ-0MX2D", "8H3KQOMX2D"])
def test_lookup_ignores_case_separators_and_letter_o(client, session, code):
    create_certificate(session).verify_code = "8H3KQ0MX2D"

    assert client.get(f"/verify/{code}").json()["status"] == "valid"


def test_revoked_certificate_shows_no_details(client, session):
    certificate = create_certificate(session)
    certificate.revoked = True

    assert client.get(f"/verify/{certificate.verify_code}").json() == {"status": "revoked"}


def test_certificate_of_deleted_user_verifies_as_revoked(client, session):
    user = create_user(session)
    verify_code = create_certificate(session, user).verify_code

    erase_user_certificates(session, user.id)
    session.delete(user)

    assert client.get(f"/verify/{verify_code}").json() == {"status": "revoked"}


@pytest.mark.parametrize("code", ["0000000000", "short", "%00", "شهادة"])
def test_unknown_code_is_not_found(client, code):
    response = client.get(f"/verify/{code}")

    assert (response.status_code, response.json()["code"]) == (404, "not_found")


def test_result_is_not_cacheable(client, session):
    response = client.get(f"/verify/{create_certificate(session).verify_code}")

    assert response.headers["Cache-Control"] == "no-store"
