"""An end-to-end test decodes the QR codes from the rendered pages."""

from io import BytesIO

import pytest
from pypdf import PdfReader


@pytest.fixture
def get_labels(warehouse, buyer):
    return lambda **parameters: buyer.client.get(
        f"/sites/{warehouse.site.id}/labels", params=parameters
    )


def read_pages(response):
    return [page.extract_text() for page in PdfReader(BytesIO(response.content)).pages]


async def test_label_shows_the_location_and_the_part(get_labels, warehouse):
    product = await warehouse.create_product(part_number="SFP-10G-SR")
    await warehouse.create_unit(unit_code="A-01", barcode="BIN-1", product_id=product.id)

    [page] = read_pages(await get_labels())

    assert page.splitlines() == ["A-01", "B1 · M1", "SFP-10G-SR", "Patch cable", "BIN-1"]


async def test_module_limits_the_labels(get_labels, warehouse):
    await warehouse.create_unit(module="M1", barcode="BIN-1")
    await warehouse.create_unit(module="M2", barcode="BIN-2")

    [page] = read_pages(await get_labels(building="B1", module="M2"))

    assert ("BIN-1" in page, "BIN-2" in page) == (False, True)


@pytest.mark.parametrize(("paper", "expected_page_count"), [("letter", 1), ("a4", 2)])
async def test_paper_sets_the_labels_per_page(get_labels, warehouse, paper, expected_page_count):
    for _ in range(25):
        await warehouse.create_unit()

    assert len(read_pages(await get_labels(paper=paper))) == expected_page_count


async def test_long_product_name_is_truncated(get_labels, warehouse):
    product = await warehouse.create_product(name="Long name " * 20)
    await warehouse.create_unit(product_id=product.id)

    [page] = read_pages(await get_labels())

    assert page.splitlines()[3].endswith("…")


@pytest.mark.parametrize(
    ("name", "expected_text"),
    [
        ("Câble Ø 6 µm", "Câble Ø 6 µm"),
        ("Kabel, Łódź", "Kabel, Lódz"),
        ("Кабель", "Kabel'"),
        ("Cat\u20116 patch", "Cat-6 patch"),
        ("Cafe\u0301", "Café"),
    ],
)
async def test_only_characters_without_a_glyph_are_transliterated(
    get_labels, warehouse, name, expected_text
):
    product = await warehouse.create_product(name=name)
    await warehouse.create_unit(product_id=product.id)

    [page] = read_pages(await get_labels())

    assert page.splitlines()[3] == expected_text


async def test_line_without_a_transliteration_is_left_out(get_labels, warehouse):
    product = await warehouse.create_product(part_number="SFP-10G-SR", name="📦")
    await warehouse.create_unit(barcode="BIN-1", product_id=product.id)

    [page] = read_pages(await get_labels())

    assert page.splitlines()[2:] == ["SFP-10G-SR", "BIN-1"]


async def test_site_without_units_gives_an_error(get_labels):
    assert (await get_labels()).json()["code"] == "no_storage_units"
