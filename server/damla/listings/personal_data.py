from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select, union
from sqlalchemy.orm import Session

from damla.core.schemas import ApiModel
from damla.events.locks import lock_events
from damla.events.models import Event, Registration
from damla.listings.applications import withdraw_application
from damla.listings.models import Application, ApplicationStatus, Listing
from damla.listings.rules import SLOT_HOLDING_STATUSES
from damla.listings.service import lock_listing, publish_listing_change


class ExportedApplication(ApiModel):
    listing_id: UUID
    title: str
    message: str
    status: ApplicationStatus
    applied_at: datetime


def lock_opportunities(session: Session, user_id: UUID) -> None:
    """Lock the user's events and listings. Call it before locking the user, as other writes do."""
    listings = select(Listing).join(Application).where(Application.user_id == user_id)
    registered_event_ids = select(Registration.event_id).filter_by(user_id=user_id)
    linked_event_ids = listings.with_only_columns(Listing.event_id)
    lock_events(session, Event.id.in_(union(registered_event_ids, linked_event_ids)))
    for listing in session.scalars(listings.order_by(Listing.id)).all():
        lock_listing(session, listing)


def erase_personal_data(session: Session, user_id: UUID, now: datetime) -> None:
    """Release the user's slots. An organisation that still expects the user is notified."""
    applications = select(Application).filter_by(user_id=user_id).order_by(Application.listing_id)
    for application in session.scalars(applications).all():
        listing = application.listing
        lock_listing(session, listing)
        session.refresh(application)
        if application.status is ApplicationStatus.ACCEPTED and now < listing.end_at:
            withdraw_application(session, application, now)
        elif application.status in SLOT_HOLDING_STATUSES:
            listing.filled -= 1
        session.execute(delete(Application).filter_by(id=application.id))
        publish_listing_change(session, listing, [])


def export_personal_data(session: Session, user_id: UUID) -> list[ExportedApplication]:
    rows = session.execute(
        select(
            Application.listing_id,
            Listing.title,
            Application.message,
            Application.status,
            Application.applied_at,
        )
        .join_from(Application, Listing)
        .where(Application.user_id == user_id)
        .order_by(Application.applied_at)
    )
    return [ExportedApplication.model_validate(row) for row in rows]
