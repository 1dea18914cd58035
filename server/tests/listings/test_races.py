from uuid import uuid4

import pytest

from damla.certificates.models import Certificate
from damla.listings.models import Application, ApplicationStatus, Listing
from damla.notifications.types import NotificationType
from tests.concurrency import run_concurrently
from tests.listings.factories import build_listing_body, create_application
from tests.recipients import list_notified_user_ids
from tests.responses import count_status_codes


@pytest.fixture
def client(live_server):
    return live_server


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
