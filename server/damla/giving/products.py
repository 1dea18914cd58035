from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ARRAY, Numeric, Text, func, literal, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from damla.core.errors import NotFoundError
from damla.core.search import normalize_search_text
from damla.giving.brands import build_donation_rate, lock_brand
from damla.giving.errors import DuplicateProductError
from damla.giving.manage_schemas import ProductFields
from damla.giving.models import Brand, Product
from damla.giving.money import round_money


def get_brand_product(session: Session, brand: Brand, product_id: UUID) -> Product:
    product = session.scalar(select(Product).filter_by(id=product_id, brand_id=brand.id))
    if product is None:
        raise NotFoundError(f"Brand {brand.id} has no product with id {product_id}")
    return product


def save_product(
    session: Session, brand: Brand, fields: ProductFields, product_id: UUID | None = None
) -> Product:
    """Replace the fields of `product_id`, or create a product without it."""
    lock_brand(session, brand)
    product = get_brand_product(session, brand, product_id) if product_id else None
    select_by_key = select(Product).filter_by(brand_id=brand.id, import_key=fields.import_key)
    if session.scalar(select_by_key) not in (None, product):
        raise DuplicateProductError(f"Another product has the sku or name {fields.import_key!r}")
    if product:
        # With its new key, the row is the one that the upsert updates.
        product.sku, product.name = fields.sku, fields.name
        session.flush()
    upsert_products(session, brand, [fields])
    return session.scalars(select_by_key.execution_options(populate_existing=True)).one()


def upsert_products(session: Session, brand: Brand, products: Collection[ProductFields]) -> None:
    """Write `products`, whose import keys are distinct, in one statement."""
    search_texts = [normalize_search_text(f"{item.name} {item.sku or ''}") for item in products]
    rows = (
        func.unnest(
            literal([item.sku for item in products], ARRAY(Text)),
            literal([item.name for item in products], ARRAY(Text)),
            literal([round_money(item.price, brand.currency) for item in products], ARRAY(Numeric)),
            literal([item.commission_rate_pct for item in products], ARRAY(Numeric)),
            literal(search_texts, ARRAY(Text)),
        )
        .table_valued("sku", "name", "price", "commission_rate_pct", "search_text")
        .render_derived()
    )
    values = {
        "sku": rows.c.sku,
        "name": rows.c.name,
        "price": rows.c.price,
        "commission_rate_pct": rows.c.commission_rate_pct,
        "donation_rate_pct": build_donation_rate(rows.c.commission_rate_pct),
        "search_vector": func.to_tsvector("simple", rows.c.search_text),
    }
    statement = insert(Product).from_select(
        ["brand_id", *values],
        select(Brand.id, *values.values()).join_from(rows, Brand, Brand.id == brand.id),
        include_defaults=False,
    )
    session.execute(
        statement.on_conflict_do_update(
            index_elements=[Product.brand_id, Product.import_key],
            set_={name: statement.excluded[name] for name in values},
        )
    )
