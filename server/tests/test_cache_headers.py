"""A phone's HTTP cache would keep a response on disk, and could serve it to the next user."""

from tests.factories.media import upload_image


async def test_json_response_may_not_be_stored(buyer):
    response = await buyer.client.get("/sites")

    assert response.headers["Cache-Control"] == "no-store"


async def test_image_may_be_cached_by_its_reader(buyer):
    response = await buyer.client.get(f"/media/{await upload_image(buyer)}")

    assert response.headers["Cache-Control"].startswith("private, max-age=")
