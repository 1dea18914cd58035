import re

import pytest

from damla.core.languages import Language

PATHS = ["/", "/privacy", "/terms", "/support", "/delete-account"]


@pytest.mark.parametrize("language", Language)
def test_pages_are_indexable_in_every_language(browser, language):
    for path in PATHS:
        assert 'name="robots" content="index"' in browser.get(path, params={"lang": language}).text


def test_every_link_of_the_home_page_resolves(browser):
    paths = re.findall(r'<a href="(/[^"]*)"', browser.get("/").text)

    assert {browser.get(path).status_code for path in paths} == {200}


def test_home_page_links_only_to_configured_stores(browser, settings):
    settings.google_play_url = "https://play.example/damla"

    html = browser.get("/").text

    assert 'href="https://play.example/damla"' in html
    assert "Get it for iPhone" not in html


def test_support_page_shows_the_configured_address(browser, settings):
    settings.support_email = "help@damla.example"

    assert 'href="mailto:help@damla.example"' in browser.get("/support").text


def test_support_address_defaults_to_the_mail_sender(browser, settings):
    settings.mail_from = "Damla <hello@damla.example>"

    assert 'href="mailto:hello@damla.example"' in browser.get("/support").text


@pytest.mark.parametrize("expected", ["erased 30 days after it closes", "identifier for 365 days"])
def test_privacy_page_quotes_the_enforced_retention(browser, expected):
    assert expected in browser.get("/privacy").text


def test_pages_set_no_cookie(browser):
    assert [path for path in PATHS if browser.get(path).cookies] == []
