import pytest
from sqlalchemy import delete

from stowline.notifications.models import NotificationType, TargetType
from stowline.notifications.service import NotificationContent, notify_site_users
from stowline.users.models import SiteMembership


@pytest.fixture
def notify_site(begin_transaction, warehouse, buyer, teammate):
    async def notify(title="Invoice posted", **options):
        content = NotificationContent(
            site_id=warehouse.site.id,
            type=NotificationType.INVOICE_POSTED,
            target_type=TargetType.INVOICE,
            target_id=warehouse.site.id,
            title=title,
            body="",
        )
        async with begin_transaction() as session:
            await notify_site_users(session, content=content, **options)

    return notify


async def get_feed(user):
    return (await user.client.get("/notifications")).json()


async def test_feed_is_newest_first(notify_site, buyer):
    await notify_site("First")
    await notify_site("Second")

    assert [item["title"] for item in (await get_feed(buyer))["items"]] == ["Second", "First"]


async def test_excluded_user_is_not_notified(notify_site, buyer, teammate):
    await notify_site(excluded_user_id=buyer.id)

    assert [(await get_feed(user))["unreadCount"] for user in (buyer, teammate)] == [0, 1]


async def test_marking_one_read_lowers_the_unread_count(notify_site, buyer):
    await notify_site()
    await notify_site()
    notification_id = (await get_feed(buyer))["items"][0]["id"]

    await buyer.client.post(f"/notifications/{notification_id}/read")

    assert (await get_feed(buyer))["unreadCount"] == 1


async def test_marking_all_read_affects_only_the_caller(notify_site, buyer, teammate):
    await notify_site()

    await buyer.client.post("/notifications/read")

    assert [(await get_feed(user))["unreadCount"] for user in (buyer, teammate)] == [0, 1]


async def test_teammates_notification_is_not_found(notify_site, buyer, teammate):
    await notify_site()
    [notification] = (await get_feed(teammate))["items"]

    response = await buyer.client.post(f"/notifications/{notification['id']}/read")

    assert response.status_code == 404


async def test_notifications_are_hidden_once_site_access_ends(
    notify_site, buyer, begin_transaction
):
    await notify_site()
    async with begin_transaction() as session:
        await session.execute(delete(SiteMembership).where(SiteMembership.user_id == buyer.id))

    assert (await get_feed(buyer))["items"] == []
