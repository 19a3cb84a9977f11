from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Text, UniqueConstraint
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from stowline.model_base import CreationTime, Entity


class ShipmentStatus(StrEnum):
    IN_TRANSIT = "in_transit"
    ARRIVED = "arrived"
    PARTIALLY_RECEIVED = "partially_received"
    RECEIVED = "received"


class Shipment(Entity):
    __tablename__ = "shipments"
    __table_args__ = (
        UniqueConstraint("site_id", "number"),
        UniqueConstraint("order_id", "client_request_id"),
        Index(None, "site_id", "created_at", "id"),
        Index(None, "site_id", "status", "created_at", "id"),
        Index(None, "identifiers", postgresql_using="gin"),
    )

    site_id: Mapped[UUID] = mapped_column(ForeignKey("sites.id"))
    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"))
    client_request_id: Mapped[UUID | None]
    supplier_id: Mapped[UUID] = mapped_column(ForeignKey("suppliers.id"))
    number: Mapped[str]
    carrier: Mapped[str]
    tracking_number: Mapped[str]
    sscc: Mapped[str | None]
    status: Mapped[ShipmentStatus]
    eta: Mapped[date]
    arrived_at: Mapped[datetime | None]
    created_at: Mapped[CreationTime]
    # The number, tracking number, SSCC and order number, after `normalize_identifier`.
    identifiers: Mapped[list[str]] = mapped_column(ARRAY(Text), deferred=True)
    # Each line's name and part number.
    search_text: Mapped[str] = mapped_column(deferred=True)


class ShipmentLine(Entity):
    """All columns after `expected_qty` summarize the receipts that were not reversed."""

    __tablename__ = "shipment_lines"
    __table_args__ = (UniqueConstraint("shipment_id", "order_line_id"),)

    shipment_id: Mapped[UUID] = mapped_column(ForeignKey("shipments.id"))
    order_line_id: Mapped[UUID] = mapped_column(ForeignKey("order_lines.id"), index=True)
    expected_qty: Mapped[int]
    received_qty: Mapped[int] = mapped_column(default=0)
    damaged_quantity: Mapped[int] = mapped_column(default=0)
    is_closed_short: Mapped[bool] = mapped_column(default=False)
    note: Mapped[str | None]


# A line is open until it is complete or closed short.
IS_LINE_OPEN = ~ShipmentLine.is_closed_short & (
    ShipmentLine.received_qty < ShipmentLine.expected_qty
)


class Receipt(Entity):
    __tablename__ = "receipts"
    __table_args__ = (UniqueConstraint("shipment_id", "client_request_id"),)

    shipment_id: Mapped[UUID] = mapped_column(ForeignKey("shipments.id"))
    client_request_id: Mapped[UUID]
    # The time of the scan, which precedes created_at for a receipt made offline.
    received_at: Mapped[datetime]
    created_by: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    created_at: Mapped[CreationTime]
    reversed_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    reversed_at: Mapped[datetime | None]


class ReceiptLine(Entity):
    __tablename__ = "receipt_lines"

    receipt_id: Mapped[UUID] = mapped_column(ForeignKey("receipts.id"), index=True)
    shipment_line_id: Mapped[UUID] = mapped_column(ForeignKey("shipment_lines.id"), index=True)
    quantity: Mapped[int]
    damaged_quantity: Mapped[int]
    is_closed_short: Mapped[bool]
    note: Mapped[str | None]
    image_keys: Mapped[list[str]] = mapped_column(ARRAY(Text))
