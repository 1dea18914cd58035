import pytest
from pydantic import ValidationError

from damla.core.wallet_settings import WalletSettings


@pytest.mark.parametrize("field_name", WalletSettings.model_fields)
def test_incomplete_credentials_name_missing_variable(wallet_settings, field_name):
    with pytest.raises(ValidationError, match=f"{field_name.upper()} is required"):
        WalletSettings(**dict(wallet_settings) | {field_name: None})


@pytest.mark.parametrize("field_name", ["apple_wallet_certificate", "google_wallet_private_key"])
def test_malformed_pem_names_variable(wallet_settings, field_name):
    with pytest.raises(ValidationError, match=f"{field_name.upper()} is not"):
        WalletSettings(**dict(wallet_settings) | {field_name: "/etc/damla/wallet.pem"})


def test_key_of_another_certificate_is_rejected(wallet_settings):
    other_certificate = wallet_settings.apple_wallet_intermediate_certificate

    with pytest.raises(ValidationError, match="does not match"):
        WalletSettings(**dict(wallet_settings) | {"apple_wallet_certificate": other_certificate})
