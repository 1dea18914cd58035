"""Keyset pagination: the cursor holds the sort keys of the previous page's last row."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Callable, Mapping, Sequence
from dataclasses import dataclass
from functools import cache, cached_property
from typing import Annotated, Any, Generic, TypeVar

from fastapi import Depends, Query
from pydantic import TypeAdapter
from sqlalchemy import (
    Connection,
    Integer,
    Label,
    Row,
    Select,
    SQLColumnExpression,
    bindparam,
    tuple_,
)
from sqlalchemy.exc import DataError
from sqlalchemy.orm import Session

from damla.core.errors import FieldReason, InvalidFieldError
from damla.core.schemas import ApiModel

DEFAULT_PAGE_SIZE = 20
MAX_PAGE_SIZE = 100
MAX_CURSOR_LENGTH = 2000

ItemT = TypeVar("ItemT")
AnyRow = Row[*tuple[Any, ...]]
AnySelect = Select[*tuple[Any, ...]]


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


@dataclass(frozen=True)
class PageParams:
    cursor: str | None = None
    limit: int = DEFAULT_PAGE_SIZE


async def provide_page_params(
    cursor: Annotated[str | None, Query(max_length=MAX_CURSOR_LENGTH)] = None,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE,
) -> PageParams:
    return PageParams(cursor, limit)


PageParamsDep = Annotated[PageParams, Depends(provide_page_params)]


class InvalidCursorError(InvalidFieldError):
    def __init__(self) -> None:
        super().__init__("cursor", FieldReason.INVALID, "cursor is not a nextCursor of this list")


class KeysetQuery:
    """Pages through `statement` in the order of `sort_keys`, which are non-null and jointly unique.

    A hot route builds one at import time, with a `bindparam` for each value that varies.
    """

    def __init__(
        self, statement: AnySelect, *sort_keys: SQLColumnExpression[Any], descending: bool = False
    ) -> None:
        labels: list[Label[Any]] = [
            key.label(f"sort_key_{index}") for index, key in enumerate(sort_keys)
        ]
        self._cursor_parameters = [
            bindparam(f"cursor_{label.name}", type_=label.type) for label in labels
        ]
        key_types: list[type] = [label.type.python_type for label in labels]
        self._cursor_adapter = _create_tuple_adapter(*key_types)
        self._first_page_statement = (
            statement.add_columns(*labels)
            .order_by(*(key.desc() if descending else key for key in sort_keys))
            .limit(bindparam("row_limit", type_=Integer))
        )
        self._sort_keys = sort_keys
        self._is_descending = descending

    @cached_property
    def _next_page_statement(self) -> AnySelect:
        row_keys, cursor_keys = tuple_(*self._sort_keys), tuple_(*self._cursor_parameters)
        return self._first_page_statement.where(
            row_keys < cursor_keys if self._is_descending else row_keys > cursor_keys
        )

    def fetch_page(
        self,
        session: Session | Connection,
        page: PageParams,
        convert_row: Callable[[AnyRow], ItemT],
        parameters: Mapping[str, object] | None = None,
    ) -> Page[ItemT]:
        """`convert_row` receives the statement's own columns, followed by the sort keys."""
        # One extra row shows whether another page follows.
        all_parameters = {**(parameters or {}), "row_limit": page.limit + 1}
        rows = self._fetch_rows(session, page.cursor, all_parameters)
        has_next_page = len(rows) > page.limit
        return Page(
            items=[convert_row(row) for row in rows[: page.limit]],
            next_cursor=self._encode_cursor(rows[page.limit - 1]) if has_next_page else None,
        )

    def _fetch_rows(
        self, session: Session | Connection, cursor: str | None, parameters: dict[str, object]
    ) -> Sequence[AnyRow]:
        if not cursor:
            return session.execute(self._first_page_statement, parameters).all()
        cursor_parameters = self._decode_cursor(cursor)
        try:
            return session.execute(self._next_page_statement, parameters | cursor_parameters).all()
        except DataError as error:
            raise InvalidCursorError from error

    def _encode_cursor(self, row: AnyRow) -> str:
        sort_values = tuple(row[-len(self._cursor_parameters) :])
        return urlsafe_b64encode(self._cursor_adapter.dump_json(sort_values)).decode()

    def _decode_cursor(self, cursor: str) -> dict[str, object]:
        try:
            sort_values = self._cursor_adapter.validate_json(urlsafe_b64decode(cursor))
        except ValueError as error:
            raise InvalidCursorError from error
        names = (parameter.key for parameter in self._cursor_parameters)
        return dict(zip(names, sort_values, strict=True))


@cache
def _create_tuple_adapter(*item_types: type) -> TypeAdapter[tuple[object, ...]]:
    return TypeAdapter(tuple[item_types])  # type: ignore[valid-type]
