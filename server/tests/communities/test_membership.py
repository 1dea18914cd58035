import pytest

from damla.communities.join_codes import WRONG_CODES_PER_USER
from damla.communities.members import MAX_COMMUNITIES_PER_USER
from tests.accounts.factories import create_user, get_auth_headers
from tests.communities.factories import create_community
from tests.concurrency import run_concurrently
from tests.organisations.factories import create_organisation
from tests.responses import count_status_codes, get_error


@pytest.fixture
def user(session):
    return create_user(session)


@pytest.fixture
def headers(session, user):
    return get_auth_headers(session, user)


@pytest.fixture
def join_community(client, headers):
    return lambda code: client.post("/communities/join", json={"code": code}, headers=headers)


@pytest.mark.parametrize("typed_code", ["AB01CD23", "ab01 cd23", "abOl-cd٢٣"])
def test_joining_adds_the_community_to_the_profile(
    session, client, headers, join_community, typed_code
):
    community = create_community(session, join_code="AB01CD23")

    join_community(typed_code)

    assert client.get("/me", headers=headers).json()["communityIds"] == [str(community.id)]


def test_joining_twice_adds_one_member(session, join_community):
    code = create_community(session).join_code

    member_counts = [join_community(code).json()["memberCount"] for _ in range(2)]

    assert member_counts == [1, 1]


def test_reading_an_invite_does_not_join(session, client, headers):
    community = create_community(session)

    invite = client.get(f"/community-invites/{community.join_code}", headers=headers).json()

    assert (invite["name"], invite["memberCount"]) == (community.name, 0)


def test_wrong_codes_block_a_correct_code_until_the_window_ends(session, clock, join_community):
    code = create_community(session).join_code
    for _ in range(WRONG_CODES_PER_USER.max_count):
        assert get_error(join_community("WRONG")) == (404, "join_code_invalid")

    assert get_error(join_community(code)) == (429, "rate_limited")
    clock.advance(hours=1)
    assert join_community(code).status_code == 200


def test_correct_codes_do_not_count_towards_the_limit(session, join_community):
    code = create_community(session).join_code

    responses = [join_community(code) for _ in range(WRONG_CODES_PER_USER.max_count + 1)]

    assert set(count_status_codes(responses)) == {200}


def test_concurrent_joins_respect_the_community_limit(session, live_server, user, headers):
    for _ in range(MAX_COMMUNITIES_PER_USER - 1):
        create_community(session, [user])
    codes = [create_community(session).join_code for _ in range(4)]

    responses = run_concurrently(
        lambda code: live_server.post("/communities/join", json={"code": code}, headers=headers),
        codes,
    )

    assert count_status_codes(responses) == {200: 1, 409: 3}


def test_community_of_an_unverified_organisation_is_hidden(
    session, client, user, headers, join_community
):
    community = create_community(session, [user], create_organisation(session, verified=False))

    assert client.get("/communities", headers=headers).json()["items"] == []
    assert get_error(join_community(community.join_code)) == (404, "join_code_invalid")


def test_list_has_the_joined_communities_in_order_of_joining(session, client, user, headers):
    create_community(session, [user, create_user(session)], name="Walkers")
    create_community(session, [create_user(session)], name="Other")
    create_community(session, [user], name="Cooks")

    items = client.get("/communities", headers=headers).json()["items"]

    assert [(item["name"], item["memberCount"]) for item in items] == [("Walkers", 2), ("Cooks", 1)]


def test_leaving_ends_access_to_the_community(session, client, user, headers):
    path = f"/communities/{create_community(session, [user]).id}"
    assert client.get(path, headers=headers).status_code == 200

    client.delete(f"{path}/membership", headers=headers)

    assert get_error(client.get(path, headers=headers)) == (404, "not_found")
