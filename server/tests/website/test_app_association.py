import pytest
from pydantic import ValidationError

from damla.core.settings import Settings

APPLE_PATH = "/.well-known/apple-app-site-association"
ANDROID_PATH = "/.well-known/assetlinks.json"
FINGERPRINTS = [":".join(["AB"] * 32), ":".join(["01"] * 32)]


class TestWithSettings:
    @pytest.fixture
    def settings(self, settings):
        return settings.model_copy(
            update={
                "apple_team_id": "TEAM123456",
                "apple_bundle_id": "org.damla.app",
                "android_cert_fingerprints": ",".join(FINGERPRINTS),
            }
        )

    def test_apple_association_lists_app_and_paths(self, client):
        assert client.get(APPLE_PATH).json()["applinks"]["details"] == [
            {
                "appIDs": ["TEAM123456.org.damla.app"],
                "components": [{"/": "/share/*"}, {"/": "/sign-in*"}],
            }
        ]

    def test_android_association_lists_every_fingerprint(self, client):
        [statement] = client.get(ANDROID_PATH).json()

        assert statement["target"]["sha256_cert_fingerprints"] == FINGERPRINTS


@pytest.mark.parametrize("path", [APPLE_PATH, ANDROID_PATH])
def test_association_without_settings_is_not_found(client, path):
    assert client.get(path).status_code == 404


def test_sha1_fingerprint_is_rejected(settings):
    values = settings.model_dump() | {"android_cert_fingerprints": ":".join(["AB"] * 20)}

    with pytest.raises(ValidationError, match="android_cert_fingerprints"):
        Settings(**values)
