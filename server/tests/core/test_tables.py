from datetime import date
from decimal import Decimal
from io import BytesIO

import pytest
from openpyxl import Workbook

from damla.core.tables.numbers import NumberRules
from damla.core.tables.problems import CAUSE_DESCRIPTIONS, ImportCause, InvalidImportError
from damla.core.tables.reader import MAX_IMPORT_ROWS, read_table
from damla.core.tables.table import Column

NAME = Column("Name")
PRICE = Column("Price", ("fiyat",))
PRICE_RULES = NumberRules(Decimal(10**9), decimal_places=2, units=("tl", "%"))


def read_records(content):
    table = read_table(content.encode() if isinstance(content, str) else content, [NAME, PRICE])
    return table.parse_rows(
        lambda row: (row.read_identifier(NAME, 20), str(row.read_number(PRICE, PRICE_RULES)))
    )


def get_first_problem(content):
    with pytest.raises(InvalidImportError) as error:
        read_records(content)
    return error.value.problems[0]


def build_workbook(*sheets, number_formats=None):
    workbook = Workbook()
    for rows in sheets:
        sheet = workbook.create_sheet()
        for row in rows:
            sheet.append(row)
        for coordinate, number_format in (number_formats or {}).items():
            sheet[coordinate].number_format = number_format
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()


@pytest.mark.parametrize(
    "content",
    [
        "name,price\nÇay,1234.5\n",
        "name,price\nÇay,1.23450E+03",
        "\ufeffNAME;FİYAT\r\nÇay;1.234,50\r\n",
        "sep=;\nPrice list, January\n\n Name ; Price ;\n;;\n Çay ; 1 234,5 TL ;\n\n",
        '"Price","Notes","Name"\r"1,234.50","two\nlines","Çay"',
        "name\tprice\nC\u0327ay\t١٬٢٣٤٫٥\nname\tprice\n",
    ],
)
def test_saved_forms_read_like_a_clean_file(content):
    assert read_records(content) == [("Çay", "1234.50")]


def test_workbook_is_read_from_the_sheet_that_has_the_header():
    content = build_workbook([["Notes"]], [["January"], [], ["Name", "Price"], ["Çay", 1.234]])

    assert read_records(content) == [("Çay", "1.23")]


def test_workbook_cells_are_read_as_displayed():
    content = build_workbook(
        [["Name", "Price"], [42, 0.125]], number_formats={"A2": "00000", "B2": "0.0%"}
    )

    assert read_records(content) == [("00042", "12.50")]


def test_row_shifted_into_an_empty_last_column_is_refused():
    problem = get_first_problem("name,price,rate\nA,10,\nB,12,50,")

    assert (problem.row, problem.cause) == (3, "extra_cells")


def test_note_beside_a_workbook_table_is_ignored():
    assert read_records(build_workbook([["Name", "Price"], ["A", 1, "check"]])) == [("A", "1.00")]


def test_other_values_in_column_resolve_ambiguous_number():
    assert read_records("name;price\nA;1.234\nB;9,90") == [("A", "1234.00"), ("B", "9.90")]


@pytest.mark.parametrize(
    ("price", "expected_cause"),
    [
        ("1,234", "ambiguous_number"),
        ("12.3456", "too_many_decimals"),
        ("-5", "negative_number"),
        ("(5)", "negative_number"),
        ("1.2.3", "invalid_number"),
        ("10-20", "invalid_number"),
        ("NaN", "invalid_number"),
        ("1.23E+05", "rounded_value"),
        ("#DIV/0!", "invalid_value"),
        ("5k", "unexpected_unit"),
        ("", "missing_value"),
    ],
)
def test_invalid_number_names_row_column_and_cause(price, expected_cause):
    problem = get_first_problem(f"Title\n\nname;Fiyat\nA;{price}")

    assert (problem.row, problem.column, problem.cause) == (4, "Fiyat", expected_cause)


INVALID_FILES = {
    "no_rows": "name,price\n",
    "not_utf8": "name,price\nÇay,1".encode("cp1254"),
    "missing_column": "name,cost\nA,1",
    "duplicate_column": "name,price,fiyat\nA,1,2",
    "extra_cells": "name,price\nA,12,50",
    "malformed_quotes": 'name,price\n"A,1\nB,2',
    "total_row": "name,price\nA,1\nTOPLAM,1",
    "rounded_value": "name,price\n8.69E+12,1",
    "text_too_long": f"name,price\n{'A' * 21},1",
    "too_many_rows": "name,price\n" + "A,1\n" * (MAX_IMPORT_ROWS + 1),
    "invalid_value": build_workbook([["name", "price"], ["A", date(2027, 5, 12)]]),
    "several_sheets": build_workbook(*[[["name", "price"], ["A", 1]]] * 2),
    "unreadable_workbook": build_workbook([["name", "price"]])[:200],
}


@pytest.mark.parametrize("expected_cause", INVALID_FILES)
def test_invalid_file_names_cause(expected_cause):
    assert get_first_problem(INVALID_FILES[expected_cause]).cause == expected_cause


def test_workbook_that_expands_beyond_limit_is_refused(monkeypatch):
    monkeypatch.setattr("damla.core.tables.sources.MAX_UNCOMPRESSED_BYTES", 100)

    assert get_first_problem(build_workbook([["name", "price"]])).cause == "workbook_too_large"


def test_every_cause_has_a_description():
    assert set(CAUSE_DESCRIPTIONS) == set(ImportCause)
