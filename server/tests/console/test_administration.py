import pytest

from stowline.auth.codes import MAXIMUM_FAILURES_PER_WINDOW
from stowline.auth.models import SignInFailure
from stowline.users.models import Role
from tests.factories.shipments import place_new_parts
from tests.factories.warehouse import create_unique_text
from tests.fixtures.server import create_client

SITE_VALUES = {
    "code": "SJC1",
    "name": "San Jose",
    "city": "San Jose",
    "ship_to_address": "1 Dock Road",
    "blanket_po_number": "BPO-9",
    "blanket_po_remaining": "500",
    "currency": "usd",
}


async def test_new_user_is_listed_with_their_site(open_page, warehouse):
    email = f"{create_unique_text('dana')}@example.com"

    page = await (await open_page("/users/new")).submit(
        "Save user", display_name="Dana", email=email, site_ids=str(warehouse.site.id)
    )

    assert f"{email} Member {warehouse.site.code} Active" in page.get_text("tbody")


async def test_taken_address_is_reported_beside_the_field(open_page, buyer):
    page = await (await open_page("/users/new")).submit(
        "Save user", display_name="Dana", email=buyer.email
    )

    assert page.get_error("Work email") == "This address already has an account."
    assert page.get_value("Name") == "Dana"


async def test_user_cannot_be_given_a_site_of_another_organization(
    open_page, buyer, other_organization
):
    page = await open_page(f"/users/{buyer.id}")

    page = await page.submit("Save user", site_ids=str(other_organization.site.id))

    assert page.response.status_code == 404


async def test_new_address_ends_the_sessions_of_the_old_one(open_page, buyer):
    page = await open_page(f"/users/{buyer.id}")

    await page.submit("Save user", email=f"corrected.{buyer.email}")

    assert (await buyer.client.get("/sites")).status_code == 401


async def test_new_address_voids_the_code_sent_to_the_old_one(open_page, buyer, inbox):
    await buyer.client.post("/auth/code", json={"email": buyer.email})
    code = inbox.list_messages(buyer.email)[0]["Subject"].split()[0]
    new_email = f"corrected.{buyer.email}"

    await (await open_page(f"/users/{buyer.id}")).submit("Save user", email=new_email)

    response = await buyer.client.post("/auth/verify", json={"email": new_email, "code": code})
    assert response.status_code == 400


async def test_new_name_keeps_the_users_sessions(open_page, buyer):
    page = await open_page(f"/users/{buyer.id}")

    await page.submit("Save user", display_name="Ada Lovelace")

    assert (await buyer.client.get("/sites")).status_code == 200


async def test_reactivation_does_not_restore_old_sessions(open_page, buyer):
    page = await (await open_page(f"/users/{buyer.id}")).submit("Deactivate user")

    await page.submit("Reactivate user")

    assert (await buyer.client.get("/sites")).status_code == 401


@pytest.mark.parametrize(
    ("button", "values"), [("Deactivate user", {}), ("Save user", {"role": "member"})]
)
async def test_only_administrator_keeps_their_access(open_page, administrator, button, values):
    page = await (await open_page(f"/users/{administrator.id}")).submit(button, **values)

    assert page.get_text("[role=alert]").startswith("This is the only active administrator")
    assert (await open_page("/users")).get_text("h1") == "Users"


async def test_unlocked_user_can_ask_for_a_code(open_page, buyer, begin_transaction):
    async with begin_transaction() as session:
        session.add_all(SignInFailure(user_id=buyer.id) for _ in range(MAXIMUM_FAILURES_PER_WINDOW))

    await (await open_page(f"/users/{buyer.id}")).submit("Unlock sign-in")

    assert (await buyer.client.post("/auth/code", json={"email": buyer.email})).status_code == 204


async def test_new_site_is_listed_with_its_balance(open_page):
    page = await (await open_page("/sites/new")).submit("Save site", **SITE_VALUES)

    assert "left of $500.00 on BPO-9" in page.get_text()


async def test_site_code_is_unique_in_any_letter_case(open_page, warehouse):
    values = SITE_VALUES | {"code": warehouse.site.code.lower()}

    page = await (await open_page("/sites/new")).submit("Save site", **values)

    assert page.get_error("Code") == "Another site has this code."


async def test_saving_a_site_keeps_what_was_spent_meanwhile(
    open_page, warehouse, create_approved_order
):
    page = await open_page(f"/sites/{warehouse.site.id}")
    await create_approved_order(5)

    page = await page.submit("Save site", name="Renamed")

    assert page.list_texts("h2, .figure") == ["Renamed", "$9,950.00"]


async def test_site_with_orders_keeps_its_currency(open_page, warehouse, buyer):
    await place_new_parts(warehouse, buyer, 1)

    page = await (await open_page(f"/sites/{warehouse.site.id}")).submit(
        "Save site", currency="EUR"
    )

    assert page.get_error("Currency") == "The site has orders, so its currency cannot change."


async def test_new_balance_is_recorded_as_the_difference(open_page, warehouse):
    page = await open_page(f"/sites/{warehouse.site.id}")

    page = await page.submit("Set balance", blanket_po_remaining="12000")

    assert page.get_text(".timeline .row") == "Balance set +$2,000.00"


async def test_supplier_gets_an_order_email(open_page, warehouse):
    page = await (await open_page("/suppliers")).follow_link(warehouse.supplier.name)

    page = await page.submit("Save supplier", order_email="Orders@Example.com")

    assert "orders@example.com" in page.get_text("tbody")


async def test_labels_download_as_a_pdf(open_page, unit):
    download = await (await open_page("/labels")).follow_link(f"A4 labels for {unit.module}")

    assert download.response.content.startswith(b"%PDF-")


@pytest.fixture
async def key_page(open_page):
    return await (await open_page("/api-keys")).submit("Create key", name="ERP")


async def get_workspace_status_code(app, key_page):
    client = create_client(app, key_page.get_text("#new-key"))
    return (await client.get("/workspace/orders")).status_code


async def test_new_key_opens_the_workspace_api(app, key_page):
    assert await get_workspace_status_code(app, key_page) == 200


async def test_key_is_shown_only_once(key_page, open_page):
    assert key_page.get_text("#new-key") not in (await open_page("/api-keys")).response.text


async def test_revoked_key_is_refused(app, key_page):
    await key_page.submit("Revoke key")

    assert await get_workspace_status_code(app, key_page) == 401


async def test_another_organization_cannot_revoke_a_key(
    app, key_page, open_page, other_organization
):
    outsider = await other_organization.create_user(role=Role.ADMIN)
    own_page = await open_page("/api-keys", user=outsider)
    url = key_page.find_control("button", "Revoke key").find_parent("form")["action"]
    csrf_token = own_page.document.select_one("[name=csrf_token]")["value"]

    await own_page.client.post(url, data={"csrf_token": csrf_token})

    assert await get_workspace_status_code(app, key_page) == 200
