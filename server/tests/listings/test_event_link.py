import pytest

from damla.certificates.models import Certificate
from damla.events.models import Registration, RegistrationStatus
from damla.listings.editing import remove_listing
from damla.listings.models import ListingStatus
from damla.notifications.types import NotificationType
from tests.certificates.factories import create_certificate
from tests.events.factories import create_event, create_registration
from tests.listings.factories import build_listing_body, create_application, create_listing
from tests.recipients import list_notified_user_ids
from tests.responses import get_error, get_field_errors


@pytest.fixture
def event(session, organisation):
    return create_event(session, organisation, capacity=1)


@pytest.fixture
def accept_volunteer(session, event, volunteer, decide_application):
    """Accept `volunteer` for a new listing of `event`, and return the application."""

    def accept():
        listing = create_listing(session, event.organisation, event=event)
        application = create_application(session, listing, volunteer)
        decide_application(application, "accepted")
        return application

    return accept


@pytest.fixture
def get_registration_status(session, volunteer):
    return lambda: session.query(Registration).filter_by(user_id=volunteer.id).one().status


@pytest.fixture
def patch_listing(client, coordinator_headers):
    return lambda listing, **body: client.patch(
        f"/manage/listings/{listing.id}", json=body, headers=coordinator_headers
    )


@pytest.fixture
def cancel_event(client, event, coordinator_headers):
    return lambda: client.patch(
        f"/manage/events/{event.id}", json={"status": "cancelled"}, headers=coordinator_headers
    ).raise_for_status()


def test_listing_links_to_an_event_of_its_organisation(event, post_listing):
    assert post_listing(build_listing_body(eventId=str(event.id))).json()["eventId"] == str(
        event.id
    )


def test_listing_cannot_link_to_another_organisations_event(session, post_listing):
    response = post_listing(build_listing_body(eventId=str(create_event(session).id)))

    assert get_field_errors(response) == {"eventId": "not_found"}


def test_link_is_fixed_once_a_volunteer_is_accepted(accept_volunteer, patch_listing):
    assert get_error(patch_listing(accept_volunteer().listing, eventId=None)) == (
        409,
        "listing_event_locked",
    )


def test_acceptance_registers_outside_the_capacity(
    session, event, accept_volunteer, get_registration_status
):
    create_registration(session, event)

    accept_volunteer()

    assert get_registration_status() is RegistrationStatus.REGISTERED
    assert event.taken_seat_count == 1


def test_volunteer_who_cancelled_the_ticket_returns_outside_the_capacity(
    session, client, event, volunteer_headers, accept_volunteer
):
    accept_volunteer()
    registration_id = session.query(Registration).one().id
    client.delete(f"/registrations/{registration_id}", headers=volunteer_headers)
    create_registration(session, event)

    response = client.post(f"/events/{event.id}/registrations", headers=volunteer_headers)

    assert (response.json()["status"], event.taken_seat_count) == ("registered", 1)


def test_withdrawal_releases_the_registration(
    client, volunteer_headers, accept_volunteer, get_registration_status
):
    client.post(f"/applications/{accept_volunteer().id}/withdraw", headers=volunteer_headers)

    assert get_registration_status() is RegistrationStatus.CANCELLED


def test_rejection_releases_the_registration(
    accept_volunteer, decide_application, get_registration_status
):
    decide_application(accept_volunteer(), "rejected")

    assert get_registration_status() is RegistrationStatus.CANCELLED


def test_cancelling_the_listing_releases_the_registration(
    accept_volunteer, patch_listing, get_registration_status
):
    patch_listing(accept_volunteer().listing, status="cancelled")

    assert get_registration_status() is RegistrationStatus.CANCELLED


def test_removing_the_listing_releases_the_registration(
    session, clock, accept_volunteer, get_registration_status
):
    remove_listing(session, accept_volunteer().listing, clock.get_now())

    assert get_registration_status() is RegistrationStatus.CANCELLED


def test_cancelling_the_event_cancels_its_listings(session, event, volunteer, cancel_event):
    listing = create_listing(session, event.organisation, event=event)
    create_application(session, listing, volunteer)

    cancel_event()

    assert listing.status is ListingStatus.CANCELLED
    assert list_notified_user_ids(session, NotificationType.LISTING_CANCELLED) == [volunteer.id]


def test_started_listing_of_a_cancelled_event_closes_and_can_be_completed(
    clock, accept_volunteer, cancel_event, decide_application
):
    application = accept_volunteer()
    clock.set(application.listing.start_at)

    cancel_event()

    assert application.listing.status is ListingStatus.CLOSED
    assert decide_application(application, "completed").json()["status"] == "completed"


def test_rejected_volunteer_keeps_their_own_seat(
    session, event, volunteer, accept_volunteer, decide_application
):
    registration = create_registration(session, event, volunteer)

    decide_application(accept_volunteer(), "rejected")

    assert registration.status is RegistrationStatus.REGISTERED


def test_registration_lasts_while_another_listing_admits_the_volunteer(
    accept_volunteer, decide_application, get_registration_status
):
    accept_volunteer()

    decide_application(accept_volunteer(), "rejected")

    assert get_registration_status() is RegistrationStatus.REGISTERED


def test_rejected_application_omits_the_events_certificate(
    session, event, volunteer, accept_volunteer, decide_application
):
    create_certificate(session, volunteer, source_id=event.id)

    assert decide_application(accept_volunteer(), "rejected").json()["certificateId"] is None


def test_two_listings_of_one_event_give_one_award(
    client, session, clock, event, volunteer_headers, accept_volunteer, decide_application
):
    applications = [accept_volunteer(), accept_volunteer()]
    clock.set(event.end_at)

    responses = [decide_application(application, "completed") for application in applications]

    certificate = session.query(Certificate).one()
    assert {response.json()["certificateId"] for response in responses} == {str(certificate.id)}
    assert client.get("/me", headers=volunteer_headers).json()["points"] == 80
