"""Cart and order requests, as the app sends them."""

from uuid import uuid4


def create_change(product, unit, quantity, base_version=0):
    return {
        "productId": str(product.id),
        "storageUnitId": str(unit.id),
        "quantity": quantity,
        "baseVersion": base_version,
    }


def create_allocation(product, unit, quantity, base_version=0):
    change = create_change(product, unit, quantity, base_version)
    return change | {"unitPrice": str(product.unit_price)}


def create_submission(site, *allocations):
    return {"clientRequestId": str(uuid4()), "siteId": str(site.id), "allocations": allocations}


async def put_cart(user, site, *changes, request_id=None):
    body = {"changes": changes, "clientRequestId": request_id and str(request_id)}
    return await user.client.put(f"/sites/{site.id}/cart", json=body)


async def get_cart(user, site, **parameters):
    return (await user.client.get(f"/sites/{site.id}/cart", params=parameters)).json()


async def post_order(user, site, *allocations):
    return await user.client.post("/orders", json=create_submission(site, *allocations))


async def place_order(user, site, *allocations):
    """Return the JSON of an order that the server accepted."""
    response = await post_order(user, site, *allocations)
    assert response.status_code == 200, response.text
    return response.json()
