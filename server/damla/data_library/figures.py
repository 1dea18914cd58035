"""An organisation's own figures, per calendar month of its city's time zone."""

from collections.abc import Iterable
from datetime import date, datetime, time
from decimal import Decimal
from typing import Any
from zoneinfo import ZoneInfo

from sqlalchemy import SQLColumnExpression, func, select
from sqlalchemy.orm import Session

from damla.certificates.models import Certificate
from damla.core.errors import FieldReason, InvalidFieldError
from damla.core.months import MONTHS_PER_YEAR, add_months, list_recent_months, truncate_to_month
from damla.core.pagination import AnyRow, AnySelect
from damla.data_library.schemas import FigureMetric, FigureSeries, FiguresResponse
from damla.events.models import Event, Registration
from damla.giving.manage_queries import build_is_party_condition
from damla.giving.models import Donation
from damla.organisations.models import Organisation


def fetch_figures(
    session: Session, organisation: Organisation, year: int | None, now: datetime
) -> FiguresResponse:
    """Cover the months of `year` so far, or the last twelve if it is None."""
    time_zone = ZoneInfo(organisation.city.time_zone)
    months = _list_months(organisation.city.get_local_date(now), year)
    start_at = datetime.combine(months[0], time(), time_zone)
    end_at = datetime.combine(add_months(months[-1], 1), time(), time_zone)

    def select_by_month(
        instant: SQLColumnExpression[Any], total: SQLColumnExpression[Any]
    ) -> AnySelect:
        """ROLLUP adds the total of the whole period, as a row whose month is null."""
        month = truncate_to_month(instant, time_zone.key)
        return (
            select(month.label("month"), total.label("total"))
            .where(instant >= start_at, instant < end_at)
            .group_by(func.rollup(month))
        )

    is_own_certificate = (Certificate.organisation_id == organisation.id) & ~Certificate.revoked
    statements_by_metric = {
        FigureMetric.VOLUNTEERS: select_by_month(
            Certificate.start_at, func.count(Certificate.user_id.distinct())
        ).where(is_own_certificate),
        FigureMetric.HOURS: select_by_month(
            Certificate.start_at, func.sum(Certificate.hours)
        ).where(is_own_certificate),
        FigureMetric.ATTENDANCE: select_by_month(Event.start_at, func.count())
        .join_from(Event, Registration)
        .where(Event.organisation_id == organisation.id, Registration.checked_in_at.is_not(None)),
    }
    series = [
        _build_series(metric, None, session.execute(statement), months)
        for metric, statement in statements_by_metric.items()
    ]
    donation_rows = session.execute(
        select_by_month(Donation.reported_at, func.sum(Donation.amount))
        .add_columns(Donation.currency)
        .where(build_is_party_condition(Donation, organisation), Donation.amount > 0)
        .group_by(Donation.currency)
    ).all()
    for currency in sorted({row.currency for row in donation_rows}):
        rows = [row for row in donation_rows if row.currency == currency]
        series.append(_build_series(FigureMetric.DONATIONS, currency, rows, months))
    return FiguresResponse(months=months, series=series)


def _list_months(today: date, year: int | None) -> list[date]:
    if year is None:
        return list_recent_months(today, MONTHS_PER_YEAR)
    if year > today.year:
        raise InvalidFieldError("year", FieldReason.TOO_LARGE, f"year {year} has not started")
    last_day = min(today, date(year, 12, 31))
    return list_recent_months(last_day, last_day.month)


def _build_series(
    metric: FigureMetric, currency: str | None, rows: Iterable[AnyRow], months: list[date]
) -> FigureSeries:
    totals = {row.month: row.total for row in rows}
    return FigureSeries(
        metric=metric,
        currency=currency,
        values=[totals.get(month, Decimal(0)) for month in months],
        total=totals.get(None) or Decimal(0),
    )
