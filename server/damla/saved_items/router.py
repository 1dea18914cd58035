from uuid import UUID

from fastapi import APIRouter

from damla.accounts.dependencies import CurrentUserDep
from damla.core.dependencies import SessionDep
from damla.saved_items.models import SavedItemType
from damla.saved_items.service import add_saved_item, remove_saved_item

router = APIRouter(tags=["savedItems"])


@router.put("/saved-items/{item_type}/{item_id}", status_code=204)
def save_item(
    session: SessionDep, user: CurrentUserDep, item_type: SavedItemType, item_id: UUID
) -> None:
    add_saved_item(session, user.id, item_type, item_id)


@router.delete("/saved-items/{item_type}/{item_id}", status_code=204)
def unsave_item(
    session: SessionDep, user: CurrentUserDep, item_type: SavedItemType, item_id: UUID
) -> None:
    remove_saved_item(session, user.id, item_type, item_id)
