from datetime import timedelta

import pytest

from damla.core.wallet_settings import WalletSettings
from damla.events.models import EventStatus, RegistrationStatus
from tests.events.factories import create_staff_user
from tests.responses import get_error

pytestmark = pytest.mark.parametrize("provider", ["apple", "google"])


def remove_credentials(settings, provider):
    for field_name in WalletSettings.model_fields:
        if field_name.startswith(provider):
            setattr(settings, field_name, None)


def test_only_holder_gets_ticket(request_ticket, session, registration, provider):
    staff_user = create_staff_user(session, registration.event)

    assert get_error(request_ticket(provider, staff_user)) == (404, "not_found")


def test_passes_require_authentication(client, registration, provider):
    assert client.get(f"/wallet/{provider}/tickets/{registration.id}").status_code == 401
    assert client.get(f"/wallet/{provider}/volunteer-card").status_code == 401


@pytest.mark.parametrize("status", [RegistrationStatus.WAITLISTED, RegistrationStatus.CANCELLED])
def test_inactive_registration_has_no_ticket(request_ticket, registration, provider, status):
    registration.holds_seat = False
    registration.status = status

    assert get_error(request_ticket(provider)) == (409, "ticket_not_active")


def test_cancelled_event_has_no_ticket(request_ticket, registration, provider):
    registration.event.status = EventStatus.CANCELLED

    assert get_error(request_ticket(provider)) == (409, "event_cancelled")


def test_ticket_is_served_on_last_day(request_ticket, registration, clock, provider):
    clock.set(registration.event.end_at - timedelta(minutes=1))

    assert request_ticket(provider).status_code == 200


def test_ended_event_has_no_ticket(request_ticket, registration, clock, provider):
    clock.set(registration.event.end_at)

    assert get_error(request_ticket(provider)) == (409, "event_ended")


def test_wallet_without_credentials_is_unavailable(request_ticket, settings, provider):
    remove_credentials(settings, provider)

    assert get_error(request_ticket(provider)) == (503, "wallet_unavailable")


def test_config_reports_only_wallet_with_credentials(client, settings, provider):
    remove_credentials(settings, provider)

    features = client.get("/config").json()["features"]

    assert features["appleWallet"] is (provider != "apple")
    assert features["googleWallet"] is (provider != "google")
