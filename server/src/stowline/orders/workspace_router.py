from uuid import UUID

from fastapi import APIRouter

from stowline.auth.dependencies import Administrator
from stowline.database import DatabaseSession
from stowline.orders import queries, workspace_service
from stowline.orders.router import StatusFilter
from stowline.orders.schemas import Order, OrderSummary
from stowline.orders.workspace_schemas import OrderApproval, OrderClosure
from stowline.pagination import Page, PageParameters
from stowline.schemas import SearchText
from stowline.sites.scope import FilteredSiteIds, ManagedSiteIds

router = APIRouter(prefix="/workspace/orders", tags=["workspace"])


@router.get("")
async def list_workspace_orders(
    site_ids: FilteredSiteIds,
    page: PageParameters,
    session: DatabaseSession,
    statuses: StatusFilter = (),
    search: SearchText = "",
) -> Page[OrderSummary]:
    """List the organization's orders, newest first."""
    return await queries.list_orders(
        session, site_ids=site_ids, statuses=statuses, search=search, page=page
    )


@router.get("/{order_id}")
async def get_workspace_order(
    order_id: UUID, site_ids: ManagedSiteIds, session: DatabaseSession
) -> Order:
    return await queries.get_order_detail(session, order_id=order_id, site_ids=site_ids)


@router.post("/{order_id}/approve")
async def approve_order(
    order_id: UUID,
    actor: Administrator,
    session: DatabaseSession,
    body: OrderApproval | None = None,
) -> Order:
    """Approve a pending order and deduct its total from the site's blanket PO."""
    return await workspace_service.approve_order(
        session, actor=actor, order_id=order_id, approval=body or OrderApproval()
    )


@router.post("/{order_id}/cancel")
async def cancel_order(
    order_id: UUID, actor: Administrator, session: DatabaseSession, body: OrderClosure | None = None
) -> Order:
    """Cancel a pending or approved order and restore what its approval deducted."""
    return await workspace_service.cancel_order(
        session, actor=actor, order_id=order_id, reason=body.reason if body else None
    )


@router.post("/{order_id}/close")
async def close_order_remainder(
    order_id: UUID, actor: Administrator, session: DatabaseSession, body: OrderClosure | None = None
) -> Order:
    """Close the part of a shipped order that will never ship."""
    return await workspace_service.close_order_remainder(
        session, actor=actor, order_id=order_id, reason=body.reason if body else None
    )
