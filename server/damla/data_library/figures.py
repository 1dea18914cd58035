"""An organisation's own figures, per calendar month of its city's time zone."""

from datetime import date, datetime

from sqlalchemy import func
from sqlalchemy.orm import Session

from damla.certificates.models import Certificate
from damla.core.errors import FieldReason, InvalidFieldError
from damla.core.months import MONTHS_PER_YEAR, list_recent_months
from damla.data_library.monthly_report import MonthlyReport
from damla.data_library.schemas import FigureMetric, FiguresResponse
from damla.events.models import Event, Registration
from damla.organisations.models import Organisation


def fetch_figures(
    session: Session, organisation: Organisation, year: int | None, now: datetime
) -> FiguresResponse:
    """Cover the months of `year` so far, or the last twelve if it is None."""
    report = MonthlyReport(organisation, _list_months(organisation.city.get_local_date(now), year))
    volunteer_count = func.count(Certificate.user_id.distinct()).label(
        FigureMetric.VOLUNTEERS.value
    )
    certificate_rows = session.execute(
        report.select_certified_hours().add_columns(volunteer_count)
    ).all()
    attendance_rows = session.execute(
        report.select_by_month(Event.start_at)
        .add_columns(func.count().label(FigureMetric.ATTENDANCE.value))
        .join_from(Event, Registration)
        .where(Event.organisation_id == organisation.id, Registration.checked_in_at.is_not(None))
    ).all()

    series = [
        report.build_series(FigureMetric.VOLUNTEERS, certificate_rows),
        report.build_series(FigureMetric.HOURS, certificate_rows),
        report.build_series(FigureMetric.ATTENDANCE, attendance_rows),
        *report.fetch_donation_series(session),
    ]
    return FiguresResponse(months=report.months, series=series)


def _list_months(today: date, year: int | None) -> list[date]:
    if year is None:
        return list_recent_months(today, MONTHS_PER_YEAR)
    if year > today.year:
        raise InvalidFieldError("year", FieldReason.TOO_LARGE, f"year {year} has not started")
    last_day = min(today, date(year, 12, 31))
    return list_recent_months(last_day, last_day.month)
