"""The frame and the seal of a certificate."""

from math import cos, pi, sin, tau

from damla.core.pdf import colors
from damla.core.pdf.document import Box, PdfDocument
from damla.core.pdf.graphics import draw_logo

FRAME_WIDTH = 9
WAVE_LENGTH = 18
WAVE_AMPLITUDE = 2.6
STRAND_COUNT = 4
POINTS_PER_WAVE = 16
SEAL_RADIUS = 15

Point = tuple[float, float]


def draw_frame(document: PdfDocument) -> None:
    """Draw a guilloché border around a white sheet with a gold rule."""
    document.fill_box(_inset_page(document, 0), colors.BRAND_DARK)
    _draw_border_waves(document)
    document.fill_box(_inset_page(document, FRAME_WIDTH), colors.WHITE)

    rule = _inset_page(document, FRAME_WIDTH + 3)
    with document.rect_clip(rule.x, rule.y, rule.width, rule.height):
        for center in ((rule.x, rule.y), (rule.x + rule.width, rule.y)):
            for radius in (16, 30, 44):
                _draw_rosette(document, center, radius, 5.5, colors.BRAND_TINT)
    with document.local_context(draw_color=colors.GOLD, line_width=0.45):
        document.rect(rule.x, rule.y, rule.width, rule.height)


def draw_seal(document: PdfDocument, center: Point) -> None:
    x, y = center
    document.set_fill_color(colors.BRAND)
    ribbon = ((1, 8), (10, 4), (17, 20), (11.2, 19), (8, 24))
    for side in (-1, 1):
        document.polygon([(x + side * dx, y + dy) for dx, dy in ribbon], style="F")

    document.set_fill_color(colors.GOLD)
    document.polygon(_compute_wavy_circle(center, SEAL_RADIUS, 0.55, wave_count=28), style="F")
    _draw_rosette(document, center, 11.7, 1.3, colors.GOLD_DARK)
    document.set_fill_color(colors.WHITE)
    document.circle(x, y, 9.4, "F")
    draw_logo(document, Box(x - 6.5, y - 7, 13, 13))


def _inset_page(document: PdfDocument, inset: float) -> Box:
    return Box(inset, inset, document.w - 2 * inset, document.h - 2 * inset)


def _draw_border_waves(document: PdfDocument) -> None:
    middle = FRAME_WIDTH / 2
    columns, rows = (middle, document.w - middle), (middle, document.h - middle)
    with document.local_context(draw_color=colors.BRAND, line_width=0.25):
        for phase in _list_strand_phases():
            for y in rows:
                document.polyline([(x, y + dy) for x, dy in _compute_wave(document.w, phase)])
            for x in columns:
                document.polyline([(x + dx, y) for y, dx in _compute_wave(document.h, phase)])
    for x in columns:
        for y in rows:
            corner = Box(x - middle, y - middle, FRAME_WIDTH, FRAME_WIDTH)
            document.fill_box(corner, colors.BRAND_DARK)
            draw_logo(document, Box(x - 2.5, y - 2.5, 5, 5), colors.GOLD, colors.BRAND_DARK)


def _draw_rosette(
    document: PdfDocument, center: Point, radius: float, amplitude: float, color: str
) -> None:
    wave_count = round(radius / amplitude * pi / 2)
    with document.local_context(draw_color=color, line_width=amplitude / 14):
        for phase in _list_strand_phases():
            document.polygon(_compute_wavy_circle(center, radius, amplitude, wave_count, phase))


def _list_strand_phases() -> list[float]:
    return [tau * index / STRAND_COUNT for index in range(STRAND_COUNT)]


def _compute_wave(length: float, phase: float) -> list[Point]:
    """Return the distance along and the offset from a line, for a whole number of waves."""
    step_count = round(length / WAVE_LENGTH) * POINTS_PER_WAVE
    return [
        (length * step / step_count, WAVE_AMPLITUDE * sin(tau * step / POINTS_PER_WAVE + phase))
        for step in range(step_count + 1)
    ]


def _compute_wavy_circle(
    center: Point, radius: float, amplitude: float, wave_count: int, phase: float = 0
) -> list[Point]:
    step_count = wave_count * POINTS_PER_WAVE * 2
    points = []
    for step in range(step_count):
        angle = tau * step / step_count
        distance = radius + amplitude * sin(wave_count * angle + phase)
        points.append((center[0] + distance * cos(angle), center[1] + distance * sin(angle)))
    return points
