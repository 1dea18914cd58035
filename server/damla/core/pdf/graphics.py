from fpdf.drawing_primitives import Transform
from qrcode import QRCode

from damla.core.pdf import colors
from damla.core.pdf.document import Box, PdfDocument

LOGO_SVG = """<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 48 48">
<path fill="{drop_color}" d="M24 3C19 10 8 20 8 30a16 16 0 0 0 32 0C40 20 29 10 24 3Z"/>
<path fill="{heart_color}"
d="M24 38c-5-3.6-8-6.3-8-9.7a4.3 4.3 0 0 1 8-2.2 4.3 4.3 0 0 1 8 2.2c0 3.4-3 6.1-8 9.7Z"/>
</svg>"""


def draw_logo(
    document: PdfDocument, box: Box, drop_color: str = colors.BRAND, heart_color: str = colors.WHITE
) -> None:
    box = document.resolve_box(box)
    svg = LOGO_SVG.format(drop_color=drop_color, heart_color=heart_color)
    document.image(svg.encode(), box.x, box.y, box.width, box.height)


def draw_qr_code(document: PdfDocument, box: Box, content: str) -> None:
    """Fill the square `box` with vector modules. The caller leaves a quiet zone around it."""
    box = document.resolve_box(box)
    qr_code = QRCode(border=0)
    qr_code.add_data(content)
    matrix = qr_code.get_matrix()
    # One path, since viewers show seams between separately filled modules.
    with document.new_path() as path:
        path.style.fill_color = colors.TEXT
        path.style.stroke_color = None
        path.transform = Transform.scaling(box.width / len(matrix)).translate(box.x, box.y)
        for row_index, row in enumerate(matrix):
            for column_index, is_dark in enumerate(row):
                if is_dark:
                    path.rectangle(column_index, row_index, 1, 1)
