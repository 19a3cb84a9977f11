from sqlalchemy import select, text

from stowline.sites.service import HISTORY_ID
from tests.factories.orders import create_allocation, place_order


async def test_only_permitted_sites_are_listed(warehouse, other_site, other_organization, buyer):
    response = await buyer.client.get("/sites")

    assert [site["id"] for site in response.json()["items"]] == [str(warehouse.site.id)]


async def test_history_id_is_unchanged_by_a_write(warehouse, buyer, product, unit):
    [site_before] = (await buyer.client.get("/sites")).json()["items"]
    await place_order(buyer, warehouse.site, create_allocation(product, unit, 1))

    [site_after] = (await buyer.client.get("/sites")).json()["items"]

    assert site_after["historyId"] == site_before["historyId"]


async def test_history_id_changes_when_the_sites_table_is_created_again(begin_transaction):
    async with begin_transaction() as session:
        original_id = await session.scalar(select(HISTORY_ID))
        # A temporary table hides the real one, as the table of a restored dump replaces it.
        await session.execute(text("CREATE TEMPORARY TABLE sites () ON COMMIT DROP"))

        assert await session.scalar(select(HISTORY_ID)) != original_id


async def test_summary_counts_open_orders(warehouse, buyer, product, unit):
    await place_order(buyer, warehouse.site, create_allocation(product, unit, 1))

    response = await buyer.client.get(f"/sites/{warehouse.site.id}/summary")

    assert response.json()["openOrderCount"] == 1
