async def assign_product(user, unit, product):
    body = {"productId": str(product.id)}
    return await user.client.put(f"/storage-units/{unit.id}/product", json=body)


async def test_assignment_reaches_the_catalog_feed(warehouse, buyer, product, unit):
    path = f"/sites/{warehouse.site.id}/catalog"
    since = (await buyer.client.get(path)).json()["nextSince"]

    await assign_product(buyer, unit, product)

    [synced_unit] = (await buyer.client.get(path, params={"since": since})).json()["storageUnits"]
    assert synced_unit["productId"] == str(product.id)


async def test_product_of_another_site_is_not_found(other_site, buyer, unit):
    response = await assign_product(buyer, unit, await other_site.create_product())

    assert response.json()["code"] == "product_not_found"
