import pytest

from damla.checkin.jobs import enqueue_withheld_awards
from tests.accounts.factories import create_user, get_auth_headers
from tests.events.factories import create_event, create_registration, create_staff_user


@pytest.fixture
def event(session, clock):
    """The clock stands at the event's start."""
    event = create_event(session)
    clock.set(event.start_at)
    return event


@pytest.fixture
def attendee(session):
    return create_user(session)


@pytest.fixture
def attendee_headers(session, attendee):
    return get_auth_headers(session, attendee)


@pytest.fixture
def registration(session, event, attendee):
    return create_registration(session, event, attendee)


@pytest.fixture
def staff_user(session, event):
    return create_staff_user(session, event)


@pytest.fixture
def request_as_staff(client, session, event, staff_user):
    headers, prefix = get_auth_headers(session, staff_user), f"/events/{event.id}"
    return lambda method, path, **options: client.request(
        method, prefix + path, headers=headers, **options
    )


@pytest.fixture
def create_payload(request_as_staff):
    return lambda **body: request_as_staff("POST", "/checkin-tokens", json=body).json()["payload"]


@pytest.fixture
def post_checkin(client, attendee_headers):
    return lambda payload, headers=attendee_headers, **body: client.post(
        "/checkin", json={"payload": payload, "method": "qr"} | body, headers=headers
    )


@pytest.fixture
def upload_scans(request_as_staff):
    """Return the status of each scan."""

    def upload(*scans):
        response = request_as_staff("POST", "/ticket-scans", json={"scans": scans})
        return [result["status"] for result in response.json()["items"]]

    return upload


@pytest.fixture
def undo_checkin(request_as_staff, registration):
    return lambda: request_as_staff("DELETE", f"/attendees/{registration.id}/checkin")


@pytest.fixture
def restore_verification(session, gateways, event):
    """Verify the event's organisation, and run the periodic job that follows."""

    def restore():
        event.organisation.verified = True
        session.commit()
        gateways.jobs.enqueue(enqueue_withheld_awards.name, [])

    return restore
