"""The dev server: `python -m dev.main`. It needs PostgreSQL, and no other service."""

from contextlib import closing
from datetime import UTC, datetime
from typing import Annotated

import typer
import uvicorn

from damla.cli import UVICORN_OPTIONS, exit_on_setup_error, migrate_database
from damla.core.database import create_session_factory, open_database_engine
from damla.core.settings import Settings
from damla.gateways.disk_storage import DiskStorageGateway
from dev.databases import create_database_if_missing, drop_database
from dev.fakes import create_fake_gateways
from dev.logins import SAMPLE_LOGINS
from dev.sample_data import seed_sample_data
from dev.settings import SERVER_DIRECTORY, DevServerSettings, create_dev_settings


def run_dev_server(
    sample_data: Annotated[bool, typer.Option(help="Add the sample data if it is missing.")] = True,
    reset: Annotated[bool, typer.Option(help="Drop the database of DATABASE_URL first.")] = False,
    reload: Annotated[bool, typer.Option(help="Restart when a Python file changes.")] = False,
) -> None:
    """Create, migrate and seed the database if needed, then serve the API on HOST and PORT."""
    with exit_on_setup_error():
        settings = create_dev_settings()
        if reset:
            drop_database(settings.database_url)
        create_database_if_missing(settings.database_url)
        migrate_database(settings)
        if sample_data:
            _seed_database(settings)

    server = DevServerSettings()
    _print_addresses(settings)
    if sample_data:
        _print_sample_logins()
    uvicorn.run(
        "dev.app:create_dev_app",
        factory=True,
        host=server.host,
        port=server.port,
        reload=reload,
        reload_dirs=[str(SERVER_DIRECTORY / name) for name in ("damla", "dev") if reload],
        log_level="warning",
        **UVICORN_OPTIONS,
    )


def _seed_database(settings: Settings) -> None:
    gateways = create_fake_gateways(
        settings, storage=DiskStorageGateway(settings.storage_directory)
    )
    with (
        closing(gateways.jobs),
        open_database_engine(settings) as engine,
        create_session_factory(engine, gateways)() as session,
    ):
        seed_sample_data(session, datetime.now(UTC))
        session.commit()


def _print_addresses(settings: Settings) -> None:
    typer.echo(f"Preview        {settings.app_link_base}")
    typer.echo(f"Panel          {settings.panel_url}/")
    typer.echo(f"API            {settings.public_url}")
    typer.echo(f"API reference  {settings.public_url}/docs")


def _print_sample_logins() -> None:
    typer.echo("Test logins (each sign-in code is printed here):")
    for login in SAMPLE_LOGINS:
        typer.echo(f"  {login.email:<20}{login.role}")


if __name__ == "__main__":
    typer.run(run_dev_server)
