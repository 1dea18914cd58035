"""Each dependency loads the row that the path names, with a query scoped to the caller."""

from typing import Annotated
from uuid import UUID

from fastapi import Depends
from sqlalchemy import select
from sqlalchemy.orm import contains_eager

from damla.accounts.dependencies import CurrentUserDep
from damla.core.dependencies import SessionDep
from damla.core.errors import NotFoundError
from damla.listings.models import Application, Listing
from damla.organisations.members import build_is_member_condition


def provide_own_application(
    application_id: UUID, user: CurrentUserDep, session: SessionDep
) -> Application:
    application = session.scalar(select(Application).filter_by(id=application_id, user_id=user.id))
    if application is None:
        raise NotFoundError(f"User {user.id} has no application with id {application_id}")
    return application


def provide_managed_listing(listing_id: UUID, user: CurrentUserDep, session: SessionDep) -> Listing:
    listing = session.scalar(
        select(Listing).where(
            Listing.id == listing_id, build_is_member_condition(user.id, Listing.organisation_id)
        )
    )
    if listing is None:
        raise NotFoundError(f"User {user.id} manages no listing with id {listing_id}")
    return listing


def provide_managed_application(
    application_id: UUID, user: CurrentUserDep, session: SessionDep
) -> Application:
    application = session.scalar(
        select(Application)
        .join(Listing)
        .where(
            Application.id == application_id,
            build_is_member_condition(user.id, Listing.organisation_id),
        )
        .options(contains_eager(Application.listing))
    )
    if application is None:
        raise NotFoundError(f"User {user.id} manages no application with id {application_id}")
    return application


OwnApplicationDep = Annotated[Application, Depends(provide_own_application)]
ManagedListingDep = Annotated[Listing, Depends(provide_managed_listing)]
ManagedApplicationDep = Annotated[Application, Depends(provide_managed_application)]
