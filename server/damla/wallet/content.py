"""What a pass displays, independent of the wallet that stores it."""

import json
from dataclasses import dataclass
from datetime import datetime
from hashlib import sha256
from uuid import UUID

from damla.core.languages import Language

ISSUER_NAME = "Damla"
VERSION_ID_LENGTH = 32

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
    event_version_id: str
    ticket_code: str
    holder_name: str
    address: str
    city_name: str
    coordinates: tuple[float, float] | None
    start_at: datetime
    end_at: datetime


@dataclass(frozen=True)
class PassContent:
    serial_number: str
    language: Language
    description: str
    primary_field: PassField
    secondary_fields: list[PassField]
    auxiliary_fields: list[PassField]
    back_fields: list[PassField]
    admission: Admission | None = None


def compute_version_id(*values: str | float | UUID) -> str:
    """Return the id under which a wallet stores the pass that states `values`.

    Adding a pass under a known id keeps the stored one, and any other id adds a second pass. So
    `values` are every fact that the pass displays, and never formatted or translated text.
    """
    return sha256(json.dumps(values, default=str).encode()).hexdigest()[:VERSION_ID_LENGTH]
