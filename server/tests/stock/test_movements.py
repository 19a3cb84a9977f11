import asyncio
from datetime import UTC, datetime
from itertools import permutations

import pytest
from sqlalchemy import func, select

from stowline.catalog.models import StorageUnit
from stowline.stock.models import StockMovement, StockMovementKind
from stowline.stock.movements import NewMovement, record_stock_movements
from tests.fixtures.database import wait_until_blocked

COUNT = StockMovementKind.COUNT
RECEIPT = StockMovementKind.RECEIPT
REVERSAL = StockMovementKind.REVERSAL


async def record_movement(session, unit, kind, quantity, hour):
    movement = NewMovement(
        storage_unit_id=unit.id,
        kind=kind,
        quantity=quantity,
        occurred_at=datetime(2026, 3, 2, hour, tzinfo=UTC),
        created_by=None,
    )
    await record_stock_movements(session, site_id=unit.site_id, movements=[movement])


@pytest.fixture
def record_movements(warehouse, unit):
    """Record each (kind, quantity, hour) in a transaction of its own, and return `on_hand`."""

    async def record(*movements):
        for movement in movements:
            async with warehouse.begin_transaction() as session:
                await record_movement(session, unit, *movement)
        async with warehouse.begin_transaction() as session:
            return (await session.get_one(StorageUnit, unit.id)).on_hand

    return record


async def test_late_count_keeps_a_receipt_made_after_it(record_movements):
    assert await record_movements((RECEIPT, 20, 10), (COUNT, 5, 9)) == 25


async def test_late_receipt_is_not_added_to_a_count_made_after_it(record_movements):
    assert await record_movements((COUNT, 25, 10), (RECEIPT, 20, 9)) == 25


async def test_late_count_does_not_replace_a_newer_count(record_movements):
    assert await record_movements((COUNT, 7, 10), (COUNT, 30, 9)) == 7


async def test_reversal_leaves_a_count_made_after_its_receipt(record_movements):
    assert await record_movements((RECEIPT, 20, 9), (COUNT, 3, 10), (REVERSAL, -20, 9)) == 3


@pytest.mark.parametrize(
    "movements", list(permutations([(RECEIPT, 20, 8), (COUNT, 15, 9), (RECEIPT, 4, 10)]))
)
async def test_level_is_independent_of_the_order_of_arrival(record_movements, movements):
    assert await record_movements(*movements) == 19


async def test_on_hand_equals_the_sum_of_applied_changes(record_movements, unit, begin_transaction):
    on_hand = await record_movements((RECEIPT, 20, 10), (COUNT, 5, 9), (RECEIPT, 8, 7))

    async with begin_transaction() as session:
        total = select(func.sum(StockMovement.applied_change))
        assert await session.scalar(total.filter_by(storage_unit_id=unit.id)) == on_hand


async def test_movement_that_waited_for_the_lock_adds_to_the_new_level(
    record_movements, unit, begin_transaction
):
    async with begin_transaction() as session:
        await record_movement(session, unit, RECEIPT, 5, 9)
        waiting_movement = asyncio.create_task(record_movements((RECEIPT, 7, 10)))
        await wait_until_blocked(session)

    assert await waiting_movement == 12
