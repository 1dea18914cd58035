from pathlib import Path

from sqlalchemy import Engine

PACKAGED_DIRECTORY = Path(__file__).parents[1] / "migrations"
CHECKOUT_DIRECTORY = Path(__file__).parents[2] / "migrations"
# The wheel holds the migrations inside the damla package; the repository holds them beside it.
MIGRATIONS_DIRECTORY = PACKAGED_DIRECTORY if PACKAGED_DIRECTORY.is_dir() else CHECKOUT_DIRECTORY


def apply_migrations(engine: Engine) -> None:
    # Imported here, because `damla serve` would otherwise hold Alembic's 8 MB in each worker.
    from alembic import command
    from alembic.config import Config

    config = Config(attributes={"engine": engine})
    config.set_main_option("script_location", str(MIGRATIONS_DIRECTORY).replace("%", "%%"))
    command.upgrade(config, "head")
