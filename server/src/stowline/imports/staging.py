"""Temporary tables that hold a file's rows, so that the import's memory does not grow with it."""

from collections.abc import AsyncIterator, Iterable, Sequence
from contextlib import asynccontextmanager
from typing import Any

from psycopg import AsyncConnection, sql
from sqlalchemy import (
    Boolean,
    Column,
    ColumnElement,
    Integer,
    MetaData,
    Select,
    Table,
    Text,
    Uuid,
    func,
    insert,
    literal,
    select,
    text,
)
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.schema import CreateTable, DropTable

from stowline.imports.report import RowProblem

STREAM_BATCH_SIZE = 1_000

PROBLEMS = Table(
    "import_problems",
    MetaData(),
    Column("row_number", Integer),
    Column("column", Text),
    Column("value", Text),
    Column("cause", Text),
    prefixes=["TEMPORARY"],
)


def define_staging_table(name: str, *columns: Column[Any]) -> Table:
    return Table(
        name,
        MetaData(),
        Column("row_number", Integer),
        # Two rows of a file with the same key describe the same record.
        Column("row_key", Text),
        # These two are set when the rows are compared with the stored records.
        Column("existing_id", Uuid),
        Column("is_unchanged", Boolean, server_default="false"),
        *columns,
        prefixes=["TEMPORARY"],
    )


@asynccontextmanager
async def create_temporary_tables(session: AsyncSession, *, staging: Table) -> AsyncIterator[None]:
    """After an exception, the transaction's rollback drops the tables."""
    for table in (staging, PROBLEMS):
        await session.execute(CreateTable(table))
    yield
    for table in (staging, PROBLEMS):
        await session.execute(DropTable(table))


async def copy_rows(session: AsyncSession, table: Table, rows: Sequence[dict[str, object]]) -> None:
    """Write `rows`, which all have the same keys, with COPY."""
    if not rows:
        return
    pooled_connection = await (await session.connection()).get_raw_connection()
    connection = pooled_connection.driver_connection
    assert isinstance(connection, AsyncConnection)
    statement = sql.SQL("COPY {} ({}) FROM STDIN").format(
        sql.Identifier(table.name), sql.SQL(", ").join(map(sql.Identifier, rows[0]))
    )
    async with connection.cursor() as cursor, cursor.copy(statement) as copy:
        for row in rows:
            await copy.write_row(tuple(row.values()))


async def analyze_table(session: AsyncSession, table: Table) -> None:
    """Autovacuum cannot see a temporary table, and joins are planned badly without statistics."""
    await session.execute(text(f"ANALYZE {table.name}"))


async def add_problems(session: AsyncSession, problems: Iterable[RowProblem]) -> None:
    await copy_rows(session, PROBLEMS, [problem._asdict() for problem in problems])


def select_problems(
    row_number: ColumnElement[int],
    *,
    column: str,
    value: ColumnElement[Any],
    cause: str | ColumnElement[str],
) -> Select[int, str, Any, str]:
    return select(
        row_number, literal(column), value, literal(cause) if isinstance(cause, str) else cause
    )


async def add_selected_problems(
    session: AsyncSession, problems: Select[int, str, Any, str]
) -> None:
    await session.execute(insert(PROBLEMS).from_select(RowProblem._fields, problems))


async def add_duplicate_problems(
    session: AsyncSession, *, staging: Table, key_column: str, key_description: str
) -> None:
    first_row_number = func.min(staging.c.row_number).over(partition_by=staging.c.row_key)
    rows = select(
        staging.c.row_number, staging.c[key_column], first_row_number.label("first_row_number")
    ).subquery()
    cause = func.concat(
        "Duplicate of row ", rows.c.first_row_number, f", which has the same {key_description}."
    )
    problems = select_problems(
        rows.c.row_number, column=key_column, value=rows.c[key_column], cause=cause
    )
    await add_selected_problems(
        session, problems.where(rows.c.row_number > rows.c.first_row_number)
    )


async def stream_problems(session: AsyncSession) -> AsyncIterator[RowProblem]:
    statement = select(PROBLEMS).order_by(PROBLEMS.c.row_number, PROBLEMS.c.column)
    async for row in await session.stream(statement.execution_options(yield_per=STREAM_BATCH_SIZE)):
        yield RowProblem(*row)
