"""Runs the workload once for all tests of this directory. FAULT_SEED changes its choices."""

import asyncio
import os
from contextlib import AsyncExitStack
from dataclasses import dataclass
from random import Random

import httpx2
import pytest
from sqlalchemy import text

from stowline.users.models import Role
from tests.factories.warehouse import create_warehouse
from tests.faults.clients import Device, Ledger, SharedSite
from tests.faults.deployment import Deployment, run_deployment

SEED = int(os.environ.get("FAULT_SEED", "1"))
DEVICE_COUNT = 50
OPERATIONS_PER_DEVICE = 100
STORAGE_UNIT_COUNT = 150
OPERATIONS_BETWEEN_OUTAGES = 400
CLIENT_CUT_PROBABILITY = 0.01
DATABASE_CUT_PROBABILITY = 0.001
RUN_TIMEOUT_SECONDS = 1200
PROGRESS_POLL_SECONDS = 0.1


@dataclass
class FaultRun:
    site: SharedSite
    ledger: Ledger
    deployment: Deployment


async def create_shared_site(app):
    warehouse = await create_warehouse(app)
    administrator = await warehouse.create_user(role=Role.ADMIN, site_ids=[])
    pairs = [
        (await warehouse.create_product(), await warehouse.create_unit())
        for _ in range(STORAGE_UNIT_COUNT)
    ]
    return SharedSite(warehouse, administrator.token, pairs)


async def create_device(run, *, stack, random):
    user = await run.site.warehouse.create_user()
    client = httpx2.AsyncClient(
        base_url=f"http://127.0.0.1:{run.deployment.client_proxy.port}",
        headers={"Authorization": f"Bearer {user.token}"},
        timeout=15,
        trust_env=False,
    )
    return Device(run.site, run.ledger, await stack.enter_async_context(client), random)


async def inject_faults(run):
    """Cut single connections throughout, and cause a full outage at regular steps."""
    deployment = run.deployment
    deployment.client_proxy.cut_probability = CLIENT_CUT_PROBABILITY
    step = OPERATIONS_BETWEEN_OUTAGES
    for index, threshold in enumerate(range(step, DEVICE_COUNT * OPERATIONS_PER_DEVICE, step)):
        deployment.database_proxy.cut_probability = DATABASE_CUT_PROBABILITY
        while run.ledger.operation_count < threshold:  # noqa: ASYNC110  50 devices advance it.
            await asyncio.sleep(PROGRESS_POLL_SECONDS)
        # The server refuses to start if its check of the schema is cut.
        deployment.database_proxy.cut_probability = 0
        if index % 2 == 0:
            await deployment.server.kill()
            await deployment.server.start()
        else:
            deployment.database_proxy.drop_connections()
    deployment.client_proxy.cut_probability = 0


@pytest.fixture(scope="session")
async def fault_run(app, settings, tmp_path_factory):
    log_path = tmp_path_factory.mktemp("faults") / "server.log"
    print(f"\nServer log: {log_path}")
    site = await create_shared_site(app)
    async with run_deployment(settings, random=Random(SEED), log_path=log_path) as deployment:
        run = FaultRun(site, Ledger(), deployment)
        async with AsyncExitStack() as stack, asyncio.timeout(RUN_TIMEOUT_SECONDS):
            devices = [
                await create_device(run, stack=stack, random=Random(f"{SEED}-{index}"))
                for index in range(DEVICE_COUNT)
            ]
            await asyncio.gather(
                inject_faults(run),
                *(device.run_operations(OPERATIONS_PER_DEVICE) for device in devices),
            )
        print(
            f"Seed {SEED}: {run.ledger.operation_count} operations,"
            f" answers {dict(run.ledger.status_counts)},"
            f" client cuts {deployment.client_proxy.cut_counts},"
            f" database cuts {deployment.database_proxy.cut_counts}"
        )
        yield run


@pytest.fixture
def query_site(fault_run, begin_transaction):
    async def fetch_rows(sql):
        async with begin_transaction() as session:
            result = await session.execute(text(sql), {"site_id": fault_run.site.warehouse.site.id})
        return [tuple(row) for row in result]

    return fetch_rows
