"""An organisation's figures per calendar month of its city's time zone."""

from datetime import date, datetime, time
from decimal import Decimal
from typing import Any
from zoneinfo import ZoneInfo

from sqlalchemy import SQLColumnExpression, func, select
from sqlalchemy.orm import Session

from damla.certificates.models import Certificate
from damla.core.months import list_recent_months, truncate_to_month
from damla.core.pagination import AnySelect
from damla.giving.manage_queries import build_is_party_condition
from damla.giving.models import Donation
from damla.listings.models import Application, Listing
from damla.organisations.models import Organisation
from damla.overview.schemas import DonationSeries, OverviewHistory

MONTH_COUNT = 6


def fetch_history(session: Session, organisation: Organisation, now: datetime) -> OverviewHistory:
    time_zone = ZoneInfo(organisation.city.time_zone)
    months = list_recent_months(organisation.city.get_local_date(now), MONTH_COUNT)

    def select_by_month(
        instant: SQLColumnExpression[Any], total: SQLColumnExpression[Any]
    ) -> AnySelect:
        month = truncate_to_month(instant, time_zone.key)
        return (
            select(month.label("month"), total.label("total"))
            .where(instant >= datetime.combine(months[0], time(), time_zone))
            .group_by("month")
        )

    def fetch_series(statement: AnySelect) -> list[Any]:
        totals = {row.month: row.total for row in session.execute(statement)}
        return [totals.get(month, 0) for month in months]

    hours = select_by_month(Certificate.start_at, func.sum(Certificate.hours)).where(
        Certificate.organisation_id == organisation.id, ~Certificate.revoked
    )
    application_counts = (
        select_by_month(Application.applied_at, func.count())
        .join_from(Application, Listing)
        .where(Listing.organisation_id == organisation.id)
    )
    donation_amounts = select_by_month(Donation.reported_at, func.sum(Donation.amount)).where(
        build_is_party_condition(Donation, organisation), Donation.amount > 0
    )
    return OverviewHistory(
        months=months,
        hours=fetch_series(hours),
        application_counts=fetch_series(application_counts),
        donations=_fetch_series_per_currency(session, donation_amounts, months),
    )


def _fetch_series_per_currency(
    session: Session, statement: AnySelect, months: list[date]
) -> list[DonationSeries]:
    rows = session.execute(statement.add_columns(Donation.currency).group_by(Donation.currency))
    totals = {(row.currency, row.month): row.total for row in rows}
    return [
        DonationSeries(
            currency=currency,
            amounts=[totals.get((currency, month), Decimal(0)) for month in months],
        )
        for currency in sorted({currency for currency, _ in totals})
    ]
