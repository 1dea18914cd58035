from uuid import UUID

from fastapi import APIRouter

from damla.core.dependencies import NowDep, SessionDep, SettingsDep
from damla.core.pagination import Page, PageParamsDep
from damla.core.search import SearchText
from damla.giving import brands, catalogue_queries, products
from damla.giving.dependencies import ManagedBrandDep, OwnedBrandDep
from damla.giving.manage_schemas import (
    ApiKeyResponse,
    BrandSettings,
    ManagedBrandResponse,
    ManagedProductResponse,
    ProductFields,
)
from damla.organisations.dependencies import OwnedOrganisationDep

router = APIRouter(prefix="/manage/organisations/{organisation_id}/brand", tags=["manage"])


@router.get("", tags=["brands"])
def get_managed_brand(
    brand: ManagedBrandDep, session: SessionDep, settings: SettingsDep
) -> ManagedBrandResponse:
    return catalogue_queries.fetch_managed_brand(session, settings, brand)


@router.put("", tags=["brands"])
def save_brand(
    organisation: OwnedOrganisationDep,
    body: BrandSettings,
    session: SessionDep,
    settings: SettingsDep,
) -> ManagedBrandResponse:
    brand = brands.save_brand(session, organisation, body)
    return catalogue_queries.fetch_managed_brand(session, settings, brand)


@router.post("/api-key", status_code=201, tags=["brands"])
def rotate_api_key(brand: OwnedBrandDep, now: NowDep) -> ApiKeyResponse:
    """The key is returned only here. The previous key stops working at once."""
    return ApiKeyResponse(api_key=brands.rotate_api_key(brand, now))


@router.get("/products", tags=["products"])
def list_managed_products(
    brand: ManagedBrandDep, page: PageParamsDep, session: SessionDep, q: SearchText = ""
) -> Page[ManagedProductResponse]:
    return catalogue_queries.fetch_managed_products(session, brand, q, page)


@router.post("/products", status_code=201, tags=["products"])
def create_product(
    brand: ManagedBrandDep, body: ProductFields, session: SessionDep
) -> ManagedProductResponse:
    return ManagedProductResponse.model_validate(products.save_product(session, brand, body))


@router.put("/products/{product_id}", tags=["products"])
def update_product(
    product_id: UUID, brand: ManagedBrandDep, body: ProductFields, session: SessionDep
) -> ManagedProductResponse:
    product = products.save_product(session, brand, body, product_id)
    return ManagedProductResponse.model_validate(product)


@router.delete("/products/{product_id}", status_code=204, tags=["products"])
def delete_product(product_id: UUID, brand: ManagedBrandDep, session: SessionDep) -> None:
    session.delete(products.get_brand_product(session, brand, product_id))
