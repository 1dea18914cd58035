"""Typed access to the cells of an imported file. Every refusal names its row and column."""

import re
import unicodedata
from collections.abc import Callable
from dataclasses import dataclass, field
from decimal import Decimal
from typing import TypeVar

from openpyxl.cell.cell import ERROR_CODES

from damla.core.tables.numbers import (
    EXPONENT_PATTERN,
    NumberRules,
    detect_decimal_separator,
    parse_number,
)
from damla.core.tables.problems import (
    ImportCause,
    ImportProblem,
    InvalidCellError,
    InvalidImportError,
)
from damla.core.tables.sources import NumberedRow

MAX_REPORTED_PROBLEMS = 20
MAX_REPORTED_VALUE_LENGTH = 60
CONTROL_CHARACTER_PATTERN = re.compile(r"[\x00-\x1f\x7f]")

RecordT = TypeVar("RecordT")


@dataclass(frozen=True, eq=False)
class Column:
    """A header matches `name` or an alias, ignoring case, accents, spaces and punctuation."""

    name: str
    aliases: tuple[str, ...] = ()
    is_required: bool = True


@dataclass
class Table:
    headers: list[str]
    column_indexes: dict[Column, int]
    rows: list[NumberedRow]
    _decimal_separators: dict[Column, str | None] = field(default_factory=dict)

    def list_ignored_headers(self) -> list[str]:
        indexes = self.column_indexes.values()
        return [text for index, text in enumerate(self.headers) if text and index not in indexes]

    def get_row(self, index: int) -> "TableRow":
        return TableRow(self, *self.rows[index])

    def get_decimal_separator(self, column: Column) -> str | None:
        if column not in self._decimal_separators:
            cells = {TableRow(self, *row).get_cell(column) for row in self.rows}
            self._decimal_separators[column] = detect_decimal_separator(cells)
        return self._decimal_separators[column]

    def parse_rows(self, parse_row: Callable[["TableRow"], RecordT]) -> list[RecordT]:
        """Return a record per row, or raise InvalidImportError with the first problems."""
        records = []
        problems: list[ImportProblem] = []
        for row in self.rows:
            try:
                records.append(parse_row(TableRow(self, *row)))
            except InvalidImportError as error:
                problems.extend(error.problems)
                if len(problems) >= MAX_REPORTED_PROBLEMS:
                    break
        if problems:
            raise InvalidImportError(*problems)
        return records


@dataclass(slots=True)
class TableRow:
    table: Table
    number: int
    cells: list[object]

    def get_cell(self, column: Column) -> object:
        index = self.table.column_indexes.get(column)
        return self.cells[index] if index is not None and index < len(self.cells) else ""

    def has_value(self, column: Column) -> bool:
        return self.get_cell(column) != ""

    def read_text(self, column: Column, max_length: int) -> str:
        """Return the cell as one line of text."""
        cell = self._require_cell(column)
        text = " ".join(unicodedata.normalize("NFC", str(cell)).split())
        if not isinstance(cell, str | Decimal) or CONTROL_CHARACTER_PATTERN.search(text):
            raise self.build_error(column, ImportCause.INVALID_VALUE)
        if len(text) > max_length:
            raise self.build_error(column, ImportCause.TEXT_TOO_LONG)
        return text

    def read_identifier(self, column: Column, max_length: int) -> str:
        """Refuse a long numeric id that a spreadsheet has turned into `1.23457E+15`."""
        text = self.read_text(column, max_length)
        if EXPONENT_PATTERN.fullmatch(text):
            raise self.build_error(column, ImportCause.ROUNDED_VALUE)
        return text

    def read_number(self, column: Column, rules: NumberRules) -> Decimal:
        cell = self._require_cell(column)
        try:
            return parse_number(cell, rules, self.table.get_decimal_separator(column))
        except InvalidCellError as error:
            raise self.build_error(column, error.cause) from error

    def build_problem(self, column: Column, cause: ImportCause) -> ImportProblem:
        index = self.table.column_indexes.get(column)
        return ImportProblem(
            cause=cause,
            row=self.number,
            column=column.name if index is None else self.table.headers[index],
            value=str(self.get_cell(column))[:MAX_REPORTED_VALUE_LENGTH] or None,
        )

    def build_error(self, column: Column, cause: ImportCause) -> InvalidImportError:
        return InvalidImportError(self.build_problem(column, cause))

    def _require_cell(self, column: Column) -> object:
        cell = self.get_cell(column)
        if cell == "":
            raise self.build_error(column, ImportCause.MISSING_VALUE)
        if cell in ERROR_CODES:
            raise self.build_error(column, ImportCause.INVALID_VALUE)
        return cell
