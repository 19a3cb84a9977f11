from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import update

from dev.seed.context import SeedContext
from stowline.notifications.models import Notification

UNREAD_NOTIFICATION_AGE = timedelta(days=2)


async def backdate_notifications(context: SeedContext, *, target_id: UUID, time: datetime) -> None:
    """Move the target's notifications that are newer than `time` back to it."""
    await context.session.execute(
        update(Notification)
        .where(Notification.target_id == target_id, Notification.created_at > time)
        .values(created_at=time, read=datetime.now(UTC) - time > UNREAD_NOTIFICATION_AGE)
    )
