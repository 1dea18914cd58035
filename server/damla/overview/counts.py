"""What an organisation has yet to do, and its all-time totals. Each is one statement."""

from datetime import datetime

from sqlalchemy import ColumnElement, FromClause, ScalarSelect, distinct, exists, func, join, select
from sqlalchemy.orm import Session

from damla.certificates.models import Certificate
from damla.core.database import Base
from damla.events.models import Event, EventStatus, Registration, RegistrationStatus
from damla.giving.manage_queries import build_is_party_condition
from damla.giving.models import Brand, Donation, DonationStatus, Payout, Product
from damla.listings.manage_queries import AwaitedAction, build_awaiting_condition
from damla.listings.models import Application, Listing, ListingStatus
from damla.organisations.models import Organisation, OrganisationType
from damla.overview.schemas import OverviewAttention, OverviewTotals


def fetch_attention(
    session: Session, organisation: Organisation, now: datetime
) -> OverviewAttention:
    is_own_listing = Listing.organisation_id == organisation.id
    is_own_event = Event.organisation_id == organisation.id

    def count_applications(action: AwaitedAction) -> ScalarSelect[int]:
        is_awaiting = build_awaiting_condition(action, now)
        return _select_count(join(Application, Listing), is_own_listing, is_awaiting)

    statement = select(
        count_applications(AwaitedAction.DECISION).label("pending_application_count"),
        count_applications(AwaitedAction.COMPLETION).label("uncompleted_application_count"),
        _select_count(
            join(Registration, Event),
            is_own_event,
            Event.status != EventStatus.CANCELLED,
            Event.end_at > now,
            Registration.status == RegistrationStatus.WAITLISTED,
        ).label("waitlisted_count"),
        _select_count(Payout, Payout.ngo_id == organisation.id, Payout.received_at.is_(None)).label(
            "unconfirmed_payout_count"
        ),
        _select_count(
            Donation,
            build_is_party_condition(Donation, organisation),
            Donation.ngo_id != organisation.id,
            Donation.status == DonationStatus.CONFIRMED,
            Donation.amount > 0,
            Donation.payout_id.is_(None),
            Donation.payout_due_at <= now,
        ).label("overdue_donation_count"),
        exists().where(Brand.organisation_id == organisation.id).label("has_brand_settings"),
        (exists().where(is_own_listing) | exists().where(is_own_event)).label("has_opportunity"),
    )
    row = session.execute(statement).one()
    is_brand = organisation.type is OrganisationType.BRAND
    return OverviewAttention(
        **row._asdict(),
        needs_brand_settings=is_brand and not row.has_brand_settings,
        needs_first_opportunity=not is_brand and not row.has_opportunity,
    )


def fetch_totals(session: Session, organisation: Organisation, now: datetime) -> OverviewTotals:
    is_own_donation = build_is_party_condition(Donation, organisation)
    is_own_brand = Brand.organisation_id == organisation.id
    statement = select(
        func.count(distinct(Certificate.user_id)).label("participant_count"),
        func.count().label("certificate_count"),
        func.coalesce(func.sum(Certificate.hours), 0).label("hours"),
        _select_count(
            Listing,
            Listing.organisation_id == organisation.id,
            Listing.status == ListingStatus.OPEN,
            Listing.end_at > now,
        ).label("open_listing_count"),
        _select_count(Donation, is_own_donation, Donation.amount > 0).label("donation_count"),
        _select_count(join(Product, Brand), is_own_brand).label("product_count"),
    ).where(Certificate.organisation_id == organisation.id, ~Certificate.revoked)
    return OverviewTotals.model_validate(session.execute(statement).one())


def _select_count(
    source: type[Base] | FromClause, *conditions: ColumnElement[bool]
) -> ScalarSelect[int]:
    return select(func.count()).select_from(source).where(*conditions).scalar_subquery()
