"""A create request may carry a client-generated id, which makes a retry after a timeout safe."""

from collections.abc import Mapping
from typing import TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import Session

from damla.core.database import Base
from damla.core.errors import ConflictError
from damla.core.transactions import acquire_transaction_lock

ModelT = TypeVar("ModelT", bound=Base)


class AlreadyCreatedError(ConflictError):
    code = "already_created"


def find_previously_created(
    session: Session, model: type[ModelT], row_id: UUID | None, is_own_row: ColumnElement[bool]
) -> ModelT | None:
    """Return the row that an earlier attempt created with `row_id`, or None for a first attempt.

    Raises ConflictError if `row_id` belongs to a row for which `is_own_row` is false.
    """
    if row_id is None:
        return None
    # A retry can arrive while the first attempt is still uncommitted.
    acquire_transaction_lock(session, f"create:{row_id}")
    row = session.execute(select(model, is_own_row).filter_by(id=row_id)).one_or_none()
    if row is None:
        return None
    instance, is_own = row
    if not is_own:
        raise ConflictError(f"{model.__name__} id {row_id} is already in use")
    return instance


def validate_same_values(row: Base, retried_values: Mapping[str, object]) -> None:
    """Refuse a retry that corrects an attribute of `row`: answering with `row` would drop it."""
    names = [name for name, value in retried_values.items() if getattr(row, name) != value]
    if names:
        raise AlreadyCreatedError(
            f"An earlier attempt created this {type(row).__name__} with another {', '.join(names)}"
        )
