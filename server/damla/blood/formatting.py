from damla.accounts.models import BloodType
from damla.core.languages import Language
from damla.core.translations import translate

LEFT_TO_RIGHT_ISOLATE = "\u2066"
POP_DIRECTIONAL_ISOLATE = "\u2069"


def get_blood_type_label(blood_type: BloodType, language: Language) -> str:
    """Return `B−`; the wire format's digit `0` becomes the language's own symbol."""
    return blood_type.replace("0", translate(language, "blood:groupZero")).replace("-", "−")


def format_blood_type(blood_type: BloodType, language: Language) -> str:
    """Return the label for use in a sentence, where right-to-left text must not reorder it."""
    label = get_blood_type_label(blood_type, language)
    if language.is_right_to_left:
        return f"{LEFT_TO_RIGHT_ISOLATE}{label}{POP_DIRECTIONAL_ISOLATE}"
    return label
