"""Derives what is still on order, and whether an order is delivered, from its shipments."""

from sqlalchemy import bindparam, case, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from stowline.auth.actor import Actor
from stowline.bulk_rows import get_table
from stowline.catalog.clock import touch_storage_units
from stowline.orders import transitions
from stowline.orders.models import Order, OrderAllocation, OrderLine, OrderStatus
from stowline.orders.queries import sum_shipment_lines
from stowline.orders.status import change_order_status, publish_order_change
from stowline.shipments.models import IS_LINE_OPEN, ShipmentLine

UNSHIPPED_QUANTITY = OrderLine.quantity - sum_shipment_lines(ShipmentLine.expected_qty)
INBOUND_QUANTITY = (
    select(func.coalesce(func.sum(ShipmentLine.expected_qty - ShipmentLine.received_qty), 0))
    .where(ShipmentLine.order_line_id == OrderLine.id, IS_LINE_OPEN)
    .scalar_subquery()
)
WILL_SHIP_REMAINDER = ~Order.is_remainder_closed & (Order.status != OrderStatus.CANCELLED)
# The pieces of each line that may still arrive.
OUTSTANDING_LINES = (
    select(
        OrderLine.id,
        (INBOUND_QUANTITY + case((WILL_SHIP_REMAINDER, UNSHIPPED_QUANTITY), else_=0)).label(
            "quantity"
        ),
    )
    .join(Order)
    .where(Order.id == bindparam("order_id"))
    .subquery()
)

# Receipts fill a line's allocations in order, so it is the last ones that go without.
MISSING_QUANTITY = func.greatest(OrderAllocation.quantity - OrderAllocation.received_quantity, 0)
RUNNING_MISSING_QUANTITY = func.sum(MISSING_QUANTITY).over(
    partition_by=OrderAllocation.order_line_id, order_by=OrderAllocation.position
)
UNCOVERED_QUANTITY = func.greatest(RUNNING_MISSING_QUANTITY - OUTSTANDING_LINES.c.quantity, 0)
CANCELLATIONS = (
    select(OrderAllocation.id, func.least(MISSING_QUANTITY, UNCOVERED_QUANTITY).label("quantity"))
    .join(OUTSTANDING_LINES, OUTSTANDING_LINES.c.id == OrderAllocation.order_line_id)
    .subquery()
)
UPDATE_CANCELLED_QUANTITIES = (
    update(get_table(OrderAllocation))
    .where(
        OrderAllocation.id == CANCELLATIONS.c.id,
        OrderAllocation.cancelled_quantity != CANCELLATIONS.c.quantity,
    )
    .values(cancelled_quantity=CANCELLATIONS.c.quantity)
    .returning(OrderAllocation.storage_unit_id)
)
UPDATE_OUTSTANDING_QUANTITIES = select(
    func.array(select(UPDATE_CANCELLED_QUANTITIES.cte()).scalar_subquery()),
    select(func.sum(OUTSTANDING_LINES.c.quantity)).scalar_subquery(),
)


async def update_outstanding_quantities(session: AsyncSession, *, order: Order) -> int:
    """Leave on order only the pieces that may still arrive, and return their count.

    `order` must be locked.
    """
    result = await session.execute(UPDATE_OUTSTANDING_QUANTITIES, {"order_id": order.id})
    changed_unit_ids, outstanding_quantity = result.one()
    if changed_unit_ids:
        await touch_storage_units(session, site_id=order.site_id, storage_unit_ids=changed_unit_ids)
    return int(outstanding_quantity)


async def update_fulfillment(session: AsyncSession, *, actor: Actor, order: Order) -> None:
    """Deliver or reopen a shipped or delivered `order`, which must be locked."""
    is_delivered = await update_outstanding_quantities(session, order=order) == 0
    if is_delivered == (order.status == OrderStatus.DELIVERED):
        publish_order_change(session, order=order)
        return
    transition = transitions.DELIVER if is_delivered else transitions.REOPEN
    await change_order_status(session, actor=actor, order=order, transition=transition)
