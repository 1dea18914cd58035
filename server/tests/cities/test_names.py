import unicodedata

import pytest
from sqlalchemy import select

from damla.cities.models import City
from damla.cities.names import LOCALIZED_NAMES, get_localized_names
from tests.accounts.factories import create_user, get_auth_headers
from tests.blood.alerts.factories import create_donor, publish_request
from tests.organisations.factories import create_organisation

SCRIPTS_BY_LANGUAGE = {"ar": "ARABIC", "fa": "ARABIC", "ru": "CYRILLIC"}


def test_every_localized_name_belongs_to_a_city(session):
    assert set(LOCALIZED_NAMES) - set(session.scalars(select(City.name))) == set()


def test_every_turkish_city_has_a_name_in_each_language(session):
    names = session.scalars(select(City.name).filter_by(country_code="TR"))

    assert {tuple(get_localized_names(name)) for name in names} == {tuple(SCRIPTS_BY_LANGUAGE)}


@pytest.mark.parametrize(("language", "expected_script"), SCRIPTS_BY_LANGUAGE.items())
def test_names_use_the_script_of_their_language(language, expected_script):
    text = "".join(names.get(language, "") for names in LOCALIZED_NAMES.values())

    scripts = {unicodedata.name(letter).split()[0] for letter in text if letter.isalpha()}

    assert scripts == {expected_script}


@pytest.mark.parametrize(
    ("headers", "expected_name"),
    [
        ({"X-Language": "ar"}, "إسطنبول"),
        ({"X-Language": "fa"}, "استانبول"),
        ({"X-Language": "ru"}, "Стамбул"),
        ({"X-Language": "tr"}, "İstanbul"),
        ({"X-Language": "unknown"}, "İstanbul"),
        ({"Accept-Language": "ru"}, "İstanbul"),
    ],
)
def test_responses_name_the_city_in_the_requested_language(client, session, headers, expected_name):
    client.headers = get_auth_headers(session, create_user(session)) | headers

    profile = client.get("/me").json()
    organisation = client.get(f"/organisations/{create_organisation(session).id}").json()

    assert (profile["cityDetails"]["name"], organisation["cityName"]) == (expected_name,) * 2


def test_city_without_a_localized_name_keeps_its_own(client):
    response = client.get("/cities", params={"q": "aachen"}, headers={"X-Language": "ru"})

    assert response.json()["items"][0]["name"] == "Aachen"


def test_pushed_blood_alert_has_the_name_in_each_language(client, session, gateways):
    donor = create_donor(session)

    publish_request(client, session)

    [alert] = [send.payload.blood_alert for send in gateways.push.sends if send.user_id == donor.id]
    assert alert.localized_city_names == {"ar": "إسطنبول", "fa": "استانبول", "ru": "Стамбул"}
