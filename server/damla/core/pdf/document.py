import unicodedata
from dataclasses import dataclass, replace
from typing import Literal

from damla.core import colors
from damla.core.languages import Language
from damla.core.pdf.elements import Box, Element, Link, Rectangle, TextLine
from damla.core.pdf.fonts import Font, get_language_family, make_printable, select_font_families
from damla.core.pdf.text_layout import fit_text

A4_PORTRAIT = Box(0, 0, 210, 297)
A4_LANDSCAPE = Box(0, 0, 297, 210)


@dataclass(frozen=True)
class TextStyle:
    size: float
    """In points. Text that does not fit its box is drawn smaller."""
    color: str = colors.TEXT
    is_bold: bool = False
    align: Literal["start", "center", "end"] = "start"
    vertical_align: Literal["top", "center"] = "center"
    font_family: str | None = None
    """Defaults to that of the document's language."""


class PdfDocument:
    """A document laid out in boxes, which are mirrored for a right-to-left `language`."""

    def __init__(self, title: str, language: Language, page_box: Box) -> None:
        self.title = title
        self.language = language
        self.page_box = page_box
        self.pages: list[list[Element]] = []

    def add_page(self) -> None:
        self.pages.append([])

    def add_elements(self, *elements: Element) -> None:
        """Add `elements` to the last page, without mirroring them."""
        self.pages[-1].extend(elements)

    def resolve_box(self, box: Box) -> Box:
        """Convert `box.x` from the page's start edge to its left edge."""
        if self.language.is_right_to_left:
            return replace(box, x=self.page_box.width - box.x - box.width)
        return box

    def draw_text(self, text: str, box: Box, style: TextStyle) -> None:
        """Draw all of `text`, wrapped and shrunk to fit `box`."""
        text = make_printable(text)
        box = self.resolve_box(box)
        preferred_family = style.font_family or get_language_family(self.language)
        fonts = [Font(name, style.is_bold) for name in select_font_families(text, preferred_family)]
        fitted = fit_text(text, fonts, style.size, box)
        top = box.y if style.vertical_align == "top" else box.y + (box.height - fitted.height) / 2
        for index, line in enumerate(fitted.lines):
            self.add_elements(
                TextLine(
                    text=line,
                    box=Box(box.x, top + index * fitted.line_height, box.width, fitted.line_height),
                    fonts=fonts,
                    size=fitted.size,
                    color=style.color,
                    align=self._resolve_alignment(style),
                    is_right_to_left=_is_right_to_left(text),
                )
            )

    def fill_box(self, box: Box, color: str, corner_radius: float = 0) -> None:
        self.add_elements(Rectangle(self.resolve_box(box), color, corner_radius))

    def link_box(self, box: Box, url: str) -> None:
        self.add_elements(Link(self.resolve_box(box), url))

    def to_bytes(self) -> bytes:
        # Imported on first use, because fpdf2 adds 25 MB to an API worker.
        from damla.core.pdf.writer import write_pdf

        return write_pdf(self.title, self.language, self.page_box, self.pages)

    def _resolve_alignment(self, style: TextStyle) -> Literal["L", "C", "R"]:
        if style.align == "center":
            return "C"
        return "R" if (style.align == "start") == self.language.is_right_to_left else "L"


def _is_right_to_left(paragraph: str) -> bool:
    """The first letter sets the direction of every line, as with HTML's `dir="auto"`."""
    first_letter = next(filter(str.isalpha, paragraph), "A")
    return unicodedata.bidirectional(first_letter) in ("R", "AL")
