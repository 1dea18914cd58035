"""Fictional data for development, dated relative to the moment of seeding."""

from datetime import datetime

from sqlalchemy.orm import Session

from dev.sample_data.announcements import seed_announcements
from dev.sample_data.applications import seed_applications
from dev.sample_data.blood import seed_blood_requests
from dev.sample_data.checkins import seed_checkins
from dev.sample_data.communities import seed_communities
from dev.sample_data.context import SeedContext
from dev.sample_data.data_library import seed_data_library
from dev.sample_data.events import seed_events
from dev.sample_data.funding import seed_grants
from dev.sample_data.giving import seed_giving
from dev.sample_data.impact import seed_impact
from dev.sample_data.listings import seed_listings
from dev.sample_data.moderation import seed_moderation
from dev.sample_data.ngo_history import seed_ngo_history
from dev.sample_data.organisations import has_sample_organisations, seed_organisations
from dev.sample_data.proposals import seed_proposals
from dev.sample_data.users import seed_users

# In dependency order: a step reads what earlier steps put in the context.
SEED_STEPS = [
    seed_users,
    seed_organisations,
    seed_communities,
    seed_giving,
    seed_listings,
    seed_events,
    seed_applications,
    seed_checkins,
    seed_announcements,
    seed_moderation,
    seed_blood_requests,
    seed_ngo_history,
    seed_impact,
    seed_grants,
    seed_data_library,
    seed_proposals,
]


def seed_sample_data(session: Session, now: datetime) -> None:
    """Add the sample data unless it is already there. The caller commits."""
    if has_sample_organisations(session):
        return
    context = SeedContext(session, now)
    for seed_step in SEED_STEPS:
        seed_step(context)
        session.flush()
