from datetime import UTC, datetime

import pytest
from sqlalchemy import update

from stowline.auth.models import UserSession
from stowline.users.models import User


@pytest.fixture
async def deactivated_buyer(begin_transaction, buyer):
    async with begin_transaction() as session:
        await session.execute(update(User).where(User.id == buyer.id).values(is_active=False))


@pytest.fixture
async def expired_session(begin_transaction, buyer):
    async with begin_transaction() as session:
        statement = update(UserSession).where(UserSession.user_id == buyer.id)
        await session.execute(statement.values(expires_at=datetime.now(UTC)))
