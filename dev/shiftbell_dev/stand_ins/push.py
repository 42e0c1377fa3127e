"""A stand-in for Expo's push service, with its documented limits and reply formats."""

import json
import re
import time
from collections import deque
from collections.abc import Callable
from dataclasses import dataclass, field
from typing import Annotated, Any
from uuid import uuid4

from fastapi import Body, FastAPI
from fastapi.responses import JSONResponse

MAX_MESSAGES_PER_REQUEST = 100
MAX_MESSAGES_PER_SECOND = 600
MAX_MESSAGE_BYTES = 4096
MAX_RECEIPT_IDS = 1000
TOKEN_PATTERN = re.compile(r"Expo(nent)?PushToken\[.+\]")

JsonObject = dict[str, Any]


def build_error(error_code: str) -> JsonObject:
    return {"status": "error", "message": error_code, "details": {"error": error_code}}


def refuse_request(status_code: int, error_code: str) -> JSONResponse:
    return JSONResponse({"errors": [{"code": error_code, "message": error_code}]}, status_code)


@dataclass
class PushStandIn:
    """Accepts pushes into `messages`. The `*_errors_by_token` fields inject Expo error codes."""

    on_message: Callable[[JsonObject], None] | None = None
    messages: list[JsonObject] = field(default_factory=list)
    receipts_by_id: dict[str, JsonObject] = field(default_factory=dict)
    ticket_errors_by_token: dict[str, str] = field(default_factory=dict)
    receipt_errors_by_token: dict[str, str] = field(default_factory=dict)
    # A request that holds one of these tokens fails as a whole.
    rejected_tokens: set[str] = field(default_factory=set)
    # When set, every request fails with this HTTP status.
    failure_status_code: int | None = None
    arrival_times: deque[float] = field(default_factory=deque)

    def create_app(self) -> FastAPI:
        app = FastAPI(openapi_url=None)
        app.post("/send")(self.send_messages)
        app.post("/getReceipts")(self.get_receipts)
        return app

    async def send_messages(self, messages: Annotated[list[JsonObject], Body()]) -> JSONResponse:
        if self.failure_status_code:
            return refuse_request(self.failure_status_code, "INJECTED_FAILURE")
        if len(messages) > MAX_MESSAGES_PER_REQUEST:
            return refuse_request(400, "PUSH_TOO_MANY_NOTIFICATIONS")
        if any(message.get("to") in self.rejected_tokens for message in messages):
            return refuse_request(400, "PUSH_TOO_MANY_EXPERIENCE_IDS")
        if not self.reserve_capacity(len(messages)):
            return refuse_request(429, "TOO_MANY_REQUESTS")
        return JSONResponse({"data": [self.create_ticket(message) for message in messages]})

    async def get_receipts(self, ids: Annotated[list[str], Body(embed=True)]) -> JSONResponse:
        if self.failure_status_code:
            return refuse_request(self.failure_status_code, "INJECTED_FAILURE")
        if len(ids) > MAX_RECEIPT_IDS:
            return refuse_request(400, "PUSH_TOO_MANY_RECEIPTS")
        known_ids = self.receipts_by_id.keys() & ids
        return JSONResponse({"data": {key: self.receipts_by_id[key] for key in known_ids}})

    def reserve_capacity(self, message_count: int) -> bool:
        now = time.monotonic()
        while self.arrival_times and self.arrival_times[0] <= now - 1:
            self.arrival_times.popleft()
        if len(self.arrival_times) + message_count > MAX_MESSAGES_PER_SECOND:
            return False
        self.arrival_times.extend([now] * message_count)
        return True

    def create_ticket(self, message: JsonObject) -> JsonObject:
        token = str(message.get("to"))
        if not TOKEN_PATTERN.fullmatch(token):
            return build_error("DeviceNotRegistered")
        if len(json.dumps(message, ensure_ascii=False).encode()) > MAX_MESSAGE_BYTES:
            return build_error("MessageTooBig")
        if token in self.ticket_errors_by_token:
            return build_error(self.ticket_errors_by_token[token])

        ticket_id = str(uuid4())
        error_code = self.receipt_errors_by_token.get(token)
        self.receipts_by_id[ticket_id] = build_error(error_code) if error_code else {"status": "ok"}
        self.messages.append(message)
        if self.on_message:
            self.on_message(message)
        return {"status": "ok", "id": ticket_id}
