import pytest

from damla.blood.models import BloodRequestStatus
from tests.blood.factories import create_blood_request
from tests.communities.factories import create_community
from tests.responses import get_error


@pytest.fixture
def client(client, donor_headers):
    client.headers.update(donor_headers)
    return client


@pytest.fixture
def community(session, creator, donor):
    return create_community(session, name="Campus Volunteers", members=[creator, donor])


@pytest.fixture
def pin_url(request_url, community):
    return f"{request_url}/pins/{community.id}"


def fetch_community_feed(client, community):
    return client.get("/blood-requests", params={"communityId": str(community.id)})


def list_pinned_ids(client, community):
    return [item["id"] for item in fetch_community_feed(client, community).json()["items"]]


def test_community_feed_has_each_pinned_request_once(
    session, client, community, blood_request, pin_url, creator_headers
):
    create_blood_request(session)

    client.put(pin_url)
    client.put(pin_url)
    client.put(pin_url, headers=creator_headers)

    assert list_pinned_ids(client, community) == [str(blood_request.id)]


def test_request_stays_until_the_last_member_unpins_it(client, community, pin_url, creator_headers):
    client.put(pin_url)
    client.put(pin_url, headers=creator_headers)

    client.delete(pin_url)
    assert len(list_pinned_ids(client, community)) == 1

    client.delete(pin_url, headers=creator_headers)
    assert list_pinned_ids(client, community) == []


def test_pin_states_cover_the_callers_communities(session, client, donor, request_url, pin_url):
    create_community(session, name="Runners", members=[donor])
    create_community(session, name="Not joined")
    client.put(pin_url)

    items = client.get(f"{request_url}/pins").json()["items"]

    states = [(item["communityName"], item["isPinned"]) for item in items]
    assert states == [("Campus Volunteers", True), ("Runners", False)]


def test_non_member_can_neither_pin_nor_read(session, client, request_url):
    community = create_community(session)

    assert client.put(f"{request_url}/pins/{community.id}").status_code == 404
    assert fetch_community_feed(client, community).status_code == 404


def test_closed_request_cannot_be_pinned(client, blood_request, pin_url):
    blood_request.status = BloodRequestStatus.FULFILLED

    assert get_error(client.put(pin_url)) == (409, "request_closed")
