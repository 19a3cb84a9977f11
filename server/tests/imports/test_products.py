import asyncio
from decimal import Decimal

import pytest

from tests.factories.imports import (
    PRODUCT_HEADER,
    get_catalog_timestamp,
    import_products,
    list_products,
)

OPTIC = "Northline,SFP-10G-SR,Cisco,Transceiver,84.50"
CABLE = "Northline,LC-2M,Corning,Patch cord,6.20"
GLOVES = "Keystone,11-840,Ansell,Gloves,4"


async def test_report_counts_added_changed_and_unchanged_rows(warehouse):
    await import_products(warehouse, OPTIC, CABLE)

    result = await import_products(warehouse, OPTIC, CABLE.replace("6.20", "6.90"), GLOVES)

    assert result.counts == {"added": 1, "changed": 1, "unchanged": 1}


async def test_changed_row_updates_the_same_product(warehouse):
    await import_products(warehouse, CABLE)
    [original] = await list_products(warehouse)

    await import_products(
        warehouse, CABLE.replace("6.20", "6.90").replace("Northline", "NORTHLINE")
    )

    [product] = await list_products(warehouse)
    assert (product.id, product.unit_price) == (original.id, Decimal("6.90"))


async def test_same_file_again_causes_no_catalog_download(warehouse):
    await import_products(warehouse, f"{OPTIC},LC", header=f"{PRODUCT_HEADER},Connector")
    timestamp = await get_catalog_timestamp(warehouse)

    await import_products(warehouse, f"{OPTIC},LC", header=f"{PRODUCT_HEADER},Connector")

    assert await get_catalog_timestamp(warehouse) == timestamp


async def test_each_product_gets_its_own_timestamp(warehouse):
    await import_products(warehouse, OPTIC, CABLE, GLOVES)

    assert len({product.updated_at for product in await list_products(warehouse)}) == 3


async def test_one_wrong_row_keeps_every_row_out(warehouse):
    await import_products(warehouse, OPTIC, "Northline,X-1,Acme,Nut,-1")

    assert await list_products(warehouse) == []


async def test_every_problem_is_reported_by_row_and_column(warehouse):
    result = await import_products(warehouse, "Northline,,Acme,Nut,free", OPTIC, OPTIC)

    assert result.problem_cells == [(2, "part_number"), (2, "unit_price"), (4, "part_number")]


async def test_duplicate_names_the_first_row(warehouse):
    result = await import_products(warehouse, OPTIC, CABLE, OPTIC)

    assert result.problems[0].cause.startswith("Duplicate of row 2,")


async def test_dry_run_stores_nothing(warehouse):
    result = await import_products(warehouse, OPTIC, is_dry_run=True)

    assert (result.counts, await list_products(warehouse)) == ({"added": 1}, [])


async def test_sku_identifies_a_product_whose_part_number_changed(warehouse):
    header = f"{PRODUCT_HEADER},supplier_sku"
    await import_products(warehouse, f"{OPTIC},N-1", header=header)

    await import_products(warehouse, "Northline,SFP-10G-SR-S,Cisco,Optic,80,N-1", header=header)

    assert [product.part_number for product in await list_products(warehouse)] == ["SFP-10G-SR-S"]


async def test_other_columns_become_specs_in_their_order(warehouse):
    header = f"{PRODUCT_HEADER},Reach,Note,Description"

    await import_products(warehouse, f"{OPTIC},300 m,,Short range", header=header)

    [product] = await list_products(warehouse)
    assert list(product.specs.items()) == [("Reach", "300 m"), ("Description", "Short range")]


async def test_price_list_without_a_column_keeps_its_stored_values(warehouse):
    await import_products(warehouse, f"{CABLE},10,2 m", header=f"{PRODUCT_HEADER},moq,Length")

    await import_products(warehouse, CABLE.replace("6.20", "7"))

    [product] = await list_products(warehouse)
    assert (product.unit_price, product.moq, product.specs) == (7, 10, {"Length": "2 m"})


@pytest.mark.parametrize("gtin", ["012345678905", "12345678905", "0 12345 67890 5"])
async def test_gtin_is_stored_as_14_digits(warehouse, gtin):
    await import_products(warehouse, f"{OPTIC},{gtin}", header=f"{PRODUCT_HEADER},UPC")

    assert [product.gtin for product in await list_products(warehouse)] == ["00012345678905"]


@pytest.mark.parametrize(
    ("column", "value"),
    [
        ("gtin", "012345678906"),
        ("moq", "0"),
        ("moq", "2.5"),
        ("lead_time_days", "2 weeks"),
        ("currency", "EUR"),
    ],
)
async def test_invalid_optional_value_is_a_problem(warehouse, column, value):
    result = await import_products(
        warehouse, f"{OPTIC},{value}", header=f"{PRODUCT_HEADER},{column}"
    )

    assert result.problem_cells == [(2, column)]


async def list_removed_part_numbers(warehouse):
    return [product.part_number for product in await list_products(warehouse) if product.is_deleted]


async def test_missing_product_stays_by_default(warehouse):
    await import_products(warehouse, OPTIC, CABLE)

    await import_products(warehouse, OPTIC)

    assert await list_removed_part_numbers(warehouse) == []


async def test_removal_affects_only_the_suppliers_in_the_file(warehouse):
    await import_products(warehouse, OPTIC, CABLE, GLOVES)

    await import_products(warehouse, OPTIC, should_remove_missing=True)

    assert await list_removed_part_numbers(warehouse) == ["LC-2M"]


async def test_removal_leaves_other_sites_alone(warehouse, other_site):
    await import_products(other_site, CABLE)

    await import_products(warehouse, OPTIC, should_remove_missing=True)

    assert await list_removed_part_numbers(other_site) == []


async def test_removed_product_returns_with_a_later_list(warehouse):
    await import_products(warehouse, OPTIC, CABLE)
    await import_products(warehouse, OPTIC, should_remove_missing=True)

    await import_products(warehouse, OPTIC, CABLE)

    assert await list_removed_part_numbers(warehouse) == []


async def test_concurrent_imports_of_one_file_add_each_product_once(warehouse):
    results = await asyncio.gather(*(import_products(warehouse, OPTIC, CABLE) for _ in range(3)))

    assert sorted(result.report.added_count for result in results) == [0, 0, 2]
