"""The volunteer record: a user's valid certificates and their hours, in one document."""

from collections.abc import Sequence
from datetime import datetime
from functools import partial

from damla.accounts.models import User
from damla.certificates.codes import build_verify_url, format_verify_code
from damla.certificates.models import Certificate
from damla.core import colors
from damla.core.formatting import format_calendar_date, format_date_range, format_number
from damla.core.languages import Language
from damla.core.pdf.document import A4_PORTRAIT, PdfDocument, TextStyle
from damla.core.pdf.elements import Box
from damla.core.pdf.graphics import draw_logo, draw_wordmark
from damla.core.settings import Settings
from damla.core.translations import translate

MARGIN = 16
CONTENT_WIDTH = A4_PORTRAIT.width - 2 * MARGIN
FIRST_TABLE_TOP = 94
TABLE_HEADER_HEIGHT = 9
ROW_HEIGHT = 17
FIRST_PAGE_ROW_COUNT = 10
ROWS_PER_PAGE = 14
# The start and the width of each column.
COLUMNS = {"date": (20, 36), "work": (59, 84), "hours": (146, 16), "code": (164, 28)}

HEADER_TEXT_STYLE = TextStyle(12, colors.WHITE)
CAPTION_STYLE = TextStyle(8.5, colors.CAPTION)
CELL_STYLE = TextStyle(9, colors.SECONDARY_TEXT)
STRONG_CELL_STYLE = TextStyle(10, is_bold=True)
BRAND_CELL_STYLE = TextStyle(9, colors.BRAND_TEXT, is_bold=True)


def render_volunteer_record(
    user: User,
    certificates: Sequence[Certificate],
    language: Language,
    settings: Settings,
    now: datetime,
) -> bytes:
    heading = translate(language, "certificates:record.heading")
    document = PdfDocument(f"{user.display_name} · {heading}", language, A4_PORTRAIT)
    document.add_page()
    _draw_header(document, heading, user, now)
    _draw_totals(document, certificates)
    if certificates:
        _draw_table_pages(document, certificates, settings)
    else:
        _draw_empty_state(document)
    return document.to_bytes()


def _draw_table_pages(
    document: PdfDocument, certificates: Sequence[Certificate], settings: Settings
) -> None:
    pages = [certificates[:FIRST_PAGE_ROW_COUNT]] + [
        certificates[index : index + ROWS_PER_PAGE]
        for index in range(FIRST_PAGE_ROW_COUNT, len(certificates), ROWS_PER_PAGE)
    ]
    for page_index, page_certificates in enumerate(pages):
        if page_index > 0:
            document.add_page()
        table_top = FIRST_TABLE_TOP if page_index == 0 else MARGIN
        _draw_table(document, page_certificates, table_top, settings)
        _draw_footer(document, len(pages), settings)


def _draw_empty_state(document: PdfDocument) -> None:
    document.fill_box(Box(MARGIN, FIRST_TABLE_TOP, CONTENT_WIDTH, 40), colors.BRAND_TINT, 5)
    document.draw_text(
        translate(document.language, "certificates:record.emptyTitle"),
        Box(MARGIN + 8, FIRST_TABLE_TOP + 10, CONTENT_WIDTH - 16, 10),
        TextStyle(14, is_bold=True, align="center"),
    )
    document.draw_text(
        translate(document.language, "certificates:record.emptyDescription"),
        Box(MARGIN + 8, FIRST_TABLE_TOP + 20, CONTENT_WIDTH - 16, 10),
        TextStyle(10, colors.SECONDARY_TEXT, align="center"),
    )


