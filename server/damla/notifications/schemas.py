from datetime import datetime
from typing import Annotated, Any, Literal
from uuid import UUID

from pydantic import Discriminator, Field, RootModel, Tag, computed_field

from damla.core.schemas import ApiModel, SingleLineText
from damla.notifications.types import NotificationItemType, NotificationType, get_item_type


class BloodAlertDetails(ApiModel):
    city: str
    city_name: str
    localized_city_names: dict[str, str] = Field(description="By language, where not `cityName`")
    time_zone: str
    needed_by: datetime


class NotificationResponse(ApiModel):
    """An inbox item, and the message that pushes it. Clients translate a sentence for `type`."""

    id: UUID
    type: NotificationType
    item_id: UUID
    created_at: datetime
    title: str | None = Field(default=None, description="The item's title or name")
    organisation_name: str | None = None
    body: str | None = Field(default=None, description="The text of an announcement")
    code: str | None = Field(
        default=None, description="An enum value that clients translate: a badge or a blood type"
    )
    count: int | None = Field(default=None, description="Points, units or remaining days")
    blood_alert: BloodAlertDetails | None = Field(
        default=None, description="Only for blood_request_created"
    )

    @computed_field  # type: ignore[prop-decorator]
    @property
    def item_type(self) -> NotificationItemType:
        return get_item_type(self.type)


class AuthenticationMessage(ApiModel):
    session_token: SingleLineText


class ReadyMessage(ApiModel):
    """The socket is subscribed, and earlier messages may have been missed: fetch them now."""

    type: Literal["ready"] = "ready"
    heartbeat_interval_seconds: float


class HeartbeatMessage(ApiModel):
    """Sent at every heartbeat interval, so that a client can detect a half-open connection."""

    type: Literal["heartbeat"] = "heartbeat"


class ChangeMessage(ApiModel):
    """Cached responses of the routes with these OpenAPI tags are stale."""

    type: Literal["change"] = "change"
    tags: list[str]
    item_id: UUID | None


def get_message_tag(message: Any) -> str:  # noqa: ANN401
    """Pydantic discriminates only by Literal fields, and a notification's `type` is an enum."""
    message_type: str = message["type"] if isinstance(message, dict) else message.type
    return "notification" if message_type in list(NotificationType) else message_type


class PushMessage(
    RootModel[
        Annotated[
            Annotated[ReadyMessage, Tag("ready")]
            | Annotated[HeartbeatMessage, Tag("heartbeat")]
            | Annotated[ChangeMessage, Tag("change")]
            | Annotated[NotificationResponse, Tag("notification")],
            Discriminator(get_message_tag),
        ]
    ]
):
    """Any message that the server sends on /ws, discriminated by `type`."""
