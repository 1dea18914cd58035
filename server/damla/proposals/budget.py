import re
from collections.abc import Iterable
from decimal import ROUND_DOWN, Decimal

from damla.core.search import normalize_digits
from damla.giving.money import MAX_AMOUNT, round_money
from damla.proposals.content import ProposalContent
from damla.proposals.schemas import BudgetTotals

# At most two decimals, because `1,000` could mean either one or a thousand.
NUMBER_PATTERN = re.compile(r"([0-9]+)(?:[.,\N{ARABIC DECIMAL SEPARATOR}]([0-9]{0,2}))?")
PERCENTAGE_STEP = Decimal("0.1")


def parse_number(text: str) -> Decimal | None:
    match = NUMBER_PATTERN.fullmatch(normalize_digits(text).strip())
    number = Decimal(f"{match[1]}.{match[2] or ''}") if match else None
    return number if number is not None and number <= MAX_AMOUNT else None


def calculate_budget(content: ProposalContent) -> BudgetTotals:
    """Each row is rounded once, so the printed rows add up to the printed totals."""
    currency = content.currency
    costs = {
        str(row.id): _calculate_amount(row.quantity, row.unit_cost, currency)
        for row in content.costs
    }
    contributions = {
        str(row.id): _calculate_amount("1", row.amount, currency) for row in content.co_funding
    }
    total_cost, co_funding = _sum_amounts(costs.values()), _sum_amounts(contributions.values())
    co_funding_pct = co_funding * 100 / total_cost if total_cost else Decimal(0)
    return BudgetTotals(
        row_amounts=costs | contributions,
        total_cost=total_cost,
        co_funding=co_funding,
        co_funding_pct=co_funding_pct.quantize(PERCENTAGE_STEP, ROUND_DOWN),
        requested_amount=total_cost - co_funding,
    )


def _calculate_amount(quantity_text: str, unit_cost_text: str, currency: str) -> Decimal | None:
    quantity, unit_cost = parse_number(quantity_text), parse_number(unit_cost_text)
    if quantity is None or unit_cost is None or quantity * unit_cost > MAX_AMOUNT:
        return None
    return round_money(quantity * unit_cost, currency)


def _sum_amounts(amounts: Iterable[Decimal | None]) -> Decimal:
    return sum((amount for amount in amounts if amount), Decimal(0))
