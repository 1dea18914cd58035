import pytest

from damla.events.models import EventStatus, Registration, RegistrationStatus
from damla.events.personal_data import erase_personal_data, export_personal_data
from damla.notifications.types import NotificationType
from tests.events.factories import create_event, create_registration, create_staff_user
from tests.listings.factories import get_relative_time
from tests.recipients import get_change_recipient_ids, list_notified_user_ids
from tests.responses import get_error

WAITLISTED = RegistrationStatus.WAITLISTED


@pytest.fixture
def last_seat(session, event):
    event.capacity = 1
    return create_registration(session, event)


def test_registration_takes_a_seat_and_issues_a_ticket(post_registration):
    registration = post_registration().json()

    assert registration["status"] == "registered"
    assert len(registration["ticketCode"]) == 12
    assert registration["event"]["freeSeatCount"] == 99


def test_repeated_registration_changes_nothing(post_registration):
    assert post_registration().json() == post_registration().json()


def test_registration_stays_open_after_the_start(post_registration, event, clock):
    clock.set(event.start_at)
    clock.advance(hours=1)

    assert post_registration().status_code == 201


def test_registration_is_refused_at_the_end(post_registration, event, clock):
    clock.set(event.end_at)

    assert get_error(post_registration()) == (409, "event_ended")


@pytest.mark.parametrize("status", [EventStatus.CLOSED, EventStatus.CANCELLED])
def test_registration_is_refused_unless_the_event_is_open(post_registration, event, status):
    event.status = status

    assert get_error(post_registration()) == (409, f"event_{status}")


def test_event_of_unverified_organisation_is_hidden(post_registration, get_event, event):
    event.organisation.verified = False

    assert get_event().status_code == post_registration().status_code == 404


def test_registration_refreshes_staff_screens(session, gateways, event, post_registration):
    staff_user = create_staff_user(session, event)

    post_registration()

    assert get_change_recipient_ids(gateways, "attendees") == {staff_user.id}


@pytest.mark.usefixtures("last_seat")
def test_full_event_waitlists_in_order(session, event, post_registration):
    create_registration(session, event, status=WAITLISTED)

    registration = post_registration().json()

    assert (registration["status"], registration["waitlistPosition"]) == ("waitlisted", 2)


def test_cancellation_promotes_only_the_first_on_the_waitlist(
    session, event, last_seat, cancel_registration
):
    first, second = (create_registration(session, event, status=WAITLISTED) for _ in range(2))

    cancel_registration(last_seat)

    assert (first.status, second.status) == ("registered", "waitlisted")
    assert list_notified_user_ids(session, NotificationType.WAITLIST_PROMOTED) == [first.user_id]


def test_repeated_cancellation_frees_one_seat(session, event, cancel_registration):
    create_registration(session, event)
    registration = create_registration(session, event)

    cancel_registration(registration)
    response = cancel_registration(registration)

    assert response.json()["status"] == "cancelled"
    assert event.taken_seat_count == 1


@pytest.mark.usefixtures("last_seat")
def test_leaving_the_waitlist_promotes_nobody(session, event, cancel_registration):
    first, second = (create_registration(session, event, status=WAITLISTED) for _ in range(2))

    cancel_registration(first)

    assert second.status is WAITLISTED


@pytest.mark.usefixtures("last_seat")
def test_rejoining_starts_at_the_end_of_the_waitlist(session, event, user, post_registration):
    create_registration(session, event, user, RegistrationStatus.CANCELLED)
    create_registration(session, event, status=WAITLISTED)

    assert post_registration().json()["waitlistPosition"] == 2


@pytest.mark.usefixtures("last_seat")
def test_each_added_seat_promotes_one_person(session, event, patch_event):
    waitlist = [create_registration(session, event, status=WAITLISTED) for _ in range(3)]

    patch_event(capacity=3)

    assert [item.status for item in waitlist] == ["registered", "registered", "waitlisted"]


def test_nobody_is_promoted_after_the_end(session, clock, event, last_seat, cancel_registration):
    waitlisted = create_registration(session, event, status=WAITLISTED)
    clock.set(event.end_at)

    cancel_registration(last_seat)

    assert waitlisted.status is WAITLISTED


def test_checked_in_registration_cannot_be_cancelled(session, event, cancel_registration):
    registration = create_registration(session, event, checked_in_at=event.start_at)

    assert get_error(cancel_registration(registration)) == (409, "already_checked_in")


def test_user_cannot_cancel_another_users_registration(client, last_seat, user_headers):
    assert client.delete(f"/registrations/{last_seat.id}", headers=user_headers).status_code == 404


def test_event_omits_a_cancelled_registration(session, event, user, get_event):
    create_registration(session, event, user, RegistrationStatus.CANCELLED)

    assert get_event().json()["registration"] is None


@pytest.mark.parametrize(("ended", "expected_titles"), [(False, ["1", "2"]), (True, ["-1", "-2"])])
def test_tickets_are_listed_nearest_date_first(
    client, session, user, user_headers, ended, expected_titles
):
    for days in (2, -2, 1, -1):
        event = create_event(session, start_at=get_relative_time(days=days), title=str(days))
        create_registration(session, event, user)

    page = client.get("/registrations", params={"ended": ended}, headers=user_headers).json()

    assert [item["event"]["title"] for item in page["items"]] == expected_titles


def test_erasing_a_user_passes_their_seat_on(session, clock, event, last_seat):
    waitlisted = create_registration(session, event, status=WAITLISTED)

    erase_personal_data(session, last_seat.user_id, clock.get_now())

    assert session.query(Registration).filter_by(holds_seat=True).all() == [waitlisted]


def test_export_lists_only_the_users_registrations(session, event, last_seat):
    create_registration(session, event, status=WAITLISTED)

    [exported] = export_personal_data(session, last_seat.user_id).registrations

    assert (exported.title, exported.ticket_code) == (event.title, last_seat.ticket_code)
