from datetime import timedelta

from sqlalchemy import select

from damla.core.jobs import JobContext, define_job
from damla.events.models import Event, EventStatus, RegistrationStatus
from damla.events.service import list_attendee_ids
from damla.notifications.types import NotificationType
from damla.opportunities.notifications import notify_about_opportunity

REMINDER_LEAD_TIME = timedelta(days=1)
MAX_REMINDED_EVENTS_PER_RUN = 200


@define_job(interval=timedelta(minutes=1))
def send_event_reminders(context: JobContext) -> None:
    session, now = context.session, context.now
    events = session.scalars(
        select(Event)
        .where(
            Event.reminded_at.is_(None),
            Event.start_at.between(now, now + REMINDER_LEAD_TIME),
            Event.status != EventStatus.CANCELLED,
        )
        .order_by(Event.start_at)
        .limit(MAX_REMINDED_EVENTS_PER_RUN)
        # An event that a concurrent run or an edit has locked is left for the next run.
        .with_for_update(key_share=True, skip_locked=True)
    ).all()
    for event in events:
        event.reminded_at = now
        user_ids = list_attendee_ids(session, event, RegistrationStatus.REGISTERED)
        notify_about_opportunity(session, event, user_ids, NotificationType.EVENT_REMINDER, now)
