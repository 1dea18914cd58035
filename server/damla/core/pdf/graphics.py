from functools import cache

from damla.core import colors
from damla.core.pdf.document import PdfDocument, TextStyle
from damla.core.pdf.elements import Box, Point, Polygon, QrCode
from damla.core.pdf.fonts import BRAND_FAMILY

BezierCurve = tuple[Point, Point, Point, Point]

# The left halves of the logo's two shapes, in the view box of website/static/logo.svg.
LOGO_SIZE = 48
DROP_CURVES = (((24, 3), (19, 10), (8, 20), (8, 30)), ((8, 30), (8, 38.84), (15.16, 46), (24, 46)))
HEART_CURVES = (
    ((24, 38), (19, 34.4), (16, 31.7), (16, 28.3)),
    ((16, 28.3), (16, 25.93), (17.93, 24), (20.3, 24)),
    ((20.3, 24), (21.82, 24), (23.22, 24.8), (24, 26.1)),
)
SEGMENTS_PER_CURVE = 10


def draw_logo(
    document: PdfDocument, box: Box, drop_color: str = colors.BRAND, heart_color: str = colors.WHITE
) -> None:
    box = document.resolve_box(box)
    scale = box.width / LOGO_SIZE
    for curves, color in ((DROP_CURVES, drop_color), (HEART_CURVES, heart_color)):
        points = [(box.x + x * scale, box.y + y * scale) for x, y in _compute_outline(curves)]
        document.add_elements(Polygon(points, color))


def draw_wordmark(document: PdfDocument, box: Box, size: float, color: str) -> None:
    document.draw_text("Damla", box, TextStyle(size, color, is_bold=True, font_family=BRAND_FAMILY))


def draw_qr_code(document: PdfDocument, box: Box, content: str) -> None:
    """Fill the square `box`. The caller leaves a quiet zone around it."""
    document.add_elements(QrCode(document.resolve_box(box), content))


@cache
def _compute_outline(left_curves: tuple[BezierCurve, ...]) -> list[Point]:
    left_half = [
        _compute_curve_point(curve, step / SEGMENTS_PER_CURVE)
        for curve in left_curves
        for step in range(SEGMENTS_PER_CURVE + 1)
    ]
    return [*left_half, *((LOGO_SIZE - x, y) for x, y in reversed(left_half))]


def _compute_curve_point(curve: BezierCurve, t: float) -> Point:
    weights = ((1 - t) ** 3, 3 * (1 - t) ** 2 * t, 3 * (1 - t) * t**2, t**3)
    terms = list(zip(weights, curve, strict=True))
    return sum(weight * x for weight, (x, _) in terms), sum(weight * y for weight, (_, y) in terms)
