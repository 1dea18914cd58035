import pytest
from pydantic import TypeAdapter, ValidationError

from damla.core.schemas import Instant, Latitude, MultilineText, Omittable, SingleLineText


@pytest.mark.parametrize(
    ("field_type", "value"),
    [
        (SingleLineText, "two\nlines"),
        (SingleLineText, "nul\x00"),
        pytest.param(SingleLineText, "\ud800", id="lone-surrogate"),
        (MultilineText, "nul\x00"),
        (Instant, "2027-03-10T10:00:00"),
        (Instant, "0001-01-01T00:00:00+14:00"),
        (Instant, "9999-12-31T23:59:59-12:00"),
        (Latitude, float("nan")),
        (Latitude, 90.1),
        (Omittable[int], None),
    ],
)
def test_invalid_value_is_refused(field_type, value):
    with pytest.raises(ValidationError):
        TypeAdapter(field_type).validate_python(value)


def test_multiline_text_is_trimmed_and_keeps_line_breaks():
    assert TypeAdapter(MultilineText).validate_python(" one\r\n\ttwo 💧\n") == "one\r\n\ttwo 💧"


def test_instant_is_converted_to_utc():
    instant = TypeAdapter(Instant).validate_python("2027-03-10T10:00:00+03:00")

    assert instant.isoformat() == "2027-03-10T07:00:00+00:00"
