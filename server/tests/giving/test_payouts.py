from uuid import uuid4

import pytest

from damla.notifications.types import NotificationType
from tests.concurrency import run_concurrently
from tests.giving.factories import NgoManager, create_ngo
from tests.recipients import list_notified_user_ids
from tests.responses import count_status_codes, get_error


@pytest.fixture
def balance(brand, click_id):
    """50.00 TRY, from order A-1."""
    brand.send_report(click_id)
    return brand.list_items("/balances")[0]


@pytest.fixture
def payout(brand, balance):
    return brand.pay_balance()


def test_recorded_payout_clears_balance(brand, payout):
    assert payout["amount"] == "50.00"
    assert brand.list_items("/balances") == []


def test_donation_is_paid_out_only_after_receipt(donor, ngo, payout):
    assert donor.fetch_only_donation()["status"] == "confirmed"

    ngo.confirm_payout(payout)

    assert donor.fetch_only_donation()["status"] == "paid_out"


def test_repeated_receipt_notifies_donor_once(session, donor, ngo, payout):
    ngo.confirm_payout(payout)
    ngo.confirm_payout(payout)

    assert list_notified_user_ids(session, NotificationType.DONATION_PAID_OUT) == [donor.user.id]


def test_only_receiving_ngo_confirms_receipt(client, session, brand, payout):
    assert NgoManager.confirm_payout(brand, payout).status_code == 403
    assert create_ngo(client, session).confirm_payout(payout).status_code == 404


def test_return_during_transfer_stays_rejected(donor, ngo, brand, click_id, payout):
    brand.send_report(click_id, status="returned")

    ngo.confirm_payout(payout)

    assert donor.fetch_only_donation()["status"] == "rejected"


def test_return_after_payout_is_deducted_from_next(ngo, brand, click_id, payout):
    ngo.confirm_payout(payout)
    brand.send_report(click_id, status="returned")
    brand.send_report(click_id, orderId="A-2", commission="160")

    next_payout = brand.pay_balance()

    assert next_payout["amount"] == "30.00"
    assert ngo.list_values(f"/payouts/{next_payout['id']}/entries", "amount") == ["-50.00", "80.00"]


def test_past_statement_never_changes(ngo, brand, click_id, payout):
    path = f"/payouts/{payout['id']}/statement.csv"
    statement = ngo.send_request("GET", path).text

    brand.send_report(click_id, status="returned")
    brand.save_settings(name="Renamed")

    assert '"50.00","TRY","Patika"' in statement
    assert ngo.send_request("GET", path).text == statement


def test_negative_balance_cannot_be_paid(brand, click_id, payout):
    brand.send_report(click_id, status="returned")
    [balance] = brand.list_items("/balances")

    assert balance["amount"] == "-50.00"
    assert brand.send_payout(balance).status_code == 422


def test_report_during_transfer_goes_to_next_payout(brand, click_id, balance):
    brand.send_report(click_id, orderId="A-2", commission="20")

    assert brand.send_payout(balance).json()["amount"] == "50.00"
    assert brand.list_values("/balances", "amount") == ["10.00"]


def test_amount_that_differs_from_balance_is_refused(brand, balance):
    assert get_error(brand.send_payout(balance, amount="49")) == (409, "payout_amount_mismatch")


def test_retry_with_same_id_returns_same_payout(brand, balance):
    payout_id = str(uuid4())

    responses = [brand.send_payout(balance, id=payout_id) for _ in range(2)]

    assert [response.json()["id"] for response in responses] == [payout_id] * 2


def test_corrected_retry_is_not_reported_as_saved(brand, balance):
    payout_id = brand.send_payout(balance).json()["id"]

    response = brand.send_payout(balance, id=payout_id, bankReference="EFT-2")

    assert get_error(response) == (409, "already_created")


def test_concurrent_payouts_pay_balance_once(live_server, brand, balance):
    brand.client = live_server

    responses = run_concurrently(brand.send_payout, [balance] * 4)

    assert count_status_codes(responses) == {201: 1, 409: 3}


def test_cancelling_payout_restores_balance(brand, balance, payout):
    brand.send_request("DELETE", f"/payouts/{payout['id']}")

    assert brand.list_items("/balances") == [balance]


def test_received_payout_cannot_be_cancelled(ngo, brand, payout):
    ngo.confirm_payout(payout)

    response = brand.send_request("DELETE", f"/payouts/{payout['id']}")

    assert get_error(response) == (409, "payout_already_received")


@pytest.mark.parametrize(
    "path", ["/donations", "/payouts/{id}/entries", "/payouts/{id}/statement.csv"]
)
def test_organisations_never_see_the_donor(donor, ngo, brand, payout, path):
    brand_text, ngo_text = (
        manager.send_request("GET", path.format(**payout)).raise_for_status().text
        for manager in (brand, ngo)
    )

    for personal_value in (str(donor.user.id), donor.user.email, donor.user.display_name):
        assert personal_value not in brand_text + ngo_text
    assert '"A-1"' in brand_text
    assert '"A-1"' not in ngo_text


def test_only_brand_can_search_by_order_id(ngo, brand, balance):
    assert brand.list_values("/donations", "amount", orderId="A-1") == ["50.00"]
    assert ngo.list_items("/donations", orderId="A-1") == []


def test_organisation_totals_match_transfers_after_late_return(ngo, brand, click_id, payout):
    ngo.confirm_payout(payout)
    brand.send_report(click_id, status="returned")
    brand.send_report(click_id, orderId="A-2", commission="160")

    expected = [{"currency": "TRY", "confirmed": "30.00", "paidOut": "50.00", "returned": "50.00"}]
    assert ngo.fetch_json("/donations/totals")["totals"] == expected
    assert brand.fetch_json("/donations/totals")["totals"] == expected
