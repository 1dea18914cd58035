from collections.abc import Iterable, Iterator

from damla.core.csv_export import CsvRow
from damla.core.languages import Language
from damla.core.translations import translate
from damla.data_library.models import PlatformDimension, PlatformTotal
from damla.data_library.platform_totals import get_group_name
from damla.data_library.schemas import FigureMetric, FiguresResponse


def build_figure_rows(figures: FiguresResponse, language: Language) -> Iterator[CsvRow]:
    labels = [
        translate(language, f"library:columns.{series.metric}", currency=series.currency)
        for series in figures.series
    ]
    yield [translate(language, "library:columns.month"), *labels]
    for index, month in enumerate(figures.months):
        yield [f"{month:%Y-%m}", *(series.values[index] for series in figures.series)]
    yield [translate(language, "library:total"), *(series.total for series in figures.series)]


def build_platform_total_rows(
    dimension: PlatformDimension, totals: Iterable[PlatformTotal], language: Language
) -> Iterator[CsvRow]:
    column_names = (dimension, FigureMetric.VOLUNTEERS, FigureMetric.HOURS)
    yield [translate(language, f"library:columns.{name}") for name in column_names]
    for total in totals:
        yield [get_group_name(total, language), total.volunteer_count, total.hours]
