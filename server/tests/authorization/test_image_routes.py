import pytest

from damla.core.uploads import MAX_UPLOAD_BYTES
from tests.authorization.operations import list_operations
from tests.authorization.resources import OrganisationResources
from tests.responses import get_error, get_field_errors

pytestmark = pytest.mark.parametrize(
    "operation",
    [operation for operation in list_operations(r"/(logo|cover)$") if operation.method == "put"],
    ids=str,
)


@pytest.fixture
def upload_file(client, session, operation):
    resources = OrganisationResources(client, session, operation.organisation_type)

    def upload_file(content):
        files = {"file": ("photo.png", content, "image/png")}
        path = resources.build_path(operation.path_template)
        return client.put(path, files=files, headers=resources.owner_headers)

    return upload_file


def test_file_of_wrong_type_is_refused(upload_file):
    assert get_field_errors(upload_file(b"%PDF-1.7")) == {"file": "invalid"}


def test_oversized_file_is_refused(upload_file):
    assert get_error(upload_file(bytes(MAX_UPLOAD_BYTES + 1))) == (413, "payload_too_large")
