from collections.abc import Collection
from dataclasses import dataclass, fields
from uuid import UUID

from sqlalchemy import ColumnElement, Result, any_, bindparam, false, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.sql.dml import ReturningInsert

from stowline.auth.actor import Actor
from stowline.bulk_rows import get_table
from stowline.errors import NotFoundError
from stowline.live.events import NotificationCreatedEvent, NotificationsReadEvent
from stowline.live.publish import publish_event
from stowline.notifications import schemas
from stowline.notifications.models import Notification, NotificationType, TargetType
from stowline.pagination import PageRequest, create_page, select_page
from stowline.users.models import SiteMembership, User


@dataclass(frozen=True)
class NotificationContent:
    """`title` and `body` are shown to users as they are."""

    site_id: UUID
    type: NotificationType
    target_type: TargetType
    target_id: UUID
    title: str
    body: str


CONTENT_PARAMETERS = {
    field.name: bindparam(field.name, type_=Notification.__table__.c[field.name].type)
    for field in fields(NotificationContent)
}


def create_insert(is_recipient: ColumnElement[bool]) -> ReturningInsert[UUID, UUID]:
    recipients = (
        select(User.id, false(), *CONTENT_PARAMETERS.values())
        .join(SiteMembership)
        .where(SiteMembership.site_id == CONTENT_PARAMETERS["site_id"])
        .where(User.is_active, is_recipient)
    )
    table = get_table(Notification)
    return (
        insert(table)
        .from_select(["user_id", "read", *CONTENT_PARAMETERS], recipients, include_defaults=False)
        # A user has at most one unread notification for each cart.
        .on_conflict_do_nothing()
        .returning(table.c.id, table.c.user_id)
    )


INSERT_FOR_USERS = create_insert(User.id == any_(bindparam("user_ids")))
INSERT_FOR_SITE = create_insert(User.id.is_distinct_from(bindparam("excluded_user_id")))


def publish_notifications(session: AsyncSession, created_rows: Result[UUID, UUID]) -> None:
    for notification_id, user_id in created_rows:
        publish_event(
            session, NotificationCreatedEvent(user_id=user_id, notification_id=notification_id)
        )


async def notify_users(
    session: AsyncSession, *, content: NotificationContent, user_ids: Collection[UUID]
) -> None:
    """Notify those of `user_ids` who are active and may use the site."""
    if user_ids:
        parameters = vars(content) | {"user_ids": list(user_ids)}
        publish_notifications(session, await session.execute(INSERT_FOR_USERS, parameters))


async def notify_site_users(
    session: AsyncSession, *, content: NotificationContent, excluded_user_id: UUID | None = None
) -> None:
    parameters = vars(content) | {"excluded_user_id": excluded_user_id}
    publish_notifications(session, await session.execute(INSERT_FOR_SITE, parameters))


def is_visible_to(actor: Actor) -> ColumnElement[bool]:
    return (Notification.user_id == actor.id) & Notification.site_id.in_(actor.site_ids)


async def list_notifications(
    session: AsyncSession, *, actor: Actor, page: PageRequest
) -> schemas.NotificationFeed:
    statement = select_page(
        select(Notification).where(is_visible_to(actor)),
        created_at=Notification.created_at,
        identifier=Notification.id,
        page=page,
    )
    items = [schemas.Notification.model_validate(row) for row in await session.scalars(statement)]
    result = create_page(items, page=page)
    unread_count = await session.execute(
        select(func.count()).where(is_visible_to(actor), ~Notification.read)
    )
    return schemas.NotificationFeed(
        items=result.items, next_cursor=result.next_cursor, unread_count=unread_count.scalar_one()
    )


async def mark_notification_read(
    session: AsyncSession, *, actor: Actor, notification_id: UUID
) -> None:
    statement = update(Notification).where(is_visible_to(actor), Notification.id == notification_id)
    if await session.scalar(statement.values(read=True).returning(Notification.id)) is None:
        raise NotFoundError("notification", notification_id)
    publish_event(session, NotificationsReadEvent(user_id=actor.id))


async def mark_all_notifications_read(session: AsyncSession, *, actor: Actor) -> None:
    await session.execute(
        update(Notification).where(is_visible_to(actor), ~Notification.read).values(read=True)
    )
    publish_event(session, NotificationsReadEvent(user_id=actor.id))
