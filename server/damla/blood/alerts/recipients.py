"""Who is alerted of which request: one predicate for push, mail, the inbox and catch-up."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, func, or_, select

from damla.accounts.blocks import build_is_blocked_condition
from damla.accounts.models import AlertScope, User
from damla.blood.compatibility import ANTIGENS_BY_BLOOD_TYPE, list_donor_types
from damla.blood.models import BloodRequest
from damla.blood.rules import build_is_open_condition

IS_OWN_CITY = User.city_id == BloodRequest.city_id
IS_COMPATIBLE = or_(
    *(
        (BloodRequest.blood_type == blood_type) & User.blood_type.in_(list_donor_types(blood_type))
        for blood_type in ANTIGENS_BY_BLOOD_TYPE
    )
)


def build_is_alerted_condition(now: datetime | ColumnElement[datetime]) -> ColumnElement[bool]:
    """Return the join condition between User and BloodRequest."""
    return and_(
        build_is_open_condition(now),
        IS_COMPATIBLE,
        User.id != BloodRequest.creator_id,
        User.suspended_at.is_(None),
        User.alert_scope != AlertScope.OFF,
        or_(User.alert_scope == AlertScope.ALL_CITIES, IS_OWN_CITY),
        BloodRequest.created_at >= func.coalesce(User.alerts_enabled_at, User.created_at),
        ~build_is_blocked_condition(User.id, BloodRequest.creator_id),
    )


def select_recipient_ids(request: BloodRequest, now: datetime) -> Select[UUID]:
    return (
        select(User.id)
        .join(BloodRequest, build_is_alerted_condition(now))
        .where(BloodRequest.id == request.id)
    )
