import asyncio
from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest

from tests.factories.media import upload_image
from tests.factories.orders import create_allocation, place_order
from tests.factories.shipments import (
    create_receipt,
    get_feed_units,
    get_order,
    get_shipment,
    list_notification_types,
    post_order_action,
    post_receipt,
    receive_shipment,
    ship_order,
)


async def test_receiving_part_of_a_line_is_partially_received(buyer, create_shipment):
    shipment = await receive_shipment(buyer, await create_shipment(20), 12)

    assert (shipment["status"], shipment["lines"][0]["receivedQty"]) == ("partially_received", 12)


async def test_excess_on_one_line_does_not_cover_another(buyer, create_shipment):
    shipment = await create_shipment(1, 1, 1)

    shipment = await receive_shipment(buyer, shipment, {"quantity": 3, "note": "Mispick"}, 0, 0)

    assert shipment["status"] == "partially_received"


async def test_two_receipts_add_up(buyer, create_shipment):
    shipment = await receive_shipment(buyer, await create_shipment(20), 12)

    shipment = await receive_shipment(buyer, shipment, 8)

    assert shipment["lines"][0]["receivedQty"] == 20
    assert [receipt["lines"][0]["quantity"] for receipt in shipment["receipts"]] == [8, 12]
    assert shipment["status"] == "received"


async def test_repeated_client_request_id_counts_once(buyer, create_shipment):
    shipment = await create_shipment(20)
    receipt = create_receipt(shipment, 12)
    await post_receipt(buyer, shipment, receipt)

    response = await post_receipt(buyer, shipment, receipt)

    assert response.json()["lines"][0]["receivedQty"] == 12


async def test_concurrent_repeats_count_once(buyer, create_shipment):
    shipment = await create_shipment(20)
    receipt = create_receipt(shipment, 12)

    responses = await asyncio.gather(*(post_receipt(buyer, shipment, receipt) for _ in range(5)))

    assert [response.json()["lines"][0]["receivedQty"] for response in responses] == [12] * 5


async def test_running_total_may_exceed_by_ten_percent(buyer, create_shipment):
    shipment = await receive_shipment(buyer, await create_shipment(100), 100)

    shipment = await receive_shipment(buyer, shipment, 10)

    assert shipment["lines"][0]["receivedQty"] == 110


@pytest.mark.parametrize("note", [None, "  "])
async def test_running_total_over_ten_percent_requires_a_note(buyer, create_shipment, note):
    shipment = await receive_shipment(buyer, await create_shipment(100), 110)

    receipt = create_receipt(shipment, {"quantity": 1, "note": note})
    response = await post_receipt(buyer, shipment, receipt)

    assert (response.status_code, response.json()["code"]) == (422, "note_required")


async def test_damaged_pieces_are_recorded_and_not_received(buyer, create_shipment):
    counted = {"quantity": 60, "damagedQuantity": 20}

    [line] = (await receive_shipment(buyer, await create_shipment(80), counted))["lines"]

    [unit] = await get_feed_units(buyer, line)
    assert (line["receivedQty"], line["damagedQuantity"], unit["onHand"]) == (60, 20, 60)


async def test_line_closed_short_completes_the_shipment(buyer, create_shipment):
    counted = {"quantity": 12, "isClosedShort": True}

    shipment = await receive_shipment(buyer, await create_shipment(20), counted)

    assert shipment["status"] == "received"


async def test_line_closed_short_is_no_longer_on_order(buyer, create_shipment):
    counted = {"quantity": 12, "isClosedShort": True}

    shipment = await receive_shipment(buyer, await create_shipment(20, 5), counted, 0)

    [unit] = await get_feed_units(buyer, shipment["lines"][0])
    assert unit["onOrderQuantities"] == {}


async def test_receipt_keeps_the_time_of_the_scan(buyer, create_shipment):
    monday = datetime(2026, 3, 2, 9, 30, tzinfo=UTC)

    shipment = await receive_shipment(buyer, await create_shipment(5), 5, received_at=monday)

    assert datetime.fromisoformat(shipment["receipts"][0]["receivedAt"]) == monday


async def test_future_received_at_is_replaced_by_the_present(buyer, create_shipment):
    tomorrow = datetime.now(UTC) + timedelta(days=1)

    shipment = await receive_shipment(buyer, await create_shipment(5), 5, received_at=tomorrow)

    assert datetime.fromisoformat(shipment["receipts"][0]["receivedAt"]) <= datetime.now(UTC)


@pytest.mark.parametrize("first_count", [{"quantity": 12}, {"damagedQuantity": 2}])
async def test_stale_base_is_rejected_with_the_current_shipment(
    buyer, teammate, create_shipment, first_count
):
    shipment = await create_shipment(20)
    current_shipment = await receive_shipment(teammate, shipment, first_count)

    response = await post_receipt(buyer, shipment, create_receipt(shipment, 5))

    assert (response.status_code, response.json()["code"]) == (409, "receipt_changed")
    assert response.json()["details"]["shipment"] == current_shipment


