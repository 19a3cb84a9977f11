"""Publishes live events. PostgreSQL delivers them if and when the transaction commits."""

from sqlalchemy import ARRAY, Text, bindparam, func, select
from sqlalchemy.event import listen
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Session

from stowline.live.events import SiteEvent, UserEvent

CHANNEL = "stowline_live"

NOTIFY_PAYLOADS = select(
    func.pg_notify(CHANNEL, func.unnest(bindparam("payloads", type_=ARRAY(Text))))
)


def publish_event(session: AsyncSession, event: SiteEvent | UserEvent) -> None:
    """Queue `event` on the session. All of a transaction's events go out in one statement."""
    session.info.setdefault(CHANNEL, []).append(event.model_dump_json())


def send_queued_events(session: Session) -> None:
    if payloads := session.info.pop(CHANNEL, None):
        session.execute(NOTIFY_PAYLOADS, {"payloads": payloads})


def discard_queued_events(session: Session) -> None:
    session.info.pop(CHANNEL, None)


listen(Session, "before_commit", send_queued_events)
listen(Session, "after_rollback", discard_queued_events)
