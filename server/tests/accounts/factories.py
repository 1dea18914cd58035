from datetime import UTC, datetime
from uuid import uuid4

from damla.accounts.models import User
from damla.accounts.sessions import start_session

# A session last used in the far future is valid at whatever time a test sets.
FAR_FUTURE = datetime(2100, 1, 1, tzinfo=UTC)


def create_user(session, **overrides):
    defaults = {
        "email": f"{uuid4().hex}@example.org",
        "display_name": "Deniz Yıldız",
        "city_id": "istanbul-tr",
    }
    user = User(**defaults | overrides)
    session.add(user)
    session.commit()
    return user


def create_session_token(session, user, last_used_at=FAR_FUTURE):
    token = start_session(session, user, last_used_at)
    session.commit()
    return token


def build_bearer_headers(token):
    return {"Authorization": f"Bearer {token}"}


def get_auth_headers(session, user):
    return build_bearer_headers(create_session_token(session, user))
