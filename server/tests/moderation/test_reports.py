from uuid import uuid4

import pytest

from damla.moderation.models import ContentReportStatus
from damla.moderation.service import REPORT_LIMIT
from tests.accounts.factories import create_user
from tests.blood.factories import create_blood_request
from tests.events.factories import create_event
from tests.listings.factories import create_listing
from tests.moderation.factories import create_report
from tests.responses import get_error


def send_report(client, headers, item_type, item_id, **overrides):
    body = {"itemType": item_type, "itemId": str(item_id), "reason": "spam"} | overrides
    return client.post("/reports", json=body, headers=headers)


def list_open_reports(client, admin_headers):
    return client.get("/admin/reports", headers=admin_headers).json()["items"]


@pytest.mark.parametrize(
    ("item_type", "create_item"), [("listing", create_listing), ("event", create_event)]
)
def test_report_names_the_item_and_its_organisation(
    client, session, admin_headers, item_type, create_item
):
    item = create_item(session)

    send_report(client, admin_headers, item_type, item.id)

    [report] = list_open_reports(client, admin_headers)
    assert report["item"]["id"] == str(item.id)
    assert report["item"]["title"] == item.title
    assert report["item"]["authorName"] == item.organisation.name


def test_report_of_blood_request_names_its_creator(client, session, headers, admin_headers):
    creator = create_user(session)

    send_report(client, headers, "blood_request", create_blood_request(session, creator).id)

    [report] = list_open_reports(client, admin_headers)
    assert report["item"]["authorId"] == str(creator.id)


def test_second_report_by_one_user_replaces_the_first(client, session, headers, admin_headers):
    listing = create_listing(session)
    send_report(client, headers, "listing", listing.id)

    send_report(client, headers, "listing", listing.id, reason="other", details="Wrong address")

    [report] = list_open_reports(client, admin_headers)
    assert (report["reason"], report["details"]) == ("other", "Wrong address")


def test_item_of_another_type_is_not_found(client, session, headers):
    assert send_report(client, headers, "event", create_listing(session).id).status_code == 404


def test_reports_are_rate_limited(client, session, headers):
    listing = create_listing(session)
    for _ in range(REPORT_LIMIT.max_count):
        send_report(client, headers, "listing", listing.id).raise_for_status()

    assert get_error(send_report(client, headers, "listing", listing.id)) == (429, "rate_limited")


def test_dismissal_resolves_the_reports_of_that_item_only(client, session, admin_headers):
    listing = create_listing(session)
    first, second = (create_report(session, "listing", listing) for _ in range(2))
    unrelated = create_report(session, "listing", create_listing(session))

    client.post(f"/admin/reports/{first.id}/dismiss", headers=admin_headers)

    assert first.status is second.status is ContentReportStatus.DISMISSED
    assert unrelated.status is ContentReportStatus.OPEN
    assert listing.removed_at is None


def test_opposite_decision_is_refused(client, session, admin_headers):
    report = create_report(
        session, "listing", create_listing(session), status=ContentReportStatus.DISMISSED
    )

    response = client.post(f"/admin/reports/{report.id}/remove-content", headers=admin_headers)

    assert get_error(response) == (409, "report_already_resolved")


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/admin/reports"),
        ("POST", "/admin/reports/{id}/dismiss"),
        ("POST", "/admin/reports/{id}/remove-content"),
        ("GET", "/admin/users"),
    ],
)
def test_route_requires_an_administrator(client, headers, method, path):
    assert client.request(method, path.format(id=uuid4()), headers=headers).status_code == 403
