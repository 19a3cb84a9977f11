from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from stowline.auth.dependencies import CurrentUser, QuerySiteId
from stowline.database import DatabaseSession
from stowline.pagination import Page, PageParameters
from stowline.schemas import SearchText
from stowline.tickets import queries, service
from stowline.tickets.models import TicketStatus
from stowline.tickets.schemas import Ticket, TicketInput, TicketMessageInput, TicketSummary

router = APIRouter(prefix="/tickets", tags=["tickets"])

StatusFilter = Annotated[
    tuple[TicketStatus, ...], Query(alias="status", max_length=len(TicketStatus))
]


@router.get("")
async def list_tickets(
    actor: CurrentUser,
    site_id: QuerySiteId,
    page: PageParameters,
    session: DatabaseSession,
    statuses: StatusFilter = (),
    search: SearchText = "",
) -> Page[TicketSummary]:
    """List tickets, newest first. `search` matches a subject or an order number."""
    return await queries.list_tickets(
        session, actor=actor, site_ids=[site_id], statuses=statuses, search=search, page=page
    )


@router.get("/{ticket_id}")
async def get_ticket(ticket_id: UUID, actor: CurrentUser, session: DatabaseSession) -> Ticket:
    return await queries.get_ticket_detail(
        session, actor=actor, ticket_id=ticket_id, site_ids=actor.site_ids
    )


@router.post("")
async def create_ticket(body: TicketInput, actor: CurrentUser, session: DatabaseSession) -> Ticket:
    ticket_id = await service.create_ticket(session, actor=actor, ticket=body)
    return await get_ticket(ticket_id, actor, session)


@router.post("/{ticket_id}/messages")
async def reply_to_ticket(
    ticket_id: UUID, body: TicketMessageInput, actor: CurrentUser, session: DatabaseSession
) -> Ticket:
    """Add a message and set the status to `open`."""
    await service.reply_as_user(session, actor=actor, ticket_id=ticket_id, message=body)
    return await get_ticket(ticket_id, actor, session)


@router.post("/{ticket_id}/read", status_code=HTTPStatus.NO_CONTENT)
async def mark_ticket_read(ticket_id: UUID, actor: CurrentUser, session: DatabaseSession) -> None:
    await service.mark_ticket_read(session, actor=actor, ticket_id=ticket_id)
