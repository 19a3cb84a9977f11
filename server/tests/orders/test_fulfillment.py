"""What remains on order for the two storage units of one line: 60 and 40 pieces."""

import pytest

from tests.factories.orders import create_allocation, place_order
from tests.factories.shipments import (
    get_feed_units,
    post_order_action,
    post_reversal,
    receive_shipment,
    ship_order,
)


@pytest.fixture
async def order(warehouse, buyer, administrator, product):
    allocations = [
        create_allocation(product, await warehouse.create_unit(), quantity) for quantity in (60, 40)
    ]
    pending_order = await place_order(buyer, warehouse.site, *allocations)
    return (await post_order_action(administrator, pending_order, "approve")).json()


async def list_on_order_quantities(buyer, order):
    units = await get_feed_units(buyer, order["lines"][0])
    return [sum(unit["onOrderQuantities"].values()) for unit in units]


async def test_closed_remainder_leaves_only_the_pieces_in_transit(buyer, administrator, order):
    await ship_order(administrator, order, [30])

    await post_order_action(administrator, order, "close")

    assert await list_on_order_quantities(buyer, order) == [30, 0]


async def test_line_closed_short_leaves_only_the_unshipped_pieces(buyer, administrator, order):
    shipment = await ship_order(administrator, order, [50])

    await receive_shipment(buyer, shipment, {"quantity": 30, "isClosedShort": True})

    assert await list_on_order_quantities(buyer, order) == [30, 20]


async def test_reversal_puts_pieces_closed_short_on_order_again(buyer, administrator, order):
    shipment = await ship_order(administrator, order, [50])
    shipment = await receive_shipment(buyer, shipment, {"quantity": 30, "isClosedShort": True})

    await post_reversal(buyer, shipment["receipts"][0])

    assert await list_on_order_quantities(buyer, order) == [60, 40]


async def test_unit_history_leaves_out_a_closed_remainder(buyer, administrator, order):
    await ship_order(administrator, order, [30])
    unit_id = order["lines"][0]["allocations"][0]["storageUnitId"]

    await post_order_action(administrator, order, "close")

    history = (await buyer.client.get(f"/storage-units/{unit_id}/history")).json()
    assert [item["remainingQuantity"] for item in history["openOrders"]] == [30]
