from sqlalchemy import select

from damla.notifications.models import Notification
from damla.notifications.schemas import ChangeMessage


def list_notified_user_ids(session, notification_type):
    """Return a sorted list, with one entry for each stored notification."""
    return sorted(session.scalars(select(Notification.user_id).filter_by(type=notification_type)))


def get_change_recipient_ids(gateways, tag):
    return {
        send.user_id
        for send in gateways.push.sends
        if isinstance(send.payload, ChangeMessage) and tag in send.payload.tags
    }
