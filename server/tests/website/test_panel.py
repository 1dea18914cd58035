import pytest

INDEX_HTML = "<title>Panel</title>"


@pytest.fixture
def settings(settings, tmp_path):
    (tmp_path / "assets").mkdir()
    (tmp_path / "assets" / "index-1a2b.js").write_text("start();")
    (tmp_path / "index.html").write_text(INDEX_HTML)
    return settings.model_copy(update={"panel_directory": tmp_path})


@pytest.fixture
def app(isolated_app):
    return isolated_app


@pytest.mark.parametrize("path", ["/panel", "/panel/", "/panel/organisations/1/team"])
def test_page_path_returns_uncached_index(client, path):
    response = client.get(path)

    assert (response.text, response.headers["Cache-Control"]) == (INDEX_HTML, "no-cache")


def test_asset_is_served(client):
    assert client.get("/panel/assets/index-1a2b.js").text == "start();"


def test_asset_is_cached_without_revalidation(client):
    assert "immutable" in client.get("/panel/assets/index-1a2b.js").headers["Cache-Control"]


def test_asset_of_previous_build_is_not_found(client):
    assert client.get("/panel/assets/index-0000.js").status_code == 404
