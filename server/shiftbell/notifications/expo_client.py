"""The HTTP API of Expo's push service."""

from typing import Any, Literal, TypeVar

import httpx
from pydantic import BaseModel, TypeAdapter

from shiftbell.core.settings import Settings

MAX_MESSAGES_PER_REQUEST = 100
MAX_RECEIPTS_PER_REQUEST = 1000
REQUEST_TIMEOUT_SECONDS = 10

DEVICE_NOT_REGISTERED = "DeviceNotRegistered"
MESSAGE_RATE_EXCEEDED = "MessageRateExceeded"

DataT = TypeVar("DataT")


class ExpoUnavailableError(Exception):
    """A network error, 429 or 5xx: the same request may succeed later."""


class ExpoRejectedError(Exception):
    """Any other failed request: repeating it would not help."""


class ExpoBadRequestError(ExpoRejectedError):
    """A 400: nothing was sent, and a single message may be the cause."""


class ResultDetails(BaseModel):
    error: str | None = None


class PushResult(BaseModel):
    """A ticket or a receipt. Only an accepted ticket has an `id`."""

    status: Literal["ok", "error"]
    id: str | None = None
    details: ResultDetails | None = None

    @property
    def error_code(self) -> str | None:
        return self.details.error if self.details else None


TICKETS_ADAPTER = TypeAdapter(list[PushResult])
RECEIPTS_ADAPTER = TypeAdapter(dict[str, PushResult])


async def send_messages(settings: Settings, messages: list[dict[str, Any]]) -> list[PushResult]:
    """Return one ticket for each of `messages`, in the same order."""
    tickets = await post_request(settings, "send", messages, TICKETS_ADAPTER)
    if len(tickets) != len(messages):
        raise ExpoRejectedError(f"{len(tickets)} tickets for {len(messages)} messages")
    return tickets


async def fetch_receipts(settings: Settings, ticket_ids: list[str]) -> dict[str, PushResult]:
    """Return receipts by ticket id. One that is not ready is absent."""
    return await post_request(settings, "getReceipts", {"ids": ticket_ids}, RECEIPTS_ADAPTER)


async def post_request(
    settings: Settings, path: str, body: object, data_adapter: TypeAdapter[DataT]
) -> DataT:
    token = settings.expo_access_token
    headers = {"Authorization": f"Bearer {token}"} if token else {}
    url = f"{settings.expo_push_url.rstrip('/')}/{path}"
    try:
        async with httpx.AsyncClient(timeout=REQUEST_TIMEOUT_SECONDS) as client:
            response = await client.post(url, json=body, headers=headers)
    except httpx.RequestError as error:
        raise ExpoUnavailableError(type(error).__name__) from error

    if response.status_code == httpx.codes.TOO_MANY_REQUESTS or response.is_server_error:
        raise ExpoUnavailableError(f"status {response.status_code}")
    if response.status_code == httpx.codes.BAD_REQUEST:
        raise ExpoBadRequestError(f"status {response.status_code}")
    try:
        return data_adapter.validate_python(response.json()["data"])
    except (ValueError, KeyError, TypeError) as error:
        raise ExpoRejectedError(f"status {response.status_code} without valid data") from error
