from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime, timedelta

from damla.accounts.models import User
from damla.blood.alerts.schemas import AlertPreferencesResponse, AlertPreferencesUpdate
from damla.core.errors import FieldReason, InvalidFieldError

DEFAULT_PAUSE_DURATION = timedelta(days=120)
MAX_PAUSE_DURATION = timedelta(days=366)


def get_alert_preferences(user: User, now: datetime) -> AlertPreferencesResponse:
    return AlertPreferencesResponse(
        scope=user.alert_scope,
        is_mail_enabled=user.is_alert_mail_enabled,
        paused_until=user.alerts_enabled_at if is_paused(user, now) else None,
    )


def update_alert_preferences(user: User, changes: AlertPreferencesUpdate, now: datetime) -> None:
    if changes.is_mail_enabled and user.email is None:
        message = f"isMailEnabled=true requires an e-mail address, and user {user.id} has none"
        raise InvalidFieldError("isMailEnabled", FieldReason.INVALID, message)
    if changes.is_mail_enabled is not None:
        user.is_alert_mail_enabled = changes.is_mail_enabled
    with prevent_alert_replay(user, now):
        user.alert_scope = changes.scope or user.alert_scope


@contextmanager
def prevent_alert_replay(user: User, now: datetime) -> Iterator[None]:
    """If the block changes which requests match `user`, only later requests alert them."""
    previous_criteria = (user.blood_type, user.city_id, user.alert_scope)
    yield
    criteria = (user.blood_type, user.city_id, user.alert_scope)
    if criteria != previous_criteria and not is_paused(user, now):
        user.alerts_enabled_at = now


def pause_alerts(user: User, paused_until: datetime | None, now: datetime) -> None:
    paused_until = paused_until or now + DEFAULT_PAUSE_DURATION
    latest = now + MAX_PAUSE_DURATION
    if not now < paused_until <= latest:
        reason = FieldReason.TOO_LARGE if paused_until > latest else FieldReason.MUST_BE_FUTURE
        message = f"pausedUntil must be after {now} and at most {latest}, got {paused_until}"
        raise InvalidFieldError("pausedUntil", reason, message)
    user.alerts_enabled_at = paused_until


def resume_alerts(user: User, now: datetime) -> None:
    if is_paused(user, now):
        user.alerts_enabled_at = now


def is_paused(user: User, now: datetime) -> bool:
    return user.alerts_enabled_at is not None and user.alerts_enabled_at > now
