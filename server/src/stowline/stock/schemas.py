from datetime import datetime
from uuid import UUID

from pydantic import Field

from stowline.orders.models import OrderStatus
from stowline.schemas import ApiModel, PastTimestamp, Quantity
from stowline.stock.models import StockMovementKind


class StockCountInput(ApiModel):
    client_request_id: UUID
    quantity: Quantity
    counted_at: PastTimestamp = Field(description="A time in the future is replaced by now")


class StockMovement(ApiModel):
    id: UUID
    kind: StockMovementKind
    quantity: int = Field(description="The level of an import or a count, else the signed change")
    applied_change: int = Field(description="What the movement added to `onHand`")
    occurred_at: datetime
    created_by_name: str | None
    shipment_id: UUID | None
    shipment_number: str | None


class UnitOpenOrder(ApiModel):
    order_id: UUID
    number: str
    status: OrderStatus
    product_id: UUID
    product_name: str
    remaining_quantity: int
    created_at: datetime


class StorageUnitHistory(ApiModel):
    open_orders: list[UnitOpenOrder]
    movements: list[StockMovement]
