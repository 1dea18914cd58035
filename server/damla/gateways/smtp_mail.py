import asyncio
import logging
from collections.abc import Callable, Iterator
from contextlib import closing, contextmanager, suppress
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
        with self.open_connection() as send_mail:
            send_mail(message)

    @contextmanager
    def open_connection(self) -> Iterator[Callable[[MailMessage], None]]:
        client = self._create_client()
        with asyncio.Runner() as runner:
            try:
                yield lambda message: runner.run(self._submit(client, message))
            finally:
                runner.run(_disconnect(client))

    def _create_client(self) -> aiosmtplib.SMTP:
        settings = self._settings
        return aiosmtplib.SMTP(
            hostname=settings.smtp_host,
            port=settings.smtp_port,
            username=settings.smtp_username,
            password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
            use_tls=settings.smtp_security == "tls",
            start_tls=settings.smtp_security == "starttls",
            timeout=SMTP_TIMEOUT_SECONDS,
        )

    async def _submit(self, client: aiosmtplib.SMTP, message: MailMessage) -> None:
        mail_from = self._settings.mail_from
        with _convert_smtp_errors():
            if not client.is_connected:
                await client.connect()
            await client.sendmail(
                parseaddr(mail_from)[1],
                [message.to],
                build_mime_message(message, mail_from).as_bytes(),
                mail_options=[] if message.to.isascii() else ["SMTPUTF8"],
            )


async def _disconnect(client: aiosmtplib.SMTP) -> None:
    """The server has already answered each message, so a failed QUIT must not cause a retry."""
    with closing(client), suppress(aiosmtplib.SMTPException, OSError):
        await client.quit()


@contextmanager
def _convert_smtp_errors() -> Iterator[None]:
    """Errors name only the reply code or error type: the server's text quotes the recipient."""
    try:
        yield
    except aiosmtplib.SMTPRecipientsRefused as error:
        _handle_refused_mail(error.recipients[0].code)
    except aiosmtplib.SMTPDataError as error:
        _handle_refused_mail(error.code)
    except aiosmtplib.SMTPResponseException as error:
        raise GatewayUnavailableError(f"{type(error).__name__}: {error.code}") from None
    except (aiosmtplib.SMTPException, OSError) as error:
        raise GatewayUnavailableError(f"SMTP submission failed: {error}") from error


def _handle_refused_mail(reply_code: int) -> None:
    if reply_code < MIN_PERMANENT_FAILURE_CODE:
        raise GatewayUnavailableError(
            f"SMTP server deferred a mail with code {reply_code}"
        ) from None
    logger.warning("SMTP server refused a mail with code %d", reply_code)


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
