from collections.abc import Mapping, Sequence

from pydantic_core import to_json
from sqlalchemy import JSON, Text, cast, column, func, literal, select
from sqlalchemy.dialects.postgresql import Insert, insert

from damla.core.database import Base


def build_bulk_insert(model: type[Base], rows: Sequence[Mapping[str, object]]) -> Insert:
    """Return one statement for all `rows`, which have the same keys and must not be empty.

    The rows travel as one JSON parameter, whereas `executemany` runs a statement for each.
    """
    column_names = list(rows[0])
    records = (
        func.json_to_recordset(cast(literal(to_json(rows).decode(), Text), JSON))
        .table_valued(*(column(name, model.__table__.c[name].type) for name in column_names))
        .render_derived(with_types=True)
    )
    return insert(model).from_select(column_names, select(records), include_defaults=False)
