from damla.announcements.models import RecipientGroup
from damla.announcements.schemas import AnnouncementCreate
from damla.announcements.service import send_announcement
from damla.events.rules import CHECKIN_OPENS_BEFORE_START
from dev.sample_data.context import SeedContext

WELCOME_ANNOUNCEMENT = AnnouncementCreate(
    body="Look for the purple flag at the entrance, and bring a water bottle. See you there!",
    groups={RecipientGroup.NOT_ARRIVED, RecipientGroup.CHECKED_IN},
)


def seed_announcements(context: SeedContext) -> None:
    """One for each event whose check-in is open."""
    for event in context.events.values():
        is_checkin_open = event.start_at - CHECKIN_OPENS_BEFORE_START <= context.now < event.end_at
        if is_checkin_open and event.organisation.verified and event.taken_seat_count > 0:
            sent_at = context.get_past_instant(days_ago=1)
            send_announcement(context.session, event, WELCOME_ANNOUNCEMENT, sent_at)
