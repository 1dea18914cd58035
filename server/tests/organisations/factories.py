from damla.organisations.models import MemberRole, Membership, Organisation, OrganisationType
from tests.accounts.factories import create_user, get_auth_headers


def create_organisation(session, **overrides):
    defaults = {
        "name": "Green Roots Association",
        "type": OrganisationType.NGO,
        "city_id": "istanbul-tr",
        "verified": True,
    }
    organisation = Organisation(**defaults | overrides)
    session.add(organisation)
    session.commit()
    return organisation


def create_member(session, organisation, role=MemberRole.OWNER, **user_overrides):
    """Return a new user who has `role` in `organisation`."""
    user = create_user(session, **user_overrides)
    session.add(Membership(organisation=organisation, user=user, role=role))
    session.commit()
    return user


def create_member_headers(session, organisation, role=MemberRole.OWNER):
    return get_auth_headers(session, create_member(session, organisation, role))
