from collections.abc import Iterator
from zoneinfo import ZoneInfo

from sqlalchemy.orm import Session

from damla.core.csv_export import CsvRow
from damla.core.languages import Language
from damla.core.translations import translate
from damla.giving.manage_queries import select_statement_entries
from damla.giving.models import LedgerEntry, Payout
from damla.organisations.models import Organisation

COLUMN_KEYS = ("date", "type", "reference", "amount", "currency", "brand", "ngo", "bankReference")


def build_statement_table(
    session: Session, organisation: Organisation, payout: Payout, language: Language
) -> Iterator[CsvRow]:
    """Yield the header, then a row per ledger entry, dated in `organisation`'s time zone."""
    time_zone = ZoneInfo(organisation.city.time_zone)
    yield [translate(language, f"giving:columns.{key}") for key in COLUMN_KEYS]
    statement = select_statement_entries(organisation, payout).order_by(LedgerEntry.id)
    for entry in session.execute(statement):
        yield [
            entry.created_at.astimezone(time_zone),
            translate(language, f"giving:entryTypes.{entry.type}"),
            entry.order_id or str(entry.donation_id),
            entry.amount,
            payout.currency,
            payout.brand_name,
            payout.ngo_name,
            payout.bank_reference,
        ]
