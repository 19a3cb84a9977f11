import re
from typing import Annotated, Any

from pydantic import AfterValidator, BaseModel, Field, ValidationInfo
from pydantic_core import to_json
from sqlalchemy import (
    JSON,
    ColumnElement,
    Integer,
    Numeric,
    Text,
    Uuid,
    and_,
    cast,
    func,
    insert,
    literal,
    select,
    update,
)
from sqlalchemy import Column as SqlColumn
from sqlalchemy.dialects.postgresql import JSONB

from stowline.catalog.models import Product, Supplier
from stowline.imports.columns import CellType, Column
from stowline.imports.kinds.catalog import CatalogImporter
from stowline.imports.staging import define_staging_table
from stowline.schemas import LongText, MoneyInput, PositiveQuantity, ShortText

GTIN_PATTERN = re.compile(r"[0-9]{8}|[0-9]{11,14}")
GTIN_LENGTH = 14
MAXIMUM_LEAD_TIME_DAYS = 3_650
# A control character, which `clean_text` has removed from every value.
KEY_SEPARATOR = "\x1f"

COLUMNS = [
    Column(
        "supplier",
        CellType.TEXT,
        "Northline Supply",
        ("supplier name", "vendor", "vendor name", "distributor"),
    ),
    Column(
        "part_number",
        CellType.TEXT,
        "SFP-10G-SR",
        (
            "mpn",
            "part no",
            "part #",
            "p/n",
            "mfr part number",
            "mfr part no",
            "mfr part #",
            "mfr p/n",
            "mfg part number",
            "mfg part #",
            "manufacturer part number",
        ),
    ),
    Column(
        "manufacturer", CellType.TEXT, "Cisco", ("mfr", "mfg", "manufacturer name", "brand", "make")
    ),
    Column(
        "name",
        CellType.TEXT,
        "10GBASE-SR SFP+ transceiver",
        ("product name", "item name", "description", "product description", "item description"),
    ),
    Column(
        "unit_price",
        CellType.MONEY,
        "84.50",
        ("price", "unit cost", "cost", "price each", "net price"),
    ),
    Column(
        "moq",
        CellType.COUNT,
        "2",
        ("min qty", "min order qty", "minimum order", "minimum order quantity"),
        is_optional=True,
    ),
    Column("lead_time_days", CellType.COUNT, "5", ("lead time", "lead days"), is_optional=True),
    Column(
        "supplier_sku",
        CellType.TEXT,
        "NL-20417",
        ("sku", "vendor sku", "supplier part number", "vendor part number"),
        is_optional=True,
    ),
    Column("gtin", CellType.TEXT, "", ("upc", "ean", "upc code", "ean code"), is_optional=True),
    Column("pack_quantity", CellType.COUNT, "1", ("pack qty", "pack size"), is_optional=True),
    Column("currency", CellType.TEXT, "", ("currency code",), is_optional=True),
]

STAGING = define_staging_table(
    "staged_products",
    SqlColumn("supplier", Text),
    SqlColumn("supplier_id", Uuid),
    SqlColumn("import_key", Text),
    SqlColumn("part_number", Text),
    SqlColumn("manufacturer", Text),
    SqlColumn("name", Text),
    SqlColumn("unit_price", Numeric),
    SqlColumn("moq", Integer),
    SqlColumn("lead_time_days", Integer),
    SqlColumn("supplier_sku", Text),
    SqlColumn("gtin", Text),
    SqlColumn("pack_quantity", Integer),
    SqlColumn("specs", JSON),
)


def normalize_gtin(text: str) -> str:
    """Eleven digits are a UPC whose leading zero a spreadsheet dropped; its check digit holds."""
    digits = re.sub(r"[ -]", "", text)
    if not GTIN_PATTERN.fullmatch(digits):
        raise ValueError("Enter a GTIN, UPC or EAN of 8, 12, 13 or 14 digits.")
    gtin = digits.zfill(GTIN_LENGTH)
    if (3 * sum(map(int, gtin[::2])) + sum(map(int, gtin[1::2]))) % 10:
        raise ValueError("The check digit is wrong. Compare the number with the label.")
    return gtin


