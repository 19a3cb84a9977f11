from typing import Annotated

from fastapi import APIRouter, Query, Response

from stowline.auth.dependencies import CurrentUser, PathSiteId
from stowline.cart import service
from stowline.cart.schemas import Cart, CartUpdate, CartUpdateResult
from stowline.database import DatabaseSession
from stowline.schemas import Version

router = APIRouter(prefix="/sites/{site_id}/cart", tags=["cart"])

SinceRevision = Annotated[Version, Query(alias="sinceRevision")]


@router.get("", response_model=Cart)
async def get_cart(
    site_id: PathSiteId, session: DatabaseSession, since_revision: SinceRevision = 0
) -> Response:
    """Return the allocations that changed after `sinceRevision`, tombstones included."""
    cart_json = await service.get_cart_json(session, site_id=site_id, since_revision=since_revision)
    return Response(cart_json, media_type="application/json")


@router.put("")
async def update_cart(
    site_id: PathSiteId,
    body: CartUpdate,
    actor: CurrentUser,
    session: DatabaseSession,
    since_revision: SinceRevision = 0,
) -> CartUpdateResult:
    """Apply all changes or none. A stale `baseVersion` gives 409 `cart_conflict`."""
    return await service.update_cart(
        session, actor=actor, site_id=site_id, update=body, since_revision=since_revision
    )
