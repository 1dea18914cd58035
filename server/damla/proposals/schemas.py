from datetime import datetime
from decimal import Decimal
from enum import StrEnum, auto
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from damla.cities.schemas import MAX_CITY_ID_LENGTH
from damla.core.languages import Language
from damla.core.schemas import ApiModel, SingleLineText
from damla.data_library.models import PlatformDimension
from damla.data_library.schemas import FigureMetric, FigureYear
from damla.funding.schemas import OrganisationGrantResponse
from damla.giving.schemas import CurrencyCode
from damla.proposals.content import MAX_TITLE_LENGTH, ProposalContent, ProposalSection


class ProposalCreate(ApiModel):
    id: UUID | None = None
    title: Annotated[SingleLineText, Field(min_length=1, max_length=MAX_TITLE_LENGTH)]
    language: Language
    grant_id: UUID | None = None


class ProposalUpdate(ApiModel):
    version: int = Field(description="The version that `content` was edited from.")
    content: ProposalContent


class OwnFigureReference(ApiModel):
    type: Literal["own_figure"]
    metric: FigureMetric
    year: FigureYear | None = None
    currency: CurrencyCode | None = None


class PlatformFigureReference(ApiModel):
    type: Literal["platform_figure"]
    metric: Literal["volunteers", "hours"]
    dimension: PlatformDimension
    key: Annotated[SingleLineText, Field(max_length=MAX_CITY_ID_LENGTH)]


class LibraryItemReference(ApiModel):
    type: Literal["library_item"]
    item_id: UUID


CitationReference = OwnFigureReference | PlatformFigureReference | LibraryItemReference


class CitationCreate(ApiModel):
    reference: CitationReference


class CitationResponse(ApiModel):
    number: int = Field(description="A section's text cites it as `[number]`.")
    statement: str
    source: str


class BudgetTotals(ApiModel):
    row_amounts: dict[str, Decimal | None] = Field(
        description="By id of a cost or co-funding row; null if its numbers are unreadable."
    )
    total_cost: Decimal
    co_funding: Decimal
    co_funding_pct: Decimal = Field(description="Rounded down to one decimal.")
    requested_amount: Decimal


class FindingCode(StrEnum):
    TITLE_MISSING = auto()
    SECTION_EMPTY = auto()
    DESCRIPTION_MISSING = auto()
    SUMMARY_TOO_LONG = auto()
    EVIDENCE_MISSING = auto()
    FIGURE_ALTERED = auto()
    INDICATOR_MISSING = auto()
    MITIGATION_MISSING = auto()
    AMOUNT_INVALID = auto()
    NOTHING_REQUESTED = auto()
    GRANT_CLOSED = auto()
    APPLICANT_INELIGIBLE = auto()
    START_BEFORE_DEADLINE = auto()
    DURATION_TOO_LONG = auto()
    CURRENCY_MISMATCH = auto()
    AMOUNT_ABOVE_MAXIMUM = auto()
    AMOUNT_BELOW_MINIMUM = auto()
    CO_FUNDING_TOO_LOW = auto()


class Finding(ApiModel):
    """A check that the proposal fails."""

    code: FindingCode
    section: ProposalSection
    value: Decimal | None = Field(description="The limit, or the citation number, that it names.")


class ProposalResponse(ApiModel):
    id: UUID
    language: Language
    version: int
    content: ProposalContent
    grant: OrganisationGrantResponse | None
    citations: list[CitationResponse]
    budget: BudgetTotals
    findings: list[Finding]
    updated_at: datetime
    editor_name: str | None


class ProposalSummary(ApiModel):
    id: UUID
    title: str
    grant_title: str | None
    written_section_count: int
    requested_amount: Decimal
    currency: str
    updated_at: datetime
    editor_name: str | None
