"""A database that the first release wrote, with rows in every table, after `damla migrate`."""

from datetime import UTC, datetime
from pathlib import Path

import pytest
from alembic import command
from alembic.config import Config
from sqlalchemy import inspect, select, text

from damla.accounts.models import User
from damla.blood.alerts.jobs import retry_unsent_blood_alerts
from damla.core.database import open_database_engine
from damla.core.migrations import apply_migrations
from damla.core.settings import DatabaseSettings
from dev.settings import SERVER_DIRECTORY
from tests.accounts.factories import get_auth_headers
from tests.apps import open_async_engine
from tests.profile.used_account import EMAIL

ROWS_PATH = Path(__file__).with_name("rows_0001.sql")
SHORTLY_AFTER_DUMP = datetime(2027, 1, 8, 17, tzinfo=UTC)


@pytest.fixture
def database_url(empty_database_url):
    return empty_database_url


@pytest.fixture
def engine(database_url, clock):
    clock.set(SHORTLY_AFTER_DUMP)
    with open_database_engine(DatabaseSettings(database_url=database_url)) as engine:
        config = Config(SERVER_DIRECTORY / "alembic.ini", attributes={"engine": engine})
        command.upgrade(config, "0001")
        with engine.begin() as connection:
            connection.exec_driver_sql(ROWS_PATH.read_text(encoding="utf-8"))
        yield engine


@pytest.fixture
def shared_app_engine(engine):
    return engine


@pytest.fixture
def shared_app_async_engine(database_url):
    with open_async_engine(database_url) as engine:
        yield engine


def read_rows(engine, columns_by_table):
    with engine.connect() as connection:
        return {
            table: sorted(connection.scalars(text(f"SELECT ROW({columns})::text FROM {table}")))
            for table, columns in columns_by_table.items()
        }


def list_columns_by_table(engine):
    """Return each table's column names as an SQL list."""
    return {
        table: ", ".join(f'"{column["name"]}"' for column in columns)
        for (_schema, table), columns in inspect(engine).get_multi_columns().items()
        if table != "alembic_version"
    }


def test_upgrade_keeps_every_value_of_every_table(engine):
    columns_by_table = list_columns_by_table(engine)
    released_rows = read_rows(engine, columns_by_table)
    assert all(released_rows.values())

    apply_migrations(engine)

    assert read_rows(engine, columns_by_table) == released_rows


def test_upgraded_account_exports_data_from_every_domain(engine, client, session):
    apply_migrations(engine)
    user = session.scalars(select(User).filter_by(email=EMAIL)).one()

    response = client.get("/me/export", headers=get_auth_headers(session, user))

    assert [name for name, value in response.raise_for_status().json().items() if not value] == []


def test_blood_alert_mail_pending_at_the_upgrade_is_sent(engine, gateways):
    apply_migrations(engine)

    gateways.jobs.enqueue(retry_unsent_blood_alerts.name, [])

    [mail] = gateways.mail.messages
    assert "Unmailed Hospital" in mail.text
