"""Decides which images the organization's side reads."""

from sqlalchemy import ColumnElement, exists
from sqlalchemy.ext.asyncio import AsyncSession

from stowline.auth.actor import Actor
from stowline.media.models import Media
from stowline.media.service import get_media, is_unattached_upload_of
from stowline.sites.scope import list_organization_site_ids
from stowline.tickets.models import TicketMessage
from stowline.users.models import Role


async def get_workspace_media(session: AsyncSession, *, actor: Actor, key: str) -> Media:
    """Administrators read every image of the organization; helpdesk agents, those of tickets."""
    site_ids = await list_organization_site_ids(session, actor=actor)
    is_readable: ColumnElement[bool] = Media.site_id.in_(site_ids)
    if actor.role != Role.ADMIN:
        is_readable &= exists().where(TicketMessage.image_keys.contains([key]))
    return await get_media(
        session, key=key, is_readable=is_readable | is_unattached_upload_of(actor)
    )
