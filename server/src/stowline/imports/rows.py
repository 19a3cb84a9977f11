"""Turns a table's cells into validated rows, or into the problems that keep them out."""

from dataclasses import dataclass
from decimal import Decimal
from functools import cached_property

from openpyxl.utils import get_column_letter
from pydantic import BaseModel, ValidationError

from stowline.field_errors import get_field_errors
from stowline.imports.columns import CellType, HeaderMapping
from stowline.imports.errors import CellError
from stowline.imports.files.sheet import Cell
from stowline.imports.files.table import Table
from stowline.imports.numbers import (
    DecimalSeparator,
    infer_decimal_separator,
    list_currency_markers,
    parse_number,
)
from stowline.imports.report import RowProblem
from stowline.imports.text import format_cell, parse_multiline_text, parse_text

NUMBER_TYPES = {CellType.COUNT, CellType.MONEY, CellType.PERCENTAGE}
MAXIMUM_QUOTED_VALUE_LENGTH = 60


def create_problem(row_number: int, column: str, cell: Cell, cause: str) -> RowProblem:
    value = format_cell(cell)[:MAXIMUM_QUOTED_VALUE_LENGTH]
    return RowProblem(row_number=row_number, column=column, value=value, cause=cause)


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
        indexes = {index for index in columns if columns[index].cell_type in NUMBER_TYPES}
        separators = (
            infer_decimal_separator(format_cell(cell))
            for _, cells in self.table.read_data_rows()
            for index, cell in enumerate(cells)
            if index in indexes and isinstance(cell, str)
        )
        return set(filter(None, separators))

    def resolve_separator(self, digits: str) -> DecimalSeparator | None:
        if self.chosen_separator:
            return self.chosen_separator
        if len(self.proven_separators) == 1:
            return next(iter(self.proven_separators))
        # This is the template's own format: commas between columns, and a decimal point.
        if not self.proven_separators and self.table.sheet.delimiter == "," and "." in digits:
            return DecimalSeparator.POINT
        return None

    def parse_cell(self, cell: Cell, cell_type: CellType, currency: str) -> str | Decimal:
        if cell_type is CellType.MULTILINE_TEXT:
            return parse_multiline_text(cell)
        if cell_type is CellType.CHOICE:
            return parse_text(cell).lower()
        if cell_type is CellType.TEXT:
            return parse_text(cell)
        if type(cell) is Decimal:
            return cell
        text = format_cell(cell)
        if not text:
            return text
        if text.isascii() and text.isdigit():
            return Decimal(text)
        markers = ["%"] if cell_type is CellType.PERCENTAGE else []
        if cell_type is CellType.MONEY and currency:
            markers = list_currency_markers(currency)
        return parse_number(text, markers=markers, resolve_separator=self.resolve_separator)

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

    def parse_row(self, row_number: int, cells: list[Cell]) -> BaseModel | list[RowProblem]:
        if layout_problem := self.find_layout_problem(row_number, cells):
            return [layout_problem]

        cells_by_index = dict(enumerate(cells))
        columns = self.mapping.columns
        cells_by_name = {columns[index].name: cells_by_index.get(index, "") for index in columns}
        currency = self.currency or format_cell(cells_by_name.get("currency", "")).upper()
        values: dict[str, object] = {"specs": self.read_specs(cells_by_index)}
        causes: dict[str, str] = {}
        for column in columns.values():
            try:
                value = self.parse_cell(cells_by_name[column.name], column.cell_type, currency)
            except CellError as error:
                causes[column.name] = str(error)
                continue
            if value != "":
                values[column.name] = value

        try:
            row = self.row_model.model_validate(values, context={"currency": self.currency})
        except ValidationError as error:
            causes = get_field_errors(error) | causes
        if not causes:
            return row
        return [
            create_problem(
                row_number, name.removeprefix("specs."), cells_by_name.get(name, ""), cause
            )
            for name, cause in causes.items()
        ]

    def read_specs(self, cells_by_index: dict[int, Cell]) -> dict[str, str]:
        """Return the other columns. A row model without a `specs` field ignores them."""
        return {
            heading: text
            for index, heading in self.mapping.other_headings.items()
            if (text := format_cell(cells_by_index.get(index, "")))
        }
