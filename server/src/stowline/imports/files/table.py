"""Opens a CSV or XLSX file and finds its header row."""

from collections.abc import Iterator, Sequence
from contextlib import closing, contextmanager
from dataclasses import dataclass
from itertools import islice
from pathlib import Path

from stowline.imports.columns import ColumnSet
from stowline.imports.errors import UnreadableFileError
from stowline.imports.files.csv_file import list_csv_sheets
from stowline.imports.files.sheet import Cell, Sheet, is_blank_row
from stowline.imports.files.xlsx_file import open_xlsx_sheets
from stowline.imports.limits import MAXIMUM_HEADER_ROW_NUMBER, check_file_size, check_row_count

ZIP_SIGNATURE = b"PK\x03\x04"
LEGACY_OFFICE_SIGNATURE = b"\xd0\xcf\x11\xe0"


@dataclass(frozen=True)
class Table:
    sheet: Sheet
    header_row_number: int
    header: list[Cell]

    def read_data_rows(self) -> Iterator[tuple[int, list[Cell]]]:
        """Yield each row's number and cells. A header that a page break repeats is skipped."""
        with closing(self.sheet.read_rows()) as rows:
            numbered_rows = islice(enumerate(rows, start=1), self.header_row_number, None)
            for row_number, cells in numbered_rows:
                if not is_blank_row(cells) and cells != self.header:
                    yield row_number, cells


def list_header_candidates(sheet: Sheet) -> Iterator[Table]:
    with closing(sheet.read_rows()) as rows:
        for row_number, cells in enumerate(islice(rows, MAXIMUM_HEADER_ROW_NUMBER), start=1):
            yield Table(sheet, row_number, cells)


def find_table(sheets: Sequence[Sheet], *, columns: ColumnSet) -> Table:
    tables: list[Table] = []
    read_errors: list[UnreadableFileError] = []
    missing_names = columns.required_names
    for sheet in sheets:
        try:
            for candidate in list_header_candidates(sheet):
                names = columns.list_missing_names(candidate.header)
                missing_names = min(missing_names, names, key=len)
                if not names:
                    tables.append(candidate)
                    break
        except UnreadableFileError as error:
            # Quoted values read as malformed under every delimiter but the file's own.
            read_errors.append(error)

    if len(tables) > 1:
        raise UnreadableFileError(
            f"The workbook has {len(tables)} sheets with these columns. Hide or remove all but one."
        )
    if tables:
        return tables[0]
    if sheets and len(read_errors) == len(sheets):
        raise read_errors[0]
    raise UnreadableFileError(
        f"The header row has no column for {', '.join(missing_names)}. Name the columns as the "
        f"template does, in one of the first {MAXIMUM_HEADER_ROW_NUMBER} rows."
    )


@contextmanager
def open_sheets(path: Path) -> Iterator[Sequence[Sheet]]:
    check_file_size(path.stat().st_size)
    with path.open("rb") as file:
        signature = file.read(len(ZIP_SIGNATURE))
    if not signature:
        raise UnreadableFileError("The file is empty.")
    if signature == LEGACY_OFFICE_SIGNATURE:
        raise UnreadableFileError(
            "The file is an old (.xls) or password-protected workbook. "
            "Save it as .xlsx without a password, or as CSV."
        )
    if signature == ZIP_SIGNATURE:
        with open_xlsx_sheets(path) as sheets:
            yield sheets
    else:
        yield list_csv_sheets(path)


@contextmanager
def open_table(path: Path, *, columns: ColumnSet) -> Iterator[Table]:
    with open_sheets(path) as sheets:
        table = find_table(sheets, columns=columns)
        if row_count := table.sheet.count_rows():
            check_row_count(row_count - table.header_row_number)
        yield table
