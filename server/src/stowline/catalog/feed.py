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

from stowline.catalog import schemas
from stowline.catalog.models import Product, StorageUnit, Supplier
from stowline.json_queries import aggregate_as_json, select_json_text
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


PAGE_PRODUCTS = select(Product.__table__, Product.is_deleted.label("deleted")).where(
    is_in_page(Product)
)

PAGE_SUPPLIER_IDS = select(Product.supplier_id).where(is_in_page(Product)).distinct()

# With IN, the planner may search all of each supplier's products for one that is in the page.
PAGE_SUPPLIERS = select(Supplier.id, Supplier.name).where(
    Supplier.id == any_(func.array(PAGE_SUPPLIER_IDS.scalar_subquery()))
)

PAGE_STORAGE_UNITS = select(
    StorageUnit.__table__,
    select_on_order_quantities().label("on_order_quantities"),
    StorageUnit.is_deleted.label("deleted"),
).where(is_in_page(StorageUnit))

PAGE = select(
    aggregate_as_json(schemas.Product, PAGE_PRODUCTS).label("products"),
    aggregate_as_json(schemas.Supplier, PAGE_SUPPLIERS).label("suppliers"),
    aggregate_as_json(schemas.StorageUnit, PAGE_STORAGE_UNITS).label("storage_units"),
    bindparam("next_since", type_=Text).label("next_since"),
    cast(bindparam("has_more"), Boolean).label("has_more"),
    bindparam("remaining_count", type_=Integer).label("remaining_count"),
)

SELECT_PAGE_JSON = select_json_text(schemas.CatalogPage, PAGE)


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
