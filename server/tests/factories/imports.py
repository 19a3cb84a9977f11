"""Import files, and what an import makes of them."""

import asyncio
from dataclasses import dataclass
from io import BytesIO
from pathlib import Path
from tempfile import TemporaryDirectory

from openpyxl import Workbook
from sqlalchemy import select

from stowline.catalog.models import CatalogClock, Product, StorageUnit
from stowline.imports.kinds.registry import IMPORTERS, ImportKind
from stowline.imports.report import ImportReport, RowProblem
from stowline.imports.service import ImportRequest, import_file

PRODUCT_HEADER = "supplier,part_number,manufacturer,name,unit_price"


@dataclass
class ImportResult:
    report: ImportReport
    problems: list[RowProblem]

    @property
    def counts(self):
        """The counts that are not 0."""
        names = ["added", "changed", "unchanged", "removed", "wrong"]
        return {name: count for name in names if (count := getattr(self.report, f"{name}_count"))}

    @property
    def problem_cells(self):
        return [(problem.row_number, problem.column) for problem in self.problems]


def join_lines(*lines):
    return "\n".join(lines) + "\n"


def create_workbook(*rows, number_formats=None):
    workbook = Workbook()
    for row in rows:
        workbook.active.append(row)
    for coordinate, number_format in (number_formats or {}).items():
        workbook.active[coordinate].number_format = number_format
    return workbook


def encode_content(content):
    if isinstance(content, Workbook):
        output = BytesIO()
        content.save(output)
        return output.getvalue()
    return content.encode() if isinstance(content, str) else content


async def run_import(warehouse, kind, content, **options):
    """`content` is text, bytes or a workbook."""
    problems = []
    site_code = warehouse.site.code if IMPORTERS[kind].needs_site else None
    with TemporaryDirectory() as directory:
        path = Path(directory, "upload")
        await asyncio.to_thread(path.write_bytes, encode_content(content))
        request = ImportRequest(
            ImportKind(kind), path, warehouse.organization.id, site_code=site_code, **options
        )
        async with warehouse.begin_transaction() as session:
            report = await import_file(session, request=request, report_problem=problems.append)
    return ImportResult(report, problems)


async def import_products(warehouse, *lines, header=PRODUCT_HEADER, **options):
    return await run_import(warehouse, "products", join_lines(header, *lines), **options)


async def list_rows(warehouse, statement):
    async with warehouse.begin_transaction() as session:
        return list(await session.scalars(statement))


async def list_products(warehouse):
    statement = select(Product).where(Product.site_id == warehouse.site.id)
    return await list_rows(warehouse, statement.order_by(Product.part_number))


async def list_units(warehouse):
    statement = select(StorageUnit).where(StorageUnit.site_id == warehouse.site.id)
    return await list_rows(warehouse, statement.order_by(StorageUnit.barcode))


async def get_catalog_timestamp(warehouse):
    statement = select(CatalogClock.last_timestamp).where(CatalogClock.site_id == warehouse.site.id)
    return await list_rows(warehouse, statement)
