"""Jinja2 rendering of damla/templates, for mail and the website."""

from collections.abc import Sequence
from dataclasses import dataclass
from functools import partial

from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

from damla.core import colors
from damla.core.formatting import format_calendar_date, format_date_range, format_time_of_day
from damla.core.languages import Language
from damla.core.translations import translate
from damla.gateways.mail import MailMessage

_environment = Environment(
    loader=PackageLoader("damla"),
    autoescape=select_autoescape(disabled_extensions=["txt"], default=True),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)


@dataclass(frozen=True)
class MailAction:
    label: str
    url: str


@dataclass(frozen=True)
class MailCode:
    label: str
    value: str


@dataclass(frozen=True)
class MailLocation:
    name: str
    address: str


@dataclass(frozen=True)
class MailContent:
    """Translated plain text for each part of the mail layout, in display order."""

    subject: str
    heading: str
    paragraphs: Sequence[str]
    location: MailLocation | None = None
    action: MailAction | None = None
    code: MailCode | None = None
    footnote: str | None = None
    footnote_link: MailAction | None = None
    accent_color: str = colors.BRAND


def render_template(name: str, language: Language, /, **context: object) -> str:
    """Render the template `name`, with `t` and the date formatters bound to `language`."""
    return _environment.get_template(name).render(
        language=language,
        direction="rtl" if language.is_right_to_left else "ltr",
        t=partial(translate, language),
        format_calendar_date=partial(format_calendar_date, language=language),
        format_date_range=partial(format_date_range, language=language),
        format_time_of_day=partial(format_time_of_day, language=language),
        **context,
    )


def render_mail(recipient: str, language: Language, content: MailContent) -> MailMessage:
    return MailMessage(
        to=recipient,
        # A subject can quote user text, and a header value must be a single line.
        subject=" ".join(content.subject.split()),
        text=render_template("mail/message.txt", language, content=content),
        html=render_template("mail/message.html", language, content=content),
    )
