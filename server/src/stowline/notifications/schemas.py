from uuid import UUID

from stowline.notifications.models import NotificationType, TargetType
from stowline.pagination import Page, PageItem


class Notification(PageItem):
    user_id: UUID
    site_id: UUID
    type: NotificationType
    target_type: TargetType
    target_id: UUID
    title: str
    body: str
    read: bool


class NotificationFeed(Page[Notification]):
    unread_count: int
