"""What an administrator does with a shipment. Scoped to the actor's organization."""

from dataclasses import dataclass
from datetime import UTC, datetime
from uuid import UUID, uuid4

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from stowline.auth.actor import Actor
from stowline.errors import ConflictError, InvalidInputError
from stowline.notifications.models import NotificationType
from stowline.orders.fulfillment import UNSHIPPED_QUANTITY
from stowline.orders.models import Order, OrderLine
from stowline.orders.status import change_order_status, publish_order_change
from stowline.orders.transitions import SHIP
from stowline.orders.workspace_service import lock_organization_order
from stowline.shipments import schemas
from stowline.shipments.models import Shipment, ShipmentLine, ShipmentStatus
from stowline.shipments.queries import get_shipment_detail
from stowline.shipments.schemas import ShipmentInput
from stowline.shipments.status import (
    change_shipment_status,
    lock_shipment,
    notify_shipment_users,
    publish_shipment_change,
)
from stowline.shipments.transitions import ARRIVE
from stowline.sites.scope import list_organization_site_ids


@dataclass(frozen=True)
class ShippableLine:
    id: UUID
    supplier_id: UUID
    unshipped_quantity: int


async def get_shippable_lines(session: AsyncSession, *, order: Order) -> dict[UUID, ShippableLine]:
    """Return the order's lines by product identifier."""
    rows = await session.execute(
        select(OrderLine.product_id, OrderLine.id, OrderLine.supplier_id, UNSHIPPED_QUANTITY).where(
            OrderLine.order_id == order.id
        )
    )
    return {
        product_id: ShippableLine(line_id, supplier_id, unshipped_quantity)
        for product_id, line_id, supplier_id, unshipped_quantity in rows
    }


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
    values: ShipmentInput,
    order_lines: dict[UUID, ShippableLine],
) -> UUID:
    earlier_shipments = await session.execute(
        select(func.count()).where(Shipment.order_id == order.id)
    )
    shipment = Shipment(
        id=uuid4(),
        site_id=order.site_id,
        order_id=order.id,
        client_request_id=values.client_request_id,
        supplier_id=order_lines[values.lines[0].product_id].supplier_id,
        number=f"{order.number}-S{earlier_shipments.scalar_one() + 1}",
        carrier=values.carrier,
        tracking_number=values.tracking_number,
        sscc=values.sscc,
        status=ShipmentStatus.IN_TRANSIT,
        eta=values.eta,
    )
    session.add(shipment)
    await session.flush()
    session.add_all(
        ShipmentLine(
            shipment_id=shipment.id,
            order_line_id=order_lines[line.product_id].id,
            expected_qty=line.expected_qty,
        )
        for line in values.lines
    )
    await session.flush()
    return shipment.id


async def find_earlier_shipment_id(
    session: AsyncSession, *, order: Order, client_request_id: UUID | None
) -> UUID | None:
    if client_request_id is None:
        return None
    statement = select(Shipment.id).where(
        Shipment.order_id == order.id, Shipment.client_request_id == client_request_id
    )
    return (await session.execute(statement)).scalar_one_or_none()


async def create_shipment(
    session: AsyncSession, *, actor: Actor, order_id: UUID, values: ShipmentInput
) -> schemas.Shipment:
    order = await lock_organization_order(session, actor=actor, order_id=order_id)
    if earlier_id := await find_earlier_shipment_id(
        session, order=order, client_request_id=values.client_request_id
    ):
        return await get_shipment_detail(session, shipment_id=earlier_id, site_ids=[order.site_id])
    if SHIP.get_next_status(order.status) == order.status:
        publish_order_change(session, order=order)
    else:
        await change_order_status(session, actor=actor, order=order, transition=SHIP)
    if order.is_remainder_closed:
        raise ConflictError("no_remainder", f"the remainder of order {order.number} is closed")

    order_lines = await get_shippable_lines(session, order=order)
    validate_lines(values, order_lines)
    shipment_id = await insert_shipment(
        session, order=order, values=values, order_lines=order_lines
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
