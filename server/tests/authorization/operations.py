"""The operations of openapi.json."""

import json
import re
from dataclasses import dataclass

from damla.organisations.models import OrganisationType
from dev.settings import SERVER_DIRECTORY

OPENAPI_DOCUMENT = json.loads((SERVER_DIRECTORY / "openapi.json").read_text())
# Every other operation is tested on an NGO.
BRAND_PATH_PATTERN = re.compile(r"/(brand|balances|payouts)\b(?!.*/confirm)")


@dataclass(frozen=True)
class Operation:
    name: str
    method: str
    path_template: str

    def __str__(self):
        return self.name

    @property
    def organisation_type(self):
        is_brand_path = BRAND_PATH_PATTERN.search(self.path_template)
        return OrganisationType.BRAND if is_brand_path else OrganisationType.NGO


def list_operations(path_pattern):
    operations = [
        Operation(definition["operationId"], method, path_template)
        for path_template, definitions in OPENAPI_DOCUMENT["paths"].items()
        for method, definition in definitions.items()
        if re.search(path_pattern, path_template)
    ]
    assert operations, f"No path in openapi.json matches {path_pattern!r}"
    return operations
