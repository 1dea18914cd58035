from collections.abc import Iterable
from uuid import uuid4

from pydantic import BaseModel

from damla.core.languages import Language
from damla.core.months import add_months
from damla.data_library.schemas import FigureMetric
from damla.proposals.citations import add_citation
from damla.proposals.content import ProposalContent
from damla.proposals.models import Proposal
from damla.proposals.schemas import OwnFigureReference, ProposalCreate
from damla.proposals.service import create_proposal
from dev.sample_data.context import SeedContext, build_sample_id, load_records

ACTIVITY_START_MONTHS = (1, 3, 5, 9)
ACTIVITY_MONTH_COUNTS = (3, 7, 4, 2)
RISK_LEVELS = ("medium", "low")
COST_QUANTITIES = ("10", "60", "6", "420")
UNIT_COSTS = ("21500", "1149.90", "7250", "62.50")
# Below the grant's minimum share, so that the checks have a finding to display.
CO_FUNDING_AMOUNT = "30000"
MONTHS_UNTIL_START = 3


class ProposalRecord(BaseModel):
    title: str
    summary: str
    need: str
    target_group: str
    objectives: list[tuple[str, str, str]]
    activities: list[str]
    risks: list[tuple[str, str]]
    costs: list[str]
    co_funding: str


def seed_proposals(context: SeedContext) -> None:
    organisation, owner = context.organisations["blue_coast"], context.owners["blue_coast"]
    records = load_records("proposals.toml", ProposalRecord)
    for days_ago, (language, record) in enumerate(records.items(), 1):
        body = ProposalCreate(
            id=build_sample_id(f"proposal:{language}"),
            title=record.title,
            language=Language(language),
            grant_id=build_sample_id("grant:living_shores"),
        )
        edited_at = context.get_past_instant(days_ago)
        proposal = create_proposal(context.session, organisation, owner, body, edited_at)
        proposal.set_content(_build_content(context, proposal, record))


def _build_rows(**columns: Iterable[object]) -> list[dict[str, object]]:
    rows = zip(*columns.values(), strict=True)
    return [dict(zip(columns, row, strict=True), id=uuid4()) for row in rows]


def _cite_figure(context: SeedContext, proposal: Proposal, metric: FigureMetric) -> str:
    reference = OwnFigureReference(type="own_figure", metric=metric)
    citation = add_citation(context.session, proposal, reference, context.now)
    return f"{citation.statement} [{citation.number}]"


def _build_content(
    context: SeedContext, proposal: Proposal, record: ProposalRecord
) -> ProposalContent:
    objectives, indicators, targets = zip(*record.objectives, strict=True)
    risks, mitigations = zip(*record.risks, strict=True)
    sections = {
        "summary": record.summary,
        "need": record.need.format(
            volunteers=_cite_figure(context, proposal, FigureMetric.VOLUNTEERS),
            hours=_cite_figure(context, proposal, FigureMetric.HOURS),
        ),
        "target_group": record.target_group,
        "objectives": _build_rows(description=objectives, indicator=indicators, target=targets),
        "start_date": add_months(context.now.date(), MONTHS_UNTIL_START),
        "activities": _build_rows(
            description=record.activities,
            start_month=ACTIVITY_START_MONTHS,
            month_count=ACTIVITY_MONTH_COUNTS,
        ),
        "risks": _build_rows(description=risks, level=RISK_LEVELS, mitigation=mitigations),
        "costs": _build_rows(
            description=record.costs, quantity=COST_QUANTITIES, unit_cost=UNIT_COSTS
        ),
        "co_funding": _build_rows(description=[record.co_funding], amount=[CO_FUNDING_AMOUNT]),
    }
    return ProposalContent.model_validate(dict(proposal.get_content()) | sections)
