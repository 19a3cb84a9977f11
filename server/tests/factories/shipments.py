"""Workspace and receiving requests, and the records that they lead to."""

from datetime import UTC, datetime
from uuid import uuid4

from tests.factories.orders import create_allocation, place_order


async def post_order_action(administrator, order, action, **body):
    path = f"/workspace/orders/{order['id']}/{action}"
    return await administrator.client.post(path, json=body or None)


async def post_shipment(administrator, order, quantities=None, **values):
    """`quantities` follows the order's lines, and omits those with 0. The default ships all."""
    quantities = quantities or [line["quantity"] for line in order["lines"]]
    lines = [
        {"productId": line["productId"], "expectedQty": quantity}
        for line, quantity in zip(order["lines"], quantities, strict=True)
        if quantity
    ]
    body = {"carrier": "UPS", "trackingNumber": uuid4().hex, "eta": "2027-03-01", "lines": lines}
    return await post_order_action(administrator, order, "shipments", **body | values)


async def ship_order(administrator, order, quantities=None, **values):
    """Return the JSON of a shipment that the server accepted."""
    response = await post_shipment(administrator, order, quantities, **values)
    assert response.status_code == 200, response.text
    return response.json()


async def place_new_parts(warehouse, buyer, *quantities):
    """Order each quantity of a new product for a new storage unit."""
    allocations = [
        create_allocation(await warehouse.create_product(), await warehouse.create_unit(), quantity)
        for quantity in quantities
    ]
    return await place_order(buyer, warehouse.site, *allocations)


def create_receipt(shipment, *counts, received_at=None):
    """`counts` follows the shipment's lines. Each is a quantity or the fields of a line."""
    lines = [
        {
            "shipmentLineId": line["id"],
            "quantity": 0,
            "baseReceivedQty": line["receivedQty"],
            "baseDamagedQuantity": line["damagedQuantity"],
        }
        | (count if isinstance(count, dict) else {"quantity": count})
        for line, count in zip(shipment["lines"], counts, strict=True)
    ]
    return {
        "clientRequestId": str(uuid4()),
        "receivedAt": (received_at or datetime.now(UTC)).isoformat(),
        "lines": lines,
    }


async def post_receipt(user, shipment, receipt):
    return await user.client.post(f"/shipments/{shipment['id']}/receive", json=receipt)


async def receive_shipment(user, shipment, *counts, received_at=None):
    """Return the JSON of the shipment after a receipt that the server accepted."""
    receipt = create_receipt(shipment, *counts, received_at=received_at)
    response = await post_receipt(user, shipment, receipt)
    assert response.status_code == 200, response.text
    return response.json()


async def post_reversal(user, receipt):
    return await user.client.post(f"/receipts/{receipt['id']}/reverse")


async def get_order(user, order_id):
    return (await user.client.get(f"/orders/{order_id}")).json()


async def get_shipment(user, shipment):
    return (await user.client.get(f"/shipments/{shipment['id']}")).json()


async def get_feed_units(user, line):
    """Return the catalog feed's storage units for the allocations of an order or shipment line."""
    [site_id] = user.actor.site_ids
    feed = (await user.client.get(f"/sites/{site_id}/catalog")).json()
    units = {unit["id"]: unit for unit in feed["storageUnits"]}
    return [units[allocation["storageUnitId"]] for allocation in line["allocations"]]


async def list_notification_types(user):
    """Oldest first."""
    feed = (await user.client.get("/notifications")).json()
    return [notification["type"] for notification in reversed(feed["items"])]
