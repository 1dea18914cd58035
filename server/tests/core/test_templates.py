from dataclasses import replace

import pytest

from damla.core.languages import Language
from damla.core.templates import MailAction, MailCode, MailContent, MailLocation, render_mail

RECIPIENT = "deniz@example.org"
CONTENT = MailContent(
    subject="Subject",
    heading="Heading",
    paragraphs=["Fish & <b>chips</b>"],
    action=MailAction("Open", "https://damla.example/sign-in#token=abc"),
    code=MailCode("Your code", "123456"),
    footnote="Footnote",
)


@pytest.mark.parametrize("expected", ["Heading", CONTENT.action.url, "123456", "Footnote"])
def test_both_bodies_contain_each_part(expected):
    mail = render_mail(RECIPIENT, Language.EN, CONTENT)

    assert expected in mail.text
    assert expected in mail.html


def test_html_body_escapes_markup():
    assert (
        "Fish &amp; &lt;b&gt;chips&lt;/b&gt;" in render_mail(RECIPIENT, Language.EN, CONTENT).html
    )


def test_text_body_is_not_escaped():
    assert "Fish & <b>chips</b>" in render_mail(RECIPIENT, Language.EN, CONTENT).text


def test_mail_without_action_has_no_link():
    assert "href" not in render_mail(RECIPIENT, Language.EN, replace(CONTENT, action=None)).html


def test_arabic_mail_is_right_to_left():
    assert '<html lang="ar" dir="rtl">' in render_mail(RECIPIENT, Language.AR, CONTENT).html


def test_address_keeps_its_own_direction_in_an_arabic_mail():
    content = replace(CONTENT, location=MailLocation("Moda Hospital", "14 Rıhtım Cd."))

    assert 'dir="auto">14 Rıhtım Cd.<' in render_mail(RECIPIENT, Language.AR, content).html


def test_subject_is_a_single_line():
    assert (
        render_mail(RECIPIENT, Language.EN, replace(CONTENT, subject="One\r\nTwo")).subject
        == "One Two"
    )
