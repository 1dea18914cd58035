from datetime import datetime, timedelta
from decimal import Decimal
from uuid import UUID, uuid4, uuid5

from httpx2 import URL
from sqlalchemy import select
from sqlalchemy.orm import Session

from damla.accounts.models import User
from damla.core.rate_limits import RateLimit, enforce_rate_limit
from damla.core.transactions import acquire_transaction_lock
from damla.giving.errors import NgoNotChosenError
from damla.giving.models import Brand, Donation, DonationStatus, Product
from damla.giving.money import round_money
from damla.giving.ngos import find_chosen_ngo
from damla.impact.models import ActivityType
from damla.impact.periods import get_local_date
from damla.impact.service import record_activity

CLICK_REUSE_PERIOD = timedelta(hours=24)
NEW_CLICK_LIMIT = RateLimit("shop_clicks", max_count=200, window=timedelta(days=1))


def record_click(session: Session, user_id: UUID, brand: Brand, now: datetime) -> Donation:
    """Return a pending donation that fixes the NGO, share and currency, reusing a recent one."""
    ngo = find_chosen_ngo(session, user_id)
    if ngo is None:
        raise NgoNotChosenError(f"User {user_id} has not chosen a verified NGO")
    acquire_transaction_lock(session, f"click:{user_id}")
    fields = {
        "user_id": user_id,
        "brand_id": brand.id,
        "ngo_id": ngo.id,
        "currency": brand.currency,
        "status": DonationStatus.PENDING,
    }
    recent_donation = session.scalar(
        select(Donation).filter_by(**fields).where(Donation.created_at > now - CLICK_REUSE_PERIOD)
    )
    if recent_donation:
        _record_repeated_click(session, session.get_one(User, user_id), recent_donation, now)
        return recent_donation
    enforce_rate_limit(session, NEW_CLICK_LIMIT, str(user_id), now)
    donation = Donation(
        **fields,
        click_id=uuid4(),
        share_pct=brand.share_pct,
        amount=round_money(Decimal(0), brand.currency),
        created_at=now,
    )
    session.add(donation)
    session.flush()
    record_activity(session, user_id, ActivityType.SHOP, donation.id, now)
    return donation


def build_tracked_url(brand: Brand, click_id: UUID, product: Product | None) -> str:
    parameters = {"clickId": str(click_id)}
    if product and product.sku:
        parameters["sku"] = product.sku
    return str(URL(brand.tracking_base_url).copy_merge_params(parameters))


def _record_repeated_click(session: Session, user: User, donation: Donation, now: datetime) -> None:
    """A click that reuses `donation` on a later calendar day still continues the streak."""
    today = get_local_date(now, user.time_zone)
    if today != get_local_date(donation.created_at, user.time_zone):
        source_id = uuid5(donation.id, today.isoformat())
        record_activity(session, user.id, ActivityType.SHOP, source_id, now)
