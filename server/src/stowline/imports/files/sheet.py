"""What the CSV and XLSX readers have in common."""

from collections.abc import Generator
from datetime import date, time, timedelta
from decimal import Decimal
from typing import Protocol


class Percentage(Decimal):
    """A workbook cell that is formatted as a percentage, with the value that it shows."""


class MarkedNumber(Decimal):
    """A workbook cell whose format shows a currency or a unit, such as € or weeks."""

    marker: str


# A CSV cell is always text. An empty cell is "".
Cell = str | Decimal | date | time | timedelta


class Sheet(Protocol):
    """One reading of a file: a worksheet, or a CSV file split on one of the delimiters."""

    @property
    def delimiter(self) -> str | None:
        """None for a worksheet, whose cells cannot shift into other columns."""

    @property
    def description(self) -> str:
        """Completes "Read as …" in a report."""

    def read_rows(self) -> Generator[list[Cell], None, None]:
        """Yield every row from the first, blank ones included, so that row numbers are true."""

    def count_rows(self) -> int | None:
        """Count the rows that are not blank, or return None if that takes a slow, full read."""

    def estimate_last_row_number(self) -> int:
        """For a progress bar."""


def is_blank_row(cells: list[Cell]) -> bool:
    return not any(str(cell).strip() for cell in cells)
