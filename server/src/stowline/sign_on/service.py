"""The single-use code that carries a sign-on from the system browser to the app (RFC 8252)."""

import hmac
import secrets
from datetime import UTC, datetime, timedelta
from uuid import UUID

from authlib.oauth2.rfc7636 import create_s256_code_challenge
from sqlalchemy import delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from stowline.auth.digests import calculate_digest
from stowline.auth.models import SignOnCode
from stowline.errors import RecordedError
from stowline.settings import Settings
from stowline.sign_on.provider import SignOnError
from stowline.users.models import User

CODE_LIFETIME = timedelta(seconds=60)


async def create_sign_on_code(
    session: AsyncSession, *, email: str, code_challenge: str, settings: Settings
) -> str:
    user_id = await session.scalar(select(User.id).where(User.email == email, User.is_active))
    if user_id is None:
        raise SignOnError("account_not_found")
    code = secrets.token_urlsafe(32)
    session.add(
        SignOnCode(
            code_digest=calculate_digest(code, settings=settings),
            user_id=user_id,
            code_challenge=code_challenge,
            expires_at=datetime.now(UTC) + CODE_LIFETIME,
        )
    )
    return code


async def consume_sign_on_code(
    session: AsyncSession, *, code: str, code_verifier: str, settings: Settings
) -> UUID:
    """Return the user's identifier. A wrong verifier also uses the code up."""
    statement = delete(SignOnCode).where(
        SignOnCode.code_digest == calculate_digest(code, settings=settings),
        SignOnCode.expires_at > func.now(),
        SignOnCode.user_id.in_(select(User.id).where(User.is_active)),
    )
    stored_code = (await session.scalars(statement.returning(SignOnCode))).one_or_none()
    if stored_code is None:
        raise RecordedError("invalid_sign_on_code", "code is unknown, expired or already used")
    if not hmac.compare_digest(
        stored_code.code_challenge, create_s256_code_challenge(code_verifier)
    ):
        raise RecordedError("invalid_code_verifier", "codeVerifier does not match codeChallenge")
    return stored_code.user_id
