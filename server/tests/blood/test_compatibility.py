import pytest

from damla.accounts.models import BloodType
from damla.blood.compatibility import is_compatible, list_donor_types, list_recipient_types

# Rows are donors and columns are recipients.
COMPATIBILITY_TABLE = """
         0-  0+  A-  A+  B-  B+  AB- AB+
    0-   x   x   x   x   x   x   x   x
    0+   .   x   .   x   .   x   .   x
    A-   .   .   x   x   .   .   x   x
    A+   .   .   .   x   .   .   .   x
    B-   .   .   .   .   x   x   x   x
    B+   .   .   .   .   .   x   .   x
    AB-  .   .   .   .   .   .   x   x
    AB+  .   .   .   .   .   .   .   x
"""
RECIPIENTS, *ROWS = (line.split() for line in COMPATIBILITY_TABLE.strip().splitlines())
PAIRS = [
    (BloodType(donor), BloodType(recipient), cell == "x")
    for donor, *cells in ROWS
    for recipient, cell in zip(RECIPIENTS, cells, strict=True)
]


@pytest.mark.parametrize(("donor_type", "recipient_type", "expected"), PAIRS)
def test_pair_agrees_with_red_cell_table(donor_type, recipient_type, expected):
    assert is_compatible(donor_type, recipient_type) is expected
    assert (donor_type in list_donor_types(recipient_type)) is expected
    assert (recipient_type in list_recipient_types(donor_type)) is expected


def test_27_of_64_pairs_are_compatible():
    results = [is_compatible(donor_type, recipient_type) for donor_type, recipient_type, _ in PAIRS]

    assert (sum(results), len(results)) == (27, 64)


def test_unknown_type_is_compatible_with_nothing():
    assert list_recipient_types(BloodType.UNKNOWN) == []
    assert BloodType.UNKNOWN not in list_donor_types(BloodType.AB_POSITIVE)


def test_route_serves_the_recipient_types_of_each_known_type(client):
    table = client.get("/blood-requests/compatibility").json()["recipientTypesByDonor"]

    assert sorted(table) == sorted(RECIPIENTS)
    assert table["B+"] == ["B+", "AB+"]
