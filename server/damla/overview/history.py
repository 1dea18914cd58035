"""An organisation's figures per calendar month of its city's time zone."""

from datetime import datetime

from sqlalchemy import func
from sqlalchemy.orm import Session

from damla.core.months import list_recent_months
from damla.data_library.monthly_report import MonthlyReport
from damla.listings.models import Application, Listing
from damla.organisations.models import Organisation
from damla.overview.schemas import DonationSeries, OverviewHistory

MONTH_COUNT = 6


def fetch_history(session: Session, organisation: Organisation, now: datetime) -> OverviewHistory:
    months = list_recent_months(organisation.city.get_local_date(now), MONTH_COUNT)
    report = MonthlyReport(organisation, months)
    application_counts = (
        report.select_by_month(Application.applied_at)
        .add_columns(func.count().label("application_count"))
        .join_from(Application, Listing)
        .where(Listing.organisation_id == organisation.id)
    )
    return OverviewHistory(
        months=months,
        hours=report.list_values(session.execute(report.select_certified_hours()), "hours"),
        application_counts=report.list_values(
            session.execute(application_counts), "application_count"
        ),
        donations=[
            DonationSeries(currency=series.currency, amounts=series.values)
            for series in report.fetch_donation_series(session)
        ],
    )
