from decimal import Decimal

from babel import numbers

from damla.core.languages import Language


def format_amount(amount: Decimal, currency: str, language: Language) -> str:
    """Return `amount` with at least the decimals of `currency`, and without its symbol."""
    pattern = "#,##0." + "0" * numbers.get_currency_precision(currency) + "##"
    return numbers.format_decimal(amount, pattern, locale=language)
