"""Brands with products, and donations at every stage."""

from decimal import Decimal

from pydantic import BaseModel

from damla.accounts.models import User
from damla.core.pagination import PageParams
from damla.giving.brands import save_brand
from damla.giving.clicks import record_click
from damla.giving.manage_queries import fetch_balances
from damla.giving.manage_schemas import (
    DEFAULT_PAYOUT_TERM_DAYS,
    BrandSettings,
    PayoutCreate,
    ProductFields,
)
from damla.giving.models import Brand, BrandCategory, Donation
from damla.giving.ngos import choose_ngo
from damla.giving.payouts import confirm_payout, create_payout
from damla.giving.products import upsert_products
from damla.giving.reports import submit_report
from damla.giving.schemas import SaleReport, SaleStatus
from dev.sample_data.context import SeedContext, load_records
from dev.settings import create_dev_settings

PRODUCT_FIELD_NAMES = ("name", "price", "commission_rate_pct")
TRANSFER_DAYS = 2


class BrandRecord(BaseModel):
    category: BrandCategory
    currency: str = "TRY"
    commission_rate_pct: Decimal
    share_pct: Decimal
    payout_term_days: int = DEFAULT_PAYOUT_TERM_DAYS
    products: list[list[str | int]]


def seed_giving(context: SeedContext) -> None:
    records = load_records("brands.toml", BrandRecord)
    brands = {key: _add_brand(context, key, record) for key, record in records.items()}
    _seed_blue_coast_payouts(context, brands["patika"])
    _seed_deniz_donations(context, brands)


def _add_brand(context: SeedContext, key: str, record: BrandRecord) -> Brand:
    organisation = context.organisations[key]
    shop_url = f"{create_dev_settings().public_url}/dev/shop"
    values = {**dict(record), "name": organisation.name, "tracking_base_url": shop_url}
    brand = save_brand(context.session, organisation, BrandSettings.model_validate(values))
    products = [
        ProductFields.model_validate(
            dict(zip(PRODUCT_FIELD_NAMES, fields, strict=False), sku=f"{key[:3].upper()}-{number}")
        )
        for number, fields in enumerate(record.products, start=101)
    ]
    upsert_products(context.session, brand, products)
    return brand


def _seed_blue_coast_payouts(context: SeedContext, brand: Brand) -> None:
    """One received payout, one that awaits confirmation and has a deduction, and an amount owed."""

    def add_sales(*ages_in_days: int) -> list[Donation]:
        users = context.random.sample(context.other_volunteers, len(ages_in_days))
        return [
            _add_sale(context, user, brand, "blue_coast", context.random.randrange(40, 420), age)
            for user, age in zip(users, ages_in_days, strict=True)
        ]

    add_sales(*range(340, 190, -19))
    _add_payout(context, brand, "blue_coast", days_ago=188)
    paid_donations = add_sales(*range(182, 70, -9))
    _add_payout(context, brand, "blue_coast", days_ago=66)
    _add_report(context, paid_donations[-1], commission=0, days_ago=58)
    add_sales(56, 52, 46, 33, 27, 22, 16)
    _add_payout(context, brand, "blue_coast", days_ago=5, is_received=False)
    add_sales(5, 4, 2)


def _seed_deniz_donations(context: SeedContext, brands: dict[str, Brand]) -> None:
    def add_sale(brand_key: str, commission: int, days_ago: int) -> Donation:
        brand = brands[brand_key]
        return _add_sale(context, context.deniz, brand, "open_book", commission, days_ago)

    add_sale("patika", commission=548, days_ago=92)
    _add_payout(context, brands["patika"], "open_book", days_ago=66)
    add_sale("sayfa", commission=200, days_ago=61)
    _add_payout(context, brands["sayfa"], "open_book", days_ago=24)
    _add_click(context, context.deniz, brands["yuva"], "open_book", days_ago=41)
    _add_report(context, add_sale("koza", commission=49, days_ago=26), commission=0, days_ago=19)
    _add_report(context, add_sale("koza", commission=180, days_ago=14), commission=135, days_ago=7)
    add_sale("patika", commission=62, days_ago=6)
    _add_click(context, context.deniz, brands["zeytin"], "open_book", days_ago=3)
    _add_click(context, context.deniz, brands["sayfa"], "open_book", days_ago=1.1)


def _add_click(
    context: SeedContext, user: User, brand: Brand, ngo_key: str, days_ago: float
) -> Donation:
    choose_ngo(context.session, user.id, context.organisations[ngo_key].id)
    return record_click(context.session, user.id, brand, context.get_past_instant(days_ago))


def _add_sale(
    context: SeedContext, user: User, brand: Brand, ngo_key: str, commission: int, days_ago: int
) -> Donation:
    donation = _add_click(context, user, brand, ngo_key, days_ago)
    _add_report(context, donation, commission, days_ago - 1)
    return donation


def _add_report(context: SeedContext, donation: Donation, commission: int, days_ago: int) -> None:
    """A `commission` of 0 reports a return."""
    report = SaleReport(
        click_id=donation.click_id,
        order_id=donation.order_id or f"ORD-{context.random.randrange(100_000, 1_000_000)}",
        status=SaleStatus.SOLD if commission else SaleStatus.RETURNED,
        commission=commission,
        currency=donation.currency,
    )
    submit_report(context.session, donation.brand, report, context.get_past_instant(days_ago))
    context.session.expire(donation)


def _add_payout(
    context: SeedContext, brand: Brand, ngo_key: str, days_ago: int, *, is_received: bool = True
) -> None:
    ngo = context.organisations[ngo_key]
    sent_at = context.get_past_instant(days_ago)
    balances = fetch_balances(context.session, brand, PageParams()).items
    [balance] = (balance for balance in balances if balance.ngo_id == ngo.id)
    bank_reference = f"EFT-{sent_at:%y%m%d}-{context.random.randrange(1000, 10_000)}"
    body = PayoutCreate.model_validate({**dict(balance), "bank_reference": bank_reference})
    payout = create_payout(context.session, brand, body, sent_at)
    if is_received:
        received_at = context.get_past_instant(days_ago - TRANSFER_DAYS)
        confirm_payout(context.session, ngo, payout.id, received_at)
