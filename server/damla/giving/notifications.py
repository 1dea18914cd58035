"""Tells donors, brands and NGOs about changes to donations and payouts."""

from collections.abc import Collection, Mapping, Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import Session

from damla.accounts.models import User
from damla.core.jobs import enqueue_job
from damla.giving.bulk_insert import build_bulk_insert
from damla.giving.models import Brand, Donation, Payout
from damla.giving.order_book import ReportResult
from damla.giving.schemas import ReportOutcome
from damla.notifications.jobs import send_notification
from damla.notifications.models import Notification
from damla.notifications.service import notify_users, publish_change
from damla.notifications.types import NotificationType
from damla.organisations.members import list_member_ids
from damla.organisations.models import Membership, Organisation

# The periodic job for unsent notifications pushes the rest, so an import cannot flood the queue.
MAX_IMMEDIATE_PUSHES = 100

NOTIFICATION_TYPES_BY_OUTCOME = {
    ReportOutcome.CONFIRMED: NotificationType.DONATION_CONFIRMED,
    ReportOutcome.REDUCED: NotificationType.DONATION_ADJUSTED,
    ReportOutcome.REJECTED: NotificationType.DONATION_REJECTED,
}


@dataclass(frozen=True, slots=True)
class _DonorNotification:
    user_id: UUID
    donation_id: UUID
    type: NotificationType
    ngo_name: str


def lock_donors(session: Session, donation_condition: ColumnElement[bool]) -> None:
    """Call before changing donations: an account deletion locks the user first, and then them."""
    session.execute(
        select(User.id)
        .join(Donation)
        .where(donation_condition)
        .with_for_update(read=True, key_share=True, of=User)
    )


def notify_report_results(
    session: Session, brand: Brand, results: Sequence[ReportResult], now: datetime
) -> None:
    changes = [result for result in results if result.outcome is not ReportOutcome.UNCHANGED]
    if not changes:
        return
    ngo_ids = {change.ngo_id for change in changes}
    ngos = session.scalars(select(Organisation).where(Organisation.id.in_(ngo_ids)))
    ngo_names = {ngo.id: ngo.name for ngo in ngos}
    notifications = [
        _DonorNotification(
            change.user_id,
            change.donation_id,
            NOTIFICATION_TYPES_BY_OUTCOME[change.outcome],
            ngo_names[change.ngo_id],
        )
        for change in changes
        if change.user_id
    ]
    _notify_donors(session, brand.name, notifications, now)
    publish_ledger_change(session, {brand.organisation_id, *ngo_ids})


def notify_payout_sent(session: Session, payout: Payout, now: datetime) -> None:
    _notify_members(session, payout.ngo_id, NotificationType.PAYOUT_SENT, payout, now)


def notify_payout_received(
    session: Session, payout: Payout, donation_ids_by_user_id: Mapping[UUID, UUID], now: datetime
) -> None:
    notifications = [
        _DonorNotification(
            user_id, donation_id, NotificationType.DONATION_PAID_OUT, payout.ngo_name
        )
        for user_id, donation_id in donation_ids_by_user_id.items()
    ]
    _notify_donors(session, payout.brand_name, notifications, now)
    organisation_id = payout.brand.organisation_id
    _notify_members(session, organisation_id, NotificationType.PAYOUT_RECEIVED, payout, now)


def publish_ledger_change(session: Session, organisation_ids: Collection[UUID]) -> None:
    member_ids = session.scalars(
        select(Membership.user_id).where(Membership.organisation_id.in_(organisation_ids))
    )
    publish_change(session, member_ids.all(), ["donations", "payouts"])


def _notify_members(
    session: Session,
    organisation_id: UUID,
    notification_type: NotificationType,
    payout: Payout,
    now: datetime,
) -> None:
    notify_users(
        session,
        list_member_ids(session, organisation_id),
        notification_type,
        payout.id,
        now,
        title=payout.brand_name,
        organisation_name=payout.ngo_name,
    )
    publish_ledger_change(session, {payout.brand.organisation_id, payout.ngo_id})


def _notify_donors(
    session: Session, brand_name: str, notifications: Sequence[_DonorNotification], now: datetime
) -> None:
    """Unlike `notify_users`, store a different item for each user, in one batch."""
    if not notifications:
        return
    notifications_by_id = {uuid4(): notification for notification in notifications}
    rows = [
        {
            "id": notification_id,
            "user_id": notification.user_id,
            "type": notification.type,
            "item_id": notification.donation_id,
            "title": brand_name,
            "organisation_name": notification.ngo_name,
            "created_at": now,
        }
        for notification_id, notification in notifications_by_id.items()
    ]
    session.execute(build_bulk_insert(Notification, rows))
    for notification_id in list(notifications_by_id)[:MAX_IMMEDIATE_PUSHES]:
        enqueue_job(session, send_notification, notification_id)
    publish_change(session, [notification.user_id for notification in notifications], ["donations"])
