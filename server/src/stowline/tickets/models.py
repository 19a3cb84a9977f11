from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Text, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from stowline.model_base import Base, CreationTime, Entity


class TicketCategory(StrEnum):
    ORDER_ISSUE = "order_issue"
    QUOTE = "quote"
    PRODUCT_INFO = "product_info"


class TicketStatus(StrEnum):
    OPEN = "open"
    AWAITING_USER = "awaiting_user"
    CLOSED = "closed"


class AuthorRole(StrEnum):
    USER = "user"
    HELPDESK = "helpdesk"


class Ticket(Entity):
    __tablename__ = "tickets"
    __table_args__ = (
        UniqueConstraint("site_id", "client_request_id"),
        Index(None, "site_id", "created_at", "id"),
        Index(None, "site_id", "status", "created_at", "id"),
    )

    site_id: Mapped[UUID] = mapped_column(ForeignKey("sites.id"))
    client_request_id: Mapped[UUID]
    category: Mapped[TicketCategory]
    subject: Mapped[str]
    status: Mapped[TicketStatus]
    order_id: Mapped[UUID | None] = mapped_column(ForeignKey("orders.id"))
    shipment_id: Mapped[UUID | None] = mapped_column(ForeignKey("shipments.id"))
    invoice_id: Mapped[UUID | None] = mapped_column(ForeignKey("invoices.id"))
    created_by: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    created_at: Mapped[CreationTime]


class TicketMessage(Entity):
    __tablename__ = "ticket_messages"
    __table_args__ = (
        UniqueConstraint("ticket_id", "client_request_id"),
        Index(None, "ticket_id", "sent_at"),
        Index(None, "image_keys", postgresql_using="gin"),
    )

    ticket_id: Mapped[UUID] = mapped_column(ForeignKey("tickets.id"))
    client_request_id: Mapped[UUID]
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    author_role: Mapped[AuthorRole]
    body: Mapped[str]
    image_keys: Mapped[list[str]] = mapped_column(ARRAY(Text))
    sent_at: Mapped[CreationTime]


class TicketParticipant(Base):
    """A user who wrote in a ticket, and so is told of the helpdesk's replies."""

    __tablename__ = "ticket_participants"
    __table_args__ = (Index(None, "user_id", postgresql_where=text("has_unread_reply")),)

    ticket_id: Mapped[UUID] = mapped_column(ForeignKey("tickets.id"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    has_unread_reply: Mapped[bool]
