"""A preview stores nothing, so the client sends the file again to apply it."""

from typing import Annotated

from fastapi import APIRouter, Query

from damla.core.dependencies import NowDep, SessionDep
from damla.core.uploads import MAX_UPLOAD_BODY_BYTES, FileUploadDep
from damla.giving.dependencies import ManagedBrandDep
from damla.giving.imports.common import build_preview
from damla.giving.imports.products import import_product_file
from damla.giving.imports.reports import import_report_file
from damla.giving.manage_schemas import ImportPreview, ProductImportResult, ReportImportResult

RemoveMissing = Annotated[
    bool, Query(alias="removeMissing", description="Delete the products that the file lacks")
]

router = APIRouter(prefix="/manage/organisations/{organisation_id}/brand", tags=["manage"])


@router.post("/products/import-preview", max_body_size=MAX_UPLOAD_BODY_BYTES)
def preview_product_import(
    brand: ManagedBrandDep,
    content: FileUploadDep,
    session: SessionDep,
    remove_missing: RemoveMissing = False,
) -> ImportPreview[ProductImportResult]:
    return build_preview(
        lambda: import_product_file(
            session, brand, content, remove_missing=remove_missing, is_preview=True
        )
    )


@router.post("/products/import", max_body_size=MAX_UPLOAD_BODY_BYTES)
def import_products(
    brand: ManagedBrandDep,
    content: FileUploadDep,
    session: SessionDep,
    remove_missing: RemoveMissing = False,
) -> ProductImportResult:
    return import_product_file(
        session, brand, content, remove_missing=remove_missing, is_preview=False
    )


@router.post("/reports/import-preview", max_body_size=MAX_UPLOAD_BODY_BYTES)
def preview_report_import(
    brand: ManagedBrandDep, content: FileUploadDep, session: SessionDep, now: NowDep
) -> ImportPreview[ReportImportResult]:
    return build_preview(lambda: import_report_file(session, brand, content, now, is_preview=True))


@router.post("/reports/import", max_body_size=MAX_UPLOAD_BODY_BYTES)
def import_reports(
    brand: ManagedBrandDep, content: FileUploadDep, session: SessionDep, now: NowDep
) -> ReportImportResult:
    return import_report_file(session, brand, content, now, is_preview=False)
