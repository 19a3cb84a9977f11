import pytest

from tests.factories.invoices import PDF_CONTENT, create_invoice
from tests.factories.media import upload_image
from tests.factories.orders import create_allocation, create_change, place_order, put_cart
from tests.factories.shipments import post_order_action, receive_shipment, ship_order
from tests.factories.tickets import open_ticket, post_helpdesk_reply
from tests.routes.operations import create_request

# Values for the fields whose format the OpenAPI schema does not fully state.
FIELD_EXAMPLES = {
    "email": "nobody@example.com",
    "code": "123456",
    "codeChallenge": "c" * 43,
    "codeVerifier": "v" * 43,
    "cursor": f"{'9' * 16}_{'f' * 32}",
    "sscc": "106141411234567897",
    "building": "B1",
    "module": "M1",
    "search": "",
    "status": [],
    "identifier": [],
    "since": "2000-01-01T00:00:00Z",
}


@pytest.fixture
def add_records(warehouse, buyer, administrator):
    async def add_one_record_of_each_kind():
        """Return the records' identifiers by the names that the API gives them."""
        product = await warehouse.create_product()
        unit = await warehouse.create_unit()
        order = await place_order(buyer, warehouse.site, create_allocation(product, unit, 20))
        await put_cart(buyer, warehouse.site, create_change(product, unit, 5, base_version=1))
        await post_order_action(administrator, order, "approve")
        shipment = await receive_shipment(buyer, await ship_order(administrator, order, [10]), 1)
        invoice = await create_invoice(administrator, warehouse, orderId=order["id"])
        image_key = await upload_image(buyer)
        ticket = await open_ticket(buyer, warehouse.site, imageKeys=[image_key])
        await post_helpdesk_reply(administrator, ticket)
        notifications = (await buyer.client.get("/notifications")).json()
        return {
            "siteId": str(warehouse.site.id),
            "supplierId": str(warehouse.supplier.id),
            "productId": str(product.id),
            "storageUnitId": str(unit.id),
            "barcode": unit.barcode,
            "orderId": order["id"],
            "orderLineId": order["lines"][0]["id"],
            "shipmentId": shipment["id"],
            "shipmentLineId": shipment["lines"][0]["id"],
            "receiptId": shipment["receipts"][0]["id"],
            "invoiceId": invoice["id"],
            "ticketId": ticket["id"],
            "notificationId": notifications["items"][0]["id"],
            "key": image_key,
        }

    return add_one_record_of_each_kind


@pytest.fixture
async def identifiers(add_records):
    return await add_records()


@pytest.fixture
def api_request(operation, identifiers):
    request = create_request(operation, FIELD_EXAMPLES | identifiers | {"imageKeys": []})
    if "invoice" in request.parts.get("form", {}):
        request.file_content = PDF_CONTENT
    return request


@pytest.fixture
def permitted_user(operation, buyer, administrator):
    return administrator if operation.is_workspace else buyer
