from collections.abc import Callable, Mapping, Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import delete, insert, select, tuple_, update
from sqlalchemy.orm import Session

from damla.impact.metrics import Metrics, fetch_metrics
from damla.impact.models import Badge, BadgeCode
from damla.impact.schemas import BadgeResponse
from damla.notifications.models import Notification
from damla.notifications.schemas import NotificationResponse
from damla.notifications.service import notify_without_retry
from damla.notifications.types import NotificationType

INSERT_BADGE = insert(Badge)


@dataclass(frozen=True)
class BadgeRule:
    get_value: Callable[[Metrics], int]
    target: int

    def is_met(self, metrics: Metrics) -> bool:
        return self.get_value(metrics) >= self.target


# In display order. The badges' translated descriptions state these targets.
BADGE_RULES = {
    BadgeCode.FIRST_STEP: BadgeRule(lambda metrics: metrics.activity_count, 1),
    BadgeCode.HELPING_HAND: BadgeRule(lambda metrics: metrics.award_count, 3),
    BadgeCode.LIFELINE: BadgeRule(lambda metrics: metrics.blood_response_count, 1),
    BadgeCode.KIND_SHOPPER: BadgeRule(lambda metrics: metrics.shop_count, 3),
    BadgeCode.ON_A_ROLL: BadgeRule(lambda metrics: metrics.streaks.best_streak_days, 3),
    BadgeCode.REGULAR: BadgeRule(lambda metrics: metrics.check_in_count, 5),
    BadgeCode.TIME_GIVER: BadgeRule(lambda metrics: int(metrics.hours), 10),
    BadgeCode.ALL_ROUNDER: BadgeRule(lambda metrics: metrics.category_count, 4),
    BadgeCode.EXPLORER: BadgeRule(lambda metrics: metrics.city_count, 3),
    BadgeCode.UNSTOPPABLE: BadgeRule(lambda metrics: metrics.streaks.best_streak_days, 14),
    BadgeCode.DEVOTED: BadgeRule(lambda metrics: int(metrics.hours), 50),
    BadgeCode.CHANGEMAKER: BadgeRule(lambda metrics: metrics.points, 1000),
}


def award_badges(
    session: Session,
    user_metrics: Sequence[Metrics],
    instants_by_user_id: Mapping[UUID, datetime],
    now: datetime,
) -> None:
    """Add each badge whose rule `user_metrics` newly meet. Requires `lock_totals`.

    A badge is dated to its activity, which can be days old. Its notification is dated `now`,
    because the inbox treats everything before the user's read position as read.
    """
    rows, notifications = [], []
    for metrics in user_metrics:
        user_id, earned_at = metrics.user_id, instants_by_user_id[metrics.user_id]
        for code, rule in BADGE_RULES.items():
            if code in metrics.badge_codes or not rule.is_met(metrics):
                continue
            badge_id = uuid4()
            rows.append({"id": badge_id, "user_id": user_id, "code": code, "earned_at": earned_at})
            notifications.append((user_id, _build_notification(badge_id, code, now)))
    if rows:
        session.connection().execute(INSERT_BADGE, rows)
        notify_without_retry(session, notifications)


def revoke_badges(session: Session, user_metrics: Sequence[Metrics]) -> None:
    """Delete each badge whose rule `user_metrics` no longer meet, with its notification."""
    keys = [
        (metrics.user_id, code)
        for metrics in user_metrics
        for code in metrics.badge_codes
        if not BADGE_RULES[code].is_met(metrics)
    ]
    if not keys:
        return
    deleted_badges = session.execute(
        delete(Badge)
        .where(tuple_(Badge.user_id, Badge.code).in_(keys))
        .returning(Badge.user_id, Badge.id)
    ).all()
    session.execute(
        delete(Notification).where(
            tuple_(Notification.user_id, Notification.item_id).in_(deleted_badges)
        )
    )


def list_badges(session: Session, user_id: UUID) -> list[BadgeResponse]:
    [metrics] = fetch_metrics(session, [user_id])
    badges = session.scalars(select(Badge).filter_by(user_id=user_id))
    badges_by_code = {badge.code: badge for badge in badges}
    return [_build_response(code, badges_by_code.get(code), metrics) for code in BADGE_RULES]


def mark_badge_celebrated(session: Session, user_id: UUID, code: BadgeCode, now: datetime) -> None:
    session.execute(
        update(Badge)
        .filter_by(user_id=user_id, code=code, celebrated_at=None)
        .values(celebrated_at=now)
    )


def _build_notification(badge_id: UUID, code: BadgeCode, now: datetime) -> NotificationResponse:
    return NotificationResponse(
        id=uuid4(),
        type=NotificationType.BADGE_EARNED,
        item_id=badge_id,
        created_at=now,
        code=code,
    )


def _build_response(code: BadgeCode, badge: Badge | None, metrics: Metrics) -> BadgeResponse:
    rule = BADGE_RULES[code]
    return BadgeResponse(
        code=code,
        id=badge.id if badge else None,
        user_id=metrics.user_id,
        earned_at=badge.earned_at if badge else None,
        is_new=badge is not None and badge.celebrated_at is None,
        progress=min(rule.get_value(metrics), rule.target),
        target=rule.target,
    )
