from datetime import date, datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from stowline.cart.schemas import AllocationReference, WrittenVersion, require_distinct_keys
from stowline.orders.models import OrderStatus
from stowline.pagination import PageItem
from stowline.schemas import (
    MAXIMUM_LINE_COUNT,
    ApiModel,
    Money,
    MoneyInput,
    PositiveQuantity,
    Version,
)
from stowline.shipments.models import ShipmentStatus


class OrderAllocationInput(AllocationReference):
    quantity: PositiveQuantity
    base_version: Version
    unit_price: MoneyInput = Field(description="The price that the buyer saw")


class OrderSubmission(ApiModel):
    client_request_id: UUID
    site_id: UUID
    allocations: Annotated[
        list[OrderAllocationInput],
        Field(min_length=1, max_length=MAXIMUM_LINE_COUNT),
        AfterValidator(require_distinct_keys),
    ]


class OrderProblemCode(StrEnum):
    """In order of precedence."""

    CART_ALREADY_ORDERED = "cart_already_ordered"
    CART_CHANGED = "cart_changed"
    PRODUCT_UNAVAILABLE = "product_unavailable"
    STORAGE_UNIT_UNAVAILABLE = "storage_unit_unavailable"
    PRICE_CHANGED = "price_changed"
    BELOW_MOQ = "below_moq"


class OrderProblem(ApiModel):
    """One cause of a rejection. Only the fields that apply to `code` are set."""

    code: OrderProblemCode
    product_id: UUID
    storage_unit_id: UUID | None = None
    order_id: UUID | None = None
    order_number: str | None = None
    updated_by_name: str | None = None
    submitted_price: Money | None = None
    current_price: Money | None = None
    moq: int | None = None


class OrderFailure(ApiModel):
    code: OrderProblemCode
    problems: list[OrderProblem]


class OrderSummary(PageItem):
    site_id: UUID
    number: str
    client_request_id: UUID
    status: OrderStatus
    po_number: str
    currency: str
    line_count: int
    first_line_name: str | None
    subtotal: Money
    tax: Money
    freight: Money
    total: Money
    failure: OrderFailure | None
    fail_reason: str | None = Field(description="`failure.code`")
    created_by: UUID
    created_by_name: str


class OrderAllocation(ApiModel):
    storage_unit_id: UUID
    building: str
    module: str
    unit_code: str
    quantity: int
    received_quantity: int
    base_version: int


class OrderLine(ApiModel):
    id: UUID
    product_id: UUID
    supplier_id: UUID
    supplier_name: str
    name: str
    part_number: str
    manufacturer: str
    supplier_sku: str | None
    quantity: int
    shipped_quantity: int
    received_quantity: int
    unit_price: Money
    amount: Money
    allocations: list[OrderAllocation]


class OrderEvent(ApiModel):
    status: OrderStatus
    reason: str | None
    created_by_name: str
    created_at: datetime


class OrderShipment(ApiModel):
    id: UUID
    number: str
    supplier_name: str
    carrier: str
    tracking_number: str
    status: ShipmentStatus
    eta: date


class Order(OrderSummary):
    ship_to_address: str
    is_remainder_closed: bool
    lines: list[OrderLine]
    events: list[OrderEvent]
    shipments: list[OrderShipment]


class SubmittedOrder(Order):
    written_versions: list[WrittenVersion]


class OrderRejectionDetails(ApiModel):
    """The `details` of an error whose code is an `OrderProblemCode`."""

    order: Order
