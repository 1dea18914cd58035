from typing import Annotated
from uuid import UUID

from fastapi import Depends
from sqlalchemy import select

from damla.core.dependencies import NowDep, SessionDep
from damla.core.errors import NotFoundError
from damla.organisations.dependencies import ManagedOrganisationDep
from damla.proposals.export.document import build_document
from damla.proposals.export.schemas import ProposalDocument
from damla.proposals.models import Proposal
from damla.proposals.queries import fetch_proposal


def provide_proposal(
    organisation: ManagedOrganisationDep, proposal_id: UUID, session: SessionDep
) -> Proposal:
    statement = select(Proposal).filter_by(id=proposal_id, organisation_id=organisation.id)
    proposal = session.scalar(statement)
    if proposal is None:
        raise NotFoundError(f"Organisation {organisation.id} has no proposal {proposal_id}")
    return proposal


ProposalDep = Annotated[Proposal, Depends(provide_proposal)]


def provide_document(proposal: ProposalDep, session: SessionDep, now: NowDep) -> ProposalDocument:
    return build_document(proposal, fetch_proposal(session, proposal, now), now)


DocumentDep = Annotated[ProposalDocument, Depends(provide_document)]
