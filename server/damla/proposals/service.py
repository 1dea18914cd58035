from datetime import datetime
from uuid import uuid4

from babel.numbers import get_territory_currencies
from sqlalchemy.orm import Session

from damla.accounts.models import User
from damla.core.idempotency import find_previously_created, validate_same_values
from damla.funding.service import find_visible_grant, get_visible_grant, start_drafting
from damla.organisations.members import publish_change_to_members
from damla.organisations.models import Organisation
from damla.proposals.content import create_empty_content
from damla.proposals.errors import ProposalVersionConflictError
from damla.proposals.models import Proposal
from damla.proposals.schemas import ProposalCreate, ProposalUpdate

FALLBACK_CURRENCY = "EUR"


def create_proposal(
    session: Session, organisation: Organisation, user: User, body: ProposalCreate, now: datetime
) -> Proposal:
    is_own_proposal = Proposal.organisation_id == organisation.id
    if existing := find_previously_created(session, Proposal, body.id, is_own_proposal):
        validate_same_values(existing, body.model_dump())
        return existing
    currency = _get_local_currency(organisation)
    if body.grant_id:
        grant = get_visible_grant(session, organisation.id, body.grant_id)
        start_drafting(session, organisation.id, grant)
        currency = grant.currency
    proposal = Proposal(
        id=body.id or uuid4(),
        organisation=organisation,
        language=body.language,
        updated_at=now,
        editor=user,
    )
    proposal.set_content(create_empty_content(body.title, body.grant_id, currency))
    session.add(proposal)
    session.flush()
    _publish_change(session, proposal)
    return proposal


def save_proposal(
    session: Session, proposal: Proposal, user: User, body: ProposalUpdate, now: datetime
) -> None:
    """Refuse a save over a newer version, unless it repeats that version's content."""
    # Without the lock, two saves of one version would both pass the comparison.
    session.refresh(proposal, with_for_update=True)
    content = body.content
    if content.grant_id and content.grant_id != proposal.grant_id:
        if grant := find_visible_grant(session, proposal.organisation_id, content.grant_id):
            start_drafting(session, proposal.organisation_id, grant)
        else:
            # A grant deleted during editing must not prevent saving the text.
            content = content.model_copy(update={"grant_id": None})
    if content == proposal.get_content():
        return
    if body.version != proposal.version:
        raise ProposalVersionConflictError(
            f"Proposal {proposal.id} is at version {proposal.version}, not {body.version}"
        )
    proposal.set_content(content)
    proposal.version += 1
    proposal.updated_at = now
    proposal.editor = user
    _publish_change(session, proposal)


def delete_proposal(session: Session, proposal: Proposal) -> None:
    _publish_change(session, proposal)
    session.delete(proposal)


def _get_local_currency(organisation: Organisation) -> str:
    currencies = get_territory_currencies(organisation.city.country_code)
    return currencies[0] if currencies else FALLBACK_CURRENCY


def _publish_change(session: Session, proposal: Proposal) -> None:
    publish_change_to_members(session, proposal.organisation_id, ["proposals"], proposal.id)
