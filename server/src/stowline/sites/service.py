from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import any_, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from stowline.auth.actor import Actor
from stowline.cart.models import Cart
from stowline.catalog.models import CatalogClock
from stowline.errors import NotFoundError
from stowline.sites.models import Site

SELECT_SITES = select(Site).where(Site.id == any_(bindparam("site_ids"))).order_by(Site.name)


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
