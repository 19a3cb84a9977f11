from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from stowline.auth.actor import Actor
from stowline.catalog.clock import touch_storage_units
from stowline.catalog.models import StorageUnit
from stowline.catalog.references import get_products_by_id
from stowline.catalog.schemas import StorageUnitMatch
from stowline.errors import NotFoundError


async def get_permitted_storage_unit(
    session: AsyncSession, *, actor: Actor, storage_unit_id: UUID
) -> StorageUnit:
    unit = await session.get(StorageUnit, storage_unit_id)
    if unit is None or unit.site_id not in actor.site_ids:
        raise NotFoundError("storage_unit", storage_unit_id)
    return unit


async def assign_unit_product(
    session: AsyncSession, *, actor: Actor, storage_unit_id: UUID, product_id: UUID
) -> None:
    unit = await get_permitted_storage_unit(session, actor=actor, storage_unit_id=storage_unit_id)
    if not await get_products_by_id(session, site_id=unit.site_id, product_ids=[product_id]):
        raise NotFoundError("product", product_id)
    await touch_storage_units(session, site_id=unit.site_id, storage_unit_ids=[unit.id])
    await session.execute(
        update(StorageUnit).where(StorageUnit.id == unit.id).values(product_id=product_id)
    )


async def find_storage_units_by_barcode(
    session: AsyncSession, *, actor: Actor, barcode: str
) -> list[StorageUnitMatch]:
    statement = select(StorageUnit.id, StorageUnit.site_id).where(
        StorageUnit.site_id.in_(actor.site_ids),
        StorageUnit.barcode == barcode,
        ~StorageUnit.is_deleted,
    )
    return [StorageUnitMatch.model_validate(row) for row in await session.execute(statement)]
