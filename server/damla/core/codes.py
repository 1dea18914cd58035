"""Codes that people read and type, in Crockford's Base32."""

import secrets

from damla.core.search import normalize_search_text

CROCKFORD_ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"
CONFUSABLE_LETTERS = str.maketrans("OIL", "011")


def generate_code(length: int) -> str:
    return "".join(secrets.choice(CROCKFORD_ALPHABET) for _ in range(length))


def normalize_code(text: str) -> str:
    """Ignore case and separators, and read O as 0, and I and L as 1."""
    return normalize_search_text(text).replace(" ", "").upper().translate(CONFUSABLE_LETTERS)
