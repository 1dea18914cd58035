from sqlalchemy import func, select

from damla.certificates.models import Certificate
from damla.impact.models import Activity

NO_AWARD = {"points": 0, "certificates": 0}
EVENT_AWARD = {"points": 50, "certificates": 1}


def get_award(session, user):
    points = select(func.coalesce(func.sum(Activity.points), 0)).where(Activity.user_id == user.id)
    return {
        "points": session.scalar(points),
        "certificates": session.query(Certificate).filter_by(user_id=user.id).count(),
    }


def build_scan(registration, scanned_at=None, **overrides):
    scanned_at = scanned_at or registration.event.start_at
    return {"ticketCode": registration.ticket_code, "scannedAt": scanned_at.isoformat()} | overrides
