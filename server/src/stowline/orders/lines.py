"""Prices the lines of a new order and stores them."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from decimal import Decimal
from uuid import UUID, uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from stowline.bulk_rows import create_bulk_insert, encode_rows
from stowline.catalog.models import Product
from stowline.money import calculate_line_amount
from stowline.orders.models import Order, OrderAllocation, OrderLine
from stowline.orders.schemas import OrderAllocationInput

INSERT_LINES = create_bulk_insert(OrderLine, *OrderLine.__table__.columns.keys())
INSERT_ALLOCATIONS = create_bulk_insert(OrderAllocation, *OrderAllocation.__table__.columns.keys())


@dataclass(frozen=True)
class NewLine:
    product: Product
    allocations: Sequence[OrderAllocationInput]
    currency: str
    id: UUID = field(default_factory=uuid4)

    @property
    def quantity(self) -> int:
        return sum(allocation.quantity for allocation in self.allocations)

    @property
    def unit_price(self) -> Decimal:
        """The catalog's price. An order that failed on a higher price keeps the buyer's."""
        return min([self.product.unit_price, *(item.unit_price for item in self.allocations)])

    @property
    def amount(self) -> Decimal:
        return calculate_line_amount(
            quantity=self.quantity, unit_price=self.unit_price, currency=self.currency
        )


async def insert_lines(session: AsyncSession, *, order: Order, lines: Sequence[NewLine]) -> None:
    line_rows = [
        {
            "id": line.id,
            "order_id": order.id,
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
    allocation_rows = [
        {
            "id": uuid4(),
            "order_line_id": line.id,
            "storage_unit_id": allocation.storage_unit_id,
            "position": position,
            "quantity": allocation.quantity,
            "received_quantity": 0,
            "cancelled_quantity": allocation.quantity if order.failure else 0,
            "base_version": allocation.base_version,
        }
        for line in lines
        for position, allocation in enumerate(line.allocations)
    ]
    await session.execute(INSERT_LINES, encode_rows(line_rows))
    await session.execute(INSERT_ALLOCATIONS, encode_rows(allocation_rows))
