from itertools import chain

from PIL import Image
from qrcode import QRCode

# Every reader accepts all eight masks, and comparing them would take most of the encoding time.
MASK_PATTERN = 2


def build_qr_image(content: str, pixels_per_module: int, quiet_zone_modules: int) -> Image.Image:
    qr_code = QRCode(border=quiet_zone_modules, mask_pattern=MASK_PATTERN)
    qr_code.add_data(content)
    matrix = qr_code.get_matrix()
    image = Image.new("1", (len(matrix), len(matrix)))
    image.putdata([0 if is_dark else 255 for is_dark in chain(*matrix)])
    side_length = len(matrix) * pixels_per_module
    return image.resize((side_length, side_length), Image.Resampling.NEAREST)
