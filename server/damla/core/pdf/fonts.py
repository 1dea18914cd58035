"""The bundled fonts: which one prints a text, how wide, and with which glyphs."""

import re
import unicodedata
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from functools import cache
from itertools import groupby
from pathlib import Path

import uharfbuzz  # type: ignore[import-untyped]

from damla.core.languages import Language

FONTS_DIRECTORY = Path(__file__).parents[2] / "fonts"
BRAND_FAMILY = "Poppins"
# In order of preference. Montserrat adds Cyrillic and Hausa; Vazirmatn adds Arabic and Persian.
FONT_FAMILIES = (BRAND_FAMILY, "Montserrat", "Vazirmatn")
FAMILIES_BY_LANGUAGE = {
    Language.RU: "Montserrat",
    Language.HA: "Montserrat",
    Language.AR: "Vazirmatn",
    Language.FA: "Vazirmatn",
}
UNSUPPORTED_LETTER_REPLACEMENT = "?"
BREAKING_SPACE_PATTERN = re.compile(r"[^\S\N{NO-BREAK SPACE}]+")
# Combining marks, and invisible characters such as joiners.
SHAPED_CATEGORIES = ("Mn", "Mc", "Cf")


@dataclass(frozen=True)
class Font:
    family: str
    is_bold: bool = False

    @property
    def name(self) -> str:
        return f"{self.family}-{'SemiBold' if self.is_bold else 'Regular'}"

    @property
    def path(self) -> Path:
        return FONTS_DIRECTORY / f"{self.name}.ttf"


def get_language_family(language: Language) -> str:
    return FAMILIES_BY_LANGUAGE.get(language, BRAND_FAMILY)


def make_printable(text: str) -> str:
    """Return one paragraph without the characters that no font has, such as emoji."""
    # Poppins lacks the narrow space of French punctuation and numbers.
    text = text.replace("\N{NARROW NO-BREAK SPACE}", "\N{NO-BREAK SPACE}")
    words = BREAKING_SPACE_PATTERN.split(unicodedata.normalize("NFC", text))
    printable_words = ("".join(map(_replace_unsupported_character, word)) for word in words)
    return " ".join(filter(None, printable_words))


def select_font_families(text: str, preferred_family: str) -> list[str]:
    """Return the family that covers most of `text`, then the fallbacks that the rest needs.

    One family for the whole text keeps a single Hausa letter from changing typeface mid-word.
    """
    characters = set(text)
    main_family = max(
        (preferred_family, *FONT_FAMILIES),
        key=lambda family: len(characters & _load_characters(family)),
    )
    missing_characters = characters - _load_characters(main_family)
    fallbacks = [name for name in FONT_FAMILIES if missing_characters & _load_characters(name)]
    return [main_family, *fallbacks]


def needs_shaping(text: str, fonts: Sequence[Font]) -> bool:
    """Poppins has no kerning and no ligatures, so shaping leaves its letters where they are."""
    return any(font.family != BRAND_FAMILY for font in fonts) or any(
        unicodedata.category(character) in SHAPED_CATEGORIES for character in text
    )


def measure_width(text: str, fonts: Sequence[Font]) -> float:
    """Return the width in ems, with each character in the first of `fonts` that has it."""

    def find_font(character: str) -> Font:
        return max(fonts, key=lambda font: character in _load_characters(font.family))

    return sum(_measure_run("".join(run), font) for font, run in groupby(text, find_font))


def subset_font(font: Font, characters: Iterable[str]) -> bytes:
    """Return a font file with only the glyphs and shaping rules that `characters` can need."""
    subset_input = uharfbuzz.SubsetInput()
    subset_input.unicode_set.update(set(map(ord, characters)))
    subset_input.flags = uharfbuzz.SubsetFlags.GLYPH_NAMES
    return bytes(uharfbuzz.subset(_load_font(font).face, subset_input).blob.data)


def _measure_run(text: str, font: Font) -> float:
    buffer = uharfbuzz.Buffer()
    buffer.add_str(text)
    buffer.guess_segment_properties()
    loaded_font = _load_font(font)
    uharfbuzz.shape(loaded_font, buffer)
    return float(sum(glyph.x_advance for glyph in buffer.glyph_positions) / loaded_font.face.upem)


def _replace_unsupported_character(character: str) -> str:
    if any(character in _load_characters(family) for family in FONT_FAMILIES):
        return character
    return UNSUPPORTED_LETTER_REPLACEMENT if character.isalnum() else ""


@cache
def _load_font(font: Font) -> uharfbuzz.Font:
    return uharfbuzz.Font(uharfbuzz.Face(font.path.read_bytes()))


@cache
def _load_characters(family: str) -> frozenset[str]:
    return frozenset(map(chr, _load_font(Font(family)).face.unicodes))
