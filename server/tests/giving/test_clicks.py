from dataclasses import replace
from datetime import UTC, datetime

import pytest

from damla.organisations.models import OrganisationType
from tests.concurrency import run_concurrently
from tests.giving.factories import create_brand, create_donor, create_ngo
from tests.responses import get_error, get_field_errors


def test_profile_has_chosen_ngo(donor, ngo):
    assert donor.fetch_json("/me")["chosenNgoId"] == str(ngo.organisation.id)


@pytest.mark.parametrize("overrides", [{"verified": False}, {"type": OrganisationType.CLUB}])
def test_only_verified_ngo_can_be_chosen(client, session, overrides):
    donor = create_donor(client, session)

    response = donor.choose_ngo(create_ngo(client, session, **overrides))

    assert get_field_errors(response) == {"ngoId": "not_found"}
    assert donor.list_items("/ngos") == []


def test_ngos_are_searchable(client, session, donor):
    create_ngo(client, session, name="Işık Derneği")

    assert donor.list_values("/ngos", "name", q="isik") == ["Işık Derneği"]


def test_click_without_ngo_is_refused(client, session, brand):
    assert get_error(create_donor(client, session).send_click(brand)) == (409, "ngo_not_chosen")


def test_ngo_that_lost_verification_is_no_longer_chosen(donor, ngo, brand):
    ngo.organisation.verified = False

    assert get_error(donor.send_click(brand)) == (409, "ngo_not_chosen")


def test_click_creates_pending_donation_of_zero(donor, click_id):
    donation = donor.fetch_only_donation()

    assert (donation["status"], donation["amount"]) == ("pending", "0.00")


def test_link_adds_only_the_click_id(donor, brand):
    click = donor.send_click(brand).json()

    assert click["url"] == f"https://patika.example/go?source=damla&clickId={click['clickId']}"


def test_product_link_carries_encoded_sku(donor, brand):
    product_id = brand.create_product(sku="A&1").json()["id"]

    assert donor.send_click(brand, productId=product_id).json()["url"].endswith("&sku=A%261")


def test_another_brands_product_is_refused(client, session, donor, brand):
    product_id = create_brand(client, session).create_product().json()["id"]

    assert donor.send_click(brand, productId=product_id).status_code == 404


@pytest.mark.parametrize(("hours", "is_reused"), [(23, True), (24, False)])
def test_click_is_reused_for_24_hours(clock, donor, brand, click_id, hours, is_reused):
    clock.advance(hours=hours)

    assert (donor.create_click(brand) == click_id) is is_reused


def test_click_for_another_ngo_is_not_reused(client, session, donor, brand, click_id):
    donor.choose_ngo(create_ngo(client, session))

    assert donor.create_click(brand) != click_id


def test_concurrent_clicks_create_one_donation(live_server, donor, brand):
    live_donor = replace(donor, client=live_server)

    assert len(set(run_concurrently(live_donor.create_click, [brand] * 6))) == 1


def test_click_counts_towards_streak(donor, click_id):
    assert donor.fetch_json("/me")["streakDays"] == 1


def test_click_reused_on_the_next_day_continues_streak(clock, donor, brand):
    clock.set(datetime(2027, 3, 10, 17, tzinfo=UTC))
    donor.create_click(brand)
    clock.advance(hours=23)

    donor.create_click(brand)

    assert donor.fetch_json("/me")["streakDays"] == 2


def test_donation_is_unreported_after_30_days(clock, donor, click_id):
    clock.advance(days=30)

    assert donor.list_values("/donations", "status", stage="unreported") == ["pending"]
    assert donor.fetch_json("/donations/summary")["pendingCount"] == 0


def test_another_users_donation_is_not_found(client, session, donor, click_id):
    path = f"/donations/{donor.fetch_only_donation()['id']}"

    assert create_donor(client, session).send_request("GET", path).status_code == 404
