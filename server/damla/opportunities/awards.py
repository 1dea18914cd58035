from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Session

from damla.accounts.models import User
from damla.certificates.models import CertificateSourceType
from damla.certificates.service import CompletedWork, issue_certificate
from damla.impact.models import ActivityType
from damla.impact.service import Award, record_activity
from damla.opportunities.models import Opportunity


@dataclass(frozen=True)
class AwardSource:
    """The action that earns an award. A user gets one award for each `source_id`."""

    activity_type: ActivityType
    source_type: CertificateSourceType
    source_id: UUID


def grant_award(
    session: Session,
    opportunity: Opportunity,
    user: User,
    source: AwardSource,
    earned_at: datetime,
) -> bool:
    """Record the points and issue the certificate. Returns False if `user` already had them."""
    award = Award(
        points=opportunity.points,
        hours=opportunity.hours,
        title=opportunity.title,
        category=opportunity.category,
        city_id=opportunity.city_id,
        address=opportunity.address,
        organisation_id=opportunity.organisation_id,
    )
    is_awarded = record_activity(
        session, user.id, source.activity_type, source.source_id, earned_at, award
    )
    work = CompletedWork(
        source_type=source.source_type,
        source_id=source.source_id,
        organisation_id=opportunity.organisation_id,
        issuer_name=opportunity.organisation.name,
        title=opportunity.title,
        start_at=opportunity.start_at,
        end_at=opportunity.end_at,
        time_zone=opportunity.city.time_zone,
        hours=opportunity.hours,
    )
    issue_certificate(session, user, work, earned_at)
    return is_awarded
