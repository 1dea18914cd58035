from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Session

from damla.accounts.models import User
from damla.certificates.models import CertificateSourceType
from damla.certificates.service import CompletedWork, issue_certificates
from damla.impact.activities import Award
from damla.impact.models import ActivityType
from damla.impact.service import record_activities
from damla.opportunities.models import Opportunity


@dataclass(frozen=True)
class AwardSource:
    """The action that earns an award. A user gets one award for each `source_id`."""

    activity_type: ActivityType
    source_type: CertificateSourceType
    source_id: UUID


def grant_awards(
    session: Session,
    opportunity: Opportunity,
    source: AwardSource,
    instants_by_user: Mapping[User, datetime],
    now: datetime,
) -> set[UUID]:
    """Give points and a certificate to the users who have none for `source`; return their ids."""
    award = Award(
        points=opportunity.points,
        hours=opportunity.hours,
        title=opportunity.title,
        category=opportunity.category,
        city_id=opportunity.city_id,
        address=opportunity.address,
        organisation_id=opportunity.organisation_id,
    )
    instants_by_user_id = {user.id: instant for user, instant in instants_by_user.items()}
    awarded_user_ids = record_activities(
        session, source.activity_type, source.source_id, instants_by_user_id, now, award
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
    issue_certificates(session, work, instants_by_user)
    return awarded_user_ids
