from base64 import urlsafe_b64encode

import pytest
from sqlalchemy import select

from damla.accounts.models import User
from damla.core.pagination import InvalidCursorError, KeysetQuery, PageParams
from tests.accounts.factories import create_user

EMAIL_QUERY = KeysetQuery(select(User.email), User.email)


def fetch_page(session, query, cursor=None):
    return query.fetch_page(session, PageParams(cursor, limit=2), lambda row: row[0])


@pytest.mark.parametrize("descending", [False, True])
def test_pages_return_rows_with_equal_first_key_once(session, clock, descending):
    created_at = clock.get_now()
    user_ids = [create_user(session, created_at=created_at).id for _ in range(4)]
    query = KeysetQuery(select(User.id), User.created_at, User.id, descending=descending)

    first_page = fetch_page(session, query)
    last_page = fetch_page(session, query, first_page.next_cursor)

    assert first_page.items + last_page.items == sorted(user_ids, reverse=descending)
    assert last_page.next_cursor is None


def test_row_inserted_before_cursor_does_not_shift_next_page(session):
    for name in "bcd":
        create_user(session, email=f"{name}@example.org")
    cursor = fetch_page(session, EMAIL_QUERY).next_cursor

    create_user(session, email="a@example.org")

    assert fetch_page(session, EMAIL_QUERY, cursor).items == ["d@example.org"]


@pytest.mark.parametrize("cursor", ["a", "ğ", "!!!!"])
def test_undecodable_cursor_is_refused(session, cursor):
    with pytest.raises(InvalidCursorError):
        fetch_page(session, EMAIL_QUERY, cursor)


@pytest.mark.parametrize("content", [b"[]", b"[1]", b'["a", "b"]', rb'["\u0000"]'])
def test_cursor_with_wrong_values_is_refused(session, content):
    with pytest.raises(InvalidCursorError):
        fetch_page(session, EMAIL_QUERY, urlsafe_b64encode(content).decode())
