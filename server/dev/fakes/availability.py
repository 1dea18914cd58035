from damla.gateways.errors import GatewayUnavailableError


class FakeService:
    """Base of the fakes that can simulate an outage: set `is_available` to False."""

    is_available = True

    def check_availability(self) -> None:
        if not self.is_available:
            raise GatewayUnavailableError(f"{type(self).__name__}.is_available is False")
