from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query, Response

from damla.accounts.dependencies import CurrentUserDep, enforce_rendering_limit
from damla.core.dependencies import NowDep, SessionDep
from damla.core.downloads import build_download_headers
from damla.core.pagination import Page, PageParamsDep
from damla.organisations.dependencies import ManagedOrganisationDep
from damla.proposals import citations, queries, service
from damla.proposals.dependencies import DocumentDep, ProposalDep
from damla.proposals.export.docx_writer import render_docx
from damla.proposals.export.schemas import ProposalDocument
from damla.proposals.schemas import (
    CitationCreate,
    CitationResponse,
    ProposalCreate,
    ProposalResponse,
    ProposalSummary,
    ProposalUpdate,
)

router = APIRouter(
    prefix="/manage/organisations/{organisation_id}/proposals", tags=["manage", "proposals"]
)


class DocxResponse(Response):
    media_type = "application/vnd.openxmlformats-officedocument.wordprocessingml.document"


@router.get("", tags=["grants"])
def list_proposals(
    organisation: ManagedOrganisationDep,
    page: PageParamsDep,
    session: SessionDep,
    grant_id: Annotated[UUID | None, Query(alias="grantId")] = None,
) -> Page[ProposalSummary]:
    """Last edited first."""
    return queries.fetch_proposals(session, organisation.id, grant_id, page)


@router.post("", status_code=201)
def create_proposal(
    organisation: ManagedOrganisationDep,
    body: ProposalCreate,
    user: CurrentUserDep,
    session: SessionDep,
    now: NowDep,
) -> ProposalResponse:
    proposal = service.create_proposal(session, organisation, user, body, now)
    return queries.fetch_proposal(session, proposal, now)


@router.get("/{proposal_id}", tags=["grants"])
def get_proposal(proposal: ProposalDep, session: SessionDep, now: NowDep) -> ProposalResponse:
    return queries.fetch_proposal(session, proposal, now)


@router.put("/{proposal_id}")
def save_proposal(
    proposal: ProposalDep,
    body: ProposalUpdate,
    user: CurrentUserDep,
    session: SessionDep,
    now: NowDep,
) -> ProposalResponse:
    """409 `proposal_version_conflict` if somebody saved other content after `version`."""
    service.save_proposal(session, proposal, user, body, now)
    return queries.fetch_proposal(session, proposal, now)


@router.delete("/{proposal_id}", status_code=204)
def delete_proposal(proposal: ProposalDep, session: SessionDep) -> None:
    service.delete_proposal(session, proposal)


@router.post("/{proposal_id}/citations", status_code=201)
def create_citation(
    proposal: ProposalDep, body: CitationCreate, session: SessionDep, now: NowDep
) -> CitationResponse:
    """The server computes the value. The proposal's version does not change."""
    citation = citations.add_citation(session, proposal, body.reference, now)
    return CitationResponse.model_validate(citation)


@router.get("/{proposal_id}/document")
def get_proposal_document(document: DocumentDep) -> ProposalDocument:
    """The content of the DOCX export, for the print view."""
    return document


@router.get(
    "/{proposal_id}/document.docx",
    response_class=DocxResponse,
    dependencies=[Depends(enforce_rendering_limit)],
)
def export_proposal(document: DocumentDep) -> DocxResponse:
    return DocxResponse(render_docx(document), headers=build_download_headers("proposal.docx"))
