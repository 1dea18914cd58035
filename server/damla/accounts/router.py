from datetime import timedelta

from fastapi import APIRouter, Depends, Request, Response

from damla.accounts import oauth, sessions, sign_in_requests
from damla.accounts.cookies import delete_session_cookie, set_session_cookie
from damla.accounts.dependencies import UserSessionDep
from damla.accounts.jobs import send_sign_in_mail
from damla.accounts.models import SignInClient
from damla.accounts.schemas import (
    NonceResponse,
    OAuthSignInRequest,
    SessionResponse,
    SignInMailRequest,
    VerifySignInRequest,
)
from damla.core.dependencies import GatewaysDep, NowDep, SessionDep, SettingsDep
from damla.core.errors import require_field
from damla.core.jobs import enqueue_job
from damla.core.rate_limits import RateLimit, enforce_rate_limit
from damla.core.settings import Settings
from damla.core.tokens import hash_with_key

# Enough for 400 people on one Wi-Fi network to use all their mails.
SIGN_IN_IP_LIMIT = RateLimit("sign-in per IP address", max_count=2000, window=timedelta(hours=1))

router = APIRouter(prefix="/auth", tags=["auth"])


def enforce_ip_limit(
    request: Request, session: SessionDep, settings: SettingsDep, now: NowDep
) -> None:
    ip_hash = hash_with_key(request.client.host if request.client else "", settings.secret_key)
    enforce_rate_limit(session, SIGN_IN_IP_LIMIT, ip_hash, now)


@router.post("/email", status_code=202, dependencies=[Depends(enforce_ip_limit)])
def request_sign_in_mail(body: SignInMailRequest, session: SessionDep, now: NowDep) -> None:
    """Send a link and a code. The response does not reveal whether the account exists."""
    request = sign_in_requests.create_sign_in_request(
        session, body.email, body.locale, body.client, now
    )
    enqueue_job(session, send_sign_in_mail, request.id)


@router.post("/verify")
def verify_sign_in(
    body: VerifySignInRequest,
    response: Response,
    session: SessionDep,
    settings: SettingsDep,
    now: NowDep,
) -> SessionResponse:
    """Exchange a link's token, or an address and its code, for a session."""
    if body.token:
        user = sign_in_requests.redeem_link_token(session, body.token, settings.secret_key, now)
    else:
        email, code = require_field(body.email, "email"), require_field(body.code, "code")
        user = sign_in_requests.redeem_code(session, email, code, settings.secret_key, now)
    session_token = sessions.start_session(session, user, now)
    return _deliver_session_token(session_token, body.client, response, settings)


@router.post("/nonce", dependencies=[Depends(enforce_ip_limit)])
def create_oauth_nonce(session: SessionDep, now: NowDep) -> NonceResponse:
    """Issue the single-use nonce that a sign-in with Apple requires."""
    return NonceResponse(nonce=oauth.issue_nonce(session, now))


@router.post("/oauth")
def sign_in_with_oauth(
    body: OAuthSignInRequest,
    response: Response,
    session: SessionDep,
    settings: SettingsDep,
    gateways: GatewaysDep,
    now: NowDep,
) -> SessionResponse:
    user = oauth.authenticate_with_provider(session, gateways, body, settings.secret_key, now)
    session_token = sessions.start_session(session, user, now)
    return _deliver_session_token(session_token, body.client, response, settings)


@router.delete("/session", status_code=204)
def sign_out(user_session: UserSessionDep, response: Response, session: SessionDep) -> None:
    sessions.revoke_session(session, user_session)
    delete_session_cookie(response)


def _deliver_session_token(
    session_token: str, client: SignInClient, response: Response, settings: Settings
) -> SessionResponse:
    if client is SignInClient.PANEL:
        set_session_cookie(response, session_token, settings)
    return SessionResponse(session_token=session_token)
