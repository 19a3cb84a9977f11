"""Reads tickets."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, any_, bindparam, exists, func, select, true
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from stowline.auth.actor import Actor
from stowline.invoices.models import Invoice
from stowline.json_queries import aggregate_as_json
from stowline.orders.models import Order
from stowline.pagination import Page, PageRequest, create_page, select_page
from stowline.row_models import fetch_models, require_model
from stowline.shipments.models import Shipment
from stowline.sites.models import Site
from stowline.tickets import schemas
from stowline.tickets.models import Ticket, TicketMessage, TicketParticipant, TicketStatus
from stowline.users.models import User

PREVIEW_LENGTH = 160

HAS_UNREAD_REPLY = exists().where(
    TicketParticipant.ticket_id == Ticket.id,
    TicketParticipant.user_id == bindparam("reader_id"),
    TicketParticipant.has_unread_reply,
)

LAST_MESSAGE = (
    select(
        TicketMessage.sent_at.label("last_message_at"),
        TicketMessage.author_role.label("last_message_author_role"),
        func.left(TicketMessage.body, PREVIEW_LENGTH).label("last_message_preview"),
    )
    .where(TicketMessage.ticket_id == Ticket.id)
    .order_by(TicketMessage.sent_at.desc())
    .limit(1)
    .lateral()
)

SELECT_SUMMARIES = (
    select(
        Ticket.__table__,
        LAST_MESSAGE,
        HAS_UNREAD_REPLY.label("has_unread_reply"),
        Site.name.label("site_name"),
        User.display_name.label("created_by_name"),
        Order.number.label("order_number"),
        Shipment.number.label("shipment_number"),
        Invoice.number.label("invoice_number"),
    )
    .select_from(Ticket)
    .join(LAST_MESSAGE, true())
    .join(Site, Site.id == Ticket.site_id)
    .join(User, User.id == Ticket.created_by)
    .outerjoin(Order, Order.id == Ticket.order_id)
    .outerjoin(Shipment, Shipment.id == Ticket.shipment_id)
    .outerjoin(Invoice, Invoice.id == Ticket.invoice_id)
)

MessageAuthor = aliased(User)

TICKET_MESSAGES = (
    select(TicketMessage.__table__, MessageAuthor.display_name.label("author_name"))
    .join(MessageAuthor, MessageAuthor.id == TicketMessage.author_id)
    .where(TicketMessage.ticket_id == Ticket.id)
    .order_by(TicketMessage.sent_at)
    .correlate(Ticket)
)

SELECT_DETAIL = SELECT_SUMMARIES.add_columns(
    aggregate_as_json(schemas.TicketMessage, TICKET_MESSAGES).label("messages")
).where(Ticket.id == bindparam("ticket_id"), Ticket.site_id == any_(bindparam("site_ids")))


async def get_ticket_detail(
    session: AsyncSession, *, actor: Actor, ticket_id: UUID, site_ids: Sequence[UUID]
) -> schemas.Ticket:
    """Raise `NotFoundError` unless the ticket belongs to one of `site_ids`."""
    parameters = {"ticket_id": ticket_id, "site_ids": list(site_ids), "reader_id": actor.id}
    tickets = await fetch_models(session, schemas.Ticket, SELECT_DETAIL, parameters)
    return require_model(tickets, "ticket", ticket_id)


def matches_search(search: str) -> ColumnElement[bool]:
    return Ticket.subject.icontains(search, autoescape=True) | Order.number.icontains(
        search, autoescape=True
    )


async def list_tickets(
    session: AsyncSession,
    *,
    actor: Actor,
    site_ids: Sequence[UUID],
    statuses: Sequence[TicketStatus],
    search: str,
    page: PageRequest,
) -> Page[schemas.TicketSummary]:
    """An empty `statuses` or `search` matches every ticket."""
    statement = SELECT_SUMMARIES.where(Ticket.site_id.in_(site_ids))
    if statuses:
        statement = statement.where(Ticket.status.in_(statuses))
    if search:
        statement = statement.where(matches_search(search))
    statement = select_page(
        statement, created_at=Ticket.created_at, identifier=Ticket.id, page=page
    )
    tickets = await fetch_models(session, schemas.TicketSummary, statement, {"reader_id": actor.id})
    return create_page(tickets, page=page)
