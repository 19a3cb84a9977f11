import asyncio
from decimal import Decimal

import pytest

from tests.factories.orders import (
    create_allocation,
    create_change,
    create_submission,
    get_cart,
    place_order,
    post_order,
    put_cart,
)
from tests.factories.warehouse import create_warehouse


async def list_orders(user, site):
    return (await user.client.get("/orders", params={"siteId": str(site.id)})).json()["items"]


async def test_submitted_order_is_pending(warehouse, buyer, product, unit):
    order = await place_order(buyer, warehouse.site, create_allocation(product, unit, 3))

    assert order["status"] == "pending"


async def test_line_quantity_is_the_sum_of_its_allocations(warehouse, buyer, product, unit):
    second_unit = await warehouse.create_unit()

    order = await place_order(
        buyer,
        warehouse.site,
        create_allocation(product, unit, 4),
        create_allocation(product, second_unit, 3),
    )

    assert [line["quantity"] for line in order["lines"]] == [7]


async def test_total_adds_tax_and_freight(app):
    warehouse = await create_warehouse(app, tax_rate=Decimal("8.25"), freight_fee=Decimal(15))
    product = await warehouse.create_product(unit_price=Decimal("0.0542"))
    allocation = create_allocation(product, await warehouse.create_unit(), 500)

    order = await place_order(await warehouse.create_user(), warehouse.site, allocation)

    costs = [order[name] for name in ("subtotal", "tax", "freight", "total")]
    assert costs == ["27.10", "2.24", "15.00", "44.34"]


async def test_order_writes_a_tombstone_for_an_allocation_made_offline(
    warehouse, buyer, product, unit
):
    order = await place_order(buyer, warehouse.site, create_allocation(product, unit, 3))

    [tombstone] = (await get_cart(buyer, warehouse.site))["allocations"]
    assert (tombstone["quantity"], tombstone["orderId"]) == (0, order["id"])


async def test_written_version_is_the_version_of_the_tombstone(warehouse, buyer, product, unit):
    await put_cart(buyer, warehouse.site, create_change(product, unit, 3))

    order = await place_order(buyer, warehouse.site, create_allocation(product, unit, 3, 1))

    [tombstone] = (await get_cart(buyer, warehouse.site))["allocations"]
    assert order["writtenVersions"][0]["version"] == tombstone["version"] == 2


async def test_order_leaves_a_teammates_addition_in_the_cart(
    warehouse, buyer, teammate, product, unit
):
    await put_cart(
        teammate, warehouse.site, create_change(product, await warehouse.create_unit(), 9)
    )

    await place_order(buyer, warehouse.site, create_allocation(product, unit, 3))

    allocations = (await get_cart(buyer, warehouse.site))["allocations"]
    assert sorted(allocation["quantity"] for allocation in allocations) == [0, 9]


async def test_repeated_request_returns_the_same_answer(warehouse, buyer, product, unit):
    submission = create_submission(warehouse.site, create_allocation(product, unit, 3))
    first_response = await buyer.client.post("/orders", json=submission)

    second_response = await buyer.client.post("/orders", json=submission)

    assert second_response.json() == first_response.json()


async def test_sixteen_concurrent_copies_create_one_order(warehouse, buyer, product, unit):
    submission = create_submission(warehouse.site, create_allocation(product, unit, 3))

    responses = await asyncio.gather(
        *(buyer.client.post("/orders", json=submission) for _ in range(16))
    )

    [order] = await list_orders(buyer, warehouse.site)
    assert {response.json()["id"] for response in responses} == {order["id"]}


async def test_two_buyers_who_submit_one_cart_create_one_pending_order(
    warehouse, buyer, teammate, product, unit
):
    allocation = create_allocation(product, unit, 3)

    await asyncio.gather(
        *(post_order(user, warehouse.site, allocation) for user in (buyer, teammate))
    )

    statuses = [order["status"] for order in await list_orders(buyer, warehouse.site)]
    assert sorted(statuses) == ["failed", "pending"]


