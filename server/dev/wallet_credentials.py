"""Throwaway wallet credentials. Their passes are well formed, but no real wallet accepts them."""

from datetime import UTC, datetime, timedelta

from cryptography import x509
from cryptography.hazmat.primitives.asymmetric import ec, rsa
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat
from pydantic import SecretStr

from damla.core.wallet_settings import WalletSettings

CA_NAME = x509.Name.from_rfc4514_string("CN=Damla development CA")
SIGNER_NAME = x509.Name.from_rfc4514_string("CN=Damla passes,OU=DEVTEAM123,UID=pass.org.damla.dev")
CERTIFICATE_LIFETIME = timedelta(days=365)


def add_throwaway_wallet_credentials(settings: WalletSettings) -> None:
    """Set the credentials of each wallet for which `settings` has none."""
    # RSA keys are slow to generate, so both wallets share one and the CA uses an elliptic curve.
    signer_key = rsa.generate_private_key(public_exponent=65537, key_size=2048)
    ca_key = ec.generate_private_key(ec.SECP256R1())
    key_pem = signer_key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption()).decode()

    if settings.apple_wallet_private_key is None:
        settings.apple_wallet_certificate = _issue_certificate(SIGNER_NAME, signer_key, ca_key)
        settings.apple_wallet_intermediate_certificate = _issue_certificate(CA_NAME, ca_key, ca_key)
        settings.apple_wallet_private_key = SecretStr(key_pem)
    if settings.google_wallet_private_key is None:
        settings.google_wallet_issuer_id = "1000000000000000001"
        settings.google_wallet_client_email = "wallet@example.org"
        settings.google_wallet_private_key = SecretStr(key_pem)


def _issue_certificate(
    subject: x509.Name,
    subject_key: rsa.RSAPrivateKey | ec.EllipticCurvePrivateKey,
    ca_key: ec.EllipticCurvePrivateKey,
) -> str:
    now = datetime.now(UTC)
    certificate = (
        x509.CertificateBuilder()
        .subject_name(subject)
        .issuer_name(CA_NAME)
        .public_key(subject_key.public_key())
        .serial_number(x509.random_serial_number())
        .not_valid_before(now)
        .not_valid_after(now + CERTIFICATE_LIFETIME)
        .add_extension(
            x509.BasicConstraints(ca=subject == CA_NAME, path_length=None), critical=True
        )
        .sign(ca_key, SHA256())
    )
    return certificate.public_bytes(Encoding.PEM).decode()
