from collections import Counter

import pytest

from damla.accounts.models import User
from damla.accounts.sessions import start_session
from damla.events.models import Registration, RegistrationStatus
from damla.notifications.types import NotificationType
from tests.accounts.factories import FAR_FUTURE, build_bearer_headers, get_auth_headers
from tests.concurrency import run_concurrently
from tests.events.factories import create_registration
from tests.recipients import list_notified_user_ids


@pytest.fixture
def client(live_server):
    return live_server


def create_headers_of_new_users(session, user_count):
    users = [User() for _ in range(user_count)]
    session.add_all(users)
    session.flush()
    tokens = [start_session(session, user, FAR_FUTURE) for user in users]
    session.commit()
    return [build_bearer_headers(token) for token in tokens]


@pytest.mark.parametrize(("user_count", "capacity"), [(10, 2), (500, 100)])
def test_parallel_registrations_fill_exactly_the_capacity(
    session, event, post_registration, user_count, capacity
):
    event.capacity = capacity
    all_headers = create_headers_of_new_users(session, user_count)

    responses = run_concurrently(post_registration, all_headers)

    statuses = Counter(response.json()["status"] for response in responses)
    assert statuses == {"registered": capacity, "waitlisted": user_count - capacity}
    assert session.query(Registration).filter_by(status="registered").count() == capacity


def test_parallel_registrations_by_one_user_take_one_seat(session, event, post_registration):
    responses = run_concurrently(lambda _: post_registration(), range(10))

    session.refresh(event)
    assert len({response.json()["id"] for response in responses}) == event.taken_seat_count == 1


def test_parallel_cancellations_each_promote_a_different_person(session, client, event):
    event.capacity = 5
    seats = [create_registration(session, event) for _ in range(5)]
    waitlist = [
        create_registration(session, event, status=RegistrationStatus.WAITLISTED) for _ in range(8)
    ]
    headers_by_path = {
        f"/registrations/{seat.id}": get_auth_headers(session, seat.user) for seat in seats
    }

    run_concurrently(
        lambda path: client.delete(path, headers=headers_by_path[path]), headers_by_path
    )

    expected_ids = sorted(registration.user_id for registration in waitlist[:5])
    assert list_notified_user_ids(session, NotificationType.WAITLIST_PROMOTED) == expected_ids
