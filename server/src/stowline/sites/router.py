from fastapi import APIRouter

from stowline.auth.dependencies import CurrentUser, PathSiteId
from stowline.database import DatabaseSession
from stowline.pagination import Page
from stowline.sites import service, summary
from stowline.sites.schemas import Site, SiteSummary

router = APIRouter(prefix="/sites", tags=["sites"])


@router.get("")
async def list_sites(actor: CurrentUser, session: DatabaseSession) -> Page[Site]:
    sites = await service.list_permitted_sites(session, actor=actor)
    return Page(items=[Site.model_validate(site) for site in sites], next_cursor=None)


@router.get("/{site_id}/summary")
async def get_site_summary(
    actor: CurrentUser, site_id: PathSiteId, session: DatabaseSession
) -> SiteSummary:
    return await summary.get_site_summary(session, actor=actor, site_id=site_id)
