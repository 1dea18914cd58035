from collections.abc import Callable
from contextlib import AbstractContextManager, nullcontext

from damla.gateways.mail import MailMessage
from dev.fakes.availability import FakeService


class FakeMailGateway(FakeService):
    def __init__(self, *, print_messages: bool) -> None:
        self.messages: list[MailMessage] = []
        self._print_messages = print_messages

    def send(self, message: MailMessage) -> None:
        self.check_availability()
        self.messages.append(message)
        if self._print_messages:
            print(f"\nTo: {message.to}\nSubject: {message.subject}\n\n{message.text}\n", flush=True)

    def open_connection(self) -> AbstractContextManager[Callable[[MailMessage], None]]:
        return nullcontext(self.send)
