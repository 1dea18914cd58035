"""The declarative base, shared column types and the engines."""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime, timedelta
from enum import StrEnum
from typing import Annotated, Any
from uuid import UUID, uuid4

from sqlalchemy import URL, DateTime, Engine, Enum, MetaData, Text, create_engine, func, make_url
from sqlalchemy.ext.asyncio import (
    AsyncEngine,
    AsyncSession,
    async_sessionmaker,
    create_async_engine,
)
from sqlalchemy.orm import DeclarativeBase, Session, mapped_column, registry, sessionmaker

from damla.core.settings import DatabaseSettings
from damla.gateways import Gateways

MAX_ENUM_VALUE_LENGTH = 40
CONNECT_TIMEOUT_SECONDS = 5
NO_TIMEOUT = timedelta(0)
# Releases the locks of a process whose machine failed in the middle of a transaction.
IDLE_TRANSACTION_TIMEOUT = "10min"
# Detects within 30 seconds a server that failed without closing its connections.
KEEPALIVE_OPTIONS = {"keepalives_idle": 15, "keepalives_interval": 5, "tcp_user_timeout": 30_000}

NAMING_CONVENTION = {
    "pk": "pk_%(table_name)s",
    "fk": "fk_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
}


def create_enum_type(enum_class: type[StrEnum]) -> Enum:
    """Store the members' values as varchar, so that a new member needs no migration."""
    return Enum(
        enum_class,
        native_enum=False,
        length=MAX_ENUM_VALUE_LENGTH,
        values_callable=lambda members: [member.value for member in members],
    )


class Base(DeclarativeBase):
    registry = registry(
        metadata=MetaData(naming_convention=NAMING_CONVENTION),
        type_annotation_map={
            str: Text(),
            datetime: DateTime(timezone=True),
            StrEnum: create_enum_type(StrEnum),
        },
    )


UuidPrimaryKey = Annotated[
    UUID, mapped_column(primary_key=True, default=uuid4, server_default=func.gen_random_uuid())
]
CreatedAt = Annotated[datetime, mapped_column(server_default=func.now())]


def parse_database_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(
    settings: DatabaseSettings, statement_timeout: timedelta = NO_TIMEOUT
) -> Engine:
    """The first statement that meets a lost connection fails, and the pool then replaces all."""
    return create_engine(**_build_engine_options(settings, statement_timeout))


def create_async_database_engine(
    settings: DatabaseSettings, statement_timeout: timedelta = NO_TIMEOUT
) -> AsyncEngine:
    return create_async_engine(**_build_engine_options(settings, statement_timeout))


def _build_engine_options(
    settings: DatabaseSettings, statement_timeout: timedelta
) -> dict[str, Any]:
    return {
        "url": parse_database_url(settings.database_url),
        "pool_size": settings.get_engine_pool_size(),
        # The most recently used connection has the warmest caches in PostgreSQL.
        "pool_use_lifo": True,
        # Parameters hold personal data, which must not reach a log through an exception.
        "hide_parameters": True,
        "connect_args": {
            # The generic plan of a prepared statement ignores how unevenly rows spread over cities.
            "prepare_threshold": None,
            "connect_timeout": CONNECT_TIMEOUT_SECONDS,
            "options": (
                f"-c timezone=UTC -c statement_timeout={statement_timeout.total_seconds()}s"
                f" -c idle_in_transaction_session_timeout={IDLE_TRANSACTION_TIMEOUT}"
                # Compiling a plan, or starting worker processes, outlasts most of our statements.
                " -c jit=off -c max_parallel_workers_per_gather=0"
                # The default models a spinning disk, and scans 880,000 scores for 5,000 members.
                " -c random_page_cost=1.1"
            ),
            **KEEPALIVE_OPTIONS,
        },
    }


@contextmanager
def open_database_engine(settings: DatabaseSettings) -> Iterator[Engine]:
    engine = create_database_engine(settings)
    try:
        yield engine
    finally:
        engine.dispose()


def create_session_factory(engine: Engine, gateways: Gateways) -> sessionmaker[Session]:
    """Each session carries `gateways`, through which services enqueue jobs and push on commit."""
    return sessionmaker(engine, expire_on_commit=False, info={"gateways": gateways})


def create_async_session_factory(
    engine: AsyncEngine, gateways: Gateways
) -> async_sessionmaker[AsyncSession]:
    return async_sessionmaker(engine, expire_on_commit=False, info={"gateways": gateways})
