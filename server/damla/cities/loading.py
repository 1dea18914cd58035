import csv
from pathlib import Path

from sqlalchemy import bindparam, func
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from damla.cities.models import City
from damla.cities.names import get_localized_names
from damla.core.search import normalize_search_text

CITIES_CSV_PATH = Path(__file__).parent / "data" / "cities.csv"
ALTERNATE_NAME_SEPARATOR = "|"


def load_cities(session: Session) -> None:
    """Insert or update every bundled city. No row is deleted, since other tables refer to them."""
    with CITIES_CSV_PATH.open(encoding="utf-8", newline="") as csv_file:
        parameters = [_parse_row(row) for row in csv.DictReader(csv_file)]
    search_vector = func.to_tsvector("simple", bindparam("search_text"))
    statement = insert(City).values(search_vector=search_vector)
    session.connection().execute(
        statement.on_conflict_do_update(index_elements=[City.id], set_=statement.excluded),
        parameters,
    )


def _parse_row(row: dict[str, str]) -> dict[str, object]:
    normalized_name = normalize_search_text(row["name"])
    alternate_names = row["alternate_names"].split(ALTERNATE_NAME_SEPARATOR)
    alternate_names += get_localized_names(row["name"]).values()
    normalized_alternate_names = [normalize_search_text(name) for name in alternate_names if name]
    return {
        "id": row["id"],
        "name": row["name"],
        "country_code": row["country_code"],
        "lat": float(row["lat"]),
        "lon": float(row["lon"]),
        "time_zone": row["time_zone"],
        "population": int(row["population"]),
        "normalized_name": normalized_name,
        "normalized_alternate_names": normalized_alternate_names,
        "search_text": " ".join([normalized_name, *normalized_alternate_names]),
    }
