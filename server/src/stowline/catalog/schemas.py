from datetime import datetime
from uuid import UUID

from pydantic import Field

from stowline.catalog.models import StorageUnitKind
from stowline.schemas import ApiModel, Money


class Supplier(ApiModel):
    id: UUID
    name: str


# The fields that seldom differ between rows are adjacent, so that a page compresses better.
class Product(ApiModel):
    id: UUID
    part_number: str
    unit_price: Money
    specs: dict[str, str]
    lead_time_days: int | None
    name: str
    manufacturer: str
    moq: int
    supplier_id: UUID
    supplier_sku: str | None
    gtin: str | None = Field(description="14 digits")
    pack_quantity: int = Field(description="The pieces that one scan of the GTIN stands for")
    deleted: bool
    site_id: UUID
    updated_at: datetime


class StorageUnit(ApiModel):
    id: UUID
    site_id: UUID
    product_id: UUID | None
    building: str
    module: str
    unit_code: str
    kind: StorageUnitKind
    barcode: str
    restock_target: int
    on_hand: int
    counted_at: datetime | None
    on_order_quantities: dict[str, int] = Field(description="By product identifier")
    updated_at: datetime
    deleted: bool


class CatalogPage(ApiModel):
    products: list[Product]
    suppliers: list[Supplier] = Field(description="The suppliers of this page's products")
    storage_units: list[StorageUnit]
    next_since: str
    has_more: bool
    remaining_count: int | None = Field(
        description="The rows after this page. Only the response to includeCount=true has it"
    )


class StorageUnitMatch(ApiModel):
    id: UUID
    site_id: UUID


class StorageUnitMatches(ApiModel):
    items: list[StorageUnitMatch]


class ProductAssignment(ApiModel):
    product_id: UUID
