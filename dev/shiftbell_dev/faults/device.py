"""A simulated phone: it retries each write until it is answered, and keeps a socket open."""

import asyncio
from collections import Counter
from contextlib import suppress
from dataclasses import dataclass, field
from http import HTTPStatus
from typing import Any
from uuid import uuid4

from aiohttp import ClientError, ClientSession, WSMsgType

from benchmarks.datasets import Dataset
from shiftbell.core.time_provider import get_system_time

MAX_ATTEMPT_COUNT = 60
RETRY_DELAY_SECONDS = 1
WRITE_INTERVAL_SECONDS = 6
# Every fifth device sends each queued write twice at once, as after a lost reply.
DUPLICATING_DEVICE_INTERVAL = 5


@dataclass
class Device:
    client: ClientSession
    dataset: Dataset
    member_index: int
    acknowledged_ids: set[str] = field(default_factory=set)
    # The number of replies by HTTP status; None counts connection errors and timeouts.
    reply_counts: Counter[int | None] = field(default_factory=Counter)
    # The topics received since the current socket opened.
    socket_topics: set[str] = field(default_factory=set)

    async def send_request(self, method: str, path: str, body: dict[str, Any]) -> bool:
        """Return whether the server accepted the request."""
        headers = self.dataset.build_headers(self.member_index)
        for _ in range(MAX_ATTEMPT_COUNT):
            sent_at = {"sentAt": get_system_time().isoformat()} if "deviceAt" in body else {}
            try:
                async with self.client.request(
                    method, path, json=body | sent_at, headers=headers
                ) as response:
                    self.reply_counts[response.status] += 1
                    if response.status < HTTPStatus.INTERNAL_SERVER_ERROR:
                        return response.ok
            except (ClientError, TimeoutError):
                self.reply_counts[None] += 1
            await asyncio.sleep(RETRY_DELAY_SECONDS)
        raise TimeoutError(f"{method} {path} failed {MAX_ATTEMPT_COUNT} times")

    async def send_queued_write(self, path: str, **fields: object) -> None:
        write_id = str(uuid4())
        body = {"id": write_id, "deviceAt": get_system_time().isoformat(), **fields}
        copy_count = 1 if self.member_index % DUPLICATING_DEVICE_INTERVAL else 2
        requests = [self.send_request("POST", path, body) for _ in range(copy_count)]
        if any(await asyncio.gather(*requests)):
            self.acknowledged_ids.add(write_id)

    async def register_push_token(self) -> None:
        token = f"ExponentPushToken[device-{self.member_index}]"
        await self.send_request("PUT", "/me/push-token", {"token": token})

    async def work_shift(self) -> None:
        """After the clock-in: a break and a clock-out, with a waste entry before each punch."""
        item_ids = self.dataset.item_ids
        item_id = item_ids[self.member_index % len(item_ids)]
        await asyncio.sleep(WRITE_INTERVAL_SECONDS * self.member_index / len(self.dataset.tokens))
        for punch_type in ("break_start", "break_end", "out"):
            await self.send_queued_write(
                "/movements", itemId=item_id, kind="waste", qty=0.125, reason="spoiled"
            )
            await asyncio.sleep(WRITE_INTERVAL_SECONDS)
            await self.send_queued_write("/punches", type=punch_type)
            await asyncio.sleep(WRITE_INTERVAL_SECONDS)

    async def maintain_socket(self) -> None:
        token = self.dataset.tokens[self.member_index]
        for _ in range(MAX_ATTEMPT_COUNT):
            with suppress(ClientError, TimeoutError):
                async with self.client.ws_connect("/realtime") as socket:
                    await socket.send_json({"token": token, "venueId": str(self.dataset.venue_id)})
                    async for message in socket:
                        if message.type is WSMsgType.TEXT:
                            self.socket_topics.add(message.json()["topic"])
            self.socket_topics.clear()
            await asyncio.sleep(RETRY_DELAY_SECONDS)
