from datetime import UTC, datetime
from decimal import ROUND_HALF_UP, Decimal

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from sqlalchemy import func, select

from damla.core.pagination import PageParams
from damla.giving.manage_queries import fetch_balances
from damla.giving.manage_schemas import PayoutCreate
from damla.giving.models import Brand, Donation, LedgerEntry, Payout
from damla.giving.payouts import confirm_payout, create_payout
from damla.giving.reports import record_reports
from damla.giving.schemas import SaleReport

NOW = datetime(2030, 1, 1, tzinfo=UTC)
PAYOUT_STEP = "payout"

report_fields = st.fixed_dictionaries(
    {
        "order_id": st.sampled_from("ABC"),
        "status": st.sampled_from(["sold", "sold", "sold", "returned"]),
        "commission": st.decimals(min_value=0, max_value=500, places=2),
    }
)
# Each example rolls its transaction back, so examples can share the fixtures.
property_settings = settings(
    max_examples=30, suppress_health_check=[HealthCheck.function_scoped_fixture]
)


@pytest.fixture
def run_steps(session, ngo, brand, click_id):
    """Discard the previous example's changes, apply the steps, and return the amount owed."""

    def run(steps):
        session.rollback()
        brand_row = session.get_one(Brand, brand.id)
        for step in steps:
            if step == PAYOUT_STEP:
                pay_positive_balance(session, brand_row, ngo.organisation)
            else:
                report = SaleReport(click_id=click_id, currency="TRY", **step)
                assert not record_reports(session, brand_row, [report], NOW).errors_by_index
        return sum(item.amount for item in fetch_balances(session, brand_row, PageParams()).items)

    return run


def pay_positive_balance(session, brand, ngo):
    for balance in fetch_balances(session, brand, PageParams()).items:
        if balance.amount > 0:
            body = PayoutCreate(**dict(balance), bank_reference="EFT-1")
            confirm_payout(session, ngo, create_payout(session, brand, body, NOW).id, NOW)


def calculate_expected_amounts(reports):
    """Half of each order's lowest commission, where a return counts as 0."""
    commissions = {}
    for report in reports:
        commission = report["commission"] if report["status"] == "sold" else Decimal(0)
        commissions.setdefault(report["order_id"], []).append(commission)
    return {
        order_id: (min(values) / 2).quantize(Decimal("0.01"), ROUND_HALF_UP)
        for order_id, values in commissions.items()
    }


@property_settings
@given(reports=st.lists(report_fields, min_size=1, max_size=5), data=st.data())
def test_duplicated_and_reordered_reports_end_in_same_totals(session, run_steps, reports, data):
    duplicates = data.draw(st.lists(st.sampled_from(reports), max_size=3))
    expected_amounts = calculate_expected_amounts(reports)

    owed_amount = run_steps(data.draw(st.permutations(reports + duplicates)))

    assert (
        dict(session.execute(select(Donation.order_id, Donation.amount)).all()) == expected_amounts
    )
    assert owed_amount == sum(expected_amounts.values())


@property_settings
@given(steps=st.lists(report_fields | st.just(PAYOUT_STEP), min_size=4, max_size=10))
def test_payouts_sum_to_their_donations_and_adjustments(session, run_steps, steps):
    expected_amounts = calculate_expected_amounts(step for step in steps if step != PAYOUT_STEP)

    owed_amount = run_steps(steps)

    payouts = session.scalars(select(Payout)).all()
    for payout in payouts:
        entry_sum = select(func.sum(LedgerEntry.amount)).where(LedgerEntry.payout_id == payout.id)
        assert payout.amount == session.scalar(entry_sum)
    assert sum(payout.amount for payout in payouts) + owed_amount == sum(expected_amounts.values())
