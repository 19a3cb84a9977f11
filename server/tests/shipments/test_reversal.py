import asyncio

import pytest

from tests.factories.shipments import (
    get_feed_units,
    get_order,
    get_shipment,
    post_reversal,
    receive_shipment,
)


@pytest.fixture
async def received_shipment(buyer, create_shipment):
    return await receive_shipment(buyer, await create_shipment(20), 20)


async def reverse_latest_receipt(user, shipment):
    return (await post_reversal(user, shipment["receipts"][0])).json()


async def test_reversing_the_only_receipt_leaves_the_shipment_arrived(buyer, received_shipment):
    shipment = await reverse_latest_receipt(buyer, received_shipment)

    assert (shipment["status"], shipment["lines"][0]["receivedQty"]) == ("arrived", 0)


async def test_reversal_keeps_the_other_receipts(buyer, create_shipment):
    shipment = await receive_shipment(buyer, await create_shipment(20), 12)
    shipment = await receive_shipment(buyer, shipment, 8)

    shipment = await reverse_latest_receipt(buyer, shipment)

    assert (shipment["status"], shipment["lines"][0]["receivedQty"]) == ("partially_received", 12)


async def test_reversing_an_excess_leaves_the_shipment_received(buyer, received_shipment):
    shipment = await receive_shipment(buyer, received_shipment, 1)

    assert (await reverse_latest_receipt(buyer, shipment))["status"] == "received"


async def test_reversal_reopens_a_line_closed_short(buyer, create_shipment):
    counted = {"quantity": 12, "isClosedShort": True, "note": "One carton is missing"}
    shipment = await receive_shipment(buyer, await create_shipment(20), counted)

    [line] = (await reverse_latest_receipt(buyer, shipment))["lines"]

    assert (line["isClosedShort"], line["note"]) == (False, None)


async def test_reversal_moves_stock_back_to_on_order(buyer, received_shipment):
    [line] = (await reverse_latest_receipt(buyer, received_shipment))["lines"]

    [unit] = await get_feed_units(buyer, line)
    assert (unit["onHand"], unit["onOrderQuantities"]) == (0, {line["productId"]: 20})


async def test_reversal_reopens_a_delivered_order(buyer, received_shipment):
    await reverse_latest_receipt(buyer, received_shipment)

    assert (await get_order(buyer, received_shipment["orderId"]))["status"] == "shipped"


async def test_reversed_receipt_stays_in_the_history(teammate, received_shipment):
    [receipt] = (await reverse_latest_receipt(teammate, received_shipment))["receipts"]

    assert receipt["reversedByName"] == "Tom Teammate"


async def test_concurrent_reversals_apply_once(buyer, received_shipment):
    await asyncio.gather(*(reverse_latest_receipt(buyer, received_shipment) for _ in range(3)))

    [unit] = await get_feed_units(buyer, received_shipment["lines"][0])
    assert unit["onHand"] == 0


async def test_user_of_another_site_cannot_reverse(buyer, other_site, received_shipment):
    outsider = await other_site.create_user()

    response = await post_reversal(outsider, received_shipment["receipts"][0])

    assert response.status_code == 404
    assert await get_shipment(buyer, received_shipment) == received_shipment
