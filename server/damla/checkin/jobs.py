from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import SQLColumnExpression, delete, select, update
from sqlalchemy.orm import Session, selectinload

from damla.checkin.awards import grant_or_withhold_awards
from damla.checkin.models import UsedNonce
from damla.checkin.service import LOCK_REGISTRATIONS, publish_checkin_change
from damla.checkin.undo import reverse_checkins
from damla.core.jobs import JobContext, define_job, enqueue_job
from damla.events.locks import share_lock_event
from damla.events.models import Event, EventStatus, Registration
from damla.impact.totals import lock_totals
from damla.organisations.models import Organisation

# Changing thousands of users' totals in one transaction would exhaust PostgreSQL's lock table.
BATCH_SIZE = 200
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
    event = share_lock_event(context.session, event_id)
    _reverse_checkin_batch(context.session, event, context.now)


@define_job(interval=timedelta(minutes=10))
def resume_checkin_reversals(context: JobContext) -> None:
    """Cover for a `reverse_remaining_checkins` job that was lost."""
    has_checkins = select(Registration).where(Registration.event_id == Event.id, IS_CHECKED_IN)
    event_ids = context.session.scalars(
        select(Event.id).where(Event.status == EventStatus.CANCELLED, has_checkins.exists())
    )
    for event_id in event_ids:
        enqueue_job(context.session, reverse_remaining_checkins, event_id)


@define_job()
def grant_withheld_awards(context: JobContext, event_id: UUID) -> None:
    session = context.session
    event = share_lock_event(session, event_id)
    registrations = _lock_batch(session, event, Registration.is_award_withheld)
    user_ids = [registration.user_id for registration in registrations]
    # Completions and check-ins are awarded separately, which would lock their users out of order.
    lock_totals(session, user_ids)
    grant_or_withhold_awards(session, event, registrations, context.now)
    publish_checkin_change(session, event, user_ids)
    if event.organisation.verified and len(registrations) == BATCH_SIZE:
        enqueue_job(session, grant_withheld_awards, event.id)


@define_job(interval=timedelta(minutes=1))
def enqueue_withheld_awards(context: JobContext) -> None:
    """Find the withheld awards whose organisation is verified again."""
    event_ids = context.session.scalars(
        select(Registration.event_id)
        .distinct()
        .join(Event)
        .join(Organisation)
        .where(Registration.is_award_withheld, Organisation.verified)
    )
    for event_id in event_ids:
        enqueue_job(context.session, grant_withheld_awards, event_id)


@define_job(interval=timedelta(hours=1))
def delete_expired_nonces(context: JobContext) -> None:
    context.session.execute(delete(UsedNonce).where(UsedNonce.expires_at < context.now))


def _reverse_checkin_batch(session: Session, event: Event, now: datetime) -> None:
    registrations = _lock_batch(session, event, IS_CHECKED_IN)
    reverse_checkins(session, event, registrations, now)
    publish_checkin_change(session, event, [registration.user_id for registration in registrations])
    if len(registrations) == BATCH_SIZE:
        enqueue_job(session, reverse_remaining_checkins, event.id)


def _lock_batch(
    session: Session, event: Event, condition: SQLColumnExpression[bool]
) -> Sequence[Registration]:
    return session.scalars(
        LOCK_REGISTRATIONS.filter_by(event_id=event.id)
        .where(condition)
        .limit(BATCH_SIZE)
        .options(selectinload(Registration.user))
    ).all()
