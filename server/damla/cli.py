"""The `damla` command."""

import sys
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import UTC, datetime
from typing import Annotated, Any

import typer
import uvicorn
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import Session

from damla.accounts.suspensions import delete_retained_suspension
from damla.accounts.users import get_or_create_user, normalize_email
from damla.cities.loading import load_cities
from damla.core.database import open_database_engine
from damla.core.logs import JsonFormatter, configure_logging
from damla.core.migrations import apply_migrations
from damla.core.settings import DatabaseSettings, describe_invalid_settings, load_settings

UVICORN_OPTIONS: dict[str, Any] = {
    # uvicorn's access log holds whole URLs; RequestLogMiddleware replaces it.
    "access_log": False,
    "server_header": False,
    # Below the 30 seconds after which process managers commonly send SIGKILL.
    "timeout_graceful_shutdown": 25,
    # Above a proxy's usual 60 seconds, so that it never reuses a connection that is closing.
    "timeout_keep_alive": 75,
    # Compression would cost each open socket several times its other memory.
    "ws_per_message_deflate": False,
    # A client sends nothing but its session token.
    "ws_max_size": 4096,
}

app = typer.Typer(
    help="Run and administer the Damla server. Settings come from environment variables.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)


@contextmanager
def exit_on_setup_error() -> Iterator[None]:
    """Report a bad setting or an unreachable database in one line, instead of a traceback."""
    try:
        yield
    except ValidationError as error:
        sys.exit(describe_invalid_settings(error))
    except OperationalError as error:
        reason = str(error.orig).splitlines()[0]
        sys.exit(f"Cannot use PostgreSQL. Start it, or correct DATABASE_URL: {reason}")


@contextmanager
def open_transaction() -> Iterator[Session]:
    with (
        exit_on_setup_error(),
        open_database_engine(DatabaseSettings()) as engine,
        Session(engine) as session,
        session.begin(),
    ):
        yield session


def parse_email(text: str) -> str:
    try:
        return normalize_email(text)
    except ValueError as error:
        raise typer.BadParameter(str(error)) from error


EmailArgument = Annotated[str, typer.Argument(callback=parse_email)]


def migrate_database(settings: DatabaseSettings) -> None:
    with open_database_engine(settings) as engine:
        apply_migrations(engine)
        with Session(engine) as session, session.begin():
            load_cities(session)


@app.command()
def migrate() -> None:
    """Bring the schema and the table of cities up to date."""
    with exit_on_setup_error():
        migrate_database(DatabaseSettings())
    typer.echo("The database is up to date.")


@app.command()
def create_admin(email: EmailArgument) -> None:
    """Make EMAIL an administrator, creating the account if needed."""
    with open_transaction() as session:
        get_or_create_user(session, email, datetime.now(UTC)).is_admin = True
    typer.echo(f"{email} is an administrator, and signs in by e-mail.")


@app.command()
def reinstate(email: EmailArgument) -> None:
    """Let EMAIL register again, after its account was suspended and then deleted."""
    with open_transaction() as session:
        if not delete_retained_suspension(session, email, load_settings().secret_key):
            sys.exit(f"No suspension is retained for {email}.")
    typer.echo(f"{email} can register again.")


@app.command()
def serve(
    host: str = "127.0.0.1",
    port: Annotated[int, typer.Option(envvar="PORT")] = 8000,
    workers: Annotated[int, typer.Option(min=1)] = 1,
) -> None:
    """Serve the API and the website."""
    # uvicorn would otherwise report an invalid setting once for each worker process.
    load_settings()
    configure_logging(JsonFormatter())
    uvicorn.run(
        "damla.main:app", host=host, port=port, workers=workers, log_config=None, **UVICORN_OPTIONS
    )


if __name__ == "__main__":
    app()
