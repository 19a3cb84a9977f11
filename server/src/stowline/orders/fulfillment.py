"""Derives what is still on order, and whether an order is delivered, from its shipments."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, bindparam, exists, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from stowline.auth.actor import Actor
from stowline.catalog.clock import touch_storage_units
from stowline.orders import transitions
from stowline.orders.models import Order, OrderAllocation, OrderLine, OrderStatus
from stowline.orders.queries import sum_shipment_lines
from stowline.orders.status import change_order_status, publish_order_change
from stowline.shipments.models import IS_LINE_OPEN, ShipmentLine

UNSHIPPED_QUANTITY = OrderLine.quantity - sum_shipment_lines(ShipmentLine.expected_qty)

SELECT_OPEN_LINE_IDS = (
    select(OrderLine.id)
    .join(Order)
    .where(
        Order.id == bindparam("order_id"),
        (~Order.is_remainder_closed & (UNSHIPPED_QUANTITY > 0))
        | exists().where(ShipmentLine.order_line_id == OrderLine.id, IS_LINE_OPEN),
    )
)

IS_IN_OPEN_LINE = OrderAllocation.order_line_id == any_(
    bindparam("open_line_ids", type_=ARRAY(Uuid))
)

UPDATE_OPEN_ALLOCATIONS = (
    update(OrderAllocation)
    .where(
        OrderAllocation.order_line_id == OrderLine.id,
        OrderLine.order_id == bindparam("order_id"),
        OrderAllocation.is_open != IS_IN_OPEN_LINE,
    )
    .values(is_open=IS_IN_OPEN_LINE)
    .returning(
        OrderAllocation.storage_unit_id,
        OrderAllocation.quantity - OrderAllocation.received_quantity,
    )
    .execution_options(synchronize_session=False)
)


async def set_open_lines(session: AsyncSession, *, order: Order, line_ids: Sequence[UUID]) -> None:
    """Count the allocations of `line_ids`, and no other of `order`, as on order."""
    parameters = {"order_id": order.id, "open_line_ids": list(line_ids)}
    changed_allocations = await session.execute(UPDATE_OPEN_ALLOCATIONS, parameters)
    unit_ids = [unit_id for unit_id, missing_count in changed_allocations if missing_count > 0]
    if unit_ids:
        await touch_storage_units(session, site_id=order.site_id, storage_unit_ids=unit_ids)


async def update_fulfillment(session: AsyncSession, *, actor: Actor, order: Order) -> None:
    """Deliver or reopen a shipped or delivered `order`, which must be locked."""
    open_line_ids = (await session.scalars(SELECT_OPEN_LINE_IDS, {"order_id": order.id})).all()
    await set_open_lines(session, order=order, line_ids=open_line_ids)

    is_delivered = not open_line_ids
    if is_delivered == (order.status == OrderStatus.DELIVERED):
        publish_order_change(session, order=order)
        return
    transition = transitions.DELIVER if is_delivered else transitions.REOPEN
    await change_order_status(session, actor=actor, order=order, transition=transition)
