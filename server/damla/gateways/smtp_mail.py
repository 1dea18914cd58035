import asyncio
import logging
from email.message import EmailMessage
from email.policy import SMTP
from email.utils import formatdate, make_msgid

import aiosmtplib

from damla.gateways.errors import GatewayUnavailableError
from damla.gateways.mail import MailMessage
from damla.gateways.settings import GatewaySettings

SMTP_TIMEOUT_SECONDS = 20
MIN_PERMANENT_FAILURE_CODE = 500
# RFC 5322's hard limit. At the default of 78, a long URL in a header becomes encoded words.
MAX_LINE_LENGTH = 998

logger = logging.getLogger(__name__)


class SmtpMailGateway:
    def __init__(self, settings: GatewaySettings) -> None:
        self._settings = settings

    def send(self, message: MailMessage) -> None:
        # Errors name only the reply code or error type: the server's text quotes the recipient.
        try:
            asyncio.run(self._submit(build_mime_message(message, self._settings.mail_from)))
        except aiosmtplib.SMTPRecipientsRefused as error:
            reply_code = error.recipients[0].code
            if reply_code < MIN_PERMANENT_FAILURE_CODE:
                raise GatewayUnavailableError(f"SMTP recipient deferred: {reply_code}") from None
            logger.warning("SMTP recipient refused with code %d", reply_code)
        except aiosmtplib.SMTPResponseException as error:
            raise GatewayUnavailableError(f"{type(error).__name__}: {error.code}") from None
        except (aiosmtplib.SMTPException, OSError) as error:
            raise GatewayUnavailableError(f"SMTP submission failed: {error}") from error

    async def _submit(self, mime_message: EmailMessage) -> None:
        settings = self._settings
        await aiosmtplib.send(
            mime_message,
            hostname=settings.smtp_host,
            port=settings.smtp_port,
            username=settings.smtp_username,
            password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
            use_tls=settings.smtp_security == "tls",
            start_tls=settings.smtp_security == "starttls",
            timeout=SMTP_TIMEOUT_SECONDS,
        )


def build_mime_message(message: MailMessage, sender: str) -> EmailMessage:
    mime_message = EmailMessage(SMTP.clone(max_line_length=MAX_LINE_LENGTH))
    mime_message["From"] = sender
    mime_message["To"] = message.to
    # A subject can quote a user's text, and a header cannot hold a line break.
    mime_message["Subject"] = " ".join(message.subject.splitlines())
    mime_message["Date"] = formatdate(usegmt=True)
    mime_message["Message-ID"] = make_msgid(domain=mime_message["From"].addresses[0].domain)
    mime_message["Auto-Submitted"] = "auto-generated"
    for name, value in message.headers.items():
        mime_message[name] = value
    mime_message.set_content(message.text)
    if message.html is not None:
        mime_message.add_alternative(message.html, subtype="html")
    return mime_message
