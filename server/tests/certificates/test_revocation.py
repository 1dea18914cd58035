import pytest

from tests.accounts.factories import create_user, get_auth_headers
from tests.certificates.factories import create_certificate
from tests.organisations.factories import create_member_headers, create_organisation


@pytest.fixture
def issuer(client, session):
    """An organisation whose owner `client` is signed in as."""
    organisation = create_organisation(session)
    client.headers.update(create_member_headers(session, organisation))
    return organisation


def test_issuer_lists_only_its_own_certificates(client, session, issuer):
    certificate = create_certificate(session, organisation=issuer)
    create_certificate(session)

    response = client.get(f"/manage/organisations/{issuer.id}/certificates")

    assert [item["id"] for item in response.json()["items"]] == [str(certificate.id)]


def test_issuer_revokes_certificate(client, session, issuer):
    certificate = create_certificate(session, organisation=issuer)

    response = client.post(f"/manage/certificates/{certificate.id}/revoke")

    assert (response.json()["revoked"], certificate.revoked) == (True, True)


def test_certificate_of_another_issuer_cannot_be_revoked(client, session, issuer):
    certificate = create_certificate(session)

    response = client.post(f"/manage/certificates/{certificate.id}/revoke")

    assert (response.status_code, certificate.revoked) == (404, False)


def test_repeated_revocation_notifies_the_holder_once(client, session, issuer):
    holder = create_user(session)
    certificate = create_certificate(session, holder, organisation=issuer)

    for _ in range(2):
        client.post(f"/manage/certificates/{certificate.id}/revoke")

    inbox = client.get("/notifications", headers=get_auth_headers(session, holder)).json()
    assert [item["type"] for item in inbox["items"]] == ["certificate_revoked"]


def test_revoked_certificate_is_not_counted_in_the_profile(client, session, issuer):
    holder = create_user(session)
    create_certificate(session, holder)
    certificate = create_certificate(session, holder, organisation=issuer)

    client.post(f"/manage/certificates/{certificate.id}/revoke")

    profile = client.get("/me", headers=get_auth_headers(session, holder)).json()
    assert profile["certificateCount"] == 1
