from uuid import UUID

from pydantic import Field

from stowline.schemas import ApiModel, Money


class Site(ApiModel):
    id: UUID
    org_id: UUID = Field(validation_alias="organization_id")
    code: str
    name: str
    city: str
    ship_to_address: str
    blanket_po_number: str
    blanket_po_remaining: Money
    blanket_po_amount: Money
    currency: str
    tax_rate: Money = Field(description="A percentage of the subtotal")
    freight_fee: Money
    history_id: str = Field(
        description="Changes when the database is restored. Revisions and cursors are then invalid"
    )


class SiteSummary(ApiModel):
    """The counts on the home screen that the device cannot derive from its saved data."""

    open_order_count: int
    open_invoice_count: int
    open_ticket_count: int = Field(description="Tickets that are not closed")
    unread_ticket_count: int = Field(description="Tickets with a reply that the caller has to read")
