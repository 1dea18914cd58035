import pytest

from damla.accounts.blocks import block_user
from damla.accounts.models import BloodType
from damla.blood.models import BloodRequestStatus
from tests.blood.factories import create_blood_request, create_blood_response
from tests.listings.factories import get_relative_time
from tests.statements import capture_statements

# For an A- donor in Istanbul, as (name, blood type, city, hours until the deadline).
REQUESTS_IN_FEED_ORDER = [
    ("match, own city, earlier", "AB+", "istanbul-tr", 40),
    ("match, own city, later", "A-", "istanbul-tr", 50),
    ("match, other city", "A+", "ankara-tr", 30),
    ("no match, own city", "0+", "istanbul-tr", 20),
    ("no match, other city", "B-", "berlin-de", 10),
]
EXPECTED_NAMES = [name for name, *_ in REQUESTS_IN_FEED_ORDER]


@pytest.fixture
def client(client, donor_headers):
    client.headers.update(donor_headers)
    return client


def create_feed(session):
    for name, blood_type, city_id, hours in reversed(REQUESTS_IN_FEED_ORDER):
        create_blood_request(
            session,
            hospital_name=name,
            blood_type=BloodType(blood_type),
            city_id=city_id,
            needed_by=get_relative_time(hours=hours),
        )


def list_values(client, field, path="/blood-requests"):
    return [item[field] for item in client.get(path).json()["items"]]


def test_feed_is_ordered_by_compatibility_then_city_then_deadline(session, client):
    create_feed(session)

    assert list_values(client, "hospitalName") == EXPECTED_NAMES
    assert list_values(client, "isMatch") == [True, True, True, False, False]


def test_pages_continue_across_the_groups_of_the_order(session, client):
    create_feed(session)

    names, cursor = [], ""
    while cursor is not None:
        page = client.get("/blood-requests", params={"limit": 1, "cursor": cursor}).json()
        names += [item["hospitalName"] for item in page["items"]]
        cursor = page["nextCursor"]

    assert names == EXPECTED_NAMES


def test_unknown_type_sees_every_request_and_matches_none(session, client, donor):
    create_feed(session)
    donor.manual_blood_type = BloodType.UNKNOWN

    assert list_values(client, "isMatch") == [False] * 5


def test_request_expires_in_every_query_without_the_job(client, clock, blood_request, request_url):
    clock.set(blood_request.needed_by)

    assert list_values(client, "id") == []
    assert client.get(request_url).json()["status"] == "expired"


@pytest.mark.parametrize("status", [BloodRequestStatus.FULFILLED, BloodRequestStatus.CANCELLED])
def test_feed_omits_closed_request(session, client, status):
    create_blood_request(session, status=status)

    assert list_values(client, "id") == []


def test_blocked_creators_request_is_hidden(session, client, donor, creator, request_url):
    block_user(session, donor, creator, get_relative_time())

    assert list_values(client, "id") == []
    assert client.get(request_url).status_code == 404


def test_own_list_has_open_requests_first_then_the_newest(session, client, donor, blood_request):
    for age_days, hours_left in ((3, -1), (2, 1), (1, -1)):
        create_blood_request(
            session,
            donor,
            units=age_days,
            created_at=get_relative_time(days=-age_days),
            needed_by=get_relative_time(hours=hours_left),
        )

    assert list_values(client, "units", "/blood-requests/own") == [2, 1, 3]


def test_answered_list_omits_withdrawn_responses(session, client, donor, blood_request):
    create_blood_response(session, blood_request, donor)
    other_request = create_blood_request(session)
    create_blood_response(session, other_request, donor, withdrawn_at=get_relative_time())

    assert list_values(client, "id", "/blood-requests/answered") == [str(blood_request.id)]


def test_statement_count_does_not_grow_with_the_feed(session, app, client, blood_request):
    with capture_statements(app) as one_request_statements:
        client.get("/blood-requests")
    create_feed(session)

    with capture_statements(app) as statements:
        client.get("/blood-requests")

    assert len(statements) == len(one_request_statements)
