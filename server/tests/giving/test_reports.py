from datetime import UTC, datetime

import pytest

from damla.notifications.types import NotificationType
from tests.concurrency import run_concurrently
from tests.giving.factories import create_brand, create_ngo
from tests.recipients import list_notified_user_ids
from tests.responses import get_error


def fetch_status_and_amount(donor):
    donation = donor.fetch_only_donation()
    return donation["status"], donation["amount"]


@pytest.mark.parametrize(
    ("currency", "commission", "expected_amount"),
    [
        ("TRY", "100", "50.00"),
        ("TRY", "0.05", "0.03"),
        ("TRY", "0.0099", "0.00"),
        ("JPY", "101", "51"),
        ("KWD", "1.001", "0.501"),
    ],
)
def test_sale_confirms_share_rounded_half_up_once(
    client, session, donor, currency, commission, expected_amount
):
    brand = create_brand(client, session, currency=currency)

    brand.send_report(donor.create_click(brand), commission=commission, currency=currency)

    assert fetch_status_and_amount(donor) == ("confirmed", expected_amount)


def test_click_fixes_share_and_ngo(client, session, donor, ngo, brand, click_id):
    brand.save_settings(sharePct="10")
    donor.choose_ngo(create_ngo(client, session))

    brand.send_report(click_id)

    assert ngo.list_values("/donations", "amount") == ["50.00"]


def test_sale_sets_payout_due_date(clock, donor, brand, click_id):
    brand.save_settings(payoutTermDays=10)
    clock.set(datetime(2030, 1, 1, tzinfo=UTC))

    brand.send_report(click_id)

    assert donor.fetch_only_donation()["payoutDueAt"] == "2030-01-11T00:00:00Z"


def test_replayed_report_notifies_once(session, donor, brand, click_id):
    outcomes = [brand.send_report(click_id).json()["outcome"] for _ in range(2)]

    assert outcomes == ["confirmed", "unchanged"]
    assert list_notified_user_ids(session, NotificationType.DONATION_CONFIRMED) == [donor.user.id]


def test_concurrent_duplicates_count_once(live_server, brand, click_id):
    brand.client = live_server

    responses = run_concurrently(brand.send_report, [click_id] * 6)

    assert {response.status_code for response in responses} == {200}
    assert brand.list_values("/balances", "amount") == ["50.00"]


def test_second_order_on_click_is_second_donation(donor, brand, click_id):
    brand.send_report(click_id)
    brand.send_report(click_id, orderId="A-2", commission="20")

    assert sorted(donor.list_values("/donations", "amount")) == ["10.00", "50.00"]


def test_lower_commission_is_partial_return(donor, brand, click_id):
    brand.send_report(click_id)
    brand.send_report(click_id, commission="60")

    entries = donor.fetch_only_donation()["entries"]
    assert [(entry["type"], entry["amount"]) for entry in entries] == [
        ("sale", "50.00"),
        ("partial_return", "-20.00"),
    ]


def test_replayed_higher_commission_keeps_partial_return(donor, brand, click_id):
    for commission in ("100", "60", "100"):
        brand.send_report(click_id, commission=commission)

    assert fetch_status_and_amount(donor) == ("confirmed", "30.00")


@pytest.mark.parametrize("statuses", [["sold", "returned", "sold"], ["returned", "sold"]])
def test_rejection_is_final(donor, brand, click_id, statuses):
    for status in statuses:
        brand.send_report(click_id, status=status)

    assert fetch_status_and_amount(donor) == ("rejected", "0.00")


def test_totals_are_per_currency(client, session, donor, brand, click_id):
    euro_brand = create_brand(client, session, currency="EUR")
    euro_brand.send_report(donor.create_click(euro_brand), commission="4", currency="EUR")
    brand.send_report(click_id)
    brand.send_report(click_id, commission="60")

    assert donor.fetch_json("/donations/summary")["totals"] == [
        {"currency": "EUR", "confirmed": "2.00", "paidOut": "0", "returned": "0"},
        {"currency": "TRY", "confirmed": "30.00", "paidOut": "0", "returned": "20.00"},
    ]


@pytest.mark.parametrize(
    ("overrides", "expected_error"),
    [
        ({"currency": "EUR"}, (422, "currency_mismatch")),
        ({"commission": "-1"}, (422, "validation_failed")),
        ({"commission": "NaN"}, (422, "validation_failed")),
        ({"commission": "1e30"}, (422, "validation_failed")),
        ({"orderId": " "}, (422, "validation_failed")),
    ],
)
def test_invalid_report_changes_nothing(donor, brand, click_id, overrides, expected_error):
    assert get_error(brand.send_report(click_id, **overrides)) == expected_error
    assert fetch_status_and_amount(donor) == ("pending", "0.00")


def test_replaced_api_key_changes_nothing(donor, brand, click_id):
    brand.rotate_api_key()

    assert get_error(brand.send_report(click_id)) == (403, "api_key_invalid")
    assert fetch_status_and_amount(donor) == ("pending", "0.00")


def test_report_without_api_key_is_refused(client):
    assert get_error(client.post("/brands/report", json={})) == (403, "api_key_invalid")


def test_another_brands_click_changes_nothing(client, session, donor, click_id):
    response = create_brand(client, session).send_report(click_id)

    assert get_error(response) == (404, "click_not_found")
    assert fetch_status_and_amount(donor) == ("pending", "0.00")


def test_order_cannot_move_to_another_click(donor, brand, click_id):
    brand.send_report(click_id)

    response = brand.send_report(donor.create_click(brand))

    assert get_error(response) == (409, "order_click_mismatch")


def test_ngo_is_still_owed_after_donor_is_deleted(session, donor, brand, click_id):
    session.delete(donor.user)

    brand.send_report(click_id)

    assert brand.list_values("/balances", "amount") == ["50.00"]
