import csv
from collections.abc import Generator, Iterator
from dataclasses import dataclass
from functools import partial
from pathlib import Path
from typing import TextIO

from charset_normalizer import from_bytes

from stowline.imports.errors import UnreadableFileError
from stowline.imports.files.sheet import Cell
from stowline.imports.limits import MAXIMUM_LINE_LENGTH
from stowline.spreadsheet_output import BYTE_ORDER_MARK

DELIMITERS = (",", ";", "\t", "|")
ENCODING_NAMES = {"utf_8": "UTF-8", "utf_16": "UTF-16", "cp1252": "Windows-1252"}
BLOCK_BYTE_COUNT = 256 * 1024
ENCODING_ADVICE = "Save it as “CSV UTF-8” or as an Excel workbook (.xlsx)."


def read_lines(file: TextIO) -> Iterator[str]:
    while line := file.readline(MAXIMUM_LINE_LENGTH + 1):
        if len(line) > MAXIMUM_LINE_LENGTH:
            raise UnreadableFileError(f"A row is longer than {MAXIMUM_LINE_LENGTH:,} characters.")
        yield line.lstrip(BYTE_ORDER_MARK)


@dataclass(frozen=True)
class CsvSheet:
    path: Path
    encoding: str
    delimiter: str

    @property
    def description(self) -> str:
        return f"CSV in {ENCODING_NAMES[self.encoding]}"

    def read_rows(self) -> Generator[list[Cell], None, None]:
        row_count = 0
        with self.path.open(encoding=self.encoding, newline="") as file:
            lines = read_lines(file)
            rows = csv.reader(lines, delimiter=self.delimiter, skipinitialspace=True, strict=True)
            try:
                for cells in rows:
                    row_count += 1
                    yield list(cells)
            except csv.Error as error:
                raise UnreadableFileError(
                    f"Row {row_count + 1} has a quotation mark that is misplaced or never closed "
                    f"({error}). Inside a quoted value, write a quotation mark twice."
                ) from error
            except UnicodeError as error:
                raise UnreadableFileError(
                    f"The file mixes text encodings. {ENCODING_ADVICE}"
                ) from error

    def count_rows(self) -> int:
        return sum(1 for cells in self.read_rows() if any(cells))

    def estimate_last_row_number(self) -> int:
        with self.path.open("rb") as file:
            blocks = iter(partial(file.read, BLOCK_BYTE_COUNT), b"")
            return sum(block.count(b"\n") for block in blocks)


def read_encoding_sample(path: Path) -> bytes:
    """Return the first block that is not plain ASCII, so that memory use stays constant."""
    with path.open("rb") as file:
        blocks = iter(partial(file.read, BLOCK_BYTE_COUNT), b"")
        unusual_blocks = (block for block in blocks if not block.isascii() or b"\0" in block)
        sample = bytearray(next(unusual_blocks, b""))
        # Two bytes at a time, so that the sample ends on a whole character in UTF-16 too.
        while not sample[-1:].isascii() and (extension := file.read(2)):
            sample += extension
    return bytes(sample)


def list_csv_sheets(path: Path) -> list[CsvSheet]:
    """Return one reading for each delimiter. The header row decides which one is right."""
    # The library's own ranking goes by how much a text resembles prose, which a parts list does
    # not: it can take a UTF-8 euro sign for three Windows-1252 letters. The list's order decides.
    encodings = list(ENCODING_NAMES)
    matches = from_bytes(read_encoding_sample(path), cp_isolation=encodings, threshold=1)
    match = min(matches, key=lambda match: encodings.index(match.encoding), default=None)
    # UTF-16 without a byte order mark, like most binary files, passes for text full of NULs.
    if match is None or "\0" in str(match):
        raise UnreadableFileError(
            f"The file is not text in UTF-8, UTF-16 or Windows-1252. {ENCODING_ADVICE}"
        )
    return [CsvSheet(path, match.encoding, delimiter) for delimiter in DELIMITERS]
