from io import BytesIO

import docx
from docx.enum.table import WD_TABLE_DIRECTION

from tests.proposals.factories import build_row, complete_proposal, create_proposal


def export_docx(editor):
    response = editor.send_request("GET", "/document.docx").raise_for_status()
    return docx.Document(BytesIO(response.content))


def export_complete_docx(ngo, language):
    editor = create_proposal(ngo, language=language)
    complete_proposal(editor)
    return export_docx(editor)


def test_turkish_docx_has_turkish_headings_and_amounts(ngo):
    document = export_complete_docx(ngo, "tr")

    headings = [item.text for item in document.paragraphs if item.style.name == "Heading 1"]
    total_cells = [cell.text for cell in document.tables[-2].rows[-1].cells]
    assert (headings[0], headings[-2:]) == ("1. Özet", ["7. Bütçe", "Kaynaklar"])
    assert total_cells == ["Toplam maliyet", "", "", "1.000,00"]


def test_arabic_docx_is_right_to_left(ngo):
    document = export_complete_docx(ngo, "ar")

    assert {table.table_direction for table in document.tables} == {WD_TABLE_DIRECTION.RTL}
    assert document.styles["Normal"].element.xpath("w:pPr/w:bidi/@w:val") == ["1"]


def test_every_referenced_style_is_defined(ngo):
    document = export_complete_docx(ngo, "en")

    referenced_ids = {
        *document.element.xpath("(//w:pStyle | //w:tblStyle)/@w:val"),
        *document.styles.element.xpath("(//w:basedOn | //w:next | //w:link)/@w:val"),
    }
    assert referenced_ids <= {style.style_id for style in document.styles}


def test_markup_in_user_text_stays_text(editor):
    text = "</w:t> & <b>{{date}}</b>"
    editor.save_changes(summary=text)

    assert export_docx(editor).paragraphs[-1].text == text


def test_only_used_sources_are_listed_in_order_of_appearance(editor):
    for metric in ("hours", "attendance", "volunteers"):
        editor.cite_own_figure(metric)
    editor.save_changes(need="People [3], hours [1] and annex [9].")

    need, sources = editor.fetch_json("/document")["sections"]

    assert need["paragraphs"] == ["People [1], hours [2] and annex [9]."]
    assert [text.partition(" (")[0] for text in sources["paragraphs"]] == [
        "[1] 0 volunteers",
        "[2] 0 volunteer hours",
    ]


def test_timeline_of_a_long_project_groups_months(editor):
    activities = [
        build_row("Survey", startMonth=4, monthCount=2),
        build_row(startMonth=24, monthCount=1),
    ]
    editor.save_changes(activities=activities)

    [section] = editor.fetch_json("/document")["sections"]

    assert section["tables"][0]["rows"][0] == ["Survey (4–5)", "", "•", "•", *[""] * 9]
