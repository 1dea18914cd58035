from datetime import datetime

from pydantic import Field

from damla.accounts.models import AlertScope
from damla.core.schemas import ApiModel, Instant, Omittable


class AlertPreferencesResponse(ApiModel):
    scope: AlertScope
    is_mail_enabled: bool = Field(description="Also mail the requests of the user's own city")
    paused_until: datetime | None = Field(description="Null unless a pause is in effect")


class AlertPreferencesUpdate(ApiModel):
    scope: Omittable[AlertScope] = None
    is_mail_enabled: Omittable[bool] = None


class AlertPauseRequest(ApiModel):
    paused_until: Omittable[Instant] = Field(default=None, description="Default: in 120 days")
