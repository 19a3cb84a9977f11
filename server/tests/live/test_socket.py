"""The sockets connect to one worker, and the users' requests go to another."""

import asyncio
import json
from contextlib import AsyncExitStack
from uuid import uuid4

import pytest
from sqlalchemy import func, make_url, select, text
from websockets.asyncio.client import connect

from stowline.live.events import NotificationCreatedEvent, SiteChangedEvent
from stowline.live.publish import CHANNEL, publish_event
from tests.factories.orders import create_allocation, create_change, post_order, put_cart
from tests.fixtures.server import run_worker

RECEIVE_TIMEOUT_SECONDS = 10

TERMINATE_NAMED_LISTENER = text(
    "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database()"
    " AND application_name = 'named-worker' AND query LIKE 'LISTEN%'"
)


async def receive_event(socket, event_type):
    """Skip events of other types."""
    async with asyncio.timeout(RECEIVE_TIMEOUT_SECONDS):
        while (event := json.loads(await socket.recv()))["type"] != event_type:
            pass
    return event


async def wait_for_close_code(socket):
    await asyncio.wait_for(socket.wait_closed(), RECEIVE_TIMEOUT_SECONDS)
    return socket.close_code


@pytest.fixture
async def open_socket(worker_address):
    async with AsyncExitStack() as stack:

        async def open_and_authenticate(token, site, address=worker_address):
            url = f"ws://{address}/live?siteId={site.id}"
            socket = await stack.enter_async_context(connect(url, proxy=None))
            await socket.send(json.dumps({"type": "authenticate", "token": token}))
            return socket

        yield open_and_authenticate


@pytest.fixture
async def socket(open_socket, warehouse, buyer):
    ready_socket = await open_socket(buyer.token, warehouse.site)
    await receive_event(ready_socket, "ready")
    return ready_socket


@pytest.fixture
async def named_worker_address(settings):
    url = make_url(settings.database_url).update_query_dict({"application_name": "named-worker"})
    overrides = {"database_url": url.render_as_string(hide_password=False)}
    async with run_worker(settings.model_copy(update=overrides)) as address:
        yield address


async def test_edit_on_one_worker_reaches_a_socket_on_another(
    socket, warehouse, teammate, product, unit
):
    await put_cart(teammate, warehouse.site, create_change(product, unit, 5))

    event = await receive_event(socket, "cart.changed")
    assert event == {"type": "cart.changed", "siteId": str(warehouse.site.id), "revision": 1}


async def test_event_of_another_site_is_not_delivered(
    socket, warehouse, other_site, begin_transaction
):
    async with begin_transaction() as session:
        publish_event(session, SiteChangedEvent(site_id=other_site.site.id))
        publish_event(session, SiteChangedEvent(site_id=warehouse.site.id))

    event = await receive_event(socket, "site.changed")
    assert event["siteId"] == str(warehouse.site.id)


async def test_events_beyond_the_size_of_one_payload_arrive_in_order(
    socket, buyer, begin_transaction
):
    notification_ids = [str(uuid4()) for _ in range(200)]
    async with begin_transaction() as session:
        for identifier in notification_ids:
            event = NotificationCreatedEvent(user_id=buyer.id, notification_id=identifier)
            publish_event(session, event)

    events = [await receive_event(socket, "notification.created") for _ in notification_ids]
    assert [event["notificationId"] for event in events] == notification_ids


@pytest.mark.parametrize("skipped_type", ["robot.arrived", "order.changed"])
async def test_unknown_or_invalid_event_does_not_drop_the_rest_of_its_payload(
    socket, warehouse, begin_transaction, skipped_type
):
    valid_event = {"type": "site.changed", "siteId": str(warehouse.site.id)}
    payload = json.dumps([{"type": skipped_type}, valid_event])

    async with begin_transaction() as session:
        await session.execute(select(func.pg_notify(CHANNEL, payload)))

    assert await receive_event(socket, "site.changed") == valid_event


async def test_notification_of_another_permitted_site_is_delivered(
    open_socket, warehouse, other_site
):
    user = await warehouse.create_user(site_ids=[warehouse.site.id, other_site.site.id])
    product = await other_site.create_product(moq=10)
    rejected_allocation = create_allocation(product, await other_site.create_unit(), 1)
    socket = await open_socket(user.token, warehouse.site)
    await receive_event(socket, "ready")

    await post_order(user, other_site.site, rejected_allocation)

    assert (await receive_event(socket, "notification.created"))["userId"] == str(user.id)


async def test_invalid_token_closes_the_socket(open_socket, warehouse):
    socket = await open_socket("invalid", warehouse.site)

    assert await wait_for_close_code(socket) == 4401


async def test_site_that_is_not_permitted_closes_the_socket(open_socket, buyer, other_site):
    socket = await open_socket(buyer.token, other_site.site)

    assert await wait_for_close_code(socket) == 4404


async def test_sign_out_closes_the_socket(socket, buyer):
    await buyer.client.post("/auth/sign-out")

    assert await wait_for_close_code(socket) == 4401


async def test_lost_listener_closes_the_socket(
    open_socket, named_worker_address, warehouse, buyer, begin_transaction
):
    socket = await open_socket(buyer.token, warehouse.site, named_worker_address)
    await receive_event(socket, "ready")

    async with begin_transaction() as session:
        await session.execute(TERMINATE_NAMED_LISTENER)

    assert await wait_for_close_code(socket) == 1013
