import asyncio
import logging
from email.message import EmailMessage
from email.policy import SMTP
from email.utils import formatdate, make_msgid, parseaddr

import aiosmtplib

from damla.gateways.errors import GatewayUnavailableError
from damla.gateways.mail import MailMessage
from damla.gateways.settings import GatewaySettings

SMTP_TIMEOUT_SECONDS = 20
MIN_PERMANENT_FAILURE_CODE = 500
# Refolding would turn a long URL in a header into encoded words, which mail clients ignore.
MIME_POLICY = SMTP.clone(refold_source="none", cte_type="7bit")

logger = logging.getLogger(__name__)


class SmtpMailGateway:
    def __init__(self, settings: GatewaySettings) -> None:
        self._settings = settings

    def send(self, message: MailMessage) -> None:
        # Errors name only the reply code or error type: the server's text quotes the recipient.
        try:
            asyncio.run(self._submit(message))
        except aiosmtplib.SMTPRecipientsRefused as error:
            reply_code = error.recipients[0].code
            if reply_code < MIN_PERMANENT_FAILURE_CODE:
                raise GatewayUnavailableError(f"SMTP recipient deferred: {reply_code}") from None
            logger.warning("SMTP recipient refused with code %d", reply_code)
        except aiosmtplib.SMTPResponseException as error:
            raise GatewayUnavailableError(f"{type(error).__name__}: {error.code}") from None
        except (aiosmtplib.SMTPException, OSError) as error:
            raise GatewayUnavailableError(f"SMTP submission failed: {error}") from error

    async def _submit(self, message: MailMessage) -> None:
        settings = self._settings
        await aiosmtplib.send(
            build_mime_message(message, settings.mail_from).as_bytes(),
            sender=parseaddr(settings.mail_from)[1],
            recipients=[message.to],
            mail_options=[] if message.to.isascii() else ["SMTPUTF8"],
            hostname=settings.smtp_host,
            port=settings.smtp_port,
            username=settings.smtp_username,
            password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
            use_tls=settings.smtp_security == "tls",
            start_tls=settings.smtp_security == "starttls",
            timeout=SMTP_TIMEOUT_SECONDS,
        )


def build_mime_message(message: MailMessage, sender: str) -> EmailMessage:
    mime_message = EmailMessage(MIME_POLICY.clone(utf8=not message.to.isascii()))
    mime_message["From"] = sender
    mime_message["To"] = message.to
    mime_message["Subject"] = join_lines(message.subject)
    mime_message["Date"] = formatdate(usegmt=True)
    mime_message["Message-ID"] = make_msgid(domain=mime_message["From"].addresses[0].domain)
    mime_message["Auto-Submitted"] = "auto-generated"
    for name, value in message.headers.items():
        mime_message.set_raw(name, join_lines(value))
    mime_message.set_content(message.text)
    if message.html is not None:
        mime_message.add_alternative(message.html, subtype="html")
    return mime_message


def join_lines(header_value: str) -> str:
    """A header can quote a user's text, in which a line break would start another header."""
    return " ".join(header_value.splitlines())
