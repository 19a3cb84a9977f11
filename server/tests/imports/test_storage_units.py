from sqlalchemy import select

from stowline.stock.models import StockMovement
from tests.factories.imports import (
    get_catalog_timestamp,
    import_products,
    join_lines,
    list_products,
    list_rows,
    list_units,
    run_import,
)

HEADER = "building,module,unit_code,kind,barcode,restock_target,on_hand,part_number"
OPTIC = "Northline,SFP-1,Cisco,Transceiver,84.50"
SECOND_SOURCE = "Keystone,SFP-1,Cisco,Transceiver,80"


def create_row(*, barcode="BIN-1", target=50, on_hand=18, part_number=""):
    return f"B1,Hall 1,A-01,Bin,{barcode},{target},{on_hand},{part_number}"


async def import_units(warehouse, *rows, header=HEADER, **options):
    return await run_import(warehouse, "storage-units", join_lines(header, *rows), **options)


async def get_unit(warehouse):
    [unit] = await list_units(warehouse)
    return unit


async def test_each_new_level_is_recorded_as_a_movement(warehouse):
    await import_units(warehouse, create_row(on_hand=18))
    await import_units(warehouse, create_row(on_hand=10))

    unit = await get_unit(warehouse)
    changes = select(StockMovement.applied_change).where(StockMovement.storage_unit_id == unit.id)
    assert await list_rows(warehouse, changes.order_by(StockMovement.created_at)) == [18, -8]


async def test_same_level_again_keeps_later_stock_changes(warehouse):
    await import_units(warehouse, create_row(on_hand=18))
    await warehouse.update_catalog_row(await get_unit(warehouse), on_hand=38)

    await import_units(warehouse, create_row(on_hand=18, target=60))

    unit = await get_unit(warehouse)
    assert (unit.on_hand, unit.restock_target) == (38, 60)


async def test_same_file_again_causes_no_catalog_download(warehouse):
    await import_products(warehouse, OPTIC)
    await import_units(warehouse, create_row(part_number="SFP-1"))
    timestamp = await get_catalog_timestamp(warehouse)

    await import_units(warehouse, create_row(part_number="SFP-1"))

    assert await get_catalog_timestamp(warehouse) == timestamp


async def test_unknown_part_number_is_a_problem(warehouse):
    result = await import_units(warehouse, create_row(part_number="SFP-1"))

    assert "Import the products first" in result.problems[0].cause


async def test_part_number_of_two_suppliers_is_a_problem(warehouse):
    await import_products(warehouse, OPTIC, SECOND_SOURCE)

    result = await import_units(warehouse, create_row(part_number="SFP-1"))

    assert "Several products" in result.problems[0].cause


async def test_supplier_column_chooses_among_products(warehouse):
    await import_products(warehouse, OPTIC, SECOND_SOURCE)

    await import_units(
        warehouse, create_row(part_number="sfp-1,Keystone"), header=f"{HEADER},supplier"
    )

    prices = {product.id: product.unit_price for product in await list_products(warehouse)}
    assert prices[(await get_unit(warehouse)).product_id] == 80


async def test_unit_keeps_its_product_when_a_second_supplier_lists_the_part(warehouse):
    await import_products(warehouse, OPTIC)
    await import_units(warehouse, create_row(part_number="SFP-1"))
    await import_products(warehouse, SECOND_SOURCE)

    result = await import_units(warehouse, create_row(part_number="SFP-1"))

    assert result.counts == {"unchanged": 1}


async def test_empty_part_number_keeps_the_product(warehouse, product):
    await warehouse.create_unit(barcode="BIN-1", product_id=product.id)

    await import_units(warehouse, create_row())

    assert (await get_unit(warehouse)).product_id == product.id


async def test_removal_marks_the_units_that_the_file_lacks(warehouse):
    await import_units(warehouse, create_row(barcode="BIN-1"), create_row(barcode="BIN-2"))

    await import_units(warehouse, create_row(barcode="BIN-2"), should_remove_missing=True)

    assert [unit.is_deleted for unit in await list_units(warehouse)] == [True, False]
