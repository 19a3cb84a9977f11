from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from stowline.model_base import CreationTime, Entity


class StockMovementKind(StrEnum):
    IMPORT = "import"
    COUNT = "count"
    RECEIPT = "receipt"
    REVERSAL = "reversal"


class StockMovement(Entity):
    """One entry in a storage unit's history. Append-only."""

    __tablename__ = "stock_movements"
    __table_args__ = (
        Index(None, "storage_unit_id", "occurred_at"),
        Index(
            None,
            "storage_unit_id",
            "client_request_id",
            unique=True,
            postgresql_where=text("client_request_id IS NOT NULL"),
        ),
    )

    storage_unit_id: Mapped[UUID] = mapped_column(ForeignKey("storage_units.id"))
    kind: Mapped[StockMovementKind]
    # The level for an import or a count; the signed change for a receipt or a reversal.
    quantity: Mapped[int]
    # What this entry added to on_hand: 0 if a later count had already superseded it.
    applied_change: Mapped[int]
    occurred_at: Mapped[datetime]
    receipt_id: Mapped[UUID | None] = mapped_column(ForeignKey("receipts.id"), index=True)
    order_allocation_id: Mapped[UUID | None] = mapped_column(ForeignKey("order_allocations.id"))
    client_request_id: Mapped[UUID | None]
    created_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    created_at: Mapped[CreationTime]
