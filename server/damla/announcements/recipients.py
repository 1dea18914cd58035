from collections.abc import Mapping, Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, or_, select
from sqlalchemy.orm import Session

from damla.announcements.models import RecipientGroup
from damla.core.errors import FieldReason, InvalidFieldError
from damla.events.attendees import CONDITIONS_BY_GROUP, AttendeeGroup
from damla.events.models import Event, Registration
from damla.listings.models import Application, ApplicationStatus, Listing

APPLICANT_CONDITIONS = {
    RecipientGroup.PENDING: Application.status == ApplicationStatus.PENDING,
    RecipientGroup.ACCEPTED: Application.status == ApplicationStatus.ACCEPTED,
    RecipientGroup.COMPLETED: Application.status == ApplicationStatus.COMPLETED,
    RecipientGroup.REJECTED: Application.status == ApplicationStatus.REJECTED,
}
ATTENDEE_CONDITIONS = {
    RecipientGroup.NOT_ARRIVED: CONDITIONS_BY_GROUP[AttendeeGroup.NOT_ARRIVED],
    RecipientGroup.CHECKED_IN: CONDITIONS_BY_GROUP[AttendeeGroup.CHECKED_IN],
    RecipientGroup.WAITLISTED: CONDITIONS_BY_GROUP[AttendeeGroup.WAITLISTED],
}


def list_recipient_ids(
    session: Session, opportunity: Listing | Event, groups: set[RecipientGroup]
) -> Sequence[UUID]:
    if isinstance(opportunity, Listing):
        statement = select(Application.user_id).filter_by(listing_id=opportunity.id)
        is_in_groups = _combine_conditions(APPLICANT_CONDITIONS, groups)
    else:
        statement = select(Registration.user_id).filter_by(event_id=opportunity.id)
        is_in_groups = _combine_conditions(ATTENDEE_CONDITIONS, groups)
    return session.scalars(statement.where(is_in_groups)).all()


def _combine_conditions(
    conditions: Mapping[RecipientGroup, ColumnElement[bool]], groups: set[RecipientGroup]
) -> ColumnElement[bool]:
    if not groups.issubset(conditions):
        raise InvalidFieldError(
            "groups", FieldReason.INVALID, f"groups must be among {', '.join(conditions)}"
        )
    return or_(*(conditions[group] for group in groups))
