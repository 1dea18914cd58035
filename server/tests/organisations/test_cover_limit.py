import pytest

from damla.opportunities.service import COVERS_UNTIL_VERIFIED
from tests.events.factories import create_event
from tests.listings.factories import create_listing
from tests.organisations.factories import create_member_headers, create_organisation
from tests.uploads import build_image_files


@pytest.mark.parametrize(("verified", "expected_status"), [(False, 429), (True, 200)])
@pytest.mark.parametrize(
    ("collection", "create_opportunity"), [("listings", create_listing), ("events", create_event)]
)
def test_cover_uploads_are_limited_until_verification(
    client, session, collection, create_opportunity, verified, expected_status
):
    organisation = create_organisation(session, verified=verified)
    path = f"/manage/{collection}/{create_opportunity(session, organisation).id}/cover"
    headers = create_member_headers(session, organisation)
    for _ in range(COVERS_UNTIL_VERIFIED.max_count):
        client.put(path, files=build_image_files(), headers=headers).raise_for_status()

    response = client.put(path, files=build_image_files(), headers=headers)

    assert response.status_code == expected_status
