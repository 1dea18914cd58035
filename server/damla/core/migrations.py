from pathlib import Path

from alembic import command
from alembic.config import Config
from sqlalchemy import Engine

# Beside the damla package, both in the repository and in the installed wheel.
MIGRATIONS_DIRECTORY = Path(__file__).parents[2] / "migrations"


def apply_migrations(engine: Engine) -> None:
    config = Config(attributes={"engine": engine})
    config.set_main_option("script_location", str(MIGRATIONS_DIRECTORY).replace("%", "%%"))
    command.upgrade(config, "head")
