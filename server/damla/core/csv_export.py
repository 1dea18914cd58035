"""CSV downloads that open correctly in Excel, and in which a user's text stays text."""

import csv
import io
from collections.abc import Iterable, Sequence
from datetime import date, datetime
from decimal import Decimal

from babel.numbers import get_decimal_symbol
from fastapi import Response

from damla.core.downloads import build_download_headers
from damla.core.languages import Language

FORMULA_PREFIXES = ("=", "+", "-", "@")

CsvCell = str | int | Decimal | date | datetime | None
CsvRow = Sequence[CsvCell]


class CsvResponse(Response):
    media_type = "text/csv"


def build_csv_response(file_name: str, rows: Iterable[CsvRow], language: Language) -> CsvResponse:
    """`rows` starts with the header. `file_name` is ASCII, and holds no user text."""
    return CsvResponse(encode_csv(rows, language), headers=build_download_headers(file_name))


def encode_csv(rows: Iterable[CsvRow], language: Language) -> bytes:
    """Excel needs the BOM to read UTF-8, and splits on semicolons where decimals use a comma."""
    has_decimal_comma = get_decimal_symbol(language) == ","
    output = io.StringIO()
    writer = csv.writer(
        output,
        delimiter=";" if has_decimal_comma else ",",
        # Quotes keep the other delimiter inside a text from starting a cell of its own.
        quoting=csv.QUOTE_ALL,
    )
    writer.writerows([_format_cell(cell, has_decimal_comma) for cell in row] for row in rows)
    return output.getvalue().encode("utf-8-sig")


def _format_cell(cell: CsvCell, has_decimal_comma: bool) -> str:
    if cell is None:
        return ""
    if isinstance(cell, str):
        # A leading tab makes the cell text. Unlike an apostrophe, Excel does not display it.
        return f"\t{cell}" if cell.lstrip().startswith(FORMULA_PREFIXES) else cell
    if isinstance(cell, datetime):
        return f"{cell.date().isoformat()} {cell.time().isoformat('minutes')}"
    if isinstance(cell, Decimal):
        return f"{cell:f}".replace(".", "," if has_decimal_comma else ".")
    return str(cell)
