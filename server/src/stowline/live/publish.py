"""Publishes live events. PostgreSQL delivers them if and when the transaction commits."""

from pydantic_core import to_json
from sqlalchemy import JSON, Text, bindparam, cast, func, select
from sqlalchemy.event import listen
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Session

from stowline.live.events import SiteEvent, UserEvent

CHANNEL = "stowline_live"
# A payload is a JSON array of events. It must be under 8,000 bytes, and an event is under 150.
EVENTS_PER_PAYLOAD = 40

PAYLOADS = func.json_array_elements_text(cast(bindparam("payloads", type_=Text), JSON))
NOTIFY_PAYLOADS = select(func.pg_notify(CHANNEL, PAYLOADS))


def publish_event(session: AsyncSession, event: SiteEvent | UserEvent) -> None:
    """Queue `event` on the session. All of a transaction's events go out in one statement."""
    session.info.setdefault(CHANNEL, []).append(event)


def send_queued_events(session: Session) -> None:
    if queued_events := session.info.pop(CHANNEL, None):
        events = list(dict.fromkeys(queued_events))
        payloads = [
            events[start : start + EVENTS_PER_PAYLOAD]
            for start in range(0, len(events), EVENTS_PER_PAYLOAD)
        ]
        session.execute(NOTIFY_PAYLOADS, {"payloads": to_json(payloads).decode()})


def discard_queued_events(session: Session) -> None:
    session.info.pop(CHANNEL, None)


listen(Session, "before_commit", send_queued_events)
listen(Session, "after_rollback", discard_queued_events)
