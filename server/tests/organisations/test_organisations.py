from uuid import uuid4

import pytest

from damla.organisations.models import MemberRole, Organisation
from damla.organisations.service import MAX_UNVERIFIED_PER_OWNER
from tests.accounts.factories import create_user, get_auth_headers
from tests.concurrency import run_concurrently
from tests.organisations.factories import create_member_headers, create_organisation
from tests.responses import get_error, get_field_errors
from tests.uploads import build_image_files

REQUIRED_FIELDS = {"name": "Paws of Tuzla", "type": "ngo", "city": "istanbul-tr"}


@pytest.fixture
def user_headers(session):
    return get_auth_headers(session, create_user(session))


@pytest.fixture
def register_organisation(client, user_headers):
    return lambda **fields: client.post(
        "/manage/organisations", json=REQUIRED_FIELDS | fields, headers=user_headers
    )


def test_registering_makes_caller_owner_of_unverified_organisation(register_organisation):
    body = register_organisation(verified=True).json()

    assert (body["role"], body["verified"]) == ("owner", False)


def test_retried_registration_creates_one_organisation(session, register_organisation):
    organisation_id = str(uuid4())

    first, second = (register_organisation(id=organisation_id).json() for _ in range(2))

    assert first["id"] == second["id"] == organisation_id
    assert session.query(Organisation).count() == 1


def test_corrected_retry_is_not_reported_as_saved(register_organisation):
    organisation_id = register_organisation().json()["id"]

    response = register_organisation(id=organisation_id, city="van-tr")

    assert get_error(response) == (409, "already_created")


def test_registration_beyond_limit_is_refused(register_organisation):
    for _ in range(MAX_UNVERIFIED_PER_OWNER):
        register_organisation().raise_for_status()

    assert get_error(register_organisation()) == (409, "organisation_limit_reached")


def test_verified_organisation_does_not_count_towards_limit(session, register_organisation):
    for _ in range(MAX_UNVERIFIED_PER_OWNER):
        register_organisation().raise_for_status()
    session.query(Organisation).first().verified = True
    session.commit()

    assert register_organisation().status_code == 201


def test_concurrent_registrations_stay_within_limit(session, live_server, user_headers):
    def register_organisation(_index):
        live_server.post("/manage/organisations", json=REQUIRED_FIELDS, headers=user_headers)

    run_concurrently(register_organisation, range(10))

    assert session.query(Organisation).count() == MAX_UNVERIFIED_PER_OWNER


def test_registering_with_id_of_another_organisation_is_refused(
    register_organisation, organisation
):
    assert get_error(register_organisation(id=str(organisation.id))) == (409, "conflict")


@pytest.mark.parametrize(
    ("field", "value"),
    [("name", "  "), ("type", "party"), ("city", "atlantis-xx"), ("websiteUrl", "javascript:f()")],
)
def test_invalid_registration_names_field(register_organisation, field, value):
    assert list(get_field_errors(register_organisation(**{field: value}))) == [field]


def test_user_lists_only_own_organisations(session, client, organisation, owner_headers):
    create_member_headers(session, create_organisation(session))

    items = client.get("/manage/organisations", headers=owner_headers).json()["items"]

    assert [item["id"] for item in items] == [str(organisation.id)]


def test_owner_edits_profile(client, manage_path, owner_headers):
    changes = {"description": "Oaks", "city": "ankara-tr", "websiteUrl": "https://roots.example/"}

    client.patch(manage_path, json=changes, headers=owner_headers)

    assert client.get(manage_path, headers=owner_headers).json().items() >= changes.items()


def test_name_is_fixed_while_verified(client, manage_path, owner_headers):
    response = client.patch(manage_path, json={"name": "Blue Coast Society"}, headers=owner_headers)

    assert get_error(response) == (409, "organisation_name_locked")


def test_unverified_organisation_can_be_renamed(client, organisation, manage_path, owner_headers):
    organisation.verified = False

    response = client.patch(manage_path, json={"name": "Roots"}, headers=owner_headers)

    assert response.json()["name"] == "Roots"


def test_type_is_fixed_after_verification(client, manage_path, owner_headers):
    response = client.patch(manage_path, json={"type": "brand"}, headers=owner_headers)

    assert get_error(response) == (409, "organisation_type_locked")


def test_coordinator_cannot_edit_profile(session, client, organisation, manage_path):
    headers = create_member_headers(session, organisation, MemberRole.COORDINATOR)

    response = client.patch(manage_path, json={"name": "Roots"}, headers=headers)

    assert get_error(response) == (403, "forbidden")


def test_non_member_does_not_find_managed_organisation(client, manage_path, user_headers):
    assert get_error(client.get(manage_path, headers=user_headers)) == (404, "not_found")


def test_new_logo_replaces_previous_file(client, manage_path, owner_headers):
    old_url, new_url = (
        client.put(f"{manage_path}/logo", files=build_image_files(), headers=owner_headers).json()[
            "logoUrl"
        ]
        for _ in range(2)
    )

    assert (client.get(old_url).status_code, client.get(new_url).status_code) == (404, 200)


def test_deleting_logo_removes_file(client, gateways, organisation, manage_path, owner_headers):
    client.put(f"{manage_path}/logo", files=build_image_files(), headers=owner_headers)

    client.delete(f"{manage_path}/logo", headers=owner_headers)

    assert organisation.logo_key is None
    assert not gateways.storage.files


def test_volunteer_reads_verified_organisation(client, organisation, user_headers):
    body = client.get(f"/organisations/{organisation.id}", headers=user_headers).json()

    assert (body["name"], body["city"]) == (organisation.name, "istanbul-tr")


def test_unverified_organisation_is_hidden_from_volunteers(session, client, user_headers):
    organisation = create_organisation(session, verified=False)

    assert client.get(f"/organisations/{organisation.id}", headers=user_headers).status_code == 404
