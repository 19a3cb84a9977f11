import asyncio

from fastapi import APIRouter, Response
from sqlalchemy.ext.asyncio import AsyncSession

from stowline.auth.dependencies import PathSiteId
from stowline.database import DatabaseSession, release_connection
from stowline.labels.pdf import render_labels
from stowline.labels.service import list_labels
from stowline.labels.sheets import LABEL_SHEETS, Paper
from stowline.schemas import ShortText
from stowline.sites.models import Site

router = APIRouter(tags=["labels"])


class PdfResponse(Response):
    media_type = "application/pdf"


async def create_labels_response(
    session: AsyncSession, *, site: Site, building: str | None, module: str | None, paper: Paper
) -> PdfResponse:
    labels = await list_labels(session, site=site, building=building, module=module)
    await release_connection(session)
    pdf = await asyncio.to_thread(
        render_labels, labels, sheet=LABEL_SHEETS[paper], title=f"Bin labels for {site.name}"
    )
    return PdfResponse(
        pdf, headers={"Content-Disposition": 'attachment; filename="bin-labels.pdf"'}
    )


@router.get("/sites/{site_id}/labels", response_class=PdfResponse)
async def get_labels(
    site_id: PathSiteId,
    session: DatabaseSession,
    paper: Paper = Paper.LETTER,
    building: ShortText | None = None,
    module: ShortText | None = None,
) -> PdfResponse:
    """Render a label for each storage unit of the site, or of one building or module."""
    site = await session.get_one(Site, site_id)
    return await create_labels_response(
        session, site=site, building=building, module=module, paper=paper
    )
