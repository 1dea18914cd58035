"""Whether a grant suits an organisation, as SQL conditions on `Grant`."""

from collections import Counter
from dataclasses import dataclass
from datetime import date, datetime

from sqlalchemy import ColumnElement, and_, func, or_, select, union_all
from sqlalchemy.orm import Session

from damla.core.taxonomy import Category
from damla.events.models import Event, EventStatus
from damla.funding.models import Grant
from damla.listings.models import Listing, ListingStatus
from damla.organisations.models import Organisation


@dataclass(frozen=True)
class ApplicantProfile:
    organisation: Organisation
    today: date
    opportunity_counts: Counter[Category]

    @property
    def is_open(self) -> ColumnElement[bool]:
        return and_(Grant.last_open_date >= self.today, ~Grant.is_withdrawn)

    @property
    def is_type_eligible(self) -> ColumnElement[bool]:
        types = Grant.organisation_types
        return or_(func.cardinality(types) == 0, types.contains([self.organisation.type]))

    @property
    def is_country_eligible(self) -> ColumnElement[bool]:
        codes, own_code = Grant.country_codes, self.organisation.city.country_code
        return or_(func.cardinality(codes) == 0, codes.contains([own_code]))

    @property
    def is_match(self) -> ColumnElement[bool]:
        has_own_theme = Grant.themes.overlap(list(self.opportunity_counts))
        return and_(
            self.is_open,
            self.is_type_eligible,
            self.is_country_eligible,
            or_(func.cardinality(Grant.themes) == 0, has_own_theme),
        )


def fetch_applicant_profile(
    session: Session, organisation: Organisation, now: datetime
) -> ApplicantProfile:
    categories = union_all(
        select(Listing.category).where(
            Listing.organisation_id == organisation.id, Listing.status != ListingStatus.CANCELLED
        ),
        select(Event.category).where(
            Event.organisation_id == organisation.id, Event.status != EventStatus.CANCELLED
        ),
    ).subquery()
    counts = select(categories.c.category, func.count().label("total")).group_by("category")
    return ApplicantProfile(
        organisation,
        organisation.city.get_local_date(now),
        Counter({row.category: row.total for row in session.execute(counts.order_by("category"))}),
    )
