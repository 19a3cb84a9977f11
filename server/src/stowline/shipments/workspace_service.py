"""What an administrator does with a shipment. Scoped to the actor's organization."""

from dataclasses import dataclass
from datetime import UTC, datetime
from uuid import UUID, uuid4

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from stowline.auth.actor import Actor
from stowline.bulk_rows import combine_writes, create_bulk_insert, encode_rows
from stowline.errors import ConflictError, InvalidInputError
from stowline.notifications.models import NotificationType
from stowline.orders.fulfillment import UNSHIPPED_QUANTITY
from stowline.orders.models import Order, OrderLine
from stowline.orders.status import change_order_status, publish_order_change
from stowline.orders.transitions import SHIP
from stowline.orders.workspace_service import lock_organization_order
from stowline.search_text import create_search_text
from stowline.shipments import schemas
from stowline.shipments.models import Shipment, ShipmentLine, ShipmentStatus
from stowline.shipments.queries import get_shipment_detail, normalize_identifier
from stowline.shipments.schemas import ShipmentInput
from stowline.shipments.status import (
    change_shipment_status,
    lock_shipment,
    notify_shipment_users,
    publish_shipment_change,
)
from stowline.shipments.transitions import ARRIVE
from stowline.sites.scope import list_organization_site_ids

SELECT_SHIPPABLE_LINES = select(
    OrderLine.product_id,
    OrderLine.id,
    OrderLine.supplier_id,
    OrderLine.name,
    OrderLine.part_number,
    UNSHIPPED_QUANTITY,
).where(OrderLine.order_id == bindparam("order_id"))

SELECT_ORDER_SHIPMENTS = select(Shipment.id, Shipment.client_request_id).where(
    Shipment.order_id == bindparam("order_id")
)

INSERT_SHIPMENT = combine_writes(
    create_bulk_insert(Shipment, has_ids=True),
    create_bulk_insert(ShipmentLine),
)


@dataclass(frozen=True)
class ShippableLine:
    product_id: UUID
    id: UUID
    supplier_id: UUID
    name: str
    part_number: str
    unshipped_quantity: int


async def get_shippable_lines(session: AsyncSession, *, order: Order) -> dict[UUID, ShippableLine]:
    """Return the order's lines by product identifier."""
    rows = await session.execute(SELECT_SHIPPABLE_LINES, {"order_id": order.id})
    return {row.product_id: ShippableLine(*row) for row in rows}


def validate_lines(values: ShipmentInput, order_lines: dict[UUID, ShippableLine]) -> None:
    for line in values.lines:
        if line.product_id not in order_lines:
            raise InvalidInputError(
                "product_not_ordered", f"productId {line.product_id} is not in the order"
            )
        unshipped_quantity = order_lines[line.product_id].unshipped_quantity
        if line.expected_qty > unshipped_quantity:
            raise ConflictError(
                "exceeds_remainder",
                f"expectedQty of product {line.product_id} must be at most "
                f"{unshipped_quantity}, got {line.expected_qty}",
            )
    supplier_count = len({order_lines[line.product_id].supplier_id for line in values.lines})
    if supplier_count > 1:
        raise InvalidInputError(
            "multiple_suppliers", f"lines must be from one supplier, got {supplier_count}"
        )


async def insert_shipment(
    session: AsyncSession,
    *,
    order: Order,
    number: str,
    values: ShipmentInput,
    order_lines: dict[UUID, ShippableLine],
) -> UUID:
    shipment_id = uuid4()
    shipped_lines = [order_lines[line.product_id] for line in values.lines]
    identifiers = [number, values.tracking_number, values.sscc, order.number]
    shipment_row = {
        "id": shipment_id,
        "site_id": order.site_id,
        "order_id": order.id,
        "client_request_id": values.client_request_id,
        "supplier_id": shipped_lines[0].supplier_id,
        "number": number,
        "carrier": values.carrier,
        "tracking_number": values.tracking_number,
        "sscc": values.sscc,
        "status": ShipmentStatus.IN_TRANSIT,
        "eta": values.eta,
        "identifiers": [normalize_identifier(item) for item in identifiers if item],
        "search_text": create_search_text(shipped_lines),
    }
    line_rows = [
        {
            "shipment_id": shipment_id,
            "order_line_id": order_lines[line.product_id].id,
            "expected_qty": line.expected_qty,
            "received_qty": 0,
            "damaged_quantity": 0,
            "is_closed_short": False,
        }
        for line in values.lines
    ]
    await session.execute(
        INSERT_SHIPMENT,
        encode_rows(Shipment, [shipment_row]) | encode_rows(ShipmentLine, line_rows),
    )
    return shipment_id


async def create_shipment(
    session: AsyncSession, *, actor: Actor, order_id: UUID, values: ShipmentInput
) -> schemas.Shipment:
    order = await lock_organization_order(session, actor=actor, order_id=order_id)
    earlier_shipments = (
        await session.execute(SELECT_ORDER_SHIPMENTS, {"order_id": order.id})
    ).all()
    for earlier_id, client_request_id in earlier_shipments:
        if client_request_id is not None and client_request_id == values.client_request_id:
            return await get_shipment_detail(
                session, shipment_id=earlier_id, site_ids=[order.site_id]
            )

    if SHIP.get_next_status(order.status) == order.status:
        publish_order_change(session, order=order)
    else:
        await change_order_status(session, actor=actor, order=order, transition=SHIP)
    if order.is_remainder_closed:
        raise ConflictError("no_remainder", f"the remainder of order {order.number} is closed")

    order_lines = await get_shippable_lines(session, order=order)
    validate_lines(values, order_lines)
    number = f"{order.number}-S{len(earlier_shipments) + 1}"
    shipment_id = await insert_shipment(
        session, order=order, number=number, values=values, order_lines=order_lines
    )
    shipment = await get_shipment_detail(session, shipment_id=shipment_id, site_ids=[order.site_id])
    await notify_shipment_users(
        session,
        actor=actor,
        shipment=shipment,
        notification_type=NotificationType.SHIPMENT_CREATED,
        title=f"Shipment {shipment.number} is on its way",
    )
    publish_shipment_change(session, shipment=shipment)
    return shipment


async def mark_shipment_arrived(
    session: AsyncSession, *, actor: Actor, shipment_id: UUID
) -> schemas.Shipment:
    site_ids = await list_organization_site_ids(session, actor=actor)
    order, shipment = await lock_shipment(session, shipment_id=shipment_id, site_ids=site_ids)
    await change_shipment_status(
        session, actor=actor, shipment=shipment, transition=ARRIVE, occurred_at=datetime.now(UTC)
    )
    publish_order_change(session, order=order)
    return await get_shipment_detail(session, shipment_id=shipment_id, site_ids=site_ids)
