import asyncio
import socket
from uuid import UUID

import pytest
import uvicorn
from shiftbell_dev.stand_ins.push import PushStandIn

from shiftbell.notifications.models import NotificationKind
from shiftbell.notifications.service import notify_members


@pytest.fixture
def notify(open_context):
    async def notify_clients(*clients, **overrides):
        fields = {
            "kind": NotificationKind.ROSTER_CHANGE,
            "title": "New shifts",
            "body": "See your week.",
            "path": "/roster",
        }
        member_ids = [UUID(client.member_id) for client in clients]
        async with open_context() as context:
            await notify_members(context, member_ids=member_ids, **fields | overrides)

    return notify_clients


@pytest.fixture
def expo():
    return PushStandIn()


@pytest.fixture
async def expo_url(expo):
    listening_socket = socket.create_server(("127.0.0.1", 0))
    server = uvicorn.Server(uvicorn.Config(expo.create_app(), log_config=None, lifespan="off"))
    serving = asyncio.create_task(server.serve([listening_socket]))
    yield f"http://127.0.0.1:{listening_socket.getsockname()[1]}"
    server.should_exit = True
    await serving


@pytest.fixture
def run_task(open_context, expo_url):
    async def run_with_stand_in(task):
        async with open_context(expo_push_url=expo_url) as context:
            await task(context)

    return run_with_stand_in
