from stowline.body_limit import MAXIMUM_IMPORT_BYTE_COUNT, MEBIBYTE
from stowline.imports.errors import UnreadableFileError

# An XLSX file is a ZIP archive, and a small one can expand without limit.
MAXIMUM_EXPANDED_BYTE_COUNT = 1_000 * MEBIBYTE
MAXIMUM_ROW_COUNT = 500_000
MAXIMUM_COLUMN_COUNT = 200
MAXIMUM_LINE_LENGTH = 100_000
MAXIMUM_HEADER_ROW_NUMBER = 50


def check_file_size(byte_count: int) -> None:
    if byte_count > MAXIMUM_IMPORT_BYTE_COUNT:
        raise UnreadableFileError(
            f"The file is larger than {MAXIMUM_IMPORT_BYTE_COUNT // MEBIBYTE} MB. "
            "Split it into several files."
        )


def check_row_count(row_count: int) -> None:
    if row_count > MAXIMUM_ROW_COUNT:
        raise UnreadableFileError(
            f"The file has more than {MAXIMUM_ROW_COUNT:,} rows. Split it into several files."
        )
