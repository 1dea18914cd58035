"""What administrators read: reports with their items, and users."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, bindparam, func, select
from sqlalchemy.orm import Bundle, Session, aliased

from damla.accounts.models import User
from damla.blood.models import BloodRequest
from damla.core.pagination import AnyRow, KeysetQuery, Page, PageParams
from damla.events.models import Event
from damla.listings.models import Listing
from damla.moderation.models import ContentReport, ContentReportStatus, ReportedItemType
from damla.moderation.schemas import (
    AdminUserResponse,
    ContentReportResponse,
    ContentReportSummary,
    ReportedItem,
)
from damla.moderation.service import MODELS_BY_ITEM_TYPE
from damla.organisations.models import Organisation


def _build_item_join_condition(item_type: ReportedItemType) -> ColumnElement[bool]:
    model = MODELS_BY_ITEM_TYPE[item_type]
    return and_(ContentReport.item_type == item_type, ContentReport.item_id == model.id)


_REPORTER = aliased(User)
_AUTHOR = aliased(User)
_ORGANISATION_ID = func.coalesce(Listing.organisation_id, Event.organisation_id)
_REPORTS_QUERY = KeysetQuery(
    select(
        ContentReport,
        _REPORTER.display_name.label("reporter_name"),
        Bundle(
            "item",
            ContentReport.item_type.label("type"),
            ContentReport.item_id.label("id"),
            func.coalesce(Listing.title, Event.title, BloodRequest.hospital_name).label("title"),
            func.coalesce(Listing.description, Event.description, BloodRequest.note).label(
                "description"
            ),
            func.coalesce(Listing.address, Event.address, BloodRequest.address).label("address"),
            func.coalesce(Organisation.name, _AUTHOR.display_name).label("author_name"),
            _AUTHOR.id.label("author_id"),
            _AUTHOR.suspended_at.is_not(None).label("is_author_suspended"),
            _ORGANISATION_ID.label("organisation_id"),
        ),
    )
    .select_from(ContentReport)
    .outerjoin(Listing, _build_item_join_condition(ReportedItemType.LISTING))
    .outerjoin(Event, _build_item_join_condition(ReportedItemType.EVENT))
    .outerjoin(BloodRequest, _build_item_join_condition(ReportedItemType.BLOOD_REQUEST))
    .outerjoin(Organisation, Organisation.id == _ORGANISATION_ID)
    .outerjoin(_AUTHOR, _AUTHOR.id == BloodRequest.creator_id)
    .outerjoin(_REPORTER, _REPORTER.id == ContentReport.reporter_id)
    .where(ContentReport.status == bindparam("report_status")),
    ContentReport.created_at,
    ContentReport.id,
    descending=True,
)


def fetch_reports(
    session: Session, status: ContentReportStatus, page: PageParams
) -> Page[ContentReportResponse]:
    return _REPORTS_QUERY.fetch_page(session, page, _convert_report_row, {"report_status": status})


def fetch_users(
    session: Session, search_text: str, is_suspended: bool | None, page: PageParams
) -> Page[AdminUserResponse]:
    statement = select(User)
    if search_text:
        statement = statement.where(_build_user_search_condition(search_text))
    if is_suspended is not None:
        has_suspension = User.suspended_at.is_not(None)
        statement = statement.where(has_suspension if is_suspended else ~has_suspension)
    query = KeysetQuery(statement, User.created_at, User.id, descending=True)
    return query.fetch_page(session, page, lambda row: AdminUserResponse.model_validate(row.User))


def _build_user_search_condition(search_text: str) -> ColumnElement[bool]:
    try:
        return User.id == UUID(search_text)
    except ValueError:
        return User.email.startswith(search_text.lower(), autoescape=True)


def _convert_report_row(row: AnyRow) -> ContentReportResponse:
    return ContentReportResponse(
        **dict(ContentReportSummary.model_validate(row.ContentReport)),
        reporter_name=row.reporter_name,
        item=ReportedItem.model_validate(row.item),
    )
