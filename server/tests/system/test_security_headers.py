import pytest


@pytest.mark.parametrize("path", ["/", "/config", "/missing", "/static/logo.svg"])
def test_response_forbids_inline_code_framing_and_sniffing(client, path):
    headers = client.get(path).headers

    directives = headers["Content-Security-Policy"].split("; ")
    assert {"default-src 'self'", "style-src 'self'", "frame-ancestors 'none'"} < set(directives)
    assert headers["X-Content-Type-Options"] == "nosniff"


@pytest.mark.parametrize(
    ("path", "expected"), [("/config", "no-store"), ("/static/logo.svg", "no-cache")]
)
def test_only_static_files_may_be_stored(client, path, expected):
    assert client.get(path).headers["Cache-Control"] == expected


def test_production_app_has_no_page_with_external_scripts(client):
    assert client.get("/docs").status_code == 404
