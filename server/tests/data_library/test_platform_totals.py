from decimal import Decimal

import pytest
from sqlalchemy import update

from damla.data_library.jobs import refresh_platform_totals
from damla.impact.models import Activity, ActivityType
from tests.accounts.factories import create_user
from tests.impact.factories import record_award


@pytest.fixture
def volunteers(session):
    users = [create_user(session) for _ in range(10)]
    for user in users:
        record_award(session, user, hours=Decimal("1.25"))
    return users


@pytest.fixture
def fetch_totals(session, gateways, ngo):
    def fetch_totals(dimension):
        session.commit()
        gateways.jobs.enqueue(refresh_platform_totals.name, [])
        totals = ngo.list_items("/platform-totals", dimension=dimension)
        return [(total["key"], total["volunteerCount"], total["hours"]) for total in totals]

    return fetch_totals


@pytest.mark.parametrize(
    ("dimension", "key"), [("city", "istanbul-tr"), ("category", "environment")]
)
def test_group_counts_each_volunteer_once(session, volunteers, fetch_totals, dimension, key):
    record_award(session, volunteers[0], hours=Decimal(2))

    assert fetch_totals(dimension) == [(key, 10, "14.50")]


def test_group_of_nine_people_is_hidden_despite_ten_activities(session, volunteers, fetch_totals):
    first, second, *_ = volunteers
    session.execute(update(Activity).filter_by(user_id=first.id).values(user_id=second.id))

    assert fetch_totals("city") == fetch_totals("category") == []


def test_blood_responses_are_not_counted(session, volunteers, fetch_totals):
    session.execute(update(Activity).values(type=ActivityType.BLOOD_RESPONSE))

    assert fetch_totals("city") == []


def test_csv_translates_category_names(ngo, volunteers, fetch_totals):
    fetch_totals("category")

    response = ngo.send_request("GET", "/platform-totals.csv?dimension=category&locale=tr")

    assert response.text.splitlines()[1] == '"Çevre";"10";"12,50"'
