from typing import Annotated
from uuid import UUID

from fastapi import Depends

from damla.accounts.dependencies import CurrentUserDep
from damla.blood.models import BloodRequest
from damla.blood.queries import Viewer, fetch_visible_row
from damla.core.dependencies import NowDep, SessionDep, SettingsDep
from damla.core.errors import ForbiddenError


async def provide_viewer(user: CurrentUserDep, settings: SettingsDep, now: NowDep) -> Viewer:
    return Viewer(user, settings, now)


ViewerDep = Annotated[Viewer, Depends(provide_viewer)]


def provide_visible_request(
    request_id: UUID, user: CurrentUserDep, session: SessionDep
) -> BloodRequest:
    request: BloodRequest = fetch_visible_row(session, user.id, request_id).BloodRequest
    return request


VisibleRequestDep = Annotated[BloodRequest, Depends(provide_visible_request)]


async def provide_own_request(request: VisibleRequestDep, user: CurrentUserDep) -> BloodRequest:
    if request.creator_id != user.id:
        raise ForbiddenError(f"User {user.id} did not create blood request {request.id}")
    return request


OwnRequestDep = Annotated[BloodRequest, Depends(provide_own_request)]
