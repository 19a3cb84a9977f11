from sqlalchemy import select

from stowline.auth.cleanup import delete_expired_sign_in_records
from stowline.auth.models import UserSession


async def test_cleanup_deletes_only_expired_sessions(
    begin_transaction, buyer, teammate, expired_session
):
    async with begin_transaction() as session:
        await delete_expired_sign_in_records(session)

        statement = select(UserSession.user_id).where(
            UserSession.user_id.in_([buyer.id, teammate.id])
        )
        assert list(await session.scalars(statement)) == [teammate.id]
