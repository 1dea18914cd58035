from datetime import datetime
from decimal import Decimal
from typing import Annotated, Generic, TypeVar
from uuid import UUID

from pydantic import Field

from damla.core.schemas import ApiModel, SingleLineText
from damla.core.tables.problems import ImportProblem
from damla.giving.models import BrandCategory, DonationStatus
from damla.giving.money import MAX_PERCENTAGE, PERCENTAGE_DECIMAL_PLACES
from damla.giving.schemas import (
    Amount,
    BrandResponse,
    CurrencyCode,
    DonationTotals,
    LedgerEntryResponse,
    SaleReportResponse,
)
from damla.organisations.schemas import Name, WebsiteUrl

DEFAULT_PAYOUT_TERM_DAYS = 45
MAX_PAYOUT_TERM_DAYS = 180
MAX_PRODUCT_NAME_LENGTH = 200
MAX_SKU_LENGTH = 100
MAX_BANK_REFERENCE_LENGTH = 140

ResultT = TypeVar("ResultT")

Percentage = Annotated[
    Decimal, Field(ge=0, le=MAX_PERCENTAGE, decimal_places=PERCENTAGE_DECIMAL_PLACES)
]


class BrandSettings(ApiModel):
    name: Name
    tracking_base_url: WebsiteUrl
    currency: CurrencyCode
    commission_rate_pct: Annotated[Percentage, Field(gt=0)]
    share_pct: Annotated[Percentage, Field(gt=0)]
    category: BrandCategory = BrandCategory.OTHER
    payout_term_days: int = Field(default=DEFAULT_PAYOUT_TERM_DAYS, ge=1, le=MAX_PAYOUT_TERM_DAYS)


class ManagedBrandResponse(BrandResponse):
    api_key_created_at: datetime | None


class ApiKeyResponse(ApiModel):
    api_key: str


class ProductFields(ApiModel):
    name: Annotated[SingleLineText, Field(min_length=1, max_length=MAX_PRODUCT_NAME_LENGTH)]
    price: Amount
    sku: Annotated[SingleLineText, Field(min_length=1, max_length=MAX_SKU_LENGTH)] | None = None
    commission_rate_pct: Percentage | None = None

    @property
    def import_key(self) -> str:
        return self.sku or self.name


class ManagedProductResponse(ProductFields):
    id: UUID
    donation_rate_pct: Decimal


class ImportResult(ApiModel):
    row_count: int
    ignored_columns: list[str]


class ProductImportResult(ImportResult):
    created_count: int
    updated_count: int
    removed_count: int
    first_rows: list[ProductFields]


class ReportImportResult(ImportResult):
    confirmed_count: int
    reduced_count: int
    rejected_count: int
    unchanged_count: int
    first_rows: list[SaleReportResponse]


class ImportPreview(ApiModel, Generic[ResultT]):
    """Either what the import would do, or the first problems that prevent it."""

    result: ResultT | None
    problems: list[ImportProblem]


class ManagedDonationResponse(ApiModel):
    """Holds nothing about the user. Only the brand receives `orderId`."""

    id: UUID
    order_id: str | None
    brand_name: str
    ngo_name: str
    commission: Decimal
    amount: Decimal
    returned_amount: Decimal
    currency: str
    status: DonationStatus
    reported_at: datetime
    payout_due_at: datetime | None
    payout_id: UUID | None


class ManagedDonationTotals(ApiModel):
    totals: list[DonationTotals]


class BalanceResponse(ApiModel):
    """What a brand owes an NGO. It is negative while returns exceed the sales since a payout."""

    ngo_id: UUID
    ngo_name: str
    currency: str
    amount: Decimal
    returned_amount: Decimal
    sale_count: int
    due_at: datetime | None
    last_entry_id: int


class PayoutCreate(ApiModel):
    """Repeats a balance, so that reports arriving during the transfer go to the next payout."""

    id: UUID | None = None
    ngo_id: UUID
    currency: CurrencyCode
    amount: Annotated[Amount, Field(gt=0)]
    last_entry_id: int = Field(ge=1, le=2**53)
    bank_reference: Annotated[
        SingleLineText, Field(min_length=1, max_length=MAX_BANK_REFERENCE_LENGTH)
    ]


class PayoutResponse(ApiModel):
    id: UUID
    brand_id: UUID
    ngo_id: UUID
    brand_name: str
    ngo_name: str
    amount: Decimal
    currency: str
    bank_reference: str
    created_at: datetime
    received_at: datetime | None


class StatementEntryResponse(LedgerEntryResponse):
    id: str = Field(coerce_numbers_to_str=True)
    donation_id: UUID
    order_id: str | None
