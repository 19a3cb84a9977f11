import pytest

from tests.factories.invoices import create_invoice, create_invoice_line
from tests.factories.shipments import get_order, receive_shipment


@pytest.fixture
async def shipment(create_shipment):
    """Expects 25 pieces that were ordered at 10.00 each."""
    return await create_shipment(25)


@pytest.fixture
async def bill_shipment(buyer, administrator, warehouse, shipment):
    [order_line] = (await get_order(buyer, shipment["orderId"]))["lines"]

    async def bill(**values):
        line = create_invoice_line(orderLineId=order_line["id"], **values)
        return await create_invoice(
            administrator, warehouse, orderId=shipment["orderId"], lines=[line]
        )

    return bill


def get_comparison(invoice):
    return invoice["lines"][0]["comparison"]


async def test_20_received_and_25_billed_flags_5(buyer, shipment, bill_shipment):
    await receive_shipment(buyer, shipment, 20)

    comparison = get_comparison(await bill_shipment(quantity=25))

    assert (comparison["quantityDifference"], comparison["isFlagged"]) == (5, True)


async def test_billed_quantity_spans_all_invoices(buyer, shipment, bill_shipment):
    await receive_shipment(buyer, shipment, 20)
    await bill_shipment(quantity=15)

    comparison = get_comparison(await bill_shipment(quantity=10))

    assert (comparison["billedQuantity"], comparison["quantityDifference"]) == (25, 5)


async def test_damaged_pieces_do_not_count_as_received(buyer, shipment, bill_shipment):
    await receive_shipment(buyer, shipment, {"quantity": 22, "damagedQuantity": 3})

    assert get_comparison(await bill_shipment(quantity=25))["quantityDifference"] == 3


async def test_partial_billing_is_not_flagged(buyer, shipment, bill_shipment):
    await receive_shipment(buyer, shipment, 25)

    assert (await bill_shipment(quantity=10))["flaggedLineCount"] == 0


async def test_different_price_is_flagged(buyer, shipment, bill_shipment):
    await receive_shipment(buyer, shipment, 25)

    comparison = get_comparison(await bill_shipment(quantity=25, unitPrice="10.50"))

    assert (comparison["priceDifference"], comparison["isFlagged"]) == ("0.50", True)


async def test_later_receipt_clears_the_flag(buyer, shipment, bill_shipment):
    invoice = await bill_shipment(quantity=25)

    await receive_shipment(buyer, shipment, 25)

    assert (await buyer.client.get(f"/invoices/{invoice['id']}")).json()["flaggedLineCount"] == 0


async def test_list_counts_each_invoices_own_flagged_lines(
    buyer, administrator, warehouse, bill_shipment
):
    await bill_shipment(quantity=25)
    await create_invoice(administrator, warehouse)

    response = await buyer.client.get("/invoices", params={"siteId": str(warehouse.site.id)})

    assert [item["flaggedLineCount"] for item in response.json()["items"]] == [0, 1]


async def test_line_without_an_order_line_has_no_comparison(administrator, warehouse):
    assert get_comparison(await create_invoice(administrator, warehouse)) is None


async def test_each_line_is_compared_with_its_own_order_line(
    buyer, administrator, warehouse, create_shipment
):
    shipment = await create_shipment(4, 9)
    await receive_shipment(buyer, shipment, 4, 7)
    lines = [
        create_invoice_line(orderLineId=line["id"], quantity=line["quantity"])
        for line in (await get_order(buyer, shipment["orderId"]))["lines"]
    ]

    invoice = await create_invoice(
        administrator, warehouse, orderId=shipment["orderId"], lines=lines
    )

    assert [line["comparison"]["quantityDifference"] for line in invoice["lines"]] == [0, 2]
