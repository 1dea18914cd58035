from datetime import UTC, datetime

import pytest
from sqlalchemy import func, select

from damla.accounts.models import User
from damla.core.taxonomy import Category
from damla.listings.models import ApplicationStatus
from dev.logins import SAMPLE_LOGINS
from dev.sample_data import seed_sample_data
from tests.accounts.factories import get_auth_headers

# Just after midnight in İstanbul, where the local date differs from the UTC date.
NOW = datetime(2027, 3, 27, 21, 5, tzinfo=UTC)


@pytest.fixture(autouse=True)
def _seed_database(session, clock):
    clock.set(NOW)
    seed_sample_data(session, NOW)


def test_sample_volunteer_has_content_on_every_screen(client, session):
    deniz = session.scalars(select(User).filter_by(email="deniz@example.org")).one()
    client.headers.update(get_auth_headers(session, deniz))

    listings = client.get("/listings").json()["items"]
    applications = client.get("/applications").json()["items"]
    profile = client.get("/me").json()

    assert {listing["category"] for listing in listings} == set(Category)
    assert {application["status"] for application in applications} == set(ApplicationStatus)
    assert profile["streakDays"] >= 5
    assert profile["certificateCount"] >= 7


def test_seeding_again_leaves_one_account_for_each_sample_login(session):
    seed_sample_data(session, NOW)

    emails = [login.email for login in SAMPLE_LOGINS]
    assert session.scalar(select(func.count()).where(User.email.in_(emails))) == len(emails)
