from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import JSON, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from stowline.model_base import Base, CreationTime


class Cart(Base):
    """One row per site. Its row lock serializes the site's cart writes and orders."""

    __tablename__ = "carts"

    site_id: Mapped[UUID] = mapped_column(ForeignKey("sites.id"), primary_key=True)
    revision: Mapped[int]
    # Order numbers are taken from this counter, under the same lock.
    order_count: Mapped[int]


class CartAllocation(Base):
    """Rows are never deleted: quantity 0 is a tombstone, so `version` never restarts."""

    __tablename__ = "cart_allocations"
    __table_args__ = (Index(None, "site_id", "revision"),)

    site_id: Mapped[UUID] = mapped_column(ForeignKey("carts.site_id"), primary_key=True)
    product_id: Mapped[UUID] = mapped_column(ForeignKey("products.id"), primary_key=True)
    storage_unit_id: Mapped[UUID] = mapped_column(ForeignKey("storage_units.id"), primary_key=True)
    quantity: Mapped[int]
    version: Mapped[int]
    # The cart's revision when this row was last written.
    revision: Mapped[int]
    # Set while the latest write is the tombstone of an order.
    order_id: Mapped[UUID | None] = mapped_column(ForeignKey("orders.id"))
    updated_by: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    updated_at: Mapped[datetime]


class CartWrite(Base):
    """The result of an accepted cart write, returned again when the request is repeated."""

    __tablename__ = "cart_writes"

    site_id: Mapped[UUID] = mapped_column(ForeignKey("carts.site_id"), primary_key=True)
    client_request_id: Mapped[UUID] = mapped_column(primary_key=True)
    written_versions: Mapped[list[dict[str, Any]]] = mapped_column(JSON)
    created_at: Mapped[CreationTime]
