import pytest
from sqlalchemy import select

from stowline.media.models import Media
from tests.factories.media import create_image
from tests.factories.tickets import open_ticket

MARKUP = '<img src="x" onerror="alert(1)"><b>Urgent</b>'


@pytest.fixture
async def ticket_page(open_page, warehouse, buyer, helpdesk_agent):
    ticket = await open_ticket(buyer, warehouse.site, subject=MARKUP, body=MARKUP)
    return await open_page(f"/tickets/{ticket['id']}", user=helpdesk_agent)


def test_markup_stays_text_in_the_thread(ticket_page):
    assert ticket_page.list_texts("h1, .bubble") == [MARKUP, MARKUP]


async def test_markup_stays_text_in_the_inbox(ticket_page, open_page):
    assert (await open_page("/tickets")).list_texts(".row-link, .clamp") == [MARKUP, MARKUP]


async def test_reply_sent_twice_is_stored_once(ticket_page):
    await ticket_page.submit("Send reply", body="On its way.")

    page = await ticket_page.submit("Send reply", body="On its way.")

    assert page.list_texts(".is-reply .bubble") == ["On its way."]


async def test_reply_shows_its_photo(ticket_page):
    page = await ticket_page.submit("Send reply", files={"file": ("a.png", create_image())})

    response = await page.client.get(page.document.select_one(".is-reply img")["src"])
    assert response.headers["content-type"].startswith("image/")


async def test_refused_photo_keeps_the_reply(ticket_page):
    page = await ticket_page.submit(
        "Send reply", body="See this.", files={"file": ("a.png", b"text")}
    )

    assert (page.response.status_code, page.get_value("Reply")) == (422, "See this.")


async def test_photo_of_a_refused_reply_is_left_for_the_cleanup_job(
    ticket_page, helpdesk_agent, begin_transaction
):
    files = [("file", ("a.png", create_image())), ("file", ("b.png", b"text"))]

    await ticket_page.submit("Send reply", files=files)

    async with begin_transaction() as session:
        site_ids = select(Media.site_id).where(Media.created_by == helpdesk_agent.id)
        assert list(await session.scalars(site_ids)) == [None]


async def test_empty_reply_is_refused(ticket_page):
    page = await ticket_page.submit("Send reply")

    assert page.get_text("[role=alert]") == "Write a reply or attach a photo."


async def test_closed_ticket_leaves_the_inbox(ticket_page):
    page = await ticket_page.submit("Close ticket")

    assert page.get_text(".empty h2") == "Every ticket is answered"
