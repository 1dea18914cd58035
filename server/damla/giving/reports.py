"""Records sale reports, from the API or from a file, as donations and ledger entries."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass, field, fields
from datetime import datetime

from sqlalchemy import ARRAY, Text, Uuid, any_, literal, select
from sqlalchemy.orm import Session

from damla.core.errors import ApiError
from damla.giving.brands import lock_brand
from damla.giving.bulk_insert import build_bulk_insert
from damla.giving.models import Brand, Donation, LedgerEntry, LedgerEntryType
from damla.giving.notifications import lock_donors, notify_report_results
from damla.giving.order_book import DonationState, OrderBook, ReportResult
from damla.giving.schemas import ReportOutcome, SaleReport

# Limits the size of each statement of an import.
REPORT_BATCH_SIZE = 2000

DONATION_COLUMN_NAMES = [state_field.name for state_field in fields(DonationState)]
ENTRY_TYPES_BY_OUTCOME = {
    ReportOutcome.CONFIRMED: LedgerEntryType.SALE,
    ReportOutcome.REDUCED: LedgerEntryType.PARTIAL_RETURN,
    ReportOutcome.REJECTED: LedgerEntryType.RETURN,
}


@dataclass
class RecordedReports:
    results: list[ReportResult] = field(default_factory=list)
    errors_by_index: dict[int, ApiError] = field(default_factory=dict)


def submit_report(
    session: Session, brand: Brand, report: SaleReport, now: datetime
) -> ReportResult:
    recorded = record_reports(session, brand, [report], now)
    if recorded.errors_by_index:
        raise recorded.errors_by_index[0]
    notify_report_results(session, brand, recorded.results, now)
    return recorded.results[0]


def record_reports(
    session: Session, brand: Brand, reports: Sequence[SaleReport], now: datetime
) -> RecordedReports:
    """Stops after the first batch that has errors, in which case the caller must roll back."""
    lock_brand(session, brand)
    recorded = RecordedReports()
    for start_index in range(0, len(reports), REPORT_BATCH_SIZE):
        batch = reports[start_index : start_index + REPORT_BATCH_SIZE]
        order_book = OrderBook(brand, _load_donations(session, brand, batch), now)
        for index, report in enumerate(batch, start_index):
            try:
                recorded.results.append(order_book.apply_report(report))
            except ApiError as error:
                recorded.errors_by_index[index] = error
        if recorded.errors_by_index:
            break
        _save_donations(session, order_book.changed_donations.values())
        _insert_ledger_entries(session, brand, recorded.results[start_index:], now)
    return recorded


def _load_donations(
    session: Session, brand: Brand, reports: Sequence[SaleReport]
) -> list[DonationState]:
    click_ids = literal([report.click_id for report in reports], ARRAY(Uuid))
    order_ids = literal([report.order_id for report in reports], ARRAY(Text))
    is_reported_click = Donation.click_id == any_(click_ids)
    lock_donors(session, (Donation.brand_id == brand.id) & is_reported_click)
    rows = session.execute(
        select(*(getattr(Donation, name) for name in DONATION_COLUMN_NAMES)).where(
            Donation.brand_id == brand.id,
            is_reported_click | (Donation.order_id == any_(order_ids)),
        )
    )
    return [DonationState(*row) for row in rows]


def _save_donations(session: Session, donations: Collection[DonationState]) -> None:
    if donations:
        statement = build_bulk_insert(Donation, [vars(donation) for donation in donations])
        values = {name: statement.excluded[name] for name in DONATION_COLUMN_NAMES}
        session.execute(statement.on_conflict_do_update(index_elements=[Donation.id], set_=values))


def _insert_ledger_entries(
    session: Session, brand: Brand, results: Sequence[ReportResult], now: datetime
) -> None:
    entries = [
        {
            "donation_id": result.donation_id,
            "brand_id": brand.id,
            "ngo_id": result.ngo_id,
            "currency": result.currency,
            "type": ENTRY_TYPES_BY_OUTCOME[result.outcome],
            "amount": result.amount_change,
            "created_at": now,
        }
        for result in results
        if result.outcome is not ReportOutcome.UNCHANGED
    ]
    if entries:
        session.execute(build_bulk_insert(LedgerEntry, entries))
