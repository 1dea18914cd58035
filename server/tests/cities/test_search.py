import pytest


def search_city_ids(client, **params):
    return [city["id"] for city in client.get("/cities", params=params).json()["items"]]


def test_city_has_centre_and_time_zone(client):
    response = client.get("/cities", params={"q": "istanbul"})

    assert response.json()["items"][0] == {
        "id": "istanbul-tr",
        "name": "İstanbul",
        "countryCode": "TR",
        "countryName": "Türkiye",
        "lat": pytest.approx(41.0, abs=0.1),
        "lon": pytest.approx(29.0, abs=0.1),
        "timeZone": "Europe/Istanbul",
    }


@pytest.mark.parametrize("query", ["İSTANBUL", "Istanbul", "ıstanbul"])
def test_every_form_of_the_letter_i_gives_the_same_results(client, query):
    assert search_city_ids(client, q=query) == search_city_ids(client, q="istanbul")


@pytest.mark.parametrize(
    ("query", "expected_id"),
    [
        ("إسطنبول", "istanbul-tr"),
        ("استانبول", "istanbul-tr"),
        ("Стамбул", "istanbul-tr"),
        ("أنقرة", "ankara-tr"),
        ("برلين", "berlin-de"),
        ("برلین", "berlin-de"),
        ("تهران", "tehran-ir"),
        ("Москва", "moscow-ru"),
        ("Инегёль", "inegol-tr"),
        ("München", "munich-de"),
        ("Bakı", "baku-az"),
        ("Kocaeli", "izmit-tr"),
        ("Sakarya", "adapazari-tr"),
        ("Hatay", "antakya-tr"),
    ],
)
def test_alternate_name_finds_city(client, query, expected_id):
    assert search_city_ids(client, q=query)[0] == expected_id


def test_exact_name_ranks_above_larger_prefix_match(client):
    assert search_city_ids(client, q="van")[:2] == ["van-tr", "vancouver-ca"]


def test_largest_prefix_match_ranks_first(client):
    assert search_city_ids(client, q="ber")[0] == "berlin-de"


def test_words_must_occur_in_the_same_name(client):
    """San Francisco has the alternate names New Albion and Yerba Buena."""
    assert "san-francisco-us" not in search_city_ids(client, q="new y")


def test_preferred_country_breaks_tie_between_namesakes(client):
    assert search_city_ids(client, q="london", countryCode="CA")[:2] == ["london-ca", "london-gb"]


def test_without_query_largest_cities_of_preferred_country_come_first(client):
    assert search_city_ids(client, countryCode="tr", limit=2) == ["istanbul-tr", "ankara-tr"]


def test_without_query_or_country_largest_city_comes_first(client):
    assert search_city_ids(client, limit=1) == ["shanghai-cn"]


def test_cursor_continues_after_previous_page(client):
    cursor = client.get("/cities", params={"q": "san", "limit": 3}).json()["nextCursor"]

    second_page = search_city_ids(client, q="san", limit=3, cursor=cursor)

    assert second_page == search_city_ids(client, q="san", limit=6)[3:]


def test_country_name_follows_locale(client):
    response = client.get("/cities", params={"q": "berlin", "locale": "tr"})

    assert response.json()["items"][0]["countryName"] == "Almanya"


@pytest.mark.parametrize("query", ["izmir%", "'izmir' & !", "izmir\0"])
def test_query_syntax_characters_are_ignored(client, query):
    assert search_city_ids(client, q=query) == ["izmir-tr"]


def test_malformed_country_code_is_refused(client):
    response = client.get("/cities", params={"countryCode": "Turkey"})

    assert (response.status_code, response.json()["fields"]) == (422, {"countryCode": "invalid"})