async def test_already_ordered_rejection_names_the_order(warehouse, buyer, teammate, product, unit):
    allocation = create_allocation(product, unit, 3)
    first_order = await place_order(teammate, warehouse.site, allocation)

    error = (await post_order(buyer, warehouse.site, allocation)).json()

    [problem] = error["details"]["order"]["failure"]["problems"]
    assert (error["code"], problem["orderNumber"]) == (
        "cart_already_ordered",
        first_order["number"],
    )


async def test_order_of_a_changed_allocation_is_rejected(warehouse, buyer, teammate, product, unit):
    await put_cart(teammate, warehouse.site, create_change(product, unit, 9))

    response = await post_order(buyer, warehouse.site, create_allocation(product, unit, 3))

    assert (response.status_code, response.json()["code"]) == (409, "cart_changed")


async def test_higher_price_is_rejected_with_both_prices(warehouse, buyer, product, unit):
    await warehouse.update_catalog_row(product, unit_price=Decimal("12.50"))

    response = await post_order(buyer, warehouse.site, create_allocation(product, unit, 3))

    [problem] = response.json()["details"]["order"]["failure"]["problems"]
    assert (problem["submittedPrice"], problem["currentPrice"]) == ("10.00", "12.50")


async def test_lower_price_is_charged(warehouse, buyer, product, unit):
    await warehouse.update_catalog_row(product, unit_price=Decimal("9.00"))

    order = await place_order(buyer, warehouse.site, create_allocation(product, unit, 3))

    assert order["total"] == "27.00"


@pytest.mark.parametrize(
    ("product_values", "unit_values", "expected_code"),
    [
        ({"is_deleted": True}, {}, "product_unavailable"),
        ({}, {"is_deleted": True}, "storage_unit_unavailable"),
        ({"moq": 10}, {}, "below_moq"),
    ],
)
async def test_rejection_is_stored_as_a_failed_order(
    warehouse, buyer, product_values, unit_values, expected_code
):
    product = await warehouse.create_product(**product_values)
    unit = await warehouse.create_unit(**unit_values)

    await post_order(buyer, warehouse.site, create_allocation(product, unit, 7))

    [order] = await list_orders(buyer, warehouse.site)
    assert (order["status"], order["failReason"]) == ("failed", expected_code)


async def test_repeated_rejection_returns_the_same_answer(warehouse, buyer, unit):
    product = await warehouse.create_product(moq=10)
    submission = create_submission(warehouse.site, create_allocation(product, unit, 3))
    first_response = await buyer.client.post("/orders", json=submission)
    await warehouse.update_catalog_row(product, moq=1)

    second_response = await buyer.client.post("/orders", json=submission)

    assert second_response.json() == first_response.json()


async def test_rejection_leaves_the_cart_unchanged(warehouse, buyer, unit):
    product = await warehouse.create_product(moq=10)
    await put_cart(buyer, warehouse.site, create_change(product, unit, 3))
    expected_cart = await get_cart(buyer, warehouse.site)

    await post_order(buyer, warehouse.site, create_allocation(product, unit, 3, 1))

    assert await get_cart(buyer, warehouse.site) == expected_cart


async def test_rejection_notifies_the_buyer(warehouse, buyer, unit):
    product = await warehouse.create_product(moq=10)

    await post_order(buyer, warehouse.site, create_allocation(product, unit, 3))

    [notification] = (await buyer.client.get("/notifications")).json()["items"]
    assert notification["type"] == "order_failed"


async def test_rejection_does_not_describe_another_sites_product(
    warehouse, other_site, buyer, unit
):
    product = await other_site.create_product(name="Restricted part")

    response = await post_order(buyer, warehouse.site, create_allocation(product, unit, 3))

    assert response.json()["code"] == "product_unavailable"
    assert "Restricted part" not in response.text


async def test_repeated_allocation_is_invalid(warehouse, buyer, product, unit):
    allocation = create_allocation(product, unit, 3)

    response = await post_order(buyer, warehouse.site, allocation, allocation)

    assert response.status_code == 422


@pytest.mark.parametrize("unit_price", ["-1", "0.0000001", "0e-999999", "NaN"])
async def test_price_outside_the_limits_is_invalid(warehouse, buyer, product, unit, unit_price):
    allocation = create_allocation(product, unit, 3) | {"unitPrice": unit_price}

    response = await post_order(buyer, warehouse.site, allocation)

    assert response.status_code == 422
