from io import BytesIO
from uuid import uuid4

import pytest
from PIL import ExifTags, Image

from damla.core.dependencies import GatewaysDep, SettingsDep
from damla.core.images import build_image_url, delete_image_after_commit, store_image
from damla.core.uploads import MAX_UPLOAD_BODY_BYTES, MAX_UPLOAD_BYTES, ImageUploadDep
from tests.apps import create_shared_app

ORIENTATION_ROTATED_CLOCKWISE = 6


@pytest.fixture(scope="module")
def shared_app():
    app = create_shared_app()

    @app.post("/test-upload", max_body_size=MAX_UPLOAD_BODY_BYTES)
    async def receive_image(image: ImageUploadDep, settings: SettingsDep, gateways: GatewaysDep):
        return build_image_url(settings, await store_image(gateways.storage, image))

    return app


def encode_image(image_format, size=(40, 20), mode="RGB", **options):
    output = BytesIO()
    Image.new(mode, size).save(output, image_format, **options)
    return output.getvalue()


def upload_file(client, content):
    return client.post("/test-upload", files={"file": ("photo.jpg", content)})


def fetch_stored_image(client, content):
    return Image.open(BytesIO(client.get(upload_file(client, content).json()).content))


def test_stored_image_is_public_and_immutable(client):
    response = client.get(upload_file(client, encode_image("WEBP")).json())

    assert response.headers["Content-Type"] == "image/jpeg"
    assert "immutable" in response.headers["Cache-Control"]


def test_metadata_is_dropped(client):
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = "private"
    image_url = upload_file(client, encode_image("JPEG", exif=exif, comment="private")).json()

    assert b"private" not in client.get(image_url).raise_for_status().content


def test_exif_orientation_is_applied(client):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = ORIENTATION_ROTATED_CLOCKWISE

    assert fetch_stored_image(client, encode_image("JPEG", exif=exif)).size == (20, 40)


def test_large_image_is_scaled_down(client):
    assert fetch_stored_image(client, encode_image("JPEG", (4000, 2000))).size == (1600, 800)


def test_transparency_is_kept(client):
    image = fetch_stored_image(client, encode_image("PNG", mode="RGBA"))

    assert image.getpixel((0, 0)) == (0, 0, 0, 0)


@pytest.mark.parametrize(
    "content",
    [b"", b"<svg/>", encode_image("TIFF"), encode_image("JPEG", (400, 400))[:900]],
    ids=["empty", "svg", "tiff", "truncated"],
)
def test_unsupported_file_is_refused(client, content):
    response = upload_file(client, content)

    assert (response.status_code, response.json()["fields"]) == (422, {"file": "invalid"})


def test_image_with_too_many_pixels_is_refused(client):
    response = upload_file(client, encode_image("PNG", (8000, 8000), mode="1"))

    assert (response.status_code, response.json()["fields"]) == (422, {"file": "too_large"})


@pytest.mark.parametrize("byte_count", [MAX_UPLOAD_BYTES + 1, MAX_UPLOAD_BODY_BYTES + 1])
def test_oversized_file_is_refused(client, byte_count):
    response = upload_file(client, bytes(byte_count))

    assert (response.status_code, response.json()["code"]) == (413, "payload_too_large")


def test_unknown_image_is_not_found(client):
    assert client.get(f"/images/{uuid4()}.png").status_code == 404


def test_image_is_deleted_only_after_commit(session, gateways):
    gateways.storage.save("images/previous.png", b"content")

    delete_image_after_commit(session, "images/previous.png")

    assert list(gateways.storage.files) == ["images/previous.png"]
    session.commit()
    assert list(gateways.storage.files) == []
