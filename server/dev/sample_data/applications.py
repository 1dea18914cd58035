"""Applications go through the real services, which add the points, streaks and certificates."""

from datetime import datetime, timedelta

from damla.accounts.models import User
from damla.listings.applications import apply_to_listing, decide_applications, withdraw_application
from damla.listings.models import ApplicationStatus, Listing
from dev.sample_data.context import SeedContext
from dev.sample_data.listings import load_listing_records

DECISION_DELAY = timedelta(hours=5)
PENDING_APPLICANT_COUNT = 2
MESSAGES = [
    "",
    "I live ten minutes away and can come early to help set up.",
    "I'm free for the whole shift and happy to take any task.",
    "I helped with something similar last spring and loved it.",
]

# (listing key, days since applying, status). The consecutive days give Deniz a five-day streak.
DENIZ_APPLICATIONS = [
    ("tea_visits", 4, ApplicationStatus.WITHDRAWN),
    ("adoption_portraits", 3, ApplicationStatus.REJECTED),
    ("emergency_kits", 2, ApplicationStatus.ACCEPTED),
    ("shore_survey", 1, ApplicationStatus.ACCEPTED),
    ("school_mural", 0, ApplicationStatus.PENDING),
]
LEYLA_APPLICATIONS = [
    ("past_meals", 52, ApplicationStatus.COMPLETED),
    ("past_shore", 8, ApplicationStatus.COMPLETED),
    ("health_day", 2, ApplicationStatus.ACCEPTED),
    ("sea_lessons", 1, ApplicationStatus.PENDING),
]


def seed_applications(context: SeedContext) -> None:
    for user, applications in [
        (context.deniz, DENIZ_APPLICATIONS),
        (context.leyla, LEYLA_APPLICATIONS),
    ]:
        for key, days_ago, status in applications:
            applied_at = context.get_past_instant(days_ago)
            _add_applications(context, context.listings[key], [user], status, applied_at)

    for key, record in load_listing_records().items():
        listing = context.listings[key]
        if listing.end_at < context.now:
            others = context.random.sample(context.other_volunteers, record.accepted_count)
            complete_listing(context, listing, [context.deniz, *others])
        elif record.accepted_count:
            _fill_listing(context, listing, record.accepted_count)


def complete_listing(context: SeedContext, listing: Listing, users: list[User]) -> None:
    applied_at = _pick_application_time(context, listing)
    _add_applications(context, listing, users, ApplicationStatus.COMPLETED, applied_at)


def _fill_listing(context: SeedContext, listing: Listing, accepted_count: int) -> None:
    applicant_count = accepted_count + PENDING_APPLICANT_COUNT
    applicants = context.random.sample(context.other_volunteers, applicant_count)
    # Pending applications come first, since a full listing refuses them.
    for status, users in [
        (ApplicationStatus.PENDING, applicants[accepted_count:]),
        (ApplicationStatus.ACCEPTED, applicants[:accepted_count]),
    ]:
        _add_applications(context, listing, users, status, _pick_application_time(context, listing))


def _pick_application_time(context: SeedContext, listing: Listing) -> datetime:
    return listing.created_at + timedelta(days=context.random.uniform(1, 7))


def _add_applications(
    context: SeedContext,
    listing: Listing,
    users: list[User],
    status: ApplicationStatus,
    applied_at: datetime,
) -> None:
    """Apply for each of `users`, and make the transitions that lead to `status`."""
    session = context.session
    applications = [
        apply_to_listing(session, listing, user, context.random.choice(MESSAGES), applied_at)
        for user in users
    ]
    ids = {application.id for application in applications}
    decided_at = applied_at + DECISION_DELAY
    match status:
        case ApplicationStatus.WITHDRAWN:
            for application in applications:
                withdraw_application(session, application, decided_at)
        case ApplicationStatus.ACCEPTED | ApplicationStatus.REJECTED:
            decide_applications(session, listing, ids, status, decided_at)
        case ApplicationStatus.COMPLETED:
            decide_applications(session, listing, ids, ApplicationStatus.ACCEPTED, decided_at)
            decide_applications(session, listing, ids, status, listing.end_at + DECISION_DELAY)
