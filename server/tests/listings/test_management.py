import pytest

from damla.accounts.models import BloodType
from damla.core.taxonomy import Skill
from damla.listings.models import ApplicationStatus, ListingStatus
from tests.accounts.factories import create_user
from tests.listings.factories import create_application, create_listing, get_relative_time
from tests.organisations.factories import create_member_headers, create_organisation
from tests.statements import capture_statements


@pytest.fixture
def list_items(client, organisation, coordinator_headers):
    return lambda resource, **params: client.get(
        f"/manage/organisations/{organisation.id}/{resource}",
        params=params,
        headers=coordinator_headers,
    ).json()["items"]


def test_listings_show_pending_and_completed_counts(session, listing, list_items):
    for status in ["pending", "pending", "completed", "rejected"]:
        create_application(session, listing, status=status)
    create_application(session, create_listing(session))

    [item] = list_items("listings")

    assert (item["pendingCount"], item["completedCount"]) == (2, 1)


@pytest.mark.parametrize(
    ("params", "expected_titles"),
    [
        ({}, ["Closed", "Tomorrow", "Ended"]),
        ({"ended": False}, ["Tomorrow", "Closed"]),
        ({"ended": True}, ["Ended"]),
        ({"status": "closed"}, ["Closed"]),
        ({"q": "tomor"}, ["Tomorrow"]),
    ],
)
def test_listings_are_filtered_and_ordered(
    session, organisation, list_items, params, expected_titles
):
    create_listing(session, organisation, get_relative_time(days=-1), title="Ended")
    create_listing(session, organisation, get_relative_time(days=1), title="Tomorrow")
    create_listing(session, organisation, title="Closed", status=ListingStatus.CLOSED)

    assert [item["title"] for item in list_items("listings", **params)] == expected_titles


def test_applicant_shows_only_name_skills_and_history_with_organisation(
    session, organisation, listing, list_items
):
    user = create_user(session, skills=[Skill.GARDENING], manual_blood_type=BloodType.O_NEGATIVE)
    create_application(session, create_listing(session, organisation), user, "completed")
    create_application(session, create_listing(session, organisation), user, "withdrawn")
    create_application(session, create_listing(session), user, "completed")
    create_application(session, listing, user)

    [item] = list_items("applications", listingId=listing.id)

    assert item["applicant"] == {
        "displayName": "Deniz Yıldız",
        "skills": ["gardening"],
        "applicationCount": 2,
        "completedCount": 1,
        "completedHours": 4,
    }
    assert user.email not in str(item)


def test_applications_are_filtered_by_status_within_organisation(session, listing, list_items):
    pending = create_application(session, listing)
    create_application(session, listing, status=ApplicationStatus.REJECTED)
    create_application(session, create_listing(session))

    [item] = list_items("applications", status="pending")

    assert item["id"] == str(pending.id)


@pytest.mark.parametrize(("resource", "expected_count"), [("listings", 3), ("applications", 4)])
def test_list_runs_no_statement_per_item(
    app, session, organisation, list_items, resource, expected_count
):
    for _ in range(5):
        create_application(session, create_listing(session, organisation))

    with capture_statements(app) as statements:
        items = list_items(resource)

    assert (len(items), len(statements)) == (5, expected_count)


@pytest.mark.parametrize(
    ("method", "path_template"),
    [
        ("GET", "/manage/organisations/{listing.organisation_id}/listings"),
        ("POST", "/manage/organisations/{listing.organisation_id}/listings"),
        ("GET", "/manage/organisations/{listing.organisation_id}/applications"),
        ("GET", "/manage/listings/{listing.id}"),
        ("PATCH", "/manage/listings/{listing.id}"),
        ("PUT", "/manage/listings/{listing.id}/cover"),
        ("DELETE", "/manage/listings/{listing.id}/cover"),
        ("PATCH", "/manage/listings/{listing.id}/applications"),
        ("PATCH", "/manage/applications/{application.id}"),
    ],
)
def test_anonymous_user_and_other_organisation_are_refused(
    session, client, listing, method, path_template
):
    path = path_template.format(listing=listing, application=create_application(session, listing))
    other_headers = create_member_headers(session, create_organisation(session))

    assert client.request(method, path).status_code == 401
    assert client.request(method, path, headers=other_headers).status_code == 404
