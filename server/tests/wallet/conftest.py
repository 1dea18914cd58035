from datetime import UTC, datetime, timedelta

import pytest

from damla.core.wallet_settings import WalletSettings
from dev.wallet_credentials import add_throwaway_wallet_credentials
from tests.accounts.factories import get_auth_headers
from tests.events.factories import create_event, create_registration

START_AT = datetime(2026, 6, 12, 7, tzinfo=UTC)


@pytest.fixture(scope="session")
def wallet_settings():
    wallet_settings = WalletSettings()
    add_throwaway_wallet_credentials(wallet_settings)
    return wallet_settings


@pytest.fixture
def settings(settings, wallet_settings):
    return settings.model_copy(update=dict(wallet_settings))


@pytest.fixture
def registration(session, clock):
    """A ticket for a three-day event in Istanbul, one week before its start."""
    clock.set(START_AT - timedelta(days=7))
    event = create_event(session, start_at=START_AT, end_at=START_AT + timedelta(days=2, hours=8))
    return create_registration(session, event)


@pytest.fixture
def request_ticket(client, session, registration):
    def send_request(provider, user=None):
        headers = get_auth_headers(session, user or registration.user)
        return client.get(f"/wallet/{provider}/tickets/{registration.id}", headers=headers)

    return send_request


@pytest.fixture
def request_card(client, session):
    def send_request(provider, user):
        headers = get_auth_headers(session, user)
        return client.get(f"/wallet/{provider}/volunteer-card", headers=headers)

    return send_request
