from uuid import uuid4

import pytest

from stowline.users.models import Role
from tests.factories.media import upload_image
from tests.factories.shipments import list_notification_types
from tests.factories.tickets import open_ticket, post_helpdesk_reply, post_user_reply


@pytest.fixture
async def agent(warehouse):
    return await warehouse.create_user(role=Role.HELPDESK, site_ids=[])


@pytest.fixture
async def ticket(buyer, warehouse):
    return await open_ticket(buyer, warehouse.site)


async def get_ticket(user, ticket):
    return (await user.client.get(f"/tickets/{ticket['id']}")).json()


async def close_ticket(agent, ticket):
    return await agent.client.post(f"/workspace/tickets/{ticket['id']}/close")


async def test_helpdesk_reply_sets_awaiting_user(agent, ticket):
    assert (await post_helpdesk_reply(agent, ticket)).json()["status"] == "awaiting_user"


async def test_user_reply_sets_open(buyer, agent, ticket):
    await post_helpdesk_reply(agent, ticket)

    assert (await post_user_reply(buyer, ticket)).json()["status"] == "open"


async def test_user_reply_opens_a_closed_ticket(buyer, agent, ticket):
    await close_ticket(agent, ticket)

    assert (await post_user_reply(buyer, ticket)).json()["status"] == "open"


async def test_thread_lists_messages_oldest_first(buyer, agent, ticket):
    await post_helpdesk_reply(agent, ticket)

    messages = (await get_ticket(buyer, ticket))["messages"]

    assert [message["authorRole"] for message in messages] == ["user", "helpdesk"]


async def test_summary_previews_the_last_message(buyer, agent, ticket):
    await post_helpdesk_reply(agent, ticket, body="Replacements ship today.")

    assert (await get_ticket(buyer, ticket))["lastMessagePreview"] == "Replacements ship today."


async def test_repeated_reply_is_stored_once(buyer, ticket):
    request_id = str(uuid4())
    await post_user_reply(buyer, ticket, clientRequestId=request_id)

    response = await post_user_reply(buyer, ticket, clientRequestId=request_id)

    assert len(response.json()["messages"]) == 2


async def test_repeated_reply_keeps_a_later_status(buyer, agent, ticket):
    request_id = str(uuid4())
    await post_user_reply(buyer, ticket, clientRequestId=request_id)
    await close_ticket(agent, ticket)

    response = await post_user_reply(buyer, ticket, clientRequestId=request_id)

    assert response.json()["status"] == "closed"


async def test_repeated_helpdesk_reply_notifies_the_creator_once(buyer, agent, ticket):
    request_id = str(uuid4())

    await post_helpdesk_reply(agent, ticket, clientRequestId=request_id)
    await post_helpdesk_reply(agent, ticket, clientRequestId=request_id)

    assert await list_notification_types(buyer) == ["ticket_replied"]


async def test_helpdesk_reply_notifies_a_teammate_who_wrote(teammate, agent, ticket):
    await post_user_reply(teammate, ticket)

    await post_helpdesk_reply(agent, ticket)

    assert await list_notification_types(teammate) == ["ticket_replied"]


async def test_helpdesk_reply_is_unread_only_for_participants(buyer, teammate, agent, ticket):
    await post_helpdesk_reply(agent, ticket)

    assert (await get_ticket(buyer, ticket))["hasUnreadReply"] is True
    assert (await get_ticket(teammate, ticket))["hasUnreadReply"] is False


async def test_reading_clears_the_unread_marker(buyer, agent, ticket):
    await post_helpdesk_reply(agent, ticket)

    await buyer.client.post(f"/tickets/{ticket['id']}/read")

    assert (await get_ticket(buyer, ticket))["hasUnreadReply"] is False


async def test_user_reads_the_image_of_a_helpdesk_reply(buyer, agent, ticket):
    key = await upload_image(agent, path="/workspace/media")

    await post_helpdesk_reply(agent, ticket, imageKeys=[key])

    assert (await buyer.client.get(f"/media/{key}")).status_code == 200


async def test_closing_twice_notifies_once(buyer, agent, ticket):
    await close_ticket(agent, ticket)
    await close_ticket(agent, ticket)

    assert await list_notification_types(buyer) == ["ticket_closed"]


async def test_member_cannot_reply_as_helpdesk(buyer, ticket):
    assert (await post_helpdesk_reply(buyer, ticket)).status_code == 403


async def test_another_organizations_helpdesk_cannot_reply(other_organization, ticket):
    other_agent = await other_organization.create_user(role=Role.HELPDESK)

    assert (await post_helpdesk_reply(other_agent, ticket)).status_code == 404


async def test_inbox_spans_only_the_organizations_sites(
    agent, ticket, other_site, other_organization
):
    second_ticket = await open_ticket(await other_site.create_user(), other_site.site)
    await open_ticket(await other_organization.create_user(), other_organization.site)

    inbox = (await agent.client.get("/workspace/tickets")).json()["items"]

    assert [item["id"] for item in inbox] == [second_ticket["id"], ticket["id"]]


async def test_site_summary_counts_open_and_unread_tickets(buyer, agent, warehouse, ticket):
    await post_helpdesk_reply(agent, ticket)
    await open_ticket(buyer, warehouse.site)
    await close_ticket(agent, await open_ticket(buyer, warehouse.site))

    summary = (await buyer.client.get(f"/sites/{warehouse.site.id}/summary")).json()

    assert (summary["openTicketCount"], summary["unreadTicketCount"]) == (2, 1)
