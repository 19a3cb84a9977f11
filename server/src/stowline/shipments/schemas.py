from datetime import date, datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, StringConstraints, model_validator

from stowline.media.schemas import ImageKeys
from stowline.pagination import PageItem
from stowline.schemas import (
    MAXIMUM_LINE_COUNT,
    ApiModel,
    LongText,
    PastTimestamp,
    PositiveQuantity,
    Quantity,
    ShortText,
)
from stowline.shipments.models import ShipmentStatus

Sscc = Annotated[str, StringConstraints(pattern=r"^[0-9]{18}$")]


def require_distinct(field_name: str, identifiers: list[UUID]) -> None:
    if len(set(identifiers)) < len(identifiers):
        raise ValueError(f"each {field_name} must appear only once in lines")


class ShipmentLineInput(ApiModel):
    product_id: UUID
    expected_qty: PositiveQuantity


class ShipmentInput(ApiModel):
    client_request_id: UUID | None = Field(
        default=None, description="A request that repeats it is stored once"
    )
    carrier: ShortText
    tracking_number: ShortText
    sscc: Sscc | None = None
    eta: date
    lines: list[ShipmentLineInput] = Field(min_length=1, max_length=MAXIMUM_LINE_COUNT)

    @model_validator(mode="after")
    def validate_lines(self) -> Self:
        require_distinct("productId", [line.product_id for line in self.lines])
        return self


class ReceiptLineInput(ApiModel):
    shipment_line_id: UUID
    quantity: Quantity = Field(description="The good pieces in this receipt")
    damaged_quantity: Quantity = 0
    base_received_qty: Quantity = Field(description="The `receivedQty` that the worker saw")
    base_damaged_quantity: Quantity | None = None
    is_closed_short: bool = False
    note: LongText | None = None
    image_keys: ImageKeys = Field(default_factory=list)

    @property
    def has_count(self) -> bool:
        return self.quantity > 0 or self.damaged_quantity > 0 or self.is_closed_short

    @property
    def is_empty(self) -> bool:
        return not (self.has_count or self.note or self.image_keys)


class ReceiptInput(ApiModel):
    client_request_id: UUID
    received_at: PastTimestamp = Field(description="A time in the future is replaced by now")
    lines: list[ReceiptLineInput] = Field(min_length=1, max_length=MAXIMUM_LINE_COUNT)

    @model_validator(mode="after")
    def validate_lines(self) -> Self:
        require_distinct("shipmentLineId", [line.shipment_line_id for line in self.lines])
        if not any(line.has_count for line in self.lines):
            raise ValueError("one line must have a quantity, a damagedQuantity or isClosedShort")
        return self


class ShipmentAllocation(ApiModel):
    """An allocation of the order line. Its quantities span all shipments of the order."""

    id: UUID
    storage_unit_id: UUID
    building: str
    module: str
    unit_code: str
    quantity: int
    received_quantity: int


class ShipmentLine(ApiModel):
    id: UUID
    product_id: UUID
    name: str
    part_number: str
    manufacturer: str
    supplier_sku: str | None
    gtin: str | None
    pack_quantity: int
    expected_qty: int
    received_qty: int
    damaged_quantity: int
    is_closed_short: bool
    note: str | None
    allocations: list[ShipmentAllocation]


class ReceiptLine(ApiModel):
    shipment_line_id: UUID
    quantity: int
    damaged_quantity: int
    is_closed_short: bool
    note: str | None
    image_keys: list[str]


class Receipt(ApiModel):
    id: UUID
    client_request_id: UUID
    received_at: datetime
    created_by: UUID
    created_by_name: str
    reversed_at: datetime | None
    reversed_by_name: str | None
    lines: list[ReceiptLine]


class Shipment(PageItem):
    site_id: UUID
    number: str
    order_id: UUID
    order_number: str
    supplier_id: UUID
    supplier_name: str
    carrier: str
    tracking_number: str
    sscc: str | None
    status: ShipmentStatus
    eta: date
    arrived_at: datetime | None
    lines: list[ShipmentLine]
    receipts: list[Receipt] = Field(description="Newest first")


class ReceiptRejectionDetails(ApiModel):
    """The `details` of `receipt_changed` and `note_required`."""

    shipment_line_ids: list[UUID]
    shipment: Shipment
