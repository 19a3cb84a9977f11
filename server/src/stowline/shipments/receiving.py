"""Records a receipt, exactly once for each `clientRequestId`."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from stowline.auth.actor import Actor
from stowline.bulk_rows import combine_writes, create_bulk_insert, encode_rows
from stowline.media.service import attach_media
from stowline.orders.fulfillment import update_fulfillment
from stowline.shipments import transitions
from stowline.shipments.models import Receipt, ReceiptLine
from stowline.shipments.queries import get_shipment_detail
from stowline.shipments.rules import distribute_quantity, validate_receipt
from stowline.shipments.schemas import ReceiptInput, ReceiptLineInput, Shipment
from stowline.shipments.status import change_shipment_status, lock_shipment
from stowline.shipments.totals import update_line_totals, update_stock
from stowline.stock.models import StockMovementKind
from stowline.stock.movements import NewMovement


@dataclass(frozen=True, kw_only=True)
class NewReceipt:
    id: UUID = field(default_factory=uuid4)
    shipment_id: UUID
    client_request_id: UUID
    received_at: datetime
    created_by: UUID


INSERT_RECEIPT = combine_writes(
    create_bulk_insert(Receipt, has_ids=True), create_bulk_insert(ReceiptLine)
)


async def insert_receipt(
    session: AsyncSession, *, receipt: NewReceipt, lines: Sequence[ReceiptLineInput]
) -> None:
    rows = [vars(line) | {"receipt_id": receipt.id, "note": line.note or None} for line in lines]
    await session.execute(
        INSERT_RECEIPT, encode_rows(Receipt, [vars(receipt)]) | encode_rows(ReceiptLine, rows)
    )


def list_movements(
    shipment: Shipment, receipt: NewReceipt, lines: Sequence[ReceiptLineInput]
) -> list[NewMovement]:
    quantities = {line.shipment_line_id: line.quantity for line in lines}
    return [
        NewMovement(
            storage_unit_id=allocation.storage_unit_id,
            kind=StockMovementKind.RECEIPT,
            quantity=quantity,
            occurred_at=receipt.received_at,
            created_by=receipt.created_by,
            receipt_id=receipt.id,
            order_allocation_id=allocation.id,
        )
        for line in shipment.lines
        for allocation, quantity in distribute_quantity(
            quantities.get(line.id, 0), line.allocations
        )
        if quantity > 0
    ]


async def receive_shipment(
    session: AsyncSession, *, actor: Actor, shipment_id: UUID, values: ReceiptInput
) -> Shipment:
    order, shipment = await lock_shipment(session, shipment_id=shipment_id, site_ids=actor.site_ids)
    if any(receipt.client_request_id == values.client_request_id for receipt in shipment.receipts):
        return shipment

    lines = [line for line in values.lines if not line.is_empty]
    validate_receipt(shipment, lines)
    image_keys = [key for line in lines for key in line.image_keys]
    await attach_media(session, actor=actor, site_id=shipment.site_id, keys=image_keys)

    receipt = NewReceipt(
        shipment_id=shipment.id,
        client_request_id=values.client_request_id,
        received_at=values.received_at,
        created_by=actor.id,
    )
    await insert_receipt(session, receipt=receipt, lines=lines)
    open_line_count = await update_line_totals(session, shipment_id=shipment.id)
    await change_shipment_status(
        session,
        actor=actor,
        shipment=shipment,
        transition=transitions.RECEIVE_PART if open_line_count else transitions.RECEIVE_ALL,
        occurred_at=receipt.received_at,
    )
    movements = list_movements(shipment, receipt, lines)
    await update_stock(session, shipment=shipment, movements=movements)
    await update_fulfillment(session, actor=actor, order=order)
    return await get_shipment_detail(session, shipment_id=shipment.id, site_ids=actor.site_ids)
