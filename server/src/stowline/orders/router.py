from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from stowline.auth.dependencies import CurrentUser, QuerySiteId
from stowline.database import DatabaseSession
from stowline.orders import queries, submission
from stowline.orders.models import OrderStatus
from stowline.orders.schemas import Order, OrderSubmission, OrderSummary, SubmittedOrder
from stowline.pagination import Page, PageParameters
from stowline.schemas import SearchText

router = APIRouter(prefix="/orders", tags=["orders"])

StatusFilter = Annotated[
    tuple[OrderStatus, ...], Query(alias="status", max_length=len(OrderStatus))
]


@router.post("")
async def submit_order(
    body: OrderSubmission, actor: CurrentUser, session: DatabaseSession
) -> SubmittedOrder:
    """Place an order. A rejection is stored as a failed order and answered with 409."""
    return await submission.submit_order(session, actor=actor, submission=body)


@router.get("")
async def list_orders(
    site_id: QuerySiteId,
    page: PageParameters,
    session: DatabaseSession,
    statuses: StatusFilter = (),
    search: SearchText = "",
) -> Page[OrderSummary]:
    """List orders, newest first. `search` matches an order number, a part number or a name."""
    return await queries.list_orders(
        session, site_ids=[site_id], statuses=statuses, search=search, page=page
    )


@router.get("/{order_id}")
async def get_order(order_id: UUID, actor: CurrentUser, session: DatabaseSession) -> Order:
    return await queries.get_order_detail(session, order_id=order_id, site_ids=actor.site_ids)
