"""The engine and the transaction of each request."""

from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from pydantic_core import from_json
from sqlalchemy import URL, make_url
from sqlalchemy.exc import InterfaceError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlalchemy.ext.asyncio import (
    AsyncEngine,
    AsyncSession,
    async_sessionmaker,
    create_async_engine,
)

from stowline.errors import RecordedError
from stowline.settings import DatabaseSettings

SessionFactory = async_sessionmaker[AsyncSession]

CONNECT_TIMEOUT_SECONDS = 5
POOL_TIMEOUT_SECONDS = 10
SESSION_PARAMETERS = {
    "timezone": "UTC",
    # JIT compilation takes longer than any of this server's queries gains from it.
    "jit": "off",
    # The default of 4 suits spinning disks, and makes a 20-row update scan the whole table.
    "random_page_cost": "1.1",
}
DATABASE_OUTAGE_ERRORS = (OperationalError, InterfaceError, PoolTimeoutError)


def get_driver_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_engine(settings: DatabaseSettings) -> AsyncEngine:
    return create_async_engine(
        get_driver_url(settings.database_url),
        pool_size=settings.database_pool_size,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        # The connection that was used last has its statements prepared and its caches warm.
        pool_use_lifo=True,
        json_deserializer=from_json,
        # Keeps users' data out of exception messages, and so out of the log.
        hide_parameters=True,
        connect_args={
            "connect_timeout": CONNECT_TIMEOUT_SECONDS,
            "options": " ".join(f"-c {name}={value}" for name, value in SESSION_PARAMETERS.items()),
        },
    )


def create_session_factory(engine: AsyncEngine) -> SessionFactory:
    return async_sessionmaker(engine, expire_on_commit=False)


def get_session_factory(connection: HTTPConnection) -> SessionFactory:
    session_factory: SessionFactory = connection.app.state.session_factory
    return session_factory


async def release_connection(session: AsyncSession) -> None:
    """Return the connection to the pool before slow work. `session` must only have read so far."""
    # Unlike a rollback, a commit leaves the loaded objects readable.
    await session.commit()


async def open_request_session(connection: HTTPConnection) -> AsyncIterator[AsyncSession]:
    async with get_session_factory(connection)() as session:
        try:
            yield session
        except RecordedError:
            await session.commit()
            raise
        await session.commit()


# With scope="function" the commit runs before the response is sent.
DatabaseSession = Annotated[AsyncSession, Depends(open_request_session, scope="function")]
