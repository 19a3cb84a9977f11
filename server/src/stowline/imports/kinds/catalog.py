"""What the imports of products and storage units share: both write to a site's catalog feed."""

from abc import abstractmethod
from typing import Any, ClassVar
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, Interval, Uuid, cast, exists, func, literal, select, update
from sqlalchemy.dialects.postgresql import insert

from stowline.catalog.clock import TIMESTAMP_STEP, reserve_timestamps
from stowline.catalog.models import Product, StorageUnit
from stowline.imports.kinds.base import Importer, RowT

ROW_NUMBER_DIGIT_COUNT = 8


def generate_row_ids() -> ColumnElement[UUID]:
    """Give the selected rows one random prefix, followed by their row numbers.

    Such identifiers make the catalog's download a third smaller than wholly random ones do, and are
    appended to indexes, on the server and on devices, instead of being scattered over them.
    """
    prefix = uuid4().hex[:-ROW_NUMBER_DIGIT_COUNT]
    suffix = func.lpad(func.to_hex(func.row_number().over()), ROW_NUMBER_DIGIT_COUNT, "0")
    return cast(func.concat(prefix, suffix), Uuid)


class CatalogImporter(Importer[RowT]):
    needs_site = True
    model: ClassVar[type[Product] | type[StorageUnit]]

    @property
    def site_id(self) -> UUID:
        assert self.scope.site_id is not None
        return self.scope.site_id

    def is_missing_from_file(self) -> ColumnElement[bool]:
        is_in_file = exists().where(self.staging.c.existing_id == self.model.id)
        return (self.model.site_id == self.site_id) & ~self.model.is_deleted & ~is_in_file

    async def count_removals(self) -> int:
        if not self.scope.should_remove_missing:
            return 0
        statement = select(func.count()).select_from(self.model).where(self.is_missing_from_file())
        return (await self.session.execute(statement)).scalar_one()

    async def reserve_row_timestamps(self, row_count: int) -> ColumnElement[Any]:
        """Take the catalog lock, and return an expression that gives each selected row its own."""
        first = await reserve_timestamps(self.session, site_id=self.site_id, row_count=row_count)
        return literal(first) + (func.row_number().over() - 1) * literal(TIMESTAMP_STEP, Interval)

    async def remove_missing_rows(self, row_count: int) -> None:
        updated_at = await self.reserve_row_timestamps(row_count)
        missing_rows = (
            select(self.model.id, updated_at.label("updated_at"))
            .where(self.is_missing_from_file())
            .subquery()
        )
        await self.session.execute(
            update(self.model)
            .where(self.model.id == missing_rows.c.id)
            .values(is_deleted=True, updated_at=missing_rows.c.updated_at)
            .execution_options(synchronize_session=False)
        )

    async def upsert_rows(
        self,
        values: dict[str, ColumnElement[Any]],
        *,
        key_names: list[str],
        updated_at: ColumnElement[Any],
        insert_only_names: tuple[str, ...] = (),
    ) -> None:
        """Store `values` for each staged row that is new or changed, and restore a removed one."""
        values = values | {
            "id": generate_row_ids(),
            "site_id": literal(self.site_id),
            "is_deleted": literal(False),
            "updated_at": updated_at,
        }
        rows = select(*values.values()).where(~self.staging.c.is_unchanged)
        statement = insert(self.model).from_select(list(values), rows, include_defaults=False)
        kept_names = {"id", "site_id", *key_names, *insert_only_names}
        await self.session.execute(
            statement.on_conflict_do_update(
                index_elements=["site_id", *key_names],
                set_={name: statement.excluded[name] for name in values if name not in kept_names},
            )
        )

    @abstractmethod
    async def write_rows(self, row_count: int) -> None:
        """Store the `row_count` staged rows that are new or changed."""

    async def apply_rows(self) -> None:
        """The catalog lock is taken only if a row changes, so the same file causes no download."""
        if removal_count := await self.count_removals():
            await self.remove_missing_rows(removal_count)
        if row_count := await self.session.scalar(
            select(func.count()).where(~self.staging.c.is_unchanged)
        ):
            await self.write_rows(row_count)
