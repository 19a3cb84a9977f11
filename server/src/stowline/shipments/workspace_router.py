from uuid import UUID

from fastapi import APIRouter, Response

from stowline.auth.dependencies import Administrator
from stowline.database import DatabaseSession
from stowline.pagination import Page, PageParameters
from stowline.schemas import SearchText
from stowline.shipments import queries, workspace_service
from stowline.shipments.router import StatusFilter
from stowline.shipments.schemas import Shipment, ShipmentInput
from stowline.sites.scope import FilteredSiteIds, ManagedSiteIds

router = APIRouter(prefix="/workspace", tags=["workspace"])


@router.post("/orders/{order_id}/shipments")
async def create_shipment(
    order_id: UUID, body: ShipmentInput, actor: Administrator, session: DatabaseSession
) -> Shipment:
    """Record a shipment from one supplier, of no more than remains to ship."""
    return await workspace_service.create_shipment(
        session, actor=actor, order_id=order_id, values=body
    )


@router.get("/shipments", response_model=Page[Shipment])
async def list_workspace_shipments(
    site_ids: FilteredSiteIds,
    page: PageParameters,
    session: DatabaseSession,
    statuses: StatusFilter = (),
    search: SearchText = "",
) -> Response:
    """List the organization's shipments, newest first."""
    page_json = await queries.build_shipment_page(
        session, site_ids=site_ids, statuses=statuses, search=search, page=page
    )
    return Response(page_json, media_type="application/json")


@router.get("/shipments/{shipment_id}")
async def get_workspace_shipment(
    shipment_id: UUID, site_ids: ManagedSiteIds, session: DatabaseSession
) -> Shipment:
    return await queries.get_shipment_detail(session, shipment_id=shipment_id, site_ids=site_ids)


@router.post("/shipments/{shipment_id}/arrive")
async def mark_shipment_arrived(
    shipment_id: UUID, actor: Administrator, session: DatabaseSession
) -> Shipment:
    return await workspace_service.mark_shipment_arrived(
        session, actor=actor, shipment_id=shipment_id
    )
