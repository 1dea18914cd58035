from datetime import timedelta
from functools import partial
from uuid import UUID

from sqlalchemy import delete, select

from damla.core.formatting import format_calendar_date
from damla.core.jobs import JobContext, define_job, enqueue_job
from damla.core.templates import MailAction, MailContent, render_mail
from damla.core.translations import translate
from damla.organisations.models import Invitation

# Until then, the team page lists the invitation as expired.
EXPIRED_INVITATION_RETENTION = timedelta(days=30)
UNSENT_INVITATION_RETRY_INTERVAL = timedelta(minutes=10)


@define_job()
def send_invitation_mail(context: JobContext, invitation_id: UUID) -> None:
    invitation = context.session.get(Invitation, invitation_id, with_for_update=True)
    if invitation is None or invitation.sent_at is not None:
        return
    content = _build_mail_content(invitation, context.settings.panel_url)
    context.gateways.mail.send(render_mail(invitation.email, invitation.language, content))
    invitation.sent_at = context.now


@define_job(interval=UNSENT_INVITATION_RETRY_INTERVAL)
def retry_unsent_invitations(context: JobContext) -> None:
    statement = select(Invitation.id).where(
        Invitation.sent_at.is_(None), Invitation.expires_at > context.now
    )
    for invitation_id in context.session.scalars(statement):
        enqueue_job(context.session, send_invitation_mail, invitation_id)


@define_job(interval=timedelta(hours=1))
def delete_expired_invitations(context: JobContext) -> None:
    is_past_retention = Invitation.expires_at <= context.now - EXPIRED_INVITATION_RETENTION
    context.session.execute(delete(Invitation).where(is_past_retention))


def _build_mail_content(invitation: Invitation, panel_url: str) -> MailContent:
    organisation = invitation.organisation
    translate_text = partial(
        translate,
        invitation.language,
        organisation=organisation.name,
        email=invitation.email,
        date=format_calendar_date(
            invitation.expires_at, organisation.city.time_zone, invitation.language
        ),
    )
    return MailContent(
        subject=translate_text("organisations:invitation.subject"),
        heading=translate_text("organisations:invitation.heading"),
        paragraphs=[
            translate_text(f"organisations:invitation.role.{invitation.role}"),
            translate_text("organisations:invitation.instructions"),
        ],
        action=MailAction(
            label=translate_text("organisations:invitation.action"), url=f"{panel_url}/invitations"
        ),
        footnote=translate_text("organisations:invitation.footnote"),
    )
