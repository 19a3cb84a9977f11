from datetime import UTC, datetime
from typing import Annotated

from pydantic import BaseModel, BeforeValidator
from sqlalchemy import Column as SqlColumn
from sqlalchemy import (
    ColumnElement,
    Integer,
    Text,
    Uuid,
    and_,
    case,
    cast,
    func,
    literal,
    select,
    update,
)

from stowline.catalog.models import Product, StorageUnit, StorageUnitKind, Supplier
from stowline.imports.columns import CellType, Column
from stowline.imports.kinds.catalog import CatalogImporter
from stowline.imports.staging import add_selected_problems, define_staging_table, select_problems
from stowline.schemas import Quantity, ShortText
from stowline.stock.models import StockMovementKind
from stowline.stock.movements import NewMovement, record_stock_movements

MOVEMENT_BATCH_SIZE = 5_000

COLUMNS = [
    Column("building", CellType.TEXT, "Building A", ("bldg",)),
    Column("module", CellType.TEXT, "Hall 1"),
    Column("unit_code", CellType.TEXT, "A-01-03", ("unit", "code", "bin code")),
    Column("kind", CellType.CHOICE, "bin", ("type", "unit type")),
    Column("barcode", CellType.TEXT, "IAD1-A0103", ("unit barcode",)),
    Column("restock_target", CellType.COUNT, "50", ("target", "target qty", "par", "par level")),
    Column(
        "on_hand",
        CellType.COUNT,
        "18",
        ("qty on hand", "quantity on hand", "on hand qty", "qoh", "in stock"),
    ),
    Column(
        "part_number",
        CellType.TEXT,
        "SFP-10G-SR",
        ("mpn", "part no", "part #", "p/n"),
        is_optional=True,
    ),
    Column("supplier", CellType.TEXT, "", ("vendor",), is_optional=True),
    Column("manufacturer", CellType.TEXT, "", ("mfr", "mfg"), is_optional=True),
]

STAGING = define_staging_table(
    "staged_storage_units",
    SqlColumn("building", Text),
    SqlColumn("module", Text),
    SqlColumn("unit_code", Text),
    SqlColumn("kind", Text),
    SqlColumn("barcode", Text),
    SqlColumn("restock_target", Integer),
    SqlColumn("on_hand", Integer),
    SqlColumn("part_number", Text),
    SqlColumn("supplier", Text),
    SqlColumn("manufacturer", Text),
    SqlColumn("product_id", Uuid),
    SqlColumn("product_match_count", Integer, server_default="0"),
)

DETAIL_FIELDS = ["building", "module", "unit_code", "kind", "restock_target", "product_id"]


def shorten_kind(kind: str) -> str:
    return StorageUnitKind.VENDING if kind == "vending machine" else kind


class StorageUnitRow(BaseModel):
    building: ShortText
    module: ShortText
    unit_code: ShortText
    kind: Annotated[StorageUnitKind, BeforeValidator(shorten_kind)]
    barcode: ShortText
    restock_target: Quantity
    on_hand: Quantity
    part_number: ShortText | None = None
    # These two choose among products that share the part number.
    supplier: ShortText | None = None
    manufacturer: ShortText | None = None


