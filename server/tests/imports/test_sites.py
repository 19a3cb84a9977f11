from decimal import Decimal

import pytest
from sqlalchemy import select

from stowline.sites.administration import set_balance
from stowline.sites.models import BlanketPoEntry, Site
from tests.factories.imports import create_workbook, join_lines, list_rows, run_import
from tests.factories.shipments import place_new_parts

HEADER = "code,name,city,ship_to_address,blanket_po_number,blanket_po_remaining,currency"


def create_row(*, code="IAD1", balance="1000", currency="usd"):
    return f"{code},Ashburn North,Ashburn,1 Dock Road,BPO-1,{balance},{currency}"


async def import_sites(warehouse, *rows, header=HEADER):
    return await run_import(warehouse, "sites", join_lines(header, *rows))


async def get_site(warehouse):
    is_imported = (Site.organization_id == warehouse.organization.id) & (Site.code == "IAD1")
    [site] = await list_rows(warehouse, select(Site).where(is_imported))
    return site


async def test_each_new_balance_is_recorded_as_an_adjustment(warehouse):
    await import_sites(warehouse, create_row(balance="1000"))
    await import_sites(warehouse, create_row(balance="2500"))

    site = await get_site(warehouse)
    amounts = select(BlanketPoEntry.amount).where(BlanketPoEntry.site_id == site.id)
    assert await list_rows(warehouse, amounts.order_by(BlanketPoEntry.created_at)) == [1000, 1500]
    assert site.blanket_po_remaining == 2500


async def test_same_balance_again_keeps_later_changes(warehouse):
    await import_sites(warehouse, create_row(balance="1000"))
    site_id = (await get_site(warehouse)).id
    async with warehouse.begin_transaction() as session:
        site = await session.get(Site, site_id)
        await set_balance(session, site=site, balance=Decimal(400), user_id=None)

    result = await import_sites(warehouse, create_row(balance="1000.00"))

    assert result.counts == {"unchanged": 1}
    assert (await get_site(warehouse)).blanket_po_remaining == 400


async def test_file_without_a_tax_column_keeps_the_rate(warehouse):
    await import_sites(warehouse, f"{create_row()},6.25%", header=f"{HEADER},tax_rate")

    await import_sites(warehouse, create_row(balance="5"))

    assert (await get_site(warehouse)).tax_rate == Decimal("6.25")


async def test_percentage_cell_is_read_as_the_workbook_shows_it(warehouse):
    rows = [[*HEADER.split(","), "Tax rate (%)"], [*create_row().split(","), 0.0825]]

    await run_import(warehouse, "sites", create_workbook(*rows, number_formats={"H2": "0.00%"}))

    assert (await get_site(warehouse)).tax_rate == Decimal("8.25")


@pytest.mark.parametrize(
    ("values", "column"),
    [
        ({"currency": "dollars"}, "currency"),
        ({"code": "IAD 1"}, "code"),
        ({"balance": "€1000"}, "blanket_po_remaining"),
    ],
)
async def test_invalid_value_is_a_problem(warehouse, values, column):
    result = await import_sites(warehouse, create_row(**values))

    assert result.problem_cells == [(2, column)]


async def test_currency_of_a_site_with_orders_cannot_change(warehouse, buyer):
    await place_new_parts(warehouse, buyer, 1)

    result = await import_sites(warehouse, create_row(code=warehouse.site.code, currency="EUR"))

    assert result.problem_cells == [(2, "currency")]
