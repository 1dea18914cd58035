from decimal import Decimal

import pytest

from damla.proposals.budget import parse_number
from tests.proposals.factories import build_cost, build_row


@pytest.mark.parametrize("text", ["12.5", " 12,50 ", "١٢٫٥", "۱۲.۵"])
def test_number_is_parsed_in_any_notation(text):
    assert parse_number(text) == Decimal("12.5")


@pytest.mark.parametrize("text", ["", "1,000", "1.000,50", "-5", "1e3", "NaN", "9" * 20])
def test_ambiguous_or_invalid_number_is_not_parsed(text):
    assert parse_number(text) is None


def test_totals_are_exact_sums_of_rows_rounded_half_up(editor):
    costs = [build_cost("0.10", quantity="3"), build_cost("2.01", quantity="0.5")]

    budget = editor.save_changes(costs=costs, coFunding=[build_row(amount="0.20")])["budget"]

    assert [budget["rowAmounts"][cost["id"]] for cost in costs] == ["0.30", "1.01"]
    assert (budget["totalCost"], budget["requestedAmount"]) == ("1.31", "1.11")
    assert budget["coFundingPct"] == "15.2"
