"""What every page behind the sign-in needs: the caller, the transaction and the page frame."""

from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from fastapi.responses import HTMLResponse
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from stowline.auth.actor import Actor
from stowline.auth.dependencies import require_role
from stowline.auth.sessions import authenticate_token
from stowline.console.forms import Form
from stowline.console.rendering import render_page
from stowline.console.security import create_csrf_token, get_cookie
from stowline.database import DatabaseSession, release_connection
from stowline.orders.models import Order, OrderStatus
from stowline.organizations.models import Organization
from stowline.settings import AppSettings, Settings
from stowline.sites.administration import list_organization_sites
from stowline.sites.models import Site
from stowline.sites.scope import list_organization_site_ids
from stowline.tickets.models import Ticket, TicketStatus
from stowline.users.models import Role

CONSOLE_ROLES = (Role.ADMIN, Role.HELPDESK)


@dataclass(frozen=True)
class Context:
    request: Request
    session: AsyncSession
    settings: Settings
    actor: Actor

    async def list_site_ids(self) -> list[UUID]:
        return await list_organization_site_ids(self.session, actor=self.actor)

    async def get_sites(self) -> dict[UUID, Site]:
        """Return the organization's sites by identifier, in the order of their codes."""
        organization_id = self.actor.organization_id
        sites = await list_organization_sites(self.session, organization_id=organization_id)
        return {site.id: site for site in sites}

    async def render(
        self, template_name: str, *, form: Form | None = None, **values: object
    ) -> HTMLResponse:
        site_ids = await self.list_site_ids()
        pending_orders = select(func.count()).where(
            Order.site_id.in_(site_ids), Order.status == OrderStatus.PENDING
        )
        open_tickets = select(func.count()).where(
            Ticket.site_id.in_(site_ids), Ticket.status == TicketStatus.OPEN
        )
        frame = select(
            Organization.name.label("organization_name"),
            pending_orders.scalar_subquery().label("pending_order_count"),
            open_tickets.scalar_subquery().label("open_ticket_count"),
        ).where(Organization.id == self.actor.organization_id)
        return render_page(
            self.request,
            template_name,
            form=form,
            actor=self.actor,
            frame=(await self.session.execute(frame)).one(),
            csrf_token=create_csrf_token(get_cookie(self.request), settings=self.settings),
            **values,
        )


async def get_staff_context(
    request: Request, session: DatabaseSession, settings: AppSettings
) -> Context:
    actor = await authenticate_token(session, token=get_cookie(request), settings=settings)
    require_role(actor, *CONSOLE_ROLES)
    # The request's body is read next, and an upload can take minutes.
    await release_connection(session)
    return Context(request, session, settings, actor)


StaffContext = Annotated[Context, Depends(get_staff_context)]


async def get_administrator_context(context: StaffContext) -> Context:
    require_role(context.actor, Role.ADMIN)
    return context


AdministratorContext = Annotated[Context, Depends(get_administrator_context)]
