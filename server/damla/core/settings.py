"""Configuration, read from environment variables named after the fields."""

from email.utils import parseaddr
from typing import Annotated

from pydantic import AfterValidator, DirectoryPath, EmailStr, Field, HttpUrl, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

from damla.core.wallet_settings import WalletSettings
from damla.gateways.settings import GatewaySettings

MIN_SECRET_KEY_LENGTH = 32
# Below AnyIO's 40 worker threads, so that a transaction holding a lock always gets a thread.
MAX_DATABASE_POOL_SIZE = 32
SHA256_FINGERPRINT = r"[0-9A-F]{2}(:[0-9A-F]{2}){31}"


def _normalize_base_url(url: str) -> str:
    return str(HttpUrl(url)).rstrip("/")


BaseUrl = Annotated[str, AfterValidator(_normalize_base_url)]


class DatabaseSettings(BaseSettings):
    """The subset that migrations and the CLI need."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(
        default="postgresql:///damla", pattern=r"^postgres(ql)?(\+psycopg)?://"
    )
    database_pool_size: int = Field(default=16, ge=1, le=MAX_DATABASE_POOL_SIZE)


class Settings(DatabaseSettings, GatewaySettings, WalletSettings):
    public_url: BaseUrl
    panel_url: BaseUrl
    panel_directory: DirectoryPath | None = None
    app_link_base: str = "damla://"
    secret_key: SecretStr = Field(min_length=MIN_SECRET_KEY_LENGTH)
    support_email: EmailStr | None = None
    app_store_url: HttpUrl | None = None
    google_play_url: HttpUrl | None = None
    android_cert_fingerprints: str | None = Field(
        default=None, pattern=f"^{SHA256_FINGERPRINT}(,{SHA256_FINGERPRINT})*$"
    )

    def get_support_email(self) -> str:
        return self.support_email or parseaddr(self.mail_from)[1]
