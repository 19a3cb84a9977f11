"""One worker's `LISTEN` connection, and the delivery of its events to that worker's sockets."""

import asyncio
import logging
from collections import defaultdict
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from uuid import UUID

import psycopg
from pydantic import JsonValue, TypeAdapter, ValidationError

from stowline.database import CONNECT_TIMEOUT_SECONDS, get_driver_url
from stowline.live.events import LiveEvent, SiteEvent, UserEvent
from stowline.live.publish import CHANNEL

logger = logging.getLogger(__name__)

RECONNECT_DELAY_SECONDS = 1
LISTENER_CHECK_INTERVAL_SECONDS = 10
MAXIMUM_BACKLOG_SIZE = 1_000
PAYLOAD_ADAPTER = TypeAdapter(list[JsonValue])


def parse_events(payload: str) -> Iterator[SiteEvent | UserEvent]:
    """Validate each event on its own: during an upgrade, a newer worker may publish new types."""
    try:
        items = PAYLOAD_ADAPTER.validate_json(payload)
    except ValidationError:
        logger.warning("Ignored a payload that is not a JSON array: %s", payload)
        return
    for item in items:
        try:
            event = LiveEvent.model_validate(item).root
        except ValidationError:
            logger.warning("Ignored an unknown or invalid live event: %s", item)
            continue
        if isinstance(event, SiteEvent | UserEvent):
            yield event


@dataclass(eq=False)
class Subscription:
    site_id: UUID
    # None means that events were lost, so the client must reconnect and fetch again.
    events: asyncio.Queue[SiteEvent | UserEvent | None] = field(default_factory=asyncio.Queue)

    def deliver_event(self, event: SiteEvent | UserEvent) -> None:
        backlog_size = self.events.qsize()
        if backlog_size < MAXIMUM_BACKLOG_SIZE:
            self.events.put_nowait(event)
        elif backlog_size == MAXIMUM_BACKLOG_SIZE:
            self.events.put_nowait(None)


class LiveHub:
    def __init__(self, database_url: str) -> None:
        url = get_driver_url(database_url).set(drivername="postgresql")
        self._connection_string = url.render_as_string(hide_password=False)
        # Each subscription is listed under its site's identifier and under its user's.
        self._subscriptions: dict[UUID, set[Subscription]] = defaultdict(set)
        self.is_listening = asyncio.Event()

    @contextmanager
    def subscribe(self, *, site_id: UUID, user_id: UUID) -> Iterator[Subscription]:
        subscription = Subscription(site_id=site_id)
        if not self.is_listening.is_set():
            subscription.events.put_nowait(None)
        self._subscriptions[site_id].add(subscription)
        self._subscriptions[user_id].add(subscription)
        try:
            yield subscription
        finally:
            self._subscriptions[site_id].discard(subscription)
            self._subscriptions[user_id].discard(subscription)

    async def listen_forever(self) -> None:
        while True:
            try:
                await self._listen_until_disconnected()
            except psycopg.Error as error:
                logger.warning("The LISTEN connection failed: %s", error)
            self.is_listening.clear()
            for subscription in set().union(*self._subscriptions.values()):
                subscription.events.put_nowait(None)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _listen_until_disconnected(self) -> None:
        async with await psycopg.AsyncConnection.connect(
            self._connection_string,
            autocommit=True,
            connect_timeout=CONNECT_TIMEOUT_SECONDS,
            tcp_user_timeout=LISTENER_CHECK_INTERVAL_SECONDS * 1000,
        ) as connection:
            while True:
                # Repeating LISTEN changes nothing, and detects a connection that died silently.
                await connection.execute(f"LISTEN {CHANNEL}")
                self.is_listening.set()
                async for notify in connection.notifies(timeout=LISTENER_CHECK_INTERVAL_SECONDS):
                    self._dispatch_payload(notify.payload)

    def _dispatch_payload(self, payload: str) -> None:
        for event in parse_events(payload):
            audience_id = event.site_id if isinstance(event, SiteEvent) else event.user_id
            for subscription in self._subscriptions.get(audience_id, ()):
                subscription.deliver_event(event)
