from uuid import uuid4

import pytest

from damla.core.uploads import MAX_UPLOAD_BYTES
from damla.notifications.types import NotificationType
from tests.recipients import list_notified_user_ids
from tests.responses import get_error

PRODUCTS_CSV = "sku,name,price,commissionRatePct\nA1,Çanta,2400.50,12.5\nA2,Matara,540,\n"


def list_products(brand):
    items = brand.list_items("/brand/products")
    return sorted((item["sku"], item["price"], item["donationRatePct"]) for item in items)


def build_reports_csv(*rows):
    return "\n".join(["clickId,orderId,status,commission,currency", *rows])


@pytest.mark.parametrize(
    "content",
    [
        PRODUCTS_CSV,
        "\ufeffOcak listesi;;;\r\n;;;\r\nSTOK KODU;Ürün Adı;FİYAT;Komisyon (%)\r\n"
        "A1;Çanta;2.400,50 TL;%12,5\r\n\r\nA2;Matara;₺540;\r\n",
    ],
)
def test_product_file_is_imported(brand, content):
    brand.upload_file("products/import", content)

    assert list_products(brand) == [("A1", "2400.50", "6.25"), ("A2", "540.00", "4")]


def test_product_preview_counts_changes_and_stores_nothing(brand):
    brand.create_product(sku="A1")
    brand.create_product(sku="OLD")
    stored_products = list_products(brand)

    response = brand.upload_file("products/import-preview", PRODUCTS_CSV, removeMissing=True)

    result = response.json()["result"]
    assert (result["createdCount"], result["updatedCount"], result["removedCount"]) == (1, 1, 1)
    assert list_products(brand) == stored_products


@pytest.mark.parametrize(("remove_missing", "expected_count"), [(False, 3), (True, 2)])
def test_missing_products_are_removed_only_on_request(brand, remove_missing, expected_count):
    brand.create_product(sku="OLD")

    brand.upload_file("products/import", PRODUCTS_CSV, removeMissing=remove_missing)

    assert len(list_products(brand)) == expected_count


def test_file_without_rate_column_keeps_rates(brand):
    brand.create_product(sku="A1", commissionRatePct="12")

    brand.upload_file("products/import", "sku,name,price\nA1,Bag,10")

    assert list_products(brand) == [("A1", "10.00", "6")]


def test_ambiguous_price_is_named_and_nothing_is_imported(brand):
    response = brand.upload_file("products/import", "Name;Price\nBag;10\nTent;1.234")

    assert get_error(response) == (422, "import_invalid")
    assert "row 3, column 'Price', value '1.234': the separator" in response.json()["message"]
    assert list_products(brand) == []


@pytest.mark.parametrize(
    ("content", "expected_cause"),
    [
        ("name,price\nBag,1\nBag,2", "conflicting_rows"),
        ("name,price\nBag,€10", "unexpected_unit"),
        ("name,price,currency\nBag,10,EUR", "currency_mismatch"),
        ("name,price,commission\nBag,10,101", "number_too_large"),
    ],
)
def test_product_preview_lists_problems(brand, content, expected_cause):
    preview = brand.upload_file("products/import-preview", content).json()

    assert [problem["cause"] for problem in preview["problems"]] == [expected_cause]


def test_oversized_file_is_refused(brand):
    response = brand.upload_file("products/import", b"x" * (MAX_UPLOAD_BYTES + 1))

    assert get_error(response) == (413, "payload_too_large")


def test_report_file_follows_the_api_rules_across_batches(monkeypatch, donor, brand, click_id):
    monkeypatch.setattr("damla.giving.reports.REPORT_BATCH_SIZE", 2)
    rows = ["A,sold,100,TRY", "B,Satıldı,20,TL", "A,sold,60,", "B,İADE,,", "A,sold,100,try"]

    response = brand.upload_file(
        "reports/import", build_reports_csv(*(f"{click_id},{row}" for row in rows))
    )

    outcomes = [row["outcome"] for row in response.json()["firstRows"]]
    assert outcomes == ["confirmed", "confirmed", "reduced", "rejected", "unchanged"]
    assert brand.list_values("/balances", "amount") == ["30.00"]


def test_commission_rates_are_not_read_as_amounts(brand, click_id):
    content = f"Click ID,Order ID,Status,Commission (%)\n{click_id},A,sold,8"

    response = brand.upload_file("reports/import", content)

    assert response.json()["message"].startswith("column 'Commission amount'")


def test_report_preview_changes_nothing(session, donor, brand, click_id):
    content = build_reports_csv(f"{click_id},A,sold,100,TRY")

    preview = brand.upload_file("reports/import-preview", content).json()

    assert preview["result"]["confirmedCount"] == 1
    assert donor.fetch_only_donation()["status"] == "pending"
    assert list_notified_user_ids(session, NotificationType.DONATION_CONFIRMED) == []


def test_unknown_click_in_later_batch_rolls_back_whole_file(monkeypatch, donor, brand, click_id):
    monkeypatch.setattr("damla.giving.reports.REPORT_BATCH_SIZE", 1)
    content = build_reports_csv(f"{click_id},A,sold,100,TRY", f"{uuid4()},B,sold,100,TRY")

    response = brand.upload_file("reports/import", content)

    assert response.json()["message"].startswith("row 3, column 'clickId'")
    assert donor.fetch_only_donation()["status"] == "pending"
