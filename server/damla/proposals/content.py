"""What the editor saves. It accepts unfinished input, which the checks report instead."""

import re
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from damla.core.schemas import ApiModel, CalendarDate
from damla.giving.schemas import CurrencyCode

MAX_TITLE_LENGTH = 200
MAX_SECTION_LENGTH = 20_000
MAX_CELL_LENGTH = 1000
MAX_NUMBER_LENGTH = 20
MAX_ROW_COUNT = 50
MAX_PROJECT_MONTHS = 36

# Text pasted from a word processor can hold these, and neither JSONB nor XML stores them all.
UNSTORABLE_CHARACTER_PATTERN = re.compile("[\x00-\x08\x0b\x0c\x0e-\x1f\ufffe\uffff]")


def replace_unstorable_characters(text: str) -> str:
    return UNSTORABLE_CHARACTER_PATTERN.sub(" ", text)


Storable = AfterValidator(replace_unstorable_characters)
SectionText = Annotated[str, Field(max_length=MAX_SECTION_LENGTH), Storable]
CellText = Annotated[str, Field(max_length=MAX_CELL_LENGTH), Storable]
NumberText = Annotated[str, Field(max_length=MAX_NUMBER_LENGTH), Storable]
MonthNumber = Annotated[int, Field(ge=1, le=MAX_PROJECT_MONTHS)]


class ProposalSection(StrEnum):
    SUMMARY = auto()
    NEED = auto()
    TARGET_GROUP = auto()
    OBJECTIVES = auto()
    ACTIVITIES = auto()
    RISKS = auto()
    BUDGET = auto()


class RiskLevel(StrEnum):
    LOW = auto()
    MEDIUM = auto()
    HIGH = auto()


class ContentRow(ApiModel):
    id: UUID
    description: CellText


class ObjectiveRow(ContentRow):
    indicator: CellText
    target: CellText


class ActivityRow(ContentRow):
    start_month: MonthNumber
    month_count: MonthNumber

    @property
    def end_month(self) -> int:
        return self.start_month + self.month_count - 1


class RiskRow(ContentRow):
    level: RiskLevel
    mitigation: CellText


class CostRow(ContentRow):
    quantity: NumberText
    unit_cost: NumberText


class CoFundingRow(ContentRow):
    amount: NumberText


class ProposalContent(ApiModel):
    title: Annotated[str, Field(max_length=MAX_TITLE_LENGTH), Storable]
    grant_id: UUID | None
    summary: SectionText
    need: SectionText
    target_group: SectionText
    objectives: list[ObjectiveRow] = Field(max_length=MAX_ROW_COUNT)
    start_date: CalendarDate | None
    activities: list[ActivityRow] = Field(max_length=MAX_ROW_COUNT)
    risks: list[RiskRow] = Field(max_length=MAX_ROW_COUNT)
    currency: CurrencyCode
    costs: list[CostRow] = Field(max_length=MAX_ROW_COUNT)
    co_funding: list[CoFundingRow] = Field(max_length=MAX_ROW_COUNT)

    @property
    def texts_by_section(self) -> dict[ProposalSection, str]:
        return {
            ProposalSection.SUMMARY: self.summary,
            ProposalSection.NEED: self.need,
            ProposalSection.TARGET_GROUP: self.target_group,
        }

    @property
    def descriptions_by_section(self) -> dict[ProposalSection, list[str]]:
        return {
            ProposalSection.OBJECTIVES: [row.description for row in self.objectives],
            ProposalSection.ACTIVITIES: [row.description for row in self.activities],
            ProposalSection.RISKS: [row.description for row in self.risks],
            ProposalSection.BUDGET: [row.description for row in (*self.costs, *self.co_funding)],
        }

    @property
    def empty_sections(self) -> list[ProposalSection]:
        texts = self.texts_by_section | {
            section: "".join(descriptions)
            for section, descriptions in self.descriptions_by_section.items()
        }
        return [section for section, text in texts.items() if not text.strip()]

    @property
    def duration_months(self) -> int:
        return max((activity.end_month for activity in self.activities), default=0)


def create_empty_content(title: str, grant_id: UUID | None, currency: str) -> ProposalContent:
    return ProposalContent(
        title=title,
        grant_id=grant_id,
        summary="",
        need="",
        target_group="",
        objectives=[],
        start_date=None,
        activities=[],
        risks=[],
        currency=currency,
        costs=[],
        co_funding=[],
    )
