import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from stowline.model_base import CreationTime, Entity


class InvoiceStatus(StrEnum):
    OPEN = "open"
    PAID = "paid"


class Invoice(Entity):
    __tablename__ = "invoices"
    __table_args__ = (
        UniqueConstraint("site_id", "supplier_id", "number"),
        Index(None, "site_id", "created_at", "id"),
        Index(None, "site_id", "status", "created_at", "id"),
    )

    site_id: Mapped[UUID] = mapped_column(ForeignKey("sites.id"))
    supplier_id: Mapped[UUID] = mapped_column(ForeignKey("suppliers.id"))
    order_id: Mapped[UUID | None] = mapped_column(ForeignKey("orders.id"), index=True)
    number: Mapped[str]
    date: Mapped[datetime.date]
    due_date: Mapped[datetime.date | None]
    status: Mapped[InvoiceStatus]
    currency: Mapped[str]
    subtotal: Mapped[Decimal]
    total: Mapped[Decimal]
    # The PDF's file name in the media directory.
    pdf_key: Mapped[str]
    paid_at: Mapped[datetime.datetime | None]
    created_by: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    created_at: Mapped[CreationTime]


class InvoiceLine(Entity):
    __tablename__ = "invoice_lines"

    invoice_id: Mapped[UUID] = mapped_column(ForeignKey("invoices.id"), index=True)
    order_line_id: Mapped[UUID | None] = mapped_column(ForeignKey("order_lines.id"), index=True)
    position: Mapped[int]
    description: Mapped[str]
    quantity: Mapped[int]
    unit_price: Mapped[Decimal]
    amount: Mapped[Decimal]


class InvoiceCharge(Entity):
    """An amount beyond the lines, such as tax or freight. A discount is negative."""

    __tablename__ = "invoice_charges"

    invoice_id: Mapped[UUID] = mapped_column(ForeignKey("invoices.id"), index=True)
    position: Mapped[int]
    label: Mapped[str]
    amount: Mapped[Decimal]
