"""Writes openapi.json, from which the clients are generated. It needs no database."""

import json

from damla.app import create_app
from dev.fakes import create_fake_gateways
from dev.settings import SERVER_DIRECTORY, create_dev_settings

OPENAPI_PATH = SERVER_DIRECTORY / "openapi.json"


def export_openapi() -> None:
    settings = create_dev_settings()
    document = create_app(settings, create_fake_gateways(settings)).openapi()
    OPENAPI_PATH.write_text(json.dumps(document, indent=2) + "\n")


if __name__ == "__main__":
    export_openapi()
