import asyncio
from decimal import Decimal

import pytest
from sqlalchemy import select

from stowline.sites.models import BlanketPoEntry
from stowline.users.models import Role
from tests.factories.shipments import (
    get_feed_units,
    get_order,
    list_notification_types,
    place_new_parts,
    post_order_action,
    receive_shipment,
    ship_order,
)


@pytest.fixture
async def order(warehouse, buyer):
    """Pending, for 200.00 of a blanket PO of 10,000.00."""
    return await place_new_parts(warehouse, buyer, 20)


@pytest.fixture
async def half_shipment(administrator, order):
    await post_order_action(administrator, order, "approve")
    return await ship_order(administrator, order, [10])


async def get_balance(user):
    [site] = (await user.client.get("/sites")).json()["items"]
    return site["blanketPoRemaining"]


async def test_approval_deducts_the_total(buyer, administrator, order):
    await post_order_action(administrator, order, "approve")

    assert await get_balance(buyer) == "9800.00"


async def test_approval_corrects_tax_and_freight(buyer, administrator, order):
    response = await post_order_action(administrator, order, "approve", tax="16.505", freight="12")

    assert (response.json()["total"], await get_balance(buyer)) == ("228.51", "9771.49")


async def test_concurrent_approvals_deduct_once(buyer, administrator, order):
    approvals = [post_order_action(administrator, order, "approve") for _ in range(3)]

    responses = await asyncio.gather(*approvals)

    assert sorted(response.status_code for response in responses) == [200, 409, 409]
    assert await get_balance(buyer) == "9800.00"


async def test_approval_notifies_only_the_creator(buyer, teammate, administrator, order):
    await post_order_action(administrator, order, "approve")

    assert await list_notification_types(buyer) == ["order_approved"]
    assert await list_notification_types(teammate) == []


@pytest.mark.parametrize("actions", [["cancel"], ["approve", "cancel"]])
async def test_cancellation_restores_what_was_deducted(buyer, administrator, order, actions):
    for action in actions:
        await post_order_action(administrator, order, action)

    assert await get_balance(buyer) == "10000.00"


async def test_balance_changes_are_recorded(administrator, order, begin_transaction):
    await post_order_action(administrator, order, "approve")
    await post_order_action(administrator, order, "cancel")

    async with begin_transaction() as session:
        amounts = await session.scalars(
            select(BlanketPoEntry.amount)
            .where(BlanketPoEntry.order_id == order["id"])
            .order_by(BlanketPoEntry.created_at)
        )
    assert list(amounts) == [Decimal(-200), Decimal(200)]


async def test_cancellation_records_its_reason(administrator, order):
    response = await post_order_action(administrator, order, "cancel", reason="Over budget")

    assert response.json()["events"][-1]["reason"] == "Over budget"


async def test_cancelled_order_is_no_longer_on_order(buyer, administrator, order):
    await post_order_action(administrator, order, "cancel")

    [unit] = await get_feed_units(buyer, order["lines"][0])
    assert unit["onOrderQuantities"] == {}


@pytest.mark.parametrize("action", ["approve", "cancel", "close"])
async def test_cancelled_order_allows_no_action(administrator, order, action):
    await post_order_action(administrator, order, "cancel")

    response = await post_order_action(administrator, order, action)

    assert (response.status_code, response.json()["code"]) == (409, "invalid_transition")


@pytest.mark.usefixtures("half_shipment")
async def test_shipped_order_cannot_be_cancelled(administrator, order):
    response = await post_order_action(administrator, order, "cancel")

    assert (response.status_code, response.json()["code"]) == (409, "invalid_transition")


async def test_closing_the_remainder_delivers_a_received_order(
    buyer, administrator, order, half_shipment
):
    await receive_shipment(buyer, half_shipment, 10)

    response = await post_order_action(administrator, order, "close")

    assert response.json()["status"] == "delivered"


async def test_closed_order_is_delivered_by_its_last_receipt(
    buyer, administrator, order, half_shipment
):
    closed_order = (await post_order_action(administrator, order, "close")).json()

    await receive_shipment(buyer, half_shipment, 10)

    assert closed_order["status"] == "shipped"
    assert (await get_order(buyer, order["id"]))["status"] == "delivered"


@pytest.mark.usefixtures("half_shipment")
async def test_fully_shipped_order_has_no_remainder_to_close(administrator, order):
    await ship_order(administrator, order, [10])

    response = await post_order_action(administrator, order, "close")

    assert (response.status_code, response.json()["code"]) == (409, "no_remainder")


async def test_member_cannot_approve(buyer, order):
    assert (await post_order_action(buyer, order, "approve")).status_code == 403


async def test_order_of_another_organization_is_not_found(other_organization, order):
    outsider = await other_organization.create_user(role=Role.ADMIN)

    assert (await post_order_action(outsider, order, "approve")).status_code == 404


async def test_workspace_lists_orders_of_the_organization(administrator, order):
    page = (await administrator.client.get("/workspace/orders")).json()

    assert [item["id"] for item in page["items"]] == [order["id"]]


@pytest.mark.usefixtures("order")
async def test_workspace_list_filters_by_site(administrator, other_site):
    parameters = {"siteId": str(other_site.site.id)}

    response = await administrator.client.get("/workspace/orders", params=parameters)

    assert response.json()["items"] == []
