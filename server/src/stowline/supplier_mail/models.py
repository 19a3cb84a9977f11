from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, func, text
from sqlalchemy.orm import Mapped, mapped_column

from stowline.model_base import CreationTime, Entity


class SupplierMessageKind(StrEnum):
    ORDER = "order"
    CANCELLATION = "cancellation"


class SupplierMessage(Entity):
    """An outbox entry. It is written in the transaction of the change that it announces."""

    __tablename__ = "supplier_messages"
    __table_args__ = (Index(None, "next_attempt_at", postgresql_where=text("sent_at IS NULL")),)

    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"), index=True)
    supplier_id: Mapped[UUID] = mapped_column(ForeignKey("suppliers.id"))
    kind: Mapped[SupplierMessageKind]
    reply_to: Mapped[str]
    subject: Mapped[str]
    body: Mapped[str]
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime] = mapped_column(server_default=func.now())
    # Each attempt uses the supplier's current address, so correcting it rescues a waiting message.
    sent_to: Mapped[str | None]
    sent_at: Mapped[datetime | None]
    created_at: Mapped[CreationTime]
