"""The rules by which sale reports change donations, applied in memory."""

from collections.abc import Iterable
from dataclasses import dataclass, replace
from datetime import datetime, timedelta
from decimal import Decimal
from uuid import UUID, uuid4

from damla.core.errors import FieldReason
from damla.giving.errors import ClickNotFoundError, CurrencyMismatchError, OrderClickMismatchError
from damla.giving.models import Brand, DonationStatus
from damla.giving.money import calculate_share
from damla.giving.schemas import ReportOutcome, SaleReport, SaleStatus


@dataclass
class DonationState:
    """The columns of a donation that reports read or write."""

    id: UUID
    click_id: UUID
    user_id: UUID | None
    brand_id: UUID
    ngo_id: UUID
    share_pct: Decimal
    currency: str
    created_at: datetime
    status: DonationStatus
    amount: Decimal
    returned_amount: Decimal
    order_id: str | None
    commission: Decimal | None
    reported_at: datetime | None
    payout_due_at: datetime | None


@dataclass(frozen=True, slots=True)
class ReportResult:
    """What one report did, and its donation's state afterwards."""

    outcome: ReportOutcome
    amount_change: Decimal
    donation_id: UUID
    user_id: UUID | None
    ngo_id: UUID
    order_id: str
    status: DonationStatus
    commission: Decimal | None
    amount: Decimal
    currency: str


class OrderBook:
    """`donations` are the brand's rows for every click and order that the reports name."""

    def __init__(self, brand: Brand, donations: Iterable[DonationState], now: datetime) -> None:
        self.changed_donations: dict[UUID, DonationState] = {}
        self._now = now
        self._payout_due_at = now + timedelta(days=brand.payout_term_days)
        self._donations_by_click_id: dict[UUID, DonationState] = {}
        self._donations_by_order_id: dict[str | None, DonationState] = {}
        for donation in donations:
            self._donations_by_click_id[donation.click_id] = donation
            self._donations_by_order_id[donation.order_id] = donation

    def apply_report(self, report: SaleReport) -> ReportResult:
        """A commission only falls and a rejection is final, so replays and order are harmless."""
        donation = self._get_or_create_order(report)
        previous_amount = donation.amount
        outcome = _classify_report(donation, report)
        if outcome is ReportOutcome.CONFIRMED:
            donation.status = DonationStatus.CONFIRMED
            donation.payout_due_at = self._payout_due_at
            _set_commission(donation, report.commission)
        elif outcome is ReportOutcome.REDUCED:
            _set_commission(donation, report.commission)
        elif outcome is ReportOutcome.REJECTED:
            donation.status = DonationStatus.REJECTED
            _set_commission(donation, Decimal(0))
        if outcome is not ReportOutcome.UNCHANGED:
            self.changed_donations[donation.id] = donation
        return ReportResult(
            outcome=outcome,
            amount_change=donation.amount - previous_amount,
            donation_id=donation.id,
            user_id=donation.user_id,
            ngo_id=donation.ngo_id,
            order_id=report.order_id,
            status=donation.status,
            commission=donation.commission,
            amount=donation.amount,
            currency=donation.currency,
        )

    def _get_click(self, report: SaleReport) -> DonationState:
        click = self._donations_by_click_id.get(report.click_id)
        if click is None:
            raise ClickNotFoundError(f"This brand has no click with clickId={report.click_id}")
        if report.currency != click.currency:
            message = f"currency must be {click.currency} for this click, got {report.currency}"
            raise CurrencyMismatchError(message, {"currency": FieldReason.INVALID})
        return click

    def _get_or_create_order(self, report: SaleReport) -> DonationState:
        click = self._get_click(report)
        donation = self._donations_by_order_id.get(report.order_id)
        if donation is None:
            donation = click if click.order_id is None else _copy_click(click)
            donation.order_id = report.order_id
            donation.reported_at = self._now
            self._donations_by_order_id[report.order_id] = donation
        elif donation.click_id != report.click_id:
            raise OrderClickMismatchError(
                f"orderId={report.order_id!r} was reported with clickId={donation.click_id}"
            )
        return donation


def _copy_click(donation: DonationState) -> DonationState:
    """Return a new pending donation for a further order on the click of `donation`."""
    return replace(
        donation,
        id=uuid4(),
        status=DonationStatus.PENDING,
        amount=Decimal(0),
        returned_amount=Decimal(0),
        commission=None,
        payout_due_at=None,
    )


def _classify_report(donation: DonationState, report: SaleReport) -> ReportOutcome:
    if donation.status is DonationStatus.REJECTED:
        return ReportOutcome.UNCHANGED
    if report.status is SaleStatus.RETURNED:
        return ReportOutcome.REJECTED
    if donation.commission is None:
        return ReportOutcome.CONFIRMED
    if report.commission < donation.commission:
        return ReportOutcome.REDUCED
    return ReportOutcome.UNCHANGED


def _set_commission(donation: DonationState, commission: Decimal) -> None:
    amount = calculate_share(commission, donation.share_pct, donation.currency)
    if amount < donation.amount:
        donation.returned_amount += donation.amount - amount
    donation.commission = commission
    donation.amount = amount
