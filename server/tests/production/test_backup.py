import subprocess

from sqlalchemy import Text, cast, select
from sqlalchemy.orm import Session

from damla.core.database import Base, open_database_engine, parse_database_url
from damla.core.settings import DatabaseSettings
from tests.events.factories import create_event, create_registration
from tests.profile.used_account import create_used_account
from tests.schema import describe_schema


def run_postgres_tool(*command, database_url):
    url = parse_database_url(database_url).set(drivername="postgresql")
    subprocess.run([*command, "--dbname", url.render_as_string(hide_password=False)], check=True)


def read_all_rows(engine):
    with engine.connect() as connection:
        return {
            table.name: set(connection.scalars(select(cast(table.table_valued(), Text))))
            for table in Base.metadata.sorted_tables
        }


def test_backup_restores_a_writable_copy(
    client, session, engine, database_url, empty_database_url, tmp_path
):
    account = create_used_account(client, session)
    dump_path = tmp_path / "damla.dump"

    run_postgres_tool("pg_dump", "--format=custom", "--file", dump_path, database_url=database_url)
    run_postgres_tool(
        "pg_restore",
        "--no-owner",
        "--single-transaction",
        dump_path,
        database_url=empty_database_url,
    )

    with open_database_engine(DatabaseSettings(database_url=empty_database_url)) as restored_engine:
        assert describe_schema(restored_engine) == describe_schema(engine)
        assert read_all_rows(restored_engine) == read_all_rows(engine)
        with Session(restored_engine) as restored_session:
            registration = create_registration(restored_session, create_event(restored_session))
            assert registration.sequence_number > account.waitlisted.sequence_number
