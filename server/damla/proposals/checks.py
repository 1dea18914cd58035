"""Rule-based checks of a proposal, by itself and against its grant."""

import re
from collections.abc import Iterator, Sequence
from decimal import Decimal

from damla.funding.schemas import OrganisationGrantResponse
from damla.proposals.citations import list_used_citations
from damla.proposals.content import ProposalContent, ProposalSection
from damla.proposals.models import Citation
from damla.proposals.schemas import BudgetTotals, Finding, FindingCode

MAX_SUMMARY_WORDS = 300


def check_proposal(
    content: ProposalContent,
    citations: Sequence[Citation],
    budget: BudgetTotals,
    grant: OrganisationGrantResponse | None,
) -> list[Finding]:
    """Return the findings in the order of the sections."""
    findings = [
        *_check_completeness(content),
        *_check_citations(content, citations),
        *_check_budget(content, budget),
    ]
    if grant:
        findings += _check_grant_conditions(content, grant)
        findings += _check_grant_amounts(content, budget, grant)
    return sorted(findings, key=lambda finding: list(ProposalSection).index(finding.section))


def _create_finding(
    code: FindingCode, section: ProposalSection, value: Decimal | int | None = None
) -> Finding:
    return Finding(code=code, section=section, value=None if value is None else Decimal(value))


def _check_completeness(content: ProposalContent) -> Iterator[Finding]:
    empty_sections = content.empty_sections
    if not content.title.strip():
        yield _create_finding(FindingCode.TITLE_MISSING, ProposalSection.SUMMARY)
    for section in empty_sections:
        yield _create_finding(FindingCode.SECTION_EMPTY, section)
    for section, descriptions in content.descriptions_by_section.items():
        if section not in empty_sections and not all(text.strip() for text in descriptions):
            yield _create_finding(FindingCode.DESCRIPTION_MISSING, section)
    if len(content.summary.split()) > MAX_SUMMARY_WORDS:
        yield _create_finding(
            FindingCode.SUMMARY_TOO_LONG, ProposalSection.SUMMARY, MAX_SUMMARY_WORDS
        )
    if not all(row.indicator.strip() and row.target.strip() for row in content.objectives):
        yield _create_finding(FindingCode.INDICATOR_MISSING, ProposalSection.OBJECTIVES)
    if not all(row.mitigation.strip() for row in content.risks):
        yield _create_finding(FindingCode.MITIGATION_MISSING, ProposalSection.RISKS)


def _check_citations(content: ProposalContent, citations: Sequence[Citation]) -> Iterator[Finding]:
    if content.need.strip() and not list_used_citations(content.need, citations):
        yield _create_finding(FindingCode.EVIDENCE_MISSING, ProposalSection.NEED)
    for section, text in content.texts_by_section.items():
        for citation in list_used_citations(text, citations):
            if citation.value_text and not _contains_number(text, citation.value_text):
                yield _create_finding(FindingCode.FIGURE_ALTERED, section, citation.number)


def _contains_number(text: str, number_text: str) -> bool:
    """Neither a citation marker nor a part of a longer number counts."""
    pattern = rf"(?<![\d\[])(?<!\d[.,]){re.escape(number_text)}(?![.,]?\d)"
    return re.search(pattern, text) is not None


def _check_budget(content: ProposalContent, budget: BudgetTotals) -> Iterator[Finding]:
    if None in budget.row_amounts.values():
        yield _create_finding(FindingCode.AMOUNT_INVALID, ProposalSection.BUDGET)
    elif budget.requested_amount <= 0 and ProposalSection.BUDGET not in content.empty_sections:
        yield _create_finding(FindingCode.NOTHING_REQUESTED, ProposalSection.BUDGET)


def _check_grant_conditions(
    content: ProposalContent, grant: OrganisationGrantResponse
) -> Iterator[Finding]:
    if not grant.match.is_open:
        yield _create_finding(FindingCode.GRANT_CLOSED, ProposalSection.SUMMARY)
    if not (grant.match.is_type_eligible and grant.match.is_country_eligible):
        yield _create_finding(FindingCode.APPLICANT_INELIGIBLE, ProposalSection.SUMMARY)
    section = ProposalSection.ACTIVITIES
    if content.start_date and grant.deadline and content.start_date < grant.deadline:
        yield _create_finding(FindingCode.START_BEFORE_DEADLINE, section)
    if grant.max_duration_months and content.duration_months > grant.max_duration_months:
        yield _create_finding(FindingCode.DURATION_TOO_LONG, section, grant.max_duration_months)


def _check_grant_amounts(
    content: ProposalContent, budget: BudgetTotals, grant: OrganisationGrantResponse
) -> Iterator[Finding]:
    section = ProposalSection.BUDGET
    if not budget.total_cost:
        return
    if content.currency != grant.currency:
        yield _create_finding(FindingCode.CURRENCY_MISMATCH, section)
    elif grant.max_amount and budget.requested_amount > grant.max_amount:
        yield _create_finding(FindingCode.AMOUNT_ABOVE_MAXIMUM, section, grant.max_amount)
    elif grant.min_amount and budget.requested_amount < grant.min_amount:
        yield _create_finding(FindingCode.AMOUNT_BELOW_MINIMUM, section, grant.min_amount)
    if grant.min_co_funding_pct and budget.co_funding_pct < grant.min_co_funding_pct:
        yield _create_finding(FindingCode.CO_FUNDING_TOO_LOW, section, grant.min_co_funding_pct)
