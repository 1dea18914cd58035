import pytest

from damla.certificates.models import Certificate
from damla.listings.applications import decide_applications
from damla.listings.models import ApplicationStatus, ListingStatus
from tests.checkin.helpers import EVENT_AWARD, NO_AWARD, build_scan, get_award
from tests.listings.factories import create_application, create_listing
from tests.organisations.factories import create_member
from tests.recipients import get_change_recipient_ids

LISTING_AWARD = {"points": 80, "certificates": 1}


@pytest.fixture
def accept_volunteer(session, event, registration):
    def accept():
        listing = create_listing(
            session, event.organisation, event.start_at, event=event, title="Door team", hours=1
        )
        application = create_application(session, listing, registration.user)
        decide_application(session, application, ApplicationStatus.ACCEPTED)
        return application

    return accept


@pytest.fixture
def checkin_certificate(session, accept_volunteer, create_payload, post_checkin):
    """The attendee checked in, and the organisation completed their application afterwards."""
    post_checkin(create_payload())
    complete_application(session, accept_volunteer())
    return session.query(Certificate).one()


def decide_application(session, application, status):
    listing = application.listing
    decide_applications(session, listing, {application.id}, status, listing.start_at)


def complete_application(session, application):
    decide_application(session, application, ApplicationStatus.COMPLETED)


def test_check_in_completes_the_application(
    session, attendee, accept_volunteer, create_payload, post_checkin
):
    application = accept_volunteer()

    post_checkin(create_payload())

    assert application.status == "completed"
    assert get_award(session, attendee) == EVENT_AWARD


def test_late_upload_dates_the_completion_to_the_scan(
    clock, event, registration, accept_volunteer, upload_scans
):
    application = accept_volunteer()
    clock.advance(days=2)

    upload_scans(build_scan(registration, event.end_at))

    assert application.completed_at == event.end_at


def test_check_in_refreshes_the_applications_of_volunteer_and_members(
    session, gateways, event, registration, accept_volunteer, upload_scans
):
    accept_volunteer()
    member = create_member(session, event.organisation)
    gateways.push.sends.clear()

    upload_scans(build_scan(registration))

    assert get_change_recipient_ids(gateways, "applications") >= {registration.user_id, member.id}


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


@pytest.mark.usefixtures("checkin_certificate")
def test_undo_passes_the_award_to_a_later_completion(session, attendee, undo_checkin):
    undo_checkin()

    assert get_award(session, attendee) == LISTING_AWARD


def test_passed_award_has_a_new_certificate_for_the_listing(
    session, client, checkin_certificate, undo_checkin
):
    old_code = checkin_certificate.verify_code

    undo_checkin()

    assert session.query(Certificate.title, Certificate.hours).all() == [("Door team", 1)]
    assert client.get(f"/verify/{old_code}").json()["status"] == "revoked"


def test_passed_award_does_not_replace_a_revoked_certificate(
    session, checkin_certificate, undo_checkin
):
    checkin_certificate.revoked = True

    undo_checkin()

    assert session.query(Certificate).one().revoked


@pytest.mark.usefixtures("checkin_certificate")
def test_passed_award_waits_for_verification(
    session, event, attendee, undo_checkin, restore_verification
):
    event.organisation.verified = False
    undo_checkin()
    assert get_award(session, attendee) == NO_AWARD

    restore_verification()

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
