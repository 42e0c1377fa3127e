import asyncio
from uuid import uuid4

import asyncpg

from shiftbell.core.events import Topic
from shiftbell.realtime import hub

RECONNECT_TIMEOUT_SECONDS = 10


async def test_listener_reconnects_after_a_protocol_state_error(settings, monkeypatch):
    """asyncpg raises it for a query between the server's FATAL message and the socket's closure."""
    errors = [asyncpg.InternalClientError("cannot switch to state 15")]
    add_listener = asyncpg.Connection.add_listener

    async def fail_first_call(*arguments):
        if errors:
            raise errors.pop()
        await add_listener(*arguments)

    monkeypatch.setattr(asyncpg.Connection, "add_listener", fail_first_call)
    monkeypatch.setattr(hub, "RECONNECT_DELAY_SECONDS", 0)
    event_hub = hub.EventHub(settings.database_url)

    with event_hub.subscribe_to_venue(uuid4()) as subscription:
        async with event_hub.run_listener():
            topics = await asyncio.wait_for(subscription.take_topics(), RECONNECT_TIMEOUT_SECONDS)

    assert topics == set(Topic)
