from damla.accounts.models import BloodType
from tests.accounts.factories import create_user, get_auth_headers
from tests.blood.factories import build_blood_request_body


def create_donor(session, **overrides):
    """Return a user who is compatible with every request."""
    return create_user(session, **{"manual_blood_type": BloodType.O_NEGATIVE} | overrides)


def publish_request(client, session, creator=None, **overrides):
    """Create an A+ request in Istanbul through the API, and return its id."""
    headers = get_auth_headers(session, creator or create_user(session))
    body = build_blood_request_body(**overrides)
    return (
        client.post("/blood-requests", json=body, headers=headers).raise_for_status().json()["id"]
    )


def list_alerted_user_ids(gateways):
    """Return one id for each pushed alert, in the order of sending."""
    return [
        send.user_id for send in gateways.push.sends if send.payload.type == "blood_request_created"
    ]


def list_inbox_item_ids(client, session, user, path="/notifications"):
    response = client.get(path, headers=get_auth_headers(session, user))
    return [item["itemId"] for item in response.json()["items"]]
