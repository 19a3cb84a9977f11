from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import update

from stowline.media.models import Media
from stowline.media.service import attach_media, delete_unattached_media
from stowline.users.models import Role
from tests.factories.media import upload_image
from tests.factories.tickets import open_ticket, post_ticket


async def get_status_code(user, key, path="/media"):
    return (await user.client.get(f"{path}/{key}")).status_code


async def run_cleanup_after(app, key, age):
    async with app.state.session_factory.begin() as session:
        statement = update(Media).where(Media.key == key)
        await session.execute(statement.values(created_at=datetime.now(UTC) - age))
        await delete_unattached_media(session, media_directory=app.state.settings.media_directory)


@pytest.fixture
async def unattached_key(buyer):
    return await upload_image(buyer)


@pytest.fixture
async def attached_key(buyer, warehouse, begin_transaction):
    key = await upload_image(buyer)
    async with begin_transaction() as session:
        await attach_media(session, actor=buyer.actor, site_id=warehouse.site.id, keys=[key])
    return key


async def test_unattached_image_is_hidden_from_a_teammate(teammate, unattached_key):
    assert await get_status_code(teammate, unattached_key) == 404


async def test_attached_image_is_served_to_a_teammate(teammate, attached_key):
    assert await get_status_code(teammate, attached_key) == 200


async def test_attached_image_is_hidden_from_another_site(other_site, attached_key):
    assert await get_status_code(await other_site.create_user(), attached_key) == 404


async def test_another_sites_key_cannot_be_attached(warehouse, other_site, attached_key):
    user = await warehouse.create_user(site_ids=[warehouse.site.id, other_site.site.id])

    response = await post_ticket(user, other_site.site, imageKeys=[attached_key])

    assert (response.status_code, response.json()["code"]) == (409, "media_not_found")


async def test_teammates_unattached_key_cannot_be_attached(teammate, warehouse, unattached_key):
    response = await post_ticket(teammate, warehouse.site, imageKeys=[unattached_key])

    assert response.json()["details"] == {"keys": [unattached_key]}


async def test_key_of_the_same_site_can_be_attached_again(teammate, warehouse, attached_key):
    ticket = await open_ticket(teammate, warehouse.site, imageKeys=[attached_key])

    assert ticket["messages"][0]["imageKeys"] == [attached_key]


async def test_helpdesk_reads_the_image_of_a_ticket(buyer, warehouse, unattached_key):
    agent = await warehouse.create_user(role=Role.HELPDESK, site_ids=[])
    await open_ticket(buyer, warehouse.site, imageKeys=[unattached_key])

    assert await get_status_code(agent, unattached_key, "/workspace/media") == 200


async def test_helpdesk_does_not_read_an_image_outside_tickets(warehouse, attached_key):
    agent = await warehouse.create_user(role=Role.HELPDESK, site_ids=[])

    assert await get_status_code(agent, attached_key, "/workspace/media") == 404


async def test_administrator_reads_any_attached_image(administrator, attached_key):
    assert await get_status_code(administrator, attached_key, "/workspace/media") == 200


async def test_another_organization_does_not_read_an_image(other_organization, attached_key):
    administrator = await other_organization.create_user(role=Role.ADMIN)

    assert await get_status_code(administrator, attached_key, "/workspace/media") == 404


async def test_cleanup_deletes_the_files_of_an_expired_upload(app, settings, unattached_key):
    await run_cleanup_after(app, unattached_key, timedelta(days=7, minutes=1))

    assert list(settings.media_directory.glob(f"*/{unattached_key}*")) == []


async def test_expired_upload_cannot_be_attached(app, buyer, warehouse, unattached_key):
    await run_cleanup_after(app, unattached_key, timedelta(days=8))

    response = await post_ticket(buyer, warehouse.site, imageKeys=[unattached_key])

    assert response.json()["code"] == "media_not_found"


async def test_cleanup_keeps_a_recent_upload(app, buyer, unattached_key):
    await run_cleanup_after(app, unattached_key, timedelta(days=6))

    assert await get_status_code(buyer, unattached_key) == 200


async def test_cleanup_keeps_an_old_attached_image(app, buyer, attached_key):
    await run_cleanup_after(app, attached_key, timedelta(days=400))

    assert await get_status_code(buyer, attached_key) == 200
