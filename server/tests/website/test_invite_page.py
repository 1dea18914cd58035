from dataclasses import replace

from damla.website import communities
from tests.communities.factories import create_community
from tests.impact.factories import create_scored_user


def test_button_opens_the_invite_in_the_app(browser, session):
    path = f"share/invite/{create_community(session).join_code}"

    assert f'href="damla://{path}"' in browser.get(f"/{path}").text


def test_page_shows_the_total_and_no_member_name(browser, session):
    community = create_community(session, [create_scored_user(session, 70, display_name="Çağrı")])

    html = browser.get(f"/share/invite/{community.join_code}").text

    assert "70 points together" in html
    assert "Çağrı" not in html


def test_wrong_codes_are_limited_per_ip_address(browser, session, monkeypatch):
    limit = replace(communities.WRONG_CODES_PER_IP, max_count=1)
    monkeypatch.setattr(communities, "WRONG_CODES_PER_IP", limit)
    codes = ["WRONG", create_community(session).join_code]

    status_codes = [browser.get(f"/share/invite/{code}").status_code for code in codes]

    assert status_codes == [404, 429]
