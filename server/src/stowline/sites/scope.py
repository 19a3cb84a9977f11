"""The sites that a /workspace request covers."""

from typing import Annotated
from uuid import UUID

from fastapi import Depends, Query
from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from stowline.auth.actor import Actor
from stowline.auth.dependencies import Administrator
from stowline.database import DatabaseSession
from stowline.sites.models import Site
from stowline.sites.service import get_organization_site

SELECT_SITE_IDS = select(Site.id).where(Site.organization_id == bindparam("organization_id"))


async def list_organization_site_ids(session: AsyncSession, *, actor: Actor) -> list[UUID]:
    return list(await session.scalars(SELECT_SITE_IDS, {"organization_id": actor.organization_id}))


async def get_managed_site_ids(actor: Administrator, session: DatabaseSession) -> list[UUID]:
    return await list_organization_site_ids(session, actor=actor)


async def get_filtered_site_ids(
    actor: Administrator,
    session: DatabaseSession,
    site_id: Annotated[UUID | None, Query(alias="siteId")] = None,
) -> list[UUID]:
    if site_id is None:
        return await list_organization_site_ids(session, actor=actor)
    return [(await get_organization_site(session, actor=actor, site_id=site_id)).id]


# Both require an administrator. The second is narrowed by an optional `?siteId=`.
ManagedSiteIds = Annotated[list[UUID], Depends(get_managed_site_ids)]
FilteredSiteIds = Annotated[list[UUID], Depends(get_filtered_site_ids)]
