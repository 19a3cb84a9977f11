from fastapi import APIRouter, Response

from stowline.auth.dependencies import PathSiteId
from stowline.database import DatabaseSession
from stowline.labels.service import render_site_labels
from stowline.labels.sheets import Paper
from stowline.schemas import ShortText
from stowline.sites.models import Site

router = APIRouter(tags=["labels"])


class PdfResponse(Response):
    media_type = "application/pdf"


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
    pdf = await render_site_labels(
        session, site=site, building=building, module=module, paper=paper
    )
    return PdfResponse(
        pdf, headers={"Content-Disposition": 'attachment; filename="bin-labels.pdf"'}
    )
