"""The frames of the `/live` socket. Events carry identifiers only; the app fetches the data."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import ConfigDict, Field, RootModel

from stowline.schemas import ApiModel


class AuthenticateFrame(ApiModel):
    """The client's first frame."""

    type: Literal["authenticate"]
    token: str


class ReadyEvent(ApiModel):
    type: Literal["ready"] = "ready"


class HeartbeatEvent(ApiModel):
    type: Literal["heartbeat"] = "heartbeat"


class SiteEvent(ApiModel):
    model_config = ConfigDict(frozen=True)

    site_id: UUID


class SiteChangedEvent(SiteEvent):
    type: Literal["site.changed"] = "site.changed"


class CatalogChangedEvent(SiteEvent):
    type: Literal["catalog.changed"] = "catalog.changed"


class CartChangedEvent(SiteEvent):
    type: Literal["cart.changed"] = "cart.changed"
    revision: int


class OrderChangedEvent(SiteEvent):
    type: Literal["order.changed"] = "order.changed"
    order_id: UUID


class ShipmentChangedEvent(SiteEvent):
    type: Literal["shipment.changed"] = "shipment.changed"
    shipment_id: UUID


class InvoiceChangedEvent(SiteEvent):
    type: Literal["invoice.changed"] = "invoice.changed"
    invoice_id: UUID


class TicketChangedEvent(SiteEvent):
    type: Literal["ticket.changed"] = "ticket.changed"
    ticket_id: UUID


class UserEvent(ApiModel):
    model_config = ConfigDict(frozen=True)

    user_id: UUID


class NotificationCreatedEvent(UserEvent):
    type: Literal["notification.created"] = "notification.created"
    notification_id: UUID


class NotificationsReadEvent(UserEvent):
    type: Literal["notifications.read"] = "notifications.read"


class AccessChangedEvent(UserEvent):
    """A user's sessions, sites or active state changed. Each socket authenticates again."""

    type: Literal["access.changed"] = "access.changed"


class LiveEvent(
    RootModel[
        Annotated[
            ReadyEvent
            | HeartbeatEvent
            | SiteChangedEvent
            | CatalogChangedEvent
            | CartChangedEvent
            | OrderChangedEvent
            | ShipmentChangedEvent
            | InvoiceChangedEvent
            | TicketChangedEvent
            | NotificationCreatedEvent
            | NotificationsReadEvent
            | AccessChangedEvent,
            Field(discriminator="type"),
        ]
    ]
):
    """A frame from the server."""
