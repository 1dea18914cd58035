"""Interfaces to everything outside the process, except PostgreSQL."""

from dataclasses import dataclass

from damla.gateways.cache import CacheGateway
from damla.gateways.counters import CounterGateway
from damla.gateways.jobs import JobGateway
from damla.gateways.mail import MailGateway
from damla.gateways.oauth import AppleGateway, OAuthGateway
from damla.gateways.push import PushGateway
from damla.gateways.storage import StorageGateway
from damla.gateways.weather import WeatherGateway


@dataclass(frozen=True)
class Gateways:
    """An optional gateway is None when it is not configured, which hides its feature."""

    mail: MailGateway
    push: PushGateway
    jobs: JobGateway
    cache: CacheGateway
    counters: CounterGateway
    storage: StorageGateway
    weather: WeatherGateway | None
    apple: AppleGateway | None
    google: OAuthGateway | None
