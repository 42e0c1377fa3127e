"""Arranges overlapping transactions."""

import asyncio
from datetime import date
from uuid import UUID

from sqlalchemy import text

from shiftbell.roster.schemas import TimeOffCreate
from shiftbell.venues.models import Member

BLOCK_TIMEOUT_SECONDS = 30
POLL_INTERVAL_SECONDS = 0.01
BLOCKED_COUNT_STATEMENT = text(
    "SELECT count(*) FROM pg_locks WHERE NOT granted AND pid IN (SELECT pid FROM pg_locks"
    " JOIN pg_database ON pg_database.oid = database WHERE datname = current_database())"
)


async def lock_member(context, member_id):
    await context.session.get_one(Member, member_id, with_for_update={"key_share": True})


async def start_blocked_request(context, request):
    """Return the task of `request` once it waits for a lock."""
    initial_count = await context.session.scalar(BLOCKED_COUNT_STATEMENT)
    task = asyncio.create_task(request)
    async with asyncio.timeout(BLOCK_TIMEOUT_SECONDS):
        while True:
            if await context.session.scalar(BLOCKED_COUNT_STATEMENT) > initial_count:
                return task
            await asyncio.sleep(POLL_INTERVAL_SECONDS)


def build_time_off(venue):
    day = date(2027, 2, 1)
    return TimeOffCreate(member_id=UUID(venue.staff.member_id), start_date=day, end_date=day)
