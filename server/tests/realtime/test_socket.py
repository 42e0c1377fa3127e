import asyncio
import json
import socket
from contextlib import asynccontextmanager
from uuid import UUID, uuid4

import pytest
import uvicorn
from sqlalchemy import text
from websockets import ConnectionClosed
from websockets.asyncio.client import connect

from shiftbell.core.errors import NotFoundError
from shiftbell.core.events import Topic, publish_event
from shiftbell.venues.models import Member
from shiftbell.venues.pins import MAX_PIN_FAILURES

RECEIVE_TIMEOUT_SECONDS = 30


@pytest.fixture(scope="module")
async def socket_url(shared_app):
    with socket.create_server(("127.0.0.1", 0)) as listener:
        server = uvicorn.Server(uvicorn.Config(shared_app, lifespan="off", log_config=None))
        task = asyncio.create_task(server.serve([listener]))
        yield f"ws://127.0.0.1:{listener.getsockname()[1]}/realtime"
        server.should_exit = True
        await task


@asynccontextmanager
async def open_socket(socket_url, token, venue_id):
    async with connect(socket_url, proxy=None) as connection:
        await connection.send(json.dumps({"token": token, "venueId": venue_id}))
        yield connection


@pytest.fixture
async def staff_socket(socket_url, venue):
    async with open_socket(socket_url, venue.staff.token, venue.id) as connection:
        assert await receive_message(connection) == {"topic": "ready"}
        yield connection


@pytest.fixture
def publish_topic(open_context):
    async def commit_event(venue, topic):
        async with open_context() as context:
            publish_event(context.session, UUID(venue.id), topic)

    return commit_event


async def receive_message(connection):
    return json.loads(await asyncio.wait_for(connection.recv(), RECEIVE_TIMEOUT_SECONDS))


async def receive_close_code(connection):
    with pytest.raises(ConnectionClosed) as closure:
        await receive_message(connection)
    return closure.value.rcvd.code


async def test_committed_event_reaches_the_socket(staff_socket, venue, publish_topic):
    await publish_topic(venue, Topic.ROSTER)

    assert await receive_message(staff_socket) == {"topic": "roster"}


async def test_punch_publishes_the_clock_and_timesheet_topics(staff_socket, venue):
    body = {"id": str(uuid4()), "type": "in", "deviceAt": "2027-01-12T09:00:00Z"}

    await venue.supervisor.post("/punches", json=body)

    messages = [await receive_message(staff_socket) for _ in range(2)]
    assert {message["topic"] for message in messages} == {"time_clock", "timesheets"}


async def test_pin_lockout_publishes_the_team_topic(staff_socket, venue, publish_topic):
    cook = await venue.add_member(pin="1234")
    kiosk = await venue.add_kiosk(member_id=cook.member_id, pin="0000")

    for _ in range(MAX_PIN_FAILURES):
        await kiosk.post("/kiosk/pin-check")
    await publish_topic(venue, Topic.WASTE)

    assert await receive_message(staff_socket) == {"topic": "team"}


async def test_event_of_another_venue_is_not_sent(staff_socket, venue, other_venue, publish_topic):
    await publish_topic(other_venue, Topic.POSTS)
    await publish_topic(venue, Topic.ROSTER)

    assert await receive_message(staff_socket) == {"topic": "roster"}


async def test_rolled_back_event_is_not_sent(staff_socket, venue, open_context, publish_topic):
    async def publish_and_fail():
        async with open_context() as context:
            publish_event(context.session, UUID(venue.id), Topic.POSTS)
            raise NotFoundError

    with pytest.raises(NotFoundError):
        await publish_and_fail()
    await publish_topic(venue, Topic.ROSTER)

    assert await receive_message(staff_socket) == {"topic": "roster"}


async def test_ping_gets_pong(staff_socket):
    await staff_socket.send('{"type": "ping"}')

    assert await receive_message(staff_socket) == {"topic": "pong"}


async def test_invalid_token_closes_with_4401(socket_url, venue):
    async with open_socket(socket_url, "invalid", venue.id) as connection:
        assert await receive_close_code(connection) == 4401


async def test_non_member_closes_with_4403(socket_url, venue, other_venue):
    async with open_socket(socket_url, other_venue.owner.token, venue.id) as connection:
        assert await receive_close_code(connection) == 4403


async def test_malformed_handshake_closes_with_4422(socket_url, venue):
    async with open_socket(socket_url, venue.staff.token, "not-a-uuid") as connection:
        assert await receive_close_code(connection) == 4422


async def test_deactivation_closes_an_open_socket(staff_socket, venue, publish_topic):
    await venue.update_record(Member, venue.staff.member_id, active=False)
    await publish_topic(venue, Topic.TEAM)

    assert await receive_close_code(staff_socket) == 4403


async def test_listener_reconnect_makes_clients_refetch_every_topic(staff_socket, open_context):
    async with open_context() as context:
        await context.session.execute(
            text(
                "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
                "WHERE datname = current_database() AND application_name = 'shiftbell_listener'"
            )
        )

    topics = {(await receive_message(staff_socket))["topic"] for _ in Topic}

    assert topics == set(Topic)


async def test_database_outage_closes_a_new_socket(socket_url, venue, disconnect_database):
    disconnect_database()

    async with open_socket(socket_url, venue.staff.token, venue.id) as connection:
        assert await receive_close_code(connection) == 4503


async def test_kiosk_cannot_subscribe_to_another_venue(socket_url, venue, other_venue):
    kiosk = await venue.add_kiosk()

    async with open_socket(socket_url, kiosk.token, other_venue.id) as connection:
        assert await receive_close_code(connection) == 4403
