import csv
from datetime import UTC, datetime, timedelta

import pytest

from tests.factories.orders import create_allocation, place_order
from tests.factories.shipments import place_new_parts, post_reversal, receive_shipment


async def export_rows(user, kind, **parameters):
    response = await user.client.get(f"/workspace/exports/{kind}", params=parameters)
    return list(csv.DictReader(response.content.decode("utf-8-sig").splitlines()))


async def test_orders_export_has_a_row_for_each_line(warehouse, buyer, administrator):
    order = await place_new_parts(warehouse, buyer, 2, 5)

    rows = await export_rows(administrator, "orders")

    assert [(row["order_number"], row["quantity"], row["amount"]) for row in rows] == [
        (order["number"], "2", "20.00"),
        (order["number"], "5", "50.00"),
    ]


@pytest.mark.parametrize("name", ["=1+1", "+1", "-1", "@SUM(A1)", "\t=1+1"])
async def test_cell_that_looks_like_a_formula_stays_text(
    warehouse, buyer, administrator, unit, name
):
    product = await warehouse.create_product(name=name)
    await place_order(buyer, warehouse.site, create_allocation(product, unit, 1))

    [row] = await export_rows(administrator, "orders")

    assert row["name"] == f"'{name}"


async def test_receipts_export_marks_a_reversed_receipt(create_shipment, buyer, administrator):
    shipment = await receive_shipment(buyer, await create_shipment(20), 8)
    await post_reversal(buyer, shipment["receipts"][0])

    [row] = await export_rows(administrator, "receipts")

    assert (row["quantity"], row["reversed_at"].endswith("Z")) == ("8", True)


async def test_receipt_made_offline_is_exported_on_the_day_it_arrived(
    create_shipment, buyer, administrator
):
    now = datetime.now(UTC)
    await receive_shipment(buyer, await create_shipment(20), 8, received_at=now - timedelta(days=3))

    assert len(await export_rows(administrator, "receipts", **{"from": now.date()})) == 1


async def test_export_leaves_out_orders_after_the_last_day(warehouse, buyer, administrator):
    await place_new_parts(warehouse, buyer, 1)

    assert await export_rows(administrator, "orders", to="2020-01-01") == []


async def test_export_leaves_out_other_organizations(administrator, other_organization):
    await place_new_parts(other_organization, await other_organization.create_user(), 1)

    assert await export_rows(administrator, "orders") == []


async def test_member_cannot_export(buyer):
    assert (await buyer.client.get("/workspace/exports/orders")).status_code == 403
