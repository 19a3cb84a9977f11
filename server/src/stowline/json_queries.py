"""Builds JSON in PostgreSQL, so that a nested resource is read with one statement."""

from typing import Any

from sqlalchemy import ColumnElement, Select, func, literal_column, select


def aggregate_as_json(statement: Select[*tuple[Any, ...]]) -> ColumnElement[Any]:
    """Return the rows of `statement`, in its order, as an array of objects keyed by label.

    Cast a NUMERIC column to text first: as a JSON number it would be parsed into a float.
    """
    rows = statement.subquery()
    array = func.coalesce(func.json_agg(rows.table_valued()), literal_column("'[]'"))
    return select(array).scalar_subquery()
