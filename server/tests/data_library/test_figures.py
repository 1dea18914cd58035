from datetime import UTC, datetime, timedelta
from decimal import Decimal
from random import Random
from zoneinfo import ZoneInfo

import pytest

from tests.accounts.factories import create_user
from tests.certificates.factories import create_certificate
from tests.events.factories import create_event, create_registration
from tests.giving.factories import create_brand, create_donor
from tests.responses import get_field_errors

NOW = datetime(2027, 3, 10, 12, tzinfo=UTC)


@pytest.fixture(autouse=True)
def _set_clock(clock):
    clock.set(NOW)


def fetch_series(manager, metric, **query):
    """Return the non-zero values by `YYYY-MM`, and the total."""
    figures = manager.fetch_json("/figures", **query)
    [series] = [series for series in figures["series"] if series["metric"] == metric]
    pairs = zip(figures["months"], map(Decimal, series["values"]), strict=True)
    return {month[:7]: value for month, value in pairs if value}, Decimal(series["total"])


def get_local_month(certificate):
    return f"{certificate.start_at.astimezone(ZoneInfo('Europe/Istanbul')):%Y-%m}"


def create_random_certificates(session, organisation):
    random, users = Random(1), [create_user(session) for _ in range(8)]
    certificates = [
        create_certificate(
            session,
            random.choice(users),
            organisation=organisation,
            start_at=NOW - timedelta(days=random.uniform(0, 450)),
            hours=Decimal(random.randrange(1, 800)) / 100,
        )
        for _ in range(30)
    ]
    for certificate in random.sample(certificates, 5):
        certificate.revoked = True
    return certificates


@pytest.mark.parametrize(
    ("metric", "aggregate"),
    [
        ("volunteers", lambda certificates: len({item.user_id for item in certificates})),
        ("hours", lambda certificates: sum(item.hours for item in certificates)),
    ],
)
def test_figures_equal_independent_totals(monkeypatch, session, gateways, ngo, metric, aggregate):
    # Rendering each certificate's PDF would dominate the test's duration.
    monkeypatch.setattr(gateways.jobs, "enqueue", lambda *_arguments: None)
    create_certificate(session, start_at=NOW)
    counted = [
        certificate
        for certificate in create_random_certificates(session, ngo.organisation)
        if not certificate.revoked and get_local_month(certificate) >= "2026-04"
    ]
    expected_values = {
        month: aggregate([item for item in counted if get_local_month(item) == month])
        for month in map(get_local_month, counted)
    }

    assert fetch_series(ngo, metric) == (expected_values, aggregate(counted))


def test_year_ends_at_midnight_in_the_organisation_city(session, ngo):
    for utc_hour, hours in ((20, 1), (21, 2)):
        start_at = datetime(2026, 12, 31, utc_hour, tzinfo=UTC)
        create_certificate(session, organisation=ngo.organisation, start_at=start_at, hours=hours)

    assert fetch_series(ngo, "hours", year=2026) == ({"2026-12": 1}, 1)


def test_attendance_counts_check_ins_at_own_events(session, ngo):
    event = create_event(session, ngo.organisation, NOW)
    for checked_in_at in (NOW, NOW, None):
        create_registration(session, event, checked_in_at=checked_in_at)
    create_registration(session, create_event(session, start_at=NOW), checked_in_at=NOW)

    assert fetch_series(ngo, "attendance") == ({"2027-03": 2}, 2)


def test_donations_are_totalled_per_currency_after_returns(client, session, ngo):
    for currency, commissions in (("TRY", ["100"]), ("TRY", ["100", "40.10"]), ("EUR", ["8"])):
        brand = create_brand(client, session, currency=currency, sharePct="50")
        click_id = create_donor(client, session, ngo).create_click(brand)
        for commission in commissions:
            brand.send_report(click_id, currency=currency, commission=commission).raise_for_status()

    series = ngo.fetch_json("/figures")["series"]

    totals = {item["currency"]: item["total"] for item in series if item["currency"]}
    assert totals == {"EUR": "4.00", "TRY": "70.05"}


def test_future_year_is_refused(ngo):
    assert get_field_errors(ngo.send_request("GET", "/figures?year=2028")) == {"year": "too_large"}


def test_csv_has_a_row_per_month_and_a_total(session, ngo):
    create_certificate(session, organisation=ngo.organisation, start_at=NOW, hours=Decimal("2.5"))

    response = ngo.send_request("GET", "/figures.csv?year=2027&locale=tr")

    assert response.content.decode("utf-8-sig").replace('"', "").splitlines() == [
        "Ay;Gönüllüler;Gönüllülük saati;Etkinlik katılımı",
        "2027-01;0;0;0",
        "2027-02;0;0;0",
        "2027-03;1;2,5;0",
        "Tüm dönem;1;2,5;0",
    ]
