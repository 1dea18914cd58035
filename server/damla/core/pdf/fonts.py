import unicodedata
from functools import cache
from pathlib import Path

import uharfbuzz  # type: ignore[import-untyped]

FONTS_DIRECTORY = Path(__file__).parents[2] / "fonts"
# In order of preference. Montserrat adds Cyrillic and Hausa; Vazirmatn adds Arabic and Persian.
FONT_FAMILIES = ("Poppins", "Montserrat", "Vazirmatn")
UNSUPPORTED_LETTER_REPLACEMENT = "?"


def get_font_path(family: str, *, is_bold: bool = False) -> Path:
    return FONTS_DIRECTORY / f"{family}-{'SemiBold' if is_bold else 'Regular'}.ttf"


def make_printable(text: str) -> str:
    """Return one paragraph without the characters that no font has, such as emoji."""
    words = unicodedata.normalize("NFC", text).split()
    printable_words = ("".join(map(_replace_unsupported_character, word)) for word in words)
    return " ".join(filter(None, printable_words))


def select_font_families(text: str) -> list[str]:
    """Return the family that covers most of `text`, then the fallbacks that the rest needs.

    One family for the whole text keeps a single Hausa letter from changing typeface mid-word.
    """
    characters = set(text)
    main_family = max(FONT_FAMILIES, key=lambda family: len(characters & _load_characters(family)))
    missing_characters = characters - _load_characters(main_family)
    fallbacks = [name for name in FONT_FAMILIES if missing_characters & _load_characters(name)]
    return [main_family, *fallbacks]


def _replace_unsupported_character(character: str) -> str:
    if any(character in _load_characters(family) for family in FONT_FAMILIES):
        return character
    return UNSUPPORTED_LETTER_REPLACEMENT if character.isalnum() else ""


@cache
def _load_characters(family: str) -> frozenset[str]:
    return frozenset(map(chr, uharfbuzz.Face(get_font_path(family).read_bytes()).unicodes))
