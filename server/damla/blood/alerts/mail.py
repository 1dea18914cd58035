from dataclasses import replace
from functools import partial
from uuid import UUID

from damla.blood.alerts.unsubscribe import build_unsubscribe_url
from damla.blood.formatting import format_blood_type
from damla.blood.models import BloodRequest
from damla.core import colors
from damla.core.formatting import format_calendar_date, format_time_of_day
from damla.core.languages import Language
from damla.core.settings import Settings
from damla.core.share_urls import build_share_url
from damla.core.templates import MailAction, MailContent, MailLocation, render_mail
from damla.core.translations import translate
from damla.gateways.mail import MailMessage


def build_alert_mail(
    request: BloodRequest, user_id: UUID, email: str, language: Language, settings: Settings
) -> MailMessage:
    t = partial(translate, language)
    city = request.city
    share_url = build_share_url(settings, "blood-request", request.id)
    unsubscribe_url = build_unsubscribe_url(user_id, language, settings)
    heading = t(
        "alerts:mail.heading",
        bloodType=format_blood_type(request.blood_type, language),
        city=city.get_name(language),
    )
    content = MailContent(
        subject=heading,
        heading=heading,
        paragraphs=[
            t(
                "alerts:mail.deadline",
                count=request.units,
                date=format_calendar_date(request.needed_by, city.time_zone, language),
                time=format_time_of_day(request.needed_by, city.time_zone, language),
            ),
            t("alerts:mail.match"),
        ],
        location=MailLocation(request.hospital_name, request.address),
        action=MailAction(t("alerts:mail.action"), share_url),
        footnote=t("alerts:mail.footnote"),
        footnote_link=MailAction(t("alerts:mail.unsubscribe"), unsubscribe_url),
        accent_color=colors.BLOOD,
    )
    # RFC 8058: a mail client unsubscribes with one POST request.
    headers = {
        "List-Unsubscribe": f"<{unsubscribe_url}>",
        "List-Unsubscribe-Post": "List-Unsubscribe=One-Click",
    }
    return replace(render_mail(email, language, content), headers=headers)
