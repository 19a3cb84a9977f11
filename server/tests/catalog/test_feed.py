import asyncio
from decimal import Decimal

import pytest

from stowline.catalog.clock import touch_storage_units
from stowline.catalog.schemas import CatalogPage
from tests.factories.orders import create_allocation, place_order, post_order


@pytest.fixture
def get_page(warehouse, buyer):
    async def get_catalog_page(**parameters):
        response = await buyer.client.get(f"/sites/{warehouse.site.id}/catalog", params=parameters)
        return response.json()

    return get_catalog_page


def list_ids(page):
    return [row["id"] for row in page["products"] + page["storageUnits"]]


@pytest.mark.parametrize("name", ["products", "suppliers", "storageUnits"])
async def test_row_has_exactly_the_fields_of_its_schema(get_page, product, unit, name):
    page = await get_page()

    expected = CatalogPage.model_validate(page).model_dump(mode="json")
    assert page[name][0].keys() == expected[name][0].keys()


async def test_page_leaves_out_other_sites(get_page, product, other_site):
    await other_site.create_product()

    assert list_ids(await get_page()) == [str(product.id)]


async def test_price_keeps_its_decimal_places(get_page, warehouse):
    await warehouse.create_product(unit_price=Decimal("0.054200"))

    assert (await get_page())["products"][0]["unitPrice"] == "0.054200"


async def test_pages_deliver_each_row_once(get_page, warehouse):
    rows = [await create() for create in [warehouse.create_product, warehouse.create_unit] * 3]

    page = await get_page(limit=4)
    last_page = await get_page(limit=4, since=page["nextSince"])

    assert sorted(list_ids(page) + list_ids(last_page)) == sorted(str(row.id) for row in rows)
    assert (page["hasMore"], last_page["hasMore"]) == (True, False)


async def test_remaining_count_is_the_rows_after_the_page(get_page, product, unit):
    assert (await get_page(limit=1, includeCount=True))["remainingCount"] == 1


async def test_sync_without_changes_keeps_its_cursor(get_page, product):
    since = (await get_page())["nextSince"]

    page = await get_page(since=since)

    assert (list_ids(page), page["nextSince"]) == ([], since)


async def test_removed_product_arrives_as_deleted(get_page, warehouse, product):
    since = (await get_page())["nextSince"]
    await warehouse.update_catalog_row(product, is_deleted=True)

    page = await get_page(since=since)

    assert [row["deleted"] for row in page["products"]] == [True]


async def test_row_whose_transaction_commits_late_is_not_skipped(
    get_page, warehouse, unit, begin_transaction
):
    async with begin_transaction() as session:
        await touch_storage_units(session, site_id=warehouse.site.id, storage_unit_ids=[unit.id])
        later_write = asyncio.create_task(warehouse.create_product())
        since = (await get_page())["nextSince"]
    product = await later_write

    assert list_ids(await get_page(since=since)) == [str(product.id), str(unit.id)]


async def test_order_puts_its_quantity_on_order(get_page, warehouse, buyer, product, unit):
    since = (await get_page())["nextSince"]
    await place_order(buyer, warehouse.site, create_allocation(product, unit, 12))

    [synced_unit] = (await get_page(since=since))["storageUnits"]

    assert synced_unit["onOrderQuantities"] == {str(product.id): 12}


async def test_failed_order_puts_nothing_on_order(get_page, warehouse, buyer, unit):
    product = await warehouse.create_product(moq=10)
    await post_order(buyer, warehouse.site, create_allocation(product, unit, 1))

    assert (await get_page())["storageUnits"][0]["onOrderQuantities"] == {}
