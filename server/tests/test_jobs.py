import asyncio
from datetime import timedelta

from sqlalchemy import select

from stowline.jobs import Job, run_job, schedule_jobs


async def test_job_is_skipped_while_another_worker_runs_it(app):
    has_started, may_finish = asyncio.Event(), asyncio.Event()
    sessions = []

    async def record_run(session):
        sessions.append(session)
        has_started.set()
        await may_finish.wait()

    job = Job("test-job", timedelta(hours=1), record_run)
    first_run = asyncio.create_task(run_job(job, app.state.session_factory))
    await has_started.wait()

    await run_job(job, app.state.session_factory)

    may_finish.set()
    await first_run
    assert len(sessions) == 1


async def test_running_job_finishes_before_the_scheduler_stops(app):
    has_started, has_finished = asyncio.Event(), asyncio.Event()

    async def run_query(session):
        has_started.set()
        await session.execute(select(1))
        has_finished.set()

    job = Job("test-job", timedelta(milliseconds=10), run_query)
    async with schedule_jobs([job], app.state.session_factory):
        await has_started.wait()

    assert has_finished.is_set()
