import httpx2

from tests.fixtures.server import run_app


async def test_address_over_the_limit_is_refused(settings):
    limited_settings = settings.model_copy(update={"sign_in_requests_per_minute": 1})
    async with run_app(limited_settings) as app:
        transport = httpx2.ASGITransport(app, client=("127.0.0.2", 1))
        client = httpx2.AsyncClient(transport=transport, base_url=settings.public_url)

        # Of three requests, two fall in the same minute.
        responses = [
            await client.post("/auth/code", json={"email": "nobody@example.com"}) for _ in range(3)
        ]

    assert "rate_limited" in [response.json()["code"] for response in responses]
