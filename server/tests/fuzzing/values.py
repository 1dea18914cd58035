"""Valid examples and extreme values for the JSON schemas of openapi.json."""

import json
from base64 import urlsafe_b64encode
from uuid import UUID

from hypothesis import strategies as st

from tests.authorization.operations import OPENAPI_DOCUMENT
from tests.listings.factories import get_relative_time

UNKNOWN_ID = str(UUID(int=1))
WRONG_TYPES = [None, True, -1, "x", [], {"a": {}}]
TEXTS = ["", " ", "a\x00b", "\ud800", "%_\\'\":*&|!(", "\u202e\u0301\uffff", "𝕏🩸", "²", "a" * 9000]
NUMBERS = [0, 0.001, 2**31, 2**63, -(10**30), 1e308, float("nan"), float("inf"), "NaN", "1e-99999"]
CURSORS = [
    urlsafe_b64encode(json.dumps(sort_keys).encode()).decode()
    for value in ("a\x00", "2027-01-01T00:00:00", "0001-01-01T00:00:00+23:00", 10**30, "NaN")
    for sort_keys in ([value], [value, UNKNOWN_ID], [0, value, UNKNOWN_ID])
]
VALUES_BY_FORMAT = {
    "uuid": [UNKNOWN_ID, "\x00"],
    "date": ["0001-01-01", "9999-12-31", "2000-01-01", "2100-12-31", "2027-02-30"],
    "date-time": [
        "2027-01-01T00:00:00",
        "0001-01-01T00:00:00+23:59",
        "9999-12-31T23:59:59-23:59",
        "2000-01-01T00:00:00Z",
        "2100-12-31T23:59:59Z",
        1e30,
    ],
    "email": ["a\x00@example.org", "\ud800@example.org", "İ@örnek.org", "a@xn--.org", "a@" * 200],
    "uri": ["javascript:void(0)", "https://[", "https://a.example/\x00", "https://a.example:99999"],
    "binary": [b"", b"\x00" * 64, b"\xff\xfe\x00", b"\x89PNG\r\n\x1a\n", b"PK\x03\x04", b'a,"b\n'],
}


def resolve_schema(schema):
    """Follow references, and choose the first alternative of a union."""
    if "$ref" in schema:
        name = schema["$ref"].rpartition("/")[2]
        return resolve_schema(OPENAPI_DOCUMENT["components"]["schemas"][name])
    alternatives = schema.get("anyOf") or schema.get("oneOf")
    return resolve_schema(alternatives[0]) if alternatives else schema


def build_valid_value(schema):
    match resolve_schema(schema):
        case {"enum": [value, *_]} | {"const": value}:
            return value
        case {"properties": properties, **other_keywords}:
            required_names = other_keywords.get("required", [])
            return {name: build_valid_value(properties[name]) for name in required_names}
        case {"items": item_schema}:
            return [build_valid_value(item_schema)]
        case {"format": value_format}:
            return _build_formatted_value(value_format)
        case {"type": value_type}:
            return {"string": "Text", "boolean": False, "object": {}}.get(value_type, 1)


def _build_formatted_value(value_format):
    return {
        "uuid": UNKNOWN_ID,
        "date": get_relative_time(days=2).date().isoformat(),
        "date-time": get_relative_time(days=2).isoformat(),
        "email": "leyla@example.org",
        "uri": "https://a.example/",
        "binary": b"name,price\nTent,100\n",
    }[value_format]


def list_extreme_values(schema, name):
    match schema:
        case {"format": "binary"}:
            return VALUES_BY_FORMAT["binary"]
        case {"format": value_format}:
            return WRONG_TYPES + VALUES_BY_FORMAT[value_format]
        case {"enum": members}:
            return WRONG_TYPES + members
        case {"type": "integer" | "number"}:
            bounds = [schema[bound] for bound in ("minimum", "maximum") if bound in schema]
            return WRONG_TYPES + NUMBERS + bounds
        case {"type": "string"}:
            longest_text = "ﷺ" * schema.get("maxLength", 1)
            return WRONG_TYPES + TEXTS + (CURSORS if name == "cursor" else [longest_text])
        case _:
            return WRONG_TYPES


def mutate_value(schema, valid_value, name):
    """A strategy for `valid_value`, with itself or one nested value replaced by an extreme one."""
    schema = resolve_schema(schema)
    valid_value = valid_value or build_valid_value(schema)
    strategy = st.sampled_from(list_extreme_values(schema, name))
    if "items" in schema:
        return strategy | mutate_value(schema["items"], valid_value[0], name).map(_wrap_in_list)
    return strategy | mutate_property(schema.get("properties", {}), valid_value)


def mutate_property(schemas_by_name, valid_object):
    return st.one_of(
        st.fixed_dictionaries({name: mutate_value(schema, valid_object.get(name), name)})
        for name, schema in schemas_by_name.items()
    ).map(lambda replacement: valid_object | replacement)


def _wrap_in_list(value):
    return [value]
