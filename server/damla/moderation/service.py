from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from damla.accounts.models import User
from damla.blood.models import BloodRequest
from damla.blood.service import remove_blood_request
from damla.core.errors import NotFoundError
from damla.core.rate_limits import RateLimit, enforce_rate_limit
from damla.core.transactions import acquire_transaction_lock
from damla.events.editing import remove_event
from damla.events.models import Event
from damla.listings.editing import remove_listing
from damla.listings.models import Listing
from damla.moderation.errors import ReportAlreadyResolvedError
from damla.moderation.models import IS_OPEN, ContentReport, ContentReportStatus, ReportedItemType
from damla.moderation.schemas import ContentReportCreate

REPORT_LIMIT = RateLimit("reports per user", max_count=20, window=timedelta(days=1))

MODELS_BY_ITEM_TYPE: dict[ReportedItemType, type[Listing | Event | BloodRequest]] = {
    ReportedItemType.LISTING: Listing,
    ReportedItemType.EVENT: Event,
    ReportedItemType.BLOOD_REQUEST: BloodRequest,
}


def create_report(
    session: Session, reporter: User, body: ContentReportCreate, now: datetime
) -> None:
    """A user has one open report of an item; reporting it again replaces the reason and details."""
    _lock_item_reports(session, body.item_id)
    model = MODELS_BY_ITEM_TYPE[body.item_type]
    if not session.scalar(select(model.id).filter_by(id=body.item_id, removed_at=None)):
        raise NotFoundError(f"No {body.item_type} has id {body.item_id}")
    enforce_rate_limit(session, REPORT_LIMIT, str(reporter.id), now)
    session.execute(
        insert(ContentReport)
        .values(**body.model_dump(), reporter_id=reporter.id, created_at=now)
        .on_conflict_do_update(
            index_elements=["item_id", "item_type", "reporter_id"],
            index_where=IS_OPEN,
            set_={"reason": body.reason, "details": body.details},
        )
    )


def resolve_report(
    session: Session, report_id: UUID, status: ContentReportStatus, now: datetime
) -> None:
    """Give `status` to every open report of the same item. Repeating a decision changes nothing."""
    report = session.get(ContentReport, report_id)
    if report is None:
        raise NotFoundError(f"Report {report_id} does not exist")
    _lock_item_reports(session, report.item_id)
    session.refresh(report)
    if report.status is status:
        return
    if report.status is not ContentReportStatus.OPEN:
        raise ReportAlreadyResolvedError(f"Report {report_id} already has status {report.status}")

    if status is ContentReportStatus.REMOVED:
        _remove_item(session, report, now)
    session.execute(
        update(ContentReport)
        .filter_by(item_id=report.item_id, item_type=report.item_type)
        .where(IS_OPEN)
        .values(status=status, resolved_at=now)
    )


def _remove_item(session: Session, report: ContentReport, now: datetime) -> None:
    match report.item_type:
        case ReportedItemType.LISTING:
            remove_listing(session, session.get_one(Listing, report.item_id), now)
        case ReportedItemType.EVENT:
            remove_event(session, session.get_one(Event, report.item_id), now)
        case ReportedItemType.BLOOD_REQUEST:
            remove_blood_request(session, session.get_one(BloodRequest, report.item_id), now)


def _lock_item_reports(session: Session, item_id: UUID) -> None:
    """Prevent two opposite decisions, and a new report of an item that is being removed."""
    acquire_transaction_lock(session, f"content-reports:{item_id}")
