import pytest
from hypothesis import example, given
from hypothesis import strategies as st
from sqlalchemy import select

from damla.core.search import (
    build_search_query,
    build_search_vector,
    match_search_query,
    normalize_search_text,
)


def is_match(engine, text, query):
    condition = match_search_query(build_search_vector(text), build_search_query(query))
    with engine.connect() as connection:
        return connection.scalar(select(condition))


@pytest.mark.parametrize("text", ["istanbul", "İSTANBUL", "Istanbul", "ıstanbul"])
def test_dotted_and_dotless_i_are_equal(text):
    assert normalize_search_text(text) == "istanbul"


@pytest.mark.parametrize(
    ("text", "variant"),
    [
        ("Çağrı Şişli", "cagri sisli"),
        ("Straße", "STRASSE"),
        ("Gəncə", "gence"),
        ("Ƙasa", "kasa"),
        ("علي", "علی"),
        ("كتاب", "کتاب"),
        ("أَحْمَد", "احمد"),
        ("٢٠٢٧", "2027"),
    ],
)
def test_spelling_variants_are_equal(text, variant):
    assert normalize_search_text(text) == normalize_search_text(variant)


def test_query_without_words_is_none():
    assert build_search_query(" &!:*'\x00 ") is None


def test_every_query_word_must_start_a_word(migrated_engine):
    assert is_match(migrated_engine, "Kadıköy sahil temizliği", "TEMİZ kadikoy")
    assert not is_match(migrated_engine, "Kadıköy sahil temizliği", "sahil orman")


@given(st.text(max_size=50))
@example("a & !b | (c:*) <-> 'd' \\ \x00")
@example("1e5 3.14 10km")
def test_any_text_matches_itself(migrated_engine, text):
    assert is_match(migrated_engine, f"word {text}", f"word {text}")
