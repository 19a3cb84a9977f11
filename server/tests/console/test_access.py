"""Tries every route of the console, so that a new one is covered as soon as it exists."""

import re
from uuid import uuid4

import pytest

from stowline.console.app import CONSOLE_ROUTERS
from stowline.console.security import create_csrf_token
from tests.factories.invoices import create_invoice
from tests.factories.tickets import open_ticket

ROUTES = [
    (method, route.path)
    for router in CONSOLE_ROUTERS
    for route in router.routes
    for method in route.methods
]
PRIVATE_ROUTES = [(method, path) for method, path in ROUTES if not path.startswith("/sign-in")]
HELPDESK_PATH = re.compile(r"/$|/sign-out|/tickets|/media")
ADMINISTRATOR_ROUTES = [route for route in PRIVATE_ROUTES if not HELPDESK_PATH.match(route[1])]
RECORD_PATH = re.compile(r".*\{(order|shipment|invoice|ticket|user|site|supplier)_id\}")
RECORD_ROUTES = [route for route in ROUTES if RECORD_PATH.match(route[1])]


@pytest.fixture
def send_request(open_page, settings):
    async def send(method, path, *, user, identifiers=None, csrf_token=None):
        values = {"kind": "sites", "key": uuid4().hex} | (identifiers or {})
        url = re.sub(r"\{(\w+)\}", lambda match: str(values.get(match[1], uuid4())), path)
        if csrf_token is None and user:
            csrf_token = create_csrf_token(user.token, settings=settings)
        client = (await open_page("/sign-in", user=user)).client
        return await client.request(
            method, f"/console{url}?paper=a4", data={"csrf_token": csrf_token, "body": "Hello"}
        )

    return send


@pytest.mark.parametrize(("method", "path"), PRIVATE_ROUTES)
async def test_visitor_is_sent_to_sign_in(send_request, method, path):
    assert (await send_request(method, path, user=None)).url.path == "/console/sign-in"


@pytest.mark.parametrize(("method", "path"), PRIVATE_ROUTES)
async def test_member_is_refused(send_request, buyer, method, path):
    assert (await send_request(method, path, user=buyer)).status_code == 403


@pytest.mark.parametrize(("method", "path"), ADMINISTRATOR_ROUTES)
async def test_helpdesk_agent_reaches_only_tickets(send_request, helpdesk_agent, method, path):
    assert (await send_request(method, path, user=helpdesk_agent)).status_code == 403


@pytest.mark.parametrize("path", [path for method, path in ROUTES if method == "POST"])
async def test_form_with_a_wrong_csrf_token_is_refused(send_request, administrator, path):
    response = await send_request("POST", path, user=administrator, csrf_token="é")

    assert (response.status_code, "This form has expired" in response.text) == (403, True)


async def test_records_of_another_organization_are_not_found(
    send_request, warehouse, buyer, administrator, other_organization, create_shipment
):
    shipment = await create_shipment(1)
    identifiers = {
        "order_id": shipment["orderId"],
        "shipment_id": shipment["id"],
        "invoice_id": (await create_invoice(administrator, warehouse))["id"],
        "ticket_id": (await open_ticket(buyer, warehouse.site))["id"],
        "user_id": buyer.id,
        "site_id": warehouse.site.id,
        "supplier_id": warehouse.supplier.id,
    }
    outsider = await other_organization.create_user(role=administrator.actor.role)

    status_codes = {
        route: (await send_request(*route, user=outsider, identifiers=identifiers)).status_code
        for route in RECORD_ROUTES
    }

    assert status_codes == dict.fromkeys(RECORD_ROUTES, 404)


async def test_pages_allow_only_the_consoles_own_scripts(open_page):
    policy = (await open_page("/orders")).response.headers["Content-Security-Policy"]

    assert {"default-src 'none'", "script-src 'self'"} <= set(policy.split("; "))


def test_console_is_not_in_the_openapi_document(app):
    assert [path for path in app.openapi()["paths"] if path.startswith("/console")] == []
