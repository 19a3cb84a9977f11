"""Deletes sign-in records that can no longer have an effect."""

from datetime import timedelta

from sqlalchemy import delete, func
from sqlalchemy.ext.asyncio import AsyncSession

from stowline.auth.codes import FAILURE_WINDOW
from stowline.auth.models import RequestCounter, SignInCode, SignInFailure, SignOnCode, UserSession


async def delete_expired_sign_in_records(session: AsyncSession) -> None:
    now = func.now()
    for statement in (
        delete(SignInCode).where(SignInCode.expires_at < now),
        delete(SignOnCode).where(SignOnCode.expires_at < now),
        delete(UserSession).where(UserSession.expires_at < now),
        delete(SignInFailure).where(SignInFailure.created_at < now - FAILURE_WINDOW),
        delete(RequestCounter).where(RequestCounter.window_start < now - timedelta(minutes=1)),
    ):
        await session.execute(statement)
