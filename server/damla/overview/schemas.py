from datetime import date
from decimal import Decimal

from pydantic import Field

from damla.core.schemas import ApiModel


class OverviewAttention(ApiModel):
    pending_application_count: int
    uncompleted_application_count: int = Field(description="Accepted for a listing that has ended.")
    waitlisted_count: int = Field(description="For events that have not ended.")
    unconfirmed_payout_count: int = Field(description="Sent to this NGO.")
    overdue_donation_count: int = Field(description="Unpaid after this brand's payout term.")
    needs_brand_settings: bool
    needs_first_opportunity: bool


class OverviewTotals(ApiModel):
    """Participants and hours are those of the valid certificates."""

    participant_count: int
    certificate_count: int
    hours: float
    open_listing_count: int
    donation_count: int
    product_count: int


class DonationSeries(ApiModel):
    currency: str
    amounts: list[Decimal]


class OverviewHistory(ApiModel):
    """Each series has one value per item of `months`."""

    months: list[date] = Field(description="The first day of each month, oldest first.")
    hours: list[float]
    application_counts: list[int]
    donations: list[DonationSeries]


class OverviewResponse(ApiModel):
    attention: OverviewAttention
    totals: OverviewTotals
    history: OverviewHistory
