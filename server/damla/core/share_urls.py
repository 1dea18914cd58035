from typing import Literal
from uuid import UUID

from damla.core.settings import Settings

SharedItemType = Literal["listing", "event", "blood-request", "invite"]


def build_share_url(settings: Settings, item_type: SharedItemType, item_id: UUID | str) -> str:
    """Return the link that opens the item in the app, or else its page on the website."""
    return f"{settings.public_url}/share/{item_type}/{item_id}"
