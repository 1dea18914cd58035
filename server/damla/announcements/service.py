from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import Session

from damla.announcements.errors import (
    AnnouncementLimitReachedError,
    AnnouncementNotAllowedError,
    NoRecipientsError,
)
from damla.announcements.models import Announcement, RecipientGroup
from damla.announcements.recipients import list_recipient_ids
from damla.announcements.schemas import AnnouncementCreate, AnnouncementResponse
from damla.core.errors import RateLimitedError
from damla.core.idempotency import find_previously_created, validate_same_values
from damla.core.pagination import KeysetQuery, Page, PageParams
from damla.core.rate_limits import RateLimit, enforce_rate_limit
from damla.events.models import Event
from damla.listings.models import Listing
from damla.notifications.types import NotificationType
from damla.opportunities.notifications import notify_about_opportunity
from damla.organisations.members import publish_change_to_members

ANNOUNCEMENTS_PER_OPPORTUNITY = RateLimit("announcements", max_count=10, window=timedelta(days=1))


def send_announcement(
    session: Session, opportunity: Listing | Event, request: AnnouncementCreate, now: datetime
) -> Announcement:
    groups = [group for group in RecipientGroup if group in request.groups]
    is_own_row = _build_scope_condition(opportunity)
    if existing := find_previously_created(session, Announcement, request.id, is_own_row):
        validate_same_values(existing, {"body": request.body, "groups": groups})
        return existing
    _validate_published(opportunity)
    recipient_ids = list_recipient_ids(session, opportunity, request.groups)
    if not recipient_ids:
        raise NoRecipientsError(f"groups {', '.join(sorted(request.groups))} contain no user")
    _enforce_daily_limit(session, opportunity, now)

    is_listing = isinstance(opportunity, Listing)
    announcement = Announcement(
        id=request.id,
        listing_id=opportunity.id if is_listing else None,
        event_id=None if is_listing else opportunity.id,
        body=request.body,
        groups=groups,
        recipient_count=len(recipient_ids),
        created_at=now,
    )
    session.add(announcement)
    session.flush()
    notification_type = (
        NotificationType.LISTING_ANNOUNCEMENT if is_listing else NotificationType.EVENT_ANNOUNCEMENT
    )
    notify_about_opportunity(
        session, opportunity, recipient_ids, notification_type, now, request.body
    )
    publish_change_to_members(
        session, opportunity.organisation_id, ["announcements"], opportunity.id
    )
    return announcement


def fetch_announcements(
    session: Session, opportunity: Listing | Event, page: PageParams
) -> Page[AnnouncementResponse]:
    statement = select(Announcement).where(_build_scope_condition(opportunity))
    query = KeysetQuery(statement, Announcement.created_at, Announcement.id, descending=True)
    return query.fetch_page(
        session, page, lambda row: AnnouncementResponse.model_validate(row.Announcement)
    )


def _build_scope_condition(opportunity: Listing | Event) -> ColumnElement[bool]:
    column = Announcement.listing_id if isinstance(opportunity, Listing) else Announcement.event_id
    return column == opportunity.id


def _validate_published(opportunity: Listing | Event) -> None:
    if opportunity.removed_at is not None:
        raise AnnouncementNotAllowedError(f"{opportunity.id} was removed by an administrator")
    if not opportunity.organisation.verified:
        raise AnnouncementNotAllowedError(
            f"Organisation {opportunity.organisation_id} is not verified"
        )


def _enforce_daily_limit(session: Session, opportunity: Listing | Event, now: datetime) -> None:
    try:
        enforce_rate_limit(session, ANNOUNCEMENTS_PER_OPPORTUNITY, str(opportunity.id), now)
    except RateLimitedError as error:
        raise AnnouncementLimitReachedError(error.message) from error
