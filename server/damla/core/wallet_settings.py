from dataclasses import dataclass
from functools import cache
from typing import Self, TypeVar

from cryptography import x509
from cryptography.hazmat.primitives.asymmetric.rsa import RSAPrivateKey
from cryptography.hazmat.primitives.serialization import load_pem_private_key
from cryptography.x509.oid import NameOID
from pydantic import Field, SecretStr, model_validator
from pydantic_settings import BaseSettings

T = TypeVar("T")


@dataclass(frozen=True)
class AppleWalletCredentials:
    pass_type_id: str
    team_id: str
    certificate: x509.Certificate
    intermediate_certificate: x509.Certificate
    private_key: RSAPrivateKey


@dataclass(frozen=True)
class GoogleWalletCredentials:
    issuer_id: str
    client_email: str
    private_key: RSAPrivateKey


class WalletSettings(BaseSettings):
    """Certificates and keys are PEM text. A wallet with none of its values set is disabled."""

    apple_wallet_certificate: str | None = None
    apple_wallet_intermediate_certificate: str | None = None
    apple_wallet_private_key: SecretStr | None = None

    google_wallet_issuer_id: str | None = Field(default=None, pattern=r"^\d+$")
    google_wallet_client_email: str | None = None
    google_wallet_private_key: SecretStr | None = None

    @model_validator(mode="after")
    def validate_wallet_credentials(self) -> Self:
        self.load_apple_wallet_credentials()
        self.load_google_wallet_credentials()
        return self

    def load_apple_wallet_credentials(self) -> AppleWalletCredentials | None:
        intermediate_pem = self.apple_wallet_intermediate_certificate
        if not (self.apple_wallet_certificate or intermediate_pem or self.apple_wallet_private_key):
            return None
        certificate = _load_certificate(self.apple_wallet_certificate, "APPLE_WALLET_CERTIFICATE")
        private_key = _load_private_key(self.apple_wallet_private_key, "APPLE_WALLET_PRIVATE_KEY")
        if certificate.public_key() != private_key.public_key():
            raise ValueError("APPLE_WALLET_PRIVATE_KEY does not match APPLE_WALLET_CERTIFICATE")
        return AppleWalletCredentials(
            pass_type_id=_get_subject_value(certificate, NameOID.USER_ID),
            team_id=_get_subject_value(certificate, NameOID.ORGANIZATIONAL_UNIT_NAME),
            certificate=certificate,
            intermediate_certificate=_load_certificate(
                intermediate_pem, "APPLE_WALLET_INTERMEDIATE_CERTIFICATE"
            ),
            private_key=private_key,
        )

    def load_google_wallet_credentials(self) -> GoogleWalletCredentials | None:
        key_pem = self.google_wallet_private_key
        if not (self.google_wallet_issuer_id or self.google_wallet_client_email or key_pem):
            return None
        return GoogleWalletCredentials(
            _require_value(self.google_wallet_issuer_id, "GOOGLE_WALLET_ISSUER_ID"),
            _require_value(self.google_wallet_client_email, "GOOGLE_WALLET_CLIENT_EMAIL"),
            _load_private_key(key_pem, "GOOGLE_WALLET_PRIVATE_KEY"),
        )


def _require_value(value: T | None, variable_name: str) -> T:
    if value is None:
        raise ValueError(f"{variable_name} is required when the wallet's other variables are set")
    return value


def _load_certificate(pem: str | None, variable_name: str) -> x509.Certificate:
    content = _require_value(pem, variable_name).encode()
    try:
        return x509.load_pem_x509_certificate(content)
    except ValueError as error:
        raise ValueError(f"{variable_name} is not a PEM certificate") from error


# Validating an RSA key takes far longer than signing with it.
@cache
def _load_private_key(pem: SecretStr | None, variable_name: str) -> RSAPrivateKey:
    content = _require_value(pem, variable_name).get_secret_value().encode()
    try:
        private_key = load_pem_private_key(content, password=None)
    except (TypeError, ValueError) as error:
        raise ValueError(f"{variable_name} is not an unencrypted PEM private key") from error
    if not isinstance(private_key, RSAPrivateKey):
        raise ValueError(f"{variable_name} is not an RSA key")
    return private_key


def _get_subject_value(certificate: x509.Certificate, oid: x509.ObjectIdentifier) -> str:
    attributes = certificate.subject.get_attributes_for_oid(oid)
    if not attributes:
        raise ValueError(
            "APPLE_WALLET_CERTIFICATE is not a Pass Type ID certificate: "
            f"its subject lacks attribute {oid.dotted_string}"
        )
    return str(attributes[0].value)
