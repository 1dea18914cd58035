"""Full-text search. Stored text and queries pass through the same normaliser."""

import re
import unicodedata
from itertools import filterfalse
from typing import Annotated, Any, TypeVarTuple

from pydantic import StringConstraints
from sqlalchemy import ColumnElement, Select, SQLColumnExpression, func

MAX_SEARCH_TEXT_LENGTH = 200

# The type of a `q` parameter. It allows any character, since the normaliser keeps only words.
SearchText = Annotated[str, StringConstraints(max_length=MAX_SEARCH_TEXT_LENGTH)]

# Letters that Unicode does not decompose, mapped to what people type in their place.
LETTER_EQUIVALENTS = str.maketrans(
    {
        "ı": "i",
        "ə": "e",
        "ɓ": "b",
        "ɗ": "d",
        "đ": "d",
        "ƙ": "k",
        "ł": "l",
        "ø": "o",
        "ƴ": "y",
        "æ": "ae",
        "œ": "oe",
        "\N{ARABIC LETTER YEH}": "\N{ARABIC LETTER FARSI YEH}",
        "\N{ARABIC LETTER ALEF MAKSURA}": "\N{ARABIC LETTER FARSI YEH}",
        "\N{ARABIC LETTER KAF}": "\N{ARABIC LETTER KEHEH}",
        "\N{ARABIC LETTER TEH MARBUTA}": "\N{ARABIC LETTER HEH}",
        "\N{ARABIC TATWEEL}": "",
    }
)
WORD_PATTERN = re.compile(r"[^\W_]+")
NON_ASCII_DIGIT_PATTERN = re.compile(r"[^\D0-9]")

ColumnTypes = TypeVarTuple("ColumnTypes")


def normalize_digits(text: str) -> str:
    """Replace the digits of any script, such as Arabic and Persian, with ASCII digits."""
    return NON_ASCII_DIGIT_PATTERN.sub(lambda match: str(int(match[0])), text)


def normalize_search_text(text: str) -> str:
    """Reduce `text` to lower-case words without accents, separated by single spaces."""
    decomposed = unicodedata.normalize("NFKD", text).casefold()
    unaccented = "".join(filterfalse(unicodedata.combining, decomposed))
    folded = normalize_digits(unaccented.translate(LETTER_EQUIVALENTS))
    return " ".join(WORD_PATTERN.findall(folded))


def build_search_vector(*texts: str) -> ColumnElement[Any]:
    """Return the SQL expression to assign to a TSVECTOR column."""
    return func.to_tsvector("simple", normalize_search_text(" ".join(texts)))


def build_search_query(text: str) -> str | None:
    """Return a tsquery that requires each word of `text` as a prefix, or None if it has no word."""
    return " & ".join(f"{word}:*" for word in normalize_search_text(text).split()) or None


def match_search_query(
    search_vector: SQLColumnExpression[Any], search_query: str | SQLColumnExpression[str]
) -> ColumnElement[bool]:
    """`search_query` is a result of `build_search_query`, or a `bindparam` that receives one."""
    return search_vector.bool_op("@@")(func.to_tsquery("simple", search_query))


def filter_by_search_text(
    statement: Select[*ColumnTypes], search_vector: SQLColumnExpression[Any], search_text: str
) -> Select[*ColumnTypes]:
    """Return `statement` unchanged if `search_text` has no word."""
    search_query = build_search_query(search_text)
    if search_query is None:
        return statement
    return statement.where(match_search_query(search_vector, search_query))
