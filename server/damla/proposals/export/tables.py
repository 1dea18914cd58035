from decimal import Decimal
from math import ceil

from damla.core.formatting import format_number
from damla.core.languages import Language
from damla.core.translations import translate
from damla.proposals.budget import parse_number
from damla.proposals.content import ActivityRow, ProposalContent, ProposalSection
from damla.proposals.export.schemas import Alignment, DocumentColumn, DocumentTable
from damla.proposals.formatting import format_amount
from damla.proposals.schemas import ProposalResponse

MAX_TIMELINE_PERIODS = 12
TIMELINE_LABEL_WIDTH_PCT = 34
TIMELINE_MARK = "•"
UNREADABLE_NUMBER_TEXT = "—"
NUMERIC_COLUMN_NAMES = ("quantity", "unit_cost", "amount")


def build_tables_by_section(
    proposal: ProposalResponse,
) -> dict[ProposalSection, list[DocumentTable]]:
    content, language = proposal.content, proposal.language
    objectives = DocumentTable(
        columns=_build_columns(proposal, objective=42, indicator=38, target=20),
        rows=[[row.description, row.indicator, row.target] for row in content.objectives],
    )
    risks = DocumentTable(
        columns=_build_columns(proposal, risk=38, level=14, mitigation=48),
        rows=_build_risk_rows(content, language),
    )
    return {
        ProposalSection.OBJECTIVES: [objectives],
        ProposalSection.ACTIVITIES: [_build_timeline(proposal)] if content.activities else [],
        ProposalSection.RISKS: [risks],
        ProposalSection.BUDGET: [_build_cost_table(proposal), _build_funding_table(proposal)],
    }


def _build_columns(proposal: ProposalResponse, **widths_by_name: float) -> list[DocumentColumn]:
    currency = proposal.content.currency
    # Digits run left to right in every language, so decimals line up only at the right edge.
    right_edge: Alignment = "start" if proposal.language.is_right_to_left else "end"
    return [
        DocumentColumn(
            label=translate(proposal.language, f"proposals:columns.{name}", currency=currency),
            width_pct=width_pct,
            alignment=right_edge if name in NUMERIC_COLUMN_NAMES else "start",
        )
        for name, width_pct in widths_by_name.items()
    ]


def _build_risk_rows(content: ProposalContent, language: Language) -> list[list[str]]:
    return [
        [row.description, translate(language, f"proposals:levels.{row.level}"), row.mitigation]
        for row in content.risks
    ]


def _build_timeline(proposal: ProposalResponse) -> DocumentTable:
    """A column is one project month, or several in a project longer than twelve."""
    duration = proposal.content.duration_months
    period_length = ceil(duration / MAX_TIMELINE_PERIODS)
    first_months = range(1, duration + 1, period_length)
    width_pct = (100 - TIMELINE_LABEL_WIDTH_PCT) / len(first_months)

    def build_row(activity: ActivityRow) -> list[str]:
        start, end = activity.start_month, activity.end_month
        month_range = str(start) if start == end else f"{start}–{end}"
        marks = [
            TIMELINE_MARK if start < month + period_length and end >= month else ""
            for month in first_months
        ]
        is_exact = period_length == 1
        return [activity.description + ("" if is_exact else f" ({month_range})"), *marks]

    month_columns = [
        DocumentColumn(label=str(month), width_pct=width_pct, alignment="center")
        for month in first_months
    ]
    return DocumentTable(
        columns=_build_columns(proposal, activity=TIMELINE_LABEL_WIDTH_PCT) + month_columns,
        rows=[build_row(activity) for activity in proposal.content.activities],
        is_timeline=True,
    )


def _build_cost_table(proposal: ProposalResponse) -> DocumentTable:
    budget, language = proposal.budget, proposal.language
    rows = [
        [
            row.description,
            _format_quantity(parse_number(row.quantity), language),
            _format_money(proposal, parse_number(row.unit_cost)),
            _format_money(proposal, budget.row_amounts[str(row.id)]),
        ]
        for row in proposal.content.costs
    ]
    total_label = translate(language, "proposals:budget.total_cost")
    return DocumentTable(
        columns=_build_columns(proposal, cost=41, quantity=15, unit_cost=23, amount=21),
        rows=[*rows, [total_label, "", "", _format_money(proposal, budget.total_cost)]],
        has_total_row=True,
    )


def _build_funding_table(proposal: ProposalResponse) -> DocumentTable:
    budget, language = proposal.budget, proposal.language
    rows = [
        [row.description, _format_money(proposal, budget.row_amounts[str(row.id)])]
        for row in proposal.content.co_funding
    ]
    if rows:
        percentage = format_number(budget.co_funding_pct, language)
        label = translate(language, "proposals:budget.co_funding", percentage=percentage)
        rows.append([label, _format_money(proposal, budget.co_funding)])
    requested_label = translate(language, "proposals:facts.requested")
    return DocumentTable(
        columns=_build_columns(proposal, funding=79, amount=21),
        rows=[*rows, [requested_label, _format_money(proposal, budget.requested_amount)]],
        has_total_row=True,
    )


def _format_quantity(quantity: Decimal | None, language: Language) -> str:
    return UNREADABLE_NUMBER_TEXT if quantity is None else format_number(quantity, language)


def _format_money(proposal: ProposalResponse, amount: Decimal | None) -> str:
    if amount is None:
        return UNREADABLE_NUMBER_TEXT
    return format_amount(amount, proposal.content.currency, proposal.language)
