"""Updates the running totals that a receipt or its reversal changes."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, bindparam, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from stowline.bulk_rows import create_bulk_update, encode_rows, get_table
from stowline.orders.models import OrderAllocation
from stowline.shipments import schemas
from stowline.shipments.models import IS_LINE_OPEN, Receipt, ReceiptLine, ShipmentLine
from stowline.stock.movements import NewMovement, record_stock_movements


def select_from_receipts(value: ColumnElement[Any]) -> Select[Any]:
    return (
        select(value)
        .select_from(ReceiptLine)
        .join(Receipt)
        .where(ReceiptLine.shipment_line_id == ShipmentLine.id, Receipt.reversed_at.is_(None))
    )


def aggregate_receipts(aggregate: ColumnElement[Any], *, default: object) -> ColumnElement[Any]:
    return select_from_receipts(func.coalesce(aggregate, default)).scalar_subquery()


LATEST_NOTE = (
    select_from_receipts(ReceiptLine.note.expression)
    .where(ReceiptLine.note.is_not(None))
    .order_by(Receipt.received_at.desc())
    .limit(1)
)

UPDATE_LINE_TOTALS = (
    update(get_table(ShipmentLine))
    .where(ShipmentLine.shipment_id == bindparam("updated_shipment_id"))
    .values(
        received_qty=aggregate_receipts(func.sum(ReceiptLine.quantity), default=0),
        damaged_quantity=aggregate_receipts(func.sum(ReceiptLine.damaged_quantity), default=0),
        is_closed_short=aggregate_receipts(
            func.bool_or(ReceiptLine.is_closed_short), default=False
        ),
        note=LATEST_NOTE.scalar_subquery(),
    )
    .returning(IS_LINE_OPEN)
)

UPDATE_ALLOCATIONS = create_bulk_update(OrderAllocation, "received_quantity")


async def update_line_totals(session: AsyncSession, *, shipment_id: UUID) -> int:
    """Recompute the shipment's lines from its receipts, and return the count of open lines."""
    return sum(await session.scalars(UPDATE_LINE_TOTALS, {"updated_shipment_id": shipment_id}))


async def update_stock(
    session: AsyncSession, *, shipment: schemas.Shipment, movements: Sequence[NewMovement]
) -> None:
    """Apply `movements`, at most one for each allocation, to the allocations and their units."""
    changes = {movement.order_allocation_id: movement.quantity for movement in movements}
    rows = [
        {"id": item.id, "received_quantity": item.received_quantity + changes[item.id]}
        for line in shipment.lines
        for item in line.allocations
        if item.id in changes
    ]
    await session.execute(UPDATE_ALLOCATIONS, encode_rows(OrderAllocation, rows))
    await record_stock_movements(session, site_id=shipment.site_id, movements=movements)