class StorageUnitImporter(CatalogImporter[StorageUnitRow]):
    columns = COLUMNS
    row_model = StorageUnitRow
    staging = STAGING
    model = StorageUnit
    key_column = "barcode"
    key_description = "barcode"

    def create_staged_row(self, row: StorageUnitRow) -> dict[str, object]:
        return row.model_dump(mode="json") | {"row_key": row.barcode}

    def is_staged_unit(self) -> ColumnElement[bool]:
        return (StorageUnit.site_id == self.site_id) & (StorageUnit.barcode == STAGING.c.barcode)

    def is_named_product(self) -> ColumnElement[bool]:
        supplier = func.coalesce(STAGING.c.supplier, Supplier.name)
        manufacturer = func.coalesce(STAGING.c.manufacturer, Product.manufacturer)
        return and_(
            Product.site_id == self.site_id,
            Product.supplier_id == Supplier.id,
            func.lower(Product.part_number) == func.lower(STAGING.c.part_number),
            func.lower(Supplier.name) == func.lower(supplier),
            func.lower(Product.manufacturer) == func.lower(manufacturer),
            ~Product.is_deleted,
        )

    async def resolve_products(self) -> None:
        matches = (
            select(
                STAGING.c.row_number,
                func.count().label("match_count"),
                cast(func.min(cast(Product.id, Text)), Uuid).label("product_id"),
            )
            .where(self.is_named_product())
            .group_by(STAGING.c.row_number)
            .subquery()
        )
        await self.session.execute(
            update(STAGING)
            .where(STAGING.c.row_number == matches.c.row_number)
            .values(product_id=matches.c.product_id, product_match_count=matches.c.match_count)
        )
        # A unit keeps its product when a second supplier lists the same part.
        await self.session.execute(
            update(STAGING)
            .where(self.is_staged_unit(), StorageUnit.product_id == Product.id)
            .where(self.is_named_product())
            .values(product_id=Product.id, product_match_count=1)
        )
        cause = case(
            (
                STAGING.c.product_match_count == 0,
                "No product of this site matches. Import the products first.",
            ),
            else_="Several products have this part number. "
            "Add a supplier or manufacturer column to choose one.",
        )
        problems = select_problems(
            STAGING.c.row_number, column="part_number", value=STAGING.c.part_number, cause=cause
        )
        await add_selected_problems(
            self.session,
            problems.where(STAGING.c.part_number.is_not(None), STAGING.c.product_match_count != 1),
        )

    async def compare_rows(self) -> None:
        staged_units = update(STAGING).where(self.is_staged_unit())
        await self.resolve_products()
        # Without a part number a unit keeps its product, which a buyer may have set in the app.
        await self.session.execute(
            staged_units.where(STAGING.c.part_number.is_(None)).values(
                product_id=StorageUnit.product_id
            )
        )
        is_unchanged = and_(
            ~StorageUnit.is_deleted,
            StorageUnit.imported_on_hand == STAGING.c.on_hand,
            *(
                getattr(StorageUnit, name).is_not_distinct_from(STAGING.c[name])
                for name in DETAIL_FIELDS
            ),
        )
        await self.session.execute(
            staged_units.values(existing_id=StorageUnit.id, is_unchanged=is_unchanged)
        )

    async def write_rows(self, row_count: int) -> None:
        # A new unit starts empty, so that its first level is recorded like any later one.
        await self.upsert_rows(
            {name: STAGING.c[name] for name in ["barcode", *DETAIL_FIELDS]}
            | {"on_hand": literal(0), "imported_on_hand": literal(0)},
            key_names=["barcode"],
            insert_only_names=("on_hand", "imported_on_hand"),
            updated_at=await self.reserve_row_timestamps(row_count),
        )
        await self.adjust_stock_levels()

    async def adjust_stock_levels(self) -> None:
        """Importing the same level again must not undo the receipts and counts made since."""
        has_new_level = self.is_staged_unit() & (StorageUnit.imported_on_hand != STAGING.c.on_hand)
        new_levels = await self.session.stream(
            select(StorageUnit.id, STAGING.c.on_hand).where(has_new_level)
        )
        async for levels in new_levels.partitions(MOVEMENT_BATCH_SIZE):
            movements = [
                NewMovement(
                    storage_unit_id=unit_id,
                    kind=StockMovementKind.IMPORT,
                    quantity=level,
                    occurred_at=datetime.now(UTC),
                    created_by=self.scope.user_id,
                )
                for unit_id, level in levels
            ]
            await record_stock_movements(self.session, site_id=self.site_id, movements=movements)
        await self.session.execute(
            update(StorageUnit)
            .where(has_new_level)
            .values(imported_on_hand=STAGING.c.on_hand)
            .execution_options(synchronize_session=False)
        )
