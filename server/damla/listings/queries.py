"""Listings as a volunteer sees them. Statements are built once, with `user_id` as a parameter."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Uuid, and_, bindparam
from sqlalchemy.orm import Session

from damla.core.errors import NotFoundError
from damla.core.pagination import AnyRow
from damla.core.settings import Settings
from damla.core.share_urls import build_share_url
from damla.listings.models import Application, ApplicationStatus, Listing, ListingStatus
from damla.listings.rules import get_apply_refusal
from damla.listings.schemas import ListingDetailResponse, ListingSummary
from damla.opportunities.queries import (
    convert_opportunity_row,
    select_opportunities,
    select_opportunity_summaries,
)
from damla.organisations.models import Organisation
from damla.saved_items.models import SavedItemType
from damla.saved_items.service import build_is_saved_condition

USER_ID = bindparam("user_id", type_=Uuid[UUID]())
IS_SAVED = build_is_saved_condition(USER_ID, SavedItemType.LISTING, Listing.id)

SELECT_LISTING_SUMMARIES = select_opportunity_summaries(Listing).add_columns(Listing.status)
SELECT_LISTINGS = select_opportunities(Listing).add_columns(
    Listing.status, Listing.skills, Listing.slots, Listing.filled, Listing.event_id
)
SELECT_PUBLISHED_LISTINGS = (
    SELECT_LISTINGS.add_columns(
        IS_SAVED.label("is_saved"),
        Application.id.label("application_id"),
        Application.status.label("application_status"),
    )
    .outerjoin(
        Application, and_(Application.listing_id == Listing.id, Application.user_id == USER_ID)
    )
    .where(Organisation.verified, Listing.removed_at.is_(None))
)
SELECT_LISTING_DETAIL = SELECT_PUBLISHED_LISTINGS.where(Listing.id == bindparam("listing_id"))
SELECT_OVERLAPPING_LISTING = (
    SELECT_LISTING_SUMMARIES.join(Application, Application.listing_id == Listing.id)
    .where(
        Application.user_id == USER_ID,
        Application.status == ApplicationStatus.ACCEPTED,
        Listing.id != bindparam("listing_id"),
        Listing.status != ListingStatus.CANCELLED,
        Listing.start_at < bindparam("end_at"),
        Listing.end_at > bindparam("start_at"),
    )
    .order_by(Listing.start_at)
    .limit(1)
)


def convert_listing_row(settings: Settings, row: AnyRow, now: datetime) -> dict[str, Any]:
    """Return the fields of ListingResponse for a row of SELECT_PUBLISHED_LISTINGS."""
    fields = convert_opportunity_row(settings, row)
    application = {"id": fields["application_id"], "status": fields["application_status"]}
    fields["application"] = application if application["id"] else None
    fields["apply_refusal"] = get_apply_refusal(
        fields["status"], fields["end_at"], fields["slots"] - fields["filled"], now
    )
    return fields


def fetch_listing_detail(
    session: Session, settings: Settings, listing_id: UUID, user_id: UUID, now: datetime
) -> ListingDetailResponse:
    parameters = {"listing_id": listing_id, "user_id": user_id}
    row = session.execute(SELECT_LISTING_DETAIL, parameters).one_or_none()
    if row is None:
        raise NotFoundError(f"No published listing has id {listing_id}")
    return ListingDetailResponse(
        **convert_listing_row(settings, row, now),
        share_url=build_share_url(settings, "listing", listing_id),
        overlapping_listing=_find_overlapping_listing(session, settings, row, user_id),
    )


def _find_overlapping_listing(
    session: Session, settings: Settings, listing_row: AnyRow, user_id: UUID
) -> ListingSummary | None:
    parameters = {
        "user_id": user_id,
        "listing_id": listing_row.id,
        "start_at": listing_row.start_at,
        "end_at": listing_row.end_at,
    }
    row = session.execute(SELECT_OVERLAPPING_LISTING, parameters).one_or_none()
    return ListingSummary(**convert_opportunity_row(settings, row)) if row else None
