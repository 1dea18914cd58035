"""A proposal as translated, formatted text, which the DOCX writer and the print view lay out."""

from typing import Literal

from pydantic import Field

from damla.core.languages import Language
from damla.core.schemas import ApiModel

Alignment = Literal["start", "center", "end"]


class DocumentColumn(ApiModel):
    label: str
    width_pct: float
    alignment: Alignment = "start"


class DocumentTable(ApiModel):
    columns: list[DocumentColumn]
    rows: list[list[str]]
    has_total_row: bool = Field(default=False, description="The last row is a total.")
    is_timeline: bool = Field(
        default=False, description="Non-empty cells after the first column are shaded."
    )


class DocumentSection(ApiModel):
    heading: str
    paragraphs: list[str]
    tables: list[DocumentTable]


class DocumentFact(ApiModel):
    label: str
    value: str


class ProposalDocument(ApiModel):
    language: Language
    subtitle: str
    title: str
    applicant_name: str
    facts: list[DocumentFact]
    sections: list[DocumentSection]
