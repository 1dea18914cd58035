from datetime import timedelta

from damla.accounts.blocks import block_user
from damla.accounts.models import BloodType, User
from damla.blood.models import BloodRequest, BloodRequestStatus
from damla.moderation.models import ReportedItemType, ReportReason
from damla.moderation.schemas import ContentReportCreate
from damla.moderation.service import create_report
from dev.sample_data.context import DEFAULT_CITY_ID, SeedContext
from dev.sample_data.users import add_user


def seed_moderation(context: SeedContext) -> None:
    suspended_user = add_user(context, "tolga.sezgin@example.org", "Tolga Sezgin")
    suspended_user.suspended_at = context.get_past_instant(days_ago=12)
    requester = add_user(context, "sarp.erdem@example.org", "Sarp Erdem")
    context.session.flush()
    block_user(context.session, context.deniz, requester, context.get_past_instant(days_ago=1))

    request_report = ContentReportCreate(
        item_type=ReportedItemType.BLOOD_REQUEST,
        item_id=_add_fraudulent_request(context, requester).id,
        reason=ReportReason.ASKS_FOR_MONEY,
        details="I rang the hospital and they have no such patient.",
    )
    listing_report = ContentReportCreate(
        item_type=ReportedItemType.LISTING,
        item_id=max(context.listings.values(), key=lambda listing: listing.start_at).id,
        reason=ReportReason.MISLEADING,
        details="The organisation's own poster gives a different date.",
    )
    create_report(context.session, context.deniz, request_report, context.get_past_instant(1))
    create_report(context.session, context.leyla, listing_report, context.get_past_instant(0.2))


def _add_fraudulent_request(context: SeedContext, creator: User) -> BloodRequest:
    needed_by = context.now - timedelta(hours=6)
    request = BloodRequest(
        creator_id=creator.id,
        blood_type=BloodType.B_POSITIVE,
        units=10,
        hospital_name="Golden Horn Clinic",
        address="Balat, Fatih",
        city_id=DEFAULT_CITY_ID,
        note="If you cannot come, send money for the operation instead.",
        needed_by=needed_by,
        status=BloodRequestStatus.EXPIRED,
        created_at=needed_by - timedelta(days=1),
        closed_at=needed_by,
    )
    context.session.add(request)
    context.session.flush()
    return request
