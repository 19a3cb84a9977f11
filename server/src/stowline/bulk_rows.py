"""Passes many rows to PostgreSQL as one JSON parameter, so a write is one prepared statement."""

from collections.abc import Mapping, Sequence

from pydantic_core import to_json
from sqlalchemy import (
    JSON,
    TableValuedAlias,
    Text,
    Update,
    bindparam,
    cast,
    func,
    literal_column,
    select,
    update,
)
from sqlalchemy.dialects.postgresql import Insert, insert

from stowline.model_base import Base


def decode_rows(model: type[Base], *column_names: str) -> TableValuedAlias:
    return func.json_populate_recordset(
        literal_column(f"NULL::{model.__tablename__}"), cast(bindparam("rows", type_=Text), JSON)
    ).table_valued(*column_names)


def create_bulk_insert(model: type[Base], *column_names: str) -> Insert:
    """Build an INSERT into `model` that takes its rows from `encode_rows`."""
    rows = decode_rows(model, *column_names)
    table = model.metadata.tables[model.__tablename__]
    return insert(table).from_select(column_names, select(rows), include_defaults=False)


def create_bulk_update(model: type[Base], *column_names: str) -> Update:
    """Build an UPDATE of `model` that takes its rows, each with its `id`, from `encode_rows`."""
    rows = decode_rows(model, "id", *column_names)
    table = model.metadata.tables[model.__tablename__]
    values = {name: rows.c[name] for name in column_names}
    return update(table).where(table.c.id == rows.c.id).values(values)


def encode_rows(rows: Sequence[Mapping[str, object]]) -> dict[str, str]:
    return {"rows": to_json(rows).decode()}
