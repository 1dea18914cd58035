"""Deadline reminders, as a notification and an e-mail to each member."""

from collections import defaultdict
from datetime import datetime, timedelta
from functools import partial
from uuid import UUID

from sqlalchemy import Date, DateTime, case, cast, extract, func, literal, select
from sqlalchemy.dialects.postgresql import insert

from damla.accounts.models import User
from damla.cities.models import City
from damla.core.formatting import format_plain_date
from damla.core.jobs import JobContext, define_job, enqueue_job
from damla.core.languages import Language
from damla.core.pagination import AnySelect
from damla.core.templates import MailAction, MailContent, render_mail
from damla.core.translations import translate
from damla.funding.models import Grant, GrantReminder, GrantStatus, TrackedGrant
from damla.notifications.service import notify_users
from damla.notifications.types import NotificationType
from damla.organisations.models import Membership, Organisation

FIRST_LEAD_DAYS = 14
LAST_LEAD_DAYS = 3
EARLIEST_LOCAL_HOUR = 9
REMINDER_INTERVAL = timedelta(minutes=30)
REMINDED_STATUSES = (GrantStatus.SAVED, GrantStatus.DRAFTING)


@define_job(interval=REMINDER_INTERVAL)
def create_deadline_reminders(context: JobContext) -> None:
    """Also queues again each mail that an earlier run left unsent."""
    session = context.session
    due_rows = _select_due_reminders(context.now)
    new_reminders = session.scalars(
        insert(GrantReminder)
        .from_select(due_rows.selected_columns.keys(), due_rows, include_defaults=False)
        .on_conflict_do_nothing()
        .returning(GrantReminder)
    )
    reminders_by_tracking = defaultdict(list)
    for reminder in new_reminders:
        reminders_by_tracking[reminder.organisation_id, reminder.grant_id].append(reminder)
    for reminders in reminders_by_tracking.values():
        _notify_members(context, reminders)

    unsent_ids = select(GrantReminder.id).where(
        GrantReminder.sent_at.is_(None), GrantReminder.deadline >= context.now.date()
    )
    for reminder_id in session.scalars(unsent_ids):
        enqueue_job(session, send_deadline_mail, reminder_id)


@define_job()
def send_deadline_mail(context: JobContext, reminder_id: UUID) -> None:
    reminder = context.session.get(GrantReminder, reminder_id, with_for_update=True)
    if reminder is None or reminder.sent_at is not None:
        return
    user = context.session.get_one(User, reminder.user_id)
    if user.email:
        content = _build_mail_content(context, reminder, user.locale)
        context.gateways.mail.send(render_mail(user.email, user.locale, content))
    reminder.sent_at = context.now


def _select_due_reminders(now: datetime) -> AnySelect:
    local_time = func.timezone(City.time_zone, literal(now, DateTime(timezone=True)))
    remaining_days = Grant.last_open_date - cast(local_time, Date)
    lead_days = case((remaining_days <= LAST_LEAD_DAYS, LAST_LEAD_DAYS), else_=FIRST_LEAD_DAYS)
    return (
        select(
            Membership.organisation_id,
            Membership.user_id,
            TrackedGrant.grant_id,
            Grant.deadline,
            lead_days.label("lead_days"),
        )
        .join_from(Grant, TrackedGrant)
        .join(Organisation, Organisation.id == TrackedGrant.organisation_id)
        .join(City, City.id == Organisation.city_id)
        .join(Membership, Membership.organisation_id == Organisation.id)
        .join(User, User.id == Membership.user_id)
        .where(
            User.suspended_at.is_(None),
            TrackedGrant.status.in_(REMINDED_STATUSES),
            ~Grant.is_withdrawn,
            # Covers every time zone, and unlike `remaining_days` can use the index.
            Grant.last_open_date.between(now.date(), now.date() + timedelta(FIRST_LEAD_DAYS + 1)),
            remaining_days.between(1, FIRST_LEAD_DAYS),
            extract("hour", local_time) >= EARLIEST_LOCAL_HOUR,
        )
        # The lock skips a member who is being removed, instead of violating the foreign key.
        .with_for_update(read=True, key_share=True, of=[Membership, Grant])
    )


def _notify_members(context: JobContext, reminders: list[GrantReminder]) -> None:
    """`reminders` share one organisation and one grant."""
    organisation = context.session.get_one(Organisation, reminders[0].organisation_id)
    grant = context.session.get_one(Grant, reminders[0].grant_id)
    notify_users(
        context.session,
        [reminder.user_id for reminder in reminders],
        NotificationType.GRANT_DEADLINE_REMINDER,
        grant.id,
        context.now,
        title=grant.title,
        organisation_name=organisation.name,
        count=(grant.last_open_date - organisation.city.get_local_date(context.now)).days,
    )


def _build_mail_content(
    context: JobContext, reminder: GrantReminder, language: Language
) -> MailContent:
    organisation = context.session.get_one(Organisation, reminder.organisation_id)
    grant = context.session.get_one(Grant, reminder.grant_id)
    translate_text = partial(
        translate,
        language,
        grant=grant.title,
        funder=grant.funder,
        organisation=organisation.name,
        date=format_plain_date(reminder.deadline, language),
    )
    url = f"{context.settings.panel_url}/organisations/{organisation.id}/grants/{grant.id}"
    return MailContent(
        subject=translate_text("funding:reminder.subject"),
        heading=translate_text("funding:reminder.heading"),
        paragraphs=[translate_text("funding:reminder.message")],
        action=MailAction(label=translate_text("funding:reminder.action"), url=url),
        footnote=translate_text("funding:reminder.footnote"),
    )
