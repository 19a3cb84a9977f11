from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from stowline.auth.actor import Actor
from stowline.catalog.service import get_permitted_storage_unit
from stowline.json_queries import aggregate_as_json
from stowline.orders.models import IS_ON_ORDER, ON_ORDER_QUANTITY, Order, OrderAllocation, OrderLine
from stowline.shipments.models import Receipt, Shipment
from stowline.stock import schemas
from stowline.stock.models import StockMovement
from stowline.users.models import User

HISTORY_LENGTH = 30


OPEN_ORDERS = (
    select(
        Order.id.label("order_id"),
        Order.number,
        Order.status,
        Order.created_at,
        OrderLine.product_id,
        OrderLine.name.label("product_name"),
        ON_ORDER_QUANTITY.label("remaining_quantity"),
    )
    .select_from(OrderAllocation)
    .join(OrderLine)
    .join(Order)
    .where(OrderAllocation.storage_unit_id == bindparam("unit_id"), IS_ON_ORDER)
    .order_by(Order.created_at.desc())
    .limit(HISTORY_LENGTH)
)

RECENT_MOVEMENTS = (
    select(
        StockMovement.id,
        StockMovement.kind,
        StockMovement.quantity,
        StockMovement.applied_change,
        StockMovement.occurred_at,
        User.display_name.label("created_by_name"),
        Shipment.id.label("shipment_id"),
        Shipment.number.label("shipment_number"),
    )
    .outerjoin(User, User.id == StockMovement.created_by)
    .outerjoin(Receipt, Receipt.id == StockMovement.receipt_id)
    .outerjoin(Shipment, Shipment.id == Receipt.shipment_id)
    .where(StockMovement.storage_unit_id == bindparam("unit_id"))
    .order_by(StockMovement.occurred_at.desc(), StockMovement.created_at.desc())
    .limit(HISTORY_LENGTH)
)

SELECT_HISTORY = select(
    aggregate_as_json(schemas.UnitOpenOrder, OPEN_ORDERS).label("open_orders"),
    aggregate_as_json(schemas.StockMovement, RECENT_MOVEMENTS).label("movements"),
)


async def get_unit_history(
    session: AsyncSession, *, actor: Actor, storage_unit_id: UUID
) -> schemas.StorageUnitHistory:
    unit = await get_permitted_storage_unit(session, actor=actor, storage_unit_id=storage_unit_id)
    result = await session.execute(SELECT_HISTORY, {"unit_id": unit.id})
    return schemas.StorageUnitHistory.model_validate(result.one())
