from sqlalchemy import select
from sqlalchemy.orm import Session
from typer.testing import CliRunner

from damla import cli
from damla.accounts.models import RetainedSuspension, User
from damla.accounts.suspensions import retain_suspension
from damla.cities.models import City
from damla.core.database import open_database_engine
from damla.core.settings import DatabaseSettings
from tests.accounts.factories import create_user


def run_cli(*arguments, **environment):
    return CliRunner().invoke(cli.app, arguments, env=environment)


def test_migrate_loads_cities_and_can_be_repeated(empty_database_url):
    results = [run_cli("migrate", DATABASE_URL=empty_database_url) for _ in range(2)]

    assert [result.exit_code for result in results] == [0, 0]
    settings = DatabaseSettings(database_url=empty_database_url)
    with open_database_engine(settings) as engine, Session(engine) as session:
        assert session.get_one(City, "istanbul-tr").time_zone == "Europe/Istanbul"


def test_create_admin_creates_account(database_url, session):
    run_cli("create-admin", "Admin@Example.org", DATABASE_URL=database_url)

    assert session.scalars(select(User.email).where(User.is_admin)).all() == ["admin@example.org"]


def test_create_admin_promotes_existing_account(database_url, session):
    user = create_user(session)

    run_cli("create-admin", user.email, DATABASE_URL=database_url)

    session.refresh(user)
    assert user.is_admin


def test_create_admin_refuses_invalid_address(database_url, session):
    result = run_cli("create-admin", "admin", DATABASE_URL=database_url)

    assert result.exit_code == 2
    assert session.scalars(select(User)).all() == []


def test_reinstate_deletes_a_retained_suspension_once(database_url, session, settings, clock):
    user = create_user(session)
    retain_suspension(session, user, settings.secret_key, clock.get_now())
    session.commit()
    environment = {
        "DATABASE_URL": database_url,
        "PUBLIC_URL": settings.public_url,
        "PANEL_URL": settings.panel_url,
        "SECRET_KEY": settings.secret_key.get_secret_value(),
    }

    results = [run_cli("reinstate", user.email.upper(), **environment) for _ in range(2)]

    assert [result.exit_code for result in results] == [0, 1]
    assert session.scalars(select(RetainedSuspension)).all() == []


def test_unreachable_database_is_reported_in_one_line(tmp_path):
    result = run_cli("migrate", DATABASE_URL=f"postgresql:///damla?host={tmp_path}")

    [line] = result.output.splitlines()
    assert result.exit_code == 1
    assert "DATABASE_URL" in line


def test_serve_names_invalid_settings_without_their_values():
    result = run_cli("serve", PUBLIC_URL=None, SECRET_KEY="short-secret")

    assert result.exit_code == 1
    assert "PUBLIC_URL" in result.output
    assert "SECRET_KEY" in result.output
    assert "short-secret" not in result.output
