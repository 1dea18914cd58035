"""Aggregates per calendar month of an organisation's time zone."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import date, datetime, time
from decimal import Decimal
from typing import Any
from zoneinfo import ZoneInfo

from sqlalchemy import ARRAY, DateTime, SQLColumnExpression, func, literal, select
from sqlalchemy.orm import Session

from damla.certificates.models import Certificate
from damla.core.months import add_months
from damla.core.pagination import AnyRow, AnySelect
from damla.data_library.schemas import FigureMetric, FigureSeries
from damla.giving.manage_queries import build_is_party_condition
from damla.giving.models import Donation
from damla.organisations.models import Organisation


@dataclass(frozen=True)
class MonthlyReport:
    organisation: Organisation
    months: list[date]

    def select_by_month(self, instant: SQLColumnExpression[Any]) -> AnySelect:
        """`month_number` counts from 1. It is null in ROLLUP's row for the whole period."""
        time_zone = ZoneInfo(self.organisation.city.time_zone)
        first_days = (*self.months, add_months(self.months[-1], 1))
        boundaries = [datetime.combine(day, time(), time_zone) for day in first_days]
        # A search in `boundaries` avoids a time zone conversion for every row.
        month_number = func.width_bucket(
            instant, literal(boundaries, ARRAY(DateTime(timezone=True)))
        )
        return (
            select(month_number.label("month_number"))
            .where(instant >= boundaries[0], instant < boundaries[-1])
            .group_by(func.rollup(month_number))
        )

    def select_certified_hours(self) -> AnySelect:
        return (
            self.select_by_month(Certificate.start_at)
            .add_columns(func.sum(Certificate.hours).label(FigureMetric.HOURS.value))
            .where(Certificate.organisation_id == self.organisation.id, ~Certificate.revoked)
        )

    def fetch_donation_series(self, session: Session) -> list[FigureSeries]:
        """Return one series for each currency."""
        rows = session.execute(
            self.select_by_month(Donation.reported_at)
            .add_columns(
                func.sum(Donation.amount).label(FigureMetric.DONATIONS.value), Donation.currency
            )
            .where(build_is_party_condition(Donation, self.organisation), Donation.amount > 0)
            .group_by(Donation.currency)
        ).all()
        return [
            self.build_series(
                FigureMetric.DONATIONS, [row for row in rows if row.currency == currency], currency
            )
            for currency in sorted({row.currency for row in rows})
        ]

    def list_values(self, rows: Iterable[AnyRow], column_name: str) -> list[Any]:
        """Return one value for each month, from the `rows` of a `select_by_month` statement."""
        values = {row.month_number: getattr(row, column_name) for row in rows}
        return [values.get(index + 1, 0) for index in range(len(self.months))]

    def build_series(
        self, metric: FigureMetric, rows: Sequence[AnyRow], currency: str | None = None
    ) -> FigureSeries:
        [total] = [getattr(row, metric) for row in rows if row.month_number is None]
        return FigureSeries(
            metric=metric,
            currency=currency,
            values=self.list_values(rows, metric),
            total=total or Decimal(0),
        )
