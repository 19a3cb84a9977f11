from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from stowline.auth.dependencies import CurrentUser
from stowline.database import DatabaseSession
from stowline.notifications import service
from stowline.notifications.schemas import NotificationFeed
from stowline.pagination import PageParameters

router = APIRouter(prefix="/notifications", tags=["notifications"])


@router.get("")
async def list_notifications(
    actor: CurrentUser, page: PageParameters, session: DatabaseSession
) -> NotificationFeed:
    """List the caller's notifications for all of their sites, newest first."""
    return await service.list_notifications(session, actor=actor, page=page)


@router.post("/read", status_code=HTTPStatus.NO_CONTENT)
async def mark_all_notifications_read(actor: CurrentUser, session: DatabaseSession) -> None:
    await service.mark_all_notifications_read(session, actor=actor)


@router.post("/{notification_id}/read", status_code=HTTPStatus.NO_CONTENT)
async def mark_notification_read(
    notification_id: UUID, actor: CurrentUser, session: DatabaseSession
) -> None:
    await service.mark_notification_read(session, actor=actor, notification_id=notification_id)
