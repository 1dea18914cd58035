from fastapi import APIRouter

from damla.accounts.dependencies import CurrentUserDep
from damla.blood.alerts import preferences
from damla.blood.alerts.schemas import (
    AlertPauseRequest,
    AlertPreferencesResponse,
    AlertPreferencesUpdate,
)
from damla.core.dependencies import NowDep

router = APIRouter(prefix="/me/alerts", tags=["alerts"])


@router.get("")
def get_alert_preferences(user: CurrentUserDep, now: NowDep) -> AlertPreferencesResponse:
    return preferences.get_alert_preferences(user, now)


@router.patch("")
def update_alert_preferences(
    body: AlertPreferencesUpdate, user: CurrentUserDep, now: NowDep
) -> AlertPreferencesResponse:
    preferences.update_alert_preferences(user, body, now)
    return preferences.get_alert_preferences(user, now)


@router.put("/pause")
def pause_alerts(
    body: AlertPauseRequest, user: CurrentUserDep, now: NowDep
) -> AlertPreferencesResponse:
    """Pause blood alerts after a donation, or move the end of the current pause."""
    preferences.pause_alerts(user, body.paused_until, now)
    return preferences.get_alert_preferences(user, now)


@router.delete("/pause")
def resume_alerts(user: CurrentUserDep, now: NowDep) -> AlertPreferencesResponse:
    preferences.resume_alerts(user, now)
    return preferences.get_alert_preferences(user, now)
