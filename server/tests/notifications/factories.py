from datetime import UTC, datetime
from uuid import uuid4

from damla.notifications.service import notify_users
from damla.notifications.types import NotificationType


def create_notification(session, users, now=None, **text_parameters):
    """Notify `users` of a cancelled listing, commit, and return the item id."""
    item_id = uuid4()
    notify_users(
        session,
        [user.id for user in users],
        NotificationType.LISTING_CANCELLED,
        item_id,
        now or datetime.now(UTC),
        **text_parameters,
    )
    session.commit()
    return item_id
