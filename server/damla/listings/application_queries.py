"""Applications as their volunteer sees them."""

from typing import Any
from uuid import UUID

from sqlalchemy import and_, func
from sqlalchemy.orm import Bundle, Session

from damla.certificates.models import Certificate
from damla.core.pagination import AnyRow, KeysetQuery, Page, PageParams
from damla.core.settings import Settings
from damla.listings.models import Application, ApplicationStatus, Listing
from damla.listings.queries import SELECT_LISTING_SUMMARIES
from damla.listings.schemas import ApplicationResponse
from damla.opportunities.queries import convert_opportunity_row

SELECT_APPLICATIONS = (
    SELECT_LISTING_SUMMARIES.add_columns(
        Bundle(
            "application",
            Application.id,
            Application.listing_id,
            Application.user_id,
            Application.message,
            Application.status,
            Application.created_at,
            Application.applied_at,
            Application.accepted_at,
            Application.rejected_at,
            Application.withdrawn_at,
            Application.completed_at,
            Certificate.id.label("certificate_id"),
        )
    )
    .join(Application, Application.listing_id == Listing.id)
    .outerjoin(
        Certificate,
        and_(
            Application.status == ApplicationStatus.COMPLETED,
            Certificate.user_id == Application.user_id,
            Certificate.source_id == func.coalesce(Listing.event_id, Listing.id),
        ),
    )
)


def convert_application_row(settings: Settings, row: AnyRow) -> dict[str, Any]:
    """Return the fields of ApplicationResponse for a row of SELECT_APPLICATIONS."""
    listing = convert_opportunity_row(settings, row)
    return {**row.application._asdict(), "listing": listing}


def fetch_application(
    session: Session, settings: Settings, application_id: UUID
) -> ApplicationResponse:
    row = session.execute(SELECT_APPLICATIONS.where(Application.id == application_id)).one()
    return ApplicationResponse(**convert_application_row(settings, row))


def fetch_user_applications(
    session: Session,
    settings: Settings,
    user_id: UUID,
    statuses: list[ApplicationStatus] | None,
    page: PageParams,
) -> Page[ApplicationResponse]:
    statement = SELECT_APPLICATIONS.where(
        Application.user_id == user_id, Listing.removed_at.is_(None)
    )
    if statuses:
        statement = statement.where(Application.status.in_(statuses))
    query = KeysetQuery(statement, Application.applied_at, Application.id, descending=True)
    return query.fetch_page(
        session, page, lambda row: ApplicationResponse(**convert_application_row(settings, row))
    )
