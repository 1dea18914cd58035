"""Message catalogues in i18next's JSON format, at damla/locales/<language>/<namespace>.json."""

import json
import re
from collections.abc import Iterator, Mapping
from decimal import Decimal
from functools import cache
from pathlib import Path

from babel import Locale

from damla.core.formatting import format_number
from damla.core.languages import Language

LOCALES_DIRECTORY = Path(__file__).parent.parent / "locales"
PLACEHOLDER_PATTERN = re.compile(r"\{\{(\w+)\}\}")


def translate(
    language: Language, key: str, /, count: int | Decimal | None = None, **values: object
) -> str:
    """Return the message for `key` (`namespace:dotted.path`) with its placeholders filled.

    `count` selects the plural form.
    """
    message = _find_message(language, key, count)
    if message is None:
        raise KeyError(f"No message for key={key!r} in language={language}")
    if count is not None:
        values["count"] = format_number(count, language)
    return PLACEHOLDER_PATTERN.sub(lambda match: str(values[match[1]]), message)


@cache
def load_catalogue(language: Language) -> dict[str, str]:
    """Return the messages of every namespace of `language`, by full key."""
    catalogue: dict[str, str] = {}
    for path in (LOCALES_DIRECTORY / language).glob("*.json"):
        catalogue.update(_flatten_messages(json.loads(path.read_bytes()), f"{path.stem}:"))
    return catalogue


def _flatten_messages(messages: Mapping[str, object], prefix: str) -> Iterator[tuple[str, str]]:
    for name, value in messages.items():
        if isinstance(value, dict):
            yield from _flatten_messages(value, f"{prefix}{name}.")
        else:
            yield f"{prefix}{name}", str(value)


def _find_message(language: Language, key: str, count: int | Decimal | None) -> str | None:
    catalogue = load_catalogue(language)
    if count is None:
        return catalogue.get(key)
    # CLDR rules count visible fraction digits, so Decimal("1.00") alone would select "other".
    plural_form = Locale(language).plural_form(Decimal(count).normalize())
    return catalogue.get(f"{key}_{plural_form}") or catalogue.get(key)
