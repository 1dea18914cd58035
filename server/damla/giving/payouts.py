"""Payouts record bank transfers between brands and NGOs. Damla itself moves no money."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import and_, func, select, update
from sqlalchemy.orm import Session

from damla.core.errors import ForbiddenError, NotFoundError
from damla.core.idempotency import find_previously_created, validate_same_values
from damla.giving.brands import lock_brand
from damla.giving.errors import PayoutAlreadyReceivedError, PayoutAmountMismatchError
from damla.giving.manage_queries import build_is_party_condition
from damla.giving.manage_schemas import PayoutCreate
from damla.giving.models import (
    Brand,
    Donation,
    DonationStatus,
    LedgerEntry,
    LedgerEntryType,
    Payout,
)
from damla.giving.notifications import (
    lock_donors,
    notify_payout_received,
    notify_payout_sent,
    publish_ledger_change,
)
from damla.organisations.models import Organisation
from damla.organisations.service import get_organisation


def get_payout(session: Session, organisation: Organisation, payout_id: UUID) -> Payout:
    payout = session.scalar(
        select(Payout)
        .where(Payout.id == payout_id, build_is_party_condition(Payout, organisation))
        .execution_options(populate_existing=True)
    )
    if payout is None:
        raise NotFoundError(f"Organisation {organisation.id} has no payout with id {payout_id}")
    return payout


def create_payout(session: Session, brand: Brand, body: PayoutCreate, now: datetime) -> Payout:
    """Assign the unpaid ledger entries up to `body.last_entry_id` to a new payout."""
    if payout := find_previously_created(session, Payout, body.id, Payout.brand_id == brand.id):
        validate_same_values(payout, body.model_dump(exclude={"last_entry_id"}))
        return payout
    lock_brand(session, brand)
    is_included = and_(
        LedgerEntry.brand_id == brand.id,
        LedgerEntry.ngo_id == body.ngo_id,
        LedgerEntry.currency == body.currency,
        LedgerEntry.payout_id.is_(None),
        LedgerEntry.id <= body.last_entry_id,
    )
    owed_amount = session.scalar(select(func.sum(LedgerEntry.amount)).where(is_included)) or 0
    if owed_amount != body.amount:
        raise PayoutAmountMismatchError(
            f"amount is {body.amount}, but the unpaid entries sum to {owed_amount} {body.currency}"
        )
    payout = Payout(
        id=body.id,
        brand_id=brand.id,
        ngo_id=body.ngo_id,
        brand_name=brand.name,
        ngo_name=get_organisation(session, body.ngo_id).name,
        amount=owed_amount,
        currency=body.currency,
        bank_reference=body.bank_reference,
        created_at=now,
    )
    session.add(payout)
    session.flush()
    sold_donation_ids = select(LedgerEntry.donation_id).where(
        is_included, LedgerEntry.type == LedgerEntryType.SALE
    )
    session.execute(
        update(Donation)
        .where(Donation.id.in_(sold_donation_ids), Donation.status == DonationStatus.CONFIRMED)
        .values(payout_id=payout.id)
    )
    session.execute(update(LedgerEntry).where(is_included).values(payout_id=payout.id))
    notify_payout_sent(session, payout, now)
    return payout


def confirm_payout(
    session: Session, organisation: Organisation, payout_id: UUID, now: datetime
) -> Payout:
    """Record the NGO's receipt and set its donations to paid_out. A repeat changes nothing."""
    payout = _lock_payout(session, organisation, payout_id)
    if payout.ngo_id != organisation.id:
        raise ForbiddenError(f"Only the receiving NGO can confirm payout {payout.id}")
    if payout.received_at is None:
        payout.received_at = now
        lock_donors(session, Donation.payout_id == payout.id)
        rows = session.execute(
            update(Donation)
            .where(Donation.payout_id == payout.id, Donation.status == DonationStatus.CONFIRMED)
            .values(status=DonationStatus.PAID_OUT)
            .returning(Donation.user_id, Donation.id)
        )
        donation_ids_by_user_id = {row.user_id: row.id for row in rows if row.user_id}
        notify_payout_received(session, payout, donation_ids_by_user_id, now)
    return payout


def cancel_payout(session: Session, brand: Brand, payout_id: UUID) -> None:
    """Delete a payout recorded by mistake, which makes its entries unpaid again."""
    payout = _lock_payout(session, brand.organisation, payout_id)
    if payout.received_at:
        raise PayoutAlreadyReceivedError(f"Payout {payout.id} was received at {payout.received_at}")
    session.delete(payout)
    session.flush()
    publish_ledger_change(session, {brand.organisation_id, payout.ngo_id})


def _lock_payout(session: Session, organisation: Organisation, payout_id: UUID) -> Payout:
    """Re-read under the brand's lock, since a confirmation can race with a cancellation."""
    lock_brand(session, get_payout(session, organisation, payout_id).brand)
    return get_payout(session, organisation, payout_id)
