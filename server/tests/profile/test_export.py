from tests.profile.used_account import (
    APPLE_REFRESH_TOKEN,
    EMAIL,
    FREE_TEXT,
    NAME,
    PHONE,
    create_used_account,
)


def test_export_holds_the_data_of_every_domain(client, session):
    response = create_used_account(client, session).send_request("GET", "/me/export")

    assert [name for name, section in response.json().items() if not section] == []
    assert all(value in response.text for value in (NAME, EMAIL, PHONE, FREE_TEXT))
    assert APPLE_REFRESH_TOKEN not in response.text


def test_export_holds_no_data_of_other_users(client, session):
    organiser = create_used_account(client, session).organiser

    export = organiser.send_request("GET", "/me/export").raise_for_status().text

    assert [value for value in (NAME, EMAIL, PHONE, FREE_TEXT) if value in export] == []
