import pytest

from damla.communities.members import remove_member
from damla.impact import community_scores
from damla.impact.jobs import refresh_community_scores
from tests.communities.factories import create_community
from tests.impact.factories import LAST_MONTH, create_scored_user, record_award
from tests.organisations.factories import create_organisation

LEADERBOARD_PATH = "/leaderboards/communities"


@pytest.fixture
def create_other_community(session, gateways, user_client):
    def create_and_refresh(points, **overrides):
        create_community(session, [create_scored_user(session, points)], **overrides)
        gateways.jobs.enqueue(refresh_community_scores.name, [])

    return create_and_refresh


def test_totals_include_hidden_members(session, user, fetch_json):
    record_award(session, user, LAST_MONTH, points=30)
    hidden_member = create_scored_user(session, 50, show_on_leaderboards=False)
    community = create_community(session, [user, hidden_member])

    totals = fetch_json(f"/communities/{community.id}/totals")

    assert totals == {"points": 80, "hours": 5, "monthPoints": 50}


def test_totals_exclude_former_members(session, user, fetch_json):
    member = create_scored_user(session, 50)
    community = create_community(session, [user, member])

    remove_member(session, community.id, member.id)
    session.commit()

    assert fetch_json(f"/communities/{community.id}/totals")["points"] == 0


def test_own_community_includes_points_earned_after_the_last_refresh(
    session, user, fetch_json, create_other_community
):
    create_community(session, [user], name="Own")
    record_award(session, user, points=10)
    create_other_community(40, name="Other")

    record_award(session, user, points=50)

    entries = fetch_json(LEADERBOARD_PATH)["entries"]
    assert [(entry["name"], entry["points"]) for entry in entries] == [("Own", 60), ("Other", 40)]


def test_own_community_is_ranked_below_the_last_entry(
    session, user, fetch_json, create_other_community, monkeypatch
):
    monkeypatch.setattr(community_scores, "LEADERBOARD_SIZE", 1)
    for points in (90, 70, 20):
        create_other_community(points)
    create_community(session, [user])
    record_award(session, user, points=20)

    leaderboard = fetch_json(LEADERBOARD_PATH)

    assert len(leaderboard["entries"]) == 1
    assert (leaderboard["ownEntry"]["rank"], leaderboard["pointsToNextRank"]) == (3, 50)


def test_community_of_an_unverified_organisation_is_not_ranked(
    session, fetch_json, create_other_community
):
    create_other_community(10, organisation=create_organisation(session, verified=False))

    assert fetch_json(LEADERBOARD_PATH)["entries"] == []
