import pytest

from tests.certificates.factories import create_certificate


def test_valid_page_shows_the_certificate(browser, session):
    html = browser.get(f"/verify/{create_certificate(session).verify_code}").text

    for expected in ["is valid", "Deniz Yıldız", "gave 3 hours to", "16 January 2027"]:
        assert expected in html


def test_page_is_not_indexed(browser, session):
    html = browser.get(f"/verify/{create_certificate(session).verify_code}").text

    assert '<meta name="robots" content="noindex">' in html


def test_page_has_no_script_even_if_the_title_has_one(browser, session):
    certificate = create_certificate(session, title='"><script>alert(1)</script>')

    html = browser.get(f"/verify/{certificate.verify_code}").text

    assert "<script" not in html
    assert "&#34;&gt;&lt;script&gt;" in html


def test_revoked_page_hides_the_holder(browser, session):
    certificate = create_certificate(session)
    certificate.revoked = True

    html = browser.get(f"/verify/{certificate.verify_code}").text

    assert "This certificate was revoked" in html
    assert certificate.holder_name not in html


def test_unknown_code_is_offered_for_correction(browser):
    response = browser.get("/verify/8H3KQ7MX2D")

    assert response.status_code == 404
    assert 'name="code" value="8H3KQ7MX2D"' in response.text


def test_lookup_form_redirects_to_the_normalised_code(browser):
    response = browser.get("/verify?code=8h3kq-omx2d&lang=tr", follow_redirects=False)

    assert response.headers["Location"] == "/verify/8H3KQ0MX2D?lang=tr"


def test_valid_certificate_has_a_qr_code(client, session):
    response = client.get(f"/verify/{create_certificate(session).verify_code}/qr.png")

    assert response.content.startswith(b"\x89PNG")


def test_unknown_code_has_no_qr_code(client):
    assert client.get("/verify/8H3KQ7MX2D/qr.png").status_code == 404


@pytest.mark.parametrize(
    ("headers", "expected_type"),
    [
        ({"Accept": "*/*"}, "application/json"),
        ({"Accept": "application/json, text/html"}, "application/json"),
        ({"Accept": "text/html;q=0.5, application/json"}, "application/json"),
        ({"Accept": "application/json;q=0.5, text/html"}, "text/html"),
        ({"Accept": "*/*", "User-Agent": "WhatsApp/2.26"}, "text/html"),
    ],
)
def test_content_type_is_negotiated(client, session, headers, expected_type):
    response = client.get(f"/verify/{create_certificate(session).verify_code}", headers=headers)

    assert response.headers["Content-Type"].startswith(expected_type)


def test_link_checker_gets_an_answer_to_a_head_request(browser, session):
    assert browser.head(f"/verify/{create_certificate(session).verify_code}").status_code == 200
