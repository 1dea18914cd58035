from pathlib import Path
from typing import Annotated, Literal

from pydantic import BeforeValidator, SecretStr
from pydantic_settings import BaseSettings, NoDecode


def split_comma_separated(value: object) -> object:
    if isinstance(value, str):
        return [item.strip() for item in value.split(",") if item.strip()]
    return value


CommaSeparatedList = Annotated[list[str], NoDecode, BeforeValidator(split_comma_separated)]


class GatewaySettings(BaseSettings):
    """The part of the settings that `create_production_gateways` reads."""

    redis_url: str = "redis://localhost:6379/0"
    storage_directory: Path = Path("storage")

    smtp_host: str = "localhost"
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_from: str = "Damla <damla@localhost>"

    weather_api_url: str | None = None
    weather_api_key: SecretStr | None = None

    google_client_ids: CommaSeparatedList = []

    apple_bundle_id: str | None = None
    apple_team_id: str | None = None
    apple_key_id: str | None = None
    apple_private_key: SecretStr | None = None
    # Android uses Apple's web flow, which has its own client id and a redirect URI.
    apple_services_id: str | None = None
    apple_redirect_uri: str | None = None
