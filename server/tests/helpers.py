"""What the tests of several features share.

In every `helpers` module, `build_*` returns a body, `post_*` and `put_*` return the response, and
`add_*` returns what a successful request created.
"""

from datetime import UTC, datetime
from uuid import uuid4

from fastapi import Request
from sqlalchemy.ext.asyncio import AsyncSession

from shiftbell.core.context import Context


def parse_time(time):
    """Parse "HH:MM[:SS]" on the day that tests start, or ISO 8601. The default zone is UTC."""
    instant = datetime.fromisoformat(time if "T" in time else f"2027-01-12T{time}")
    return instant if instant.tzinfo else instant.replace(tzinfo=UTC)


def format_instant(time):
    return parse_time(time).isoformat()


def build_queued_write(time, **fields):
    return {"id": str(uuid4()), "deviceAt": format_instant(time), **fields}


def get_refusal(response):
    return response.status_code, response.json()["code"]


async def list_notifications(client):
    """Return the inbox of `client`, newest first."""
    return (await client.get("/notifications")).json()["items"]


async def list_notification_titles(client):
    return sorted(notification["title"] for notification in await list_notifications(client))


async def open_uncommitted_context(request: Request):
    """Overrides `open_request_context`, so that every request is rolled back."""
    state = request.app.state
    async with AsyncSession(state.engine) as session:
        yield Context(session=session, now=state.time_provider(), settings=state.settings)
        await session.flush()
