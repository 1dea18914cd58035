import pytest

from tests.apps import create_shared_app

INDEX_HTML = "<title>Panel</title>"


@pytest.fixture(scope="module")
def shared_app(tmp_path_factory):
    build_directory = tmp_path_factory.mktemp("panel")
    (build_directory / "assets").mkdir()
    (build_directory / "assets" / "index-1a2b.js").write_text("start();")
    (build_directory / "assets" / "index-1a2b.js.br").write_text("brotli")
    (build_directory / "assets" / "uncompressed-3c4d.js").write_text("resume();")
    (build_directory / "index.html").write_text(INDEX_HTML)
    return create_shared_app(panel_directory=build_directory)


@pytest.mark.parametrize("path", ["/panel", "/panel/", "/panel/organisations/1/team"])
def test_page_path_returns_uncached_index(client, path):
    response = client.get(path)

    assert (response.text, response.headers["Cache-Control"]) == (INDEX_HTML, "no-cache")


@pytest.mark.parametrize("accept_encoding", ["gzip", "gzip, br;q=0"])
def test_asset_is_uncompressed_unless_brotli_is_accepted(client, accept_encoding):
    response = client.get(
        "/panel/assets/index-1a2b.js", headers={"Accept-Encoding": accept_encoding}
    )

    assert response.text == "start();"


def test_compressed_copy_is_served_with_media_type_of_asset(client):
    response = client.head("/panel/assets/index-1a2b.js", headers={"Accept-Encoding": "gzip, br"})

    assert response.headers["Content-Length"] == str(len("brotli"))
    assert response.headers["Content-Encoding"] == "br"
    assert response.headers["Content-Type"].startswith("text/javascript")
    assert response.headers["Vary"] == "Accept-Encoding"


def test_asset_without_compressed_copy_is_served_uncompressed(client):
    response = client.get("/panel/assets/uncompressed-3c4d.js", headers={"Accept-Encoding": "br"})

    assert (response.text, response.headers.get("Content-Encoding")) == ("resume();", None)


def test_asset_is_cached_without_revalidation(client):
    assert "immutable" in client.get("/panel/assets/index-1a2b.js").headers["Cache-Control"]


def test_asset_of_previous_build_is_not_found(client):
    assert client.get("/panel/assets/index-0000.js").status_code == 404
