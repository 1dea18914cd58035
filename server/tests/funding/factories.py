from damla.funding import service
from damla.funding.schemas import GrantCreate

GRANT_BODY = {
    "title": "Living Shores Fund",
    "funder": "Lodos Foundation",
    "url": "https://lodos.example/fund",
    "currency": "TRY",
}


def create_grant(session, owner=None, **overrides):
    """Return a grant that is private to the organisation `owner`, or else curated."""
    body = GrantCreate(**GRANT_BODY | overrides)
    grant = service.create_grant(session, owner and owner.id, body)
    session.commit()
    return grant


def track_grant(manager, grant, status="saved"):
    path = f"/grants/{grant.id}/tracking"
    manager.send_request("PUT", path, json={"status": status}).raise_for_status()
