"""The website's inputs, which openapi.json does not describe."""

from urllib.parse import quote

import pytest

from tests.fuzzing.values import TEXTS, UNKNOWN_ID

HEADERS = {"Accept": "text/html", "Content-Type": "application/x-www-form-urlencoded"}


@pytest.mark.parametrize(
    ("method", "url_template", "form_template"),
    [
        ("GET", "/{text}?lang={text}", ""),
        ("GET", "/static/{text}", ""),
        ("GET", "/verify?code={text}", ""),
        ("GET", "/verify/{text}", ""),
        ("GET", "/verify/{text}/qr.png", ""),
        ("GET", "/share/invite/{text}", ""),
        ("POST", f"/unsubscribe/{UNKNOWN_ID}/{{text}}", ""),
        ("POST", "/delete-account", "email={text}"),
        ("POST", "/delete-account/confirm", "email=a@example.org&code={text}&confirmation=on"),
    ],
)
def test_no_text_causes_server_error(client, method, url_template, form_template):
    for text in TEXTS:
        encoded_text = quote(text, "", errors="surrogatepass")
        url, form = url_template.format(text=encoded_text), form_template.format(text=encoded_text)

        assert client.request(method, url, content=form, headers=HEADERS).status_code < 500
