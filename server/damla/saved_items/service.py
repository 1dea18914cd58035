from uuid import UUID

from sqlalchemy import Exists, SQLColumnExpression, delete, exists, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from damla.core.errors import NotFoundError
from damla.saved_items.models import SavedItem, SavedItemType

_id_columns: dict[SavedItemType, SQLColumnExpression[UUID]] = {}


def register_saved_item_type(
    item_type: SavedItemType, id_column: SQLColumnExpression[UUID]
) -> None:
    """Make a model saveable. Its domain calls this on import, since this one cannot import it."""
    _id_columns[item_type] = id_column


def add_saved_item(
    session: Session, user_id: UUID, item_type: SavedItemType, item_id: UUID
) -> None:
    id_column = _id_columns.get(item_type)
    if id_column is None or not session.scalar(select(exists().where(id_column == item_id))):
        raise NotFoundError(f"No {item_type} has id={item_id}")
    session.execute(
        insert(SavedItem)
        .values(user_id=user_id, item_type=item_type, item_id=item_id)
        .on_conflict_do_nothing()
    )


def remove_saved_item(
    session: Session, user_id: UUID, item_type: SavedItemType, item_id: UUID
) -> None:
    session.execute(
        delete(SavedItem).filter_by(user_id=user_id, item_type=item_type, item_id=item_id)
    )


def build_is_saved_condition(
    user_id: UUID | SQLColumnExpression[UUID],
    item_type: SavedItemType,
    id_column: SQLColumnExpression[UUID],
) -> Exists:
    """Return a correlated EXISTS, for use as a column or a filter of a feed over `id_column`."""
    return exists().where(
        SavedItem.user_id == user_id,
        SavedItem.item_type == item_type,
        SavedItem.item_id == id_column,
    )
