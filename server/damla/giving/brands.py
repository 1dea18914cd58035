from datetime import datetime
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Numeric, SQLColumnExpression, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from damla.core.errors import ForbiddenError, NotFoundError
from damla.core.search import build_search_vector
from damla.core.tokens import generate_token, hash_token
from damla.giving.errors import InvalidApiKeyError
from damla.giving.manage_schemas import BrandSettings
from damla.giving.models import Brand, Product
from damla.organisations.models import Organisation, OrganisationType

API_KEY_PREFIX = "damla_"

# An organisation can save brand settings and then change its type before it is verified.
IS_VERIFIED_BRAND = Organisation.verified & (Organisation.type == OrganisationType.BRAND)


def build_donation_rate(
    product_commission_rate: SQLColumnExpression[Any] | None = None,
) -> ColumnElement[Decimal]:
    """Return commission rate × share as a percentage of the price, for a query that has Brand."""
    commission_rate = func.coalesce(product_commission_rate, Brand.commission_rate_pct)
    return func.trim_scale(commission_rate * Brand.share_pct / 100, type_=Numeric)


def get_organisation_brand(session: Session, organisation_id: UUID) -> Brand:
    brand = session.scalar(select(Brand).filter_by(organisation_id=organisation_id))
    if brand is None:
        raise NotFoundError(f"Organisation {organisation_id} has no brand settings")
    return brand


def get_visible_brand(session: Session, brand_id: UUID) -> Brand:
    brand = session.scalar(
        select(Brand).join(Brand.organisation).where(Brand.id == brand_id, IS_VERIFIED_BRAND)
    )
    if brand is None:
        raise NotFoundError(f"No verified brand has id {brand_id}")
    return brand


def lock_brand(session: Session, brand: Brand) -> None:
    """Serialise the brand's reports, payouts and product changes. Clicks are not blocked."""
    session.refresh(brand, with_for_update={"key_share": True})


def save_brand(session: Session, organisation: Organisation, body: BrandSettings) -> Brand:
    if organisation.type is not OrganisationType.BRAND:
        raise ForbiddenError(f"Brand settings require type=brand, got type={organisation.type}")
    values = body.model_dump() | {"search_vector": build_search_vector(body.name)}
    brand = session.scalars(
        insert(Brand)
        .values(organisation_id=organisation.id, **values)
        .on_conflict_do_update(index_elements=[Brand.organisation_id], set_=values)
        .returning(Brand)
        .execution_options(populate_existing=True)
    ).one()
    refresh_donation_rates(session, Brand.id == brand.id)
    return brand


def refresh_donation_rates(session: Session, condition: ColumnElement[bool]) -> None:
    donation_rate = build_donation_rate(Product.commission_rate_pct)
    session.execute(
        update(Product)
        .where(Product.brand_id == Brand.id, condition, Product.donation_rate_pct != donation_rate)
        .values(donation_rate_pct=donation_rate)
        .execution_options(synchronize_session=False)
    )


def rotate_api_key(brand: Brand, now: datetime) -> str:
    """Return a new key, which replaces the previous one. Only its hash is stored."""
    api_key = API_KEY_PREFIX + generate_token()
    brand.api_key_hash = hash_token(api_key)
    brand.api_key_created_at = now
    return api_key


def authenticate_brand(session: Session, api_key: str) -> Brand:
    brand = session.scalar(select(Brand).filter_by(api_key_hash=hash_token(api_key)))
    if brand is None:
        raise InvalidApiKeyError("The bearer token is not the current API key of any brand")
    return brand
