from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from damla.accounts.models import User
from damla.core.pagination import KeysetQuery, Page, PageParams
from damla.notifications.models import Notification
from damla.notifications.schemas import NotificationResponse

_INBOX_QUERY = KeysetQuery(
    select(Notification).where(Notification.user_id == bindparam("user_id")),
    Notification.created_at,
    Notification.id,
    descending=True,
)


def fetch_inbox_page(session: Session, user: User, page: PageParams) -> Page[NotificationResponse]:
    return _INBOX_QUERY.fetch_page(
        session,
        page,
        lambda row: NotificationResponse.model_validate(row.Notification),
        {"user_id": user.id},
    )
