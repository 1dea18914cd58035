import pytest

from damla.listings.applications import decide_applications
from damla.listings.models import ApplicationStatus, ListingStatus
from tests.checkin.helpers import EVENT_AWARD, NO_AWARD, get_award
from tests.listings.factories import create_application, create_listing

LISTING_AWARD = {"points": 80, "certificates": 1}


@pytest.fixture
def accept_volunteer(session, event, registration):
    def accept():
        listing = create_listing(session, event.organisation, event.start_at, event=event)
        return create_application(session, listing, registration.user, ApplicationStatus.ACCEPTED)

    return accept


def complete_application(session, application):
    listing = application.listing
    decide_applications(
        session, listing, {application.id}, ApplicationStatus.COMPLETED, listing.start_at
    )


def test_check_in_completes_the_application(
    session, attendee, accept_volunteer, create_payload, post_checkin
):
    application = accept_volunteer()

    post_checkin(create_payload())

    assert application.status == "completed"
    assert get_award(session, attendee) == EVENT_AWARD


def test_check_in_after_completion_awards_nothing_more(
    session, attendee, accept_volunteer, create_payload, post_checkin
):
    complete_application(session, accept_volunteer())

    assert post_checkin(create_payload()).json()["awardedPoints"] == 0
    assert get_award(session, attendee) == LISTING_AWARD


def test_undo_reopens_the_application(
    session, attendee, accept_volunteer, create_payload, post_checkin, undo_checkin
):
    application = accept_volunteer()
    post_checkin(create_payload())

    undo_checkin()

    assert application.status == "accepted"
    assert get_award(session, attendee) == NO_AWARD


def test_undo_keeps_an_earlier_completion(
    session, attendee, accept_volunteer, create_payload, post_checkin, undo_checkin
):
    application = accept_volunteer()
    complete_application(session, application)
    post_checkin(create_payload())

    undo_checkin()

    assert application.status == "completed"
    assert get_award(session, attendee) == LISTING_AWARD


def test_undo_passes_the_award_to_a_later_completion(
    session, attendee, accept_volunteer, create_payload, post_checkin, undo_checkin
):
    post_checkin(create_payload())
    complete_application(session, accept_volunteer())

    undo_checkin()

    assert get_award(session, attendee) == LISTING_AWARD


def test_check_in_skips_a_cancelled_listing(accept_volunteer, create_payload, post_checkin):
    application = accept_volunteer()
    application.listing.status = ListingStatus.CANCELLED

    post_checkin(create_payload()).raise_for_status()

    assert application.status == "accepted"


def test_undo_reopens_the_application_of_a_cancelled_listing(
    accept_volunteer, create_payload, post_checkin, undo_checkin
):
    application = accept_volunteer()
    post_checkin(create_payload()).raise_for_status()
    application.listing.status = ListingStatus.CANCELLED

    undo_checkin()

    assert application.status == "accepted"


def test_undo_works_after_the_organisation_loses_verification(
    session, event, attendee, accept_volunteer, create_payload, post_checkin, undo_checkin
):
    complete_application(session, accept_volunteer())
    post_checkin(create_payload()).raise_for_status()
    event.organisation.verified = False

    assert undo_checkin().status_code == 200
    assert get_award(session, attendee) == LISTING_AWARD
