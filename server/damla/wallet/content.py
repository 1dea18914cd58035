"""What a pass displays, independent of the wallet that stores it."""

import json
from dataclasses import asdict, dataclass
from datetime import datetime
from hashlib import sha256
from uuid import UUID

from damla.core.languages import Language

ISSUER_NAME = "Damla"
CONTENT_ID_LENGTH = 32

JsonObject = dict[str, object]


@dataclass(frozen=True)
class PassField:
    """Apple Wallet rejects a pass in which two fields have the same `key`."""

    key: str
    label: str
    value: str


@dataclass(frozen=True)
class Admission:
    """The part that only a ticket has. `start_at` and `end_at` are in the event's time zone."""

    event_id: UUID
    ticket_code: str
    holder_name: str
    address: str
    city_name: str
    coordinates: tuple[float, float] | None
    start_at: datetime
    end_at: datetime


@dataclass(frozen=True)
class PassContent:
    holder_id: UUID
    language: Language
    description: str
    primary_field: PassField
    secondary_fields: list[PassField]
    auxiliary_fields: list[PassField]
    back_fields: list[PassField]
    admission: Admission | None = None

    @property
    def serial_number(self) -> str:
        return compute_content_id(asdict(self))


def compute_content_id(content: JsonObject) -> str:
    """Adding a pass under a known id keeps the stored version, so new content needs a new id."""
    serialized_content = json.dumps(content, sort_keys=True, default=str)
    return sha256(serialized_content.encode()).hexdigest()[:CONTENT_ID_LENGTH]
