import re

import pytest

from tests.certificates.factories import create_certificate
from tests.listings.factories import create_listing

INLINE_CODE_PATTERN = re.compile(r"<style|\sstyle=|\son\w+=|<script(?![^>]* src=)")
ASSET_PATH_PATTERN = re.compile(r"/(?:static|fonts)/[\w./-]+")


@pytest.fixture
def html_of_all_pages(browser, session):
    certificate_path = f"/verify/{create_certificate(session).verify_code}"
    listing_path = f"/share/listing/{create_listing(session).id}"
    paths = ["/sign-in", "/verify", "/unknown", certificate_path, listing_path]
    paths += ["/", "/privacy", "/delete-account"]
    return "".join(browser.get(path).text for path in paths)


@pytest.mark.parametrize(
    ("accept_language", "expected"),
    [
        ("tr-TR,tr;q=0.9,en;q=0.8", 'lang="tr" dir="ltr"'),
        ("en;q=0.5, AR-eg", 'lang="ar" dir="rtl"'),
        ("ja, tr;q=0.5", 'lang="tr" dir="ltr"'),
        ("tr;q=0", 'lang="en" dir="ltr"'),
        (";;q=x,,", 'lang="en" dir="ltr"'),
    ],
)
def test_language_follows_accept_language(browser, accept_language, expected):
    html = browser.get("/sign-in", headers={"Accept-Language": accept_language}).text

    assert f"<html {expected}>" in html


def test_lang_parameter_overrides_accept_language(browser):
    html = browser.get("/sign-in?lang=tr", headers={"Accept-Language": "ar"}).text

    assert "Damla’ya giriş yap" in html


def test_language_is_named_as_in_the_app(browser):
    assert ">Azərbaycanca</a>" in browser.get("/").text


def test_pages_have_no_inline_script_or_style(html_of_all_pages):
    assert INLINE_CODE_PATTERN.findall(html_of_all_pages) == []


def test_every_referenced_asset_is_served(browser, html_of_all_pages):
    sources = html_of_all_pages + browser.get("/static/theme.css").text

    paths = set(ASSET_PATH_PATTERN.findall(sources))

    assert {browser.head(path).status_code for path in paths} == {200}


def test_unknown_path_is_a_page_for_browsers(browser):
    response = browser.get("/unknown")

    assert response.status_code == 404
    assert "We can’t find this page" in response.text


def test_unknown_path_is_json_for_api_clients(client):
    assert client.get("/unknown").json()["code"] == "not_found"


def test_sign_in_button_opens_the_app(browser):
    assert 'href="damla://sign-in"' in browser.get("/sign-in").text


def test_sign_in_button_follows_the_app_link_base(browser, settings):
    settings.app_link_base = "https://app.damla.example/"

    assert 'href="https://app.damla.example/sign-in"' in browser.get("/sign-in").text


def test_sign_in_page_answers_head_requests(browser):
    assert browser.head("/sign-in").status_code == 200
