from pathlib import Path

from pydantic import SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

from damla.core.settings import Settings

SERVER_DIRECTORY = Path(__file__).parents[1]
DEV_SECRET_KEY = SecretStr("damla-development-secret-key-not-for-production")
UNLIMITED_REQUEST_COUNT = 100_000_000


class DevServerSettings(BaseSettings):
    """Where the dev servers listen. For a real phone, set HOST and PUBLIC_URL."""

    model_config = SettingsConfigDict(env_ignore_empty=True)

    host: str = "127.0.0.1"
    port: int = 8000
    preview_port: int = 5173
    panel_port: int = 5174
    public_url: str | None = None
    # End-to-end tests and benchmarks send all their requests from one address and few accounts.
    client_requests_per_minute: int = UNLIMITED_REQUEST_COUNT
    ip_requests_per_minute: int = UNLIMITED_REQUEST_COUNT
    renderings_per_minute: int = UNLIMITED_REQUEST_COUNT


def create_dev_settings() -> Settings:
    server = DevServerSettings()
    return Settings(
        public_url=server.public_url or f"http://localhost:{server.port}",
        panel_url=f"http://localhost:{server.panel_port}/panel",
        app_link_base=f"http://localhost:{server.preview_port}/",
        support_email="support@example.org",
        secret_key=DEV_SECRET_KEY,
        client_requests_per_minute=server.client_requests_per_minute,
        ip_requests_per_minute=server.ip_requests_per_minute,
        renderings_per_minute=server.renderings_per_minute,
        storage_directory=SERVER_DIRECTORY / "var" / "storage",
    )
