from datetime import datetime

from sqlalchemy.orm import Session

from damla.accounts.models import User
from damla.certificates.models import CertificateSourceType
from damla.certificates.service import CompletedWork, issue_certificate
from damla.impact.models import ActivityType
from damla.impact.service import Award, record_activity
from damla.listings.models import Listing


def award_completion(session: Session, listing: Listing, user: User, now: datetime) -> None:
    """Record the points and issue the certificate. Unique constraints make each happen once."""
    # With the event as their source, this completion and the check-in share one award.
    source_id = listing.event_id or listing.id
    source_type = CertificateSourceType.EVENT if listing.event_id else CertificateSourceType.LISTING
    award = Award(
        points=listing.points,
        hours=listing.hours,
        title=listing.title,
        category=listing.category,
        city_id=listing.city_id,
        address=listing.address,
        organisation_id=listing.organisation_id,
    )
    record_activity(session, user.id, ActivityType.COMPLETION, source_id, now, award)
    work = CompletedWork(
        source_type=source_type,
        source_id=source_id,
        organisation_id=listing.organisation_id,
        issuer_name=listing.organisation.name,
        title=listing.title,
        start_at=listing.start_at,
        end_at=listing.end_at,
        time_zone=listing.city.time_zone,
        hours=listing.hours,
    )
    issue_certificate(session, user, work, now)
