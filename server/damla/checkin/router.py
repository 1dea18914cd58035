from fastapi import APIRouter

from damla.accounts.dependencies import CurrentUserDep, UserTransactionDep
from damla.checkin import confirmations, print_router, service, staff_router
from damla.checkin.jobs import handle_event_cancellation
from damla.checkin.schemas import CheckinCreate, CheckinRequestCreate, CheckinResponse
from damla.core.dependencies import NowDep, SessionDep, SettingsDep
from damla.events.editing import register_cancellation_handler
from damla.events.queries import fetch_registration
from damla.events.schemas import RegistrationResponse

register_cancellation_handler(handle_event_cancellation)

router = APIRouter()
router.include_router(staff_router.router)
router.include_router(print_router.router)


@router.post("/checkin", tags=["checkin"])
async def check_in(
    body: CheckinCreate, transaction: UserTransactionDep, settings: SettingsDep, now: NowDep
) -> CheckinResponse:
    return await transaction.run(
        lambda session, user: service.check_in_with_token(session, settings, user.id, body, now)
    )


@router.post("/checkin-requests", tags=["checkin"])
def request_checkin(
    body: CheckinRequestCreate,
    user: CurrentUserDep,
    session: SessionDep,
    settings: SettingsDep,
    now: NowDep,
) -> RegistrationResponse:
    registration = confirmations.request_confirmation(session, user.id, body.ticket_code, now)
    return fetch_registration(session, settings, registration)
