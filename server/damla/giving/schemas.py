"""Bodies of the app's routes and of the brands' report API."""

from datetime import datetime
from decimal import Decimal
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from babel.numbers import list_currencies
from pydantic import AfterValidator, Field

from damla.core.schemas import ApiModel, SingleLineText
from damla.giving.models import BrandCategory, DonationStatus, LedgerEntryType
from damla.giving.money import COMMISSION_DECIMAL_PLACES, MAX_AMOUNT

MAX_ORDER_ID_LENGTH = 100
CURRENCY_CODE_LENGTH = 3
CURRENCY_CODES = list_currencies()


def _validate_currency(code: str) -> str:
    if code.upper() not in CURRENCY_CODES:
        raise ValueError(f"{code!r} is not an ISO 4217 currency code")
    return code.upper()


CurrencyCode = Annotated[
    SingleLineText, Field(max_length=CURRENCY_CODE_LENGTH), AfterValidator(_validate_currency)
]
Amount = Annotated[Decimal, Field(ge=0, le=MAX_AMOUNT, decimal_places=COMMISSION_DECIMAL_PLACES)]


class DonationStage(StrEnum):
    """The status, except that a donation pending for 30 days is `unreported`."""

    PENDING = auto()
    CONFIRMED = auto()
    PAID_OUT = auto()
    REJECTED = auto()
    UNREPORTED = auto()


class SaleStatus(StrEnum):
    SOLD = auto()
    RETURNED = auto()


class ReportOutcome(StrEnum):
    CONFIRMED = auto()
    REDUCED = auto()
    REJECTED = auto()
    UNCHANGED = auto()


class GivingParty(ApiModel):
    """A brand or an NGO."""

    id: UUID
    name: str
    logo_url: str | None


class NgoChoiceRequest(ApiModel):
    ngo_id: UUID


class BrandResponse(GivingParty):
    org_id: UUID
    description: str
    category: BrandCategory
    tracking_base_url: str
    currency: str
    commission_rate_pct: Decimal
    share_pct: Decimal
    donation_rate_pct: Decimal
    max_donation_rate_pct: Decimal
    payout_term_days: int


class ProductResponse(ApiModel):
    id: UUID
    brand_id: UUID
    brand: GivingParty
    name: str
    price: Decimal
    currency: str
    donation_rate_pct: Decimal
    estimated_donation: Decimal


class ClickRequest(ApiModel):
    product_id: UUID | None = None


class ClickResponse(ApiModel):
    click_id: UUID
    url: str


class SaleReport(ApiModel):
    click_id: UUID
    order_id: Annotated[SingleLineText, Field(min_length=1, max_length=MAX_ORDER_ID_LENGTH)]
    status: SaleStatus
    commission: Amount = Field(description="The order's whole commission, after any partial return")
    currency: CurrencyCode


class SaleReportResponse(ApiModel):
    order_id: str
    outcome: ReportOutcome
    status: DonationStatus
    commission: Decimal
    amount: Decimal
    currency: str


class DonationResponse(ApiModel):
    id: UUID
    user_id: UUID | None
    brand_id: UUID
    ngo_id: UUID
    brand: GivingParty
    ngo: GivingParty
    amount: Decimal
    returned_amount: Decimal = Field(description="What returns have subtracted from `amount`")
    currency: str
    status: DonationStatus
    stage: DonationStage
    created_at: datetime
    payout_due_at: datetime | None
    payout_sent_at: datetime | None
    paid_out_at: datetime | None


class LedgerEntryResponse(ApiModel):
    type: LedgerEntryType
    amount: Decimal
    created_at: datetime


class DonationDetailResponse(DonationResponse):
    commission: Decimal | None
    share_pct: Decimal
    report_due_at: datetime
    entries: list[LedgerEntryResponse]


class DonationTotals(ApiModel):
    currency: str
    confirmed: Decimal
    paid_out: Decimal
    returned: Decimal


class GivingSummaryResponse(ApiModel):
    ngo: GivingParty | None
    pending_count: int
    totals: list[DonationTotals] = Field(description="The most used currency comes first")
