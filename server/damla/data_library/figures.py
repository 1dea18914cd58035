"""An organisation's own figures, per calendar month of its city's time zone."""

from collections.abc import Iterable
from datetime import date, datetime, time
from decimal import Decimal
from typing import Any
from zoneinfo import ZoneInfo

from sqlalchemy import ARRAY, DateTime, SQLColumnExpression, func, literal, select
from sqlalchemy.orm import Session

from damla.certificates.models import Certificate
from damla.core.errors import FieldReason, InvalidFieldError
from damla.core.months import MONTHS_PER_YEAR, add_months, list_recent_months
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
    boundaries = [
        datetime.combine(month, time(), time_zone) for month in (*months, add_months(months[-1], 1))
    ]
    certificate_rows = session.execute(
        _select_by_month(Certificate.start_at, boundaries)
        .add_columns(
            func.count(Certificate.user_id.distinct()).label(FigureMetric.VOLUNTEERS.value),
            func.sum(Certificate.hours).label(FigureMetric.HOURS.value),
        )
        .where(Certificate.organisation_id == organisation.id, ~Certificate.revoked)
    ).all()
    attendance_rows = session.execute(
        _select_by_month(Event.start_at, boundaries)
        .add_columns(func.count().label(FigureMetric.ATTENDANCE.value))
        .join_from(Event, Registration)
        .where(Event.organisation_id == organisation.id, Registration.checked_in_at.is_not(None))
    ).all()
    donation_rows = session.execute(
        _select_by_month(Donation.reported_at, boundaries)
        .add_columns(
            func.sum(Donation.amount).label(FigureMetric.DONATIONS.value), Donation.currency
        )
        .where(build_is_party_condition(Donation, organisation), Donation.amount > 0)
        .group_by(Donation.currency)
    ).all()
    series = [
        _build_series(FigureMetric.VOLUNTEERS, None, certificate_rows, months),
        _build_series(FigureMetric.HOURS, None, certificate_rows, months),
        _build_series(FigureMetric.ATTENDANCE, None, attendance_rows, months),
    ]
    for currency in sorted({row.currency for row in donation_rows}):
        rows = [row for row in donation_rows if row.currency == currency]
        series.append(_build_series(FigureMetric.DONATIONS, currency, rows, months))
    return FiguresResponse(months=months, series=series)


def _select_by_month(instant: SQLColumnExpression[Any], boundaries: list[datetime]) -> AnySelect:
    """`month_number` counts from 1. It is null in ROLLUP's row for the whole period."""
    # A search in `boundaries` avoids a time zone conversion for every row.
    month_number = func.width_bucket(instant, literal(boundaries, ARRAY(DateTime(timezone=True))))
    return (
        select(month_number.label("month_number"))
        .where(instant >= boundaries[0], instant < boundaries[-1])
        .group_by(func.rollup(month_number))
    )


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
    totals = {row.month_number: getattr(row, metric) for row in rows}
    return FigureSeries(
        metric=metric,
        currency=currency,
        values=[totals.get(index + 1, Decimal(0)) for index in range(len(months))],
        total=totals.get(None) or Decimal(0),
    )
