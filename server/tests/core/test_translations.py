import re
from decimal import Decimal

import pytest
from babel import Locale

from damla.core import translations
from damla.core.languages import Language
from damla.core.translations import (
    PLACEHOLDER_PATTERN,
    list_translated_languages,
    load_catalogue,
    resolve_language,
    translate,
)

PLURAL_SUFFIX_PATTERN = re.compile(r"_(zero|one|two|few|many|other)$")


@pytest.fixture
def english_only(monkeypatch):
    catalogues = {Language.EN: {"test:greeting": "Hello {{name}}"}}
    monkeypatch.setattr(translations, "load_catalogue", lambda code: catalogues.get(code, {}))


def collect_placeholders(language):
    """`count` is left out, since a plural form may spell its number as a word."""
    return {
        PLURAL_SUFFIX_PATTERN.sub("", key): set(PLACEHOLDER_PATTERN.findall(message)) - {"count"}
        for key, message in load_catalogue(language).items()
    }


def test_missing_message_falls_back_to_english(english_only):
    assert translate(Language.DE, "test:greeting", name="Jonas") == "Hello Jonas"


def test_language_without_catalogue_resolves_to_english(english_only):
    assert resolve_language(Language.FA) is Language.EN


def test_placeholder_inside_a_value_stays_text(english_only):
    assert translate(Language.EN, "test:greeting", name=r"{{name}} \1") == r"Hello {{name}} \1"


def test_unknown_key_raises():
    with pytest.raises(KeyError, match="test:unknown"):
        translate(Language.TR, "test:unknown")


@pytest.mark.parametrize(
    ("language", "count", "expected"),
    [
        (Language.EN, Decimal("1.00"), "1 hour"),
        (Language.EN, Decimal("1.50"), "1.5 hours"),
        (Language.TR, Decimal("2.5"), "2,5 saat"),
        (Language.AR, 1, "ساعة واحدة"),
        (Language.AR, 2, "ساعتان"),
        (Language.AR, 3, "3 ساعات"),
        (Language.AR, 10, "10 ساعات"),
        (Language.AR, 11, "11 ساعة"),
    ],
)
def test_count_selects_plural_form(language, count, expected):
    assert translate(language, "website:listing.hours", count=count) == expected


@pytest.mark.parametrize("language", list_translated_languages())
def test_catalogue_has_the_keys_and_placeholders_of_english(language):
    assert collect_placeholders(language) == collect_placeholders(Language.EN)


@pytest.mark.parametrize("language", list_translated_languages())
def test_catalogue_has_every_plural_form_of_its_language(language):
    keys = set(load_catalogue(language))
    forms = Locale(language).plural_form.tags
    prefixes = [key.removesuffix("other") for key in keys if key.endswith("_other")]

    assert {prefix + form for prefix in prefixes for form in forms} <= keys
