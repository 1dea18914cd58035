import pytest

from tests.accounts.factories import create_user
from tests.certificates.factories import create_certificate
from tests.organisations.factories import create_member_headers, create_organisation


@pytest.mark.parametrize("search_text", ["cagri isik", "LIBRARY", "8h3kq-7mx2d"])
def test_issuer_finds_certificate_by_holder_title_or_code(client, session, search_text):
    organisation = create_organisation(session)
    holder = create_user(session, display_name="Çağrı Işık")
    certificate = create_certificate(
        session, holder, organisation=organisation, title="Library day"
    )
    certificate.verify_code = "8H3KQ7MX2D"
    create_certificate(session, organisation=organisation)
    create_certificate(session, holder, title="Library day")

    response = client.get(
        f"/manage/organisations/{organisation.id}/certificates",
        params={"q": search_text},
        headers=create_member_headers(session, organisation),
    )

    assert [item["id"] for item in response.json()["items"]] == [str(certificate.id)]
