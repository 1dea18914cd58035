from io import BytesIO

from PIL import Image


def build_image_files():
    """Return the `files` argument of a valid image upload."""
    output = BytesIO()
    Image.new("RGB", (40, 20)).save(output, "PNG")
    return {"file": ("image.png", output.getvalue())}
