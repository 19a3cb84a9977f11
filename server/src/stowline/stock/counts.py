from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from stowline.auth.actor import Actor
from stowline.catalog.clock import lock_catalog
from stowline.catalog.service import get_permitted_storage_unit
from stowline.stock.models import StockMovement, StockMovementKind
from stowline.stock.movements import NewMovement, record_stock_movements
from stowline.stock.schemas import StockCountInput


async def record_stock_count(
    session: AsyncSession, *, actor: Actor, storage_unit_id: UUID, count: StockCountInput
) -> None:
    unit = await get_permitted_storage_unit(session, actor=actor, storage_unit_id=storage_unit_id)
    await lock_catalog(session, site_id=unit.site_id)
    earlier_count_id = await session.scalar(
        select(StockMovement.id).where(
            StockMovement.storage_unit_id == unit.id,
            StockMovement.client_request_id == count.client_request_id,
        )
    )
    if earlier_count_id is not None:
        return
    movement = NewMovement(
        storage_unit_id=unit.id,
        kind=StockMovementKind.COUNT,
        quantity=count.quantity,
        occurred_at=count.counted_at,
        created_by=actor.id,
        client_request_id=count.client_request_id,
    )
    await record_stock_movements(session, site_id=unit.site_id, movements=[movement])
