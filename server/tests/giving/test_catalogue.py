import pytest

from damla.giving.models import Brand
from damla.organisations.models import MemberRole, OrganisationType
from tests.giving.factories import BRAND_SETTINGS, create_brand
from tests.organisations.factories import create_member_headers
from tests.responses import get_error, get_field_errors
from tests.statements import capture_statements


def test_products_of_all_brands_sort_by_donation_rate(client, session, brand, donor):
    brand.create_product(name="Default rate")
    brand.create_product(name="Own rate", commissionRatePct="12")
    create_brand(client, session, commissionRatePct="7.5", sharePct="60").create_product()

    assert donor.list_values("/products", "donationRatePct") == ["6", "4.5", "4"]


def test_product_has_estimated_donation(brand, donor):
    brand.create_product(price="2400", commissionRatePct="12")

    assert donor.list_values("/products", "estimatedDonation") == ["144.00"]


@pytest.mark.parametrize("search_text", ["canta", "ÇANTA", "sirt can", "SIRT"])
def test_product_search_ignores_case_and_accents(brand, donor, search_text):
    brand.create_product(name="Sırt çantası")
    brand.create_product(name="Matara")

    assert donor.list_values("/products", "name", q=search_text) == ["Sırt çantası"]


def test_products_with_equal_rates_page_without_gaps(brand, donor):
    for name in "ABC":
        brand.create_product(name=name)

    first_page = donor.fetch_json("/products", limit=2)
    last_items = donor.list_items("/products", cursor=first_page["nextCursor"])

    assert sorted(item["name"] for item in first_page["items"] + last_items) == list("ABC")


def test_changing_share_updates_product_rates(brand, donor):
    brand.create_product()

    brand.save_settings(sharePct="25")

    assert donor.list_values("/products", "donationRatePct") == ["2"]


def test_brands_sort_by_their_highest_rate(client, session, brand, donor):
    brand.create_product(commissionRatePct="12")
    create_brand(client, session, commissionRatePct="10")

    assert donor.list_values("/brands", "maxDonationRatePct") == ["6", "5"]


@pytest.mark.parametrize("query", [{"q": "say"}, {"category": "books"}])
def test_brands_can_be_filtered(client, session, brand, donor, query):
    create_brand(client, session, name="Sayfa", category="books")

    assert donor.list_values("/brands", "name", **query) == ["Sayfa"]


def test_unverified_brand_is_invisible(brand, donor):
    brand.create_product()
    brand.organisation.verified = False

    assert donor.list_items("/brands") == donor.list_items("/products") == []
    assert donor.send_click(brand).status_code == 404


def test_brand_of_an_organisation_verified_as_a_club_is_invisible(brand, donor):
    brand.create_product()
    brand.organisation.type = OrganisationType.CLUB

    assert donor.list_items("/brands") == donor.list_items("/products") == []
    assert donor.send_click(brand).status_code == 404


def test_editing_product_keeps_its_id(brand):
    product_id = brand.create_product().json()["id"]

    brand.send_request("PUT", f"/brand/products/{product_id}", json={"name": "Tent", "price": "5"})

    [product] = brand.list_items("/brand/products")
    assert (product["id"], product["name"], product["price"]) == (product_id, "Tent", "5.00")


def test_duplicate_sku_is_refused(brand):
    brand.create_product(sku="A1")

    assert get_error(brand.create_product(sku="A1", name="Tent")) == (409, "duplicate_product")


def test_only_own_product_can_be_deleted(client, session, brand):
    path = f"/brand/products/{brand.create_product().json()['id']}"

    assert create_brand(client, session).send_request("DELETE", path).status_code == 404
    assert brand.send_request("DELETE", path).status_code == 204
    assert brand.list_items("/brand/products") == []


@pytest.mark.parametrize(
    ("field_name", "value"),
    [("currency", "ABC"), ("sharePct", "101"), ("trackingBaseUrl", "javascript:alert(1)")],
)
def test_invalid_setting_is_refused(brand, field_name, value):
    assert list(get_field_errors(brand.save_settings(**{field_name: value}))) == [field_name]


def test_ngo_cannot_have_brand_settings(ngo):
    assert ngo.send_request("PUT", "/brand", json=BRAND_SETTINGS).status_code == 403


def test_coordinator_cannot_rotate_api_key(session, brand):
    brand.headers = create_member_headers(session, brand.organisation, MemberRole.COORDINATOR)

    assert brand.send_request("POST", "/brand/api-key").status_code == 403


def test_api_key_is_not_stored(session, brand):
    assert brand.api_key not in str(session.execute(Brand.__table__.select()).one()._asdict())


@pytest.mark.parametrize("path", ["/brands", "/products", "/donations"])
def test_statement_count_is_independent_of_row_count(app, client, session, donor, path):
    statement_counts = []
    for _ in range(2):
        brand = create_brand(client, session)
        brand.create_product()
        donor.create_click(brand)
        with capture_statements(app) as statements:
            donor.list_items(path)
        statement_counts.append(len(statements))

    assert statement_counts[0] == statement_counts[1]
