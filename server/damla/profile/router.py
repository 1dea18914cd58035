from fastapi import APIRouter, Depends, Response

from damla.accounts.cookies import delete_session_cookie
from damla.accounts.dependencies import CurrentUserDep, UserSessionDep, enforce_rendering_limit
from damla.accounts.sessions import move_push_token
from damla.blood.alerts.preferences import prevent_alert_replay
from damla.core.dependencies import NowDep, SessionDep, SettingsDep
from damla.core.downloads import build_download_headers
from damla.profile.deletion import delete_account
from damla.profile.export import PersonalDataExport, export_account
from damla.profile.schemas import (
    BloodTypeRequest,
    PushTokenRequest,
    UpdateProfileRequest,
    UserResponse,
)
from damla.profile.service import get_profile, update_blood_type, update_profile

router = APIRouter(prefix="/me", tags=["me"])


@router.get("")
def get_me(user_session: UserSessionDep, session: SessionDep, now: NowDep) -> UserResponse:
    return get_profile(session, user_session, now)


@router.patch("")
def update_me(
    body: UpdateProfileRequest, user_session: UserSessionDep, session: SessionDep, now: NowDep
) -> UserResponse:
    with prevent_alert_replay(user_session.user, now):
        update_profile(session, user_session.user, body)
    return get_profile(session, user_session, now)


@router.delete("", status_code=204)
def delete_me(
    user: CurrentUserDep,
    response: Response,
    session: SessionDep,
    settings: SettingsDep,
    now: NowDep,
) -> None:
    """Erase the account. Its certificates verify as revoked, and its donations stay anonymous."""
    delete_account(session, user.id, settings.secret_key, now)
    delete_session_cookie(response)


@router.get("/export", dependencies=[Depends(enforce_rendering_limit)])
def export_me(
    user: CurrentUserDep, response: Response, session: SessionDep, now: NowDep
) -> PersonalDataExport:
    response.headers.update(build_download_headers("damla-data.json"))
    return export_account(session, user.id, now)


@router.put("/blood-type")
def set_blood_type(
    body: BloodTypeRequest, user_session: UserSessionDep, session: SessionDep, now: NowDep
) -> UserResponse:
    with prevent_alert_replay(user_session.user, now):
        update_blood_type(session, user_session.user, body.blood_type, body.source)
    return get_profile(session, user_session, now)


@router.put("/push-token", status_code=204)
def set_push_token(
    body: PushTokenRequest, user_session: UserSessionDep, session: SessionDep
) -> None:
    move_push_token(session, user_session, body.push_token)
