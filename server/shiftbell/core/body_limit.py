from collections.abc import Mapping

from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from shiftbell.core.errors import TooLargeError

MEGABYTE = 1024 * 1024
JSON_LIMIT_MEGABYTES = 1
MULTIPART_OVERHEAD_BYTES = 16 * 1024
# 1 MB of empty arrays takes 50 MB to parse. The largest valid request has 10,000 objects.
MAX_JSON_BRACKET_COUNT = 100_000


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
        bracket_count = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes, bracket_count
            message = await receive()
            chunk = message.get("body", b"")
            received_bytes += len(chunk)
            upload_megabytes = self.get_upload_megabytes(scope)
            check_size(max(declared_bytes, received_bytes), upload_megabytes)
            if upload_megabytes is None:
                bracket_count += chunk.count(b"[") + chunk.count(b"{")
                check_bracket_count(bracket_count)
            return message

        await self.app(scope, receive_within_limit, send)

    def get_upload_megabytes(self, scope: Scope) -> int | None:
        """Return None for a route that takes JSON."""
        return self.upload_megabytes_by_route.get(getattr(scope.get("route"), "name", ""))


def check_size(body_bytes: int, upload_megabytes: int | None) -> None:
    limit_megabytes = upload_megabytes or JSON_LIMIT_MEGABYTES
    overhead_bytes = MULTIPART_OVERHEAD_BYTES if upload_megabytes else 0
    if body_bytes > limit_megabytes * MEGABYTE + overhead_bytes:
        raise TooLargeError(f"That is too large to send. The limit is {limit_megabytes} MB.")


def check_bracket_count(bracket_count: int) -> None:
    if bracket_count > MAX_JSON_BRACKET_COUNT:
        raise TooLargeError(
            f"That is too large to send. The limit is {MAX_JSON_BRACKET_COUNT:,} opening brackets."
        )
