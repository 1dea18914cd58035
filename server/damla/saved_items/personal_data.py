from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from damla.core.schemas import ApiModel
from damla.saved_items.models import SavedItem, SavedItemType


class ExportedSavedItem(ApiModel):
    item_type: SavedItemType
    item_id: UUID
    created_at: datetime


def export_personal_data(session: Session, user_id: UUID) -> list[ExportedSavedItem]:
    items = session.scalars(
        select(SavedItem).filter_by(user_id=user_id).order_by(SavedItem.created_at)
    )
    return [ExportedSavedItem.model_validate(item) for item in items]
