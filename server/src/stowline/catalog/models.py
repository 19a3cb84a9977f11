from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import JSON, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from stowline.model_base import Base, Entity


class CatalogClock(Base):
    """The last `updated_at` given to a site's products and storage units, and their lock."""

    __tablename__ = "catalog_clocks"

    site_id: Mapped[UUID] = mapped_column(ForeignKey("sites.id"), primary_key=True)
    last_timestamp: Mapped[datetime]


class Supplier(Entity):
    __tablename__ = "suppliers"
    __table_args__ = (UniqueConstraint("organization_id", "name"),)

    organization_id: Mapped[UUID] = mapped_column(ForeignKey("organizations.id"))
    name: Mapped[str]
    order_email: Mapped[str | None]


class Product(Entity):
    __tablename__ = "products"
    __table_args__ = (
        UniqueConstraint("site_id", "supplier_id", "import_key"),
        Index(None, "site_id", "updated_at"),
    )

    site_id: Mapped[UUID] = mapped_column(ForeignKey("sites.id"))
    supplier_id: Mapped[UUID] = mapped_column(ForeignKey("suppliers.id"))
    # Identifies the product in its supplier's list: the SKU, else manufacturer and part number.
    import_key: Mapped[str]
    part_number: Mapped[str]
    manufacturer: Mapped[str]
    name: Mapped[str]
    supplier_sku: Mapped[str | None]
    # Always 14 digits.
    gtin: Mapped[str | None]
    pack_quantity: Mapped[int] = mapped_column(default=1)
    # JSON, because JSONB does not keep the order of keys.
    specs: Mapped[dict[str, str]] = mapped_column(JSON, default=dict)
    unit_price: Mapped[Decimal]
    moq: Mapped[int] = mapped_column(default=1)
    lead_time_days: Mapped[int | None]
    is_deleted: Mapped[bool] = mapped_column(default=False)
    updated_at: Mapped[datetime]


class StorageUnitKind(StrEnum):
    BIN = "bin"
    DRAWER = "drawer"
    VENDING = "vending"


class StorageUnit(Entity):
    __tablename__ = "storage_units"
    __table_args__ = (UniqueConstraint("site_id", "barcode"), Index(None, "site_id", "updated_at"))

    site_id: Mapped[UUID] = mapped_column(ForeignKey("sites.id"))
    product_id: Mapped[UUID | None] = mapped_column(ForeignKey("products.id"))
    building: Mapped[str]
    module: Mapped[str]
    unit_code: Mapped[str]
    kind: Mapped[StorageUnitKind]
    barcode: Mapped[str]
    restock_target: Mapped[int]
    # Equals the sum of the unit's StockMovement.applied_change.
    on_hand: Mapped[int]
    imported_on_hand: Mapped[int]
    # When the latest count was made. Movements that occurred before it are already included.
    counted_at: Mapped[datetime | None]
    is_deleted: Mapped[bool] = mapped_column(default=False)
    updated_at: Mapped[datetime]
