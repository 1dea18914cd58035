from datetime import UTC, datetime
from decimal import Decimal
from uuid import uuid4

from damla.core.taxonomy import Category
from damla.impact.activities import Award
from damla.impact.models import ActivityType
from damla.impact.service import record_activities, record_activity, remove_activities
from tests.accounts.factories import create_user
from tests.organisations.factories import create_organisation

NOW = datetime(2027, 3, 10, 12, tzinfo=UTC)
LAST_MONTH = datetime(2027, 2, 10, 12, tzinfo=UTC)


def create_award(session, **overrides):
    defaults = {
        "points": 50,
        "hours": Decimal("2.5"),
        "title": "Moda shore clean-up",
        "category": Category.ENVIRONMENT,
        "city_id": "istanbul-tr",
        "address": "Moda Pier, Kadıköy",
        "organisation_id": create_organisation(session).id,
    }
    return Award(**defaults | overrides)


def record_award(session, user, occurred_at=NOW, **overrides):
    """Record a check-in with an award, and return its source id."""
    source_id = uuid4()
    award = create_award(session, **overrides)
    record_activities(
        session, ActivityType.CHECK_IN, source_id, {user.id: occurred_at}, occurred_at, award
    )
    session.commit()
    return source_id


def record_action(session, user, activity_type=ActivityType.APPLICATION, occurred_at=NOW):
    record_activity(session, user.id, activity_type, uuid4(), occurred_at)
    session.commit()


def undo_award(session, user, source_id):
    remove_activities(session, ActivityType.CHECK_IN, source_id, [user.id])
    session.commit()


def create_scored_user(session, points, **overrides):
    user = create_user(session, **overrides)
    record_award(session, user, points=points)
    return user
