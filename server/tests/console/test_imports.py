import pytest

from tests.factories.imports import PRODUCT_HEADER, join_lines, list_products

ROW = "Northline,SFP-1,Cisco,Transceiver,84.50"


@pytest.fixture
def preview_rows(open_page):
    async def preview(*lines, **values):
        page = await open_page("/imports?kind=products")
        files = {"file": ("list.csv", join_lines(*lines).encode())}
        return await page.submit("Preview import", files=files, **values)

    return preview


async def test_file_is_stored_only_once_the_preview_is_applied(preview_rows, warehouse):
    page = await preview_rows(PRODUCT_HEADER, ROW)
    assert await list_products(warehouse) == []

    await page.submit("Apply 1 change")

    assert [product.part_number for product in await list_products(warehouse)] == ["SFP-1"]


async def test_wrong_rows_download_as_text_cells(preview_rows):
    page = await preview_rows(PRODUCT_HEADER, ROW.replace("84.50", "=B2*2"))

    download = await page.follow_link("Download all")

    assert download.response.text.splitlines()[1] == '"2","unit_price","\'=B2*2","Enter a number."'


async def test_unreadable_file_keeps_the_options(preview_rows):
    page = await preview_rows("sku,price", "1,2", decimal_separator="comma")

    assert "no column for supplier" in page.get_error("File")
    assert page.get_value("Decimal separator") == "comma"


async def test_upload_past_the_size_limit_is_refused_unread(open_page):
    page = await open_page("/imports")
    headers = {"content-type": "multipart/form-data; boundary=x", "content-length": "200000000"}

    response = await page.client.post("/console/imports/products", headers=headers, content=b"")

    assert (response.status_code, "The file is too large" in response.text) == (413, True)
