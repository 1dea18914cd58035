from uuid import uuid4

import pytest
from sqlalchemy import select

from damla.listings.models import Listing
from damla.saved_items.models import SavedItemType
from damla.saved_items.service import build_is_saved_condition
from tests.accounts.factories import create_user, get_auth_headers
from tests.listings.factories import create_listing


@pytest.fixture
def user(client, session):
    user = create_user(session)
    client.headers.update(get_auth_headers(session, user))
    return user


def list_saved_listings(session, user):
    condition = build_is_saved_condition(user.id, SavedItemType.LISTING, Listing.id)
    return session.scalars(select(Listing).where(condition)).all()


def test_saving_is_idempotent(client, session, user):
    listing = create_listing(session)
    create_listing(session)

    responses = [client.put(f"/saved-items/listing/{listing.id}") for _ in range(2)]

    assert [response.status_code for response in responses] == [204, 204]
    assert list_saved_listings(session, user) == [listing]


def test_unsaving_affects_only_the_caller(client, session, user):
    listing, other_user = create_listing(session), create_user(session)
    path = f"/saved-items/listing/{listing.id}"
    client.put(path)
    client.put(path, headers=get_auth_headers(session, other_user))

    client.delete(path)

    assert list_saved_listings(session, user) == []
    assert list_saved_listings(session, other_user) == [listing]


def test_unsaving_an_unsaved_item_succeeds(client, user):
    assert client.delete(f"/saved-items/listing/{uuid4()}").status_code == 204


@pytest.mark.parametrize("item_type", SavedItemType)
def test_saving_an_unknown_item_is_not_found(client, user, item_type):
    assert client.put(f"/saved-items/{item_type}/{uuid4()}").status_code == 404


def test_unknown_item_type_is_refused(client, user):
    assert client.put(f"/saved-items/product/{uuid4()}").status_code == 422


def test_saving_requires_sign_in(client):
    assert client.put(f"/saved-items/listing/{uuid4()}").status_code == 401
