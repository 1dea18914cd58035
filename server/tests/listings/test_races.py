from functools import partial
from uuid import uuid4

import pytest
from sqlalchemy import text
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import Session

from damla.accounts.models import User
from damla.certificates.models import Certificate
from damla.events.editing import update_event
from damla.events.locks import lock_event
from damla.events.models import Registration
from damla.events.schemas import EventUpdate
from damla.listings.editing import update_listing
from damla.listings.models import Application, ApplicationStatus, Listing
from damla.listings.schemas import ListingUpdate
from damla.listings.service import lock_listing
from damla.notifications.types import NotificationType
from tests.concurrency import run_concurrently
from tests.events.factories import create_event, create_registration
from tests.listings.factories import build_listing_body, create_application, create_listing
from tests.locks import run_across_commit
from tests.recipients import list_notified_user_ids
from tests.responses import count_status_codes, get_field_errors


@pytest.fixture
def client(live_server):
    return live_server


@pytest.fixture
def event(session, organisation):
    return create_event(session, organisation)


@pytest.fixture
def link_listing(client, coordinator_headers):
    return lambda listing_id, event_id: client.patch(
        f"/manage/listings/{listing_id}",
        json={"eventId": str(event_id)},
        headers=coordinator_headers,
    )


def test_parallel_acceptances_never_exceed_slots(session, listing, decide_application):
    listing.slots = 3
    applications = [create_application(session, listing) for _ in range(20)]

    responses = run_concurrently(lambda item: decide_application(item, "accepted"), applications)

    session.expire_all()
    assert count_status_codes(responses) == {200: 3, 409: 17}
    assert session.query(Application).filter_by(status="accepted").count() == listing.filled == 3


def test_parallel_completions_award_once(
    session, client, clock, listing, volunteer, volunteer_headers, decide_application
):
    application = create_application(session, listing, volunteer, ApplicationStatus.ACCEPTED)
    clock.set(listing.end_at)

    responses = run_concurrently(lambda _: decide_application(application, "completed"), range(20))

    assert count_status_codes(responses) == {200: 20}
    assert client.get("/me", headers=volunteer_headers).json()["points"] == listing.points
    assert session.query(Certificate).count() == 1
    assert list_notified_user_ids(session, NotificationType.APPLICATION_COMPLETED) == [volunteer.id]


def test_parallel_applications_by_one_user_create_one_row(
    session, client, listing, volunteer_headers
):
    path = f"/listings/{listing.id}/applications"

    responses = run_concurrently(lambda _: client.post(path, headers=volunteer_headers), range(10))

    assert count_status_codes(responses) == {201: 10}
    assert session.query(Application).count() == 1


def test_parallel_withdrawals_release_one_slot(
    session, client, listing, volunteer, volunteer_headers
):
    create_application(session, listing, status=ApplicationStatus.ACCEPTED)
    application = create_application(session, listing, volunteer, ApplicationStatus.ACCEPTED)
    path = f"/applications/{application.id}/withdraw"

    run_concurrently(lambda _: client.post(path, headers=volunteer_headers), range(10))

    session.refresh(listing)
    assert listing.filled == 1


def test_parallel_creations_with_one_id_create_one_listing(session, post_listing):
    responses = run_concurrently(post_listing, [build_listing_body(id=str(uuid4()))] * 10)

    assert count_status_codes(responses) == {201: 10}
    assert session.query(Listing).count() == 1


def test_new_listing_cannot_link_to_an_event_that_is_being_cancelled(
    session, clock, event, post_listing
):
    body = build_listing_body(eventId=str(event.id))
    update_event(session, event, EventUpdate(status="cancelled"), clock.get_now())

    [response] = run_across_commit(session, partial(post_listing, body))

    assert get_field_errors(response) == {"eventId": "not_found"}


def test_edit_cannot_link_to_an_event_that_is_being_cancelled(
    session, clock, event, listing, link_listing
):
    update_event(session, event, EventUpdate(status="cancelled"), clock.get_now())

    [response] = run_across_commit(session, partial(link_listing, listing.id, event.id))

    assert get_field_errors(response) == {"eventId": "not_found"}


def test_two_listings_swap_their_events_without_a_deadlock(session, organisation, link_listing):
    events = [create_event(session, organisation) for _ in range(2)]
    listings = [create_listing(session, organisation, event=event) for event in events]
    for event in events:
        lock_event(session, event)

    responses = run_across_commit(
        session,
        partial(link_listing, listings[0].id, events[1].id),
        partial(link_listing, listings[1].id, events[0].id),
    )

    assert count_status_codes(responses) == {200: 2}


def test_acceptance_and_cancellation_that_waited_for_a_link_do_not_deadlock(
    session, client, clock, event, listing, coordinator_headers, decide_application
):
    accept = partial(decide_application, create_application(session, listing), "accepted")
    path, body = f"/manage/events/{event.id}", {"status": "cancelled"}
    cancel_event = partial(client.patch, path, json=body, headers=coordinator_headers)
    update_listing(session, listing, ListingUpdate(event_id=event.id), clock.get_now())

    responses = run_across_commit(session, accept, cancel_event)

    assert count_status_codes(responses).keys() <= {200, 409}
    assert session.query(Registration).filter_by(status="registered").count() == 0


def test_lock_covers_an_event_that_was_linked_after_the_listing_was_read(
    session, engine, event, listing, link_listing
):
    link_listing(listing.id, event.id).raise_for_status()

    lock_listing(session, listing)

    with Session(engine) as other_session:
        other_session.execute(text("SET LOCAL lock_timeout = '1ms'"))
        with pytest.raises(OperationalError, match="lock timeout"):
            lock_event(other_session, event)


@pytest.mark.parametrize("is_applicant", [True, False])
def test_account_deletion_leaves_the_user_unlocked_while_it_waits_for_an_event(
    session, engine, client, event, listing, volunteer, volunteer_headers, is_applicant
):
    listing.event = event
    if is_applicant:
        create_application(session, listing, volunteer)
    else:
        create_registration(session, event, volunteer)
    lock_event(session, event)

    def find_unlocked_user():
        with Session(engine) as other_session:
            return other_session.get(User, volunteer.id, with_for_update={"skip_locked": True})

    response, user = run_across_commit(
        session, partial(client.delete, "/me", headers=volunteer_headers), find_unlocked_user
    )

    assert user is not None
    assert response.status_code == 204
