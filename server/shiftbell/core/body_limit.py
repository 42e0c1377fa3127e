from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from shiftbell.core.errors import TooLargeError

MEGABYTE = 1024 * 1024
JSON_LIMIT_MEGABYTES = 1
UPLOAD_LIMIT_MEGABYTES = 15
MULTIPART_OVERHEAD_BYTES = 16 * 1024


class BodyLimitMiddleware:
    """Refuses a request as soon as its declared or received body size exceeds the limit."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        headers = Headers(scope=scope)
        is_upload = headers.get("content-type", "").startswith("multipart/form-data")
        limit_megabytes = UPLOAD_LIMIT_MEGABYTES if is_upload else JSON_LIMIT_MEGABYTES
        limit_bytes = limit_megabytes * MEGABYTE + (MULTIPART_OVERHEAD_BYTES if is_upload else 0)
        declared_bytes = int(headers.get("content-length", 0))
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            message = await receive()
            received_bytes += len(message.get("body", b""))
            if max(declared_bytes, received_bytes) > limit_bytes:
                raise TooLargeError(
                    f"That is too large to send. The limit is {limit_megabytes} MB."
                )
            return message

        await self.app(scope, receive_within_limit, send)
