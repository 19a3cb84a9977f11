from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import String, any_, bindparam, literal_column, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import with_expression

from stowline.auth.actor import Actor
from stowline.cart.models import Cart
from stowline.catalog.models import CatalogClock
from stowline.errors import NotFoundError
from stowline.sites.models import Site

# A dump restores into another cluster or a table with another OID, and a point-in-time recovery or
# a failover starts another timeline. No stored value would do, because a backup would include it.
HISTORY_ID = literal_column(
    "(SELECT concat_ws('-', system_identifier, timeline_id, 'sites'::regclass::oid)"
    " FROM pg_control_system(), pg_control_checkpoint())",
    String,
)
SELECT_SITES = (
    select(Site)
    .where(Site.id == any_(bindparam("site_ids")))
    .order_by(Site.name)
    .options(with_expression(Site.history_id, HISTORY_ID))
)


async def add_site(session: AsyncSession, *, site: Site) -> None:
    """Store a new site together with its cart and its catalog clock."""
    session.add(site)
    await session.flush()
    session.add(Cart(site_id=site.id, revision=0, order_count=0))
    session.add(CatalogClock(site_id=site.id, last_timestamp=datetime.now(UTC)))
    await session.flush()


async def list_permitted_sites(session: AsyncSession, *, actor: Actor) -> list[Site]:
    return list(await session.scalars(SELECT_SITES, {"site_ids": actor.site_ids}))


async def get_organization_site(session: AsyncSession, *, actor: Actor, site_id: UUID) -> Site:
    """For the workspace, where an administrator manages every site of the organization."""
    site = await session.get(Site, site_id)
    if site is None or site.organization_id != actor.organization_id:
        raise NotFoundError("site", site_id)
    return site
