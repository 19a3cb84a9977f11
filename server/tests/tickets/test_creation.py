import asyncio
from uuid import uuid4

import pytest

from tests.factories.invoices import create_invoice
from tests.factories.media import upload_image
from tests.factories.orders import create_allocation, place_order
from tests.factories.tickets import open_ticket, post_ticket


async def list_subjects(user, site, **parameters):
    response = await user.client.get("/tickets", params={"siteId": str(site.id)} | parameters)
    return [ticket["subject"] for ticket in response.json()["items"]]


async def test_new_ticket_is_open(buyer, warehouse):
    assert (await open_ticket(buyer, warehouse.site))["status"] == "open"


async def test_new_ticket_holds_its_message_and_images(buyer, warehouse):
    keys = [await upload_image(buyer), await upload_image(buyer)]

    ticket = await open_ticket(buyer, warehouse.site, body="Crushed box", imageKeys=keys)

    [message] = ticket["messages"]
    assert (message["body"], message["imageKeys"]) == ("Crushed box", keys)


async def test_concurrent_repeats_create_one_ticket_with_one_message(buyer, warehouse):
    request_id = str(uuid4())

    first, second = await asyncio.gather(
        open_ticket(buyer, warehouse.site, clientRequestId=request_id),
        open_ticket(buyer, warehouse.site, clientRequestId=request_id),
    )

    assert first == second
    assert len(first["messages"]) == 1


async def test_sixth_image_is_refused(buyer, warehouse):
    keys = [await upload_image(buyer) for _ in range(6)]

    response = await post_ticket(buyer, warehouse.site, imageKeys=keys)

    assert response.status_code == 422
    assert "imageKeys: List should have at most 5 items" in response.json()["message"]


async def test_message_without_text_or_image_is_refused(buyer, warehouse):
    assert (await post_ticket(buyer, warehouse.site, body="  ")).status_code == 422


async def test_ticket_with_a_missing_image_is_not_stored(buyer, warehouse):
    await post_ticket(buyer, warehouse.site, imageKeys=[uuid4().hex])

    assert await list_subjects(buyer, warehouse.site) == []


async def test_ticket_names_its_order(buyer, warehouse, product, unit):
    order = await place_order(buyer, warehouse.site, create_allocation(product, unit, 1))

    ticket = await open_ticket(buyer, warehouse.site, orderId=order["id"])

    assert ticket["orderNumber"] == order["number"]


@pytest.mark.parametrize("resource_name", ["order", "shipment", "invoice"])
async def test_unknown_related_record_is_refused(buyer, warehouse, resource_name):
    response = await post_ticket(buyer, warehouse.site, **{f"{resource_name}Id": str(uuid4())})

    assert response.json()["code"] == f"{resource_name}_not_found"


async def test_another_sites_invoice_is_refused(buyer, administrator, warehouse, other_site):
    invoice = await create_invoice(administrator, other_site)

    response = await post_ticket(buyer, warehouse.site, invoiceId=invoice["id"])

    assert response.json()["code"] == "invoice_not_found"


async def test_ticket_cannot_be_opened_at_another_site(buyer, other_site):
    assert (await post_ticket(buyer, other_site.site)).status_code == 404


async def test_ticket_is_hidden_from_another_site(buyer, warehouse, other_site):
    ticket = await open_ticket(buyer, warehouse.site)
    other_user = await other_site.create_user()

    assert (await other_user.client.get(f"/tickets/{ticket['id']}")).status_code == 404


async def test_list_shows_the_sites_tickets_newest_first(buyer, teammate, warehouse):
    await open_ticket(buyer, warehouse.site, subject="First")
    await open_ticket(teammate, warehouse.site, subject="Second")

    assert await list_subjects(buyer, warehouse.site) == ["Second", "First"]


async def test_list_filters_by_status(buyer, administrator, warehouse):
    await open_ticket(buyer, warehouse.site, subject="Unanswered")
    ticket = await open_ticket(buyer, warehouse.site, subject="Solved")
    await administrator.client.post(f"/workspace/tickets/{ticket['id']}/close")

    assert await list_subjects(buyer, warehouse.site, status="closed") == ["Solved"]


async def test_list_searches_subjects_literally(buyer, warehouse):
    await open_ticket(buyer, warehouse.site, subject="10% short")
    await open_ticket(buyer, warehouse.site, subject="100 short")

    assert await list_subjects(buyer, warehouse.site, search="10%") == ["10% short"]
