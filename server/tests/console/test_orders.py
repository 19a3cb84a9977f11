from stowline.pagination import DEFAULT_PAGE_SIZE
from tests.factories.invoices import PDF_CONTENT
from tests.factories.orders import create_allocation, place_order
from tests.factories.shipments import get_order, place_new_parts, post_order_action

DELIVERY = {"carrier": "UPS", "tracking_number": "1Z999", "eta": "2027-03-01"}
PDF_FILE = {"file": ("invoice.pdf", PDF_CONTENT)}


async def test_pending_order_shows_the_balance_after_approval(open_page, warehouse, buyer):
    order = await place_new_parts(warehouse, buyer, 5)

    page = await (await open_page("/orders")).follow_link(order["number"])

    assert "After approval$9,950.00" in page.get_text()


async def test_order_above_the_balance_has_a_warning(open_page, warehouse, buyer):
    order = await place_new_parts(warehouse, buyer, 1001)

    page = await open_page(f"/orders/{order['id']}")

    assert page.get_text(".banner").startswith("This order is $10.00 more than what is left")


async def test_approval_applies_the_corrected_freight(open_page, warehouse, buyer):
    order = await place_new_parts(warehouse, buyer, 5)

    await (await open_page(f"/orders/{order['id']}")).submit("Approve order", freight="12.50")

    order = await get_order(buyer, order["id"])
    assert (order["status"], order["total"]) == ("approved", "62.50")


async def test_approval_from_a_stale_page_is_explained(open_page, warehouse, buyer, administrator):
    order = await place_new_parts(warehouse, buyer, 5)
    page = await open_page(f"/orders/{order['id']}")
    await post_order_action(administrator, order, "cancel")

    page = await page.submit("Approve order")

    assert page.get_text("[role=alert]").startswith("The status changed")


async def test_cancellation_records_its_reason(open_page, warehouse, buyer):
    order = await place_new_parts(warehouse, buyer, 5)

    page = await (await open_page(f"/orders/{order['id']}")).submit(
        "Cancel order", reason="Over budget"
    )

    assert "Over budget" in page.get_text(".timeline")


async def test_older_orders_are_on_the_next_page(open_page, warehouse, buyer, product, unit):
    for version in range(DEFAULT_PAGE_SIZE + 1):
        await place_order(buyer, warehouse.site, create_allocation(product, unit, 1, version))

    page = await (await open_page("/orders")).follow_link("Older")

    assert page.list_texts(".row-link") == [f"{warehouse.site.code}-00001"]


async def open_shipment_form(open_page, order):
    page = await (await open_page(f"/orders/{order['id']}")).follow_link("Record shipment")
    return page, [f"lines.{line['id']}.expected_qty" for line in order["lines"]]


async def test_shipment_leaves_out_a_line_set_to_zero(open_page, create_approved_order, buyer):
    order = await create_approved_order(20, 5)
    page, quantity_names = await open_shipment_form(open_page, order)

    await page.submit("Record shipment", **DELIVERY, **{quantity_names[1]: "0"})

    order = await get_order(buyer, order["id"])
    assert [line["shippedQuantity"] for line in order["lines"]] == [20, 0]


async def test_shipment_form_sent_twice_is_stored_once(open_page, create_approved_order, buyer):
    order = await create_approved_order(20)
    page, [quantity_name] = await open_shipment_form(open_page, order)
    await page.submit("Record shipment", **DELIVERY, **{quantity_name: "10"})

    await page.submit("Record shipment", **DELIVERY, **{quantity_name: "10"})

    assert len((await get_order(buyer, order["id"]))["shipments"]) == 1


async def test_refused_shipment_keeps_the_input_and_the_status(
    open_page, create_approved_order, buyer
):
    order = await create_approved_order(20)
    page, quantity_names = await open_shipment_form(open_page, order)

    page = await page.submit("Record shipment", **DELIVERY, **{quantity_names[0]: "21"})

    assert page.get_value("Tracking number") == "1Z999"
    assert (await get_order(buyer, order["id"]))["status"] == "approved"


async def test_shipment_is_marked_as_arrived(open_page, create_shipment):
    shipment = await create_shipment(20)
    page = await (await open_page("/shipments")).follow_link(shipment["number"])

    assert (await page.submit("Mark as arrived")).get_text(".page-title .chip") == "Arrived"


async def open_invoice_form(open_page, create_shipment):
    shipment = await create_shipment(20)
    return await (await open_page(f"/orders/{shipment['orderId']}")).follow_link("Post invoice")


async def test_invoice_from_an_order_is_compared_with_its_receipts(open_page, create_shipment):
    page = await open_invoice_form(open_page, create_shipment)

    page = await page.submit("Post invoice", number="INV-1", files=PDF_FILE)

    assert "20 billed in all, 0 received" in page.get_text()


async def test_invoice_error_stands_beside_its_line(open_page, create_shipment):
    page = await open_invoice_form(open_page, create_shipment)

    page = await page.submit(
        "Post invoice", number="INV-1", files=PDF_FILE, **{"lines.1.description": "Handling"}
    )

    assert page.get_error("Unit price, line 2") == "Enter a value."
    assert page.get_value("Description, line 2") == "Handling"


async def test_invoice_needs_a_real_pdf(open_page, create_shipment):
    page = await open_invoice_form(open_page, create_shipment)

    page = await page.submit("Post invoice", number="INV-1", files={"file": ("a.pdf", b"text")})

    assert page.get_error("PDF") == "This type of file cannot be attached here."


async def test_export_downloads_the_orders(open_page, warehouse, buyer):
    order = await place_new_parts(warehouse, buyer, 5)

    download = await (await open_page("/exports")).submit("Download CSV")

    assert f'"{order["number"]}","pending"' in download.response.text
