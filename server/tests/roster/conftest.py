from uuid import UUID

import pytest
from sqlalchemy import select

from shiftbell.notifications.models import Notification


@pytest.fixture
def list_notification_titles(open_context):
    async def list_titles(client):
        async with open_context() as context:
            titles = await context.session.scalars(
                select(Notification.title).where(Notification.member_id == UUID(client.member_id))
            )
            return sorted(titles)

    return list_titles


@pytest.fixture
async def colleague(venue):
    return await venue.add_member("staff", "Casey Cook")
