"""Who is alerted of which request: one predicate for push, mail, the inbox and catch-up."""

from datetime import datetime
from typing import Any

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, case, func, or_, select

from damla.accounts.blocks import build_is_blocked_condition
from damla.accounts.models import AlertScope, User
from damla.blood.alerts.models import Relocation
from damla.blood.compatibility import ANTIGENS_BY_BLOOD_TYPE, list_donor_types
from damla.blood.models import BloodRequest
from damla.blood.rules import build_is_open_condition
from damla.core.pagination import AnySelect

IS_OWN_CITY = User.city_id == BloodRequest.city_id
IS_COMPATIBLE = or_(
    *(
        (BloodRequest.blood_type == blood_type) & User.blood_type.in_(list_donor_types(blood_type))
        for blood_type in ANTIGENS_BY_BLOOD_TYPE
    )
)
IS_CURRENT_RELOCATION = and_(
    Relocation.request_id == BloodRequest.id, Relocation.city_id == BloodRequest.city_id
)

# In the city to which a request has moved, its alert has the relocation's id and time.
_IS_RELOCATION_ALERT = IS_OWN_CITY & Relocation.id.is_not(None)
ALERT_ID = case((_IS_RELOCATION_ALERT, Relocation.id), else_=BloodRequest.id)
ALERTED_AT = case((_IS_RELOCATION_ALERT, Relocation.created_at), else_=BloodRequest.created_at)


def select_alerts(
    now: datetime | ColumnElement[datetime], *columns: SQLColumnExpression[Any]
) -> AnySelect:
    """Select `columns` for each pair of an open request and a user whom it alerts."""
    is_alerted = and_(
        build_is_open_condition(now),
        IS_COMPATIBLE,
        User.id != BloodRequest.creator_id,
        User.suspended_at.is_(None),
        User.alert_scope != AlertScope.OFF,
        or_(User.alert_scope == AlertScope.ALL_CITIES, IS_OWN_CITY),
        func.coalesce(User.alerts_enabled_at, User.created_at) <= ALERTED_AT,
        ~build_is_blocked_condition(User.id, BloodRequest.creator_id),
    )
    return (
        select(*columns)
        .select_from(BloodRequest)
        .outerjoin(Relocation, IS_CURRENT_RELOCATION)
        .join(User, is_alerted)
    )


def select_recipient_ids(request: BloodRequest, now: datetime) -> AnySelect:
    return select_alerts(now, User.id).where(BloodRequest.id == request.id)
