"""Configuration, read from environment variables named after the fields."""

import sys
from email.utils import parseaddr
from itertools import pairwise
from typing import Annotated

from pydantic import (
    AfterValidator,
    DirectoryPath,
    EmailStr,
    Field,
    HttpUrl,
    PositiveInt,
    SecretStr,
    ValidationError,
)
from pydantic_settings import BaseSettings, SettingsConfigDict

from damla.core.wallet_settings import WalletSettings
from damla.gateways.settings import GatewaySettings

MIN_SECRET_KEY_LENGTH = 32
# A random key of the minimum length has about 29 distinct pairs of adjacent characters.
MIN_SECRET_KEY_DISTINCT_PAIRS = 20
# Its half is below AnyIO's 40 threads, so that a transaction holding a lock always gets a thread.
MAX_DATABASE_POOL_SIZE = 64
SHA256_FINGERPRINT = r"[0-9A-F]{2}(:[0-9A-F]{2}){31}"


def _normalize_base_url(url: str) -> str:
    return str(HttpUrl(url)).rstrip("/")


def _validate_secret_key(secret_key: SecretStr) -> SecretStr:
    value = secret_key.get_secret_value()
    is_repetitive = len(set(pairwise(value))) < MIN_SECRET_KEY_DISTINCT_PAIRS
    if len(value) < MIN_SECRET_KEY_LENGTH or is_repetitive:
        raise ValueError(
            f"expected at least {MIN_SECRET_KEY_LENGTH} random characters, "
            "such as the output of `openssl rand -hex 32`"
        )
    return secret_key


BaseUrl = Annotated[str, AfterValidator(_normalize_base_url)]


class DatabaseSettings(BaseSettings):
    """The subset that migrations and the CLI need."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(
        default="postgresql:///damla", pattern=r"^postgres(ql)?(\+psycopg)?://"
    )
    database_pool_size: int = Field(default=16, ge=1, le=MAX_DATABASE_POOL_SIZE)

    def get_engine_pool_size(self) -> int:
        """An API process divides its connections between a synchronous and an async engine."""
        return max(self.database_pool_size // 2, 1)


class Settings(DatabaseSettings, GatewaySettings, WalletSettings):
    public_url: BaseUrl
    panel_url: BaseUrl
    panel_directory: DirectoryPath | None = None
    app_link_base: str = "damla://"
    secret_key: Annotated[SecretStr, AfterValidator(_validate_secret_key)]
    client_requests_per_minute: PositiveInt = 1200
    # 30 for each of 400 people on one Wi-Fi network.
    ip_requests_per_minute: PositiveInt = 12_000
    renderings_per_minute: PositiveInt = 30
    support_email: EmailStr | None = None
    app_store_url: HttpUrl | None = None
    google_play_url: HttpUrl | None = None
    android_cert_fingerprints: str | None = Field(
        default=None, pattern=f"^{SHA256_FINGERPRINT}(,{SHA256_FINGERPRINT})*$"
    )

    def get_support_email(self) -> str:
        return self.support_email or parseaddr(self.mail_from)[1]


def load_settings() -> Settings:
    """Read the environment, or exit with one line that names each invalid variable."""
    try:
        return Settings()
    except ValidationError as error:
        sys.exit(describe_invalid_settings(error))


def describe_invalid_settings(error: ValidationError) -> str:
    # The error of a model validator has no location, and names the variables in its message.
    problems = (
        f"{str(item['loc'][0]).upper()}: {item['msg']}" if item["loc"] else item["msg"]
        for item in error.errors()
    )
    return f"Invalid settings. {'; '.join(problems)}"
