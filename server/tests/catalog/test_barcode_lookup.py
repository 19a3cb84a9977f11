async def test_barcode_is_found_at_another_permitted_site(warehouse, other_site):
    user = await warehouse.create_user(site_ids=[warehouse.site.id, other_site.site.id])
    unit = await other_site.create_unit()

    response = await user.client.get("/storage-units", params={"barcode": unit.barcode})

    assert response.json()["items"] == [{"id": str(unit.id), "siteId": str(other_site.site.id)}]


async def test_barcode_of_a_site_that_is_not_permitted_is_not_found(buyer, other_site):
    unit = await other_site.create_unit()

    response = await buyer.client.get("/storage-units", params={"barcode": unit.barcode})

    assert response.json()["items"] == []
