from datetime import timedelta
from functools import partial

from damla.accounts.models import SignInClient, SignInRequest
from damla.accounts.sign_in_requests import SIGN_IN_REQUEST_LIFETIME
from damla.core.settings import Settings
from damla.core.templates import MailAction, MailCode, MailContent, render_mail
from damla.core.translations import translate
from damla.gateways.mail import MailMessage

LIFETIME_MINUTES = SIGN_IN_REQUEST_LIFETIME // timedelta(minutes=1)


def build_sign_in_mail(
    request: SignInRequest, token: str, code: str, settings: Settings
) -> MailMessage:
    t = partial(translate, request.locale)
    base_url = settings.panel_url if request.client is SignInClient.PANEL else settings.public_url
    content = MailContent(
        subject=t("accounts:signInMail.subject"),
        heading=t("accounts:signInMail.heading"),
        paragraphs=[
            t(f"accounts:signInMail.instructions.{request.client}"),
            t("accounts:signInMail.expiry", count=LIFETIME_MINUTES),
        ],
        # A browser never sends the fragment, so the token reaches no server log or proxy.
        action=MailAction(t("accounts:signInMail.action"), f"{base_url}/sign-in#token={token}"),
        code=MailCode(t("accounts:signInMail.codeLabel"), code),
        footnote=t("accounts:signInMail.footnote"),
    )
    return render_mail(request.email, request.locale, content)


def build_deletion_mail(request: SignInRequest, code: str) -> MailMessage:
    t = partial(translate, request.locale)
    content = MailContent(
        subject=t("accounts:deletionMail.subject"),
        heading=t("accounts:deletionMail.heading"),
        paragraphs=[t("accounts:deletionMail.instructions")],
        code=MailCode(t("accounts:deletionMail.codeLabel", count=LIFETIME_MINUTES), code),
        footnote=t("accounts:deletionMail.footnote"),
    )
    return render_mail(request.email, request.locale, content)
