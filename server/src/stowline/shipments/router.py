from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from stowline.auth.dependencies import CurrentUser, QuerySiteId
from stowline.database import DatabaseSession
from stowline.pagination import Page, PageParameters
from stowline.schemas import SearchText, ShortText
from stowline.shipments import queries, receiving, reversal
from stowline.shipments.models import ShipmentStatus
from stowline.shipments.schemas import ReceiptInput, Shipment

MAXIMUM_IDENTIFIER_COUNT = 20

router = APIRouter(tags=["shipments"])

StatusFilter = Annotated[
    tuple[ShipmentStatus, ...],
    Query(alias="status", max_length=len(ShipmentStatus)),
]
IdentifierFilter = Annotated[
    tuple[ShortText, ...],
    Query(alias="identifier", max_length=MAXIMUM_IDENTIFIER_COUNT),
]


@router.get("/shipments", response_model=Page[Shipment])
async def list_shipments(
    site_id: QuerySiteId,
    page: PageParameters,
    session: DatabaseSession,
    statuses: StatusFilter = (),
    identifiers: IdentifierFilter = (),
    search: SearchText = "",
) -> Response:
    """List shipments, newest first.

    An `identifier` is a whole tracking number, shipment number, SSCC or order number. `search`
    matches a part of these, of the supplier's name, or of a line's name or part number.
    """
    page_json = await queries.build_shipment_page(
        session,
        site_ids=[site_id],
        statuses=statuses,
        search=search,
        identifiers=identifiers,
        page=page,
    )
    return Response(page_json, media_type="application/json")


@router.get("/shipments/{shipment_id}")
async def get_shipment(shipment_id: UUID, actor: CurrentUser, session: DatabaseSession) -> Shipment:
    return await queries.get_shipment_detail(
        session, shipment_id=shipment_id, site_ids=actor.site_ids
    )


@router.post("/shipments/{shipment_id}/receive")
async def receive_shipment(
    shipment_id: UUID, body: ReceiptInput, actor: CurrentUser, session: DatabaseSession
) -> Shipment:
    """Record a receipt. A repeated `clientRequestId` counts once; a rejection is not stored."""
    return await receiving.receive_shipment(
        session, actor=actor, shipment_id=shipment_id, values=body
    )


@router.post("/receipts/{receipt_id}/reverse")
async def reverse_receipt(
    receipt_id: UUID, actor: CurrentUser, session: DatabaseSession
) -> Shipment:
    """Subtract a receipt from its lines and storage units. A repeat changes nothing."""
    return await reversal.reverse_receipt(session, actor=actor, receipt_id=receipt_id)
