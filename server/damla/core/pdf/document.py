import logging
from dataclasses import dataclass, replace
from typing import Literal, cast

from fpdf import FPDF
from fpdf.enums import Align, MethodReturnValue

from damla.core.languages import Language
from damla.core.pdf import colors
from damla.core.pdf.fonts import get_font_path, make_printable, select_font_families

A4_PORTRAIT = (210, 297)
A4_LANDSCAPE = (297, 210)
LINE_HEIGHT_RATIO = 1.4
SHRINK_RATIO = 0.92

# At INFO, font subsetting logs the glyphs of every name in the document.
logging.getLogger("fontTools").setLevel(logging.WARNING)


@dataclass(frozen=True)
class Box:
    """In millimetres. `x` counts from the page's start edge, which is the right in Arabic."""

    x: float
    y: float
    width: float
    height: float


@dataclass(frozen=True)
class TextStyle:
    size: float
    """In points. Text that does not fit its box is drawn smaller."""
    color: str = colors.TEXT
    is_bold: bool = False
    align: Literal["start", "center", "end"] = "start"


class PdfDocument(FPDF):
    """A document laid out in boxes, which are mirrored for a right-to-left `language`."""

    def __init__(self, title: str, language: Language, page_size: tuple[float, float]) -> None:
        super().__init__(format=page_size)
        self.language = language
        self.set_title(title)
        self.set_creator("Damla")
        self.set_lang(self.language)
        self.set_auto_page_break(False)
        self.set_text_shaping(True)
        # The default alias would replace "{nb}" in a user's text with the page count.
        self.alias_nb_pages("")
        self.c_margin = 0

    def resolve_box(self, box: Box) -> Box:
        """Return `box` with `x` counted from the page's left edge."""
        return replace(box, x=self.w - box.x - box.width) if self.language.is_right_to_left else box

    def draw_text(self, text: str, box: Box, style: TextStyle) -> None:
        """Draw all of `text`, wrapped and shrunk to fit `box`, and centred in it vertically."""
        text = make_printable(text)
        box = self.resolve_box(box)
        self._select_fonts(text, style)
        while (text_height := self._measure_height(text, box.width)) > box.height:
            self.set_font_size(self.font_size_pt * SHRINK_RATIO)

        self.set_text_color(style.color)
        self.set_xy(box.x, box.y + (box.height - text_height) / 2)
        # `multi_cell` shapes the line again for each character, so `cell` is many times faster.
        draw_cell = self.multi_cell if text_height > self._get_line_height() else self.cell
        draw_cell(box.width, self._get_line_height(), text, align=self._resolve_alignment(style))

    def fill_box(self, box: Box, color: str, corner_radius: float = 0) -> None:
        box = self.resolve_box(box)
        self.set_fill_color(color)
        self.rect(box.x, box.y, box.width, box.height, "F", corner_radius > 0, corner_radius)

    def link_box(self, box: Box, url: str) -> None:
        box = self.resolve_box(box)
        self.link(box.x, box.y, box.width, box.height, url)

    def to_bytes(self) -> bytes:
        return bytes(self.output())

    def _select_fonts(self, text: str, style: TextStyle) -> None:
        emphasis = "B" if style.is_bold else ""
        families = select_font_families(text)
        # Parsing and embedding a font dominates the rendering time, so each is added on first use.
        for family in families:
            if f"{family.lower()}{emphasis}" not in self.fonts:
                self.add_font(family, emphasis, get_font_path(family, is_bold=style.is_bold))
        self.set_font(families[0], emphasis, style.size)
        self.set_fallback_fonts(families[1:])

    def _get_line_height(self) -> float:
        return self.font_size * LINE_HEIGHT_RATIO

    def _measure_height(self, text: str, width: float) -> float:
        line_height = self._get_line_height()
        if self.get_string_width(text) <= width:
            return line_height
        height = self.multi_cell(
            width, line_height, text, dry_run=True, output=MethodReturnValue.HEIGHT
        )
        return cast(float, height)

    def _resolve_alignment(self, style: TextStyle) -> Align:
        if style.align == "center":
            return Align.C
        return Align.R if (style.align == "start") == self.language.is_right_to_left else Align.L
