"""The live-update socket.

The client sends `{token, venueId}`, then `{"type": "ping"}` as a heartbeat. The server sends
`{topic}`: "ready" once, "pong" for each ping, and a `Topic` whenever its data changes. A refusal
or a failure closes the socket with 4000 plus the HTTP status.
"""

import asyncio
from contextlib import suppress
from uuid import UUID

from fastapi import APIRouter, WebSocket, WebSocketDisconnect
from pydantic import ValidationError

from shiftbell.auth.tokens import TokenKind, decode_token
from shiftbell.core.context import Context
from shiftbell.core.database import open_transaction
from shiftbell.core.error_handlers import convert_to_api_error
from shiftbell.core.errors import InvalidInputError
from shiftbell.core.events import Topic
from shiftbell.core.schemas import ApiModel
from shiftbell.realtime.hub import Subscription
from shiftbell.venues.access import get_kiosk_venue, resolve_session_member
from shiftbell.venues.errors import NotAMemberError

router = APIRouter(tags=["realtime"])

HANDSHAKE_TIMEOUT_SECONDS = 10
CLOSE_CODE_OFFSET = 4000
# These topics may mean that a membership, a session or a kiosk was revoked.
ACCESS_TOPICS = {Topic.TEAM, Topic.KIOSK}


class Handshake(ApiModel):
    token: str
    venue_id: UUID


@router.websocket("/realtime")
async def stream_events(socket: WebSocket) -> None:
    await socket.accept()
    try:
        handshake = await receive_handshake(socket)
        # Subscribing before the check leaves no gap in which a revocation could be missed.
        with socket.app.state.event_hub.subscribe_to_venue(handshake.venue_id) as subscription:
            await check_access(socket, handshake)
            await socket.send_json({"topic": "ready"})
            async with asyncio.TaskGroup() as tasks:
                tasks.create_task(send_topics(socket, handshake, subscription))
                tasks.create_task(answer_pings(socket))
    except* WebSocketDisconnect:
        pass
    except* Exception as errors:
        error = convert_to_api_error(errors.exceptions[0])
        with suppress(WebSocketDisconnect):
            await socket.close(CLOSE_CODE_OFFSET + error.status_code, error.code)


async def receive_text(socket: WebSocket) -> str:
    """Return the next frame's text; a binary frame reads as empty."""
    message = await socket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    return message.get("text") or ""


async def receive_handshake(socket: WebSocket) -> Handshake:
    try:
        async with asyncio.timeout(HANDSHAKE_TIMEOUT_SECONDS):
            return Handshake.model_validate_json(await receive_text(socket))
    except (TimeoutError, ValidationError) as error:
        raise InvalidInputError from error


async def check_access(socket: WebSocket, handshake: Handshake) -> None:
    state = socket.app.state
    claims = decode_token(state.settings, handshake.token)
    async with open_transaction(state.engine) as session:
        context = Context(session=session, now=state.time_provider(), settings=state.settings)
        if claims.kind is TokenKind.KIOSK:
            if (await get_kiosk_venue(context, claims.record_id)).id != handshake.venue_id:
                raise NotAMemberError
            return
        venue_context = await resolve_session_member(
            context, auth_session_id=claims.record_id, venue_id=handshake.venue_id
        )
        if venue_context.access_error:
            raise venue_context.access_error


async def send_topics(socket: WebSocket, handshake: Handshake, subscription: Subscription) -> None:
    while True:
        topics = await subscription.take_topics()
        if topics & ACCESS_TOPICS:
            await check_access(socket, handshake)
        for topic in sorted(topics):
            await socket.send_json({"topic": topic})


async def answer_pings(socket: WebSocket) -> None:
    while True:
        await receive_text(socket)
        await socket.send_json({"topic": "pong"})
