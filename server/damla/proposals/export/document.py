import re
from datetime import datetime

from damla.core.formatting import format_calendar_date, format_plain_date
from damla.core.translations import translate
from damla.proposals.citations import MARKER_PATTERN, list_used_citations
from damla.proposals.content import ProposalSection
from damla.proposals.export.schemas import DocumentFact, DocumentSection, ProposalDocument
from damla.proposals.export.tables import build_tables_by_section
from damla.proposals.formatting import format_amount
from damla.proposals.models import Proposal
from damla.proposals.schemas import ProposalResponse


def build_document(
    proposal: Proposal, details: ProposalResponse, now: datetime
) -> ProposalDocument:
    return ProposalDocument(
        language=proposal.language,
        subtitle=translate(proposal.language, "proposals:subtitle"),
        title=details.content.title.strip(),
        applicant_name=proposal.organisation.name,
        facts=_build_facts(proposal, details, now),
        sections=_build_sections(proposal, details),
    )


def _build_facts(
    proposal: Proposal, details: ProposalResponse, now: datetime
) -> list[DocumentFact]:
    organisation, language, content = proposal.organisation, proposal.language, details.content
    values = {"applicant": f"{organisation.name} · {organisation.city.get_name(language)}"}
    if details.grant:
        values |= {"funder": details.grant.funder, "programme": details.grant.title}
    if details.budget.requested_amount > 0:
        amount = format_amount(details.budget.requested_amount, content.currency, language)
        values["requested"] = f"{amount} {content.currency}"
    if content.start_date:
        values["start"] = format_plain_date(content.start_date, language)
    if content.duration_months:
        values["duration"] = translate(language, "proposals:months", count=content.duration_months)
    values["date"] = format_calendar_date(now, organisation.city.time_zone, language)
    return [
        DocumentFact(label=translate(language, f"proposals:facts.{name}"), value=value)
        for name, value in values.items()
    ]


def _build_sections(proposal: Proposal, details: ProposalResponse) -> list[DocumentSection]:
    """Leave out empty sections, and renumber the citations in order of appearance."""
    language, content = proposal.language, details.content
    texts, tables = content.texts_by_section, build_tables_by_section(details)
    citations = list_used_citations("\n".join(texts.values()), proposal.citations)
    markers = {citation.number: f"[{index}]" for index, citation in enumerate(citations, 1)}

    def renumber_marker(match: re.Match[str]) -> str:
        return markers.get(int(match[1]), match[0])

    def split_paragraphs(text: str) -> list[str]:
        lines = MARKER_PATTERN.sub(renumber_marker, text).splitlines()
        return [line.strip() for line in lines if line.strip()]

    written_sections = [name for name in ProposalSection if name not in content.empty_sections]
    sections = [
        DocumentSection(
            heading=f"{number}. {translate(language, f'proposals:sections.{section}')}",
            paragraphs=split_paragraphs(texts.get(section, "")),
            tables=[table for table in tables.get(section, []) if table.rows],
        )
        for number, section in enumerate(written_sections, 1)
    ]
    if citations:
        sources = [f"{markers[item.number]} {item.statement}. {item.source}" for item in citations]
        heading = translate(language, "proposals:sections.sources")
        sections.append(DocumentSection(heading=heading, paragraphs=sources, tables=[]))
    return sections