def _draw_header(document: PdfDocument, heading: str, user: User, now: datetime) -> None:
    date = format_calendar_date(now, user.time_zone, document.language)
    document.fill_box(Box(0, 0, A4_PORTRAIT.width, 70), colors.BRAND)
    draw_logo(document, Box(MARGIN - 1.5, 11, 10, 10), colors.WHITE, colors.BRAND)
    draw_wordmark(document, Box(25.5, 12, 40, 9), 15, colors.WHITE)
    document.draw_text(date, Box(114, 12, 80, 9), TextStyle(10, colors.WHITE, align="end"))
    document.draw_text(heading, Box(MARGIN, 29, CONTENT_WIDTH, 7), HEADER_TEXT_STYLE)
    name_style = TextStyle(27, colors.WHITE, is_bold=True)
    document.draw_text(user.display_name, Box(MARGIN, 36, CONTENT_WIDTH, 16), name_style)


def _draw_totals(document: PdfDocument, certificates: Sequence[Certificate]) -> None:
    totals = {
        "hours": sum(certificate.hours for certificate in certificates),
        "certificates": len(certificates),
        "organisations": len({certificate.organisation_id for certificate in certificates}),
    }
    document.fill_box(Box(MARGIN, 57, CONTENT_WIDTH, 28), colors.BORDER, 5)
    document.fill_box(Box(MARGIN + 0.3, 57.3, CONTENT_WIDTH - 0.6, 27.4), colors.WHITE, 4.7)
    width = CONTENT_WIDTH / len(totals)
    for index, (name, total) in enumerate(totals.items()):
        x = MARGIN + index * width
        document.draw_text(
            format_number(total, document.language),
            Box(x, 61, width, 12),
            TextStyle(22, colors.BRAND_TEXT, is_bold=True, align="center"),
        )
        document.draw_text(
            translate(document.language, f"certificates:record.totals.{name}"),
            Box(x, 73, width, 7),
            TextStyle(10, colors.CAPTION, align="center"),
        )


def _draw_table(
    document: PdfDocument, certificates: Sequence[Certificate], top: float, settings: Settings
) -> None:
    document.fill_box(Box(MARGIN, top, CONTENT_WIDTH, TABLE_HEADER_HEIGHT), colors.BRAND_TINT, 2.5)
    for column in COLUMNS:
        label = translate(document.language, f"certificates:record.columns.{column}")
        document.draw_text(label, _get_cell(column, top, TABLE_HEADER_HEIGHT), BRAND_CELL_STYLE)
    for index, certificate in enumerate(certificates):
        _draw_row(document, certificate, top + TABLE_HEADER_HEIGHT + index * ROW_HEIGHT, settings)


def _draw_row(
    document: PdfDocument, certificate: Certificate, top: float, settings: Settings
) -> None:
    dates = format_date_range(
        certificate.start_at, certificate.end_at, certificate.time_zone, document.language
    )
    hours = format_number(certificate.hours, document.language)
    code = certificate.verify_code
    document.draw_text(dates, _get_cell("date", top), CELL_STYLE)
    document.draw_text(certificate.title, _get_cell("work", top + 1.4, 9.2), STRONG_CELL_STYLE)
    document.draw_text(certificate.issuer_name, _get_cell("work", top + 10.2, 5), CAPTION_STYLE)
    document.draw_text(hours, _get_cell("hours", top), STRONG_CELL_STYLE)
    document.draw_text(format_verify_code(code), _get_cell("code", top), BRAND_CELL_STYLE)
    document.link_box(_get_cell("code", top), build_verify_url(settings, code))
    document.fill_box(Box(MARGIN, top + ROW_HEIGHT, CONTENT_WIDTH, 0.2), colors.BORDER)


def _draw_footer(document: PdfDocument, page_count: int, settings: Settings) -> None:
    t = partial(translate, document.language)
    note = t("certificates:record.verifyNote", url=f"{settings.public_url}/verify")
    page_label = t("certificates:record.page", page=len(document.pages), total=page_count)
    document.draw_text(note, Box(MARGIN, 279, 140, 8), CAPTION_STYLE)
    document.draw_text(
        page_label, Box(159, 279, 35, 8), TextStyle(8.5, colors.CAPTION, align="end")
    )


def _get_cell(column: str, top: float, height: float = ROW_HEIGHT) -> Box:
    x, width = COLUMNS[column]
    return Box(x, top, width, height)
