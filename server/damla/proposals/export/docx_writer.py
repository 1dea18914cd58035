import re
from io import BytesIO

from docx.document import Document
from docx.enum.table import WD_TABLE_ALIGNMENT, WD_TABLE_DIRECTION
from docx.enum.text import WD_ALIGN_PARAGRAPH
from docx.shared import Mm
from docx.table import Table, _Cell
from docx.text.paragraph import Paragraph

from damla.core import colors
from damla.core.languages import Language
from damla.proposals.content import replace_unstorable_characters
from damla.proposals.export.docx_styles import (
    TABLE_STYLE_NAME,
    create_element,
    create_shading,
    create_styled_document,
)
from damla.proposals.export.schemas import DocumentTable, ProposalDocument

PAGE_WIDTH_MM = 210
PAGE_HEIGHT_MM = 297
MARGIN_MM = 22
FACT_WIDTHS_PCT = [28.0, 72.0]
# A table of up to this many rows moves to the next page instead of splitting.
MAX_UNSPLIT_ROW_COUNT = 8

# In a right-to-left paragraph, Word reads RIGHT as the end.
ALIGNMENTS = {"center": WD_ALIGN_PARAGRAPH.CENTER, "end": WD_ALIGN_PARAGRAPH.RIGHT}
# From a Latin or Cyrillic letter to the last letter or digit before any Arabic or bracket.
LEFT_TO_RIGHT_SPAN_PATTERN = re.compile(
    r"([A-Za-z\u00c0-\u052f](?:[^\u0600-\u06ff()\[\]]*[0-9A-Za-z\u00c0-\u052f])?)"
)


def render_docx(proposal: ProposalDocument) -> bytes:
    language = proposal.language
    document = create_styled_document(language)
    _set_up_pages(document, proposal)
    _write_text(document.add_paragraph(style="Subtitle"), proposal.subtitle, language)
    _write_text(document.add_paragraph(style="Title"), proposal.title, language)
    _write_facts(document, proposal)
    for section in proposal.sections:
        _write_text(document.add_paragraph(style="Heading 1"), section.heading, language)
        for text in section.paragraphs:
            _write_text(document.add_paragraph(), text, language)
        for index, table in enumerate(section.tables):
            if index > 0:
                # Word joins tables that have no paragraph between them.
                document.add_paragraph()
            _write_table(document, table, language)
    output = BytesIO()
    document.save(output)
    return output.getvalue()


def _set_up_pages(document: Document, proposal: ProposalDocument) -> None:
    properties = document.core_properties
    properties.title = proposal.title
    properties.author = replace_unstorable_characters(proposal.applicant_name)
    properties.language = proposal.language.value
    properties.comments = ""
    section = document.sections[0]
    section.page_width, section.page_height = Mm(PAGE_WIDTH_MM), Mm(PAGE_HEIGHT_MM)
    section.left_margin = section.right_margin = Mm(MARGIN_MM)
    section.top_margin = section.bottom_margin = Mm(MARGIN_MM)
    footer = section.footer.paragraphs[0]
    footer.alignment = ALIGNMENTS["center"]
    _write_text(footer, f"{proposal.applicant_name} · ", proposal.language)
    footer._p.append(create_element("fldSimple", 'w:instr="PAGE"', "<w:r><w:t>1</w:t></w:r>"))


def _write_text(paragraph: Paragraph, text: str, language: Language) -> None:
    text = replace_unstorable_characters(text)
    if not language.is_right_to_left:
        paragraph.add_run(text)
        return
    # Word takes the direction from each run. The captured spans are at the odd indexes.
    for index, span in enumerate(LEFT_TO_RIGHT_SPAN_PATTERN.split(text)):
        if span:
            paragraph.add_run(span).font.rtl = index % 2 == 0


def _add_table(
    document: Document, row_count: int, widths_pct: list[float], language: Language
) -> Table:
    table: Table = document.add_table(row_count, len(widths_pct), TABLE_STYLE_NAME)
    table.autofit = False
    table.alignment = WD_TABLE_ALIGNMENT.CENTER
    if language.is_right_to_left:
        table.table_direction = WD_TABLE_DIRECTION.RTL
    for column, width_pct in zip(table.columns, widths_pct, strict=True):
        column.width = Mm((PAGE_WIDTH_MM - 2 * MARGIN_MM) * width_pct / 100)
    return table


def _write_cell(cell: _Cell, text: str, language: Language, *, is_label: bool) -> Paragraph:
    paragraph: Paragraph = cell.paragraphs[0]
    paragraph.style = "Table Label" if is_label else "Table Text"
    _write_text(paragraph, text.strip(), language)
    if is_label:
        _shade_cell(cell, colors.BRAND_TINT)
    return paragraph


def _shade_cell(cell: _Cell, color: str) -> None:
    cell._tc.get_or_add_tcPr().append(create_shading(color))


def _write_facts(document: Document, proposal: ProposalDocument) -> None:
    table = _add_table(document, len(proposal.facts), FACT_WIDTHS_PCT, proposal.language)
    for row, fact in zip(table.rows, proposal.facts, strict=True):
        label_cell, value_cell = row.cells
        _write_cell(label_cell, fact.label, proposal.language, is_label=True)
        _write_cell(value_cell, fact.value, proposal.language, is_label=False)


def _write_table(document: Document, source: DocumentTable, language: Language) -> None:
    row_texts = [[column.label for column in source.columns], *source.rows]
    widths_pct = [column.width_pct for column in source.columns]
    table = _add_table(document, len(row_texts), widths_pct, language)
    is_short = len(source.rows) <= MAX_UNSPLIT_ROW_COUNT
    for index, (row, texts) in enumerate(zip(table.rows, row_texts, strict=True)):
        is_header, is_last = index == 0, index == len(source.rows)
        is_label = is_header or (is_last and source.has_total_row)
        row._tr.get_or_add_trPr().append(create_element("tblHeader" if is_header else "cantSplit"))
        for column, cell, text in zip(source.columns, row.cells, texts, strict=True):
            paragraph = _write_cell(cell, text, language, is_label=is_label)
            if column.alignment != "start":
                paragraph.alignment = ALIGNMENTS[column.alignment]
            if is_header or (is_short and not is_last):
                paragraph.paragraph_format.keep_with_next = True
            if source.is_timeline and text and not is_header and column is not source.columns[0]:
                _shade_cell(cell, colors.BRAND_LIGHT)
