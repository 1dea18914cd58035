from datetime import datetime

from sqlalchemy import select
from sqlalchemy.orm import Session

from damla.certificates.models import Certificate
from damla.certificates.service import erase_certificate
from damla.checkin.confirmations import notify_attendee
from damla.events.models import Registration
from damla.impact.models import ActivityType
from damla.impact.service import remove_activity
from damla.listings.completion import award_completion
from damla.listings.event_link import reopen_linked_applications
from damla.listings.models import Application, ApplicationStatus, Listing
from damla.notifications.types import NotificationType


def undo_checkin(session: Session, registration: Registration, now: datetime) -> None:
    """Reverse the locked `registration`'s check-in and tell its user. A retry changes nothing."""
    if registration.checked_in_at is not None:
        reverse_checkin(session, registration, now)
        notify_attendee(session, registration, NotificationType.CHECKIN_UNDONE, now)


def reverse_checkin(session: Session, registration: Registration, now: datetime) -> None:
    """Reverse `record_checkin`. What the organisation granted by completing a listing stays."""
    event, user_id = registration.event, registration.user_id
    registration.checked_in_at = None
    registration.method = None
    registration.checkin_undone_at = now
    remove_activity(session, user_id, ActivityType.CHECK_IN, event.id)
    reopen_linked_applications(session, event, user_id)

    if application := _find_completed_application(session, registration):
        # A completion that followed the check-in was recorded without points.
        remove_activity(session, user_id, ActivityType.COMPLETION, event.id)
        award_completion(
            session, application.listing, application.user, application.completed_at or now
        )
    elif certificate := session.scalar(
        select(Certificate).filter_by(user_id=user_id, source_id=event.id)
    ):
        erase_certificate(session, certificate)


def _find_completed_application(session: Session, registration: Registration) -> Application | None:
    return session.scalar(
        select(Application)
        .filter_by(
            user_id=registration.user_id,
            status=ApplicationStatus.COMPLETED,
            is_completed_by_checkin=False,
        )
        .join(Listing)
        .where(Listing.event_id == registration.event_id)
        .order_by(Application.completed_at)
    )
