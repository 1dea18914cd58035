"""Autogenerate sees a model once a router in damla/routers.py imports it."""

from typing import Literal

from alembic import context
from alembic.autogenerate.api import AutogenContext
from sqlalchemy import Enum

import damla.routers  # noqa: F401
from damla.core.database import Base, create_database_engine
from damla.core.settings import DatabaseSettings


def render_enum_as_string(
    kind: str, item: object, _context: AutogenContext
) -> str | Literal[False]:
    """Keep the members out of migrations, since an enum column is a plain varchar."""
    if kind == "type" and isinstance(item, Enum):
        return f"sa.String(length={item.length})"
    return False


engine = context.config.attributes.get("engine") or create_database_engine(DatabaseSettings())

with engine.begin() as connection:
    context.configure(connection, target_metadata=Base.metadata, render_item=render_enum_as_string)
    context.run_migrations()
