"""Runs an import in a child process.

In a thread, parsing would hold the interpreter lock for seconds and slow every other request of the
worker. A workbook's shared strings would also stay in the worker's memory.
"""

import asyncio
import multiprocessing
from concurrent.futures import ProcessPoolExecutor
from dataclasses import dataclass, field
from pathlib import Path
from typing import TextIO

from stowline.errors import ApiError
from stowline.imports.errors import UnreadableFileError
from stowline.imports.report import ImportReport, RowProblem
from stowline.imports.service import ImportRequest, import_file
from stowline.settings import DatabaseSettings
from stowline.spreadsheet_output import format_csv_rows
from stowline.standalone_transaction import begin_standalone_transaction

MAXIMUM_LISTED_PROBLEM_COUNT = 100


@dataclass
class ProblemRecorder:
    file: TextIO
    first_problems: list[RowProblem] = field(default_factory=list)
    problem_count: int = 0

    def record(self, problem: RowProblem) -> None:
        self.file.write(format_csv_rows([problem]))
        self.problem_count += 1
        if self.problem_count <= MAXIMUM_LISTED_PROBLEM_COUNT:
            self.first_problems.append(problem)


@dataclass(frozen=True)
class ImportOutcome:
    report: ImportReport
    first_problems: list[RowProblem]
    problem_count: int


async def import_in_transaction(
    request: ImportRequest, settings: DatabaseSettings, recorder: ProblemRecorder
) -> ImportReport:
    async with begin_standalone_transaction(settings) as session:
        return await import_file(session, request=request, report_problem=recorder.record)


def run_import(
    request: ImportRequest, settings: DatabaseSettings, problems_path: Path
) -> ImportOutcome | str:
    """Return a refusal as its message, because an `ApiError` cannot be pickled."""
    with problems_path.open("w", encoding="utf-8-sig", newline="") as file:
        file.write(format_csv_rows([RowProblem._fields]))
        recorder = ProblemRecorder(file)
        try:
            report = asyncio.run(import_in_transaction(request, settings, recorder))
        except ApiError as error:
            return error.message
    return ImportOutcome(report, recorder.first_problems, recorder.problem_count)


async def import_in_child_process(
    request: ImportRequest, *, settings: DatabaseSettings, problems_path: Path
) -> ImportOutcome:
    """Write every problem to `problems_path` as CSV. The child commits its own transaction."""
    # A forked child would share the worker's database connections.
    executor = ProcessPoolExecutor(max_workers=1, mp_context=multiprocessing.get_context("spawn"))
    try:
        result = await asyncio.wrap_future(
            executor.submit(run_import, request, settings, problems_path)
        )
    finally:
        executor.shutdown(wait=False)
    if isinstance(result, str):
        raise UnreadableFileError(result)
    return result
