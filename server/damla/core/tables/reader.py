"""Finds the header and the data rows of an imported file."""

from collections.abc import Sequence
from dataclasses import dataclass
from itertools import islice

from damla.core.search import normalize_search_text
from damla.core.tables.problems import ImportCause, ImportProblem, InvalidImportError
from damla.core.tables.sources import Grid, NumberedRow, is_workbook, open_grids
from damla.core.tables.table import Column, Table

MAX_IMPORT_ROWS = 50_000
MAX_HEADER_ROW_NUMBER = 50
TOTAL_LABELS = {"total", "totals", "grandtotal", "sum", "toplam", "geneltoplam", "المجموع"}


@dataclass(frozen=True)
class _HeaderCandidate:
    row_number: int
    cells: list[object]
    missing_columns: list[Column]
    remaining_rows: Grid


def read_table(content: bytes, columns: Sequence[Column]) -> Table:
    """Read a CSV or XLSX file, ignoring the rows above its header and any empty rows."""
    columns_by_label = {
        _normalize_label(label): column
        for column in columns
        for label in (column.name, *column.aliases)
    }
    header = _find_header(open_grids(content), columns_by_label)
    column_indexes: dict[Column, int] = {}
    for index, cell in enumerate(header.cells):
        column = columns_by_label.get(_normalize_label(cell))
        if column and column_indexes.setdefault(column, index) != index:
            raise InvalidImportError(
                ImportProblem(
                    cause=ImportCause.DUPLICATE_COLUMN, row=header.row_number, column=str(cell)
                )
            )
    rows = _read_data_rows(header)
    if not is_workbook(content):
        _validate_row_widths(header, rows)
    _validate_last_row(*rows[-1])
    return Table([str(cell) for cell in header.cells], column_indexes, rows)


def _normalize_label(cell: object) -> str:
    return normalize_search_text(str(cell)).replace(" ", "")


def _find_header(grids: list[Grid], columns_by_label: dict[str, Column]) -> _HeaderCandidate:
    candidates: list[_HeaderCandidate] = []
    errors: list[InvalidImportError] = []
    for grid in grids:
        try:
            for row_number, cells in islice(grid, MAX_HEADER_ROW_NUMBER):
                missing_columns = _list_missing_columns(cells, columns_by_label)
                candidates.append(_HeaderCandidate(row_number, cells, missing_columns, grid))
                if not missing_columns:
                    break
        except InvalidImportError as error:
            # Quotes are malformed for every delimiter except the file's own.
            errors.append(error)
    if not candidates:
        raise errors[0] if errors else InvalidImportError(ImportProblem(cause=ImportCause.NO_ROWS))
    if sum(not candidate.missing_columns for candidate in candidates) > 1:
        raise InvalidImportError(ImportProblem(cause=ImportCause.SEVERAL_SHEETS))
    header = min(candidates, key=lambda candidate: len(candidate.missing_columns))
    if header.missing_columns:
        raise InvalidImportError(
            *(
                ImportProblem(cause=ImportCause.MISSING_COLUMN, column=column.name)
                for column in header.missing_columns
            )
        )
    return header


def _list_missing_columns(cells: list[object], columns_by_label: dict[str, Column]) -> list[Column]:
    found_columns = {columns_by_label.get(_normalize_label(cell)) for cell in cells}
    return [
        column
        for column in dict.fromkeys(columns_by_label.values())
        if column.is_required and column not in found_columns
    ]


def _read_data_rows(header: _HeaderCandidate) -> list[NumberedRow]:
    data_rows = (
        (row_number, cells)
        for row_number, cells in header.remaining_rows
        if _has_value(cells) and cells != header.cells
    )
    rows = list(islice(data_rows, MAX_IMPORT_ROWS + 1))
    if not rows:
        raise InvalidImportError(ImportProblem(cause=ImportCause.NO_ROWS))
    if len(rows) > MAX_IMPORT_ROWS:
        raise InvalidImportError(
            ImportProblem(cause=ImportCause.TOO_MANY_ROWS, value=str(MAX_IMPORT_ROWS))
        )
    return rows


def _has_value(cells: list[object]) -> bool:
    return any(cell != "" for cell in cells)


def _validate_row_widths(header: _HeaderCandidate, rows: list[NumberedRow]) -> None:
    """An unquoted delimiter shifts the cells after it, which would import wrong values."""
    # Empty cells beyond the header are harmless only if every row has them.
    max_width = max(len(header.cells), min(len(cells) for _, cells in rows))
    for row_number, cells in rows:
        if len(cells) > max_width or _has_value(cells[len(header.cells) :]):
            raise InvalidImportError(ImportProblem(cause=ImportCause.EXTRA_CELLS, row=row_number))


def _validate_last_row(row_number: int, cells: list[object]) -> None:
    label = next(str(cell) for cell in cells if cell != "")
    if _normalize_label(label) in TOTAL_LABELS:
        raise InvalidImportError(
            ImportProblem(cause=ImportCause.TOTAL_ROW, row=row_number, value=label)
        )
