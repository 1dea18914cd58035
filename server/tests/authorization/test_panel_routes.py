import pytest
from sqlalchemy import func, select

from damla.core.database import Base
from tests.accounts.factories import create_user, get_auth_headers
from tests.authorization.operations import list_operations
from tests.authorization.resources import OrganisationResources, create_resources_by_type
from tests.data_library.factories import ITEM_FIELDS
from tests.funding.factories import GRANT_BODY

REFUSAL_STATUSES = {403, 404}

# These name no organisation's row, so any signed-in user may call them.
CALLER_SCOPED_OPERATIONS = {
    "list_managed_organisations",
    "list_received_invitations",
    "register_organisation",
}

# For operations that validate their body before they look up the row that the path names.
VALID_BODIES = {
    "track_grant": {"status": "saved"},
    "update_library_item": ITEM_FIELDS,
    "update_private_grant": GRANT_BODY,
    "update_member": {"role": "owner"},
    "update_product": {"name": "Tent", "price": "100"},
}

PANEL_OPERATIONS = list_operations(r"^/(manage|admin)/")
RESTRICTED_OPERATIONS = [
    operation for operation in PANEL_OPERATIONS if operation.name not in CALLER_SCOPED_OPERATIONS
]


def fetch_status(client, operation, path, headers):
    body = VALID_BODIES.get(operation.name)
    return client.request(operation.method, path, headers=headers, json=body).status_code


def count_rows(session):
    counts = [select(func.count()).select_from(table) for table in Base.metadata.sorted_tables]
    return sum(session.execute(select(*(count.scalar_subquery() for count in counts))).one())


@pytest.fixture
def find_unexpected_statuses(client, session):
    resources_by_type = create_resources_by_type(client, session)

    def find_unexpected_statuses(operations, get_headers, expected_statuses=REFUSAL_STATUSES):
        statuses = {}
        for operation in operations:
            resources = resources_by_type[operation.organisation_type]
            path = resources.build_path(operation.path_template)
            statuses[operation.name] = fetch_status(client, operation, path, get_headers(resources))
        return {
            name: status for name, status in statuses.items() if status not in expected_statuses
        }

    return find_unexpected_statuses


def test_anonymous_user_is_refused(find_unexpected_statuses):
    assert find_unexpected_statuses(PANEL_OPERATIONS, lambda _resources: {}, {401}) == {}


def test_volunteer_is_refused(session, find_unexpected_statuses):
    headers = get_auth_headers(session, create_user(session))

    assert find_unexpected_statuses(RESTRICTED_OPERATIONS, lambda _resources: headers) == {}


def test_other_organisation_is_refused(client, session, find_unexpected_statuses):
    other_resources_by_type = create_resources_by_type(client, session)

    def get_other_owner_headers(resources):
        return other_resources_by_type[resources.organisation.type].owner_headers

    assert find_unexpected_statuses(RESTRICTED_OPERATIONS, get_other_owner_headers) == {}


def test_owner_cannot_administer_own_organisation(find_unexpected_statuses):
    operations = list_operations(r"^/admin/")

    assert find_unexpected_statuses(operations, lambda resources: resources.owner_headers) == {}


def test_permitted_caller_is_not_refused(client, session):
    """Proves that the refusals in the other tests are not caused by wrong ids."""
    for operation in RESTRICTED_OPERATIONS:
        resources = OrganisationResources(client, session, operation.organisation_type)
        path = resources.build_path(operation.path_template)
        headers = resources.build_permitted_headers(operation.path_template)

        status = fetch_status(client, operation, path, headers)

        assert status not in {401, *REFUSAL_STATUSES}, operation.name


def test_foreign_row_is_unreachable_below_own_parent(client, session):
    own_resources_by_type = create_resources_by_type(client, session)
    other_resources_by_type = create_resources_by_type(client, session)
    for operation in list_operations(r"^/manage/.*\{.*\{"):
        own_resources = own_resources_by_type[operation.organisation_type]
        other_resources = other_resources_by_type[operation.organisation_type]
        parent, brace, child = operation.path_template.partition("}")
        path = own_resources.build_path(parent + brace) + other_resources.build_path(child)
        row_count = count_rows(session)

        status = fetch_status(client, operation, path, own_resources.owner_headers)

        assert status != 422, f"Add a body for {operation.name!r} to VALID_BODIES"
        # An idempotent DELETE answers 204 for a row that it does not find.
        assert status in REFUSAL_STATUSES or operation.method == "delete", operation.name
        assert count_rows(session) == row_count, operation.name
