from datetime import UTC, datetime

import pytest
from sqlalchemy import DateTime, literal, select, text

from stowline.json_queries import select_json_text
from stowline.schemas import ApiModel


class Event(ApiModel):
    occurred_at: datetime


def select_event_json(timestamp):
    column = literal(timestamp, DateTime(timezone=True)).label("occurred_at")
    return select_json_text(Event, select(column))


@pytest.mark.parametrize("microsecond", [0, 1, 120_000])
async def test_timestamp_is_written_as_pydantic_writes_it(begin_transaction, microsecond):
    timestamp = datetime(2026, 3, 2, 9, 30, 0, microsecond, tzinfo=UTC)

    async with begin_transaction() as session:
        event_json = await session.scalar(select_event_json(timestamp))

    assert event_json == Event(occurred_at=timestamp).model_dump_json()


async def test_timestamp_ignores_the_time_zone_of_the_connection(begin_transaction):
    timestamp = datetime(2026, 3, 2, 9, 30, tzinfo=UTC)

    async with begin_transaction() as session:
        await session.execute(text("SET LOCAL timezone = 'Asia/Tokyo'"))
        event_json = await session.scalar(select_event_json(timestamp))

    assert Event.model_validate_json(event_json).occurred_at == timestamp
