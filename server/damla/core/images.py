"""Public images, such as logos and covers. An image's storage key is also its URL path."""

from dataclasses import dataclass
from io import BytesIO
from typing import BinaryIO
from uuid import uuid4

from PIL import Image, ImageOps
from sqlalchemy.orm import Session

from damla.core.errors import FieldReason, InvalidFieldError
from damla.core.jobs import get_session_gateways
from damla.core.settings import Settings
from damla.core.transactions import run_after_commit
from damla.gateways.storage import StorageGateway

IMAGE_KEY_PREFIX = "images/"
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_SOURCE_PIXELS = 52_000_000
MAX_STORED_SIZE = (1600, 1600)
JPEG_QUALITY = 85


@dataclass(frozen=True)
class EncodedImage:
    content: bytes
    extension: str


def reencode_image(file: BinaryIO) -> EncodedImage:
    """Return `file` upright, scaled down and without metadata: PNG if transparent, else JPEG."""
    image = _decode_image(file)
    # Pillow would otherwise copy comments and colour profiles from `info` into the output.
    image.info.clear()
    output = BytesIO()
    if image.mode == "RGBA":
        image.save(output, "PNG")
        return EncodedImage(output.getvalue(), "png")
    image.save(output, "JPEG", quality=JPEG_QUALITY)
    return EncodedImage(output.getvalue(), "jpeg")


async def store_image(storage: StorageGateway, image: EncodedImage) -> str:
    """Return a new storage key. Keys are never reused, so clients can cache images forever."""
    key = f"{IMAGE_KEY_PREFIX}{uuid4()}.{image.extension}"
    await storage.save_upload(key, image.content)
    return key


def delete_image_after_commit(session: Session, key: str | None) -> None:
    if key is not None:
        storage = get_session_gateways(session).storage
        run_after_commit(session, lambda: storage.delete(key))


def build_image_url(settings: Settings, key: str | None) -> str | None:
    return f"{settings.public_url}/{key}" if key else None


def _decode_image(file: BinaryIO) -> Image.Image:
    try:
        with Image.open(file, formats=ACCEPTED_FORMATS) as source:
            if source.width * source.height > MAX_SOURCE_PIXELS:
                raise Image.DecompressionBombError
            # Lets the JPEG decoder skip the detail that scaling discards.
            source.draft(None, MAX_STORED_SIZE)
            image = source.convert("RGBA" if source.has_transparency_data else "RGB")
        image.thumbnail(MAX_STORED_SIZE)
        return ImageOps.exif_transpose(image)
    except Image.DecompressionBombError as error:
        message = f"file has more than {MAX_SOURCE_PIXELS} pixels"
        raise InvalidFieldError("file", FieldReason.TOO_LARGE, message) from error
    except (OSError, SyntaxError, ValueError) as error:
        message = f"file is not an intact image in one of the formats {', '.join(ACCEPTED_FORMATS)}"
        raise InvalidFieldError("file", FieldReason.INVALID, message) from error
