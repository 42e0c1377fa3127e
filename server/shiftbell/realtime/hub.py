"""Delivers PostgreSQL notifications to this process's sockets."""

import asyncio
import logging
from collections import defaultdict
from collections.abc import AsyncIterator, Iterable, Iterator
from contextlib import asynccontextmanager, contextmanager, suppress
from uuid import UUID

import asyncpg

from shiftbell.core.events import EVENT_CHANNEL, Topic, VenueEvent

logger = logging.getLogger(__name__)

RECONNECT_DELAY_SECONDS = 1
HEALTH_CHECK_INTERVAL_SECONDS = 2
CONNECTION_TIMEOUT_SECONDS = 10
CONNECTION_ERRORS = (
    OSError,
    asyncpg.PostgresError,
    asyncpg.InterfaceError,
    # Raised by a query between the server's FATAL message and the closure of the socket.
    asyncpg.InternalClientError,
)


class Subscription:
    """The topics that one socket has yet to send. A set, so a slow socket uses bounded memory."""

    def __init__(self) -> None:
        self._topics: set[Topic] = set()
        self._has_topics = asyncio.Event()

    def add_topics(self, topics: Iterable[Topic]) -> None:
        self._topics.update(topics)
        self._has_topics.set()

    async def take_topics(self) -> set[Topic]:
        await self._has_topics.wait()
        self._has_topics.clear()
        topics, self._topics = self._topics, set()
        return topics


class EventHub:
    def __init__(self, database_url: str) -> None:
        self._database_url = database_url
        self._subscriptions_by_venue_id: dict[UUID, set[Subscription]] = defaultdict(set)

    @contextmanager
    def subscribe_to_venue(self, venue_id: UUID) -> Iterator[Subscription]:
        subscription = Subscription()
        subscriptions = self._subscriptions_by_venue_id[venue_id]
        subscriptions.add(subscription)
        try:
            yield subscription
        finally:
            subscriptions.remove(subscription)
            if not subscriptions:
                del self._subscriptions_by_venue_id[venue_id]

    @asynccontextmanager
    async def run_listener(self) -> AsyncIterator[None]:
        task = asyncio.create_task(self._listen_with_reconnect())
        try:
            yield
        finally:
            task.cancel()
            with suppress(asyncio.CancelledError):
                await task

    async def _listen_with_reconnect(self) -> None:
        while True:
            try:
                await self._listen_until_disconnected()
            except CONNECTION_ERRORS as error:
                logger.warning("Event listener disconnected: %s", type(error).__name__)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _listen_until_disconnected(self) -> None:
        connection = await asyncpg.connect(
            self._database_url,
            timeout=CONNECTION_TIMEOUT_SECONDS,
            command_timeout=CONNECTION_TIMEOUT_SECONDS,
            server_settings={"application_name": "shiftbell_listener"},
        )
        try:
            await connection.add_listener(EVENT_CHANNEL, self._dispatch_notification)
            # Events published while no connection was listening are lost: refetch everything.
            for venue_id in self._subscriptions_by_venue_id:
                self._dispatch_event(VenueEvent(venue_id=venue_id, topics=set(Topic)))
            while True:
                await asyncio.sleep(HEALTH_CHECK_INTERVAL_SECONDS)
                await connection.execute("SELECT 1")
        finally:
            connection.terminate()

    def _dispatch_notification(
        self, connection: object, process_id: int, channel: str, payload: object
    ) -> None:
        self._dispatch_event(VenueEvent.model_validate_json(str(payload)))

    def _dispatch_event(self, event: VenueEvent) -> None:
        for subscription in self._subscriptions_by_venue_id.get(event.venue_id, ()):
            subscription.add_topics(event.topics)
