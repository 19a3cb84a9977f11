from tests.factories.orders import create_allocation, place_order


async def test_only_permitted_sites_are_listed(warehouse, other_site, other_organization, buyer):
    response = await buyer.client.get("/sites")

    assert [site["id"] for site in response.json()["items"]] == [str(warehouse.site.id)]


async def test_summary_counts_open_orders(warehouse, buyer, product, unit):
    await place_order(buyer, warehouse.site, create_allocation(product, unit, 1))

    response = await buyer.client.get(f"/sites/{warehouse.site.id}/summary")

    assert response.json()["openOrderCount"] == 1
