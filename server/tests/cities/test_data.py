from zoneinfo import available_timezones

import pytest
from pydantic import TypeAdapter
from sqlalchemy import select

from damla.cities.loading import load_cities
from damla.cities.models import City
from damla.cities.schemas import CityId
from damla.cities.service import get_city
from damla.core.errors import InvalidFieldError

PROVINCIAL_CAPITALS = """
    Adana Adapazarı Adıyaman Afyonkarahisar Ağrı Aksaray Amasya Ankara Antakya Antalya Ardahan
    Artvin Aydın Balıkesir Bartın Batman Bayburt Bilecik Bingöl Bitlis Bolu Burdur Bursa Çanakkale
    Çankırı Çorum Denizli Diyarbakır Düzce Edirne Elazığ Erzincan Erzurum Eskişehir Gaziantep
    Giresun Gümüşhane Hakkâri Iğdır Isparta İstanbul İzmir İzmit Kahramanmaraş Karabük Karaman Kars
    Kastamonu Kayseri Kırıkkale Kırklareli Kırşehir Kilis Konya Kütahya Malatya Manisa Mardin
    Mersin Muğla Muş Nevşehir Niğde Ordu Osmaniye Rize Samsun Siirt Sinop Sivas Şanlıurfa Şırnak
    Tekirdağ Tokat Trabzon Tunceli Uşak Van Yalova Yozgat Zonguldak
"""


def test_all_81_provincial_capitals_have_their_turkish_names(session):
    names = set(session.scalars(select(City.name).filter_by(country_code="TR")))

    assert len(names.intersection(PROVINCIAL_CAPITALS.split())) == 81


@pytest.mark.parametrize("name", ["Üsküdar", "Muratpaşa", "Kreuzberg", "Islington", "Brooklyn"])
def test_district_is_not_a_city(session, name):
    assert session.scalar(select(City).filter_by(name=name)) is None


def test_every_time_zone_is_known(session):
    assert set(session.scalars(select(City.time_zone))) <= available_timezones()


def test_every_id_passes_request_validation(session):
    city_ids = session.scalars(select(City.id)).all()

    assert TypeAdapter(list[CityId]).validate_python(city_ids) == city_ids


def test_loading_again_updates_existing_rows(session):
    city = get_city(session, "berlin-de")
    city.name = "Outdated"
    session.flush()

    load_cities(session)

    session.refresh(city)
    assert city.name == "Berlin"


def test_unknown_id_is_an_error_on_the_city_field(session):
    with pytest.raises(InvalidFieldError) as error:
        get_city(session, "atlantis-gr")

    assert error.value.fields == {"city": "not_found"}
