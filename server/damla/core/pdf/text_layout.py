"""Line breaking. fpdf2's own shapes the line again for each character, which is far slower."""

from collections.abc import Callable, Iterable, Sequence
from dataclasses import dataclass
from functools import cache, partial

from damla.core.pdf.elements import Box
from damla.core.pdf.fonts import Font, measure_width

MILLIMETRES_PER_POINT = 25.4 / 72
LINE_HEIGHT_RATIO = 1.4
SHRINK_RATIO = 0.92
# A word wider than its box shrinks to this share of the requested size before it is split.
MIN_UNSPLIT_SIZE_RATIO = 0.6

MeasureWidth = Callable[[str], float]


@dataclass(frozen=True)
class FittedText:
    lines: list[str]
    size: float
    """In points."""

    @property
    def line_height(self) -> float:
        return self.size * MILLIMETRES_PER_POINT * LINE_HEIGHT_RATIO

    @property
    def height(self) -> float:
        return len(self.lines) * self.line_height


def fit_text(text: str, fonts: Sequence[Font], max_size: float, box: Box) -> FittedText:
    """Wrap `text` at the largest size, up to `max_size` points, at which all of it fits `box`."""
    measure = cache(partial(measure_width, fonts=fonts))
    size = max_size
    while True:
        max_width = box.width / (size * MILLIMETRES_PER_POINT)
        words = text.split(" ")
        if size < max_size * MIN_UNSPLIT_SIZE_RATIO:
            words = [part for word in words for part in _split_word(word, max_width, measure)]
        fitted_text = FittedText(_fill_lines(words, " ", max_width, measure), size)
        if fitted_text.height <= box.height and max(map(measure, words)) <= max_width:
            return fitted_text
        size *= SHRINK_RATIO


def _split_word(word: str, max_width: float, measure: MeasureWidth) -> list[str]:
    return [word] if measure(word) <= max_width else _fill_lines(word, "", max_width, measure)


def _fill_lines(
    parts: Iterable[str], separator: str, max_width: float, measure: MeasureWidth
) -> list[str]:
    lines: list[str] = []
    line_width = 0.0
    for part in parts:
        line_width += measure(separator) + measure(part)
        if lines and line_width <= max_width:
            lines[-1] += separator + part
        else:
            lines.append(part)
            line_width = measure(part)
    return lines
