"""Periodic jobs. Every worker schedules them, and an advisory lock lets one run each at a time."""

import asyncio
from collections.abc import AsyncIterator, Awaitable, Callable, Sequence
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import UTC, timedelta
from functools import partial

from apscheduler.schedulers.asyncio import AsyncIOScheduler
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from stowline.auth.cleanup import delete_expired_sign_in_records
from stowline.database import SessionFactory
from stowline.imports.uploads import delete_abandoned_uploads
from stowline.media.service import delete_unattached_media
from stowline.settings import Settings
from stowline.supplier_mail.outbox import deliver_supplier_messages


@dataclass(frozen=True)
class Job:
    name: str
    interval: timedelta
    run: Callable[[AsyncSession], Awaitable[object]]


def list_jobs(settings: Settings) -> list[Job]:
    return [
        Job(
            "delete-expired-sign-in-records", timedelta(minutes=15), delete_expired_sign_in_records
        ),
        Job(
            "delete-unattached-media",
            timedelta(hours=1),
            partial(delete_unattached_media, media_directory=settings.media_directory),
        ),
        Job(
            "delete-abandoned-import-uploads",
            timedelta(hours=1),
            partial(delete_abandoned_uploads, media_directory=settings.media_directory),
        ),
        Job(
            "deliver-supplier-messages",
            timedelta(seconds=5),
            partial(deliver_supplier_messages, settings=settings),
        ),
    ]


async def run_job(job: Job, session_factory: SessionFactory) -> None:
    async with session_factory.begin() as session:
        if await session.scalar(select(func.pg_try_advisory_xact_lock(func.hashtext(job.name)))):
            await job.run(session)


@asynccontextmanager
async def schedule_jobs(
    jobs: Sequence[Job], session_factory: SessionFactory
) -> AsyncIterator[None]:
    """On exit, wait for the running jobs. A cancelled delivery would send its messages again."""
    locks = {job: asyncio.Lock() for job in jobs}

    async def run_with_lock(job: Job) -> None:
        async with locks[job]:
            await run_job(job, session_factory)

    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    for job in jobs:
        seconds = job.interval.total_seconds()
        scheduler.add_job(run_with_lock, "interval", seconds=seconds, args=[job], name=job.name)
    scheduler.start()
    try:
        yield
    finally:
        # AsyncIOScheduler.shutdown cancels running jobs, even with wait=True.
        scheduler.pause()
        for lock in locks.values():
            await lock.acquire()
        scheduler.shutdown()
