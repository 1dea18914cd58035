from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from damla.accounts.dependencies import CurrentUserDep
from damla.core.dependencies import SessionDep
from damla.saved_items.models import SavedItemType
from damla.saved_items.service import add_saved_item, remove_saved_item

router = APIRouter(tags=["savedItems"])

ItemType = Annotated[SavedItemType, Path(alias="itemType")]
ItemId = Annotated[UUID, Path(alias="itemId")]


@router.put("/saved-items/{itemType}/{itemId}", status_code=204)
def save_item(
    session: SessionDep, user: CurrentUserDep, item_type: ItemType, item_id: ItemId
) -> None:
    add_saved_item(session, user.id, item_type, item_id)


@router.delete("/saved-items/{itemType}/{itemId}", status_code=204)
def unsave_item(
    session: SessionDep, user: CurrentUserDep, item_type: ItemType, item_id: ItemId
) -> None:
    remove_saved_item(session, user.id, item_type, item_id)
