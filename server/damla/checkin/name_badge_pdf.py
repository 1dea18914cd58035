"""A4 sheets of ten name badges, 90 by 54 mm each."""

from collections.abc import Sequence
from dataclasses import replace
from typing import cast

from fpdf.enums import MethodReturnValue
from qrcode import QRCode

from damla.checkin.printing import NameBadge
from damla.core.languages import Language
from damla.core.pdf import colors
from damla.core.pdf.document import A4_PORTRAIT, LINE_HEIGHT_RATIO, Box, PdfDocument, TextStyle
from damla.core.pdf.fonts import make_printable
from damla.core.pdf.graphics import draw_logo
from damla.core.translations import translate
from damla.events.models import Event

BADGE_WIDTH = 90
BADGE_HEIGHT = 54
COLUMN_COUNT = 2
ROW_COUNT = 5
BADGES_PER_SHEET = COLUMN_COUNT * ROW_COUNT
MARGIN_X = (A4_PORTRAIT[0] - COLUMN_COUNT * BADGE_WIDTH) / 2
MARGIN_Y = (A4_PORTRAIT[1] - ROW_COUNT * BADGE_HEIGHT) / 2

# Relative to the badge's corner.
HEADER_BOX = Box(3, 3, 84, 11)
LOGO_BOX = Box(5, 5, 7, 7)
TITLE_BOX = Box(13.5, 4, 71, 9)
NAME_BOX = Box(5, 15.5, 80, 20)
ORGANISATION_BOX = Box(5, 43.5, 63, 7)
ROLE_BOX = Box(5, 37.5, 26, 5.5)
ROLE_TEXT_BOX = Box(6.5, 37.5, 23, 5.5)
TICKET_BOX = Box(72.5, 37.5, 13, 13)

TITLE_STYLE = TextStyle(9, colors.BRAND_DARK, is_bold=True)
NAME_STYLE = TextStyle(20, is_bold=True, align="center")
ORGANISATION_STYLE = TextStyle(8, colors.SECONDARY_TEXT)
ATTENDEE_STYLE = TextStyle(8, colors.BRAND_TEXT, is_bold=True, align="center")
VOLUNTEER_STYLE = replace(ATTENDEE_STYLE, color=colors.WHITE)

TextLine = tuple[str, Box, TextStyle]


def render_name_badges(event: Event, badges: Sequence[NameBadge], language: Language) -> bytes:
    document = PdfDocument(event.title, language, A4_PORTRAIT)
    # Fitting a long text takes far longer than drawing it, so the shared texts are fitted once.
    shared_lines = [
        *_fit_lines(event.title, TITLE_BOX, TITLE_STYLE, language),
        *_fit_lines(event.organisation.name, ORGANISATION_BOX, ORGANISATION_STYLE, language),
    ]
    for index, badge in enumerate(badges):
        slot_index = index % BADGES_PER_SHEET
        if slot_index == 0:
            document.add_page()
            _draw_cutting_lines(document)
        _draw_badge(document, badge, slot_index, shared_lines)
    return document.to_bytes()


def _fit_lines(text: str, box: Box, style: TextStyle, language: Language) -> list[TextLine]:
    """Return the lines that `draw_text` makes of `text`, each with its own box and final size."""
    draft = PdfDocument(text, language, A4_PORTRAIT)
    draft.add_page()
    draft.draw_text(text, box, style)
    lines = cast(
        list[str],
        draft.multi_cell(
            box.width, text=make_printable(text), dry_run=True, output=MethodReturnValue.LINES
        ),
    )
    line_height = draft.font_size * LINE_HEIGHT_RATIO
    middle_index = (len(lines) - 1) / 2
    fitted_style = replace(style, size=draft.font_size_pt)
    return [
        (line, replace(box, y=box.y + (index - middle_index) * line_height), fitted_style)
        for index, line in enumerate(lines)
    ]


def _draw_cutting_lines(document: PdfDocument) -> None:
    with document.local_context(draw_color=colors.CAPTION, line_width=0.05):
        for column_index in range(COLUMN_COUNT + 1):
            x = MARGIN_X + column_index * BADGE_WIDTH
            document.line(x, 0, x, document.h)
        for row_index in range(ROW_COUNT + 1):
            y = MARGIN_Y + row_index * BADGE_HEIGHT
            document.line(0, y, document.w, y)


def _draw_badge(
    document: PdfDocument, badge: NameBadge, slot_index: int, shared_lines: list[TextLine]
) -> None:
    row_index, column_index = divmod(slot_index, COLUMN_COUNT)

    def offset_box(box: Box) -> Box:
        x, y = MARGIN_X + column_index * BADGE_WIDTH, MARGIN_Y + row_index * BADGE_HEIGHT
        return replace(box, x=x + box.x, y=y + box.y)

    document.fill_box(offset_box(HEADER_BOX), colors.BRAND_TINT, corner_radius=3)
    draw_logo(document, offset_box(LOGO_BOX))
    for text, box, style in shared_lines:
        document.draw_text(text, offset_box(box), style)
    document.draw_text(badge.display_name, offset_box(NAME_BOX), NAME_STYLE)

    role, role_color, role_style = (
        ("volunteer", colors.BRAND, VOLUNTEER_STYLE)
        if badge.is_volunteer
        else ("attendee", colors.BRAND_TINT, ATTENDEE_STYLE)
    )
    document.fill_box(offset_box(ROLE_BOX), role_color, corner_radius=2.7)
    role_label = translate(document.language, f"events:export.{role}")
    document.draw_text(role_label, offset_box(ROLE_TEXT_BOX), role_style)
    _draw_ticket_code(document, offset_box(TICKET_BOX), badge.ticket_code)


def _draw_ticket_code(document: PdfDocument, box: Box, ticket_code: str) -> None:
    """A bitmap with a fixed mask is several times faster than `draw_qr_code`."""
    box = document.resolve_box(box)
    qr_code = QRCode(border=0, mask_pattern=0)
    qr_code.add_data(ticket_code)
    document.image(qr_code.make_image().get_image(), box.x, box.y, box.width, box.height)
