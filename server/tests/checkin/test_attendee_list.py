import pytest

from damla.checkin.staff_router import router
from damla.events.models import RegistrationStatus
from tests.checkin.helpers import build_scan
from tests.events.factories import create_event, create_registration
from tests.listings.factories import get_relative_time
from tests.statements import capture_statements


def test_list_holds_every_registration_of_the_event(session, event, request_as_staff):
    for status in RegistrationStatus:
        create_registration(session, event, status=status)
    create_registration(session, create_event(session))

    body = request_as_staff("GET", "/attendees").json()

    assert sorted(item["status"] for item in body["items"]) == sorted(RegistrationStatus)


def test_delta_holds_only_changed_registrations(session, event, request_as_staff, upload_scans):
    arrived, _ = (
        create_registration(session, event, updated_at=get_relative_time(hours=-1))
        for _ in range(2)
    )
    synced_at = request_as_staff("GET", "/attendees").json()["syncedAt"]
    upload_scans(build_scan(arrived))

    delta = request_as_staff("GET", "/attendees", params={"since": synced_at}).json()

    assert [item["id"] for item in delta["items"]] == [str(arrived.id)]
    assert delta["totalCount"] == 2


def test_delta_covers_a_transaction_that_committed_late(session, event, request_as_staff):
    synced_at = request_as_staff("GET", "/attendees").json()["syncedAt"]
    create_registration(session, event, updated_at=get_relative_time(seconds=-20))

    delta = request_as_staff("GET", "/attendees", params={"since": synced_at}).json()

    assert len(delta["items"]) == 1


def test_statement_count_is_independent_of_the_attendee_count(
    app, session, event, request_as_staff
):
    with capture_statements(app) as empty_list_statements:
        request_as_staff("GET", "/attendees")
    for _ in range(5):
        create_registration(session, event)

    with capture_statements(app) as statements:
        request_as_staff("GET", "/attendees")

    assert len(statements) == len(empty_list_statements)


@pytest.mark.parametrize("route", router.routes, ids=lambda route: route.name)
def test_staff_route_refuses_an_attendee(client, event, registration, attendee_headers, route):
    [method] = route.methods
    path = route.path.format(event_id=event.id, registration_id=registration.id, token_id=event.id)

    response = client.request(method, path, json={"scans": []}, headers=attendee_headers)

    assert response.status_code == 404


def test_staff_cannot_check_in_another_events_attendee(session, request_as_staff):
    registration = create_registration(session, create_event(session))

    assert request_as_staff("POST", f"/attendees/{registration.id}/checkin").status_code == 404
