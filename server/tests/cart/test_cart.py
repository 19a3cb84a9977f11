import asyncio
from uuid import uuid4

import pytest

from stowline.cart.schemas import Cart
from tests.factories.orders import create_allocation, create_change, get_cart, place_order, put_cart


@pytest.fixture
def set_quantity(warehouse, product, unit):
    def put_change(user, quantity, *, base_version, request_id=None):
        change = create_change(product, unit, quantity, base_version)
        return put_cart(user, warehouse.site, change, request_id=request_id)

    return put_change


def list_values(cart):
    return [(item["quantity"], item["version"]) for item in cart["allocations"]]


async def test_new_allocation_has_version_1(set_quantity, buyer):
    response = await set_quantity(buyer, 5, base_version=0)

    assert list_values(response.json()) == [(5, 1)]


async def test_removal_leaves_a_versioned_tombstone(set_quantity, buyer):
    await set_quantity(buyer, 5, base_version=0)

    response = await set_quantity(buyer, 0, base_version=1)

    assert list_values(response.json()) == [(0, 2)]


async def test_stale_write_returns_the_remote_value(set_quantity, buyer, teammate):
    await set_quantity(teammate, 9, base_version=0)

    response = await set_quantity(buyer, 5, base_version=0)

    [conflict] = response.json()["details"]["conflicts"]
    assert response.status_code == 409
    assert (conflict["quantity"], conflict["updatedByName"]) == (9, "Tom Teammate")


async def test_stale_write_of_the_stored_quantity_succeeds(set_quantity, buyer, teammate):
    await set_quantity(teammate, 5, base_version=0)

    response = await set_quantity(buyer, 5, base_version=0)

    assert response.json()["writtenVersions"][0]["version"] == 1


async def test_stale_removal_of_an_ordered_allocation_is_a_conflict(
    set_quantity, warehouse, buyer, teammate, product, unit
):
    await set_quantity(buyer, 5, base_version=0)
    order = await place_order(teammate, warehouse.site, create_allocation(product, unit, 5, 1))

    response = await set_quantity(buyer, 0, base_version=1)

    assert response.json()["details"]["conflicts"][0]["orderNumber"] == order["number"]


async def test_one_conflict_applies_none_of_the_changes(
    set_quantity, warehouse, buyer, teammate, product, unit
):
    await set_quantity(teammate, 9, base_version=0)
    addition = create_change(product, await warehouse.create_unit(), 2)

    await put_cart(buyer, warehouse.site, addition, create_change(product, unit, 5))

    assert list_values(await get_cart(buyer, warehouse.site)) == [(9, 1)]


async def test_repeated_request_returns_its_own_written_versions(set_quantity, buyer, teammate):
    request_id = uuid4()
    await set_quantity(buyer, 5, base_version=0, request_id=request_id)
    await set_quantity(teammate, 9, base_version=1)

    result = (await set_quantity(buyer, 5, base_version=0, request_id=request_id)).json()

    assert (result["writtenVersions"][0]["version"], list_values(result)) == (1, [(9, 2)])


async def test_one_of_several_concurrent_writes_wins(set_quantity, buyer):
    responses = await asyncio.gather(
        *(set_quantity(buyer, quantity, base_version=0) for quantity in range(1, 5))
    )

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]


async def test_since_revision_returns_only_later_changes(set_quantity, warehouse, buyer, product):
    revision = (await set_quantity(buyer, 5, base_version=0)).json()["revision"]
    await put_cart(buyer, warehouse.site, create_change(product, await warehouse.create_unit(), 2))

    cart = await get_cart(buyer, warehouse.site, sinceRevision=revision)

    assert list_values(cart) == [(2, 1)]


async def test_removed_product_is_accepted(set_quantity, warehouse, buyer, product):
    await warehouse.update_catalog_row(product, is_deleted=True)

    assert (await set_quantity(buyer, 5, base_version=0)).status_code == 200


async def test_product_of_another_site_is_not_found(warehouse, other_site, buyer, unit):
    change = create_change(await other_site.create_product(), unit, 1)

    response = await put_cart(buyer, warehouse.site, change)

    assert response.json()["code"] == "product_not_found"


async def test_unit_of_another_site_is_not_found(warehouse, other_site, buyer, product):
    change = create_change(product, await other_site.create_unit(), 1)

    response = await put_cart(buyer, warehouse.site, change)

    assert response.json()["code"] == "storage_unit_not_found"


async def test_changed_teammate_gets_one_unread_notification(set_quantity, buyer, teammate):
    for base_version in (0, 2):
        await set_quantity(teammate, 9, base_version=base_version)
        await set_quantity(buyer, 5, base_version=base_version + 1)

    [notification] = (await teammate.client.get("/notifications")).json()["items"]
    assert notification["title"] == "Ada Buyer changed items that you added"


async def test_own_change_gives_no_notification(set_quantity, buyer):
    await set_quantity(buyer, 9, base_version=0)
    await set_quantity(buyer, 5, base_version=1)

    assert (await buyer.client.get("/notifications")).json()["items"] == []


async def test_cart_has_the_allocations_that_the_update_returned(set_quantity, warehouse, buyer):
    result = (await set_quantity(buyer, 5, base_version=0)).json()

    cart = await get_cart(buyer, warehouse.site)

    assert Cart.model_validate(cart) == Cart.model_validate(result)
    assert cart["allocations"][0].keys() == result["allocations"][0].keys()
