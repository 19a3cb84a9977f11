"""Looks up the products and storage units that a request names."""

from collections.abc import Collection
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import any_, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from stowline.catalog.models import Product, StorageUnit


class ProductTerms(NamedTuple):
    """The columns of `Product` that an order checks or copies."""

    id: UUID
    supplier_id: UUID
    name: str
    part_number: str
    manufacturer: str
    supplier_sku: str | None
    unit_price: Decimal
    moq: int
    is_deleted: bool


class UnitState(NamedTuple):
    id: UUID
    is_deleted: bool


SELECT_PRODUCTS = select(*Product.__table__.c[ProductTerms._fields]).where(
    Product.site_id == bindparam("site_id"), Product.id == any_(bindparam("ids"))
)
SELECT_STORAGE_UNITS = select(StorageUnit.id, StorageUnit.is_deleted).where(
    StorageUnit.site_id == bindparam("site_id"), StorageUnit.id == any_(bindparam("ids"))
)


async def get_products_by_id(
    session: AsyncSession, *, site_id: UUID, product_ids: Collection[UUID]
) -> dict[UUID, ProductTerms]:
    """Include removed products, and leave out identifiers that are not of this site."""
    rows = await session.execute(SELECT_PRODUCTS, {"site_id": site_id, "ids": list(product_ids)})
    return {row.id: ProductTerms(*row) for row in rows}


async def get_storage_units_by_id(
    session: AsyncSession, *, site_id: UUID, storage_unit_ids: Collection[UUID]
) -> dict[UUID, UnitState]:
    """Include removed units, and leave out identifiers that are not of this site."""
    parameters = {"site_id": site_id, "ids": list(storage_unit_ids)}
    rows = await session.execute(SELECT_STORAGE_UNITS, parameters)
    return {row.id: UnitState(*row) for row in rows}
