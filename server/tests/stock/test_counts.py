import asyncio
from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest

from tests.factories.shipments import get_feed_units, receive_shipment


def get_time(*, hours_ago):
    return datetime.now(UTC) - timedelta(hours=hours_ago)


@pytest.fixture
async def shipment(create_shipment):
    return await create_shipment(20)


@pytest.fixture
def unit_path(shipment):
    return f"/storage-units/{shipment['lines'][0]['allocations'][0]['storageUnitId']}"


@pytest.fixture
def post_count(buyer, unit_path):
    def post(quantity, *, hours_ago=0, request_id=None):
        body = {
            "clientRequestId": str(request_id or uuid4()),
            "quantity": quantity,
            "countedAt": get_time(hours_ago=hours_ago).isoformat(),
        }
        return buyer.client.post(f"{unit_path}/counts", json=body)

    return post


async def get_on_hand(user, shipment):
    [unit] = await get_feed_units(user, shipment["lines"][0])
    return unit["onHand"]


async def get_history(user, unit_path):
    return (await user.client.get(f"{unit_path}/history")).json()


async def test_count_reaches_a_teammates_catalog(post_count, teammate, shipment):
    await post_count(7)

    assert await get_on_hand(teammate, shipment) == 7


async def test_late_count_keeps_a_receipt_made_after_it(post_count, buyer, shipment):
    await receive_shipment(buyer, shipment, 12, received_at=get_time(hours_ago=1))

    await post_count(7, hours_ago=2)

    assert await get_on_hand(buyer, shipment) == 19


async def test_late_receipt_is_not_added_to_a_count_made_after_it(post_count, buyer, shipment):
    await post_count(15, hours_ago=1)

    await receive_shipment(buyer, shipment, 12, received_at=get_time(hours_ago=2))

    assert await get_on_hand(buyer, shipment) == 15


async def test_late_count_does_not_replace_a_newer_count(post_count, buyer, shipment):
    await post_count(15, hours_ago=1)

    await post_count(7, hours_ago=2)

    assert await get_on_hand(buyer, shipment) == 15


async def test_concurrent_copies_of_a_count_are_recorded_once(post_count, buyer, unit_path):
    request_id = uuid4()

    responses = await asyncio.gather(*(post_count(7, request_id=request_id) for _ in range(4)))

    assert {response.status_code for response in responses} == {204}
    assert len((await get_history(buyer, unit_path))["movements"]) == 1


async def test_history_names_who_counted(post_count, buyer, unit_path):
    await post_count(7)

    [movement] = (await get_history(buyer, unit_path))["movements"]

    assert (movement["kind"], movement["createdByName"]) == ("count", "Ada Buyer")


async def test_history_shows_what_remains_of_an_open_order(buyer, shipment, unit_path):
    await receive_shipment(buyer, shipment, 12)

    [order] = (await get_history(buyer, unit_path))["openOrders"]

    assert (order["number"], order["remainingQuantity"]) == (shipment["orderNumber"], 8)
