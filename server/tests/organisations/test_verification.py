import pytest

from damla.notifications.types import NotificationType
from tests.accounts.factories import create_user, get_auth_headers
from tests.organisations.factories import create_organisation
from tests.recipients import list_notified_user_ids


@pytest.fixture
def organisation(session):
    return create_organisation(session, name="Işık Derneği", verified=False)


@pytest.fixture
def admin_headers(session):
    return get_auth_headers(session, create_user(session, is_admin=True))


def test_queue_lists_unverified_organisations_with_owner_emails(
    session, client, owner, admin_headers
):
    create_organisation(session, verified=True)

    [item] = client.get("/admin/organisations?verified=false", headers=admin_headers).json()[
        "items"
    ]

    assert (item["name"], item["ownerEmails"]) == ("Işık Derneği", [owner.email])


def test_administrator_searches_by_name(session, client, organisation, admin_headers):
    create_organisation(session)

    items = client.get("/admin/organisations?q=isik", headers=admin_headers).json()["items"]

    assert [item["id"] for item in items] == [str(organisation.id)]


def test_verifying_twice_notifies_members_once(session, client, organisation, owner, admin_headers):
    for _ in range(2):
        client.post(f"/admin/organisations/{organisation.id}/verify", headers=admin_headers)

    assert organisation.verified
    assert list_notified_user_ids(session, NotificationType.ORGANISATION_VERIFIED) == [owner.id]


def test_administrator_revokes_verification(session, client, admin_headers):
    organisation = create_organisation(session, verified=True)

    client.post(f"/admin/organisations/{organisation.id}/unverify", headers=admin_headers)

    assert not organisation.verified


def test_owner_cannot_verify_own_organisation(client, organisation, owner_headers):
    response = client.post(f"/admin/organisations/{organisation.id}/verify", headers=owner_headers)

    assert response.status_code == 403
    assert not organisation.verified
