"""Sign-in by a six-digit code sent by email."""

import hmac
import math
import secrets
from datetime import UTC, datetime, timedelta
from email.message import EmailMessage
from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from stowline.auth.digests import calculate_digest
from stowline.auth.models import SignInCode, SignInFailure
from stowline.auth.schemas import WrongCodeDetails
from stowline.database import SessionFactory
from stowline.errors import (
    ApiError,
    NotFoundError,
    RateLimitError,
    RecordedError,
    RetryDetails,
    UnavailableError,
)
from stowline.mail.smtp import create_message, send_message
from stowline.settings import Settings
from stowline.users.models import User

CODE_LIFETIME_MINUTES = 10
RESEND_INTERVAL = timedelta(seconds=30)
MAXIMUM_ATTEMPTS_PER_CODE = 5
MAXIMUM_FAILURES_PER_WINDOW = 20
FAILURE_WINDOW = timedelta(days=1)


async def lock_account(session: AsyncSession, *, email: str) -> User:
    """Serialize one account's sign-in requests, so that concurrent guesses are all counted."""
    statement = select(User).where(User.email == email, User.is_active)
    user = await session.scalar(statement.with_for_update(key_share=True))
    if user is None:
        raise NotFoundError("account", email)
    if await list_locked_user_ids(session, user_ids=[user.id]):
        raise RateLimitError(
            "account_locked",
            f"The account reached {MAXIMUM_FAILURES_PER_WINDOW} failed sign-ins in one day",
        )
    return user


async def list_locked_user_ids(session: AsyncSession, *, user_ids: list[UUID]) -> list[UUID]:
    statement = (
        select(SignInFailure.user_id)
        .where(SignInFailure.user_id.in_(user_ids))
        .where(SignInFailure.created_at > func.now() - FAILURE_WINDOW)
        .group_by(SignInFailure.user_id)
        .having(func.count() >= MAXIMUM_FAILURES_PER_WINDOW)
    )
    return list(await session.scalars(statement))


async def reset_sign_in_failures(session: AsyncSession, *, user_id: UUID) -> None:
    await session.execute(delete(SignInFailure).where(SignInFailure.user_id == user_id))


async def store_sign_in_code(session: AsyncSession, *, email: str, code_digest: str) -> UUID:
    """Replace the account's code, and return the user's identifier."""
    user = await lock_account(session, email=email)
    now = datetime.now(UTC)
    previous_code = await session.get(SignInCode, user.id)
    if previous_code and now < previous_code.sent_at + RESEND_INTERVAL:
        seconds = math.ceil((previous_code.sent_at + RESEND_INTERVAL - now).total_seconds())
        raise RateLimitError(
            "code_recently_sent",
            f"The next code can be sent in {seconds} s",
            RetryDetails(retry_after_seconds=seconds),
        )

    await session.merge(
        SignInCode(
            user_id=user.id,
            code_digest=code_digest,
            attempt_count=0,
            sent_at=now,
            expires_at=now + timedelta(minutes=CODE_LIFETIME_MINUTES),
        )
    )
    return user.id


def create_code_message(*, email: str, code: str, settings: Settings) -> EmailMessage:
    return create_message(
        recipient=email,
        subject=f"{code} is your Stowline code",
        text=(
            f"Enter this code to sign in to Stowline:\n\n{code}\n\n"
            f"It works once and expires in {CODE_LIFETIME_MINUTES} minutes. "
            "If you did not ask for it, you can ignore this message.\n"
        ),
        settings=settings,
    )


async def send_sign_in_code(
    session_factory: SessionFactory, *, email: str, settings: Settings
) -> None:
    """Commit before sending, so that a slow SMTP server holds no database connection or lock."""
    code = f"{secrets.randbelow(1_000_000):06d}"
    code_digest = calculate_digest(code, settings=settings)
    async with session_factory.begin() as session:
        user_id = await store_sign_in_code(session, email=email, code_digest=code_digest)
    message = create_code_message(email=email, code=code, settings=settings)
    try:
        await send_message(message, settings=settings)
    except UnavailableError:
        # Without the unsent code, RESEND_INTERVAL does not delay a retry.
        unsent_code = delete(SignInCode).filter_by(user_id=user_id, code_digest=code_digest)
        async with session_factory.begin() as session:
            await session.execute(unsent_code)
        raise


async def consume_sign_in_code(
    session: AsyncSession, *, email: str, code: str, settings: Settings
) -> User:
    user = await lock_account(session, email=email)
    stored_code = await session.get(SignInCode, user.id)
    if stored_code is None or stored_code.expires_at <= datetime.now(UTC):
        raise ApiError("code_expired", "The account has no live sign-in code")
    if stored_code.attempt_count >= MAXIMUM_ATTEMPTS_PER_CODE:
        raise ApiError("too_many_attempts", f"A code permits {MAXIMUM_ATTEMPTS_PER_CODE} attempts")

    if not hmac.compare_digest(stored_code.code_digest, calculate_digest(code, settings=settings)):
        stored_code.attempt_count += 1
        session.add(SignInFailure(user_id=user.id))
        details = WrongCodeDetails(
            remaining_attempt_count=MAXIMUM_ATTEMPTS_PER_CODE - stored_code.attempt_count
        )
        raise RecordedError("wrong_code", "code does not match", details)

    await session.delete(stored_code)
    return user
