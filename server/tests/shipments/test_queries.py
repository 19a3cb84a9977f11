import pytest

from tests.factories.orders import create_allocation, place_order
from tests.factories.shipments import post_order_action, receive_shipment, ship_order


async def get_page(user, **parameters):
    [site_id] = user.actor.site_ids
    response = await user.client.get("/shipments", params={"siteId": str(site_id), **parameters})
    return response.json()


async def list_numbers(user, **parameters):
    return [shipment["number"] for shipment in (await get_page(user, **parameters))["items"]]


async def test_listed_line_has_what_offline_receiving_needs(warehouse, buyer, administrator):
    product = await warehouse.create_product(gtin="00036000291452", pack_quantity=6)
    unit = await warehouse.create_unit(unit_code="A-01")
    order = await place_order(buyer, warehouse.site, create_allocation(product, unit, 60))
    await post_order_action(administrator, order, "approve")
    await ship_order(administrator, order)

    [line] = (await get_page(buyer))["items"][0]["lines"]

    assert (line["gtin"], line["packQuantity"]) == ("00036000291452", 6)
    assert line["partNumber"] == product.part_number
    assert [allocation["unitCode"] for allocation in line["allocations"]] == ["A-01"]


async def test_list_filters_by_status(buyer, create_shipment):
    open_shipment = await create_shipment(5)
    await receive_shipment(buyer, await create_shipment(5), 5)

    assert await list_numbers(buyer, status=["in_transit", "arrived"]) == [open_shipment["number"]]


async def test_list_continues_from_its_cursor(buyer, create_shipment):
    older_shipment = await create_shipment(5)
    await create_shipment(5)
    cursor = (await get_page(buyer, limit=1))["nextCursor"]

    assert await list_numbers(buyer, cursor=cursor) == [older_shipment["number"]]


@pytest.mark.parametrize("field_name", ["number", "orderNumber", "trackingNumber", "sscc"])
async def test_identifier_finds_its_shipment(buyer, create_shipment, field_name):
    shipment = await create_shipment(5, trackingNumber="1Z 999 AA1", sscc="006141411234567890")
    await create_shipment(5)

    identifiers = ["unrelated", shipment[field_name].lower()]

    assert await list_numbers(buyer, identifier=identifiers) == [shipment["number"]]


async def test_search_matches_part_of_a_tracking_number(buyer, create_shipment):
    shipment = await create_shipment(5, trackingNumber="1Z 999 AA1")
    await create_shipment(5)

    assert await list_numbers(buyer, search="z999a") == [shipment["number"]]


async def test_search_matches_a_part_number(buyer, create_shipment):
    shipment = await create_shipment(5)
    await create_shipment(5)

    search = shipment["lines"][0]["partNumber"]

    assert await list_numbers(buyer, search=search) == [shipment["number"]]


async def test_search_matches_the_supplier(warehouse, buyer, create_shipment):
    shipment = await create_shipment(5)

    assert await list_numbers(buyer, search=warehouse.supplier.name.upper()) == [shipment["number"]]


async def test_list_omits_shipments_of_another_site(other_site, create_shipment):
    await create_shipment(5)

    assert await list_numbers(await other_site.create_user()) == []


async def test_shipment_of_another_site_is_not_found(other_site, create_shipment):
    shipment = await create_shipment(5)
    outsider = await other_site.create_user()

    assert (await outsider.client.get(f"/shipments/{shipment['id']}")).status_code == 404
