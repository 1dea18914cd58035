from collections import Counter
from datetime import datetime
from itertools import islice
from uuid import UUID

from sqlalchemy.orm import Session

from damla.core.errors import ApiError
from damla.core.search import normalize_search_text
from damla.core.tables.numbers import NumberRules
from damla.core.tables.problems import ImportCause, ImportProblem, InvalidImportError
from damla.core.tables.reader import read_table
from damla.core.tables.table import MAX_REPORTED_PROBLEMS, Column, Table, TableRow
from damla.giving.errors import ClickNotFoundError, CurrencyMismatchError, OrderClickMismatchError
from damla.giving.imports.common import (
    CURRENCY,
    PREVIEW_ROW_COUNT,
    list_currency_units,
    read_currency,
)
from damla.giving.manage_schemas import ReportImportResult
from damla.giving.models import Brand
from damla.giving.money import COMMISSION_DECIMAL_PLACES, MAX_AMOUNT
from damla.giving.notifications import notify_report_results
from damla.giving.order_book import ReportResult
from damla.giving.reports import record_reports
from damla.giving.schemas import (
    MAX_ORDER_ID_LENGTH,
    ReportOutcome,
    SaleReport,
    SaleReportResponse,
    SaleStatus,
)

CLICK_ID = Column("Click ID", ("click", "tıklama kimliği", "tıklama id", "معرف النقرة"))
ORDER_ID = Column(
    "Order ID",
    ("order", "order no", "order number", "sipariş", "sipariş no", "sipariş numarası", "رقم الطلب"),
)
STATUS = Column("Status", ("order status", "durum", "الحالة"))
COMMISSION = Column("Commission", ("commission amount", "komisyon", "komisyon tutarı", "العمولة"))
REPORT_COLUMNS = (CLICK_ID, ORDER_ID, STATUS, COMMISSION, CURRENCY)

STATUS_LABELS = {
    SaleStatus.SOLD: ("sold", "sale", "satıldı", "satış", "مباع", "بيع"),
    SaleStatus.RETURNED: ("returned", "return", "iade", "iade edildi", "مرتجع"),
}
STATUSES_BY_LABEL = {
    normalize_search_text(label): status
    for status, labels in STATUS_LABELS.items()
    for label in labels
}
PROBLEMS_BY_ERROR_CLASS: dict[type[ApiError], tuple[Column, ImportCause]] = {
    ClickNotFoundError: (CLICK_ID, ImportCause.CLICK_NOT_FOUND),
    CurrencyMismatchError: (CURRENCY, ImportCause.CURRENCY_MISMATCH),
    OrderClickMismatchError: (ORDER_ID, ImportCause.ORDER_CLICK_MISMATCH),
}


def import_report_file(
    session: Session, brand: Brand, content: bytes, now: datetime, *, is_preview: bool
) -> ReportImportResult:
    """Record every row or none. A preview records them in a savepoint, which it rolls back."""
    table = read_table(content, REPORT_COLUMNS)
    _validate_commission_header(table)
    reports = table.parse_rows(lambda row: _parse_report(row, brand.currency))
    with session.begin_nested() as savepoint:
        recorded = record_reports(session, brand, reports, now)
        problems = [
            table.get_row(index).build_problem(*PROBLEMS_BY_ERROR_CLASS[type(error)])
            for index, error in islice(recorded.errors_by_index.items(), MAX_REPORTED_PROBLEMS)
        ]
        if problems:
            raise InvalidImportError(*problems)
        if is_preview:
            savepoint.rollback()
    if not is_preview:
        notify_report_results(session, brand, recorded.results, now)
    return _summarize_results(table, recorded.results)


def _validate_commission_header(table: Table) -> None:
    """Header matching ignores punctuation, so `Commission (%)` would import rates as amounts."""
    if "%" in table.headers[table.column_indexes[COMMISSION]]:
        problem = ImportProblem(cause=ImportCause.MISSING_COLUMN, column="Commission amount")
        raise InvalidImportError(problem)


def _parse_report(row: TableRow, default_currency: str) -> SaleReport:
    status = STATUSES_BY_LABEL.get(normalize_search_text(str(row.get_cell(STATUS))))
    if status is None:
        raise row.build_error(STATUS, ImportCause.INVALID_STATUS)
    currency = read_currency(row, default_currency)
    rules = NumberRules(MAX_AMOUNT, COMMISSION_DECIMAL_PLACES, list_currency_units(currency))
    has_commission = status is SaleStatus.SOLD or row.has_value(COMMISSION)
    return SaleReport(
        click_id=_read_click_id(row),
        order_id=row.read_identifier(ORDER_ID, MAX_ORDER_ID_LENGTH),
        status=status,
        commission=row.read_number(COMMISSION, rules) if has_commission else 0,
        currency=currency,
    )


def _read_click_id(row: TableRow) -> UUID:
    try:
        return UUID(row.read_text(CLICK_ID, MAX_ORDER_ID_LENGTH))
    except ValueError as error:
        raise row.build_error(CLICK_ID, ImportCause.CLICK_NOT_FOUND) from error


def _summarize_results(table: Table, results: list[ReportResult]) -> ReportImportResult:
    outcome_counts = Counter(result.outcome for result in results)
    return ReportImportResult(
        row_count=len(results),
        ignored_columns=table.list_ignored_headers(),
        confirmed_count=outcome_counts[ReportOutcome.CONFIRMED],
        reduced_count=outcome_counts[ReportOutcome.REDUCED],
        rejected_count=outcome_counts[ReportOutcome.REJECTED],
        unchanged_count=outcome_counts[ReportOutcome.UNCHANGED],
        first_rows=[SaleReportResponse.model_validate(row) for row in results[:PREVIEW_ROW_COUNT]],
    )
