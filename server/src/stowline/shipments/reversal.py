"""Reverses a receipt. The receipt stays in the history, and a repeat changes nothing."""

from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import any_, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from stowline.auth.actor import Actor
from stowline.bulk_rows import create_bulk_update, encode_rows
from stowline.errors import NotFoundError
from stowline.orders.fulfillment import update_fulfillment
from stowline.shipments import schemas, transitions
from stowline.shipments.models import Receipt, Shipment, ShipmentStatus
from stowline.shipments.queries import get_shipment_detail
from stowline.shipments.status import change_shipment_status, lock_shipment
from stowline.shipments.totals import update_line_totals, update_stock
from stowline.state_machine import Transition
from stowline.stock.models import StockMovement, StockMovementKind
from stowline.stock.movements import NewMovement

SELECT_SHIPMENT_ID = (
    select(Shipment.id)
    .join(Receipt)
    .where(Receipt.id == bindparam("receipt_id"), Shipment.site_id == any_(bindparam("site_ids")))
)
SELECT_MOVEMENTS = select(StockMovement).where(StockMovement.receipt_id == bindparam("receipt_id"))
MARK_REVERSED = create_bulk_update(Receipt, "reversed_by", "reversed_at")


async def get_shipment_id(session: AsyncSession, *, actor: Actor, receipt_id: UUID) -> UUID:
    parameters = {"receipt_id": receipt_id, "site_ids": actor.site_ids}
    shipment_id = await session.scalar(SELECT_SHIPMENT_ID, parameters)
    if shipment_id is None:
        raise NotFoundError("receipt", receipt_id)
    return shipment_id


async def list_reversing_movements(
    session: AsyncSession, *, actor: Actor, receipt_id: UUID
) -> list[NewMovement]:
    """Each keeps the receipt's time, so that a count made since then stays as it is."""
    return [
        NewMovement(
            storage_unit_id=movement.storage_unit_id,
            kind=StockMovementKind.REVERSAL,
            quantity=-movement.quantity,
            occurred_at=movement.occurred_at,
            created_by=actor.id,
            receipt_id=receipt_id,
            order_allocation_id=movement.order_allocation_id,
        )
        for movement in await session.scalars(SELECT_MOVEMENTS, {"receipt_id": receipt_id})
    ]


def select_transition(
    *, open_line_count: int, has_other_receipts: bool
) -> Transition[ShipmentStatus]:
    if open_line_count == 0:
        return transitions.REVERSE_EXCESS
    return transitions.REVERSE_PART if has_other_receipts else transitions.REVERSE_ALL


async def reverse_receipt(
    session: AsyncSession, *, actor: Actor, receipt_id: UUID
) -> schemas.Shipment:
    shipment_id = await get_shipment_id(session, actor=actor, receipt_id=receipt_id)
    order, shipment = await lock_shipment(session, shipment_id=shipment_id, site_ids=actor.site_ids)
    active_ids = {receipt.id for receipt in shipment.receipts if receipt.reversed_at is None}
    if receipt_id not in active_ids:
        return shipment

    now = datetime.now(UTC)
    receipt_row = {"id": receipt_id, "reversed_by": actor.id, "reversed_at": now}
    await session.execute(MARK_REVERSED, encode_rows(Receipt, [receipt_row]))
    transition = select_transition(
        open_line_count=await update_line_totals(session, shipment_id=shipment.id),
        has_other_receipts=len(active_ids) > 1,
    )
    await change_shipment_status(
        session, actor=actor, shipment=shipment, transition=transition, occurred_at=now
    )
    movements = await list_reversing_movements(session, actor=actor, receipt_id=receipt_id)
    await update_stock(session, shipment=shipment, movements=movements)
    await update_fulfillment(session, actor=actor, order=order)
    return await get_shipment_detail(session, shipment_id=shipment.id, site_ids=actor.site_ids)
