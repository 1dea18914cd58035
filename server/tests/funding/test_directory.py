from datetime import UTC, datetime
from uuid import uuid4

import pytest

from tests.accounts.factories import create_user, get_auth_headers
from tests.events.factories import create_event
from tests.funding.factories import GRANT_BODY, create_grant, track_grant
from tests.giving.factories import Actor, create_ngo
from tests.listings.factories import create_listing
from tests.responses import get_error, get_field_errors
from tests.statements import capture_statements


@pytest.fixture
def ngo(client, session, clock):
    clock.set(datetime(2027, 3, 1, 12, tzinfo=UTC))
    return create_ngo(client, session)


@pytest.fixture
def admin(client, session):
    return Actor(client, get_auth_headers(session, create_user(session, is_admin=True)), "/admin")


def list_titles(manager, **query):
    return manager.list_values("/grants", "title", **query)


def test_directory_lists_open_grants_by_deadline_with_rolling_ones_last(session, ngo):
    create_grant(session, title="Rolling")
    create_grant(session, title="Later", deadline="2027-05-01")
    create_grant(session, title="Today", deadline="2027-03-01")
    create_grant(session, title="Closed", deadline="2027-02-28")

    assert list_titles(ngo) == ["Today", "Later", "Rolling"]


def test_deadline_ends_at_midnight_in_the_organisation_city(session, clock, ngo):
    create_grant(session, deadline="2027-03-01")

    clock.set(datetime(2027, 3, 1, 21, tzinfo=UTC))

    assert list_titles(ngo) == []


@pytest.mark.parametrize("query", [{"q": "KIYI"}, {"theme": "animals"}, {"closingWithinDays": 30}])
def test_filter_selects_grants(session, ngo, query):
    create_grant(session, title="Kıyı fonu", themes=["animals"], deadline="2027-03-31")
    create_grant(session, title="Reading fund", themes=["education"], deadline="2027-04-01")

    assert list_titles(ngo, **query) == ["Kıyı fonu"]


def test_match_names_the_shared_themes_with_their_counts(session, ngo):
    create_listing(session, ngo.organisation, category="animals")
    create_event(session, ngo.organisation, category="animals")
    create_grant(
        session, themes=["animals", "food"], country_codes=["tr"], organisation_types=["ngo"]
    )

    [match] = ngo.list_values("/grants", "match", scope="matching")

    assert match["sharedThemes"] == [{"theme": "animals", "opportunityCount": 2}]


@pytest.mark.parametrize(
    "restriction",
    [{"themes": ["culture"]}, {"country_codes": ["DE"]}, {"organisation_types": ["club"]}],
)
def test_unmet_restriction_prevents_a_match(session, ngo, restriction):
    create_grant(session, title="Unrestricted")
    create_grant(session, **restriction)

    assert list_titles(ngo, scope="matching") == ["Unrestricted"]


def test_private_grant_is_listed_only_for_its_organisation(client, session, ngo, admin):
    ngo.send_request("POST", "/grants", json=GRANT_BODY).raise_for_status()

    assert list_titles(ngo, scope="private") == [GRANT_BODY["title"]]
    assert list_titles(create_ngo(client, session)) == list_titles(admin) == []


def test_retried_creation_adds_one_grant(ngo):
    body = GRANT_BODY | {"id": str(uuid4())}
    for _ in range(2):
        ngo.send_request("POST", "/grants", json=body).raise_for_status()

    assert ngo.list_values("/grants", "status") == ["saved"]


def test_corrected_retry_is_not_reported_as_saved(ngo):
    body = GRANT_BODY | {"id": str(uuid4())}
    ngo.send_request("POST", "/grants", json=body)

    response = ngo.send_request("POST", "/grants", json=body | {"deadline": "2040-01-01"})

    assert get_error(response) == (409, "already_created")


def test_each_organisation_has_its_own_status(client, session, ngo):
    grant, other_ngo = create_grant(session), create_ngo(client, session)
    track_grant(other_ngo, grant)

    track_grant(ngo, grant)
    track_grant(ngo, grant, "submitted")

    assert ngo.list_values("/grants", "status", scope="tracked") == ["submitted"]
    assert other_ngo.list_values("/grants", "status", scope="tracked") == ["saved"]


def test_untracked_grant_leaves_the_tracker(session, ngo):
    grant = create_grant(session)
    track_grant(ngo, grant)

    ngo.send_request("DELETE", f"/grants/{grant.id}/tracking").raise_for_status()

    assert list_titles(ngo, scope="tracked") == []


def test_withdrawn_grant_remains_only_in_trackers(session, ngo, admin):
    grant = create_grant(session)
    track_grant(ngo, grant)

    admin.send_request("POST", f"/grants/{grant.id}/withdraw").raise_for_status()

    assert (list_titles(ngo), list_titles(ngo, scope="tracked")) == ([], [grant.title])


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
def test_organisation_cannot_change_a_curated_grant(session, ngo, method):
    response = ngo.send_request(method, f"/grants/{create_grant(session).id}", json=GRANT_BODY)

    assert response.status_code == 404


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"url": None}, {"url": "required"}),
        ({"url": "javascript:alert(1)"}, {"url": "invalid"}),
        ({"minAmount": "10", "maxAmount": "9.99"}, {"maxAmount": "too_small"}),
    ],
)
def test_invalid_curated_grant_is_refused(admin, fields, expected):
    response = admin.send_request("POST", "/grants", json=GRANT_BODY | fields)

    assert get_field_errors(response) == expected


def test_statement_count_is_independent_of_grant_count(app, session, ngo):
    with capture_statements(app) as initial_statements:
        list_titles(ngo)
    for _ in range(3):
        track_grant(ngo, create_grant(session))

    with capture_statements(app) as statements:
        list_titles(ngo)

    assert len(statements) == len(initial_statements)
