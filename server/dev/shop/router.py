"""A sample shop for tracked links to open. It reports orders as a brand's server would."""

from decimal import Decimal
from pathlib import Path
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, Query, Request, Response
from fastapi.responses import FileResponse, RedirectResponse
from fastapi.templating import Jinja2Templates
from sqlalchemy import select
from sqlalchemy.orm import Session

from damla.core.codes import generate_code
from damla.core.dependencies import NowDep, SessionDep
from damla.core.errors import NotFoundError
from damla.giving.models import Brand, Donation, Product
from damla.giving.money import calculate_share
from damla.giving.reports import submit_report
from damla.giving.schemas import SaleReport

ORDER_ID_LENGTH = 6
MAX_OFFER_COUNT = 6
GIFT_CARD_PRICE = Decimal("1000.00")

templates = Jinja2Templates(Path(__file__).parent)
router = APIRouter(prefix="/shop", include_in_schema=False)


@router.get("")
def show_shop(
    request: Request,
    session: SessionDep,
    click_id: Annotated[UUID, Query(alias="clickId")],
    sku: str = "",
) -> Response:
    donations = _list_click_donations(session, click_id)
    context = {
        "click": donations[0],
        "offers": _list_offers(session, donations[0].brand, sku),
        "orders": [donation for donation in donations if donation.order_id],
        "new_order_id": generate_code(ORDER_ID_LENGTH),
    }
    return templates.TemplateResponse(request, "shop.html", context)


@router.get("/shop.css")
def get_stylesheet() -> Response:
    return FileResponse(Path(__file__).with_name("shop.css"))


@router.post("")
def report_order(
    request: Request, report: Annotated[SaleReport, Form()], session: SessionDep, now: NowDep
) -> Response:
    submit_report(session, _list_click_donations(session, report.click_id)[0].brand, report, now)
    return RedirectResponse(request.url, status_code=303)


def _list_click_donations(session: Session, click_id: UUID) -> list[Donation]:
    statement = select(Donation).filter_by(click_id=click_id).order_by(Donation.reported_at.desc())
    donations = list(session.scalars(statement))
    if not donations:
        raise NotFoundError(f"No click has clickId={click_id}; tap Shop in the app")
    return donations


def _list_offers(session: Session, brand: Brand, linked_sku: str) -> list[tuple[Product, Decimal]]:
    """Return products and commissions, the linked one first, or a gift card if none exist."""
    products = session.scalars(
        select(Product)
        .filter_by(brand_id=brand.id)
        .order_by(Product.sku.is_distinct_from(linked_sku), Product.name)
        .limit(MAX_OFFER_COUNT)
    ).all() or [Product(name="Gift card", price=GIFT_CARD_PRICE)]
    return [(product, _calculate_commission(brand, product)) for product in products]


def _calculate_commission(brand: Brand, product: Product) -> Decimal:
    rate = product.commission_rate_pct
    return calculate_share(
        product.price, brand.commission_rate_pct if rate is None else rate, brand.currency
    )
