"""Numbers as people write them: `1.234,50 TL`, `1,234.50`, `%4,5` or `١٢٫٥`."""

import re
import unicodedata
from collections.abc import Collection, Iterable
from dataclasses import dataclass
from decimal import ROUND_HALF_UP, Decimal

from damla.core.search import normalize_digits
from damla.core.tables.problems import ImportCause, InvalidCellError

ARABIC_DECIMAL_SEPARATOR = "\N{ARABIC DECIMAL SEPARATOR}"
GROUP_ONLY_SEPARATORS = " '’\N{ARABIC THOUSANDS SEPARATOR}"
NEGATIVE_MARKS = frozenset("-−–(")
UNIT_PADDING = " +\N{LEFT-TO-RIGHT MARK}\N{RIGHT-TO-LEFT MARK}\N{ARABIC LETTER MARK}"
MAX_NUMBER_LENGTH = 40
DIGITS_PATTERN = re.compile(r"(?:(?<!\w)[.,])?\d(?:.*\d)?")
EXPONENT_PATTERN = re.compile(r"\d([.,]\d{1,20})?E[+-]\d{1,2}", re.IGNORECASE)


def _compile_number_pattern(decimal_separator: str, group_separator: str) -> re.Pattern[str]:
    group = f"[{group_separator}{GROUP_ONLY_SEPARATORS}]"
    decimal = f"[{decimal_separator}{ARABIC_DECIMAL_SEPARATOR}]"
    return re.compile(rf"(\d*|[1-9]\d{{0,2}}(?:{group}\d{{3}})+)(?:{decimal}(\d+))?")


PATTERNS_BY_DECIMAL_SEPARATOR = {
    ".": _compile_number_pattern(".", ","),
    ",": _compile_number_pattern(",", "."),
}


@dataclass(frozen=True)
class NumberRules:
    maximum: Decimal
    decimal_places: int
    # The case-folded symbols that may precede or follow the digits.
    units: Collection[str] = ()


def detect_decimal_separator(cells: Iterable[object]) -> str | None:
    """Return the separator on which all unambiguous `cells` agree, or None."""
    separators: set[str] = set()
    for cell in cells:
        if isinstance(cell, str):
            digits, _units = _split_units(cell)
            interpretations = _interpret_digits(digits)
            if len(interpretations) == 1:
                separators.update(interpretations)
    return separators.pop() if len(separators) == 1 else None


def parse_number(cell: object, rules: NumberRules, decimal_separator: str | None) -> Decimal:
    """Parse a non-negative number. `decimal_separator` resolves a value such as `1.234`."""
    if isinstance(cell, Decimal):
        number = cell
    elif isinstance(cell, str):
        number = _parse_text(cell, rules, decimal_separator)
    else:
        raise InvalidCellError(ImportCause.INVALID_VALUE)
    if number < 0:
        raise InvalidCellError(ImportCause.NEGATIVE_NUMBER)
    if number > rules.maximum:
        raise InvalidCellError(ImportCause.NUMBER_TOO_LARGE)
    rounded = number.quantize(Decimal(1).scaleb(-rules.decimal_places), ROUND_HALF_UP)
    # A formula's result has hidden decimals, whereas typed ones may be a misplaced separator.
    if isinstance(cell, str) and rounded != number:
        raise InvalidCellError(ImportCause.TOO_MANY_DECIMALS)
    return rounded


def _parse_text(text: str, rules: NumberRules, decimal_separator: str | None) -> Decimal:
    if EXPONENT_PATTERN.fullmatch(text):
        return _parse_exponent_notation(text)
    digits, units = _split_units(text)
    interpretations = _interpret_digits(digits)
    if not interpretations:
        raise InvalidCellError(ImportCause.INVALID_NUMBER)
    if NEGATIVE_MARKS.intersection("".join(units)):
        raise InvalidCellError(ImportCause.NEGATIVE_NUMBER)
    if any(unit and unit not in rules.units for unit in units):
        raise InvalidCellError(ImportCause.UNEXPECTED_UNIT)
    numbers = set(interpretations.values())
    if len(numbers) == 1:
        return numbers.pop()
    if decimal_separator is None:
        raise InvalidCellError(ImportCause.AMBIGUOUS_NUMBER)
    return interpretations[decimal_separator]


def _parse_exponent_notation(text: str) -> Decimal:
    number = Decimal(text.replace(",", "."))
    # `1.23E+05` has fewer digits than its integer part needs, so the rest were lost.
    if len(number.as_tuple().digits) <= number.adjusted():
        raise InvalidCellError(ImportCause.ROUNDED_VALUE)
    return number


def _split_units(text: str) -> tuple[str, list[str]]:
    """Return the digits with their separators, and the texts before and after them."""
    text = normalize_digits(unicodedata.normalize("NFKC", text))
    match = DIGITS_PATTERN.search(text) if len(text) <= MAX_NUMBER_LENGTH else None
    if match is None:
        return "", []
    units = (text[: match.start()], text[match.end() :])
    return match[0], [unit.strip(UNIT_PADDING).casefold() for unit in units]


def _interpret_digits(digits: str) -> dict[str, Decimal]:
    """Return the value of `digits` for each decimal separator with which it is well formed."""
    return {
        separator: Decimal(f"0{''.join(filter(str.isdigit, match[1]))}.{match[2] or ''}")
        for separator, pattern in PATTERNS_BY_DECIMAL_SEPARATOR.items()
        if digits and (match := pattern.fullmatch(digits))
    }
