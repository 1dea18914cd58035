"""Tickets that staff scanned, possibly days ago on a phone without signal."""

from collections.abc import Sequence
from datetime import datetime

from sqlalchemy.orm import Session, selectinload

from damla.checkin.attendees import build_attendee
from damla.checkin.awards import reward_checkins
from damla.checkin.rules import get_checkin_time, validate_checkin, validate_scanned_after_undo
from damla.checkin.schemas import TicketScan, TicketScanResult, TicketScanStatus
from damla.checkin.service import LOCK_REGISTRATIONS, mark_checked_in, publish_checkin_change
from damla.core.errors import ApiError
from damla.events.locks import share_lock_event
from damla.events.models import Event, Registration
from damla.notifications.types import NotificationType
from damla.opportunities.notifications import notify_about_opportunity


def record_ticket_scans(
    session: Session, event: Event, scans: Sequence[TicketScan], now: datetime
) -> list[TicketScanResult]:
    """Return one result for each of `scans`. A refused scan does not affect the others."""
    share_lock_event(session, event.id)
    statement = LOCK_REGISTRATIONS.where(
        Registration.event_id == event.id,
        Registration.ticket_code.in_({scan.ticket_code for scan in scans}),
    ).options(selectinload(Registration.user))
    registrations_by_code = {item.ticket_code: item for item in session.scalars(statement)}

    results = []
    checked_in = []
    for scan in scans:
        status, attendee = TicketScanStatus.UNKNOWN_TICKET, None
        if registration := registrations_by_code.get(scan.ticket_code):
            status = _apply_scan(event, registration, scan, now)
            attendee = build_attendee(registration)
            if status is TicketScanStatus.CHECKED_IN:
                checked_in.append(registration)
        results.append(
            TicketScanResult(ticket_code=scan.ticket_code, status=status, attendee=attendee)
        )

    reward_checkins(session, event, checked_in, now)
    user_ids = [registration.user_id for registration in checked_in]
    notify_about_opportunity(session, event, user_ids, NotificationType.CHECKIN_CONFIRMED, now)
    publish_checkin_change(session, event, user_ids)
    return results


def _apply_scan(
    event: Event, registration: Registration, scan: TicketScan, now: datetime
) -> TicketScanStatus:
    # The phone's clock may be ahead of the server's.
    scanned_at = min(scan.scanned_at, now)
    checked_in_at = get_checkin_time(event, scan.method, scanned_at)
    try:
        validate_checkin(registration, event, checked_in_at, now)
        validate_scanned_after_undo(registration, scanned_at)
    except ApiError as error:
        return TicketScanStatus(error.code)
    mark_checked_in(registration, scan.method, checked_in_at)
    return TicketScanStatus.CHECKED_IN
