"""Turns a table's cells into validated rows, or into the problems that keep them out."""

import re
from dataclasses import dataclass
from decimal import Decimal
from functools import cached_property, partial

from openpyxl.utils import get_column_letter
from pydantic import BaseModel, ValidationError

from stowline.field_errors import get_field_errors
from stowline.imports.columns import CellType, HeaderMapping
from stowline.imports.errors import CellError
from stowline.imports.files.sheet import Cell, MarkedNumber, Percentage
from stowline.imports.files.table import Table
from stowline.imports.numbers import (
    DecimalSeparator,
    check_marker,
    infer_decimal_separator,
    list_currency_markers,
    parse_number,
)
from stowline.imports.report import RowProblem
from stowline.imports.text import format_cell, parse_choice, parse_multiline_text, parse_text

# Every other type of cell holds a number.
TEXT_PARSERS = {
    CellType.TEXT: parse_text,
    CellType.MULTILINE_TEXT: parse_multiline_text,
    CellType.CHOICE: parse_choice,
}
# Most numbers look like this, and have one reading. Three decimals could be a thousands group.
PLAIN_NUMBER = re.compile(r"[0-9]+(\.[0-9]{1,2}|\.[0-9]{4,})?")
MAXIMUM_QUOTED_VALUE_LENGTH = 60


def create_problem(row_number: int, column: str, cell: Cell, cause: str) -> RowProblem:
    value = format_cell(cell)[:MAXIMUM_QUOTED_VALUE_LENGTH]
    return RowProblem(row_number=row_number, column=column, value=value, cause=cause)


def list_markers(cell_type: CellType, currency: str) -> list[str]:
    """Return the symbols that may stand beside a number of `cell_type`."""
    if cell_type is CellType.MONEY and currency:
        return list_currency_markers(currency)
    return ["%"] if cell_type is CellType.PERCENTAGE else []


@dataclass
class RowParser:
    table: Table
    mapping: HeaderMapping
    row_model: type[BaseModel]
    # The site's currency, or None if each row has its own.
    currency: str | None
    chosen_separator: DecimalSeparator | None

    @cached_property
    def proven_separators(self) -> set[DecimalSeparator]:
        """This reads the file once more, so it runs only if a number is ambiguous."""
        columns = self.mapping.columns
        indexes = {index for index in columns if columns[index].cell_type not in TEXT_PARSERS}
        separators = (
            infer_decimal_separator(
                format_cell(cell), is_count=columns[index].cell_type is CellType.COUNT
            )
            for _, cells in self.table.read_data_rows()
            for index, cell in enumerate(cells)
            if index in indexes and isinstance(cell, str)
        )
        return set(filter(None, separators))

    def resolve_separator(self, cell_type: CellType, digits: str) -> DecimalSeparator | None:
        if self.chosen_separator:
            return self.chosen_separator
        if len(self.proven_separators) == 1:
            return next(iter(self.proven_separators))
        if self.proven_separators or self.table.sheet.delimiter != ",":
            return None
        # Commas between columns go with a decimal point: a price of 2.665, a count of "1,000".
        usual_mark = "," if cell_type is CellType.COUNT else "."
        return DecimalSeparator.POINT if usual_mark in digits else None

    def parse_number_cell(self, cell: Cell, cell_type: CellType, currency: str) -> str | Decimal:
        """Return "" for an empty cell."""
        if isinstance(cell, MarkedNumber):
            check_marker(cell.marker, markers=list_markers(cell_type, currency))
        if isinstance(cell, Decimal) and not isinstance(cell, Percentage):
            return cell
        text = format_cell(cell)
        if not text:
            return text
        if PLAIN_NUMBER.fullmatch(text):
            return Decimal(text)
        markers = list_markers(cell_type, currency)
        resolve_separator = partial(self.resolve_separator, cell_type)
        return parse_number(text, markers=markers, resolve_separator=resolve_separator)

    def find_layout_problem(self, row_number: int, cells: list[Cell]) -> RowProblem | None:
        """Detect values that have moved out of their columns, which can still look valid."""
        delimiter, column_count = self.table.sheet.delimiter, len(self.table.header)
        if delimiter and len(cells) != column_count:
            cause = (
                f"The row has {len(cells)} values and the header has {column_count}. "
                f"Put quotation marks around a value that contains {delimiter!r}."
            )
            return create_problem(row_number, "", "", cause)
        for index, cell in enumerate(cells):
            has_heading = index in self.mapping.columns or index in self.mapping.other_headings
            if not has_heading and format_cell(cell):
                cause = "This column has no heading. Add one or remove the column."
                return create_problem(row_number, get_column_letter(index + 1), cell, cause)
        return None

    def convert_cells(self, cells: list[Cell]) -> tuple[dict[str, object], dict[str, str]]:
        """Return the values that are not empty, and the causes of those that cannot be read."""
        currency = self.currency or format_cell(self.get_cell(cells, "currency")).upper()
        values: dict[str, object] = {}
        causes: dict[str, str] = {}
        for index, column in self.mapping.columns.items():
            value: str | Decimal = ""
            try:
                if parse := TEXT_PARSERS.get(column.cell_type):
                    value = parse(cells[index])
                else:
                    value = self.parse_number_cell(cells[index], column.cell_type, currency)
            except CellError as error:
                causes[column.name] = str(error)
            if value != "":
                values[column.name] = value
        # A row model without this field ignores it.
        values["specs"] = {
            heading: text
            for index, heading in self.mapping.other_headings.items()
            if (text := format_cell(cells[index]))
        }
        return values, causes

    def get_cell(self, cells: list[Cell], name: str) -> Cell:
        columns = self.mapping.columns
        return next((cells[index] for index in columns if columns[index].name == name), "")

    def parse_row(self, row_number: int, cells: list[Cell]) -> BaseModel | list[RowProblem]:
        if layout_problem := self.find_layout_problem(row_number, cells):
            return [layout_problem]
        # A worksheet's row ends at its last value.
        cells = cells + [""] * (len(self.table.header) - len(cells))
        values, causes = self.convert_cells(cells)
        try:
            row = self.row_model.model_validate(values, context={"currency": self.currency})
        except ValidationError as error:
            causes = get_field_errors(error) | causes
        if not causes:
            return row
        return [
            create_problem(
                row_number, name.removeprefix("specs."), self.get_cell(cells, name), cause
            )
            for name, cause in causes.items()
        ]
