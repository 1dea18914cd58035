"""Listings and applications as their organisation sees them."""

from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum, auto
from functools import partial
from typing import Annotated
from uuid import UUID

from fastapi import Query
from sqlalchemy import ColumnElement, ScalarSelect, func, select, true
from sqlalchemy.orm import Bundle, Session, aliased

from damla.accounts.models import User
from damla.core.pagination import AnyRow, AnySelect, KeysetQuery, Page, PageParams
from damla.core.search import (
    SearchText,
    filter_by_search_text,
)
from damla.core.settings import Settings
from damla.listings.application_queries import SELECT_APPLICATIONS, convert_application_row
from damla.listings.models import Application, ApplicationStatus, Listing, ListingStatus
from damla.listings.queries import SELECT_LISTINGS
from damla.listings.schemas import ManagedApplicationResponse, ManagedListingResponse
from damla.opportunities.queries import build_schedule_query, convert_opportunity_row


@dataclass(frozen=True)
class ManagedListingFilters:
    status: ListingStatus | None = None
    ended: bool | None = None
    q: SearchText = ""


class AwaitedAction(StrEnum):
    """What an application needs from the organisation."""

    DECISION = auto()
    COMPLETION = auto()


@dataclass(frozen=True)
class ManagedApplicationFilters:
    listing_id: Annotated[UUID | None, Query(alias="listingId")] = None
    status: Annotated[list[ApplicationStatus] | None, Query()] = None
    awaiting: AwaitedAction | None = None


def build_awaiting_condition(action: AwaitedAction, now: datetime) -> ColumnElement[bool]:
    """For a statement that joins Application and Listing."""
    is_not_cancelled = Listing.status != ListingStatus.CANCELLED
    if action is AwaitedAction.DECISION:
        return is_not_cancelled & (Application.status == ApplicationStatus.PENDING)
    is_accepted = Application.status == ApplicationStatus.ACCEPTED
    return is_not_cancelled & is_accepted & (Listing.end_at <= now)


def _select_application_count(status: ApplicationStatus) -> ScalarSelect[int]:
    return (
        select(func.count())
        .where(Application.listing_id == Listing.id, Application.status == status)
        .scalar_subquery()
    )


def _select_managed_applications() -> AnySelect:
    other_application, other_listing = aliased(Application), aliased(Listing)
    is_completed = other_application.status == ApplicationStatus.COMPLETED
    completed_hours = func.sum(other_listing.hours).filter(is_completed)
    history = (
        select(
            func.count().label("application_count"),
            func.count().filter(is_completed).label("completed_count"),
            func.coalesce(completed_hours, 0).label("completed_hours"),
        )
        .join_from(other_application, other_listing)
        .where(
            other_application.user_id == Application.user_id,
            other_listing.organisation_id == Listing.organisation_id,
            other_listing.id != Listing.id,
        )
        .lateral("history")
    )
    return (
        SELECT_APPLICATIONS.join(User, User.id == Application.user_id)
        .join(history, true())
        .add_columns(Bundle("applicant", User.display_name, User.skills, *history.columns))
    )


SELECT_MANAGED_LISTINGS = SELECT_LISTINGS.add_columns(
    Listing.created_at,
    _select_application_count(ApplicationStatus.PENDING).label("pending_count"),
    _select_application_count(ApplicationStatus.COMPLETED).label("completed_count"),
)
SELECT_MANAGED_APPLICATIONS = _select_managed_applications()


def fetch_managed_listing(
    session: Session, settings: Settings, listing_id: UUID
) -> ManagedListingResponse:
    row = session.execute(SELECT_MANAGED_LISTINGS.where(Listing.id == listing_id)).one()
    return _build_listing_response(settings, row)


def fetch_managed_listings(
    session: Session,
    settings: Settings,
    organisation_id: UUID,
    filters: ManagedListingFilters,
    page: PageParams,
    now: datetime,
) -> Page[ManagedListingResponse]:
    statement = SELECT_MANAGED_LISTINGS.where(Listing.organisation_id == organisation_id)
    if filters.status is not None:
        statement = statement.where(Listing.status == filters.status)
    statement = filter_by_search_text(statement, Listing.search_vector, filters.q)
    query = build_schedule_query(Listing, statement, filters.ended, now)
    return query.fetch_page(session, page, partial(_build_listing_response, settings))


def fetch_managed_application(
    session: Session, settings: Settings, application_id: UUID
) -> ManagedApplicationResponse:
    row = session.execute(SELECT_MANAGED_APPLICATIONS.where(Application.id == application_id)).one()
    return _build_application_response(settings, row)


def fetch_managed_applications(
    session: Session,
    settings: Settings,
    organisation_id: UUID,
    filters: ManagedApplicationFilters,
    page: PageParams,
    now: datetime,
) -> Page[ManagedApplicationResponse]:
    """In the order in which the volunteers applied."""
    statement = select(Application.id).join(Listing).filter_by(organisation_id=organisation_id)
    if filters.listing_id is not None:
        statement = statement.where(Listing.id == filters.listing_id)
    if filters.status:
        statement = statement.where(Application.status.in_(filters.status))
    if filters.awaiting:
        statement = statement.where(build_awaiting_condition(filters.awaiting, now))
    sort_keys = (Application.applied_at, Application.id)
    # Paging ids first limits the joins and each applicant's history to the rows of one page.
    id_page = KeysetQuery(statement, *sort_keys).fetch_page(session, page, lambda row: row.id)
    rows = session.execute(
        SELECT_MANAGED_APPLICATIONS.where(Application.id.in_(id_page.items)).order_by(*sort_keys)
    )
    return Page(
        items=[_build_application_response(settings, row) for row in rows],
        next_cursor=id_page.next_cursor,
    )


def _build_listing_response(settings: Settings, row: AnyRow) -> ManagedListingResponse:
    return ManagedListingResponse(**convert_opportunity_row(settings, row))


def _build_application_response(settings: Settings, row: AnyRow) -> ManagedApplicationResponse:
    return ManagedApplicationResponse(
        **convert_application_row(settings, row), applicant=row.applicant._asdict()
    )