def check_site_currency(currency: str, info: ValidationInfo) -> str:
    assert info.context is not None
    if currency.upper() != info.context["currency"]:
        raise ValueError(f"The site's prices are in {info.context['currency']}.")
    return currency


class ProductRow(BaseModel):
    supplier: ShortText
    part_number: ShortText
    manufacturer: ShortText
    name: ShortText
    unit_price: MoneyInput
    moq: PositiveQuantity = 1
    lead_time_days: Annotated[int, Field(ge=0, le=MAXIMUM_LEAD_TIME_DAYS)] | None = None
    supplier_sku: ShortText | None = None
    gtin: Annotated[str, AfterValidator(normalize_gtin)] | None = None
    pack_quantity: PositiveQuantity = 1
    specs: dict[str, LongText]
    # Checked and not stored.
    currency: Annotated[str, AfterValidator(check_site_currency)] | None = None


STORED_FIELDS = [name for name in ProductRow.model_fields if name not in ("supplier", "currency")]


def has_stored_value(name: str) -> ColumnElement[bool]:
    stored: ColumnElement[Any] = getattr(Product, name)
    if name == "specs":
        # JSON has no equality operator, and a change of column order is not a change of specs.
        return cast(stored, JSONB) == cast(STAGING.c.specs, JSONB)
    return stored.is_not_distinct_from(STAGING.c[name])


class ProductImporter(CatalogImporter[ProductRow]):
    columns = COLUMNS
    row_model = ProductRow
    staging = STAGING
    model = Product
    key_column = "part_number"
    key_description = "supplier and SKU or, without a SKU, manufacturer and part number"

    def create_staged_row(self, row: ProductRow) -> dict[str, object]:
        import_key = row.supplier_sku or row.manufacturer.lower() + KEY_SEPARATOR + row.part_number
        return row.model_dump(exclude={"currency", "specs"}) | {
            "row_key": row.supplier.lower() + KEY_SEPARATOR + import_key,
            "import_key": import_key,
            "specs": to_json(row.specs).decode(),
        }

    async def resolve_suppliers(self) -> None:
        await self.session.execute(
            update(STAGING)
            .where(STAGING.c.supplier_id.is_(None))
            .where(Supplier.organization_id == self.scope.organization_id)
            .where(func.lower(Supplier.name) == func.lower(STAGING.c.supplier))
            .values(supplier_id=Supplier.id)
        )

    async def compare_rows(self) -> None:
        await self.resolve_suppliers()
        kept_names = [name for name in STORED_FIELDS if name in self.scope.absent_fields]
        comparisons = [has_stored_value(name) for name in STORED_FIELDS if name not in kept_names]
        await self.session.execute(
            update(STAGING)
            .where(Product.site_id == self.site_id, Product.supplier_id == STAGING.c.supplier_id)
            .where(Product.import_key == STAGING.c.import_key)
            .values(existing_id=Product.id, is_unchanged=and_(~Product.is_deleted, *comparisons))
            .values({name: getattr(Product, name) for name in kept_names})
        )

    def is_missing_from_file(self) -> ColumnElement[bool]:
        """A file is the new list of the suppliers that it names, and of no others."""
        is_listed_supplier = Product.supplier_id.in_(select(STAGING.c.supplier_id))
        return super().is_missing_from_file() & is_listed_supplier

    async def create_suppliers(self) -> None:
        new_suppliers = (
            select(literal(self.scope.organization_id), func.min(STAGING.c.supplier))
            .where(STAGING.c.supplier_id.is_(None))
            .group_by(func.lower(STAGING.c.supplier))
        )
        await self.session.execute(
            insert(Supplier).from_select(
                ["organization_id", "name"], new_suppliers, include_defaults=False
            )
        )
        await self.resolve_suppliers()

    async def write_rows(self, row_count: int) -> None:
        await self.create_suppliers()
        key_names = ["supplier_id", "import_key"]
        await self.upsert_rows(
            {name: STAGING.c[name] for name in [*key_names, *STORED_FIELDS]},
            key_names=key_names,
            updated_at=await self.reserve_row_timestamps(row_count),
        )
