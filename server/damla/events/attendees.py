"""The groups into which an organisation divides an event's attendees."""

from enum import StrEnum

from sqlalchemy import ColumnElement, and_

from damla.events.models import Registration, RegistrationStatus


class AttendeeGroup(StrEnum):
    REGISTERED = "registered"
    CHECKED_IN = "checked_in"
    NOT_ARRIVED = "not_arrived"
    WAITLISTED = "waitlisted"


IS_REGISTERED = Registration.status == RegistrationStatus.REGISTERED
CONDITIONS_BY_GROUP: dict[AttendeeGroup, ColumnElement[bool]] = {
    AttendeeGroup.REGISTERED: IS_REGISTERED,
    AttendeeGroup.CHECKED_IN: and_(IS_REGISTERED, Registration.checked_in_at.is_not(None)),
    AttendeeGroup.NOT_ARRIVED: and_(IS_REGISTERED, Registration.checked_in_at.is_(None)),
    AttendeeGroup.WAITLISTED: Registration.status == RegistrationStatus.WAITLISTED,
}
