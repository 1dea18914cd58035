"""`owner_id` is the organisation of a private grant, or None for a curated one."""

from uuid import UUID, uuid4

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from damla.core.errors import FieldReason, InvalidFieldError, NotFoundError, require_field
from damla.core.idempotency import find_previously_created, validate_same_values
from damla.core.search import build_search_vector
from damla.funding.models import Grant, GrantStatus, TrackedGrant
from damla.funding.queries import build_is_visible_condition
from damla.funding.schemas import GrantCreate, GrantFields
from damla.organisations.members import publish_change_to_members


def get_owned_grant(session: Session, owner_id: UUID | None, grant_id: UUID) -> Grant:
    grant = session.scalar(select(Grant).filter_by(id=grant_id, organisation_id=owner_id))
    if grant is None:
        raise NotFoundError(f"No grant has id={grant_id} and organisation_id={owner_id}")
    return grant


def find_visible_grant(session: Session, organisation_id: UUID, grant_id: UUID) -> Grant | None:
    """Locks the grant against deletion, so that the caller can refer to it."""
    return session.scalar(
        select(Grant)
        .where(Grant.id == grant_id, build_is_visible_condition(organisation_id))
        .with_for_update(read=True, key_share=True)
    )


def get_visible_grant(session: Session, organisation_id: UUID, grant_id: UUID) -> Grant:
    grant = find_visible_grant(session, organisation_id, grant_id)
    if grant is None:
        raise NotFoundError(f"Organisation {organisation_id} sees no grant with id {grant_id}")
    return grant


def create_grant(session: Session, owner_id: UUID | None, body: GrantCreate) -> Grant:
    is_own_grant = Grant.organisation_id == owner_id
    if existing := find_previously_created(session, Grant, body.id, is_own_grant):
        validate_same_values(existing, body.model_dump())
        return existing
    grant = Grant(id=body.id or uuid4(), organisation_id=owner_id)
    _assign_fields(grant, body)
    session.add(grant)
    session.flush()
    if owner_id:
        track_grant(session, owner_id, grant, GrantStatus.SAVED)
    return grant


def update_grant(session: Session, grant: Grant, fields: GrantFields) -> None:
    _assign_fields(grant, fields)
    _publish_change(session, grant.organisation_id, grant)


def delete_grant(session: Session, grant: Grant) -> None:
    _publish_change(session, grant.organisation_id, grant)
    session.delete(grant)


def track_grant(session: Session, organisation_id: UUID, grant: Grant, status: GrantStatus) -> None:
    """Any `status` can follow any other, so that a mistake can be corrected."""
    session.execute(
        insert(TrackedGrant)
        .values(organisation_id=organisation_id, grant_id=grant.id, status=status)
        .on_conflict_do_update("pk_tracked_grants", set_={"status": status})
    )
    _publish_change(session, organisation_id, grant)


def start_drafting(session: Session, organisation_id: UUID, grant: Grant) -> None:
    """Set the status to drafting, unless it is already past saved."""
    tracking = session.get(TrackedGrant, (organisation_id, grant.id), with_for_update=True)
    if tracking is None or tracking.status is GrantStatus.SAVED:
        track_grant(session, organisation_id, grant, GrantStatus.DRAFTING)


def untrack_grant(session: Session, organisation_id: UUID, grant: Grant) -> None:
    session.execute(
        delete(TrackedGrant).filter_by(organisation_id=organisation_id, grant_id=grant.id)
    )
    _publish_change(session, organisation_id, grant)


def _assign_fields(grant: Grant, fields: GrantFields) -> None:
    if grant.organisation_id is None:
        require_field(fields.url, "url")
    if fields.min_amount and fields.max_amount and fields.max_amount < fields.min_amount:
        message = f"maxAmount {fields.max_amount} is below minAmount {fields.min_amount}"
        raise InvalidFieldError("maxAmount", FieldReason.TOO_SMALL, message)
    for name, value in fields.model_dump(exclude={"id"}).items():
        setattr(grant, name, value)
    grant.search_vector = build_search_vector(
        fields.title, fields.funder, fields.description, fields.eligibility
    )


def _publish_change(session: Session, organisation_id: UUID | None, grant: Grant) -> None:
    if organisation_id:
        publish_change_to_members(session, organisation_id, ["grants"], grant.id)
