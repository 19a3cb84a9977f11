"""Shipped and delivered orders, with shipments in every status."""

from collections import defaultdict
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import update

from dev.seed.context import SeedContext
from dev.seed.notifications import backdate_notifications
from dev.seed.orders import StockedUnits, backdate_order, place_order
from stowline.catalog.models import Product, StorageUnit
from stowline.orders.workspace_schemas import OrderApproval
from stowline.orders.workspace_service import approve_order
from stowline.shipments import schemas
from stowline.shipments.models import Shipment
from stowline.shipments.receiving import receive_shipment
from stowline.shipments.workspace_service import create_shipment, mark_shipment_arrived

TRANSIT_TIME = timedelta(days=4)
APPROVAL_TIME = timedelta(hours=5)
PICKING_TIME = timedelta(days=1, hours=21)


@dataclass(frozen=True)
class Delivery:
    carrier: str
    tracking_number: str
    line_count: int
    # Negative for a day in the past.
    days_until_eta: int
    received_line_count: int = 0
    damaged_quantity: int = 0
    is_at_dock: bool = False


DELIVERIES = [
    Delivery("UPS Ground", "1Z5R89390357567127", 4, -24, received_line_count=4),
    Delivery("DHL Express", "3318810025", 3, -15, received_line_count=3),
    Delivery("FedEx Ground", "986578788855", 3, -8, received_line_count=3, damaged_quantity=1),
    Delivery("Old Dominion Freight", "07712948306", 2, -2),
    Delivery("UPS Ground", "1Z879E930346834440", 4, -1, received_line_count=3, damaged_quantity=2),
    Delivery("FedEx", "779017972697", 5, 0, is_at_dock=True),
    Delivery("USPS", "9400111206206406260787", 3, 0),
    Delivery("DHL Express", "8487135506", 2, 3),
]


def list_supplier_batches(units: StockedUnits) -> list[StockedUnits]:
    """Return each delivery's units, all with parts from one supplier."""
    by_supplier: dict[UUID, list[tuple[StorageUnit, Product]]] = defaultdict(list)
    for unit, product in units:
        by_supplier[product.supplier_id].append((unit, product))
    batches: list[StockedUnits] = []
    queues = list(by_supplier.values())
    for delivery in DELIVERIES:
        queue = next(queue for queue in queues if len(queue) >= delivery.line_count)
        batches.append([queue.pop(0) for _ in range(delivery.line_count)])
        queues.remove(queue)
        queues.append(queue)
    return batches


async def backdate_shipment(
    context: SeedContext, *, shipment: schemas.Shipment, time: datetime
) -> None:
    """Move the records of the shipment and its order that are newer than `time` back to it."""
    await context.session.execute(
        update(Shipment)
        .where(Shipment.id == shipment.id, Shipment.created_at > time)
        .values(created_at=time)
    )
    await backdate_notifications(context, target_id=shipment.id, time=time)
    await backdate_order(context, order_id=shipment.order_id, time=time)


async def ship_units(
    context: SeedContext, *, delivery: Delivery, units: StockedUnits, eta: datetime
) -> schemas.Shipment:
    session, actor = context.session, context.administrator
    shipped_at = eta - TRANSIT_TIME
    approved_at = shipped_at - PICKING_TIME

    order_id = await place_order(context, actor=context.buyer, units=units)
    await backdate_order(context, order_id=order_id, time=approved_at - APPROVAL_TIME)
    order = await approve_order(session, actor=actor, order_id=order_id, approval=OrderApproval())
    await backdate_order(context, order_id=order_id, time=approved_at)

    values = schemas.ShipmentInput(
        carrier=delivery.carrier,
        tracking_number=delivery.tracking_number,
        eta=eta.astimezone().date(),
        lines=[
            schemas.ShipmentLineInput(product_id=line.product_id, expected_qty=line.quantity)
            for line in order.lines
        ],
    )
    shipment = await create_shipment(session, actor=actor, order_id=order_id, values=values)
    await backdate_shipment(context, shipment=shipment, time=shipped_at)
    return shipment


def count_line(line: schemas.ShipmentLine, *, damaged_quantity: int) -> schemas.ReceiptLineInput:
    damaged_quantity = min(damaged_quantity, line.expected_qty)
    return schemas.ReceiptLineInput(
        shipment_line_id=line.id,
        quantity=line.expected_qty - damaged_quantity,
        damaged_quantity=damaged_quantity,
        base_received_qty=0,
        is_closed_short=damaged_quantity > 0,
        note="Carton crushed at one corner. Set aside for return." if damaged_quantity else None,
    )


async def receive_delivery(
    context: SeedContext, *, delivery: Delivery, shipment: schemas.Shipment, time: datetime
) -> None:
    lines = [
        count_line(line, damaged_quantity=0 if index else delivery.damaged_quantity)
        for index, line in enumerate(shipment.lines[: delivery.received_line_count])
    ]
    values = schemas.ReceiptInput(client_request_id=uuid4(), received_at=time, lines=lines)
    await receive_shipment(
        context.session, actor=context.teammate, shipment_id=shipment.id, values=values
    )
    await backdate_shipment(context, shipment=shipment, time=time)


async def seed_shipments(context: SeedContext) -> None:
    """Leaves the main site's first two units, and the 16 that `seed_orders` uses, alone."""
    units = (await context.list_stocked_units(context.sites[0]))[2:-16]
    for delivery, batch in zip(DELIVERIES, list_supplier_batches(units), strict=True):
        eta = datetime.now(UTC) + timedelta(days=delivery.days_until_eta)
        shipment = await ship_units(context, delivery=delivery, units=batch, eta=eta)
        if delivery.received_line_count:
            await receive_delivery(context, delivery=delivery, shipment=shipment, time=eta)
        elif delivery.is_at_dock:
            await mark_shipment_arrived(
                context.session, actor=context.administrator, shipment_id=shipment.id
            )
