from uuid import UUID

import pytest
from sqlalchemy import select

from damla.accounts.jobs import retry_token_revocations
from damla.accounts.models import User
from damla.blood.alerts.models import AlertDelivery, DeliveryStage
from damla.certificates.jobs import enqueue_unrendered_certificates
from damla.core.database import Base
from damla.events.models import RegistrationStatus
from damla.organisations.models import MemberRole, Membership
from tests.accounts.factories import create_user, get_auth_headers
from tests.blood.factories import create_blood_request
from tests.certificates.factories import create_certificate
from tests.organisations.factories import create_member, create_organisation
from tests.profile.used_account import (
    APPLE_REFRESH_TOKEN,
    APPLE_SUBJECT,
    EMAIL,
    FREE_TEXT,
    NAME,
    PHONE,
    PUSH_TOKEN,
    create_used_account,
    find_tables_containing,
    link_apple_identity,
)
from tests.responses import get_error


@pytest.fixture
def account(client, session):
    return create_used_account(client, session)


def delete_user(client, session, user):
    client.delete("/me", headers=get_auth_headers(session, user)).raise_for_status()


def get_roles_by_user_id(session):
    return dict(session.execute(select(Membership.user_id, Membership.role)).all())


def test_used_account_has_a_row_in_every_table_that_refers_to_users(session, account):
    referring_tables = {
        table.name
        for table in Base.metadata.sorted_tables
        if any(key.references(User.__table__) for key in table.foreign_keys)
    }

    assert referring_tables - find_tables_containing(session, str(account.user.id)) == set()


def test_no_table_holds_personal_data_after_deletion(session, account):
    values = [str(account.user.id), *NAME.split(), EMAIL, PHONE, FREE_TEXT]
    values += [PUSH_TOKEN, APPLE_SUBJECT, APPLE_REFRESH_TOKEN]
    assert all(find_tables_containing(session, value) for value in values)

    account.submit_json("DELETE", "/me")

    assert [
        (value, table) for value in values for table in find_tables_containing(session, value)
    ] == []


def test_no_stored_file_remains_after_deletion(gateways, account):
    gateways.jobs.enqueue(enqueue_unrendered_certificates.name, [])
    assert len(gateways.storage.files) == 2

    account.submit_json("DELETE", "/me")

    assert gateways.storage.files == {}


def test_deletion_releases_slots_and_seats(account):
    account.submit_json("DELETE", "/me")

    assert [listing.filled for listing in account.listings] == [0, 0, 0]
    assert [event.taken_seat_count for event in account.events] == [0, 0, 1]
    assert account.waitlisted.status is RegistrationStatus.REGISTERED


def test_deletion_cancels_blood_requests_and_uncounts_responses(account):
    account.submit_json("DELETE", "/me")

    own_request, answered_request = (
        account.organiser.fetch_json(f"/blood-requests/{request['id']}")
        for request in (account.own_request, account.answered_request)
    )
    assert own_request["status"] == "cancelled"
    assert answered_request["responderCount"] == 0


def test_deletion_keeps_the_total_of_the_ngo(account):
    totals = account.ngo.fetch_json("/donations/totals")

    account.submit_json("DELETE", "/me")

    assert account.ngo.fetch_json("/donations/totals") == totals
    assert account.brand.list_values("/balances", "amount") == ["50.00"]


def test_deletion_ends_the_sessions_on_other_devices(client, session):
    user = create_user(session)
    other_device_headers = get_auth_headers(session, user)

    delete_user(client, session, user)

    assert get_error(client.get("/me", headers=other_device_headers)) == (401, "unauthenticated")


def test_certificate_of_deleted_account_verifies_as_revoked(client, session):
    user = create_user(session)
    verify_code = create_certificate(session, user).verify_code

    delete_user(client, session, user)

    assert client.get(f"/verify/{verify_code}").json() == {"status": "revoked"}


def test_apple_token_is_revoked_once_apple_is_reachable(client, session, gateways, clock):
    user = create_user(session)
    link_apple_identity(session, user)
    gateways.apple.is_available = False
    delete_user(client, session, user)
    gateways.apple.is_available = True

    clock.advance(hours=1)
    gateways.jobs.enqueue(retry_token_revocations.name, [])

    assert gateways.apple.revoked_tokens == [APPLE_REFRESH_TOKEN]


def test_solely_owned_organisation_passes_to_its_earliest_coordinator(client, session):
    organisation = create_organisation(session)
    first, second = (create_member(session, organisation, MemberRole.COORDINATOR) for _ in range(2))

    delete_user(client, session, create_member(session, organisation))

    assert get_roles_by_user_id(session) == {first.id: "owner", second.id: "coordinator"}


def test_suspended_coordinator_inherits_no_organisation(client, session, clock):
    organisation = create_organisation(session)
    first, second = (create_member(session, organisation, MemberRole.COORDINATOR) for _ in range(2))
    first.suspended_at = clock.get_now()

    delete_user(client, session, create_member(session, organisation))

    assert get_roles_by_user_id(session) == {first.id: "coordinator", second.id: "owner"}


def test_organisation_with_another_owner_promotes_nobody(client, session):
    organisation = create_organisation(session)
    coordinator = create_member(session, organisation, MemberRole.COORDINATOR)
    owner = create_member(session, organisation)

    delete_user(client, session, create_member(session, organisation))

    assert get_roles_by_user_id(session) == {owner.id: "owner", coordinator.id: "coordinator"}


def test_organisation_without_another_member_is_unpublished(client, session):
    organisation = create_organisation(session)

    delete_user(client, session, create_member(session, organisation))

    assert not organisation.verified


def test_alert_mail_cursor_moves_to_the_preceding_user(client, session, clock):
    preceding, deleted = (create_user(session, id=UUID(int=number)) for number in (1, 2))
    request = create_blood_request(session)
    delivery = AlertDelivery(
        request=request,
        stage=DeliveryStage.MAIL,
        mail_cursor=deleted.id,
        created_at=clock.get_now(),
    )
    session.add(delivery)

    delete_user(client, session, deleted)

    assert delivery.mail_cursor == preceding.id
