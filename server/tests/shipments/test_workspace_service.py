import asyncio
from uuid import uuid4

from stowline.catalog.models import Supplier
from stowline.users.models import Role
from tests.factories.orders import create_allocation, place_order
from tests.factories.shipments import (
    get_order,
    list_notification_types,
    place_new_parts,
    post_order_action,
    post_shipment,
    receive_shipment,
    ship_order,
)


async def post_arrival(administrator, shipment):
    return await administrator.client.post(f"/workspace/shipments/{shipment['id']}/arrive")


async def test_first_shipment_marks_the_order_shipped(buyer, create_shipment):
    shipment = await create_shipment(5)

    assert (await get_order(buyer, shipment["orderId"]))["status"] == "shipped"


async def test_shipments_are_numbered_within_their_order(administrator, create_approved_order):
    order = await create_approved_order(20)

    numbers = [(await ship_order(administrator, order, [10]))["number"] for _ in range(2)]

    assert numbers == [f"{order['number']}-S1", f"{order['number']}-S2"]


async def test_repeated_client_request_id_records_one_shipment(
    administrator, create_approved_order
):
    order = await create_approved_order(20)
    request_id = str(uuid4())
    shipment = await ship_order(administrator, order, [10], clientRequestId=request_id)

    repeat = await ship_order(administrator, order, [10], clientRequestId=request_id)

    assert repeat == shipment


async def test_shipment_notifies_the_users_of_the_site(teammate, create_shipment):
    await create_shipment(5)

    assert await list_notification_types(teammate) == ["shipment_created"]


async def test_pending_order_cannot_ship(warehouse, buyer, administrator):
    response = await post_shipment(administrator, await place_new_parts(warehouse, buyer, 5))

    assert (response.status_code, response.json()["code"]) == (409, "invalid_transition")


async def test_shipment_cannot_exceed_the_remainder(administrator, create_approved_order):
    order = await create_approved_order(20)
    await ship_order(administrator, order, [12])

    response = await post_shipment(administrator, order, [9])

    assert (response.status_code, response.json()["code"]) == (409, "exceeds_remainder")


async def test_concurrent_shipments_share_the_remainder(administrator, create_approved_order):
    order = await create_approved_order(20)

    responses = await asyncio.gather(*(post_shipment(administrator, order, [12]) for _ in range(2)))

    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_product_outside_the_order_is_rejected(administrator, create_approved_order):
    lines = [{"productId": str(uuid4()), "expectedQty": 1}]

    response = await post_shipment(administrator, await create_approved_order(5), lines=lines)

    assert (response.status_code, response.json()["code"]) == (422, "product_not_ordered")


async def test_shipment_has_one_supplier(warehouse, buyer, administrator, product, unit):
    supplier = Supplier(organization_id=warehouse.organization.id, name="Second supplier")
    async with warehouse.begin_transaction() as session:
        session.add(supplier)
    second_product = await warehouse.create_product(supplier_id=supplier.id)
    allocations = [create_allocation(item, unit, 1) for item in (product, second_product)]
    order = await place_order(buyer, warehouse.site, *allocations)
    await post_order_action(administrator, order, "approve")

    response = await post_shipment(administrator, order)

    assert (response.status_code, response.json()["code"]) == (422, "multiple_suppliers")


async def test_closed_remainder_cannot_ship(administrator, create_approved_order):
    order = await create_approved_order(20)
    await ship_order(administrator, order, [10])
    await post_order_action(administrator, order, "close")

    response = await post_shipment(administrator, order, [10])

    assert (response.status_code, response.json()["code"]) == (409, "no_remainder")


async def test_shipment_in_transit_can_arrive(administrator, teammate, create_shipment):
    response = await post_arrival(administrator, await create_shipment(5))

    assert response.json()["status"] == "arrived"
    assert (await list_notification_types(teammate))[-1] == "shipment_arrived"


async def test_partially_received_shipment_cannot_arrive(buyer, administrator, create_shipment):
    shipment = await receive_shipment(buyer, await create_shipment(5), 2)

    response = await post_arrival(administrator, shipment)

    assert (response.status_code, response.json()["code"]) == (409, "invalid_transition")


async def test_workspace_lists_shipments_of_the_organization(administrator, create_shipment):
    shipment = await create_shipment(5)

    assert (await administrator.client.get("/workspace/shipments")).json()["items"] == [shipment]


async def test_shipment_of_another_organization_is_not_found(other_organization, create_shipment):
    outsider = await other_organization.create_user(role=Role.ADMIN)

    assert (await post_arrival(outsider, await create_shipment(5))).status_code == 404
