from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, query_expression

from stowline.model_base import CreationTime, Entity


class Site(Entity):
    __tablename__ = "sites"
    __table_args__ = (UniqueConstraint("organization_id", "code"),)

    organization_id: Mapped[UUID] = mapped_column(ForeignKey("organizations.id"))
    code: Mapped[str]
    name: Mapped[str]
    city: Mapped[str]
    ship_to_address: Mapped[str]
    blanket_po_number: Mapped[str]
    # Equals the sum of the site's BlanketPoEntry amounts.
    blanket_po_remaining: Mapped[Decimal]
    # The balance that an import or an administrator last set. Approvals do not change it.
    blanket_po_amount: Mapped[Decimal]
    # An import sets the balance only when its value differs from this one.
    imported_blanket_po_remaining: Mapped[Decimal | None]
    currency: Mapped[str]
    tax_rate: Mapped[Decimal] = mapped_column(default=Decimal(0))
    freight_fee: Mapped[Decimal] = mapped_column(default=Decimal(0))
    # Not a column: `list_permitted_sites` computes it.
    history_id: Mapped[str] = query_expression()


class BlanketPoEntryKind(StrEnum):
    ADJUSTMENT = "adjustment"
    APPROVAL = "approval"
    CANCELLATION = "cancellation"


class BlanketPoEntry(Entity):
    """One change to a site's blanket purchase order balance. Append-only."""

    __tablename__ = "blanket_po_entries"

    site_id: Mapped[UUID] = mapped_column(ForeignKey("sites.id"), index=True)
    kind: Mapped[BlanketPoEntryKind]
    amount: Mapped[Decimal]
    order_id: Mapped[UUID | None] = mapped_column(ForeignKey("orders.id"))
    created_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    created_at: Mapped[CreationTime]
