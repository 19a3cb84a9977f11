from uuid import uuid4


def create_message(**values):
    return {"clientRequestId": str(uuid4()), "body": "Two cables are missing."} | values


def create_ticket_body(site, **values):
    defaults = {"siteId": str(site.id), "category": "order_issue", "subject": "Short delivery"}
    return create_message(**defaults | values)


async def post_ticket(user, site, **values):
    return await user.client.post("/tickets", json=create_ticket_body(site, **values))


async def open_ticket(user, site, **values):
    """Return the JSON of a ticket that the server accepted."""
    response = await post_ticket(user, site, **values)
    assert response.status_code == 200, response.text
    return response.json()


async def post_user_reply(user, ticket, **values):
    path = f"/tickets/{ticket['id']}/messages"
    return await user.client.post(path, json=create_message(**values))


async def post_helpdesk_reply(agent, ticket, **values):
    path = f"/workspace/tickets/{ticket['id']}/messages"
    return await agent.client.post(path, json=create_message(**values))
