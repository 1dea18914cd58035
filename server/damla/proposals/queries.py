from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from damla.accounts.models import User
from damla.core.pagination import AnyRow, KeysetQuery, Page, PageParams
from damla.funding.models import Grant
from damla.funding.queries import fetch_grant
from damla.proposals.budget import calculate_budget
from damla.proposals.checks import check_proposal
from damla.proposals.content import ProposalSection
from damla.proposals.models import Proposal
from damla.proposals.schemas import CitationResponse, ProposalResponse, ProposalSummary


def fetch_proposal(session: Session, proposal: Proposal, now: datetime) -> ProposalResponse:
    content, grant_id = proposal.get_content(), proposal.grant_id
    grant = fetch_grant(session, proposal.organisation, grant_id, now) if grant_id else None
    budget = calculate_budget(content)
    return ProposalResponse(
        id=proposal.id,
        language=proposal.language,
        version=proposal.version,
        content=content,
        grant=grant,
        citations=[CitationResponse.model_validate(citation) for citation in proposal.citations],
        budget=budget,
        findings=check_proposal(content, proposal.citations, budget, grant),
        updated_at=proposal.updated_at,
        editor_name=proposal.editor.display_name if proposal.editor else None,
    )


def fetch_proposals(
    session: Session, organisation_id: UUID, grant_id: UUID | None, page: PageParams
) -> Page[ProposalSummary]:
    statement = (
        select(Proposal, Grant.title.label("grant_title"), User.display_name)
        .outerjoin(Grant, Grant.id == Proposal.grant_id)
        .outerjoin(Proposal.editor)
        .where(Proposal.organisation_id == organisation_id)
    )
    if grant_id:
        statement = statement.where(Proposal.grant_id == grant_id)
    query = KeysetQuery(statement, Proposal.updated_at, Proposal.id, descending=True)
    return query.fetch_page(session, page, _build_summary)


def _build_summary(row: AnyRow) -> ProposalSummary:
    proposal: Proposal = row.Proposal
    content = proposal.get_content()
    return ProposalSummary(
        id=proposal.id,
        title=content.title,
        grant_title=row.grant_title,
        written_section_count=len(ProposalSection) - len(content.empty_sections),
        requested_amount=calculate_budget(content).requested_amount,
        currency=content.currency,
        updated_at=proposal.updated_at,
        editor_name=row.display_name,
    )
