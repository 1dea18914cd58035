"""Uploads, and serving images. An upload route sets `max_body_size=MAX_UPLOAD_BODY_BYTES`."""

from typing import Annotated, Literal
from uuid import UUID

from fastapi import APIRouter, Depends, Response, UploadFile

from damla.core.dependencies import GatewaysDep
from damla.core.errors import FieldReason, NotFoundError, PayloadTooLargeError
from damla.core.images import IMAGE_KEY_PREFIX, EncodedImage, reencode_image

MAX_UPLOAD_BYTES = 10 * 1024 * 1024
MULTIPART_OVERHEAD_BYTES = 64 * 1024
MAX_UPLOAD_BODY_BYTES = MAX_UPLOAD_BYTES + MULTIPART_OVERHEAD_BYTES
IMAGE_HEADERS = {
    "Cache-Control": "public, max-age=31536000, immutable",
    "X-Content-Type-Options": "nosniff",
}

router = APIRouter(include_in_schema=False)


def validate_upload_size(file: UploadFile, max_bytes: int = MAX_UPLOAD_BYTES) -> None:
    if file.size and file.size > max_bytes:
        message = f"file has {file.size} bytes; the limit is {max_bytes}"
        raise PayloadTooLargeError(message, {"file": FieldReason.TOO_LARGE})


def provide_uploaded_image(file: UploadFile) -> EncodedImage:
    validate_upload_size(file)
    return reencode_image(file.file)


def provide_uploaded_content(file: UploadFile) -> bytes:
    validate_upload_size(file)
    return file.file.read()


ImageUploadDep = Annotated[EncodedImage, Depends(provide_uploaded_image)]
FileUploadDep = Annotated[bytes, Depends(provide_uploaded_content)]


@router.get("/images/{image_id:uuid}.{extension}")
def get_image(gateways: GatewaysDep, image_id: UUID, extension: Literal["jpeg", "png"]) -> Response:
    key = f"{IMAGE_KEY_PREFIX}{image_id}.{extension}"
    try:
        content = gateways.storage.read(key)
    except FileNotFoundError as error:
        raise NotFoundError(f"No image has key={key!r}") from error
    return Response(content, media_type=f"image/{extension}", headers=IMAGE_HEADERS)
