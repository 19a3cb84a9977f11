"""Imports a CSV or XLSX file: an upsert of every row, or of none.

Parsing keeps a processor busy for seconds, so a server worker runs it in a process of its own
(`imports.process`).
"""

from collections.abc import Callable
from dataclasses import dataclass
from itertools import islice
from pathlib import Path
from typing import Any
from uuid import UUID

from sqlalchemy import Table, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from stowline.errors import InvalidInputError
from stowline.imports import staging
from stowline.imports.columns import ColumnSet, HeaderMapping, normalize_heading
from stowline.imports.errors import UnreadableFileError
from stowline.imports.files.table import open_table
from stowline.imports.kinds.base import Importer, ImportScope
from stowline.imports.kinds.registry import IMPORTERS, ImportKind
from stowline.imports.limits import check_row_count
from stowline.imports.numbers import DecimalSeparator
from stowline.imports.report import ImportReport, RowProblem
from stowline.imports.rows import RowParser
from stowline.imports.text import format_cell
from stowline.organizations.service import lock_organization
from stowline.sites.administration import list_organization_sites
from stowline.sites.models import Site

BATCH_SIZE = 2_000

# Receives the share of the file that has been read, from 0 to 1.
ProgressCallback = Callable[[float], None]


@dataclass(frozen=True)
class ImportRequest:
    kind: ImportKind
    path: Path
    organization_id: UUID
    user_id: UUID | None = None
    site_code: str | None = None
    decimal_separator: DecimalSeparator | None = None
    should_remove_missing: bool = False
    is_dry_run: bool = False


async def resolve_site(session: AsyncSession, request: ImportRequest) -> Site | None:
    if not IMPORTERS[request.kind].needs_site:
        if request.site_code or request.should_remove_missing:
            raise InvalidInputError(
                "option_not_applicable",
                "--site and --remove-missing apply only to products and storage-units.",
            )
        return None
    sites = await list_organization_sites(session, organization_id=request.organization_id)
    if not sites:
        raise InvalidInputError("no_site", "The organization has no site. Import the sites first.")
    if request.site_code is None and len(sites) == 1:
        return sites[0]
    for site in sites:
        if site.code.lower() == (request.site_code or "").lower():
            return site
    codes = ", ".join(site.code for site in sites)
    raise InvalidInputError("unknown_site", f"--site must be one of {codes}.")


def list_absent_fields(importer_class: type[Importer[Any]], mapping: HeaderMapping) -> set[str]:
    present_fields = {column.name for column in mapping.columns.values()}
    if mapping.other_headings:
        present_fields.add("specs")
    return importer_class.row_model.model_fields.keys() - present_fields


async def stage_rows(
    importer: Importer[Any], parser: RowParser, report_progress: ProgressCallback | None
) -> None:
    last_row_number = parser.table.sheet.estimate_last_row_number()
    rows = parser.table.read_data_rows()
    row_count = 0
    while batch := list(islice(rows, BATCH_SIZE)):
        row_count += len(batch)
        check_row_count(row_count)
        staged_rows, problems = [], []
        for row_number, cells in batch:
            result = parser.parse_row(row_number, cells)
            if isinstance(result, list):
                problems.extend(result)
            else:
                staged_rows.append(importer.create_staged_row(result) | {"row_number": row_number})
        await staging.copy_rows(importer.session, importer.staging, staged_rows)
        await staging.add_problems(importer.session, problems)
        if report_progress:
            report_progress(row_number / max(row_number, last_row_number))
    if row_count == 0:
        raise UnreadableFileError("The file has no rows under its header.")
    await staging.analyze_table(importer.session, importer.staging)


async def count_rows(session: AsyncSession, rows: Table) -> tuple[int, int, int, int]:
    """Count the added, changed, unchanged and wrong rows."""
    problem_row_number = staging.PROBLEMS.c.row_number
    is_new = rows.c.existing_id.is_(None)
    statement = select(
        func.count().filter(is_new),
        func.count().filter(~is_new, ~rows.c.is_unchanged),
        func.count().filter(rows.c.is_unchanged),
    ).where(~exists().where(problem_row_number == rows.c.row_number))
    added_count, changed_count, unchanged_count = (await session.execute(statement)).one()
    wrong_rows = await session.execute(select(func.count(problem_row_number.distinct())))
    return added_count, changed_count, unchanged_count, wrong_rows.scalar_one()


def list_renamed_headings(parser: RowParser) -> dict[str, str]:
    names = {
        format_cell(parser.table.header[index]): column.name
        for index, column in parser.mapping.columns.items()
    }
    return {
        heading: name
        for heading, name in names.items()
        if normalize_heading(heading) != normalize_heading(name)
    }


async def compare_and_apply(
    importer: Importer[Any], parser: RowParser, *, is_dry_run: bool
) -> ImportReport:
    session = importer.session
    await staging.add_duplicate_problems(
        session,
        staging=importer.staging,
        key_column=importer.key_column,
        key_description=importer.key_description,
    )
    if not is_dry_run:
        await lock_organization(session, organization_id=importer.scope.organization_id)
    await importer.compare_rows()
    await staging.analyze_table(session, importer.staging)
    added, changed, unchanged, wrong = await count_rows(session, importer.staging)
    report = ImportReport(
        added_count=added,
        changed_count=changed,
        unchanged_count=unchanged,
        wrong_count=wrong,
        # A wrong row is not staged, so its record would be counted as missing from the file.
        removed_count=0 if wrong else await importer.count_removals(),
        is_applied=not wrong and not is_dry_run,
        source_description=parser.table.sheet.description,
        renamed_headings=list_renamed_headings(parser),
        other_headings=list(parser.mapping.other_headings.values()),
    )
    if report.is_applied:
        await importer.apply_rows()
    return report


async def import_file(
    session: AsyncSession,
    *,
    request: ImportRequest,
    report_problem: Callable[[RowProblem], object],
    report_progress: ProgressCallback | None = None,
) -> ImportReport:
    """Call `report_problem` for each problem, in row order. With any, nothing is written."""
    importer_class = IMPORTERS[request.kind]
    site = await resolve_site(session, request)
    currency = site.currency if site else None
    columns = ColumnSet(importer_class.columns, currency=currency)
    with open_table(request.path, columns=columns) as table:
        mapping = columns.map_header(table.header)
        parser = RowParser(
            table, mapping, importer_class.row_model, currency, request.decimal_separator
        )
        scope = ImportScope(
            organization_id=request.organization_id,
            user_id=request.user_id,
            site_id=site.id if site else None,
            absent_fields=frozenset(list_absent_fields(importer_class, mapping)),
            should_remove_missing=request.should_remove_missing,
        )
        importer = importer_class(session, scope)
        async with staging.create_temporary_tables(session, staging=importer.staging):
            await stage_rows(importer, parser, report_progress)
            report = await compare_and_apply(importer, parser, is_dry_run=request.is_dry_run)
            async for problem in staging.stream_problems(session):
                report_problem(problem)
    return report
