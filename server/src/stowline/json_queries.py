"""Builds API schemas as JSON in PostgreSQL, so that a nested resource is read with one statement.

A large response is sent as PostgreSQL built it, which spares Python an object for each value.
"""

from typing import Any

from sqlalchemy import (
    ColumnElement,
    DateTime,
    Numeric,
    Select,
    Text,
    cast,
    func,
    literal_column,
    select,
)

from stowline.schemas import ApiModel

AnySelect = Select[*tuple[Any, ...]]

TIMESTAMP_FORMAT = 'YYYY-MM-DD"T"HH24:MI:SS.US"Z"'


def format_timestamp(column: ColumnElement[Any]) -> ColumnElement[Any]:
    """Write `column` as Pydantic does: in UTC, and a whole second without a fraction."""
    # The connection's time zone is not UTC if the environment sets PGTZ.
    text = func.to_char(func.timezone("UTC", column), TIMESTAMP_FORMAT)
    return func.replace(text, ".000000", "")


def format_column(column: ColumnElement[Any]) -> ColumnElement[Any]:
    if isinstance(column.type, DateTime):
        return format_timestamp(column)
    if isinstance(column.type, Numeric):
        # As a JSON number, a decimal would be parsed into a float.
        return cast(column, Text)
    return column


def select_fields(schema: type[ApiModel], statement: AnySelect) -> ColumnElement[Any]:
    """`statement` must have a column for each field of `schema`. Its other columns are left out."""
    columns = [
        format_column(statement.selected_columns[name]).label(field.alias)
        for name, field in schema.model_fields.items()
    ]
    rows = statement.with_only_columns(*columns)
    return rows.subquery().table_valued()


def convert_to_json(schema: type[ApiModel], statement: AnySelect) -> ColumnElement[Any]:
    """Return the only row of `statement` as a `schema` object, or NULL if it has none."""
    return select(func.row_to_json(select_fields(schema, statement))).scalar_subquery()


def aggregate_as_json(schema: type[ApiModel], statement: AnySelect) -> ColumnElement[Any]:
    """Return the rows of `statement`, in its order, as an array of `schema` objects."""
    array = func.json_agg(select_fields(schema, statement))
    return select(func.coalesce(array, literal_column("'[]'"))).scalar_subquery()


def select_json_text(schema: type[ApiModel], statement: AnySelect) -> Select[str]:
    """Select each row of `statement` as the JSON text of a `schema` object."""
    return select(cast(func.row_to_json(select_fields(schema, statement)), Text))
