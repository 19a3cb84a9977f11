from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from stowline.auth.dependencies import CurrentUser
from stowline.database import DatabaseSession
from stowline.stock import counts, history
from stowline.stock.schemas import StockCountInput, StorageUnitHistory

router = APIRouter(prefix="/storage-units/{storage_unit_id}", tags=["stock"])


@router.post("/counts", status_code=HTTPStatus.NO_CONTENT)
async def record_stock_count(
    storage_unit_id: UUID, body: StockCountInput, actor: CurrentUser, session: DatabaseSession
) -> None:
    """Record a count, once for each `clientRequestId`. The new level is in the catalog feed."""
    await counts.record_stock_count(
        session, actor=actor, storage_unit_id=storage_unit_id, count=body
    )


@router.get("/history")
async def get_unit_history(
    storage_unit_id: UUID, actor: CurrentUser, session: DatabaseSession
) -> StorageUnitHistory:
    """Return the unit's latest open orders and stock movements, newest first."""
    return await history.get_unit_history(session, actor=actor, storage_unit_id=storage_unit_id)
