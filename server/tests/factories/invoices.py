import json

from tests.factories.warehouse import create_unique_text

PDF_CONTENT = b"%PDF-1.7\n%%EOF\n"


def create_invoice_line(**values):
    return {"description": "Patch cable", "quantity": 1, "unitPrice": "10.00"} | values


async def post_invoice(administrator, warehouse, *, pdf=PDF_CONTENT, **values):
    defaults = {
        "siteId": str(warehouse.site.id),
        "supplierId": str(warehouse.supplier.id),
        "number": create_unique_text("INV"),
        "date": "2026-03-02",
        "lines": [create_invoice_line()],
    }
    return await administrator.client.post(
        "/workspace/invoices",
        data={"invoice": json.dumps(defaults | values)},
        files={"file": ("invoice.pdf", pdf, "application/pdf")},
    )


async def create_invoice(administrator, warehouse, **values):
    """Return the JSON of an invoice that the server accepted."""
    response = await post_invoice(administrator, warehouse, **values)
    assert response.status_code == 200, response.text
    return response.json()
