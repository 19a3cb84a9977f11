from uuid import UUID

from fastapi import APIRouter, Response
from sqlalchemy import func, select

from stowline.catalog.models import StorageUnit
from stowline.console.context import AdministratorContext
from stowline.labels.router import create_labels_response
from stowline.labels.service import MAXIMUM_LABEL_COUNT
from stowline.labels.sheets import Paper
from stowline.schemas import ShortText
from stowline.sites.service import get_organization_site

# A row for each site, each of its buildings and each of their modules, in that nesting.
COUNT_UNITS = (
    select(
        StorageUnit.site_id,
        StorageUnit.building,
        StorageUnit.module,
        func.count().label("unit_count"),
    )
    .where(~StorageUnit.is_deleted)
    .group_by(StorageUnit.site_id, func.rollup(StorageUnit.building, StorageUnit.module))
    .order_by(StorageUnit.building.nulls_first(), StorageUnit.module.nulls_first())
)

router = APIRouter(prefix="/labels")


@router.get("")
async def show_labels(context: AdministratorContext) -> Response:
    sites = await context.get_sites()
    areas = await context.session.execute(COUNT_UNITS.where(StorageUnit.site_id.in_(sites)))
    return await context.render(
        "labels.html", sites=sites, areas=areas.all(), maximum_label_count=MAXIMUM_LABEL_COUNT
    )


@router.get("/{site_id}")
async def download_labels(
    context: AdministratorContext,
    site_id: UUID,
    paper: Paper,
    building: ShortText | None = None,
    module: ShortText | None = None,
) -> Response:
    site = await get_organization_site(context.session, actor=context.actor, site_id=site_id)
    return await create_labels_response(
        context.session, site=site, building=building, module=module, paper=paper
    )
