from uuid import uuid4

import pytest

from damla.core.database import create_session_factory
from damla.impact.models import ActivityType
from damla.impact.service import ImpactSummary, get_impact_summary, record_activities
from tests.accounts.factories import create_user
from tests.concurrency import run_concurrently
from tests.impact.factories import NOW, create_award, undo_award

EVENT_ID = uuid4()


@pytest.fixture
def award(session):
    return create_award(session, points=50)


def record_check_in(session, user, award, event_id=EVENT_ID):
    """Return whether `user` received `award`."""
    return bool(
        record_activities(session, ActivityType.CHECK_IN, event_id, {user.id: NOW}, NOW, award)
    )


def test_awards_add_up(session, user, award):
    record_check_in(session, user, award, uuid4())
    record_check_in(session, user, award, uuid4())

    summary = get_impact_summary(session, user.id, NOW)
    assert (summary.points, summary.hours) == (100, 2 * award.hours)


def test_award_belongs_to_one_user(session, user, award):
    record_check_in(session, user, award)

    assert get_impact_summary(session, create_user(session).id, NOW) == ImpactSummary()


def test_repeated_activity_is_awarded_once(session, user, award):
    results = [record_check_in(session, user, award) for _ in range(2)]

    assert results == [True, False]
    assert get_impact_summary(session, user.id, NOW).points == 50


def test_check_in_after_completion_counts_for_streak_without_second_award(session, user, award):
    record_activities(session, ActivityType.COMPLETION, EVENT_ID, {user.id: NOW}, NOW, award)

    is_awarded = record_check_in(session, user, award)

    summary = get_impact_summary(session, user.id, NOW)
    assert (is_awarded, summary.points, summary.streak_days) == (False, 50, 1)


def test_removal_reverses_points_hours_and_streak(session, user, award):
    record_check_in(session, user, award)

    undo_award(session, user, EVENT_ID)

    assert get_impact_summary(session, user.id, NOW) == ImpactSummary()


def test_removed_activity_can_be_awarded_again(session, user, award):
    record_check_in(session, user, award)
    undo_award(session, user, EVENT_ID)

    record_check_in(session, user, award)

    assert get_impact_summary(session, user.id, NOW).points == 50


@pytest.mark.parametrize(
    ("event_ids", "expected_points"),
    [([EVENT_ID] * 8, 50), ([uuid4() for _ in range(8)], 400)],
    ids=["same source", "distinct sources"],
)
def test_concurrent_transactions_award_each_source_once(
    session, engine, gateways, user, award, event_ids, expected_points
):
    def record_in_own_transaction(event_id):
        with create_session_factory(engine, gateways).begin() as own_session:
            record_check_in(own_session, user, award, event_id)

    run_concurrently(record_in_own_transaction, event_ids)

    assert get_impact_summary(session, user.id, NOW).points == expected_points
