"""In-memory gateways for the dev server and the tests."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import UTC, datetime

from sqlalchemy import Engine

from damla.core.database import create_database_engine
from damla.core.settings import Settings
from damla.gateways import Gateways
from damla.gateways.storage import StorageGateway
from dev.fakes.cache import FakeCacheGateway
from dev.fakes.counters import FakeCounterGateway
from dev.fakes.jobs import FakeJobGateway
from dev.fakes.mail import FakeMailGateway
from dev.fakes.oauth import FakeAppleGateway, FakeOAuthGateway
from dev.fakes.push import FakePushGateway
from dev.fakes.storage import FakeStorageGateway
from dev.fakes.weather import FakeWeatherGateway


@dataclass(frozen=True)
class FakeGateways(Gateways):
    mail: FakeMailGateway
    push: FakePushGateway
    jobs: FakeJobGateway
    cache: FakeCacheGateway
    counters: FakeCounterGateway
    weather: FakeWeatherGateway
    apple: FakeAppleGateway
    google: FakeOAuthGateway


def create_fake_gateways(
    settings: Settings,
    *,
    get_now: Callable[[], datetime] = lambda: datetime.now(UTC),
    print_mail: bool = False,
    storage: StorageGateway | None = None,
    job_engine: Engine | None = None,
) -> FakeGateways:
    """Pass a `storage` on disk when the database outlives the process, since rows hold its keys."""
    # A request holds its connection while it enqueues, so sharing the app's pool would deadlock.
    job_engine = job_engine or create_database_engine(settings)
    gateways: FakeGateways = FakeGateways(
        mail=FakeMailGateway(print_messages=print_mail),
        push=FakePushGateway(),
        jobs=FakeJobGateway(settings, job_engine, lambda: gateways, get_now),
        cache=FakeCacheGateway(get_now),
        counters=FakeCounterGateway(get_now),
        storage=storage or FakeStorageGateway(),
        weather=FakeWeatherGateway(get_now),
        apple=FakeAppleGateway(),
        google=FakeOAuthGateway(),
    )
    return gateways
