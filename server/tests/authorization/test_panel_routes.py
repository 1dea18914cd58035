import pytest

from tests.accounts.factories import create_user, get_auth_headers
from tests.authorization.operations import list_operations
from tests.authorization.resources import OrganisationResources

REFUSAL_STATUSES = {403, 404}

# These name no organisation's row, so any signed-in user may call them.
CALLER_SCOPED_OPERATIONS = {
    "list_managed_organisations",
    "list_received_invitations",
    "register_organisation",
}

# For operations that validate their body before they look up the row that the path names.
VALID_BODIES = {
    "update_member": {"role": "owner"},
    "update_product": {"name": "Tent", "price": "100"},
}

PANEL_OPERATIONS = list_operations(r"^/(manage|admin)/")
RESTRICTED_OPERATIONS = [
    operation for operation in PANEL_OPERATIONS if operation.name not in CALLER_SCOPED_OPERATIONS
]
NESTED_OPERATIONS = list_operations(r"^/manage/.*\{.*\{")


@pytest.fixture
def other_resources(client, session, operation):
    return OrganisationResources(client, session, operation.organisation_type)


@pytest.fixture
def fetch_status(client, operation):
    def fetch_status(path, headers):
        body = VALID_BODIES.get(operation.name)
        return client.request(operation.method, path, headers=headers, json=body).status_code

    return fetch_status


def test_anonymous_user_is_refused_everywhere(client, session):
    resources_by_type = {
        organisation_type: OrganisationResources(client, session, organisation_type)
        for organisation_type in {operation.organisation_type for operation in PANEL_OPERATIONS}
    }

    statuses = {}
    for operation in PANEL_OPERATIONS:
        path = resources_by_type[operation.organisation_type].build_path(operation.path_template)
        statuses[operation.name] = client.request(operation.method, path).status_code

    assert statuses == dict.fromkeys(statuses, 401)


@pytest.mark.parametrize("operation", RESTRICTED_OPERATIONS, ids=str)
def test_volunteer_and_other_organisation_are_refused(
    session, operation, resources, other_resources, fetch_status
):
    path = resources.build_path(operation.path_template)

    assert fetch_status(path, get_auth_headers(session, create_user(session))) in REFUSAL_STATUSES
    assert fetch_status(path, other_resources.owner_headers) in REFUSAL_STATUSES
    # The permitted caller proves that the refusals are not caused by a wrong id.
    permitted_headers = resources.build_permitted_headers(operation.path_template)
    assert fetch_status(path, permitted_headers) not in {401, *REFUSAL_STATUSES}


@pytest.mark.parametrize("operation", NESTED_OPERATIONS, ids=str)
def test_foreign_row_is_refused_below_own_parent(
    operation, resources, other_resources, fetch_status
):
    parent_template, brace, child_template = operation.path_template.partition("}")
    path = resources.build_path(parent_template + brace) + other_resources.build_path(
        child_template
    )

    status = fetch_status(path, resources.owner_headers)

    assert status != 422, f"Add a body for {operation.name!r} to VALID_BODIES"
    assert status in REFUSAL_STATUSES


@pytest.mark.parametrize("operation", list_operations(r"^/admin/"), ids=str)
def test_owner_cannot_administer_own_organisation(operation, resources, fetch_status):
    path = resources.build_path(operation.path_template)

    assert fetch_status(path, resources.owner_headers) == 403
