"""Writes laid-out pages with fpdf2."""

import logging
from collections import defaultdict
from collections.abc import Iterable, Sequence
from itertools import chain
from pathlib import Path
from tempfile import TemporaryDirectory

from fpdf import FPDF

from damla.core.languages import Language
from damla.core.pdf.elements import (
    Box,
    Element,
    Link,
    Polygon,
    Polyline,
    QrCode,
    Rectangle,
    TextLine,
)
from damla.core.pdf.fonts import Font, needs_shaping, subset_font
from damla.core.qr_codes import build_qr_image

# Keeps the edges sharp in viewers that smooth an enlarged bitmap.
QR_PIXELS_PER_MODULE = 16

# At INFO, font subsetting logs the glyphs of every name in the document.
logging.getLogger("fontTools").setLevel(logging.WARNING)


def write_pdf(
    title: str, language: Language, page_box: Box, pages: Sequence[Sequence[Element]]
) -> bytes:
    pdf = FPDF(format=(page_box.width, page_box.height))
    pdf.set_title(title)
    pdf.set_creator("Damla")
    pdf.set_lang(language)
    pdf.set_auto_page_break(False)
    # The default alias would replace "{nb}" in a user's text with the page count.
    pdf.alias_nb_pages("")
    pdf.c_margin = 0
    # fpdf2 takes fonts only as files, and reads them until `output` returns.
    with TemporaryDirectory() as font_directory:
        _add_fonts(pdf, chain(*pages), Path(font_directory))
        for elements in pages:
            pdf.add_page()
            for element in elements:
                _write_element(pdf, element)
        return bytes(pdf.output())


def _add_fonts(pdf: FPDF, elements: Iterable[Element], font_directory: Path) -> None:
    """fpdf2 parses a font in Python, so a subset from HarfBuzz halves the time that each takes."""
    characters_by_font: dict[Font, set[str]] = defaultdict(lambda: {" "})
    for element in elements:
        if isinstance(element, TextLine):
            for font in element.fonts:
                characters_by_font[font].update(element.text)
    for font, characters in characters_by_font.items():
        subset_path = font_directory / font.path.name
        subset_path.write_bytes(subset_font(font, characters))
        pdf.add_font(font.name, fname=subset_path)


def _write_element(pdf: FPDF, element: Element) -> None:
    match element:
        case TextLine():
            _write_text_line(pdf, element)
        case Rectangle(box, color, corner_radius):
            pdf.set_fill_color(color)
            pdf.rect(box.x, box.y, box.width, box.height, "F", corner_radius > 0, corner_radius)
        case Polygon(points, color):
            pdf.set_fill_color(color)
            pdf.polygon(points, style="F")
        case Polyline(points, color, width):
            pdf.set_draw_color(color)
            pdf.set_line_width(width)
            pdf.polyline(points)
        case QrCode(box, content):
            image = build_qr_image(content, QR_PIXELS_PER_MODULE, quiet_zone_modules=0)
            pdf.image(image, box.x, box.y, box.width, box.height)
        case Link(box, url):
            pdf.link(box.x, box.y, box.width, box.height, url)


def _write_text_line(pdf: FPDF, line: TextLine) -> None:
    main_font, *fallback_fonts = line.fonts
    pdf.set_font(main_font.name, size=line.size)
    pdf.set_fallback_fonts([font.name for font in fallback_fonts])
    pdf.set_text_shaping(
        needs_shaping(line.text, line.fonts), direction="rtl" if line.is_right_to_left else "ltr"
    )
    pdf.set_text_color(line.color)
    pdf.set_xy(line.box.x, line.box.y)
    pdf.cell(line.box.width, line.box.height, line.text, align=line.align)
