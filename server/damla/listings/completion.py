from datetime import datetime

from sqlalchemy.orm import Session

from damla.accounts.models import User
from damla.certificates.models import CertificateSourceType
from damla.impact.models import ActivityType
from damla.listings.models import Listing
from damla.opportunities.awards import AwardSource, grant_award


def award_completion(session: Session, listing: Listing, user: User, now: datetime) -> None:
    """Record the points and issue the certificate. Unique constraints make each happen once."""
    # With the event as their source, this completion and the check-in share one award.
    source_id = listing.event_id or listing.id
    source_type = CertificateSourceType.EVENT if listing.event_id else CertificateSourceType.LISTING
    source = AwardSource(ActivityType.COMPLETION, source_type, source_id)
    grant_award(session, listing, user, source, now)
