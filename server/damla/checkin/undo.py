from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from damla.certificates.models import Certificate
from damla.certificates.service import erase_certificate
from damla.checkin.awards import grant_or_withhold_awards
from damla.checkin.confirmations import notify_attendee
from damla.events.models import Event, Registration
from damla.impact.models import ActivityType
from damla.impact.service import remove_activities
from damla.listings.event_link import list_organisation_completions, reopen_linked_applications
from damla.notifications.types import NotificationType


def undo_checkin(session: Session, registration: Registration, now: datetime) -> None:
    """Reverse the locked `registration`'s check-in and tell its user. A retry changes nothing."""
    if registration.checked_in_at is not None:
        reverse_checkins(session, registration.event, [registration], now)
        notify_attendee(session, registration, NotificationType.CHECKIN_UNDONE, now)


def reverse_checkins(
    session: Session, event: Event, registrations: Sequence[Registration], now: datetime
) -> None:
    """Reverse the check-ins of the locked `registrations`, with all that they earned.

    A user whose linked application the organisation completed keeps or receives that award.
    """
    for registration in registrations:
        registration.checked_in_at = None
        registration.method = None
        registration.checkin_undone_at = now
    user_ids = [registration.user_id for registration in registrations]
    reopen_linked_applications(session, event, user_ids)
    awarded_user_ids = remove_activities(session, ActivityType.CHECK_IN, event.id, user_ids)
    _erase_checkin_certificates(session, event, awarded_user_ids)
    grant_or_withhold_awards(session, event, registrations, now)


def _erase_checkin_certificates(session: Session, event: Event, user_ids: set[UUID]) -> None:
    completions = list_organisation_completions(session, event, user_ids)
    completed_user_ids = {application.user_id for application in completions}
    certificates = session.scalars(
        select(Certificate).filter_by(source_id=event.id).where(Certificate.user_id.in_(user_ids))
    )
    for certificate in certificates.all():
        # The completion would replace a certificate that the issuer revoked with a valid one.
        if not (certificate.revoked and certificate.user_id in completed_user_ids):
            erase_certificate(session, certificate)
