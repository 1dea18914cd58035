"""Inspection of rendered PDFs, through Poppler's pdftotext and pypdf."""

import re
import subprocess
from dataclasses import dataclass
from io import BytesIO
from itertools import combinations

from pypdf import PdfReader

WORD_BOX_PATTERN = re.compile(r'<word xMin="(.+?)" yMin="(.+?)" xMax="(.+?)" yMax="(.+?)"')
BIDI_CONTROL_PATTERN = re.compile("[\u202a-\u202e]")
# Poppler reports the font's whole line box, whose edges the glyphs leave empty.
LINE_BOX_PADDING_RATIO = 0.15


@dataclass(frozen=True)
class WordBox:
    left: float
    top: float
    right: float
    bottom: float

    def intersects(self, other):
        padding = LINE_BOX_PADDING_RATIO * (self.bottom - self.top + other.bottom - other.top)
        shared_width = min(self.right, other.right) - max(self.left, other.left)
        shared_height = min(self.bottom, other.bottom) - max(self.top, other.top)
        return min(shared_width, shared_height) > padding


def extract_text(pdf, *options):
    command = ["pdftotext", *options, "-", "-"]
    output = subprocess.run(command, input=pdf, capture_output=True, check=True).stdout
    return BIDI_CONTROL_PATTERN.sub("", output.decode())


def find_overlapping_words(pdf):
    matches = WORD_BOX_PATTERN.findall(extract_text(pdf, "-bbox"))
    assert matches
    boxes = [WordBox(*map(float, match)) for match in matches]
    return [(first, second) for first, second in combinations(boxes, 2) if first.intersects(second)]


def list_link_urls(pdf):
    pages = PdfReader(BytesIO(pdf)).pages
    return [link.get_object()["/A"]["/URI"] for page in pages for link in page.annotations or []]
