import pytest

from damla.core.languages import Language
from damla.core.pdf.document import A4_PORTRAIT, PdfDocument, TextStyle
from damla.core.pdf.elements import Box

FONT_SIZE = 20


def lay_out_lines(text, width, language=Language.EN):
    document = PdfDocument("Test", language, A4_PORTRAIT)
    document.add_page()
    document.draw_text(text, Box(0, 0, width, 100), TextStyle(FONT_SIZE))
    return document.pages[0]


def test_text_wraps_at_spaces_before_it_shrinks():
    lines = lay_out_lines("Maria Fernanda de la Cruz", width=60)

    assert [line.text for line in lines] == ["Maria Fernanda", "de la Cruz"]
    assert lines[0].size == FONT_SIZE


def test_long_word_shrinks_before_it_is_split():
    [line] = lay_out_lines("Wolfeschlegelstein", width=55)

    assert line.size < FONT_SIZE


@pytest.mark.parametrize("space", ["\N{NO-BREAK SPACE}", "\N{NARROW NO-BREAK SPACE}"])
def test_line_does_not_break_at_a_no_break_space(space):
    lines = lay_out_lines(f"Touchez «{space}Valider{space}»", width=45)

    assert [line.text for line in lines] == ["Touchez", "«\xa0Valider\xa0»"]


def test_every_line_has_the_direction_of_its_paragraph():
    lines = lay_out_lines("تنظيف الشاطئ Kadıköy Moda", width=52)

    assert [line.is_right_to_left for line in lines] == [True, True]


@pytest.mark.parametrize(
    ("language", "expected_family"),
    [(Language.TR, "Poppins"), (Language.HA, "Montserrat"), (Language.FA, "Vazirmatn")],
)
def test_text_that_every_font_has_takes_the_font_of_the_language(language, expected_family):
    [line] = lay_out_lines("Moda 2027", width=100, language=language)

    assert [font.family for font in line.fonts] == [expected_family]
