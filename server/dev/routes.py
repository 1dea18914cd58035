"""Routes that only the dev entry point mounts."""

from ipaddress import ip_address

from fastapi import APIRouter, Depends, Request, Response

from damla.accounts.cookies import set_session_cookie
from damla.accounts.models import SignInClient
from damla.accounts.schemas import EmailAddress, SessionResponse
from damla.accounts.sessions import start_session
from damla.accounts.users import get_or_create_user
from damla.core.dependencies import NowDep, SessionDep, SettingsDep
from damla.core.errors import ForbiddenError
from damla.core.pagination import MAX_PAGE_SIZE, Page
from damla.core.schemas import ApiModel
from dev.checkin_codes import SampleCode, list_sample_codes
from dev.fakes import FakeGateways
from dev.logins import ADMIN_EMAIL, SAMPLE_LOGINS, SampleLogin
from dev.shop.router import router as shop_router


class SentMail(ApiModel):
    to: str
    subject: str
    text: str
    html: str | None


class DevSessionRequest(ApiModel):
    email: EmailAddress
    client: SignInClient = SignInClient.APP


def require_loopback_client(request: Request) -> None:
    if not (request.client and ip_address(request.client.host).is_loopback):
        raise ForbiddenError("The /dev routes answer only on the loopback interface")


router = APIRouter(prefix="/dev", tags=["dev"], dependencies=[Depends(require_loopback_client)])
router.include_router(shop_router)


@router.get("/mail")
def list_sent_mail(request: Request, to: EmailAddress | None = None) -> Page[SentMail]:
    """The latest mail, newest first."""
    gateways: FakeGateways = request.app.state.gateways
    gateways.jobs.wait_for_pending_jobs()
    messages = [message for message in reversed(gateways.mail.messages) if to in (None, message.to)]
    items = [SentMail.model_validate(message) for message in messages[:MAX_PAGE_SIZE]]
    return Page(items=items, next_cursor=None)


@router.post("/sessions")
def create_dev_session(
    body: DevSessionRequest,
    response: Response,
    session: SessionDep,
    settings: SettingsDep,
    now: NowDep,
) -> SessionResponse:
    """Sign in without a mail, creating the user if needed."""
    user = get_or_create_user(session, body.email, now)
    if body.email == ADMIN_EMAIL:
        user.is_admin = True
    session_token = start_session(session, user, now)
    if body.client is SignInClient.PANEL:
        set_session_cookie(response, session_token, settings)
    return SessionResponse(session_token=session_token)


@router.get("/checkin-codes")
def list_checkin_codes(session: SessionDep, settings: SettingsDep, now: NowDep) -> Page[SampleCode]:
    return Page(items=list_sample_codes(session, settings, now), next_cursor=None)


@router.get("/logins")
def list_sample_logins() -> Page[SampleLogin]:
    return Page(items=SAMPLE_LOGINS, next_cursor=None)
