"""Creates and drops databases, for the dev server, the tests and the benchmarks."""

from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy import Connection, NullPool, create_engine, text

from damla.core.database import CONNECT_TIMEOUT_SECONDS, parse_database_url

MAINTENANCE_DATABASE = "postgres"


def create_database_if_missing(database_url: str) -> None:
    name = _get_database_name(database_url)
    with _connect_to_server(database_url) as connection:
        if name not in connection.scalars(text("SELECT datname FROM pg_database")):
            quoted_name = _quote_database_name(connection, database_url)
            connection.exec_driver_sql(
                f"CREATE DATABASE {quoted_name} ENCODING 'UTF8' TEMPLATE template0"
            )


def disable_synchronous_commit(database_url: str) -> None:
    """For a temporary database, whose commits need not wait for the disk."""
    with _connect_to_server(database_url) as connection:
        quoted_name = _quote_database_name(connection, database_url)
        connection.exec_driver_sql(f"ALTER DATABASE {quoted_name} SET synchronous_commit = off")


def drop_database(database_url: str) -> None:
    with _connect_to_server(database_url) as connection:
        quoted_name = _quote_database_name(connection, database_url)
        connection.exec_driver_sql(f"DROP DATABASE IF EXISTS {quoted_name} WITH (FORCE)")


def replace_database_name(database_url: str, name: str) -> str:
    return parse_database_url(database_url).set(database=name).render_as_string(hide_password=False)


def _quote_database_name(connection: Connection, database_url: str) -> str:
    return connection.dialect.identifier_preparer.quote(_get_database_name(database_url))


def _get_database_name(database_url: str) -> str:
    name = parse_database_url(database_url).database
    if not name:
        raise ValueError("DATABASE_URL must name a database, as in postgresql:///damla")
    return name


@contextmanager
def _connect_to_server(database_url: str) -> Iterator[Connection]:
    engine = create_engine(
        replace_database_name(database_url, MAINTENANCE_DATABASE),
        isolation_level="AUTOCOMMIT",
        poolclass=NullPool,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
    )
    with engine.connect() as connection:
        yield connection
