"""What an import did, or would do."""

from dataclasses import dataclass
from typing import NamedTuple


class RowProblem(NamedTuple):
    # As a spreadsheet numbers it: the header and blank rows count.
    row_number: int
    # Empty if the problem concerns the whole row.
    column: str
    value: str
    cause: str


@dataclass(frozen=True)
class ImportReport:
    added_count: int
    changed_count: int
    unchanged_count: int
    wrong_count: int
    removed_count: int
    is_applied: bool
    source_description: str
    # The file's headings that differ from the columns they were read as.
    renamed_headings: dict[str, str]
    # The headings that match no column. Those of a products file become specs.
    other_headings: list[str]
