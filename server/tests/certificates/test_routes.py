from datetime import timedelta

from tests.accounts.factories import create_user, get_auth_headers
from tests.certificates.factories import ISSUED_AT, create_certificate


def test_list_has_own_certificates_newest_first(client, session):
    user = create_user(session)
    older = create_certificate(session, user, ISSUED_AT - timedelta(days=1))
    newer = create_certificate(session, user, ISSUED_AT)
    create_certificate(session, create_user(session))

    response = client.get("/certificates", headers=get_auth_headers(session, user))

    assert [item["id"] for item in response.json()["items"]] == [str(newer.id), str(older.id)]


def test_list_requires_sign_in(client):
    assert client.get("/certificates").status_code == 401


def test_detail_has_the_public_verify_url(client, session):
    user = create_user(session)
    certificate = create_certificate(session, user)
    headers = get_auth_headers(session, user)

    response = client.get(f"/certificates/{certificate.id}", headers=headers)

    assert response.json()["verifyUrl"] == f"https://damla.example/verify/{certificate.verify_code}"


def test_certificate_of_another_user_is_not_found(client, session):
    certificate = create_certificate(session)
    headers = get_auth_headers(session, create_user(session))

    assert client.get(f"/certificates/{certificate.id}", headers=headers).status_code == 404
