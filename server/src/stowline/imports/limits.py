from stowline.imports.errors import UnreadableFileError

MEGABYTE = 1024 * 1024
MAXIMUM_FILE_BYTE_COUNT = 100 * MEGABYTE
# An XLSX file is a ZIP archive, and a small one can expand without limit.
MAXIMUM_EXPANDED_BYTE_COUNT = 1_000 * MEGABYTE
MAXIMUM_ROW_COUNT = 500_000
MAXIMUM_COLUMN_COUNT = 200
MAXIMUM_HEADER_ROW_NUMBER = 50


def check_file_size(byte_count: int) -> None:
    if byte_count > MAXIMUM_FILE_BYTE_COUNT:
        raise UnreadableFileError(
            f"The file is larger than {MAXIMUM_FILE_BYTE_COUNT // MEGABYTE} MB. "
            "Split it into several files."
        )


def check_row_count(row_count: int) -> None:
    if row_count > MAXIMUM_ROW_COUNT:
        raise UnreadableFileError(
            f"The file has more than {MAXIMUM_ROW_COUNT:,} rows. Split it into several files."
        )
