from datetime import timedelta
from decimal import Decimal

import pytest

from damla.core.taxonomy import Category
from damla.impact.models import ActivityType, BadgeCode
from damla.notifications.types import NotificationType
from tests.impact.factories import NOW, record_action, record_award, undo_award
from tests.recipients import list_notified_user_ids


@pytest.fixture
def fetch_badge(fetch_json):
    return lambda code: {badge["code"]: badge for badge in fetch_json("/badges")["items"]}[code]


def build_daily_awards(day_count):
    return [{"occurred_at": NOW - timedelta(days=offset)} for offset in range(day_count)]


def test_new_user_has_every_badge_locked(fetch_json):
    badges = fetch_json("/badges")["items"]

    assert [(badge["code"], badge["earnedAt"]) for badge in badges] == [
        (code, None) for code in BadgeCode
    ]


@pytest.mark.parametrize(
    ("code", "awards"),
    [
        ("helping_hand", [{}] * 3),
        ("regular", [{}] * 5),
        ("on_a_roll", build_daily_awards(3)),
        ("unstoppable", build_daily_awards(14)),
        ("time_giver", [{"hours": Decimal("9.5")}, {"hours": Decimal("0.5")}]),
        ("devoted", [{"hours": 49}, {"hours": 1}]),
        ("all_rounder", [{"category": category} for category in list(Category)[:4]]),
        ("explorer", [{}, {}, {"city_id": "izmir-tr"}, {"city_id": "berlin-de"}]),
        ("changemaker", [{"points": 999}, {"points": 1}]),
    ],
)
def test_badge_is_earned_by_the_award_that_reaches_its_target(
    session, user, fetch_badge, code, awards
):
    for overrides in awards[:-1]:
        record_award(session, user, **overrides)
    assert fetch_badge(code)["earnedAt"] is None

    record_award(session, user, **awards[-1])

    assert fetch_badge(code)["earnedAt"] is not None


@pytest.mark.parametrize(
    ("activity_type", "action_count", "expected_codes"),
    [
        (ActivityType.APPLICATION, 3, ["first_step"]),
        (ActivityType.BLOOD_RESPONSE, 1, ["first_step", "lifeline"]),
        (ActivityType.SHOP, 2, ["first_step"]),
        (ActivityType.SHOP, 3, ["first_step", "kind_shopper"]),
    ],
)
def test_actions_without_points_earn_badges(
    session, user, fetch_json, activity_type, action_count, expected_codes
):
    for _ in range(action_count):
        record_action(session, user, activity_type)

    badges = fetch_json("/badges")["items"]
    assert [badge["code"] for badge in badges if badge["earnedAt"]] == expected_codes


def test_locked_badge_reports_progress_rounded_down(session, user, fetch_badge):
    record_award(session, user, hours=Decimal("38.9"))

    badge = fetch_badge("devoted")
    assert (badge["progress"], badge["target"]) == (38, 50)


def test_badge_names_its_user(session, user, fetch_badge):
    record_action(session, user)

    assert fetch_badge("first_step")["userId"] == str(user.id)


def test_badge_is_notified_once(session, user):
    record_action(session, user)
    record_action(session, user)

    assert list_notified_user_ids(session, NotificationType.BADGE_EARNED) == [user.id]


def test_badge_is_pushed_with_the_id_of_its_inbox_item(session, gateways, user, fetch_json):
    record_action(session, user)

    [item] = fetch_json("/notifications")["items"]
    [send] = [send for send in gateways.push.sends if send.payload.type == "badge_earned"]
    assert (send.user_id, str(send.payload.id), item["code"]) == (user.id, item["id"], "first_step")


def test_undo_removes_the_badge_and_its_notification(session, user, fetch_badge):
    undo_award(session, user, record_award(session, user))

    assert fetch_badge("first_step")["earnedAt"] is None
    assert list_notified_user_ids(session, NotificationType.BADGE_EARNED) == []


def test_undo_keeps_a_badge_whose_rule_is_still_met(session, user, fetch_badge):
    record_action(session, user)
    expected_badge = fetch_badge("first_step")

    undo_award(session, user, record_award(session, user))

    assert fetch_badge("first_step") == expected_badge


def test_badge_is_new_until_it_is_celebrated(session, user, user_client, fetch_badge):
    record_action(session, user)
    assert fetch_badge("first_step")["isNew"]

    user_client.post("/badges/first_step/celebration")

    assert not fetch_badge("first_step")["isNew"]
