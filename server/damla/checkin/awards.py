"""What attending an event earns. Each function requires the locks of its `registrations`."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Session

from damla.certificates.models import CertificateSourceType
from damla.events.models import Event, Registration
from damla.impact.models import ActivityType
from damla.impact.service import record_activities
from damla.listings.completion import award_completion
from damla.listings.event_link import complete_linked_applications, list_organisation_completions
from damla.opportunities.awards import AwardSource, grant_awards


def reward_checkins(
    session: Session, event: Event, registrations: Sequence[Registration], now: datetime
) -> set[UUID]:
    """Apply the effects of new check-ins, and return the ids of the users who received points."""
    complete_linked_applications(session, event, registrations)
    if not event.organisation.verified:
        # A check-in counts towards the streak even while its award is withheld.
        instants = {
            item.user_id: item.checked_in_at for item in registrations if item.checked_in_at
        }
        record_activities(session, ActivityType.CHECK_IN, event.id, instants, now)
    return grant_or_withhold_awards(session, event, registrations, now)


def grant_or_withhold_awards(
    session: Session, event: Event, registrations: Sequence[Registration], now: datetime
) -> set[UUID]:
    """Grant each user the award of their check-in, or else that of a completed linked listing.

    An unverified organisation grants nothing; a job repeats the call once it is verified again.
    Returns the ids of the users who received the award of a check-in.
    """
    for registration in registrations:
        registration.is_award_withheld = not event.organisation.verified
    if not event.organisation.verified:
        return set()

    if absent_user_ids := [item.user_id for item in registrations if not item.checked_in_at]:
        for application in list_organisation_completions(session, event, absent_user_ids):
            completed_at = application.completed_at or event.end_at
            award_completion(session, application.listing, {application.user: completed_at}, now)
    source = AwardSource(ActivityType.CHECK_IN, CertificateSourceType.EVENT, event.id)
    instants = {item.user: item.checked_in_at for item in registrations if item.checked_in_at}
    return grant_awards(session, event, source, instants, now)
