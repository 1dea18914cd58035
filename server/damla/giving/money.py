from decimal import ROUND_HALF_UP, Decimal

from babel.numbers import get_currency_precision

MAX_AMOUNT = Decimal(10**12)
MAX_PERCENTAGE = Decimal(100)
PERCENTAGE_DECIMAL_PLACES = 2
COMMISSION_DECIMAL_PLACES = 6


def round_money(amount: Decimal, currency: str) -> Decimal:
    """Round half up to the minor unit of `currency`."""
    return amount.quantize(Decimal(1).scaleb(-get_currency_precision(currency)), ROUND_HALF_UP)


def calculate_share(amount: Decimal, percentage: Decimal, currency: str) -> Decimal:
    return round_money(amount * percentage / 100, currency)
