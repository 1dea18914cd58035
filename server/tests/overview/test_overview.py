from datetime import UTC, datetime
from decimal import Decimal

import pytest

from damla.events.models import RegistrationStatus
from damla.listings.models import ApplicationStatus, ListingStatus
from damla.organisations.models import OrganisationType
from tests.accounts.factories import create_user
from tests.certificates.factories import create_certificate
from tests.events.factories import create_event, create_registration
from tests.giving.factories import create_brand, create_donor, create_ngo
from tests.listings.factories import create_application, create_listing, get_relative_time
from tests.statements import capture_statements


@pytest.fixture
def ngo(client, session):
    return create_ngo(client, session)


def fetch_open_tasks(manager):
    attention = manager.fetch_json("/overview")["attention"]
    return {name: value for name, value in attention.items() if value}


def create_brand_with_sale(client, session, ngo, currency="TRY"):
    brand = create_brand(client, session, currency=currency)
    click_id = create_donor(client, session, ngo).create_click(brand)
    brand.send_report(click_id, currency=currency).raise_for_status()
    return brand


def test_new_organisation_is_asked_to_publish(ngo):
    assert fetch_open_tasks(ngo) == {"needsFirstOpportunity": True}


def test_new_brand_is_asked_for_its_settings(ngo):
    ngo.organisation.type = OrganisationType.BRAND

    assert fetch_open_tasks(ngo) == {"needsBrandSettings": True}


def test_pending_applications_exclude_cancelled_and_foreign_listings(session, ngo):
    application = create_application(session, create_listing(session, ngo.organisation))
    create_application(
        session, create_listing(session, ngo.organisation, status=ListingStatus.CANCELLED)
    )
    create_application(session, create_listing(session))

    assert fetch_open_tasks(ngo) == {"pendingApplicationCount": 1}
    assert ngo.list_values("/applications", "id", awaiting="decision") == [str(application.id)]


def test_accepted_application_awaits_completion_once_listing_has_ended(session, ngo):
    ended_listing = create_listing(session, ngo.organisation, get_relative_time(days=-2))
    application = create_application(session, ended_listing, status=ApplicationStatus.ACCEPTED)
    create_application(
        session, create_listing(session, ngo.organisation), status=ApplicationStatus.ACCEPTED
    )

    assert fetch_open_tasks(ngo) == {"uncompletedApplicationCount": 1}
    assert ngo.list_values("/applications", "id", awaiting="completion") == [str(application.id)]


def test_waitlist_counts_only_until_event_ends(session, ngo):
    for day_offset in (-2, 2):
        event = create_event(session, ngo.organisation, get_relative_time(days=day_offset))
        create_registration(session, event, status=RegistrationStatus.WAITLISTED)

    assert fetch_open_tasks(ngo) == {"waitlistedCount": 1}


def test_donation_is_overdue_only_for_brand_after_its_payout_term(client, session, clock, ngo):
    brand = create_brand_with_sale(client, session, ngo)
    assert fetch_open_tasks(brand) == {}

    clock.advance(days=366)

    assert fetch_open_tasks(brand) == {"overdueDonationCount": 1}
    assert "overdueDonationCount" not in fetch_open_tasks(ngo)


def test_sale_without_commission_is_never_overdue(client, session, clock, ngo):
    brand = create_brand(client, session)
    brand.send_report(create_donor(client, session, ngo).create_click(brand), commission="0")

    clock.advance(days=366)

    assert fetch_open_tasks(brand) == {}


def test_sent_payout_awaits_confirmation_by_ngo(client, session, ngo):
    create_brand_with_sale(client, session, ngo).pay_balance()

    assert fetch_open_tasks(ngo)["unconfirmedPayoutCount"] == 1


def test_totals_cover_own_valid_certificates(session, ngo):
    holder = create_user(session)
    create_certificate(session, holder, organisation=ngo.organisation, hours=Decimal("2.5"))
    create_certificate(session, holder, organisation=ngo.organisation, hours=Decimal(4))
    create_certificate(session, organisation=ngo.organisation).revoked = True
    create_certificate(session)

    totals = ngo.fetch_json("/overview")["totals"]

    assert (totals["participantCount"], totals["certificateCount"], totals["hours"]) == (1, 2, 6.5)


def test_months_follow_time_zone_of_organisation_city(session, clock, ngo):
    clock.set(datetime(2027, 1, 20, tzinfo=UTC))
    for utc_hour, hours in ((20, 1), (21, 2)):
        start_at = datetime(2026, 12, 31, utc_hour, 30, tzinfo=UTC)
        create_certificate(session, organisation=ngo.organisation, start_at=start_at, hours=hours)

    history = ngo.fetch_json("/overview")["history"]

    assert dict(zip(history["months"], history["hours"], strict=True)) == {
        "2026-08-01": 0,
        "2026-09-01": 0,
        "2026-10-01": 0,
        "2026-11-01": 0,
        "2026-12-01": 1,
        "2027-01-01": 2,
    }


def test_each_currency_has_its_own_donation_series(client, session, ngo):
    for currency in ("TRY", "TRY", "EUR"):
        create_brand_with_sale(client, session, ngo, currency)

    donations = ngo.fetch_json("/overview")["history"]["donations"]

    latest_amounts = {series["currency"]: series["amounts"][-1] for series in donations}
    assert latest_amounts == {"EUR": "50.00", "TRY": "100.00"}


def test_statement_count_is_independent_of_data(app, client, session, ngo):
    with capture_statements(app) as initial_statements:
        ngo.fetch_json("/overview")
    create_brand_with_sale(client, session, ngo)
    create_application(session, create_listing(session, ngo.organisation))

    with capture_statements(app) as statements:
        ngo.fetch_json("/overview")

    assert len(statements) == len(initial_statements)
