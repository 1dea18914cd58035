import asyncio
import threading
from collections.abc import Iterator
from contextlib import contextmanager
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session

from damla.gateways.mail import MailMessage
from dev.stack.processes import LOOPBACK_HOST, find_free_port


class Mailbox:
    """An aiosmtpd handler that keeps the plain text of each mail."""

    def __init__(self) -> None:
        self.port = find_free_port()
        self.messages: list[MailMessage] = []
        self._may_reply = threading.Event()
        self._may_reply.set()

    @contextmanager
    def serve_smtp(self) -> Iterator[None]:
        controller = Controller(self, LOOPBACK_HOST, self.port)
        controller.start()
        try:
            yield
        finally:
            controller.stop()

    @contextmanager
    def suspend_replies(self) -> Iterator[None]:
        """Record each mail, but keep its sender waiting until the context exits."""
        self._may_reply.clear()
        try:
            yield
        finally:
            self._may_reply.set()

    def list_messages(self, recipient: str) -> list[MailMessage]:
        return [message for message in self.messages if message.to == recipient]

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        body = message.get_body(["plain"]) or message
        text = body.get_content().replace("\r\n", "\n")
        self.messages.append(MailMessage(envelope.rcpt_tos[0], str(message["Subject"]), text))
        await asyncio.to_thread(self._may_reply.wait)
        return "250 OK"
