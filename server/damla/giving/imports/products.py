from collections.abc import Mapping
from decimal import Decimal

from babel.numbers import get_currency_precision
from sqlalchemy import ARRAY, Text, any_, delete, literal, select
from sqlalchemy.orm import Session

from damla.core.tables.numbers import NumberRules
from damla.core.tables.problems import ImportCause
from damla.core.tables.reader import read_table
from damla.core.tables.table import Column, Table, TableRow
from damla.giving.brands import lock_brand
from damla.giving.imports.common import (
    CURRENCY,
    PREVIEW_ROW_COUNT,
    list_currency_units,
    read_currency,
)
from damla.giving.manage_schemas import (
    MAX_PRODUCT_NAME_LENGTH,
    MAX_SKU_LENGTH,
    ProductFields,
    ProductImportResult,
)
from damla.giving.models import Brand, Product
from damla.giving.money import MAX_AMOUNT, MAX_PERCENTAGE, PERCENTAGE_DECIMAL_PLACES
from damla.giving.products import upsert_products

NAME = Column(
    "Name", ("product", "product name", "title", "ad", "ürün", "ürün adı", "الاسم", "اسم المنتج")
)
PRICE = Column("Price", ("unit price", "fiyat", "birim fiyat", "satış fiyatı", "السعر"))
SKU = Column(
    "SKU",
    ("code", "product code", "kod", "stok kodu", "ürün kodu", "رمز المنتج"),
    is_required=False,
)
COMMISSION_RATE = Column(
    "Commission rate",
    ("commission", "commission rate pct", "komisyon", "komisyon oranı", "نسبة العمولة"),
    is_required=False,
)
PRODUCT_COLUMNS = (SKU, NAME, PRICE, COMMISSION_RATE, CURRENCY)

RATE_RULES = NumberRules(MAX_PERCENTAGE, PERCENTAGE_DECIMAL_PLACES, units=("%", "٪"))


def import_product_file(
    session: Session, brand: Brand, content: bytes, *, remove_missing: bool, is_preview: bool
) -> ProductImportResult:
    """Create or update a product per row, matched by SKU, or by name when it has no SKU."""
    table = read_table(content, PRODUCT_COLUMNS)
    if not is_preview:
        lock_brand(session, brand)
    stored_rows = session.execute(
        select(Product.import_key, Product.commission_rate_pct).filter_by(brand_id=brand.id)
    )
    stored_rates = {row.import_key: row.commission_rate_pct for row in stored_rows}
    products = _parse_products(table, brand.currency, stored_rates)
    removed_keys = list(stored_rates.keys() - products.keys()) if remove_missing else []
    if not is_preview:
        upsert_products(session, brand, products.values())
        is_removed = Product.import_key == any_(literal(removed_keys, ARRAY(Text)))
        session.execute(delete(Product).where(Product.brand_id == brand.id, is_removed))
    return ProductImportResult(
        row_count=len(table.rows),
        ignored_columns=table.list_ignored_headers(),
        created_count=len(products.keys() - stored_rates.keys()),
        updated_count=len(products.keys() & stored_rates.keys()),
        removed_count=len(removed_keys),
        first_rows=list(products.values())[:PREVIEW_ROW_COUNT],
    )


def _parse_products(
    table: Table, currency: str, stored_rates: Mapping[str, Decimal | None]
) -> dict[str, ProductFields]:
    price_rules = NumberRules(
        MAX_AMOUNT, get_currency_precision(currency), list_currency_units(currency)
    )
    products: dict[str, ProductFields] = {}

    def add_product(row: TableRow) -> None:
        if read_currency(row, currency) != currency:
            raise row.build_error(CURRENCY, ImportCause.CURRENCY_MISMATCH)
        sku = row.read_identifier(SKU, MAX_SKU_LENGTH) if row.has_value(SKU) else None
        name = row.read_text(NAME, MAX_PRODUCT_NAME_LENGTH)
        product = ProductFields(
            sku=sku,
            name=name,
            price=row.read_number(PRICE, price_rules),
            commission_rate_pct=_read_commission_rate(row, stored_rates.get(sku or name)),
        )
        if product.import_key in products and products[product.import_key] != product:
            raise row.build_error(SKU if sku else NAME, ImportCause.CONFLICTING_ROWS)
        products[product.import_key] = product

    table.parse_rows(add_product)
    return products


def _read_commission_rate(row: TableRow, stored_rate: Decimal | None) -> Decimal | None:
    """A file without the column keeps `stored_rate`. An empty cell selects the brand's rate."""
    if COMMISSION_RATE not in row.table.column_indexes:
        return stored_rate
    return row.read_number(COMMISSION_RATE, RATE_RULES) if row.has_value(COMMISSION_RATE) else None
