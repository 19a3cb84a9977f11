"""Passes many rows to PostgreSQL as one JSON parameter, so a write is one prepared statement."""

from collections.abc import Mapping, Sequence

from pydantic_core import to_json
from sqlalchemy import JSON, Text, bindparam, cast, func, literal_column, select
from sqlalchemy.dialects.postgresql import Insert, insert

from stowline.model_base import Base


def create_bulk_insert(model: type[Base], *column_names: str) -> Insert:
    """Build an INSERT into `model` that takes its rows from `encode_rows`."""
    rows = func.json_populate_recordset(
        literal_column(f"NULL::{model.__tablename__}"), cast(bindparam("rows", type_=Text), JSON)
    ).table_valued(*column_names)
    table = model.metadata.tables[model.__tablename__]
    return insert(table).from_select(column_names, select(rows), include_defaults=False)


def encode_rows(rows: Sequence[Mapping[str, object]]) -> dict[str, str]:
    return {"rows": to_json(rows).decode()}
