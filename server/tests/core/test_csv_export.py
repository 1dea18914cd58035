from codecs import BOM_UTF8
from decimal import Decimal

import pytest

from damla.core.csv_export import encode_csv
from damla.core.languages import Language


def encode_row(*cells, language=Language.EN):
    return encode_csv([cells], language).decode("utf-8-sig").removesuffix("\r\n")


def test_file_starts_with_a_byte_order_mark():
    assert encode_csv([["Çağrı Işık"]], Language.EN).startswith(BOM_UTF8)


@pytest.mark.parametrize("text", ["=4+4", "+90 501", "-1", "@SUM(A1)", " =1"])
def test_formula_stays_text(text):
    assert encode_row(text) == f'"\t{text}"'


@pytest.mark.parametrize(
    ("language", "expected_line"),
    [(Language.EN, '"a;b","-12.50"'), (Language.TR, '"a;b";"-12,50"')],
)
def test_delimiter_and_decimals_follow_the_language(language, expected_line):
    assert encode_row("a;b", Decimal("-12.50"), language=language) == expected_line
