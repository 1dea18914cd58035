import pytest
from sqlalchemy import select

from damla.core.languages import Language
from damla.organisations.invitations import INVITATION_LIFETIME, INVITATIONS_PER_INVITER
from damla.organisations.jobs import (
    EXPIRED_INVITATION_RETENTION,
    delete_expired_invitations,
    retry_unsent_invitations,
)
from damla.organisations.models import Invitation, MemberRole
from tests.accounts.factories import create_user, get_auth_headers
from tests.organisations.factories import create_member_headers
from tests.responses import get_error

INVITEE_EMAIL = "leyla@example.org"


@pytest.fixture
def invite_member(client, manage_path, owner_headers):
    return lambda email=INVITEE_EMAIL, headers=owner_headers, **fields: client.post(
        f"{manage_path}/invitations", json={"email": email, **fields}, headers=headers
    )


@pytest.fixture
def invitation_id(invite_member):
    return invite_member().json()["id"]


@pytest.fixture
def invitee_headers(session):
    return get_auth_headers(session, create_user(session, email=INVITEE_EMAIL))


def accept_invitation(client, invitation_id, headers):
    return client.post(f"/manage/invitations/{invitation_id}/accept", headers=headers)


def test_mail_names_organisation_and_links_to_panel(gateways, settings, invite_member):
    invite_member()

    [message] = gateways.mail.messages
    assert (message.to, message.subject) == (INVITEE_EMAIL, "Join Green Roots Association on Damla")
    assert f"{settings.panel_url}/invitations" in message.text


def test_mail_uses_language_of_existing_account(session, gateways, invite_member):
    create_user(session, email=INVITEE_EMAIL, locale=Language.TR)

    invite_member()

    assert "ekibine katıl" in gateways.mail.messages[0].subject


def test_invitee_sees_invitation_whatever_the_address_case(client, invite_member, invitee_headers):
    invite_member(INVITEE_EMAIL.upper())

    [item] = client.get("/manage/invitations", headers=invitee_headers).json()["items"]

    assert item["organisationName"] == "Green Roots Association"


def test_accepting_grants_invited_role(client, manage_path, invitation_id, invitee_headers):
    accept_invitation(client, invitation_id, invitee_headers)

    assert client.get(manage_path, headers=invitee_headers).json()["role"] == "coordinator"


def test_invitation_works_once(client, invitation_id, invitee_headers):
    accept_invitation(client, invitation_id, invitee_headers)

    assert accept_invitation(client, invitation_id, invitee_headers).status_code == 404


@pytest.mark.parametrize("email", ["other@example.org", None])
def test_user_with_another_address_cannot_accept(session, client, invitation_id, email):
    headers = get_auth_headers(session, create_user(session, email=email))

    assert accept_invitation(client, invitation_id, headers).status_code == 404


def test_expired_invitation_cannot_be_accepted(client, clock, invitation_id, invitee_headers):
    clock.advance(days=INVITATION_LIFETIME.days)

    assert accept_invitation(client, invitation_id, invitee_headers).status_code == 404


def test_revoked_invitation_cannot_be_accepted(
    client, manage_path, invitation_id, owner_headers, invitee_headers
):
    client.delete(f"{manage_path}/invitations/{invitation_id}", headers=owner_headers)

    assert accept_invitation(client, invitation_id, invitee_headers).status_code == 404


def test_declining_deletes_invitation(session, client, invitation_id, invitee_headers):
    client.post(f"/manage/invitations/{invitation_id}/decline", headers=invitee_headers)

    assert session.query(Invitation).count() == 0


def test_inviting_again_replaces_and_resends_invitation(
    client, gateways, manage_path, invite_member, owner_headers
):
    invite_member()
    invite_member(role="owner")

    items = client.get(f"{manage_path}/invitations", headers=owner_headers).json()["items"]

    assert [item["role"] for item in items] == ["owner"]
    assert len(gateways.mail.messages) == 2


def test_member_cannot_be_invited(invite_member, owner):
    assert get_error(invite_member(owner.email)) == (409, "already_member")


def test_coordinator_cannot_invite(session, organisation, invite_member):
    headers = create_member_headers(session, organisation, MemberRole.COORDINATOR)

    assert invite_member(headers=headers).status_code == 403


def test_invitations_are_rate_limited(invite_member):
    for _ in range(INVITATIONS_PER_INVITER.max_count):
        invite_member()

    assert get_error(invite_member()) == (429, "rate_limited")


def test_periodic_job_sends_only_unsent_invitations(session, gateways, invite_member):
    invite_member("sent@example.org")
    session.get(Invitation, invite_member().json()["id"]).sent_at = None
    session.commit()
    gateways.mail.messages.clear()

    gateways.jobs.enqueue(retry_unsent_invitations.name, [])

    assert [message.to for message in gateways.mail.messages] == [INVITEE_EMAIL]


def test_expired_invitation_is_deleted_after_retention(session, gateways, clock, invite_member):
    invite_member("older@example.org")
    clock.advance(days=1)
    invite_member("newer@example.org")
    clock.advance(days=(INVITATION_LIFETIME + EXPIRED_INVITATION_RETENTION).days, hours=-1)

    gateways.jobs.enqueue(delete_expired_invitations.name, [])

    assert session.scalars(select(Invitation.email)).all() == ["newer@example.org"]
