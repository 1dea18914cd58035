"""Each dependency loads the row that the path names, with a query scoped to the caller."""

from typing import Annotated
from uuid import UUID

from fastapi import Depends
from sqlalchemy import select

from damla.accounts.dependencies import CurrentUserDep
from damla.core.dependencies import SessionDep
from damla.core.errors import NotFoundError
from damla.events.access import build_is_staff_condition
from damla.events.models import Event, Registration
from damla.organisations.members import build_is_member_condition


def provide_own_registration(
    registration_id: UUID, user: CurrentUserDep, session: SessionDep
) -> Registration:
    registration = session.scalar(
        select(Registration).filter_by(id=registration_id, user_id=user.id)
    )
    if registration is None:
        raise NotFoundError(f"User {user.id} has no registration with id {registration_id}")
    return registration


def provide_managed_event(event_id: UUID, user: CurrentUserDep, session: SessionDep) -> Event:
    is_member = build_is_member_condition(user.id, Event.organisation_id)
    event = session.scalar(select(Event).where(Event.id == event_id, is_member))
    if event is None:
        raise NotFoundError(f"User {user.id} manages no event with id {event_id}")
    return event


def provide_staffed_event(event_id: UUID, user: CurrentUserDep, session: SessionDep) -> Event:
    event = session.scalar(
        select(Event).where(Event.id == event_id, build_is_staff_condition(user.id))
    )
    if event is None:
        raise NotFoundError(f"User {user.id} is staff of no event with id {event_id}")
    return event


OwnRegistrationDep = Annotated[Registration, Depends(provide_own_registration)]
ManagedEventDep = Annotated[Event, Depends(provide_managed_event)]
StaffedEventDep = Annotated[Event, Depends(provide_staffed_event)]
