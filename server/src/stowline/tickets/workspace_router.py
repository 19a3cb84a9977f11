from uuid import UUID

from fastapi import APIRouter

from stowline.auth.dependencies import HelpdeskAgent
from stowline.database import DatabaseSession
from stowline.pagination import Page, PageParameters
from stowline.schemas import SearchText
from stowline.sites.scope import list_organization_site_ids
from stowline.tickets import queries, service
from stowline.tickets.router import StatusFilter
from stowline.tickets.schemas import Ticket, TicketMessageInput, TicketSummary

router = APIRouter(prefix="/workspace/tickets", tags=["workspace"])


@router.get("")
async def list_workspace_tickets(
    actor: HelpdeskAgent,
    page: PageParameters,
    session: DatabaseSession,
    statuses: StatusFilter = (),
    search: SearchText = "",
) -> Page[TicketSummary]:
    """List the tickets of all of the organization's sites, newest first."""
    site_ids = await list_organization_site_ids(session, actor=actor)
    return await queries.list_tickets(
        session, actor=actor, site_ids=site_ids, statuses=statuses, search=search, page=page
    )


@router.get("/{ticket_id}")
async def get_workspace_ticket(
    ticket_id: UUID, actor: HelpdeskAgent, session: DatabaseSession
) -> Ticket:
    site_ids = await list_organization_site_ids(session, actor=actor)
    return await queries.get_ticket_detail(
        session, actor=actor, ticket_id=ticket_id, site_ids=site_ids
    )


@router.post("/{ticket_id}/messages")
async def reply_as_helpdesk(
    ticket_id: UUID, body: TicketMessageInput, actor: HelpdeskAgent, session: DatabaseSession
) -> Ticket:
    """Add a message and set the status to `awaiting_user`."""
    await service.reply_as_helpdesk(session, actor=actor, ticket_id=ticket_id, message=body)
    return await get_workspace_ticket(ticket_id, actor, session)


@router.post("/{ticket_id}/close")
async def close_ticket(ticket_id: UUID, actor: HelpdeskAgent, session: DatabaseSession) -> Ticket:
    await service.close_ticket(session, actor=actor, ticket_id=ticket_id)
    return await get_workspace_ticket(ticket_id, actor, session)
