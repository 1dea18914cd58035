from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.orm import Session

from damla.checkin.models import UsedNonce
from damla.checkin.service import LOCK_REGISTRATIONS, publish_checkin_change
from damla.checkin.undo import reverse_checkin
from damla.core.jobs import JobContext, define_job, enqueue_job
from damla.events.models import Event, EventStatus, Registration

# Reversing thousands of check-ins in one transaction would exhaust PostgreSQL's lock table.
UNDO_BATCH_SIZE = 200
IS_CHECKED_IN = Registration.checked_in_at.is_not(None)


def handle_event_cancellation(session: Session, event: Event, now: datetime) -> None:
    session.execute(
        update(Registration)
        .where(Registration.event_id == event.id, Registration.checkin_requested_at.is_not(None))
        .values(checkin_requested_at=None)
    )
    _reverse_checkin_batch(session, event, now)


@define_job()
def reverse_remaining_checkins(context: JobContext, event_id: UUID) -> None:
    _reverse_checkin_batch(context.session, context.session.get_one(Event, event_id), context.now)


@define_job(interval=timedelta(minutes=10))
def resume_checkin_reversals(context: JobContext) -> None:
    """Cover for a `reverse_remaining_checkins` job that was lost."""
    has_checkins = select(Registration).where(Registration.event_id == Event.id, IS_CHECKED_IN)
    event_ids = context.session.scalars(
        select(Event.id).where(Event.status == EventStatus.CANCELLED, has_checkins.exists())
    )
    for event_id in event_ids:
        enqueue_job(context.session, reverse_remaining_checkins, event_id)


@define_job(interval=timedelta(hours=1))
def delete_expired_nonces(context: JobContext) -> None:
    context.session.execute(delete(UsedNonce).where(UsedNonce.expires_at < context.now))


def _reverse_checkin_batch(session: Session, event: Event, now: datetime) -> None:
    registrations = session.scalars(
        LOCK_REGISTRATIONS.filter_by(event_id=event.id).where(IS_CHECKED_IN).limit(UNDO_BATCH_SIZE)
    ).all()
    for registration in registrations:
        reverse_checkin(session, registration, now)
    publish_checkin_change(session, event, [registration.user_id for registration in registrations])
    if len(registrations) == UNDO_BATCH_SIZE:
        enqueue_job(session, reverse_remaining_checkins, event.id)
