"""Prices a new order and stores it with its lines, allocations and first event."""

from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID, uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from stowline.auth.actor import Actor
from stowline.bulk_rows import (
    Row,
    combine_writes,
    create_bulk_insert,
    create_bulk_update,
    encode_rows,
)
from stowline.cart.allocations import LockedCart, OrderReference
from stowline.cart.models import Cart
from stowline.catalog.references import ProductTerms
from stowline.live.events import OrderChangedEvent
from stowline.live.publish import publish_event
from stowline.money import calculate_line_amount, calculate_order_costs
from stowline.orders.models import Order, OrderAllocation, OrderEvent, OrderLine, OrderStatus
from stowline.orders.schemas import OrderAllocationInput, OrderFailure
from stowline.search_text import create_search_text
from stowline.sites.models import Site

INSERT_ORDER = combine_writes(
    create_bulk_update(Cart, "order_count"),
    create_bulk_insert(Order, has_ids=True),
    create_bulk_insert(OrderLine, has_ids=True),
    create_bulk_insert(OrderAllocation),
    create_bulk_insert(OrderEvent),
)


@dataclass(frozen=True)
class NewLine:
    id: UUID
    product: ProductTerms
    allocations: Sequence[OrderAllocationInput]
    quantity: int
    unit_price: Decimal
    amount: Decimal


def create_line(
    product: ProductTerms, allocations: Sequence[OrderAllocationInput], *, currency: str
) -> NewLine:
    quantity = sum(allocation.quantity for allocation in allocations)
    # The catalog's price. An order that failed on a higher price keeps the buyer's.
    unit_price = min([product.unit_price, *(item.unit_price for item in allocations)])
    amount = calculate_line_amount(quantity=quantity, unit_price=unit_price, currency=currency)
    return NewLine(uuid4(), product, allocations, quantity, unit_price, amount)


def list_line_rows(lines: Sequence[NewLine], *, order_id: UUID) -> list[Row]:
    return [
        {
            "id": line.id,
            "order_id": order_id,
            "product_id": line.product.id,
            "supplier_id": line.product.supplier_id,
            "position": position,
            "name": line.product.name,
            "part_number": line.product.part_number,
            "manufacturer": line.product.manufacturer,
            "supplier_sku": line.product.supplier_sku,
            "quantity": line.quantity,
            "unit_price": line.unit_price,
            "amount": line.amount,
        }
        for position, line in enumerate(lines)
    ]


def list_allocation_rows(lines: Sequence[NewLine], *, is_failed: bool) -> list[Row]:
    return [
        {
            "order_line_id": line.id,
            "storage_unit_id": allocation.storage_unit_id,
            "position": position,
            "quantity": allocation.quantity,
            "received_quantity": 0,
            "cancelled_quantity": allocation.quantity if is_failed else 0,
            "base_version": allocation.base_version,
        }
        for line in lines
        for position, allocation in enumerate(line.allocations)
    ]


async def insert_order(
    session: AsyncSession,
    *,
    actor: Actor,
    cart: LockedCart,
    site: Site,
    client_request_id: UUID,
    lines: Sequence[NewLine],
    failure: OrderFailure | None,
) -> OrderReference:
    order_count = cart.order_count + 1
    order = OrderReference(id=uuid4(), number=f"{site.code}-{order_count:05d}")
    status = OrderStatus.FAILED if failure else OrderStatus.PENDING
    costs = calculate_order_costs(
        (line.amount for line in lines),
        tax_rate=site.tax_rate,
        freight_fee=site.freight_fee,
        currency=site.currency,
    )
    order_row = {
        "id": order.id,
        "site_id": site.id,
        "number": order.number,
        "client_request_id": client_request_id,
        "status": status,
        "po_number": site.blanket_po_number,
        "ship_to_address": site.ship_to_address,
        "currency": site.currency,
        "line_count": len(lines),
        "subtotal": costs.subtotal,
        "tax": costs.tax,
        "freight": costs.freight,
        "total": costs.total,
        "failure": failure,
        "is_remainder_closed": False,
        "created_by": actor.id,
        "search_text": create_search_text([line.product for line in lines], order.number),
    }
    event_row = {"order_id": order.id, "status": status, "created_by": actor.id}
    await session.execute(
        INSERT_ORDER,
        encode_rows(Cart, [{"site_id": site.id, "order_count": order_count}])
        | encode_rows(Order, [order_row])
        | encode_rows(OrderLine, list_line_rows(lines, order_id=order.id))
        | encode_rows(OrderAllocation, list_allocation_rows(lines, is_failed=failure is not None))
        | encode_rows(OrderEvent, [event_row]),
    )
    publish_event(session, OrderChangedEvent(site_id=site.id, order_id=order.id))
    return order
