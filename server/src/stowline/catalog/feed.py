"""The incremental catalog feed. PostgreSQL builds the JSON, which keeps the event loop free."""

from datetime import UTC, datetime
from typing import Any
from uuid import UUID

from sqlalchemy import (
    Boolean,
    ColumnElement,
    Integer,
    Select,
    Text,
    any_,
    bindparam,
    cast,
    func,
    literal_column,
    select,
    union_all,
)
from sqlalchemy.ext.asyncio import AsyncSession

from stowline.catalog.models import Product, StorageUnit, Supplier
from stowline.json_queries import aggregate_as_json
from stowline.orders.models import IS_ON_ORDER, ON_ORDER_QUANTITY, OrderAllocation, OrderLine

FeedModel = type[Product] | type[StorageUnit]

# The offset is written as Z, because a "+" in a query string would need escaping.
CURSOR_FORMAT = "%Y-%m-%dT%H:%M:%S.%fZ"


def is_changed(model: FeedModel) -> ColumnElement[bool]:
    return (model.site_id == bindparam("site_id")) & (model.updated_at > bindparam("since"))


def is_in_page(model: FeedModel) -> ColumnElement[bool]:
    return is_changed(model) & (model.updated_at <= bindparam("until"))


def select_on_order_quantities() -> ColumnElement[Any]:
    totals = (
        select(OrderLine.product_id, func.sum(ON_ORDER_QUANTITY).label("quantity"))
        .join(OrderAllocation)
        .where(OrderAllocation.storage_unit_id == StorageUnit.id, IS_ON_ORDER)
        .group_by(OrderLine.product_id)
        .correlate(StorageUnit)
        .subquery()
    )
    by_product = func.json_object_agg(totals.c.product_id, totals.c.quantity)
    return select(func.coalesce(by_product, literal_column("'{}'"))).scalar_subquery()


PAGE_PRODUCTS = select(
    Product.id,
    Product.site_id.label("siteId"),
    Product.supplier_id.label("supplierId"),
    Product.part_number.label("partNumber"),
    Product.manufacturer,
    Product.name,
    Product.supplier_sku.label("supplierSku"),
    Product.gtin,
    Product.pack_quantity.label("packQuantity"),
    Product.specs,
    cast(Product.unit_price, Text).label("unitPrice"),
    Product.moq,
    Product.lead_time_days.label("leadTimeDays"),
    Product.updated_at.label("updatedAt"),
    Product.is_deleted.label("deleted"),
).where(is_in_page(Product))

PAGE_SUPPLIER_IDS = select(Product.supplier_id).where(is_in_page(Product)).distinct()

# With IN, the planner may search all of each supplier's products for one that is in the page.
PAGE_SUPPLIERS = select(Supplier.id, Supplier.name).where(
    Supplier.id == any_(func.array(PAGE_SUPPLIER_IDS.scalar_subquery()))
)

PAGE_STORAGE_UNITS = select(
    StorageUnit.id,
    StorageUnit.site_id.label("siteId"),
    StorageUnit.product_id.label("productId"),
    StorageUnit.building,
    StorageUnit.module,
    StorageUnit.unit_code.label("unitCode"),
    StorageUnit.kind,
    StorageUnit.barcode,
    StorageUnit.restock_target.label("restockTarget"),
    StorageUnit.on_hand.label("onHand"),
    StorageUnit.counted_at.label("countedAt"),
    select_on_order_quantities().label("onOrderQuantities"),
    StorageUnit.updated_at.label("updatedAt"),
    StorageUnit.is_deleted.label("deleted"),
).where(is_in_page(StorageUnit))

PAGE = select(
    aggregate_as_json(PAGE_PRODUCTS).label("products"),
    aggregate_as_json(PAGE_SUPPLIERS).label("suppliers"),
    aggregate_as_json(PAGE_STORAGE_UNITS).label("storageUnits"),
    bindparam("next_since", type_=Text).label("nextSince"),
    cast(bindparam("has_more"), Boolean).label("hasMore"),
    bindparam("remaining_count", type_=Integer).label("remainingCount"),
).subquery()

SELECT_PAGE_JSON = select(cast(func.row_to_json(PAGE.table_valued()), Text))


def select_change_times(model: FeedModel) -> Select[datetime]:
    return select(model.updated_at).where(is_changed(model))


def select_first_change_times(model: FeedModel) -> Select[datetime]:
    return select_change_times(model).order_by(model.updated_at).limit(bindparam("limit"))


COUNT_CHANGES = select(func.count()).select_from(
    union_all(select_change_times(Product), select_change_times(StorageUnit)).subquery()
)

# Each table is limited before the union, or PostgreSQL would sort every remaining row.
PAGE_CHANGES = (
    union_all(select_first_change_times(Product), select_first_change_times(StorageUnit))
    .order_by("updated_at")
    .limit(bindparam("limit"))
    .subquery()
)

SELECT_PAGE_END = select(func.count(), func.max(PAGE_CHANGES.c.updated_at))


async def build_catalog_page(
    session: AsyncSession, *, site_id: UUID, since: datetime, limit: int, include_count: bool
) -> str:
    """Return a `CatalogPage` as JSON: up to `limit` rows that changed after `since`."""
    scope = {"site_id": site_id, "since": since}
    row_count, last_timestamp = (
        await session.execute(SELECT_PAGE_END, scope | {"limit": limit})
    ).one()
    until = last_timestamp or since

    remaining_count = None
    if include_count:
        remaining_count = await session.scalar(COUNT_CHANGES, scope | {"since": until})

    page_parameters = {
        "until": until,
        "next_since": until.astimezone(UTC).strftime(CURSOR_FORMAT),
        "has_more": row_count == limit,
        "remaining_count": remaining_count,
    }
    return (await session.execute(SELECT_PAGE_JSON, scope | page_parameters)).scalar_one()
