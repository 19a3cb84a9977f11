from abc import ABC, abstractmethod
from dataclasses import dataclass
from typing import ClassVar, Generic, TypeVar
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import Table
from sqlalchemy.ext.asyncio import AsyncSession

from stowline.imports.columns import Column

RowT = TypeVar("RowT", bound=BaseModel)


@dataclass(frozen=True)
class ImportScope:
    organization_id: UUID
    # None when the command line runs the import.
    user_id: UUID | None
    # Set for the kinds that belong to a site.
    site_id: UUID | None
    # The optional fields for which the file has no column. Their stored values are kept.
    absent_fields: frozenset[str]
    should_remove_missing: bool


@dataclass
class Importer(ABC, Generic[RowT]):
    """One kind's steps, in the order in which `import_file` calls them."""

    session: AsyncSession
    scope: ImportScope

    columns: ClassVar[list[Column]]
    row_model: ClassVar[type[BaseModel]]
    staging: ClassVar[Table]
    # The column and the words with which a duplicate row is reported.
    key_column: ClassVar[str]
    key_description: ClassVar[str]
    needs_site: ClassVar[bool] = False

    @abstractmethod
    def create_staged_row(self, row: RowT) -> dict[str, object]:
        """Return the values of `staging` for one row, including `row_key`."""

    @abstractmethod
    async def compare_rows(self) -> None:
        """Set `existing_id` and `is_unchanged`, and add the problems that stored records reveal."""

    async def count_removals(self) -> int:
        return 0

    @abstractmethod
    async def apply_rows(self) -> None:
        """Store the new and the changed rows. Called only if no row is wrong."""