async def test_rejected_receipt_is_accepted_with_the_new_base(buyer, teammate, create_shipment):
    shipment = await create_shipment(20)
    receipt = create_receipt(shipment, 8)
    await receive_shipment(teammate, shipment, 12)
    await post_receipt(buyer, shipment, receipt)

    receipt["lines"][0]["baseReceivedQty"] = 12
    response = await post_receipt(buyer, shipment, receipt)

    assert response.json()["lines"][0]["receivedQty"] == 20


async def test_teammates_receive_different_lines_without_a_conflict(
    buyer, teammate, create_shipment
):
    shipment = await create_shipment(4, 6)

    await asyncio.gather(
        receive_shipment(buyer, shipment, 4, 0), receive_shipment(teammate, shipment, 0, 6)
    )

    assert (await get_shipment(buyer, shipment))["status"] == "received"


async def test_concurrent_counts_of_one_line_accept_only_one(buyer, teammate, create_shipment):
    shipment = await create_shipment(20)

    responses = await asyncio.gather(
        post_receipt(buyer, shipment, create_receipt(shipment, 10)),
        post_receipt(teammate, shipment, create_receipt(shipment, 10)),
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


@pytest.mark.parametrize(
    ("quantity", "expected_levels"), [(3, [3, 0]), (12, [10, 2]), (22, [10, 12])]
)
async def test_pieces_fill_units_in_allocation_order(
    warehouse, buyer, administrator, product, quantity, expected_levels
):
    allocations = [create_allocation(product, await warehouse.create_unit(), 10) for _ in range(2)]
    order = await place_order(buyer, warehouse.site, *allocations)
    await post_order_action(administrator, order, "approve")

    shipment = await receive_shipment(buyer, await ship_order(administrator, order), quantity)

    units = await get_feed_units(buyer, shipment["lines"][0])
    assert [unit["onHand"] for unit in units] == expected_levels


async def test_received_pieces_lower_what_is_on_order(buyer, create_shipment):
    [line] = (await receive_shipment(buyer, await create_shipment(20), 12))["lines"]

    [unit] = await get_feed_units(buyer, line)
    assert unit["onOrderQuantities"] == {line["productId"]: 8}


async def test_order_is_delivered_when_all_of_it_is_received(buyer, create_shipment):
    shipment = await receive_shipment(buyer, await create_shipment(20, 5), 20, 5)

    order = await get_order(buyer, shipment["orderId"])
    statuses = [event["status"] for event in order["events"]]
    assert statuses == ["pending", "approved", "shipped", "delivered"]


async def test_order_is_not_delivered_while_half_has_not_shipped(
    buyer, administrator, create_approved_order
):
    order = await create_approved_order(20)

    await receive_shipment(buyer, await ship_order(administrator, order, [10]), 10)

    assert (await get_order(buyer, order["id"]))["status"] == "shipped"


async def test_concurrent_receipts_of_two_shipments_deliver_the_order(
    buyer, teammate, administrator, create_approved_order
):
    order = await create_approved_order(20)
    first, second = [await ship_order(administrator, order, [10]) for _ in range(2)]

    await asyncio.gather(receive_shipment(buyer, first, 10), receive_shipment(teammate, second, 10))

    assert (await get_order(buyer, order["id"]))["status"] == "delivered"


async def test_receipt_shares_its_photo_with_the_site(buyer, teammate, create_shipment):
    key = await upload_image(buyer)

    await receive_shipment(buyer, await create_shipment(5), {"quantity": 5, "imageKeys": [key]})

    assert (await teammate.client.get(f"/media/{key}")).status_code == 200


async def test_receipt_notifies_teammates_and_not_its_author(buyer, teammate, create_shipment):
    await receive_shipment(teammate, await create_shipment(5), 5)

    assert "shipment_received" in await list_notification_types(buyer)
    assert "shipment_received" not in await list_notification_types(teammate)


@pytest.mark.parametrize(
    "counted",
    [
        {"quantity": 0},
        {"quantity": -1},
        {"quantity": 1, "shipmentLineId": str(uuid4())},
    ],
    ids=["nothing counted", "negative quantity", "unknown line"],
)
async def test_invalid_line_is_rejected(buyer, create_shipment, counted):
    shipment = await create_shipment(5)

    response = await post_receipt(buyer, shipment, create_receipt(shipment, counted))

    assert response.status_code == 422


async def test_line_repeated_in_one_receipt_is_rejected(buyer, create_shipment):
    shipment = await create_shipment(5)
    receipt = create_receipt(shipment, 5)
    receipt["lines"] *= 2

    assert (await post_receipt(buyer, shipment, receipt)).status_code == 422


async def test_user_of_another_site_cannot_receive(other_site, create_shipment):
    shipment = await create_shipment(5)
    outsider = await other_site.create_user()

    assert (await post_receipt(outsider, shipment, create_receipt(shipment, 5))).status_code == 404
