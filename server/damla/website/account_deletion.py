"""Account deletion without the app: an address, the code mailed to it, and a confirmation."""

from typing import Annotated

from fastapi import APIRouter, Form, Request
from fastapi.responses import HTMLResponse
from sqlalchemy import select

from damla.accounts.errors import SignInCodeExpiredError, SignInCodeInvalidError
from damla.accounts.jobs import send_sign_in_mail
from damla.accounts.models import SignInClient, User
from damla.accounts.router import enforce_ip_limit
from damla.accounts.schemas import normalize_sign_in_code
from damla.accounts.sign_in_requests import create_sign_in_request, verify_code
from damla.accounts.users import normalize_email
from damla.core.dependencies import NowDep, SessionDep, SettingsDep
from damla.core.errors import RateLimitedError
from damla.core.jobs import enqueue_job
from damla.profile.deletion import delete_account
from damla.website.negotiation import negotiate_language
from damla.website.pages import render_page

# The routes validate the values themselves, so that a mistake is a page and not a JSON error.
FormText = Annotated[str, Form()]

router = APIRouter(prefix="/delete-account", include_in_schema=False)


@router.api_route("", methods=["GET", "HEAD"])
@router.get("/confirm")
def show_deletion_page(request: Request) -> HTMLResponse:
    return _render_form(request, "deletion_email", "")


@router.post("")
def send_deletion_code(
    request: Request, session: SessionDep, settings: SettingsDep, now: NowDep, email: FormText = ""
) -> HTMLResponse:
    """The response does not reveal whether the account exists."""
    try:
        email = normalize_email(email.strip())
        enforce_ip_limit(request, session, settings, now)
        code_request = create_sign_in_request(
            session, email, negotiate_language(request), SignInClient.APP, now
        )
    except ValueError:
        return _render_form(request, "deletion_email", email, "invalidEmail")
    except RateLimitedError:
        return _render_form(request, "deletion_email", email, "limitReached")
    code_request.is_for_deletion = True
    enqueue_job(session, send_sign_in_mail, code_request.id)
    return _render_form(request, "deletion_code", email)


@router.post("/confirm")
def confirm_deletion(
    request: Request,
    session: SessionDep,
    settings: SettingsDep,
    now: NowDep,
    email: FormText = "",
    code: FormText = "",
    confirmation: FormText = "",
) -> HTMLResponse:
    if not confirmation:
        return _render_form(request, "deletion_code", email, "notConfirmed")
    try:
        email = normalize_email(email)
        code_request = verify_code(
            session, email, normalize_sign_in_code(code), settings.secret_key, now
        )
    except (ValueError, SignInCodeInvalidError):
        return _render_form(request, "deletion_code", email, "wrongCode")
    except SignInCodeExpiredError:
        return _render_form(request, "deletion_email", email, "expiredCode")
    except RateLimitedError:
        return _render_form(request, "deletion_email", email, "limitReached")

    code_request.used_at = now
    user_id = session.scalar(select(User.id).filter_by(email=email))
    if user_id:
        delete_account(session, user_id, settings.secret_key, now)
    return render_page(request, "deletion_result", is_deleted=user_id is not None)


def _render_form(
    request: Request, template_name: str, email: str, error_key: str | None = None
) -> HTMLResponse:
    return render_page(
        request, template_name, 422 if error_key else 200, email=email, error_key=error_key
    )
