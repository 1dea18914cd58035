"""The frame and the seal of a certificate."""

from functools import cache
from math import cos, pi, sin, tau

from damla.core import colors
from damla.core.pdf.document import A4_LANDSCAPE, PdfDocument
from damla.core.pdf.elements import Box, Point, Polygon, Polyline
from damla.core.pdf.graphics import draw_logo

PAGE = A4_LANDSCAPE
FRAME_WIDTH = 9
# The centre lines of the frame's sides.
FRAME_COLUMNS = (FRAME_WIDTH / 2, PAGE.width - FRAME_WIDTH / 2)
FRAME_ROWS = (FRAME_WIDTH / 2, PAGE.height - FRAME_WIDTH / 2)
RULE_INSET = 12
WAVE_LENGTH = 18
WAVE_AMPLITUDE = 2.6
STRAND_PHASES = (0, pi / 2, pi, 3 * pi / 2)
POINTS_PER_WAVE = 16
# On a wavy arc, in millimetres.
MAX_POINT_SPACING = 0.8
FULL_CIRCLE = (0, tau)

AngleRange = tuple[float, float]


def draw_frame(document: PdfDocument) -> None:
    """Draw a guilloché border around a white sheet with a gold rule."""
    document.fill_box(PAGE, colors.BRAND_DARK)
    rule_corners = _list_inset_corners(RULE_INSET)
    document.add_elements(
        *_build_border_waves(),
        Polygon(_list_inset_corners(FRAME_WIDTH), colors.WHITE),
        *_build_corner_rosettes(),
        Polyline([*rule_corners, rule_corners[0]], colors.GOLD, width=0.45),
    )
    for x in FRAME_COLUMNS:
        for y in FRAME_ROWS:
            document.fill_box(_build_square((x, y), FRAME_WIDTH), colors.BRAND_DARK)
            draw_logo(document, _build_square((x, y), 5), colors.GOLD, colors.BRAND_DARK)


def draw_seal(document: PdfDocument, center: Point) -> None:
    x, y = center
    ribbon = ((1, 8), (10, 4), (17, 20), (11.2, 19), (8, 24))
    document.add_elements(
        *(
            Polygon([(x + side * dx, y + dy) for dx, dy in ribbon], colors.BRAND)
            for side in (-1, 1)
        ),
        Polygon(_compute_wavy_arc(center, radius=15, amplitude=0.55, wave_count=28), colors.GOLD),
        *_build_rosette(center, radius=11.7, amplitude=1.3, color=colors.GOLD_DARK),
        Polygon(_compute_wavy_arc(center, radius=9.4, amplitude=0, wave_count=0), colors.WHITE),
    )
    draw_logo(document, _build_square((x, y - 0.5), 13))


def _list_inset_corners(inset: float) -> list[Point]:
    right, bottom = PAGE.width - inset, PAGE.height - inset
    return [(inset, inset), (right, inset), (right, bottom), (inset, bottom)]


def _build_square(center: Point, side_length: float) -> Box:
    return Box(center[0] - side_length / 2, center[1] - side_length / 2, side_length, side_length)


@cache
def _build_border_waves() -> list[Polyline]:
    strands = []
    for phase in STRAND_PHASES:
        for y in FRAME_ROWS:
            strands.append([(x, y + dy) for x, dy in _compute_wave(PAGE.width, phase)])
        for x in FRAME_COLUMNS:
            strands.append([(x + dx, y) for y, dx in _compute_wave(PAGE.height, phase)])
    return [Polyline(points, colors.BRAND, width=0.25) for points in strands]


@cache
def _build_corner_rosettes() -> list[Polyline]:
    top_left, top_right, *_ = _list_inset_corners(RULE_INSET)
    angles_by_corner = {top_left: (0, pi / 2), top_right: (pi / 2, pi)}
    return [
        strand
        for corner, angles in angles_by_corner.items()
        for radius in (16, 30, 44)
        for strand in _build_rosette(corner, radius, 5.5, colors.BRAND_TINT, angles)
    ]


def _build_rosette(
    center: Point, radius: float, amplitude: float, color: str, angles: AngleRange = FULL_CIRCLE
) -> list[Polyline]:
    wave_count = round(radius / amplitude * pi / 2)
    strands = (
        _compute_wavy_arc(center, radius, amplitude, wave_count, phase, angles)
        for phase in STRAND_PHASES
    )
    return [Polyline(points, color, width=amplitude / 14) for points in strands]


def _compute_wave(length: float, phase: float) -> list[Point]:
    """Return the distance along and the offset from a line, for a whole number of waves."""
    step_count = round(length / WAVE_LENGTH) * POINTS_PER_WAVE
    return [
        (length * step / step_count, WAVE_AMPLITUDE * sin(tau * step / POINTS_PER_WAVE + phase))
        for step in range(step_count + 1)
    ]


def _compute_wavy_arc(
    center: Point,
    radius: float,
    amplitude: float,
    wave_count: int,
    phase: float = 0,
    angles: AngleRange = FULL_CIRCLE,
) -> list[Point]:
    """`wave_count` is that of the full circle."""
    start_angle, end_angle = angles
    steps_per_circle = max(wave_count * POINTS_PER_WAVE, tau * radius / MAX_POINT_SPACING)
    step_count = round(steps_per_circle * (end_angle - start_angle) / tau)
    points = []
    for step in range(step_count + 1):
        angle = start_angle + (end_angle - start_angle) * step / step_count
        distance = radius + amplitude * sin(wave_count * angle + phase)
        points.append((center[0] + distance * cos(angle), center[1] + distance * sin(angle)))
    return points
