"""A4 sheets of ten name badges, 90 by 54 mm each."""

from collections.abc import Sequence
from dataclasses import dataclass, replace

from damla.core import colors
from damla.core.languages import Language
from damla.core.pdf.document import A4_PORTRAIT, PdfDocument, TextStyle
from damla.core.pdf.elements import Box, Polyline
from damla.core.pdf.graphics import draw_logo, draw_qr_code
from damla.core.translations import translate

PAGE = A4_PORTRAIT
BADGE_WIDTH = 90
BADGE_HEIGHT = 54
COLUMN_COUNT = 2
ROW_COUNT = 5
BADGES_PER_SHEET = COLUMN_COUNT * ROW_COUNT
MARGIN_X = (PAGE.width - COLUMN_COUNT * BADGE_WIDTH) / 2
MARGIN_Y = (PAGE.height - ROW_COUNT * BADGE_HEIGHT) / 2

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


@dataclass(frozen=True)
class NameBadge:
    event_title: str
    organisation_name: str
    display_name: str
    ticket_code: str
    is_volunteer: bool


def render_name_badges(badges: Sequence[NameBadge], language: Language) -> bytes:
    document = PdfDocument(badges[0].event_title, language, PAGE)
    for index, badge in enumerate(badges):
        slot_index = index % BADGES_PER_SHEET
        if slot_index == 0:
            document.add_page()
            _draw_cutting_lines(document)
        _draw_badge(document, badge, slot_index)
    return document.to_bytes()


def _draw_cutting_lines(document: PdfDocument) -> None:
    columns = (MARGIN_X + index * BADGE_WIDTH for index in range(COLUMN_COUNT + 1))
    rows = (MARGIN_Y + index * BADGE_HEIGHT for index in range(ROW_COUNT + 1))
    document.add_elements(
        *(Polyline([(x, 0), (x, PAGE.height)], colors.CAPTION, width=0.05) for x in columns),
        *(Polyline([(0, y), (PAGE.width, y)], colors.CAPTION, width=0.05) for y in rows),
    )


def _draw_badge(document: PdfDocument, badge: NameBadge, slot_index: int) -> None:
    row_index, column_index = divmod(slot_index, COLUMN_COUNT)
    x, y = MARGIN_X + column_index * BADGE_WIDTH, MARGIN_Y + row_index * BADGE_HEIGHT

    def offset_box(box: Box) -> Box:
        return replace(box, x=x + box.x, y=y + box.y)

    document.fill_box(offset_box(HEADER_BOX), colors.BRAND_TINT, corner_radius=3)
    draw_logo(document, offset_box(LOGO_BOX))
    document.draw_text(badge.event_title, offset_box(TITLE_BOX), TITLE_STYLE)
    document.draw_text(badge.display_name, offset_box(NAME_BOX), NAME_STYLE)

    role, role_color, role_style = (
        ("volunteer", colors.BRAND, VOLUNTEER_STYLE)
        if badge.is_volunteer
        else ("attendee", colors.BRAND_TINT, ATTENDEE_STYLE)
    )
    document.fill_box(offset_box(ROLE_BOX), role_color, corner_radius=2.7)
    role_label = translate(document.language, f"events:export.{role}")
    document.draw_text(role_label, offset_box(ROLE_TEXT_BOX), role_style)
    document.draw_text(badge.organisation_name, offset_box(ORGANISATION_BOX), ORGANISATION_STYLE)
    draw_qr_code(document, offset_box(TICKET_BOX), badge.ticket_code)
