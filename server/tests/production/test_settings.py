import re

import pytest

from damla.core.settings import Settings, load_settings
from dev.settings import SERVER_DIRECTORY

DEPLOYMENT_PAGE_PATH = SERVER_DIRECTORY.parent / "docs" / "deployment.md"
# Read by the command line, uvicorn and OpenSSL.
OTHER_VARIABLES = {"PORT", "FORWARDED_ALLOW_IPS", "SSL_CERT_FILE"}
RANDOM_KEY = "9c1f4be07a52d836e0b7c4a19f63d285"


@pytest.fixture(autouse=True)
def _set_required_urls(monkeypatch):
    monkeypatch.setenv("PUBLIC_URL", "https://damla.example")
    monkeypatch.setenv("PANEL_URL", "https://damla.example/panel")


@pytest.mark.parametrize("secret_key", ["", RANDOM_KEY[:-1], "a" * 64, "change-me" * 5])
def test_missing_or_weak_secret_key_is_refused_by_name(monkeypatch, secret_key):
    monkeypatch.setenv("SECRET_KEY", secret_key)

    with pytest.raises(SystemExit, match=r"^Invalid settings\. SECRET_KEY: "):
        load_settings()


def test_random_secret_key_is_accepted(monkeypatch):
    monkeypatch.setenv("SECRET_KEY", RANDOM_KEY)

    assert load_settings().secret_key.get_secret_value() == RANDOM_KEY


def test_deployment_page_lists_exactly_the_settings():
    first_cells = re.findall(r"^\|([^|]+)", DEPLOYMENT_PAGE_PATH.read_text(), re.MULTILINE)

    documented_names = set(re.findall(r"`([A-Z_]+)`", " ".join(first_cells)))

    assert documented_names == {name.upper() for name in Settings.model_fields} | OTHER_VARIABLES
