"""Red cell compatibility: a donor's cells must carry no antigen that the recipient's lack."""

from damla.accounts.models import BloodType

ANTIGENS_BY_BLOOD_TYPE: dict[BloodType, set[str]] = {
    BloodType.A_POSITIVE: {"A", "D"},
    BloodType.A_NEGATIVE: {"A"},
    BloodType.B_POSITIVE: {"B", "D"},
    BloodType.B_NEGATIVE: {"B"},
    BloodType.AB_POSITIVE: {"A", "B", "D"},
    BloodType.AB_NEGATIVE: {"A", "B"},
    BloodType.O_POSITIVE: {"D"},
    BloodType.O_NEGATIVE: set(),
}
KNOWN_BLOOD_TYPES = list(ANTIGENS_BY_BLOOD_TYPE)


def is_compatible(donor_type: BloodType, recipient_type: BloodType) -> bool:
    """An unknown type is compatible with nothing."""
    if BloodType.UNKNOWN in (donor_type, recipient_type):
        return False
    return ANTIGENS_BY_BLOOD_TYPE[donor_type] <= ANTIGENS_BY_BLOOD_TYPE[recipient_type]


def list_donor_types(recipient_type: BloodType) -> list[BloodType]:
    return [blood_type for blood_type in BloodType if is_compatible(blood_type, recipient_type)]


def list_recipient_types(donor_type: BloodType) -> list[BloodType]:
    return [blood_type for blood_type in BloodType if is_compatible(donor_type, blood_type)]
