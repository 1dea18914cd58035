"""Named styles of the DOCX export, and the OOXML properties that python-docx has no API for."""

from dataclasses import dataclass
from functools import cache
from io import BytesIO

import docx
from docx.document import Document
from docx.enum.style import WD_STYLE_TYPE
from docx.oxml import parse_xml
from docx.oxml.ns import nsdecls
from docx.oxml.xmlchemy import BaseOxmlElement

from damla.core import colors
from damla.core.languages import Language

# Present wherever Word is, with Latin, Cyrillic and Arabic glyphs.
FONT_NAME = "Arial"
TABLE_STYLE_NAME = "Proposal Table"
DEFAULT_STYLE_NAMES = ("Default Paragraph Font", "Normal Table", "No List")
# The numbering of the list styles, and a second copy of all styles for Word 2010.
UNUSED_STYLE_PARTS = ("/numbering", "/stylesWithEffects")
TWIPS_PER_POINT = 20
# In 240ths of a line. Arabic script needs room for its marks.
LINE_SPACING = 264
ARABIC_SCRIPT_LINE_SPACING = 300


@dataclass(frozen=True)
class ParagraphStyle:
    """Sizes are in points."""

    font_size: float
    color: str
    space_before: int
    space_after: int
    is_bold: bool = False
    is_heading: bool = False


PARAGRAPH_STYLES = {
    "Normal": ParagraphStyle(10.5, colors.TEXT, 0, 7),
    "Subtitle": ParagraphStyle(12, colors.BRAND_TEXT, 0, 4, is_bold=True),
    "Title": ParagraphStyle(24, colors.TEXT, 0, 14, is_bold=True),
    "Heading 1": ParagraphStyle(14, colors.BRAND_DARK, 20, 7, is_bold=True, is_heading=True),
    "Footer": ParagraphStyle(8.5, colors.CAPTION, 0, 0),
    "Table Text": ParagraphStyle(9.5, colors.TEXT, 4, 3),
    "Table Label": ParagraphStyle(9.5, colors.BRAND_DARK, 4, 3, is_bold=True),
}


def create_element(tag: str, attributes: str = "", children: str = "") -> BaseOxmlElement:
    """`attributes` and `children` are XML, so they must hold no user text."""
    return parse_xml(f"<w:{tag} {nsdecls('w')} {attributes}>{children}</w:{tag}>")


def create_shading(color: str) -> BaseOxmlElement:
    return create_element("shd", f'w:val="clear" w:color="auto" w:fill="{_get_hex(color)}"')


def create_styled_document(language: Language) -> Document:
    return docx.Document(BytesIO(_build_template(language)))


@cache
def _build_template(language: Language) -> bytes:
    document = docx.Document()
    _remove_unused_styles(document)
    _define_styles(document, language)
    output = BytesIO()
    document.save(output)
    return output.getvalue()


def _remove_unused_styles(document: Document) -> None:
    """python-docx searches all 164 styles of its template whenever a paragraph is given one."""
    for style in list(document.styles):
        if style.name not in (*PARAGRAPH_STYLES, *DEFAULT_STYLE_NAMES):
            style.delete()
    for relationship_id, relationship in list(document.part.rels.items()):
        if relationship.reltype.endswith(UNUSED_STYLE_PARTS):
            document.part.drop_rel(relationship_id)


def _define_styles(document: Document, language: Language) -> None:
    styles = document.styles
    for name, definition in PARAGRAPH_STYLES.items():
        style = styles[name] if name in styles else styles.add_style(name, WD_STYLE_TYPE.PARAGRAPH)
        style.element.remove_all("w:link", "w:pPr", "w:rPr")
        style.element.append(_create_paragraph_properties(definition, language))
        style.element.append(_create_run_properties(definition, language))
    table_style = styles.add_style(TABLE_STYLE_NAME, WD_STYLE_TYPE.TABLE)
    table_style.element.append(_create_table_properties())


def _get_hex(color: str) -> str:
    return color.removeprefix("#")


def _create_paragraph_properties(style: ParagraphStyle, language: Language) -> BaseOxmlElement:
    line = ARABIC_SCRIPT_LINE_SPACING if language.is_right_to_left else LINE_SPACING
    children = f"""
        <w:keepNext w:val="{style.is_heading:d}"/>
        <w:widowControl/>
        <w:bidi w:val="{language.is_right_to_left:d}"/>
        <w:spacing w:before="{style.space_before * TWIPS_PER_POINT}"
            w:after="{style.space_after * TWIPS_PER_POINT}" w:line="{line}" w:lineRule="auto"/>
        <w:outlineLvl w:val="{0 if style.is_heading else 9}"/>
    """
    return create_element("pPr", children=children)


def _create_run_properties(style: ParagraphStyle, language: Language) -> BaseOxmlElement:
    """Arabic script reads only the complex-script (`cs`) font, weight and size."""
    half_points = round(style.font_size * 2)
    language_attribute = "bidi" if language.is_right_to_left else "val"
    children = f"""
        <w:rFonts w:ascii="{FONT_NAME}" w:hAnsi="{FONT_NAME}" w:cs="{FONT_NAME}"/>
        <w:b w:val="{style.is_bold:d}"/>
        <w:bCs w:val="{style.is_bold:d}"/>
        <w:color w:val="{_get_hex(style.color)}"/>
        <w:sz w:val="{half_points}"/>
        <w:szCs w:val="{half_points}"/>
        <w:lang w:{language_attribute}="{language}"/>
    """
    return create_element("rPr", children=children)


def _create_table_properties() -> BaseOxmlElement:
    border = f'w:val="single" w:sz="6" w:space="0" w:color="{_get_hex(colors.BORDER)}"'
    children = f"""
        <w:tblBorders><w:top {border}/><w:bottom {border}/><w:insideH {border}/></w:tblBorders>
        <w:tblCellMar><w:left w:w="90" w:type="dxa"/><w:right w:w="90" w:type="dxa"/></w:tblCellMar>
    """
    return create_element("tblPr", children=children)
