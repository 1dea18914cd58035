import pytest

from damla.gateways.production import create_production_gateways
from damla.gateways.settings import GatewaySettings

APPLE_SETTINGS = {
    "apple_bundle_id": "org.example.damla",
    "apple_team_id": "TEAM",
    "apple_key_id": "KEY",
    "apple_private_key": "PEM",
}


@pytest.mark.parametrize(
    ("values", "expected_names"),
    [
        ({}, []),
        ({"weather_api_url": "https://weather.example/v1/forecast"}, ["weather"]),
        ({"google_client_ids": ["web-client"]}, ["google"]),
        (APPLE_SETTINGS, ["apple"]),
        (APPLE_SETTINGS | {"apple_private_key": None}, []),
    ],
)
def test_optional_gateway_exists_only_with_all_its_settings(values, expected_names):
    gateways = create_production_gateways(GatewaySettings(**values))

    names = [name for name in ("weather", "google", "apple") if getattr(gateways, name)]
    assert names == expected_names


def test_google_client_ids_are_comma_separated(monkeypatch):
    monkeypatch.setenv("GOOGLE_CLIENT_IDS", "web-client, ios-client,")

    assert GatewaySettings().google_client_ids == ["web-client", "ios-client"]
