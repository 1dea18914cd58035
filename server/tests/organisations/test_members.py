import pytest

from damla.organisations.models import MemberRole
from tests.accounts.factories import get_auth_headers
from tests.concurrency import run_concurrently
from tests.organisations.factories import create_member
from tests.responses import count_status_codes, get_error


@pytest.fixture
def coordinator(session, organisation, owner):
    return create_member(session, organisation, MemberRole.COORDINATOR)


@pytest.fixture
def remove_member(session, client, manage_path):
    return lambda member, caller: client.delete(
        f"{manage_path}/members/{member.id}", headers=get_auth_headers(session, caller)
    )


@pytest.fixture
def set_role(session, client, manage_path):
    return lambda member, role, caller: client.patch(
        f"{manage_path}/members/{member.id}",
        json={"role": role},
        headers=get_auth_headers(session, caller),
    )


def test_members_are_listed_in_joining_order(client, manage_path, coordinator, owner_headers):
    items = client.get(f"{manage_path}/members", headers=owner_headers).json()["items"]

    assert [item["role"] for item in items] == ["owner", "coordinator"]


def test_last_owner_cannot_leave(remove_member, owner, coordinator):
    assert get_error(remove_member(owner, caller=owner)) == (409, "last_owner")


def test_last_owner_cannot_become_coordinator(set_role, owner):
    assert get_error(set_role(owner, "coordinator", caller=owner)) == (409, "last_owner")


def test_owner_can_leave_after_promoting_another_member(
    set_role, remove_member, owner, coordinator
):
    set_role(coordinator, "owner", caller=owner)

    assert remove_member(owner, caller=owner).status_code == 204


def test_coordinator_can_leave(remove_member, coordinator):
    assert remove_member(coordinator, caller=coordinator).status_code == 204


def test_coordinator_cannot_remove_another_member(remove_member, owner, coordinator):
    assert remove_member(owner, caller=coordinator).status_code == 403


def test_coordinator_cannot_change_own_role(set_role, coordinator):
    assert set_role(coordinator, "owner", caller=coordinator).status_code == 403


def test_removed_member_loses_access(
    session, client, manage_path, remove_member, owner, coordinator
):
    remove_member(coordinator, caller=owner)

    response = client.get(manage_path, headers=get_auth_headers(session, coordinator))

    assert response.status_code == 404


def test_one_owner_remains_when_all_leave_at_once(session, live_server, organisation, manage_path):
    owners = [create_member(session, organisation) for _ in range(6)]
    headers_by_user_id = {owner.id: get_auth_headers(session, owner) for owner in owners}

    responses = run_concurrently(
        lambda user_id: live_server.delete(
            f"{manage_path}/members/{user_id}", headers=headers_by_user_id[user_id]
        ),
        headers_by_user_id,
    )

    assert count_status_codes(responses) == {204: 5, 409: 1}
