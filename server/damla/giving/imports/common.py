"""What the product import and the report import share."""

import unicodedata
from collections.abc import Callable
from functools import cache
from typing import TypeVar

from babel.numbers import get_currency_symbol

from damla.core.languages import Language
from damla.core.tables.problems import ImportCause, InvalidImportError
from damla.core.tables.table import Column, TableRow
from damla.giving.manage_schemas import ImportPreview
from damla.giving.schemas import CURRENCY_CODES

PREVIEW_ROW_COUNT = 10
# Abbreviations in everyday use that CLDR does not list as symbols.
CURRENCY_ABBREVIATIONS = {"TRY": "TL"}

CURRENCY = Column(
    "Currency", ("currency code", "para birimi", "döviz", "العملة"), is_required=False
)

ResultT = TypeVar("ResultT")


@cache
def list_currency_units(currency: str) -> frozenset[str]:
    """Return the case-folded code and symbols of `currency` in the app's languages."""
    symbols = {get_currency_symbol(currency, language.value) for language in Language}
    units = {currency, CURRENCY_ABBREVIATIONS.get(currency, currency), *symbols}
    return frozenset(unit.casefold() for unit in units)


def read_currency(row: TableRow, default_currency: str) -> str:
    text = unicodedata.normalize("NFKC", str(row.get_cell(CURRENCY))).rstrip(".")
    if not text or text.casefold() in list_currency_units(default_currency):
        return default_currency
    if text.upper() not in CURRENCY_CODES:
        raise row.build_error(CURRENCY, ImportCause.CURRENCY_MISMATCH)
    return text.upper()


def build_preview(simulate_import: Callable[[], ResultT]) -> ImportPreview[ResultT]:
    try:
        return ImportPreview(result=simulate_import(), problems=[])
    except InvalidImportError as error:
        return ImportPreview(result=None, problems=error.problems)
