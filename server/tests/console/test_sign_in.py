import pytest

from stowline.auth.codes import MAXIMUM_ATTEMPTS_PER_CODE


@pytest.fixture
def request_code(open_page, inbox):
    async def request(user, path="/sign-in"):
        page = await (await open_page(path, user=None)).submit("Send code", email=user.email)
        return page, inbox.list_messages(user.email)[-1]["Subject"][:6]

    return request


async def test_code_leads_back_to_the_requested_page(request_code, administrator):
    page, code = await request_code(administrator, "/suppliers")

    assert (await page.submit("Sign in", code=code)).get_text("h1") == "Suppliers"


async def test_helpdesk_agent_starts_at_the_tickets(request_code, helpdesk_agent):
    page, code = await request_code(helpdesk_agent)

    assert (await page.submit("Sign in", code=code)).get_text("h1") == "Tickets"


async def test_next_page_outside_the_console_is_ignored(request_code, administrator):
    page, code = await request_code(administrator, "/sign-in?next=/../health")

    assert (await page.submit("Sign in", code=code)).get_text("h1") == "Orders"


async def test_session_cookie_is_hidden_from_scripts_and_plain_http(request_code, administrator):
    page, code = await request_code(administrator)

    cookie = (await page.submit("Sign in", code=code)).response.history[0].headers["set-cookie"]

    assert {"HttpOnly", "Secure", "SameSite=lax", "Path=/console"} <= set(cookie.split("; "))


async def test_wrong_codes_are_counted(request_code, administrator):
    page, code = await request_code(administrator)
    wrong_code = "000000" if code != "000000" else "111111"
    for _ in range(MAXIMUM_ATTEMPTS_PER_CODE):
        await page.submit("Sign in", code=wrong_code)

    page = await page.submit("Sign in", code=code)

    assert page.get_error("Six-digit code").startswith("Too many attempts")


async def test_member_is_directed_to_the_app(request_code, buyer):
    page, code = await request_code(buyer)

    page = await page.submit("Sign in", code=code)

    assert "Use the Stowline app" in page.get_text("[role=alert]")


async def test_mail_outage_keeps_the_address(open_page, administrator, smtp_outage):
    page = await (await open_page("/sign-in", user=None)).submit(
        "Send code", email=administrator.email
    )

    assert "could not be sent" in page.get_text("[role=alert]")
    assert page.get_value("Work email") == administrator.email


async def test_sign_out_revokes_the_session(open_page):
    await (await open_page("/orders")).submit("Sign out")

    assert (await open_page("/orders")).get_text("h1") == "Sign in to the console"
