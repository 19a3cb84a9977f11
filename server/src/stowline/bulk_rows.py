"""Writes many rows, of one table or several, with one prepared statement.

A statement's round trip costs more than its rows do, so the frequent writes use few of them.
"""

from collections.abc import Sequence
from typing import Any

from pydantic_core import to_json
from sqlalchemy import (
    JSON,
    Select,
    Table,
    TableValuedAlias,
    Text,
    Update,
    bindparam,
    cast,
    func,
    literal_column,
    null,
    select,
    update,
)
from sqlalchemy.dialects.postgresql import Insert, insert

from stowline.model_base import Base

# The values of a row, by column name.
Row = dict[str, Any]


def get_table(model: type[Base]) -> Table:
    return model.metadata.tables[model.__tablename__]


def get_parameter_name(model: type[Base]) -> str:
    return f"{model.__tablename__}_rows"


def encode_rows(model: type[Base], rows: Sequence[Row]) -> dict[str, str]:
    """Return the parameters of a bulk insert or update of `model`: `rows` as one JSON array."""
    return {get_parameter_name(model): to_json(rows).decode()}


def decode_rows(model: type[Base], *column_names: str) -> TableValuedAlias:
    rows = cast(bindparam(get_parameter_name(model), type_=Text), JSON)
    return func.json_populate_recordset(
        literal_column(f"NULL::{model.__tablename__}"), rows
    ).table_valued(*column_names)


def create_bulk_insert(model: type[Base], *, has_ids: bool = False) -> Insert:
    """Build an INSERT into `model` that takes its rows from `encode_rows`.

    A column that a row omits is NULL, even if `model` gives it a `default`. PostgreSQL fills in
    the columns with a server default, such as `created_at`, and `id` too unless `has_ids` is set.
    """
    table = get_table(model)
    column_names = [
        column.name
        for column in table.columns
        if column.server_default is None or (has_ids and column.primary_key)
    ]
    rows = select(decode_rows(model, *column_names))
    return insert(table).from_select(column_names, rows, include_defaults=False)


def create_bulk_update(model: type[Base], *column_names: str) -> Update:
    """Build an UPDATE of `model` that takes its rows, with their keys, from `encode_rows`."""
    table = get_table(model)
    rows = decode_rows(model, *table.primary_key.columns.keys(), *column_names)
    return (
        update(table)
        .where(*(column == rows.c[column.name] for column in table.primary_key))
        .values({name: rows.c[name] for name in column_names})
    )


def combine_writes(*writes: Insert | Update) -> Select[None]:
    """Build one statement that runs all of `writes`, each on a different table.

    They run in no fixed order and do not see each other's rows. Foreign keys are checked last.
    """
    return select(null()).add_cte(*(write.cte() for write in writes))
