import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from stowline.invoices.models import InvoiceStatus
from stowline.pagination import PageItem
from stowline.schemas import (
    MAXIMUM_LINE_COUNT,
    ApiModel,
    LongText,
    Money,
    MoneyInput,
    PositiveQuantity,
    ShortText,
    SignedMoneyInput,
)

MAXIMUM_CHARGE_COUNT = 50


class InvoiceLineInput(ApiModel):
    description: Annotated[LongText, Field(min_length=1)]
    quantity: PositiveQuantity
    unit_price: MoneyInput
    order_line_id: UUID | None = None


class InvoiceChargeInput(ApiModel):
    label: ShortText
    amount: SignedMoneyInput = Field(description="Negative for a discount")


class InvoiceInput(ApiModel):
    site_id: UUID
    supplier_id: UUID
    order_id: UUID | None = None
    number: ShortText
    date: datetime.date
    due_date: datetime.date | None = None
    lines: list[InvoiceLineInput] = Field(min_length=1, max_length=MAXIMUM_LINE_COUNT)
    charges: list[InvoiceChargeInput] = Field(default_factory=list, max_length=MAXIMUM_CHARGE_COUNT)

    @model_validator(mode="after")
    def check_due_date(self) -> Self:
        if self.due_date is not None and self.due_date < self.date:
            raise ValueError(f"dueDate must not precede date {self.date}, got {self.due_date}")
        return self


class InvoiceLineComparison(ApiModel):
    """An invoice line beside its order line. Quantities are the order line's totals."""

    part_number: str
    ordered_quantity: int
    received_quantity: int
    billed_quantity: int = Field(description="The sum over all invoices")
    quantity_difference: int = Field(description="Billed minus received")
    ordered_unit_price: Money
    price_difference: Money = Field(description="The billed minus the ordered unit price")
    is_flagged: bool = Field(description="More is billed than received, or the price differs")


class InvoiceLine(ApiModel):
    id: UUID
    order_line_id: UUID | None
    description: str
    quantity: int
    unit_price: Money
    amount: Money
    comparison: InvoiceLineComparison | None


class InvoiceCharge(ApiModel):
    id: UUID
    label: str
    amount: Money


class InvoiceSummary(PageItem):
    site_id: UUID
    site_name: str
    supplier_id: UUID
    supplier_name: str
    order_id: UUID | None
    order_number: str | None
    number: str
    date: datetime.date
    due_date: datetime.date | None
    status: InvoiceStatus
    currency: str
    subtotal: Money
    total: Money
    pdf_key: str
    paid_at: datetime.datetime | None
    flagged_line_count: int


class Invoice(InvoiceSummary):
    lines: list[InvoiceLine]
    charges: list[InvoiceCharge]
