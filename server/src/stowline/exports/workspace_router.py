from datetime import date
from typing import Annotated

from fastapi import APIRouter, Query, Request

from stowline.database import get_session_factory
from stowline.exports.service import CsvResponse, ExportKind, create_export_response
from stowline.sites.scope import FilteredSiteIds

router = APIRouter(prefix="/workspace/exports", tags=["workspace"])


@router.get("/{kind}", response_class=CsvResponse)
async def export_csv(
    kind: ExportKind,
    site_ids: FilteredSiteIds,
    request: Request,
    first_day: Annotated[date | None, Query(alias="from")] = None,
    last_day: Annotated[date | None, Query(alias="to")] = None,
) -> CsvResponse:
    """Export one row for each order line or receipt line. The days are inclusive, in UTC."""
    return create_export_response(
        get_session_factory(request),
        kind=kind,
        site_ids=site_ids,
        first_day=first_day,
        last_day=last_day,
    )
