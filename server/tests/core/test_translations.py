from decimal import Decimal

import pytest
from babel import Locale

from damla.core.languages import Language
from damla.core.pdf.fonts import get_language_family, make_printable, select_font_families
from damla.core.translations import load_catalogue, translate


def test_placeholder_inside_a_value_stays_text():
    message = translate(Language.EN, "communities:invite.title", name=r"{{name}} \1")

    assert message == r"Join {{name}} \1"


def test_unknown_key_raises():
    with pytest.raises(KeyError, match="test:unknown"):
        translate(Language.TR, "test:unknown")


@pytest.mark.parametrize(
    ("language", "count", "expected"),
    [
        (Language.EN, Decimal("1.00"), "1 hour"),
        (Language.EN, Decimal("1.50"), "1.5 hours"),
        (Language.TR, Decimal("2.5"), "2,5 saat"),
        (Language.RU, 1, "1 час"),
        (Language.RU, 2, "2 часа"),
        (Language.RU, 5, "5 часов"),
        (Language.RU, 21, "21 час"),
        (Language.RU, Decimal("1.5"), "1,5 часа"),
        (Language.AR, 1, "ساعة واحدة"),
        (Language.AR, 2, "ساعتان"),
        (Language.AR, 3, "3 ساعات"),
        (Language.AR, 10, "10 ساعات"),
        (Language.AR, 11, "11 ساعة"),
    ],
)
def test_count_selects_plural_form(language, count, expected):
    assert translate(language, "website:listing.hours", count=count) == expected


@pytest.mark.parametrize("language", Language)
def test_font_of_the_language_has_every_letter_of_its_catalogue(language):
    letters = "".join(sorted(filter(str.isalpha, set("".join(load_catalogue(language).values())))))
    family = get_language_family(language)

    assert make_printable(letters) == letters
    assert select_font_families(letters, family) == [family]


@pytest.mark.parametrize("language", Language)
def test_catalogue_has_every_plural_form_of_its_language(language):
    keys = set(load_catalogue(language))
    forms = Locale(language).plural_form.tags
    prefixes = [key.removesuffix("other") for key in keys if key.endswith("_other")]

    assert {prefix + form for prefix in prefixes for form in forms} <= keys
