import pytest
from sqlalchemy import select

from damla.accounts.jobs import delete_expired_sign_in_data
from damla.accounts.models import OAuthAccount, OAuthProvider, RetainedSuspension
from damla.accounts.suspensions import SUSPENSION_RETENTION, delete_retained_suspension
from damla.profile.deletion import delete_account
from dev.fakes.oauth import SAMPLE_IDENTITY
from tests.accounts.factories import create_user
from tests.accounts.sign_in import (
    build_apple_body,
    issue_id_token,
    request_secrets,
    sign_in_with_google,
    verify_code,
    verify_token,
)
from tests.profile.used_account import find_tables_containing
from tests.responses import get_error

EMAIL = "suspended@example.org"


def sign_in_by_link(client, gateways):
    return verify_token(client, request_secrets(client, gateways, EMAIL).token)


def sign_in_by_code(client, gateways):
    return verify_code(client, request_secrets(client, gateways, EMAIL).code, EMAIL)


def sign_in_with_same_google_subject(client, gateways):
    return sign_in_with_google(client, issue_id_token(gateways.google, email="new@example.org"))


def sign_in_with_same_google_address(client, gateways):
    return sign_in_with_google(client, issue_id_token(gateways.google, subject="new", email=EMAIL))


def sign_in_with_same_apple_subject(client, gateways):
    return client.post("/auth/oauth", json=build_apple_body(client, gateways))


@pytest.fixture
def create_and_delete_user(session, settings, clock):
    def create_and_delete(is_suspended):
        suspended_at = clock.get_now() if is_suspended else None
        user = create_user(session, email=EMAIL, suspended_at=suspended_at)
        for provider in OAuthProvider:
            session.add(OAuthAccount(provider=provider, subject=SAMPLE_IDENTITY.subject, user=user))
        delete_account(session, user.id, settings.secret_key, clock.get_now())
        session.commit()
        return user

    return create_and_delete


@pytest.mark.parametrize(
    "sign_in",
    [
        sign_in_by_link,
        sign_in_by_code,
        sign_in_with_same_google_subject,
        sign_in_with_same_google_address,
        sign_in_with_same_apple_subject,
    ],
)
def test_deletion_does_not_undo_a_suspension(client, gateways, create_and_delete_user, sign_in):
    create_and_delete_user(is_suspended=True)

    assert get_error(sign_in(client, gateways)) == (403, "account_suspended")


def test_another_identity_can_register(client, gateways, create_and_delete_user):
    create_and_delete_user(is_suspended=True)

    response = sign_in_with_google(
        client, issue_id_token(gateways.google, subject="new", email=None)
    )

    assert response.status_code == 200


def test_no_table_holds_the_id_address_or_subject(session, create_and_delete_user):
    user = create_and_delete_user(is_suspended=True)

    values = [str(user.id), EMAIL, SAMPLE_IDENTITY.subject]
    assert [value for value in values if find_tables_containing(session, value)] == []


def test_nothing_is_retained_without_a_suspension(session, create_and_delete_user):
    create_and_delete_user(is_suspended=False)

    assert session.scalars(select(RetainedSuspension)).all() == []


def test_address_can_register_after_the_retention(client, gateways, clock, create_and_delete_user):
    create_and_delete_user(is_suspended=True)

    clock.advance(days=SUSPENSION_RETENTION.days)

    assert sign_in_by_link(client, gateways).status_code == 200


def test_hashes_are_deleted_after_the_retention(session, gateways, clock, create_and_delete_user):
    create_and_delete_user(is_suspended=True)
    clock.advance(days=SUSPENSION_RETENTION.days)

    gateways.jobs.enqueue(delete_expired_sign_in_data.name, [])

    assert session.scalars(select(RetainedSuspension)).all() == []


def test_reinstating_the_address_reinstates_its_providers(
    client, session, settings, gateways, create_and_delete_user
):
    create_and_delete_user(is_suspended=True)

    delete_retained_suspension(session, EMAIL, settings.secret_key)

    assert sign_in_with_same_google_subject(client, gateways).status_code == 200
