from collections.abc import Mapping
from datetime import datetime

from sqlalchemy.orm import Session

from damla.accounts.models import User
from damla.certificates.models import CertificateSourceType
from damla.impact.models import ActivityType
from damla.listings.models import Listing
from damla.opportunities.awards import AwardSource, grant_awards


def award_completion(
    session: Session, listing: Listing, instants_by_user: Mapping[User, datetime], now: datetime
) -> None:
    """Give each user the points and the certificate, unless they already have them."""
    # With the event as their source, this completion and the check-in share one award.
    source_id = listing.event_id or listing.id
    source_type = CertificateSourceType.EVENT if listing.event_id else CertificateSourceType.LISTING
    source = AwardSource(ActivityType.COMPLETION, source_type, source_id)
    grant_awards(session, listing, source, instants_by_user, now)
