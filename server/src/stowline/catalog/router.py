from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from stowline.auth.dependencies import CurrentUser, PathSiteId
from stowline.catalog import feed, service
from stowline.catalog.schemas import CatalogPage, ProductAssignment, StorageUnitMatches
from stowline.database import DatabaseSession
from stowline.schemas import EPOCH, ShortText, Timestamp

router = APIRouter(tags=["catalog"])

DEFAULT_PAGE_SIZE = 2_500
MAXIMUM_PAGE_SIZE = 10_000


@router.get("/sites/{site_id}/catalog", response_model=CatalogPage)
async def get_catalog_page(
    site_id: PathSiteId,
    session: DatabaseSession,
    since: Timestamp | None = None,
    limit: Annotated[int, Query(ge=1, le=MAXIMUM_PAGE_SIZE)] = DEFAULT_PAGE_SIZE,
    include_count: Annotated[bool, Query(alias="includeCount")] = False,
) -> Response:
    """Return the products and storage units that changed after `since`, removed ones included."""
    page_json = await feed.build_catalog_page(
        session,
        site_id=site_id,
        since=since or EPOCH,
        limit=limit,
        include_count=include_count,
    )
    return Response(page_json, media_type="application/json")


@router.get("/storage-units")
async def find_storage_units(
    barcode: Annotated[ShortText, Query()], actor: CurrentUser, session: DatabaseSession
) -> StorageUnitMatches:
    """Look up a barcode in all of the caller's sites."""
    matches = await service.find_storage_units_by_barcode(session, actor=actor, barcode=barcode)
    return StorageUnitMatches(items=matches)


@router.put("/storage-units/{storage_unit_id}/product", status_code=HTTPStatus.NO_CONTENT)
async def assign_unit_product(
    storage_unit_id: UUID, body: ProductAssignment, actor: CurrentUser, session: DatabaseSession
) -> None:
    """Set the product that the unit is stocked with."""
    await service.assign_unit_product(
        session, actor=actor, storage_unit_id=storage_unit_id, product_id=body.product_id
    )
