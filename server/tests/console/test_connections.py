from stowline.console.security import COOKIE_NAME
from tests.fixtures.server import create_client, run_app


async def test_upload_in_progress_holds_no_database_connection(settings, administrator):
    health_status_codes = []
    headers = {
        "Content-Type": "application/x-www-form-urlencoded",
        "Cookie": f"{COOKIE_NAME}={administrator.token}",
    }
    async with run_app(settings.model_copy(update={"database_pool_size": 1})) as app:
        client = create_client(app)

        async def stream_body():
            health_status_codes.append((await client.get("/health")).status_code)
            yield b"csrf_token="

        await client.post("/console/imports/products", content=stream_body(), headers=headers)

    assert health_status_codes == [200]
