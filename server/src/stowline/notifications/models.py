from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from stowline.model_base import CreationTime, Entity

UNREAD_CART_CONDITION = text("target_type = 'cart' AND NOT read")


class NotificationType(StrEnum):
    CART_CHANGED = "cart_changed"
    ORDER_APPROVED = "order_approved"
    ORDER_CANCELLED = "order_cancelled"
    ORDER_DELIVERED = "order_delivered"
    ORDER_FAILED = "order_failed"
    ORDER_REMAINDER_CLOSED = "order_remainder_closed"
    ORDER_SHIPPED = "order_shipped"
    SHIPMENT_CREATED = "shipment_created"
    SHIPMENT_ARRIVED = "shipment_arrived"
    SHIPMENT_RECEIVED = "shipment_received"
    INVOICE_POSTED = "invoice_posted"
    INVOICE_PAID = "invoice_paid"
    TICKET_REPLIED = "ticket_replied"
    TICKET_CLOSED = "ticket_closed"


class TargetType(StrEnum):
    CART = "cart"
    ORDER = "order"
    SHIPMENT = "shipment"
    INVOICE = "invoice"
    TICKET = "ticket"


class Notification(Entity):
    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "user_id", "created_at", "id"),
        Index(None, "user_id", postgresql_where=text("NOT read")),
        Index(None, "user_id", "site_id", unique=True, postgresql_where=UNREAD_CART_CONDITION),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    site_id: Mapped[UUID] = mapped_column(ForeignKey("sites.id"))
    type: Mapped[NotificationType]
    target_type: Mapped[TargetType]
    # For a cart, the site's identifier.
    target_id: Mapped[UUID]
    title: Mapped[str]
    body: Mapped[str]
    read: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreationTime]
