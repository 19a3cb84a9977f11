import pytest

from tests.factories.orders import create_allocation, post_order


@pytest.fixture
def submit_product(warehouse, buyer, unit):
    async def submit_one_piece(**product_values):
        product = await warehouse.create_product(**product_values)
        return await post_order(buyer, warehouse.site, create_allocation(product, unit, 1))

    return submit_one_piece


@pytest.fixture
def get_page(warehouse, buyer):
    async def get_order_page(**parameters):
        parameters["siteId"] = str(warehouse.site.id)
        return (await buyer.client.get("/orders", params=parameters)).json()

    return get_order_page


def list_names(page):
    return [order["firstLineName"] for order in page["items"]]


async def test_pages_list_each_order_once_newest_first(submit_product, get_page):
    for name in "ABC":
        await submit_product(name=name)

    page = await get_page(limit=2)
    last_page = await get_page(limit=2, cursor=page["nextCursor"])

    assert list_names(page) + list_names(last_page) == ["C", "B", "A"]
    assert last_page["nextCursor"] is None


async def test_status_filters_the_list(submit_product, get_page):
    await submit_product(name="Accepted")
    await submit_product(name="Rejected", moq=5)

    assert list_names(await get_page(status="failed")) == ["Rejected"]


async def test_search_matches_a_part_number(submit_product, get_page):
    await submit_product(name="Optic", part_number="QSFP-100G")
    await submit_product(name="Cable")

    assert list_names(await get_page(search="qsfp")) == ["Optic"]


async def test_search_ignores_the_case_of_any_letter(submit_product, get_page):
    await submit_product(name="Überspannungsschutz")
    await submit_product(name="Cable")

    assert list_names(await get_page(search="überSPANNUNG")) == ["Überspannungsschutz"]


async def test_search_matches_an_order_number(submit_product, get_page):
    order = (await submit_product(name="Optic")).json()
    await submit_product(name="Cable")

    assert list_names(await get_page(search=order["number"])) == ["Optic"]


async def test_search_treats_a_wildcard_as_text(submit_product, get_page):
    await submit_product(name="Alcohol 99%")
    await submit_product(name="Cable")

    assert list_names(await get_page(search="%")) == ["Alcohol 99%"]


async def test_detail_keeps_the_name_at_the_time_of_the_order(warehouse, buyer, product, unit):
    order = (await post_order(buyer, warehouse.site, create_allocation(product, unit, 1))).json()
    await warehouse.update_catalog_row(product, name="Renamed")

    detail = (await buyer.client.get(f"/orders/{order['id']}")).json()

    assert detail["lines"][0]["name"] == "Patch cable"


@pytest.mark.parametrize("search", ["izole", "İzole"])
async def test_search_matches_a_dotted_capital_i(submit_product, get_page, search):
    await submit_product(name="İZOLE BANT")

    assert list_names(await get_page(search=search)) == ["İZOLE BANT"]
