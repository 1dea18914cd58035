"""Creating, editing and cancelling events."""

from collections.abc import Callable
from datetime import datetime

from sqlalchemy.orm import Session

from damla.accounts.models import User
from damla.core.errors import FieldReason, InvalidFieldError
from damla.core.idempotency import find_previously_created
from damla.events.locks import lock_event
from damla.events.models import Event, EventStatus
from damla.events.registrations import promote_waitlisted
from damla.events.rules import ACTIVE_STATUSES, validate_not_cancelled
from damla.events.schemas import EventCreate, EventUpdate
from damla.events.service import list_attendee_ids, publish_event_change
from damla.events.staff import replace_staff_users
from damla.notifications.types import NotificationType
from damla.opportunities.notifications import notify_about_opportunity
from damla.opportunities.service import build_opportunity_columns, replace_cover, update_opportunity
from damla.organisations.members import list_member_ids
from damla.organisations.models import Organisation

CancellationHandler = Callable[[Session, Event, datetime], None]

_cancellation_handlers: list[CancellationHandler] = []


def register_cancellation_handler(handler: CancellationHandler) -> None:
    """Run `handler` in the transaction that cancels an event, under the event's lock.

    A higher domain calls this on import, since this one cannot import it.
    """
    _cancellation_handlers.append(handler)


def create_event(
    session: Session, organisation: Organisation, author: User, body: EventCreate, now: datetime
) -> Event:
    is_own_event = Event.organisation_id == organisation.id
    if existing := find_previously_created(session, Event, body.id, is_own_event):
        return existing

    event = Event(
        **build_opportunity_columns(session, author, body, now),
        organisation=organisation,
        capacity=body.capacity,
    )
    session.add(event)
    session.flush()
    replace_staff_users(session, event, body.staff_ids, now)
    publish_event_change(session, event, attendee_ids=[])
    return event


def update_event(session: Session, event: Event, body: EventUpdate, now: datetime) -> None:
    """Edit, close, reopen or cancel `event`. Cancelling is final, and can be repeated."""
    lock_event(session, event)
    if body.model_dump(exclude_unset=True) == {"status": event.status}:
        return
    validate_not_cancelled(event)
    if body.capacity is not None and body.capacity < event.taken_seat_count:
        raise InvalidFieldError(
            "capacity",
            FieldReason.TOO_SMALL,
            f"capacity {body.capacity} is below the {event.taken_seat_count} seats taken",
        )

    old_start_at = event.start_at
    has_time_or_location_changed = update_opportunity(session, event, body, now)
    event.capacity = body.capacity or event.capacity
    event.status = body.status or event.status
    if event.start_at != old_start_at:
        event.reminded_at = None

    if event.status is EventStatus.CANCELLED:
        _run_cancellation_handlers(session, event, now)
        _notify_participants(session, event, NotificationType.EVENT_CANCELLED, now)
    elif has_time_or_location_changed:
        _notify_participants(session, event, NotificationType.EVENT_CHANGED, now)
    if body.staff_ids is not None:
        replace_staff_users(session, event, body.staff_ids, now)
    promote_waitlisted(session, event, now)
    publish_event_change(session, event, list_attendee_ids(session, event, *ACTIVE_STATUSES))


def remove_event(session: Session, event: Event, now: datetime) -> None:
    """Cancel `event` on an administrator's decision, and hide it from volunteers."""
    lock_event(session, event)
    if event.removed_at is not None:
        return
    event.removed_at = now
    replace_cover(session, event, None)
    event.status = EventStatus.CANCELLED
    _run_cancellation_handlers(session, event, now)
    attendee_ids = list_attendee_ids(session, event, *ACTIVE_STATUSES)
    user_ids = {*attendee_ids, *event.staff_user_ids}
    notify_about_opportunity(session, event, user_ids, NotificationType.EVENT_REMOVED, now)
    publish_event_change(session, event, attendee_ids)


def _run_cancellation_handlers(session: Session, event: Event, now: datetime) -> None:
    for handle_cancellation in _cancellation_handlers:
        handle_cancellation(session, event, now)


def _notify_participants(
    session: Session, event: Event, notification_type: NotificationType, now: datetime
) -> None:
    """Notify attendees, the waitlist, and staff from outside the organisation."""
    member_ids = list_member_ids(session, event.organisation_id)
    external_staff_ids = set(event.staff_user_ids).difference(member_ids)
    user_ids = external_staff_ids.union(list_attendee_ids(session, event, *ACTIVE_STATUSES))
    notify_about_opportunity(session, event, user_ids, notification_type, now)
