"""An A4 poster that carries a static check-in code."""

from damla.core import colors
from damla.core.formatting import format_date_range, format_number, format_time_of_day
from damla.core.languages import Language
from damla.core.pdf.document import A4_PORTRAIT, PdfDocument, TextStyle
from damla.core.pdf.elements import Box
from damla.core.pdf.graphics import draw_logo, draw_qr_code
from damla.core.translations import translate
from damla.events.models import Event

STEP_KEYS = ("open", "tap", "scan")
STEP_WIDTH = 58

HEADING_STYLE = TextStyle(38, colors.WHITE, is_bold=True, align="center")
TITLE_STYLE = TextStyle(22, is_bold=True, align="center")
DETAIL_STYLE = TextStyle(13, colors.SECONDARY_TEXT, align="center")
STEP_NUMBER_STYLE = TextStyle(14, colors.BRAND_TEXT, is_bold=True, align="center")
STEP_STYLE = TextStyle(12, align="center", vertical_align="top")


def render_poster(event: Event, payload: str, language: Language) -> bytes:
    document = PdfDocument(event.title, language, A4_PORTRAIT)
    document.add_page()
    document.fill_box(Box(12, 12, 186, 50), colors.BRAND, corner_radius=8)
    draw_logo(document, Box(98, 18, 14, 14), colors.WHITE, colors.BRAND)
    heading = translate(document.language, "poster:heading")
    document.draw_text(heading, Box(20, 34, 170, 22), HEADING_STYLE)
    document.draw_text(event.title, Box(18, 67, 174, 20), TITLE_STYLE)
    document.draw_text(event.organisation.name, Box(18, 87, 174, 8), DETAIL_STYLE)
    document.draw_text(
        _format_schedule(event, document.language), Box(18, 95, 174, 8), DETAIL_STYLE
    )
    draw_qr_code(document, Box(43, 113, 124, 124), payload)
    _draw_steps(document)
    return document.to_bytes()


def _format_schedule(event: Event, language: Language) -> str:
    time_zone = event.city.time_zone
    dates = format_date_range(event.start_at, event.end_at, time_zone, language)
    return f"{dates} · {format_time_of_day(event.start_at, time_zone, language)}"


def _draw_steps(document: PdfDocument) -> None:
    for index, key in enumerate(STEP_KEYS):
        x = 18 + index * STEP_WIDTH
        number_box = Box(x + 23.5, 249, 11, 11)
        document.fill_box(number_box, colors.BRAND_TINT, corner_radius=4)
        document.draw_text(
            format_number(index + 1, document.language), number_box, STEP_NUMBER_STYLE
        )
        step = translate(document.language, f"poster:steps.{key}")
        document.draw_text(step, Box(x + 3, 263, STEP_WIDTH - 6, 18), STEP_STYLE)
