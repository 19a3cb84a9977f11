from datetime import datetime
from typing import Self
from uuid import UUID, uuid4

from pydantic import Field, model_validator

from stowline.media.schemas import ImageKeys
from stowline.pagination import PageItem
from stowline.schemas import ApiModel, LongText, ShortText
from stowline.tickets.models import AuthorRole, TicketCategory, TicketStatus


class TicketMessageInput(ApiModel):
    client_request_id: UUID = Field(
        default_factory=uuid4, description="A request that repeats it is stored once"
    )
    body: LongText = ""
    image_keys: ImageKeys = Field(default_factory=list)

    @model_validator(mode="after")
    def require_content(self) -> Self:
        if not self.body and not self.image_keys:
            raise ValueError("body and imageKeys must not both be empty")
        return self


class TicketInput(TicketMessageInput):
    """A ticket and its first message."""

    site_id: UUID
    category: TicketCategory
    subject: ShortText
    order_id: UUID | None = None
    shipment_id: UUID | None = None
    invoice_id: UUID | None = None


class TicketMessage(ApiModel):
    id: UUID
    ticket_id: UUID
    client_request_id: UUID
    author_id: UUID
    author_name: str
    author_role: AuthorRole
    body: str
    image_keys: list[str]
    sent_at: datetime


class TicketSummary(PageItem):
    site_id: UUID
    site_name: str
    category: TicketCategory
    subject: str
    status: TicketStatus
    order_id: UUID | None
    order_number: str | None
    shipment_id: UUID | None
    shipment_number: str | None
    invoice_id: UUID | None
    invoice_number: str | None
    created_by: UUID
    created_by_name: str
    has_unread_reply: bool = Field(description="Whether the caller has a reply to read")
    last_message_at: datetime
    last_message_author_role: AuthorRole
    last_message_preview: str = Field(description="Empty for a message that has only images")


class Ticket(TicketSummary):
    messages: list[TicketMessage]
