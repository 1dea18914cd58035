from uuid import uuid4

import pytest

from damla.communities import service
from damla.communities.members import list_community_ids
from tests.accounts.factories import create_user, get_auth_headers
from tests.communities.factories import create_community
from tests.organisations.factories import create_member_headers, create_organisation
from tests.recipients import get_change_recipient_ids
from tests.responses import get_error, get_field_errors


@pytest.fixture
def organisation(session):
    return create_organisation(session)


@pytest.fixture
def manager(client, session, organisation):
    """The test client, signed in as the owner of `organisation`."""
    client.headers.update(create_member_headers(session, organisation))
    return client


@pytest.fixture
def member(session):
    return create_user(session)


@pytest.fixture
def community(session, organisation, member):
    return create_community(session, [member], organisation)


@pytest.fixture
def path(community):
    return f"/manage/communities/{community.id}"


@pytest.fixture
def collection_path(organisation):
    return f"/manage/organisations/{organisation.id}/communities"


def test_retried_creation_adds_one_community(manager, collection_path):
    body = {"id": str(uuid4()), "name": "Divers"}

    responses = [manager.post(collection_path, json=body).json() for _ in range(2)]

    assert manager.get(collection_path).json()["items"] * 2 == responses


def test_corrected_retry_is_not_reported_as_saved(manager, collection_path):
    community_id = manager.post(collection_path, json={"name": "Drivers"}).json()["id"]

    response = manager.post(collection_path, json={"id": community_id, "name": "Divers"})

    assert get_error(response) == (409, "already_created")


def test_blank_name_is_refused(manager, collection_path):
    response = manager.post(collection_path, json={"name": "  "})

    assert list(get_field_errors(response)) == ["name"]


def test_creation_requires_a_verified_organisation(session, manager, organisation, collection_path):
    organisation.verified = False
    session.commit()

    response = manager.post(collection_path, json={"name": "Divers"})

    assert get_error(response) == (403, "community_requires_verification")


@pytest.mark.usefixtures("community")
def test_creation_is_refused_at_the_limit(manager, collection_path, monkeypatch):
    monkeypatch.setattr(service, "MAX_COMMUNITIES_PER_ORGANISATION", 1)

    response = manager.post(collection_path, json={"name": "Divers"})

    assert get_error(response) == (409, "community_limit_reached")


def test_update_keeps_omitted_fields(manager, community, path):
    updated = manager.patch(path, json={"description": "Saturdays"}).json()

    assert (updated["name"], updated["description"]) == (community.name, "Saturdays")


def test_rotation_replaces_the_code_and_keeps_the_members(manager, community, path):
    previous_code = community.join_code

    new_code = manager.post(f"{path}/join-code").json()["joinCode"]

    assert manager.get(f"/community-invites/{previous_code}").status_code == 404
    assert manager.get(f"/community-invites/{new_code}").json()["memberCount"] == 1


def test_member_list_has_no_contact_details(manager, path):
    [item] = manager.get(f"{path}/members").json()["items"]

    assert set(item) == {"userId", "displayName", "joinedAt"}


@pytest.mark.parametrize("suffix", ["/members/{user_id}", ""], ids=["member", "community"])
def test_deletion_ends_the_membership_and_refreshes_the_client(
    session, gateways, manager, member, path, suffix
):
    manager.delete(path + suffix.format(user_id=member.id))

    assert list_community_ids(session, member.id) == []
    assert get_change_recipient_ids(gateways, "communities") == {member.id}


@pytest.mark.parametrize(
    ("method", "suffix"),
    [
        ("GET", ""),
        ("PATCH", ""),
        ("DELETE", ""),
        ("POST", "/join-code"),
        ("GET", "/totals"),
        ("GET", "/members"),
        ("DELETE", "/members/{user_id}"),
    ],
)
def test_community_member_cannot_manage_it(session, client, member, path, method, suffix):
    url = path + suffix.format(user_id=member.id)

    response = client.request(method, url, json={}, headers=get_auth_headers(session, member))

    assert get_error(response) == (404, "not_found")
