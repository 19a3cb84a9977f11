"""Counts what the home screen shows."""

from uuid import UUID

from sqlalchemy import Uuid, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from stowline.auth.actor import Actor
from stowline.invoices.models import Invoice, InvoiceStatus
from stowline.orders.models import OPEN_ORDER_STATUSES, Order
from stowline.sites.schemas import SiteSummary
from stowline.tickets.models import Ticket, TicketStatus
from stowline.tickets.queries import HAS_UNREAD_REPLY

SITE_ID = bindparam("site_id", type_=Uuid())

CONDITIONS_BY_FIELD = {
    "open_order_count": (Order.site_id == SITE_ID) & Order.status.in_(OPEN_ORDER_STATUSES),
    "open_invoice_count": (Invoice.site_id == SITE_ID) & (Invoice.status == InvoiceStatus.OPEN),
    "open_ticket_count": (Ticket.site_id == SITE_ID) & (Ticket.status != TicketStatus.CLOSED),
    "unread_ticket_count": (Ticket.site_id == SITE_ID) & HAS_UNREAD_REPLY,
}

SELECT_COUNTS = select(
    *(
        select(func.count()).where(condition).label(field_name)
        for field_name, condition in CONDITIONS_BY_FIELD.items()
    )
)


async def get_site_summary(session: AsyncSession, *, actor: Actor, site_id: UUID) -> SiteSummary:
    result = await session.execute(SELECT_COUNTS, {"site_id": site_id, "reader_id": actor.id})
    return SiteSummary.model_validate(result.one())
