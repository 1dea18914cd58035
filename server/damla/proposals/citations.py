"""Figures and documents of the data library, cited in a proposal with their source and date."""

import re
from collections.abc import Sequence
from datetime import datetime

from sqlalchemy.orm import Session

from damla.core.errors import NotFoundError
from damla.core.formatting import format_calendar_date, format_month, format_number
from damla.core.translations import translate
from damla.data_library.figures import fetch_figures
from damla.data_library.items import get_readable_item
from damla.data_library.platform_totals import get_group_name, get_platform_total
from damla.proposals.errors import CitationLimitReachedError
from damla.proposals.formatting import format_amount
from damla.proposals.models import Citation, Proposal
from damla.proposals.schemas import (
    CitationReference,
    LibraryItemReference,
    OwnFigureReference,
    PlatformFigureReference,
)

MAX_CITATION_COUNT = 200
MARKER_PATTERN = re.compile(r"\[(\d{1,3})\]")


def list_used_citations(text: str, citations: Sequence[Citation]) -> list[Citation]:
    """Return those of `citations` whose marker is in `text`, in order of first appearance."""
    citations_by_number = {citation.number: citation for citation in citations}
    numbers = dict.fromkeys(map(int, MARKER_PATTERN.findall(text)))
    return [citations_by_number[number] for number in numbers if number in citations_by_number]


def add_citation(
    session: Session, proposal: Proposal, reference: CitationReference, now: datetime
) -> Citation:
    """Citing the same value again on the same day returns the existing citation."""
    match reference:
        case OwnFigureReference():
            citation = _cite_own_figure(session, proposal, reference, now)
        case PlatformFigureReference():
            citation = _cite_platform_figure(session, proposal, reference)
        case LibraryItemReference():
            citation = _cite_library_item(session, proposal, reference)
    # Without the lock, two editors would draw the same number.
    session.refresh(proposal, with_for_update=True)
    for existing in proposal.citations:
        if (existing.statement, existing.source) == (citation.statement, citation.source):
            return existing
    if len(proposal.citations) >= MAX_CITATION_COUNT:
        raise CitationLimitReachedError(f"A proposal has at most {MAX_CITATION_COUNT} citations")
    citation.number = len(proposal.citations) + 1
    proposal.citations.append(citation)
    session.flush()
    return citation


def _cite_own_figure(
    session: Session, proposal: Proposal, reference: OwnFigureReference, now: datetime
) -> Citation:
    organisation, language = proposal.organisation, proposal.language
    metric, currency = reference.metric, reference.currency
    figures = fetch_figures(session, organisation, reference.year, now)
    totals = {(series.metric, series.currency): series.total for series in figures.series}
    total = totals.get((metric, currency))
    if total is None:
        raise NotFoundError(f"No figure has metric={metric} and currency={currency}")
    value_text = (
        format_amount(total, currency, language) if currency else format_number(total, language)
    )
    figure = translate(
        language, f"proposals:figures.{metric}", count=total, amount=value_text, currency=currency
    )
    boundary_months = sorted({figures.months[0], figures.months[-1]})
    period = " – ".join(format_month(month, language) for month in boundary_months)
    return Citation(
        value_text=value_text,
        statement=f"{figure} ({period})",
        source=translate(
            language,
            f"proposals:sources.{metric}",
            organisation=organisation.name,
            date=format_calendar_date(now, organisation.city.time_zone, language),
        ),
    )


def _cite_platform_figure(
    session: Session, proposal: Proposal, reference: PlatformFigureReference
) -> Citation:
    language, time_zone = proposal.language, proposal.organisation.city.time_zone
    total = get_platform_total(session, reference.dimension, reference.key)
    value = total.hours if reference.metric == "hours" else total.volunteer_count
    return Citation(
        value_text=format_number(value, language),
        statement=translate(
            language,
            "proposals:figures.platform",
            figure=translate(language, f"proposals:figures.{reference.metric}", count=value),
            group=get_group_name(total, language),
        ),
        source=translate(
            language,
            "proposals:sources.platform",
            date=format_calendar_date(total.computed_at, time_zone, language),
        ),
    )


def _cite_library_item(
    session: Session, proposal: Proposal, reference: LibraryItemReference
) -> Citation:
    item = get_readable_item(session, proposal.organisation_id, reference.item_id)
    details = (item.source, item.year, item.licence, item.url)
    return Citation(statement=item.title, source=" · ".join(str(part) for part in details if part))
