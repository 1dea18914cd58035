"""Reads of brands and products."""

from uuid import UUID

from sqlalchemy import ColumnElement, Numeric, func, select
from sqlalchemy.orm import Session, contains_eager

from damla.core.images import build_image_url
from damla.core.pagination import AnyRow, AnySelect, KeysetQuery, Page, PageParams
from damla.core.search import build_search_query, filter_by_search_text, match_search_query
from damla.core.settings import Settings
from damla.giving.brands import IS_VERIFIED_BRAND, build_donation_rate
from damla.giving.manage_schemas import ManagedBrandResponse, ManagedProductResponse
from damla.giving.models import Brand, BrandCategory, Product
from damla.giving.money import calculate_share
from damla.giving.schemas import BrandResponse, GivingParty, ProductResponse

MAX_RESOLVED_MATCHES = 300

MAX_DONATION_RATE = func.greatest(
    build_donation_rate(),
    select(func.max(Product.donation_rate_pct))
    .where(Product.brand_id == Brand.id)
    .scalar_subquery(),
    type_=Numeric,
)
SELECT_BRANDS = (
    select(
        Brand,
        build_donation_rate().label("donation_rate_pct"),
        MAX_DONATION_RATE.label("max_donation_rate_pct"),
    )
    .join(Brand.organisation)
    .options(contains_eager(Brand.organisation))
)


def build_brand_party(settings: Settings, brand: Brand) -> GivingParty:
    logo_url = build_image_url(settings, brand.organisation.logo_key)
    return GivingParty(id=brand.id, name=brand.name, logo_url=logo_url)


def fetch_brand(session: Session, settings: Settings, brand: Brand) -> BrandResponse:
    row = session.execute(SELECT_BRANDS.where(Brand.id == brand.id)).one()
    return _convert_brand_row(settings, row)


def fetch_managed_brand(session: Session, settings: Settings, brand: Brand) -> ManagedBrandResponse:
    response = fetch_brand(session, settings, brand)
    return ManagedBrandResponse(**dict(response), api_key_created_at=brand.api_key_created_at)


def fetch_brands(
    session: Session,
    settings: Settings,
    search_text: str,
    category: BrandCategory | None,
    page: PageParams,
) -> Page[BrandResponse]:
    statement = SELECT_BRANDS.where(IS_VERIFIED_BRAND)
    if category:
        statement = statement.where(Brand.category == category)
    statement = filter_by_search_text(statement, Brand.search_vector, search_text)
    return KeysetQuery(statement, MAX_DONATION_RATE, Brand.id, descending=True).fetch_page(
        session, page, lambda row: _convert_brand_row(settings, row)
    )


def fetch_products(
    session: Session, settings: Settings, search_text: str, brand_id: UUID | None, page: PageParams
) -> Page[ProductResponse]:
    statement = (
        _select_products(session, search_text, brand_id)
        .join(Product.brand)
        .join(Brand.organisation)
        .where(IS_VERIFIED_BRAND)
        .options(contains_eager(Product.brand).contains_eager(Brand.organisation))
    )
    query = KeysetQuery(statement, Product.donation_rate_pct, Product.id, descending=True)
    return query.fetch_page(session, page, lambda row: _convert_product(settings, row.Product))


def fetch_managed_products(
    session: Session, brand: Brand, search_text: str, page: PageParams
) -> Page[ManagedProductResponse]:
    query = KeysetQuery(_select_products(session, search_text, brand.id), Product.name, Product.id)
    return query.fetch_page(
        session, page, lambda row: ManagedProductResponse.model_validate(row.Product)
    )


def _select_products(session: Session, search_text: str, brand_id: UUID | None) -> AnySelect:
    statement = select(Product)
    if brand_id:
        statement = statement.where(Product.brand_id == brand_id)
    if search_query := build_search_query(search_text):
        statement = statement.where(_build_search_condition(session, search_query))
    return statement


def _build_search_condition(session: Session, search_query: str) -> ColumnElement[bool]:
    """Resolve a query that has few matches to their ids, through the search index.

    PostgreSQL estimates that any prefix matches at least 2% of rows, so for a rare word it would
    filter the whole table in sort order. Materialising hides the LIMIT from the planner.
    """
    is_match = match_search_query(Product.search_vector, search_query)
    matches = select(Product.id).where(is_match).cte().prefix_with("MATERIALIZED")
    ids = session.scalars(select(matches.c.id).limit(MAX_RESOLVED_MATCHES + 1)).all()
    return is_match if len(ids) > MAX_RESOLVED_MATCHES else Product.id.in_(ids)


def _convert_brand_row(settings: Settings, row: AnyRow) -> BrandResponse:
    brand: Brand = row.Brand
    return BrandResponse(
        **dict(build_brand_party(settings, brand)),
        org_id=brand.organisation_id,
        description=brand.organisation.description,
        category=brand.category,
        tracking_base_url=brand.tracking_base_url,
        currency=brand.currency,
        commission_rate_pct=brand.commission_rate_pct,
        share_pct=brand.share_pct,
        donation_rate_pct=row.donation_rate_pct,
        max_donation_rate_pct=row.max_donation_rate_pct,
        payout_term_days=brand.payout_term_days,
    )


def _convert_product(settings: Settings, product: Product) -> ProductResponse:
    currency = product.brand.currency
    return ProductResponse(
        id=product.id,
        brand_id=product.brand_id,
        brand=build_brand_party(settings, product.brand),
        name=product.name,
        price=product.price,
        currency=currency,
        donation_rate_pct=product.donation_rate_pct,
        estimated_donation=calculate_share(product.price, product.donation_rate_pct, currency),
    )
