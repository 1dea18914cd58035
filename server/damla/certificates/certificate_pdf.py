from functools import partial

from damla.certificates.codes import build_verify_url, format_verify_code
from damla.certificates.models import Certificate
from damla.certificates.ornaments import draw_frame, draw_seal
from damla.core import colors
from damla.core.formatting import format_calendar_date, format_date_range
from damla.core.languages import Language
from damla.core.pdf.document import A4_LANDSCAPE, PdfDocument, TextStyle
from damla.core.pdf.elements import Box
from damla.core.pdf.graphics import draw_logo, draw_qr_code, draw_wordmark
from damla.core.settings import Settings
from damla.core.translations import translate

HEADING_STYLE = TextStyle(23, colors.BRAND_TEXT, align="center")
HOLDER_STYLE = TextStyle(46, colors.BRAND_DARK, is_bold=True, align="center")
BODY_STYLE = TextStyle(14, colors.SECONDARY_TEXT, align="center")
TITLE_STYLE = TextStyle(22, is_bold=True, align="center")
ISSUER_LABEL_STYLE = TextStyle(9, colors.CAPTION)
ISSUER_STYLE = TextStyle(14, is_bold=True)
CODE_LABEL_STYLE = TextStyle(9, colors.CAPTION, align="end")
CODE_STYLE = TextStyle(14, is_bold=True, align="end")


def render_certificate(certificate: Certificate, language: Language, settings: Settings) -> bytes:
    heading = translate(language, "certificates:heading")
    document = PdfDocument(f"{certificate.holder_name} · {heading}", language, A4_LANDSCAPE)
    document.add_page()
    draw_frame(document)
    draw_logo(document, Box(130.5, 25, 12, 12))
    draw_wordmark(document, Box(143.5, 26, 30, 11), 18, colors.TEXT)
    document.draw_text(heading, _center_box(45, 170, 14), HEADING_STYLE)
    _draw_statement(document, certificate)
    _draw_issuer(document, certificate)
    draw_seal(document, (A4_LANDSCAPE.width / 2, 165))
    _draw_verification(document, certificate, settings)
    return document.to_bytes()


def _center_box(y: float, width: float, height: float) -> Box:
    return Box((A4_LANDSCAPE.width - width) / 2, y, width, height)


def _draw_statement(document: PdfDocument, certificate: Certificate) -> None:
    language = document.language
    contribution = translate(language, "certificates:contribution", count=certificate.hours)
    dates = format_date_range(
        certificate.start_at, certificate.end_at, certificate.time_zone, language
    )
    document.draw_text(certificate.holder_name, _center_box(64, 236, 29), HOLDER_STYLE)
    document.fill_box(_center_box(95, 70, 0.5), colors.GOLD)
    document.draw_text(contribution, _center_box(102, 220, 9), BODY_STYLE)
    document.draw_text(certificate.title, _center_box(111, 220, 18), TITLE_STYLE)
    document.draw_text(dates, _center_box(129, 220, 9), BODY_STYLE)


def _draw_issuer(document: PdfDocument, certificate: Certificate) -> None:
    t = partial(translate, document.language)
    date = format_calendar_date(certificate.issued_at, certificate.time_zone, document.language)
    document.draw_text(t("certificates:issuedBy"), Box(26, 159, 92, 6), ISSUER_LABEL_STYLE)
    document.draw_text(certificate.issuer_name, Box(26, 165, 92, 12), ISSUER_STYLE)
    document.draw_text(date, Box(26, 177, 92, 6), ISSUER_LABEL_STYLE)


def _draw_verification(document: PdfDocument, certificate: Certificate, settings: Settings) -> None:
    t = partial(translate, document.language)
    verify_url = build_verify_url(settings, certificate.verify_code)
    code = format_verify_code(certificate.verify_code)
    document.draw_text(t("certificates:verifyCode"), Box(176, 159, 65, 6), CODE_LABEL_STYLE)
    document.draw_text(code, Box(176, 165, 65, 12), CODE_STYLE)
    document.draw_text(f"{settings.public_url}/verify", Box(176, 177, 65, 6), CODE_LABEL_STYLE)
    draw_qr_code(document, Box(247, 159, 24, 24), verify_url)
    document.link_box(Box(176, 159, 95, 24), verify_url)
