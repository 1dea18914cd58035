from typing import Annotated
from uuid import UUID

from fastapi import Depends

from damla.checkin.service import LOCK_REGISTRATIONS
from damla.core.dependencies import SessionDep
from damla.core.errors import NotFoundError
from damla.events.dependencies import StaffedEventDep
from damla.events.locks import share_lock_event
from damla.events.models import Registration


def provide_locked_registration(
    event: StaffedEventDep, registration_id: UUID, session: SessionDep
) -> Registration:
    share_lock_event(session, event.id)
    registration = session.scalar(
        LOCK_REGISTRATIONS.filter_by(id=registration_id, event_id=event.id)
    )
    if registration is None:
        raise NotFoundError(f"Event {event.id} has no registration with id {registration_id}")
    return registration


LockedRegistrationDep = Annotated[Registration, Depends(provide_locked_registration)]
