from enum import StrEnum, auto

from damla.core.errors import ValidationFailedError
from damla.core.schemas import ApiModel


class ImportCause(StrEnum):
    NOT_UTF8 = auto()
    UNREADABLE_WORKBOOK = auto()
    WORKBOOK_TOO_LARGE = auto()
    SEVERAL_SHEETS = auto()
    MALFORMED_QUOTES = auto()
    MISSING_COLUMN = auto()
    DUPLICATE_COLUMN = auto()
    NO_ROWS = auto()
    TOO_MANY_ROWS = auto()
    EXTRA_CELLS = auto()
    TOTAL_ROW = auto()
    MISSING_VALUE = auto()
    INVALID_VALUE = auto()
    TEXT_TOO_LONG = auto()
    ROUNDED_VALUE = auto()
    INVALID_NUMBER = auto()
    AMBIGUOUS_NUMBER = auto()
    NEGATIVE_NUMBER = auto()
    NUMBER_TOO_LARGE = auto()
    TOO_MANY_DECIMALS = auto()
    UNEXPECTED_UNIT = auto()
    CONFLICTING_ROWS = auto()
    INVALID_STATUS = auto()
    CLICK_NOT_FOUND = auto()
    CURRENCY_MISMATCH = auto()
    ORDER_CLICK_MISMATCH = auto()


CAUSE_DESCRIPTIONS = {
    ImportCause.NOT_UTF8: "the file is neither UTF-8 text nor XLSX; save it as CSV UTF-8 or XLSX",
    ImportCause.UNREADABLE_WORKBOOK: "the file is not a readable XLSX workbook",
    ImportCause.WORKBOOK_TOO_LARGE: "the uncompressed workbook is too large; save it as CSV",
    ImportCause.SEVERAL_SHEETS: "several sheets have the required columns; keep one",
    ImportCause.MALFORMED_QUOTES: "a quotation mark is unclosed or misplaced",
    ImportCause.MISSING_COLUMN: "no header row has this required column",
    ImportCause.DUPLICATE_COLUMN: "two headers name the same column",
    ImportCause.NO_ROWS: "the file has no data rows",
    ImportCause.TOO_MANY_ROWS: "the file exceeds this row limit; split it",
    ImportCause.EXTRA_CELLS: "the row has more cells than the header; quote values with delimiters",
    ImportCause.TOTAL_ROW: "the row looks like a total; remove it",
    ImportCause.MISSING_VALUE: "a value is required",
    ImportCause.INVALID_VALUE: "the cell holds a date, a formula error or a control character",
    ImportCause.TEXT_TOO_LONG: "the text is too long",
    ImportCause.ROUNDED_VALUE: "a spreadsheet rounded the value; format its column as text",
    ImportCause.INVALID_NUMBER: "the value is not a number",
    ImportCause.AMBIGUOUS_NUMBER: (
        "the separator may mark thousands or decimals; remove it or change the decimal count"
    ),
    ImportCause.NEGATIVE_NUMBER: "the number must not be negative",
    ImportCause.NUMBER_TOO_LARGE: "the number is too large",
    ImportCause.TOO_MANY_DECIMALS: "the number has too many decimal places",
    ImportCause.UNEXPECTED_UNIT: "the number has a unit or currency that this column does not use",
    ImportCause.CONFLICTING_ROWS: "an earlier row has the same key and different values",
    ImportCause.INVALID_STATUS: "the status must be sold or returned",
    ImportCause.CLICK_NOT_FOUND: "the brand has no click with this id",
    ImportCause.CURRENCY_MISMATCH: "the currency differs from the brand's",
    ImportCause.ORDER_CLICK_MISMATCH: "the order was already reported for another click",
}


class ImportProblem(ApiModel):
    """`row` counts from 1, as in a spreadsheet. `column` is the header as the file spells it."""

    cause: ImportCause
    row: int | None = None
    column: str | None = None
    value: str | None = None

    def format_message(self) -> str:
        details = self.model_dump(exclude={"cause"}, exclude_none=True)
        location = ", ".join(f"{name} {value!r}" for name, value in details.items())
        return f"{location or 'file'}: {CAUSE_DESCRIPTIONS[self.cause]}"


class InvalidImportError(ValidationFailedError):
    code = "import_invalid"

    def __init__(self, *problems: ImportProblem) -> None:
        super().__init__("; ".join(problem.format_message() for problem in problems))
        self.problems = list(problems)


class InvalidCellError(ValueError):
    """Raised by a parser that does not know the cell's row and column."""

    def __init__(self, cause: ImportCause) -> None:
        super().__init__(CAUSE_DESCRIPTIONS[cause])
        self.cause = cause
