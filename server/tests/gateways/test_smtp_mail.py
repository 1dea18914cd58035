import ssl
from contextlib import contextmanager
from dataclasses import replace
from email import message_from_bytes, policy

import pytest
import trustme
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import AuthResult

from damla.gateways.errors import GatewayUnavailableError
from damla.gateways.mail import MailMessage
from damla.gateways.settings import GatewaySettings
from damla.gateways.smtp_mail import SmtpMailGateway
from dev.stack.processes import LOOPBACK_HOST, find_free_port

MESSAGE = MailMessage(
    to="deniz@example.org", subject="Giriş kodun", text="رمزك 123456", html="<p>رمزك 123456</p>"
)
CREDENTIALS = {"smtp_username": "damla", "smtp_password": "secret"}


class RecordingHandler:
    def __init__(self):
        self.port = find_free_port()
        self.recipient_reply = "250 OK"
        self.data_reply = "250 OK"
        self.recipients = []
        self.messages = []
        self.logins = []

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802
        envelope.rcpt_tos.append(address)
        self.recipients.append(address)
        return self.recipient_reply

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return self.data_reply

    def record_login(self, server, session, envelope, mechanism, credentials):
        self.logins.append(tuple(credentials))
        return AuthResult(success=True)


@contextmanager
def run_smtp_server(**options):
    handler = RecordingHandler()
    controller = Controller(
        handler,
        LOOPBACK_HOST,
        handler.port,
        authenticator=handler.record_login,
        auth_require_tls=False,
        **options,
    )
    controller.start()
    try:
        yield handler
    finally:
        controller.stop()


@pytest.fixture
def smtp_server():
    with run_smtp_server() as server:
        yield server


@pytest.fixture(params=["starttls", "tls"])
def smtp_security(request):
    return request.param


@pytest.fixture
def trusted_authority(tmp_path, monkeypatch):
    authority = trustme.CA()
    authority.cert_pem.write_to_path(tmp_path / "authority.pem")
    monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "authority.pem"))
    return authority


def run_tls_server(smtp_security, certificate):
    context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    certificate.configure_cert(context)
    if smtp_security == "starttls":
        return run_smtp_server(tls_context=context, require_starttls=True)
    return run_smtp_server(ssl_context=context)


def create_gateway(port, **overrides):
    defaults = {"smtp_security": "none", "mail_from": "Damla <hello@damla.example>"}
    settings = GatewaySettings(smtp_host=LOOPBACK_HOST, smtp_port=port, **defaults | overrides)
    return SmtpMailGateway(settings)


def test_mail_arrives_with_text_and_html(smtp_server):
    create_gateway(smtp_server.port).send(MESSAGE)

    [received] = smtp_server.messages
    assert received["From"] == "Damla <hello@damla.example>"
    assert received["Subject"] == MESSAGE.subject
    assert received.get_body(["plain"]).get_content().strip() == MESSAGE.text
    assert received.get_body(["html"]).get_content().strip() == MESSAGE.html


def test_line_break_in_subject_stays_text(smtp_server):
    create_gateway(smtp_server.port).send(replace(MESSAGE, subject="Hi\r\nBcc: leyla@example.org"))

    assert smtp_server.recipients == ["deniz@example.org"]
    assert smtp_server.messages[0]["Subject"] == "Hi Bcc: leyla@example.org"


def test_long_url_header_is_not_encoded(smtp_server):
    header = ("List-Unsubscribe", f"<https://damla.example/unsubscribe/{'a' * 200}>")

    create_gateway(smtp_server.port).send(replace(MESSAGE, headers=dict([header])))

    assert header in list(smtp_server.messages[0].raw_items())


def test_non_ascii_recipient_is_delivered(smtp_server):
    create_gateway(smtp_server.port).send(replace(MESSAGE, to="çağrı@örnek.example"))

    assert smtp_server.recipients == ["çağrı@örnek.example"]
    assert len(smtp_server.messages) == 1


def test_credentials_and_mail_are_sent_over_tls(smtp_security, trusted_authority):
    with run_tls_server(smtp_security, trusted_authority.issue_cert(LOOPBACK_HOST)) as server:
        create_gateway(server.port, smtp_security=smtp_security, **CREDENTIALS).send(MESSAGE)

    assert (server.logins, len(server.messages)) == ([(b"damla", b"secret")], 1)


@pytest.mark.parametrize(("is_trusted", "host"), [(False, LOOPBACK_HOST), (True, "other.example")])
def test_invalid_certificate_gets_no_credentials(
    smtp_security, trusted_authority, caplog, is_trusted, host
):
    # aiosmtpd logs the aborted handshake as an error.
    caplog.set_level("CRITICAL", "mail.log")
    certificate = (trusted_authority if is_trusted else trustme.CA()).issue_cert(host)

    with (
        run_tls_server(smtp_security, certificate) as server,
        pytest.raises(GatewayUnavailableError, match="CERTIFICATE_VERIFY_FAILED"),
    ):
        create_gateway(server.port, smtp_security=smtp_security, **CREDENTIALS).send(MESSAGE)

    assert server.logins == []


def test_batch_shares_one_connection(smtp_server):
    gateway = create_gateway(smtp_server.port, **CREDENTIALS)

    with gateway.open_connection() as send_mail:
        send_mail(MESSAGE)
        send_mail(MESSAGE)

    assert (len(smtp_server.logins), len(smtp_server.messages)) == (1, 2)


def test_batch_continues_after_refused_recipient(smtp_server):
    with create_gateway(smtp_server.port).open_connection() as send_mail:
        smtp_server.recipient_reply = "550 No such user"
        send_mail(replace(MESSAGE, to="unknown@example.org"))
        smtp_server.recipient_reply = "250 OK"
        send_mail(MESSAGE)

    assert [message["To"] for message in smtp_server.messages] == [MESSAGE.to]


def test_batch_continues_after_refused_message(smtp_server):
    with create_gateway(smtp_server.port).open_connection() as send_mail:
        smtp_server.data_reply = "554 The address is on the suppression list"
        send_mail(replace(MESSAGE, to="suppressed@example.org"))
        smtp_server.data_reply = "250 OK"
        send_mail(MESSAGE)

    assert smtp_server.messages[-1]["To"] == MESSAGE.to


def test_deferred_message_is_retryable(smtp_server):
    smtp_server.data_reply = "451 Try again later"

    with pytest.raises(GatewayUnavailableError, match="451"):
        create_gateway(smtp_server.port).send(MESSAGE)


def test_starttls_does_not_fall_back_to_plain_text(smtp_server):
    with pytest.raises(GatewayUnavailableError):
        create_gateway(smtp_server.port, smtp_security="starttls").send(MESSAGE)

    assert smtp_server.messages == []


def test_refused_recipient_is_logged_without_address(smtp_server, caplog):
    smtp_server.recipient_reply = "550 deniz@example.org does not exist"

    create_gateway(smtp_server.port).send(MESSAGE)

    assert caplog.messages == ["SMTP server refused a mail with code 550"]


def test_deferred_recipient_is_retryable(smtp_server):
    smtp_server.recipient_reply = "451 Try again later"

    with pytest.raises(GatewayUnavailableError, match="451"):
        create_gateway(smtp_server.port).send(MESSAGE)


def test_unreachable_server_is_retryable():
    with pytest.raises(GatewayUnavailableError):
        create_gateway(find_free_port()).send(MESSAGE)
