from enum import StrEnum


class Language(StrEnum):
    """The languages of the product, by ISO 639-1 code."""

    TR = "tr"
    EN = "en"
    DE = "de"
    FR = "fr"
    ES = "es"
    AR = "ar"
    FA = "fa"
    RU = "ru"
    HU = "hu"
    AZ = "az"
    HA = "ha"

    @property
    def is_right_to_left(self) -> bool:
        return self in (Language.AR, Language.FA)


DEFAULT_LANGUAGE = Language.EN
