"""Limits the unauthenticated sign-in requests of each IP address."""

from datetime import UTC, datetime

from fastapi import Request
from sqlalchemy.dialects.postgresql import insert

from stowline.auth.models import RequestCounter
from stowline.database import get_session_factory
from stowline.errors import RateLimitError, RetryDetails
from stowline.settings import AppSettings


async def limit_sign_in_rate(request: Request, settings: AppSettings) -> None:
    now = datetime.now(UTC)
    statement = (
        insert(RequestCounter)
        .values(
            address=request.client.host if request.client else "",
            window_start=now.replace(second=0, microsecond=0),
            request_count=1,
        )
        .on_conflict_do_update(
            index_elements=[RequestCounter.address, RequestCounter.window_start],
            set_={"request_count": RequestCounter.request_count + 1},
        )
        .returning(RequestCounter.request_count)
    )
    # A transaction of its own, so that a request that fails is counted too.
    async with get_session_factory(request).begin() as session:
        request_count = (await session.execute(statement)).scalar_one()
    if request_count > settings.sign_in_requests_per_minute:
        raise RateLimitError(
            "rate_limited",
            f"An address may make {settings.sign_in_requests_per_minute} sign-in requests a minute",
            RetryDetails(retry_after_seconds=60 - now.second),
        )
