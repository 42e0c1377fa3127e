from collections.abc import Mapping

from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from shiftbell.core.errors import TooLargeError

MEGABYTE = 1024 * 1024
JSON_LIMIT_MEGABYTES = 1
MULTIPART_OVERHEAD_BYTES = 16 * 1024


class BodyLimitMiddleware:
    """Refuses a request as soon as its declared or received body size exceeds the limit.

    FastAPI reads a body before the access check, so the limit depends on the matched route, and
    never on a header that any client can set.
    """

    def __init__(self, app: ASGIApp, *, upload_megabytes_by_route: Mapping[str, int]) -> None:
        self.app = app
        self.upload_megabytes_by_route = upload_megabytes_by_route

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        declared_bytes = int(Headers(scope=scope).get("content-length", 0))
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            message = await receive()
            received_bytes += len(message.get("body", b""))
            self.check_size(scope, max(declared_bytes, received_bytes))
            return message

        await self.app(scope, receive_within_limit, send)

    def check_size(self, scope: Scope, body_bytes: int) -> None:
        route_name = getattr(scope.get("route"), "name", "")
        upload_megabytes = self.upload_megabytes_by_route.get(route_name)
        limit_megabytes = upload_megabytes or JSON_LIMIT_MEGABYTES
        overhead_bytes = MULTIPART_OVERHEAD_BYTES if upload_megabytes else 0
        if body_bytes > limit_megabytes * MEGABYTE + overhead_bytes:
            raise TooLargeError(f"That is too large to send. The limit is {limit_megabytes} MB.")
