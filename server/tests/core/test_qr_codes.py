from qrcode import QRCode

from damla.core.qr_codes import MASK_PATTERN, build_qr_image


def test_image_equals_the_one_that_the_library_draws():
    qr_code = QRCode(box_size=3, border=2, mask_pattern=MASK_PATTERN)
    qr_code.add_data("K7QM4XD29TRW")

    image = build_qr_image("K7QM4XD29TRW", pixels_per_module=3, quiet_zone_modules=2)

    assert image.tobytes() == qr_code.make_image().get_image().tobytes()
