"""Generate damla/cities/data/cities.csv from the GeoNames `cities500.txt` dump.

Usage: python -m dev.generate_cities path/to/cities500.txt
"""

import csv
import re
import sys
import unicodedata
from collections import Counter
from dataclasses import dataclass
from pathlib import Path

from damla.cities.loading import ALTERNATE_NAME_SEPARATOR, CITIES_CSV_PATH
from damla.core.search import normalize_search_text

MIN_POPULATION = 100_000
MAX_ALTERNATE_NAME_LENGTH = 40
CAPITAL_FEATURE_CODES = {"PPLA", "PPLC"}
# Sections of a city, localities, and historical or abandoned places.
EXCLUDED_FEATURE_CODES = {"PPLX", "PPLL", "PPLH", "PPLQ", "PPLW"}
# GeoNames codes these districts of İstanbul, Antalya and Denizli like separate towns.
TURKISH_DISTRICT_NAMES = {"Büyükçekmece", "Muratpaşa", "Merkezefendi"}
NEW_YORK_BOROUGH_NAMES = {"Brooklyn", "Queens", "Manhattan", "The Bronx", "Staten Island"}
GREATER_LONDON_CODE = "GLA"
SUPPORTED_SCRIPTS = ("LATIN", "CYRILLIC", "ARABIC")

NAME_CORRECTIONS = {"Istanbul": "İstanbul", "İnegol": "İnegöl"}
# Provinces named differently from their capital, and common spellings that the dump lacks.
ADDITIONAL_NAMES = {
    "adapazari-tr": ["Sakarya", "سكاريا", "ساکاریا", "Сакарья"],
    "antakya-tr": ["Hatay", "هاتاي", "Хатай"],
    "bingol-tr": ["بينغول"],
    "duzce-tr": ["دوزجة", "Дюздже"],
    "gumushane-tr": ["غوموش هانة"],
    "hakkari-tr": ["هكاري"],
    "istanbul-tr": ["استانبول"],
    "izmit-tr": ["Kocaeli", "إزميت", "كوجالي", "Коджаэли"],
    "manisa-tr": ["مانيسا"],
    "mersin-tr": ["İçel", "مرسين"],
    "ordu-tr": ["أوردو"],
    "sanliurfa-tr": ["Urfa", "شانلي أورفة", "أورفا"],
    "sirnak-tr": ["شرناق"],
}
COLUMNS = ["id", "name", "country_code", "lat", "lon", "time_zone", "population", "alternate_names"]


@dataclass(frozen=True)
class GeoNamesRecord:
    geoname_id: str
    name: str
    ascii_name: str
    alternate_names: list[str]
    lat: str
    lon: str
    feature_code: str
    country_code: str
    admin2_code: str
    population: int
    time_zone: str


def parse_record(line: str) -> GeoNamesRecord:
    fields = line.split("\t")
    return GeoNamesRecord(
        geoname_id=fields[0],
        name=NAME_CORRECTIONS.get(fields[1], fields[1]),
        ascii_name=fields[2],
        alternate_names=fields[3].split(","),
        lat=fields[4],
        lon=fields[5],
        feature_code=fields[7],
        country_code=fields[8],
        admin2_code=fields[11],
        population=int(fields[14]),
        time_zone=fields[17],
    )


def is_district(record: GeoNamesRecord) -> bool:
    match record.country_code:
        case "TR":
            # Every separate Turkish town of this size is an administrative seat (PPLA*).
            return record.feature_code == "PPL" or record.name in TURKISH_DISTRICT_NAMES
        case "GB":
            return record.admin2_code == GREATER_LONDON_CODE and record.feature_code != "PPLC"
        case "US":
            return record.name in NEW_YORK_BOROUGH_NAMES
    return False


def is_included(record: GeoNamesRecord) -> bool:
    if record.country_code == "TR" and record.feature_code in CAPITAL_FEATURE_CODES:
        return True
    return (
        record.population > MIN_POPULATION
        and record.feature_code not in EXCLUDED_FEATURE_CODES
        and not is_district(record)
    )


def build_slug(record: GeoNamesRecord) -> str:
    # `ascii_name` transliterates inconsistently (Duezce, but Kutahya), so it is the second choice.
    name = normalize_search_text(record.name)
    words = re.findall(r"[a-z0-9]+", name if name.isascii() else record.ascii_name.lower())
    return "-".join([*words, record.country_code.lower()])


def is_searchable(name: str) -> bool:
    """Reject other scripts, airport codes (upper case) and machine romanisations (lower case)."""
    letters = [character for character in name if character.isalpha()]
    return (
        0 < len(name) <= MAX_ALTERNATE_NAME_LENGTH
        and not name.isupper()
        and not name.islower()
        and all(unicodedata.name(letter).startswith(SUPPORTED_SCRIPTS) for letter in letters)
    )


def list_alternate_names(record: GeoNamesRecord, city_id: str) -> list[str]:
    """Return one spelling for each normalised form other than that of `record.name`."""
    names = [*ADDITIONAL_NAMES.get(city_id, []), record.ascii_name, *record.alternate_names]
    names_by_search_key = {
        normalize_search_text(name): name for name in names if is_searchable(name)
    }
    names_by_search_key.pop(normalize_search_text(record.name), None)
    return list(names_by_search_key.values())


def build_rows(records: list[GeoNamesRecord]) -> list[dict[str, object]]:
    """Build CSV rows. Of namesakes in one country, the largest gets the slug without a suffix."""
    rows = []
    slug_counts: Counter[str] = Counter()
    for record in sorted(records, key=lambda record: -record.population):
        slug = build_slug(record)
        city_id = f"{slug}-{record.geoname_id}" if slug_counts[slug] else slug
        slug_counts[slug] += 1
        alternate_names = ALTERNATE_NAME_SEPARATOR.join(list_alternate_names(record, city_id))
        rows.append({**vars(record), "id": city_id, "alternate_names": alternate_names})
    return sorted(rows, key=lambda row: row["id"])


def generate_cities(dump_path: Path) -> None:
    with dump_path.open(encoding="utf-8") as dump:
        records = [record for record in map(parse_record, dump) if is_included(record)]
    with CITIES_CSV_PATH.open("w", encoding="utf-8", newline="") as output:
        writer = csv.DictWriter(output, COLUMNS, extrasaction="ignore", lineterminator="\n")
        writer.writeheader()
        writer.writerows(build_rows(records))


if __name__ == "__main__":
    generate_cities(Path(sys.argv[1]))
