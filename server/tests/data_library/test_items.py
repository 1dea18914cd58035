from uuid import uuid4

import pytest

from damla.data_library import items
from tests.data_library.factories import FILE_CONTENT, ITEM_FIELDS, send_link, upload_file
from tests.giving.factories import create_ngo
from tests.responses import get_error, get_field_errors

MEGABYTE = 1024 * 1024


@pytest.fixture
def other_ngo(client, session):
    return create_ngo(client, session)


def download_file(manager, item):
    return manager.send_request("GET", f"/library/{item['id']}/file")


def test_upload_keeps_its_metadata(ngo):
    metadata = {"year": 2026, "licence": "CC BY 4.0", "tags": ["litter", "shore"]}

    upload_file(ngo, "../Sayım.CSV", **metadata).raise_for_status()

    [item] = ngo.list_items("/library")
    assert item.items() >= (metadata | {"fileName": "Sayım.CSV"}).items()


def test_file_is_downloaded_as_an_attachment(ngo):
    response = download_file(ngo, upload_file(ngo).json())

    assert response.content == FILE_CONTENT
    assert response.headers["content-type"] == "application/octet-stream"
    assert response.headers["content-disposition"].startswith("attachment")


def test_upload_is_private_by_default(ngo, other_ngo):
    item = upload_file(ngo).json()

    assert other_ngo.list_items("/library", scope="shared") == []
    assert download_file(other_ngo, item).status_code == 404


def test_shared_file_is_readable_but_not_deletable_by_others(ngo, other_ngo):
    upload_file(ngo, isShared=True).raise_for_status()

    [item] = other_ngo.list_items("/library", scope="shared")

    assert download_file(other_ngo, item).content == FILE_CONTENT
    assert other_ngo.send_request("DELETE", f"/library/{item['id']}").status_code == 404


def test_unsharing_makes_the_file_private_again(ngo, other_ngo):
    item = upload_file(ngo, isShared=True).json()

    ngo.send_request("PUT", f"/library/{item['id']}", json=ITEM_FIELDS).raise_for_status()

    assert download_file(other_ngo, item).status_code == 404


def test_unverified_organisation_shares_nothing(ngo, other_ngo):
    send_link(ngo, isShared=True).raise_for_status()

    ngo.organisation.verified = False

    assert other_ngo.list_items("/library", scope="shared") == []
    assert get_error(send_link(ngo, isShared=True)) == (403, "sharing_requires_verification")


def test_file_of_exactly_20_megabytes_is_accepted(ngo):
    assert upload_file(ngo, content=bytes(20 * MEGABYTE)).status_code == 201


@pytest.mark.parametrize("excess_bytes", [1, MEGABYTE])
def test_file_over_20_megabytes_is_refused_before_it_is_stored(gateways, ngo, excess_bytes):
    response = upload_file(ngo, content=bytes(20 * MEGABYTE + excess_bytes))

    assert get_error(response) == (413, "payload_too_large")
    assert (gateways.storage.files, ngo.list_items("/library")) == ({}, [])


@pytest.mark.parametrize(("file_name", "content"), [("page.html", b"<p>"), ("empty.pdf", b"")])
def test_unsupported_file_is_refused(ngo, file_name, content):
    assert get_field_errors(upload_file(ngo, file_name, content)) == {"file": "invalid"}


def test_upload_beyond_the_quota_is_refused(monkeypatch, ngo):
    monkeypatch.setattr(items, "MAX_BYTES_PER_ORGANISATION", len(FILE_CONTENT))
    upload_file(ngo).raise_for_status()

    assert get_error(upload_file(ngo)) == (409, "library_quota_exceeded")


@pytest.mark.parametrize(("verified", "expected_status"), [(False, 409), (True, 201)])
def test_smaller_quota_applies_until_verification(
    monkeypatch, session, ngo, verified, expected_status
):
    monkeypatch.setattr(items, "MAX_BYTES_UNTIL_VERIFIED", len(FILE_CONTENT))
    ngo.organisation.verified = verified
    session.commit()
    upload_file(ngo).raise_for_status()

    assert upload_file(ngo).status_code == expected_status


def test_retried_upload_stores_one_file(gateways, ngo):
    item_id = str(uuid4())
    for _ in range(2):
        upload_file(ngo, id=item_id).raise_for_status()

    assert len(gateways.storage.files) == 1


def test_retry_with_another_file_is_not_reported_as_saved(ngo):
    item_id = upload_file(ngo, "draft.csv").json()["id"]

    assert get_error(upload_file(ngo, "final.csv", id=item_id)) == (409, "already_created")


@pytest.mark.parametrize(
    ("url", "expected"),
    [("https://example.org", (201, None)), ("https://example.org/new", (409, "already_created"))],
)
def test_retried_link_succeeds_only_with_the_same_url(ngo, url, expected):
    item_id = send_link(ngo, url="https://example.org").json()["id"]

    assert get_error(send_link(ngo, id=item_id, url=url)) == expected


def test_deleting_an_item_deletes_its_file(gateways, ngo):
    item = upload_file(ngo).json()

    ngo.send_request("DELETE", f"/library/{item['id']}").raise_for_status()

    assert gateways.storage.files == {}


def test_search_covers_tags(ngo):
    send_link(ngo, title="Tagged", tags=["Eğitim"]).raise_for_status()
    send_link(ngo).raise_for_status()

    assert ngo.list_values("/library", "title", q="egitim") == ["Tagged"]


def test_link_must_be_a_web_address(ngo):
    assert get_field_errors(send_link(ngo, url="javascript:alert(1)")) == {"url": "invalid"}
