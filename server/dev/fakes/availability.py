import asyncio

from damla.gateways.errors import GatewayUnavailableError


class FakeService:
    """Base of the fakes that can simulate an outage: set `is_available` to False."""

    is_available = True

    def check_availability(self) -> None:
        forbid_call_on_event_loop(self)
        if not self.is_available:
            raise GatewayUnavailableError(f"{type(self).__name__}.is_available is False")


def forbid_call_on_event_loop(gateway: object) -> None:
    """A fake answers at once, but the real gateway would stop every request of the process."""
    try:
        asyncio.get_running_loop()
    except RuntimeError:
        return
    raise RuntimeError(
        f"{type(gateway).__name__} was called on the event loop; use run_after_commit or a thread"
    )
