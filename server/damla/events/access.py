"""An event's staff are the members of its organisation, and those assigned to the event."""

from uuid import UUID

from sqlalchemy import ColumnElement, CompoundSelect, SQLColumnExpression, or_, select, union
from sqlalchemy.orm import aliased

from damla.accounts.models import User
from damla.events.models import Event, EventStaff
from damla.organisations.models import Membership

UserId = UUID | SQLColumnExpression[UUID]


def select_assigned_event_ids(user_id: UserId) -> CompoundSelect[UUID]:
    user = aliased(User)
    return union(
        select(EventStaff.event_id).where(EventStaff.user_id == user_id),
        select(EventStaff.event_id)
        .join(user, user.email == EventStaff.email)
        .where(user.id == user_id),
    )


def select_staffed_event_ids(user_id: UserId) -> CompoundSelect[UUID]:
    """For finding a user's events, where `build_is_staff_condition` would scan every event."""
    event = aliased(Event)
    organisation_event_ids = (
        select(event.id)
        .join(Membership, Membership.organisation_id == event.organisation_id)
        .where(Membership.user_id == user_id)
    )
    return union(organisation_event_ids, select_assigned_event_ids(user_id))


def build_is_staff_condition(user_id: UserId) -> ColumnElement[bool]:
    """Return whether `user_id` may run the check-in of the Event row in the enclosing query."""
    organisation_ids = select(Membership.organisation_id).where(Membership.user_id == user_id)
    return or_(
        Event.organisation_id.in_(organisation_ids),
        Event.id.in_(select_assigned_event_ids(user_id)),
    )
