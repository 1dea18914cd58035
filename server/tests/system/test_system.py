from dataclasses import replace

from fastapi.testclient import TestClient

from damla.app import create_app
from dev.databases import replace_database_name
from tests.responses import get_error


def test_health_is_public(client):
    assert client.get("/health").json() == {"status": "ok"}


def test_health_fails_without_database(settings, gateways, caplog):
    settings.database_url = replace_database_name(settings.database_url, "damla_missing")

    with TestClient(create_app(settings, gateways)) as client:
        assert get_error(client.get("/health")) == (503, "service_unavailable")

    assert "damla_missing" in caplog.text
    caplog.clear()


def test_config_reports_configured_features(app, client, gateways):
    app.state.gateways = replace(gateways, apple=None, weather=None)

    assert client.get("/config").json() == {
        "publicUrl": "https://damla.example",
        "features": {
            "appleSignIn": False,
            "googleSignIn": True,
            "appleWallet": False,
            "googleWallet": False,
            "weather": False,
        },
    }
