import pytest

from stowline.users.models import Role
from tests.factories.invoices import (
    PDF_CONTENT,
    create_invoice,
    create_invoice_line,
    post_invoice,
)
from tests.factories.orders import create_allocation, place_order


@pytest.fixture
async def invoice(administrator, warehouse):
    return await create_invoice(administrator, warehouse)


async def pay_invoice(administrator, invoice):
    return await administrator.client.post(f"/workspace/invoices/{invoice['id']}/pay")


async def list_numbers(user, site, **parameters):
    response = await user.client.get("/invoices", params={"siteId": str(site.id)} | parameters)
    return [invoice["number"] for invoice in response.json()["items"]]


async def test_total_sums_rounded_lines_and_charges(administrator, warehouse):
    lines = [
        create_invoice_line(quantity=500, unitPrice="0.0542"),
        create_invoice_line(unitPrice="2.665"),
    ]
    charges = [{"label": "Freight", "amount": "12.5"}, {"label": "Discount", "amount": "-2"}]

    invoice = await create_invoice(administrator, warehouse, lines=lines, charges=charges)

    assert (invoice["subtotal"], invoice["total"]) == ("29.77", "40.27")


async def test_posting_notifies_the_sites_users(buyer, administrator, warehouse):
    invoice = await create_invoice(administrator, warehouse)

    [notification] = (await buyer.client.get("/notifications")).json()["items"]

    assert (notification["type"], notification["targetId"]) == ("invoice_posted", invoice["id"])


async def test_suppliers_number_is_posted_once(administrator, warehouse, invoice):
    response = await post_invoice(administrator, warehouse, number=invoice["number"])

    assert (response.status_code, response.json()["code"]) == (409, "invoice_number_in_use")


async def test_file_that_is_no_pdf_is_refused(administrator, warehouse):
    response = await post_invoice(administrator, warehouse, pdf=b"<html></html>")

    assert (response.status_code, response.json()["code"]) == (422, "unsupported_file_type")


async def test_due_date_before_the_invoice_date_is_refused(administrator, warehouse):
    response = await post_invoice(administrator, warehouse, dueDate="2026-03-01")

    assert (response.status_code, response.json()["code"]) == (422, "invalid_request")


async def test_line_of_another_order_is_refused(buyer, administrator, warehouse, product, unit):
    order = await place_order(buyer, warehouse.site, create_allocation(product, unit, 1))
    line = create_invoice_line(orderLineId=order["lines"][0]["id"])

    response = await post_invoice(administrator, warehouse, orderId=None, lines=[line])

    assert response.json()["code"] == "order_line_not_billable"


async def test_another_organizations_site_is_refused(administrator, other_organization):
    assert (await post_invoice(administrator, other_organization)).status_code == 404


async def test_another_organizations_supplier_is_refused(
    administrator, warehouse, other_organization
):
    supplier_id = str(other_organization.supplier.id)

    response = await post_invoice(administrator, warehouse, supplierId=supplier_id)

    assert response.json()["code"] == "supplier_not_found"


async def test_helpdesk_agent_cannot_post(warehouse):
    agent = await warehouse.create_user(role=Role.HELPDESK)

    assert (await post_invoice(agent, warehouse)).status_code == 403


async def test_sites_user_downloads_the_pdf(buyer, invoice):
    response = await buyer.client.get(f"/invoices/{invoice['id']}/pdf")

    assert (response.content, response.headers["content-type"]) == (PDF_CONTENT, "application/pdf")


async def test_invoice_number_stays_text_in_the_download_header(buyer, administrator, warehouse):
    invoice = await create_invoice(administrator, warehouse, number='../7"\r\nX: 1')

    response = await buyer.client.get(f"/invoices/{invoice['id']}/pdf")

    assert response.headers["content-disposition"] == 'attachment; filename="Invoice-..-7-X-1.pdf"'


@pytest.mark.parametrize("path_suffix", ["", "/pdf"])
async def test_invoice_is_hidden_from_another_site(other_site, invoice, path_suffix):
    other_user = await other_site.create_user()

    response = await other_user.client.get(f"/invoices/{invoice['id']}{path_suffix}")

    assert response.status_code == 404


async def test_paying_twice_notifies_once(buyer, administrator, invoice):
    await pay_invoice(administrator, invoice)
    await pay_invoice(administrator, invoice)

    notifications = (await buyer.client.get("/notifications")).json()["items"]

    assert [item["type"] for item in notifications].count("invoice_paid") == 1


async def test_list_filters_by_status(buyer, administrator, warehouse, invoice):
    await create_invoice(administrator, warehouse)
    await pay_invoice(administrator, invoice)

    assert await list_numbers(buyer, warehouse.site, status="paid") == [invoice["number"]]


@pytest.mark.usefixtures("invoice")
async def test_list_searches_numbers(buyer, administrator, warehouse):
    await create_invoice(administrator, warehouse, number="GX-4471")

    assert await list_numbers(buyer, warehouse.site, search="gx-44") == ["GX-4471"]


async def test_site_summary_counts_open_invoices(buyer, administrator, warehouse, invoice):
    await create_invoice(administrator, warehouse)
    await pay_invoice(administrator, invoice)

    summary = (await buyer.client.get(f"/sites/{warehouse.site.id}/summary")).json()

    assert summary["openInvoiceCount"] == 1
