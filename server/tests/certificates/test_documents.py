import logging
from decimal import Decimal
from io import BytesIO

import pytest
from fontTools.ttLib import TTFont
from pypdf import PdfReader

from damla.accounts.schemas import MAX_DISPLAY_NAME_LENGTH
from damla.certificates.certificate_pdf import render_certificate
from damla.certificates.record_pdf import FIRST_PAGE_ROW_COUNT, render_volunteer_record
from damla.core.languages import Language
from damla.core.pdf.fonts import Font
from damla.opportunities.schemas import MAX_TITLE_LENGTH
from tests.accounts.factories import create_user
from tests.certificates.documents import extract_text, find_overlapping_words, list_link_urls
from tests.certificates.factories import ISSUED_AT, create_certificate


@pytest.fixture
def render_for_holder(session, settings):
    def render_pdf(holder_name):
        certificate = create_certificate(session, create_user(session, display_name=holder_name))
        return render_certificate(certificate, Language.EN, settings)

    return render_pdf


def get_outline(font, glyph_name):
    return tuple(font["glyf"][glyph_name].getCoordinates(font["glyf"])[0])


def list_embedded_outlines(pdf):
    for resource in PdfReader(BytesIO(pdf)).pages[0]["/Resources"]["/Font"].values():
        font_file = resource["/DescendantFonts"][0]["/FontDescriptor"]["/FontFile2"]
        font = TTFont(BytesIO(font_file.get_data()))
        yield from (get_outline(font, glyph_name) for glyph_name in font.getGlyphOrder())


@pytest.mark.parametrize(
    "name", ["متطوع تجريبي", "Əə Őű Ɗɗ Ƙƙ Жж پژگ", "Çağrı Işık", "Íñigo Weiß Cœur", "{nb} **A**"]
)
def test_name_is_printed_in_order_without_missing_glyphs(render_for_holder, caplog, name):
    pdf = render_for_holder(name)

    assert name in " ".join(extract_text(pdf, "-layout").split())
    # fpdf2 logs a warning for each font that lacks a glyph.
    assert [record for record in caplog.records if record.levelno >= logging.WARNING] == []


def test_arabic_letters_are_joined(render_for_holder):
    font = TTFont(Font("Vazirmatn", is_bold=True).path)
    initial_form, isolated_form = (
        get_outline(font, font.getBestCmap()[ord(letter)])
        for letter in "\N{ARABIC LETTER MEEM INITIAL FORM}\N{ARABIC LETTER MEEM}"
    )

    outlines = set(list_embedded_outlines(render_for_holder("متطوع تجريبي")))

    assert initial_form in outlines
    assert isolated_form not in outlines


def test_emoji_is_dropped_and_unsupported_letter_is_replaced(render_for_holder):
    assert "Deniz ? Yıldız" in extract_text(render_for_holder("Deniz 🌊 海 Yıldız"))


@pytest.mark.parametrize("language", Language)
@pytest.mark.parametrize("word", ["W", "Wolfeschlegel "])
def test_longest_texts_are_complete_and_do_not_overlap(session, settings, language, word):
    name, title = (
        (word * length)[:length] for length in (MAX_DISPLAY_NAME_LENGTH, MAX_TITLE_LENGTH)
    )
    user = create_user(session, display_name=name)
    certificate = create_certificate(session, user, title=title, issuer_name=title)

    for pdf in (
        render_certificate(certificate, language, settings),
        render_volunteer_record(user, [certificate], language, settings, ISSUED_AT),
    ):
        assert extract_text(pdf).count("W") >= (name + title + title).count("W")
        assert find_overlapping_words(pdf) == []


def test_certificate_links_to_its_verification_page(session, settings):
    certificate = create_certificate(session)

    pdf = render_certificate(certificate, Language.EN, settings)

    assert list_link_urls(pdf) == [f"https://damla.example/verify/{certificate.verify_code}"]


def test_record_without_certificates_has_explanation_instead_of_table(session, settings):
    pdf = render_volunteer_record(create_user(session), [], Language.EN, settings, ISSUED_AT)

    lines = extract_text(pdf).splitlines()
    assert "No certificates yet" in lines
    assert [line for line in lines if "code" in line.lower()] == []


def test_record_continues_on_another_page_and_totals_all_hours(session, settings):
    user = create_user(session)
    certificates = [
        create_certificate(session, user, hours=Decimal("2.5"))
        for _ in range(FIRST_PAGE_ROW_COUNT + 1)
    ]

    pdf = render_volunteer_record(user, certificates, Language.EN, settings, ISSUED_AT)

    assert len(list_link_urls(pdf)) == len(certificates)
    assert {"27.5", "Page 2 of 2"} <= set(extract_text(pdf).splitlines())
