"""The ASGI application: `uvicorn --factory stowline.main:create_app`."""

import asyncio
import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from fastapi.middleware.gzip import GZipMiddleware
from starlette.middleware.sessions import SessionMiddleware

import stowline.models  # noqa: F401  Registers every table before the first query.
from stowline.api import create_api
from stowline.body_limit import BodyLimitMiddleware
from stowline.console.app import mount_console
from stowline.database import create_engine, create_session_factory
from stowline.default_headers import DefaultHeadersMiddleware
from stowline.jobs import list_jobs, schedule_jobs
from stowline.live.hub import LiveHub
from stowline.settings import Settings
from stowline.sign_on.provider import create_provider_client
from stowline.sign_on.router import SIGN_ON_PATH

# Higher levels take twice as long for a tenth fewer bytes.
GZIP_LEVEL = 3
GZIP_MINIMUM_BYTE_COUNT = 2_000
SIGN_ON_COOKIE_SECONDS = 600
# At Python's default of 700, the objects of one large request start several collections.
GARBAGE_COLLECTION_THRESHOLD = 20_000


@asynccontextmanager
async def run_resources(app: FastAPI) -> AsyncIterator[None]:
    settings: Settings = app.state.settings
    engine = create_engine(settings)
    app.state.session_factory = create_session_factory(engine)
    app.state.live_hub = LiveHub(settings.database_url)
    listener = asyncio.create_task(app.state.live_hub.listen_forever())
    try:
        async with schedule_jobs(list_jobs(settings), app.state.session_factory):
            yield
    finally:
        listener.cancel()
        await asyncio.wait([listener])
        await engine.dispose()


def create_app(settings: Settings | None = None) -> FastAPI:
    gc.set_threshold(GARBAGE_COLLECTION_THRESHOLD)
    settings = settings or Settings()
    app = create_api(lifespan=run_resources)
    app.state.settings = settings
    app.state.sign_on_client = create_provider_client(settings)
    app.add_middleware(
        SessionMiddleware,
        secret_key=settings.session_secret.get_secret_value(),
        session_cookie="stowline_sign_on",
        path=SIGN_ON_PATH,
        max_age=SIGN_ON_COOKIE_SECONDS,
        https_only=settings.public_url.startswith("https://"),
    )
    app.add_middleware(BodyLimitMiddleware)
    # A phone's HTTP cache would keep a response on disk, and could serve it to the next user.
    app.add_middleware(DefaultHeadersMiddleware, headers={"Cache-Control": "no-store"})
    app.add_middleware(
        GZipMiddleware, compresslevel=GZIP_LEVEL, minimum_size=GZIP_MINIMUM_BYTE_COUNT
    )
    app.add_middleware(
        CORSMiddleware,
        allow_origins=settings.cors_origins,
        allow_methods=["*"],
        allow_headers=["Authorization"],
        # The app measures its clock's offset from this header.
        expose_headers=["Date"],
    )
    mount_console(app)
    return app
