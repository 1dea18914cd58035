"""Turns a file into grids of cells: one per XLSX sheet, or one per possible CSV delimiter."""

import csv
import warnings
from collections.abc import Iterator
from contextlib import contextmanager
from decimal import Decimal
from io import BytesIO, StringIO
from zipfile import ZipFile

from openpyxl import load_workbook
from openpyxl.worksheet.worksheet import Worksheet

from damla.core.tables.problems import ImportCause, ImportProblem, InvalidImportError

ZIP_SIGNATURE = b"PK\x03\x04"
CSV_DELIMITERS = ",;\t|"
MAX_UNCOMPRESSED_BYTES = 100 * 1024 * 1024
MAX_SHEET_COLUMNS = 200
SPREADSHEET_SIGNIFICANT_DIGITS = 15

# A cell is a trimmed str, a Decimal for an XLSX number, or another XLSX value such as a date.
NumberedRow = tuple[int, list[object]]
Grid = Iterator[NumberedRow]

# openpyxl warns about styles and extensions that it would drop on saving, which we never do.
warnings.filterwarnings("ignore", category=UserWarning, module="openpyxl")


def is_workbook(content: bytes) -> bool:
    return content.startswith(ZIP_SIGNATURE)


def open_grids(content: bytes) -> list[Grid]:
    if is_workbook(content):
        return _open_workbook(content)
    try:
        text = content.decode("utf-8-sig")
    except UnicodeDecodeError as error:
        raise InvalidImportError(ImportProblem(cause=ImportCause.NOT_UTF8)) from error
    lines = StringIO(text, newline="").readlines()
    return [_read_csv_rows(lines, delimiter) for delimiter in CSV_DELIMITERS]


def _read_csv_rows(lines: list[str], delimiter: str) -> Grid:
    row_number = 0
    reader = csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=True)
    try:
        for row_number, cells in enumerate(reader, start=1):
            yield row_number, [cell.strip() for cell in cells]
    except csv.Error as error:
        problem = ImportProblem(cause=ImportCause.MALFORMED_QUOTES, row=row_number + 1)
        raise InvalidImportError(problem) from error


@contextmanager
def _convert_workbook_errors() -> Iterator[None]:
    """openpyxl has no exception type of its own: a corrupt part raises what its parser does."""
    try:
        yield
    except Exception as error:
        raise InvalidImportError(ImportProblem(cause=ImportCause.UNREADABLE_WORKBOOK)) from error


def _open_workbook(content: bytes) -> list[Grid]:
    with _convert_workbook_errors(), ZipFile(BytesIO(content)) as archive:
        uncompressed_bytes = sum(member.file_size for member in archive.infolist())
    if uncompressed_bytes > MAX_UNCOMPRESSED_BYTES:
        raise InvalidImportError(ImportProblem(cause=ImportCause.WORKBOOK_TOO_LARGE))
    with _convert_workbook_errors():
        sheets = load_workbook(BytesIO(content), read_only=True, data_only=True).worksheets
    return [_read_sheet_rows(sheet) for sheet in sheets if sheet.sheet_state == "visible"]


def _read_sheet_rows(sheet: Worksheet) -> Grid:
    with _convert_workbook_errors():
        # Some writers declare a smaller range than they fill, which would truncate the rows.
        sheet.reset_dimensions()  # type: ignore[attr-defined]
        for row_number, row in enumerate(sheet.iter_rows(), start=1):
            cells = row[:MAX_SHEET_COLUMNS]
            yield row_number, [_convert_value(cell.value, cell.number_format) for cell in cells]


def _convert_value(value: object, number_format: str) -> object:
    if value is None or isinstance(value, str | bool):
        return "" if value is None else str(value).strip()
    if not isinstance(value, int | float):
        return value
    number = Decimal(f"{value:.{SPREADSHEET_SIGNIFICANT_DIGITS}g}")
    if number_format.endswith("0%"):
        return f"{number:.2%}"
    if set(number_format) == {"0"} and len(number_format) > len(str(value)):
        return str(value).zfill(len(number_format))
    return number
