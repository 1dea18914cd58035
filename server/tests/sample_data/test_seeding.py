from datetime import UTC, datetime

from sqlalchemy import select

from damla.accounts.models import User
from damla.core.taxonomy import Category
from damla.listings.models import ApplicationStatus
from dev.sample_data import seed_sample_data
from dev.sample_data.context import build_sample_id
from tests.accounts.factories import get_auth_headers
from tests.organisations.factories import create_organisation

# Just after midnight in İstanbul, where the local date differs from the UTC date.
NOW = datetime(2027, 3, 27, 21, 5, tzinfo=UTC)


def test_sample_volunteer_has_content_on_every_screen(client, session, clock):
    clock.set(NOW)
    seed_sample_data(session, NOW)
    deniz = session.scalars(select(User).filter_by(email="deniz@example.org")).one()
    client.headers.update(get_auth_headers(session, deniz))

    listings = client.get("/listings").json()["items"]
    applications = client.get("/applications").json()["items"]
    profile = client.get("/me").json()

    assert {listing["category"] for listing in listings} == set(Category)
    assert {application["status"] for application in applications} == set(ApplicationStatus)
    assert profile["streakDays"] >= 5
    assert profile["certificateCount"] >= 7


def test_seeded_database_is_left_unchanged(session):
    create_organisation(session, id=build_sample_id("blue_coast"))

    seed_sample_data(session, NOW)

    assert session.scalars(select(User)).all() == []
