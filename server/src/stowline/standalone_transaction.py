"""A transaction for a process that serves no requests."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from sqlalchemy.ext.asyncio import AsyncSession

import stowline.models  # noqa: F401  Registers every table before the first query.
from stowline.database import create_engine, create_session_factory
from stowline.settings import DatabaseSettings


@asynccontextmanager
async def begin_standalone_transaction(settings: DatabaseSettings) -> AsyncIterator[AsyncSession]:
    engine = create_engine(settings)
    try:
        async with create_session_factory(engine).begin() as session:
            yield session
    finally:
        await engine.dispose()
