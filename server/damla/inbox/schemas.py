from pydantic import Field

from damla.core.schemas import ApiModel, Instant
from damla.notifications.schemas import NotificationResponse

MAX_UNREAD_COUNT = 100


class InboxItem(NotificationResponse):
    is_read: bool


class UnreadCountResponse(ApiModel):
    count: int = Field(description=f"Counting stops at {MAX_UNREAD_COUNT}")


class MarkReadRequest(ApiModel):
    read_until: Instant = Field(description="The createdAt of the newest item that the user saw")
