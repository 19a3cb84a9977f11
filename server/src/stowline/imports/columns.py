"""The columns of an import kind, and how a file's headings map to them."""

import re
from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass
from enum import StrEnum, auto

from stowline.imports.errors import UnreadableFileError
from stowline.imports.files.sheet import Cell
from stowline.imports.limits import MAXIMUM_COLUMN_COUNT
from stowline.imports.numbers import list_currency_markers
from stowline.imports.text import clean_text
from stowline.schemas import MAXIMUM_SHORT_TEXT_LENGTH

HEADING_PUNCTUATION = re.compile(r"[\s_\-./#()\[\]:*%'\N{EN DASH}\N{RIGHT SINGLE QUOTATION MARK}]")


class CellType(StrEnum):
    TEXT = auto()
    MULTILINE_TEXT = auto()
    # A keyword, in any letter case.
    CHOICE = auto()
    COUNT = auto()
    MONEY = auto()
    PERCENTAGE = auto()


@dataclass(frozen=True)
class Column:
    name: str
    cell_type: CellType
    example: str
    # Other usual headings. Letter case, spaces and punctuation are ignored.
    aliases: tuple[str, ...] = ()
    # Whether a file may lack the column. The row model says whether a cell may be empty.
    is_optional: bool = False


@dataclass(frozen=True)
class HeaderMapping:
    """Both dictionaries are keyed by the index of the cell."""

    columns: dict[int, Column]
    other_headings: dict[int, str]


def normalize_heading(heading: str) -> str:
    return HEADING_PUNCTUATION.sub("", heading).casefold()


class ColumnSet:
    def __init__(self, columns: Sequence[Column], *, currency: str | None) -> None:
        """A money heading may end with `currency`, as in "Unit price (USD)"."""
        self.required_names = [column.name for column in columns if not column.is_optional]
        markers = list_currency_markers(currency) if currency else []
        self.columns_by_heading = {
            normalize_heading(heading + suffix): column
            for column in columns
            for heading in (column.name, *column.aliases)
            for suffix in (["", *markers] if column.cell_type is CellType.MONEY else [""])
        }

    def find_column(self, heading: Cell) -> Column | None:
        return self.columns_by_heading.get(normalize_heading(clean_text(str(heading))))

    def list_missing_names(self, header: Sequence[Cell]) -> list[str]:
        names = {column.name for column in map(self.find_column, header) if column}
        return [name for name in self.required_names if name not in names]

    def map_header(self, header: Sequence[Cell]) -> HeaderMapping:
        all_headings = enumerate(clean_text(str(cell)) for cell in header)
        headings = {index: heading for index, heading in all_headings if heading}
        check_headings(list(headings.values()))

        candidates: dict[Column, dict[int, str]] = {}
        for index, heading in headings.items():
            if column := self.find_column(heading):
                candidates.setdefault(column, {})[index] = heading
        columns = {choose_index(column, found): column for column, found in candidates.items()}
        others = {index: heading for index, heading in headings.items() if index not in columns}
        return HeaderMapping(columns=columns, other_headings=others)


def check_headings(headings: list[str]) -> None:
    if len(headings) > MAXIMUM_COLUMN_COUNT:
        raise UnreadableFileError(f"The file has more than {MAXIMUM_COLUMN_COUNT} columns.")
    for heading, count in Counter(headings).items():
        if len(heading) > MAXIMUM_SHORT_TEXT_LENGTH:
            raise UnreadableFileError(
                f"A column's heading is longer than {MAXIMUM_SHORT_TEXT_LENGTH} characters."
            )
        if count > 1:
            raise UnreadableFileError(
                f"{count} columns are named “{heading}”. Rename or remove all but one."
            )


def choose_index(column: Column, headings: dict[int, str]) -> int:
    """A column's own name wins over an alias: beside "name", "description" is another column."""
    own_name = normalize_heading(column.name)
    exact_indexes = [
        index for index, text in headings.items() if normalize_heading(text) == own_name
    ]
    indexes = exact_indexes or list(headings)
    if len(indexes) > 1:
        quoted_headings = " and ".join(f"“{headings[index]}”" for index in indexes)
        raise UnreadableFileError(
            f"The columns {quoted_headings} could each be {column.name}. "
            f"Name exactly one of them {column.name}."
        )
    return indexes[0]
