from decimal import Decimal
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import JSON, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from stowline.model_base import CreationTime, Entity


class OrderStatus(StrEnum):
    """The app adds `queued` for an order that has not reached the server."""

    PENDING = "pending"
    APPROVED = "approved"
    SHIPPED = "shipped"
    DELIVERED = "delivered"
    CANCELLED = "cancelled"
    FAILED = "failed"


OPEN_ORDER_STATUSES = (OrderStatus.PENDING, OrderStatus.APPROVED, OrderStatus.SHIPPED)


class Order(Entity):
    __tablename__ = "orders"
    __table_args__ = (
        UniqueConstraint("site_id", "client_request_id"),
        UniqueConstraint("site_id", "number"),
        Index(None, "site_id", "created_at", "id"),
        Index(None, "site_id", "status", "created_at", "id"),
    )

    site_id: Mapped[UUID] = mapped_column(ForeignKey("sites.id"))
    number: Mapped[str]
    client_request_id: Mapped[UUID]
    status: Mapped[OrderStatus]
    po_number: Mapped[str]
    ship_to_address: Mapped[str]
    currency: Mapped[str]
    line_count: Mapped[int]
    subtotal: Mapped[Decimal]
    tax: Mapped[Decimal]
    freight: Mapped[Decimal]
    total: Mapped[Decimal]
    # An OrderFailure, for a failed order.
    failure: Mapped[dict[str, Any] | None] = mapped_column(JSON(none_as_null=True))
    is_remainder_closed: Mapped[bool] = mapped_column(default=False)
    created_by: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    created_at: Mapped[CreationTime]
    # The number, and each line's name and part number.
    search_text: Mapped[str] = mapped_column(deferred=True)


class OrderLine(Entity):
    """Holds a copy of the product's description and price at the time of the order."""

    __tablename__ = "order_lines"
    __table_args__ = (UniqueConstraint("order_id", "product_id"),)

    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"))
    product_id: Mapped[UUID] = mapped_column(ForeignKey("products.id"))
    supplier_id: Mapped[UUID] = mapped_column(ForeignKey("suppliers.id"))
    position: Mapped[int]
    name: Mapped[str]
    part_number: Mapped[str]
    manufacturer: Mapped[str]
    supplier_sku: Mapped[str | None]
    quantity: Mapped[int]
    unit_price: Mapped[Decimal]
    amount: Mapped[Decimal]


class OrderAllocation(Entity):
    __tablename__ = "order_allocations"
    __table_args__ = (
        Index(
            None,
            "storage_unit_id",
            postgresql_where=text("quantity > received_quantity + cancelled_quantity"),
        ),
    )

    order_line_id: Mapped[UUID] = mapped_column(ForeignKey("order_lines.id"), index=True)
    storage_unit_id: Mapped[UUID] = mapped_column(ForeignKey("storage_units.id"))
    position: Mapped[int]
    quantity: Mapped[int]
    received_quantity: Mapped[int] = mapped_column(default=0)
    # The pieces that will never arrive: of a cancelled or failed order, of a closed remainder, or
    # of a shipment line that was closed short.
    cancelled_quantity: Mapped[int]
    # The cart allocation's version that the order was based on.
    base_version: Mapped[int]


SETTLED_QUANTITY = OrderAllocation.received_quantity + OrderAllocation.cancelled_quantity
# Matches the condition of the table's partial index.
IS_ON_ORDER = OrderAllocation.quantity > SETTLED_QUANTITY
ON_ORDER_QUANTITY = OrderAllocation.quantity - SETTLED_QUANTITY


class OrderEvent(Entity):
    """One entry in an order's status history."""

    __tablename__ = "order_events"

    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"), index=True)
    status: Mapped[OrderStatus]
    reason: Mapped[str | None]
    created_by: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    created_at: Mapped[CreationTime]
