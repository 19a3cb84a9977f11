import asyncio
import sys
from collections.abc import Callable
from functools import partial
from pathlib import Path
from typing import Annotated

import typer

from stowline.commands.checks import exit_with_error, load_settings, require_current_schema
from stowline.database import DATABASE_OUTAGE_ERRORS
from stowline.errors import ApiError
from stowline.imports import service
from stowline.imports.kinds.registry import ImportKind
from stowline.imports.numbers import DecimalSeparator
from stowline.imports.report import ImportReport, RowProblem
from stowline.imports.service import ImportRequest
from stowline.imports.templates import create_template
from stowline.organizations.service import find_organization
from stowline.settings import DatabaseSettings
from stowline.standalone_transaction import begin_standalone_transaction

PROGRESS_STEP_COUNT = 100


def print_problem(problem: RowProblem) -> None:
    column = f", {problem.column}" if problem.column else ""
    value = f' "{problem.value}"' if problem.value else ""
    # On a terminal the progress bar still occupies the line.
    line_start = "\r\x1b[K" if sys.stderr.isatty() else ""
    typer.echo(f"{line_start}Row {problem.row_number}{column}{value}: {problem.cause}", err=True)


def print_report(report: ImportReport, *, kind: ImportKind) -> None:
    typer.echo(f"Read the file as {report.source_description}.")
    for heading, name in report.renamed_headings.items():
        typer.echo(f'Read "{heading}" as {name}.')
    if report.other_headings:
        outcome = "Kept as specs" if kind is ImportKind.PRODUCTS else "Ignored columns"
        typer.echo(f"{outcome}: {', '.join(report.other_headings)}.")
    typer.echo(
        f"{report.added_count:,} added, {report.changed_count:,} changed, "
        f"{report.unchanged_count:,} unchanged, {report.removed_count:,} removed, "
        f"{report.wrong_count:,} wrong."
    )


async def run_import(
    create_request: Callable[..., ImportRequest],
    *,
    organization_name: str | None,
    settings: DatabaseSettings,
) -> ImportReport:
    async with begin_standalone_transaction(settings) as session:
        organization = await find_organization(session, name=organization_name)
        with typer.progressbar(
            length=PROGRESS_STEP_COUNT,
            label="Reading rows",
            file=sys.stderr,
            hidden=not sys.stderr.isatty(),
        ) as bar:
            return await service.import_file(
                session,
                request=create_request(organization_id=organization.id),
                report_problem=print_problem,
                report_progress=lambda share: bar.update(
                    int(share * PROGRESS_STEP_COUNT) - bar.pos
                ),
            )


def import_file(
    kind: Annotated[ImportKind, typer.Argument(help="What the rows describe.")],
    file: Annotated[Path, typer.Argument(exists=True, dir_okay=False, help="A CSV or XLSX file.")],
    site: Annotated[
        str | None, typer.Option(help="The site's code, for products and storage-units.")
    ] = None,
    organization: Annotated[
        str | None, typer.Option(help="The organization's name, if there are several.")
    ] = None,
    dry_run: Annotated[
        bool, typer.Option("--dry-run", help="Report what would change, and change nothing.")
    ] = False,
    remove_missing: Annotated[
        bool,
        typer.Option(
            "--remove-missing",
            help="Remove the site's storage units that the file lacks, or the products that it "
            "lacks from the suppliers that it names.",
        ),
    ] = False,
    decimal_separator: Annotated[
        DecimalSeparator | None, typer.Option(help="How to read a number such as 1,234 or 1.234.")
    ] = None,
) -> None:
    """Add and update records from a file of up to 500,000 rows and 100 MB: every row, or none."""
    settings = load_settings(DatabaseSettings)
    require_current_schema(settings.database_url)
    create_request = partial(
        ImportRequest,
        kind=kind,
        path=file,
        site_code=site,
        decimal_separator=decimal_separator,
        should_remove_missing=remove_missing,
        is_dry_run=dry_run,
    )
    try:
        report = asyncio.run(
            run_import(create_request, organization_name=organization, settings=settings)
        )
    except ApiError as error:
        exit_with_error(error.message)
    except DATABASE_OUTAGE_ERRORS as error:
        exit_with_error(f"The database failed during the import: {str(error).splitlines()[0]}")
    print_report(report, kind=kind)
    if report.wrong_count:
        exit_with_error("Nothing was imported. Fix the rows above and import the file again.")
    if dry_run:
        typer.echo("This was a dry run. Nothing was imported.")


def print_template(
    kind: Annotated[ImportKind, typer.Argument(help="What the rows describe.")],
) -> None:
    """Print a CSV file to fill in and import."""
    typer.echo(create_template(kind), nl=False)
