"""Passes rows to the server's importer, so that test data obeys the rules of real data."""

import csv
from collections.abc import Mapping, Sequence
from pathlib import Path
from tempfile import TemporaryDirectory
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from stowline.imports.kinds.registry import ImportKind
from stowline.imports.report import RowProblem
from stowline.imports.service import ImportRequest, import_file

# Keyed by the import's column names.
Row = Mapping[str, object]


def write_csv(path: Path, rows: Sequence[Row]) -> None:
    with path.open("w", encoding="utf-8", newline="") as file:
        writer = csv.DictWriter(file, dict.fromkeys(name for row in rows for name in row))
        writer.writeheader()
        writer.writerows(rows)


async def import_rows(
    session: AsyncSession,
    *,
    organization_id: UUID,
    kind: ImportKind,
    rows: Sequence[Row],
    site_code: str | None = None,
    should_remove_missing: bool = False,
) -> None:
    problems: list[RowProblem] = []
    with TemporaryDirectory() as directory:
        path = Path(directory, "rows.csv")
        write_csv(path, rows)
        request = ImportRequest(
            kind=kind,
            path=path,
            organization_id=organization_id,
            site_code=site_code,
            should_remove_missing=should_remove_missing,
        )
        await import_file(session, request=request, report_problem=problems.append)
    if problems:
        raise ValueError(f"The {kind} import refused rows: {problems}")
