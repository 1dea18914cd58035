import re

import pytest
from sqlalchemy import select

from damla.accounts.models import User
from damla.accounts.sign_in_requests import MAX_ATTEMPTS_PER_CODE, MAX_MAILS_PER_HOUR
from tests.accounts.factories import create_user

EMAIL = "deniz@example.org"


@pytest.fixture
def user(session):
    return create_user(session, email=EMAIL)


def submit_address(browser, email=EMAIL):
    return browser.post("/delete-account", data={"email": email})


def request_code(browser, gateways, email=EMAIL):
    submit_address(browser, email)
    return re.search(r"^[0-9]{6}$", gateways.mail.messages[-1].text, re.MULTILINE)[0]


def submit_code(browser, code, **overrides):
    fields = {"email": EMAIL, "code": code, "confirmation": "on"}
    return browser.post("/delete-account/confirm", data=fields | overrides)


def list_emails(session):
    return session.scalars(select(User.email)).all()


def test_code_and_confirmation_delete_the_account(browser, session, gateways, user):
    response = submit_code(browser, request_code(browser, gateways, " Deniz@Example.org "))

    assert "Your account was deleted" in response.text
    assert list_emails(session) == []


def test_suspended_user_can_delete_the_account(browser, session, gateways, clock, user):
    user.suspended_at = clock.get_now()

    submit_code(browser, request_code(browser, gateways))

    assert list_emails(session) == []


def test_mail_names_its_purpose_and_has_no_sign_in_link(browser, gateways):
    submit_address(browser)

    [message] = gateways.mail.messages
    assert "delete" in message.subject
    assert "#token=" not in message.text


def test_nothing_is_deleted_without_confirmation(browser, session, gateways, user):
    response = submit_code(browser, request_code(browser, gateways), confirmation="")

    assert "Tick the box" in response.text
    assert list_emails(session) == [EMAIL]


def test_code_of_another_address_deletes_nothing(browser, session, gateways, user):
    submit_code(browser, request_code(browser, gateways, "other@example.org"))

    assert list_emails(session) == [EMAIL]


def test_code_stops_working_after_too_many_attempts(browser, session, gateways, user):
    code = request_code(browser, gateways)
    wrong_code = "111111" if code == "000000" else "000000"
    for _ in range(MAX_ATTEMPTS_PER_CODE):
        assert "That code isn’t right" in submit_code(browser, wrong_code).text

    assert "no longer works" in submit_code(browser, code).text
    assert list_emails(session) == [EMAIL]


def test_form_does_not_reveal_whether_the_account_exists(browser, session):
    html_without_account = submit_address(browser).text
    create_user(session, email=EMAIL)

    assert submit_address(browser).text == html_without_account


def test_owner_of_an_address_without_account_is_told_so(browser, session, gateways):
    response = submit_code(browser, request_code(browser, gateways))

    assert "No account has this address" in response.text
    assert list_emails(session) == []


def test_invalid_address_is_returned_as_text_with_an_error(browser):
    html = submit_address(browser, '"><b>deniz').text

    assert 'value="&#34;&gt;&lt;b&gt;deniz"' in html
    assert "Enter an address like" in html


def test_mails_per_address_are_limited(browser, gateways):
    responses = [submit_address(browser) for _ in range(MAX_MAILS_PER_HOUR + 1)]

    assert "too many attempts" in responses[-1].text
    assert len(gateways.mail.messages) == MAX_MAILS_PER_HOUR
