from collections.abc import Callable, Mapping
from contextlib import AbstractContextManager
from dataclasses import dataclass, field
from typing import Protocol


@dataclass(frozen=True)
class MailMessage:
    to: str
    subject: str
    text: str
    html: str | None = None
    headers: Mapping[str, str] = field(default_factory=dict)


class MailGateway(Protocol):
    def send(self, message: MailMessage) -> None:
        """Block until the mail server has answered.

        Raises GatewayUnavailableError on a failure that a retry can fix. A permanently refused
        mail is only logged, so that one bad address does not stop a batch.
        """

    def open_connection(self) -> AbstractContextManager[Callable[[MailMessage], None]]:
        """Provide a function like `send`, whose calls share one connection to the mail server."""
