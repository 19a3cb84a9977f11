import re
import unicodedata
import warnings
import zlib
from collections.abc import Generator, Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from decimal import Decimal
from functools import lru_cache
from pathlib import Path
from xml.etree.ElementTree import ParseError
from zipfile import BadZipFile, ZipFile

from openpyxl import load_workbook
from openpyxl.cell.read_only import ReadOnlyCell
from openpyxl.worksheet.worksheet import Worksheet

from stowline.body_limit import MEBIBYTE
from stowline.imports.errors import UnreadableFileError
from stowline.imports.files.sheet import Cell, MarkedNumber, Percentage
from stowline.imports.limits import MAXIMUM_EXPANDED_BYTE_COUNT

# openpyxl has no error class of its own for a damaged workbook.
WORKBOOK_ERRORS = (BadZipFile, ParseError, zlib.error, LookupError, OSError, TypeError, ValueError)
# Excel shows 15 digits. Those beyond are the noise of binary floating point.
SIGNIFICANT_DIGIT_COUNT = 15
ZERO_PADDED_FORMAT = re.compile(r"0{2,}")
# A quoted or escaped % is a label, and does not scale the value.
FORMAT_LITERALS = re.compile(r'"[^"]*"|\\.')
FORMAT_TOKENS = re.compile(
    r"""
    "(?P<quoted>[^"]*)"
    | \\(?P<escaped>.)
    | \[\$(?P<currency>[^-\]]*)[^\]]*\]  # A currency and its locale: [$€-407]
    | \[[^\]]*\] | [_*].                  # A colour, a condition or padding
    | (?P<symbol>.)
    """,
    re.VERBOSE,
)


@contextmanager
def refuse_damaged_workbook() -> Iterator[None]:
    try:
        yield
    except WORKBOOK_ERRORS as error:
        raise UnreadableFileError(
            "The file is damaged or is not an Excel workbook. Save it as .xlsx or CSV."
        ) from error


@lru_cache(maxsize=256)
def find_format_marker(number_format: str) -> str:
    """Return the text that `number_format` shows beside a positive number, if any."""
    marker = ""
    for quoted, escaped, currency, symbol in FORMAT_TOKENS.findall(number_format):
        if symbol == ";":
            break
        is_currency_symbol = symbol and unicodedata.category(symbol) == "Sc"
        marker += symbol if is_currency_symbol else quoted + escaped + currency
    return " ".join(marker.split()).strip(" '")


def convert_number(value: float, *, number_format: str) -> Cell:
    number = Decimal(f"{value:.{SIGNIFICANT_DIGIT_COUNT}g}")
    if "%" in FORMAT_LITERALS.sub("", number_format):
        return Percentage(number.scaleb(2))
    if isinstance(value, int) and ZERO_PADDED_FORMAT.fullmatch(number_format):
        return str(value).zfill(len(number_format))
    if marker := find_format_marker(number_format):
        marked_number = MarkedNumber(number)
        marked_number.marker = marker
        return marked_number
    return number


def convert_cell(cell: ReadOnlyCell) -> Cell:
    value: Cell | float | None = cell.value
    if value is None:
        return ""
    if isinstance(value, bool):
        return str(value).upper()
    if isinstance(value, int | float):
        return convert_number(value, number_format=cell.number_format)
    return value


@dataclass(frozen=True)
class XlsxSheet:
    worksheet: Worksheet
    declared_row_count: int
    delimiter: None = None

    @property
    def description(self) -> str:
        return f"the worksheet “{self.worksheet.title}”"

    def read_rows(self) -> Generator[list[Cell], None, None]:
        with refuse_damaged_workbook():
            for row in self.worksheet.iter_rows():
                yield [convert_cell(cell) for cell in row]

    def count_rows(self) -> None:
        return None

    def estimate_last_row_number(self) -> int:
        return self.declared_row_count


def create_sheet(worksheet: Worksheet) -> XlsxSheet:
    sheet = XlsxSheet(worksheet, declared_row_count=worksheet.max_row or 0)
    # Some programs declare too small a range, and openpyxl would stop reading at its end.
    worksheet.reset_dimensions()
    return sheet


def check_expanded_size(path: Path) -> None:
    with ZipFile(path) as archive:
        if sum(entry.file_size for entry in archive.infolist()) > MAXIMUM_EXPANDED_BYTE_COUNT:
            raise UnreadableFileError(
                f"The workbook expands to more than {MAXIMUM_EXPANDED_BYTE_COUNT // MEBIBYTE:,} MB."
                " Split it into several files."
            )


@contextmanager
def open_xlsx_sheets(path: Path) -> Iterator[list[XlsxSheet]]:
    # Given a path, openpyxl would judge the file by its extension.
    with path.open("rb") as file, warnings.catch_warnings():
        # These warn of styles and extensions that would be lost if the workbook were saved.
        warnings.filterwarnings("ignore", module="openpyxl")
        with refuse_damaged_workbook():
            check_expanded_size(path)
            workbook = load_workbook(file, read_only=True, data_only=True)
        yield [
            create_sheet(worksheet)
            for worksheet in workbook.worksheets
            if worksheet.sheet_state == "visible"
        ]
