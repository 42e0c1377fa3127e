"""The production processes, connected to a temporary database and the stand-ins."""

import asyncio
import os
import socket
import sys
from collections.abc import AsyncIterator
from contextlib import AsyncExitStack, asynccontextmanager
from dataclasses import dataclass, field
from datetime import datetime
from pathlib import Path

import psycopg
import uvicorn
from aiohttp import ClientSession, ClientTimeout, TCPConnector

from benchmarks.api_process import find_free_port, wait_until_healthy
from benchmarks.datasets import Dataset, DatasetSize, VenueSize, populate_database
from shiftbell.core.time_provider import get_system_time
from shiftbell_dev.faults.postgres import Postgres, run_postgres
from shiftbell_dev.faults.processes import ChildProcess
from shiftbell_dev.stand_ins.mail import Mail, start_mail_server
from shiftbell_dev.stand_ins.push import PushStandIn

DEVICE_COUNT = 200
# Few items, so that devices compete for the same rows.
DATASET_SIZE = DatasetSize(VenueSize(member_count=DEVICE_COUNT, item_count=10, day_count=7))
API_WORKER_COUNT = 2
# The app's own timeout.
REQUEST_TIMEOUT_SECONDS = 15


@dataclass
class StandIns:
    """Until `restore_service`, SMTP accepts connections and never answers; push answers 503."""

    smtp_socket: socket.socket
    push_port: int = field(default_factory=find_free_port)
    push: PushStandIn = field(default_factory=lambda: PushStandIn(failure_status_code=503))
    mails: list[Mail] = field(default_factory=list)

    async def restore_service(self) -> asyncio.Server:
        self.push.failure_status_code = None
        return await start_mail_server(self.smtp_socket, self.mails.append)


@dataclass(frozen=True)
class Installation:
    dataset: Dataset
    client: ClientSession
    stand_ins: StandIns
    postgres: Postgres
    api: ChildProcess
    celery_worker: ChildProcess
    celery_beat: ChildProcess
    # The generated history ends before this time.
    start_time: datetime = field(default_factory=get_system_time)

    def execute_statement(self, statement: str) -> None:
        with psycopg.connect(self.postgres.database_url) as connection:
            connection.execute(statement)

    def fetch_values(self, query: str) -> list[str]:
        """Return the first column of `query`, as text."""
        with psycopg.connect(self.postgres.database_url) as connection:
            return [str(row[0]) for row in connection.execute(query)]


@asynccontextmanager
async def run_stand_ins() -> AsyncIterator[StandIns]:
    with socket.create_server(("127.0.0.1", 0)) as smtp_socket:
        stand_ins = StandIns(smtp_socket)
        app = stand_ins.push.create_app()
        config = uvicorn.Config(app, host="127.0.0.1", port=stand_ins.push_port, log_level="error")
        server = uvicorn.Server(config)
        server_task = asyncio.create_task(server.serve())
        try:
            yield stand_ins
        finally:
            server.should_exit = True
            await server_task


def build_environment(dataset: Dataset, stand_ins: StandIns, directory: Path) -> dict[str, str]:
    """Inherit no setting, so that no real database, broker or mail server is reached."""
    return {
        "PATH": os.environ["PATH"],
        "DATABASE_URL": dataset.settings.database_url,
        "SECRET_KEY": dataset.settings.secret_key,
        "PHOTO_DIRECTORY": str(directory / "photos"),
        "SMTP_HOST": "127.0.0.1",
        "SMTP_PORT": str(stand_ins.smtp_socket.getsockname()[1]),
        "SMTP_SECURITY": "none",
        "EXPO_PUSH_URL": f"http://127.0.0.1:{stand_ins.push_port}",
    }


@asynccontextmanager
async def run_installation(directory: Path) -> AsyncIterator[Installation]:
    """Start every process, with its log in `directory`."""
    async with AsyncExitStack() as stack:
        stand_ins = await stack.enter_async_context(run_stand_ins())
        postgres = await stack.enter_async_context(run_postgres(directory / "postgres.log"))
        dataset = await asyncio.to_thread(populate_database, postgres.database_url, DATASET_SIZE)
        environment = build_environment(dataset, stand_ins, directory)

        def start_module(name: str, command: str) -> ChildProcess:
            command_line = [sys.executable, "-m", *command.split()]
            log_path = directory / f"{name}.log"
            return stack.enter_context(ChildProcess(command_line, log_path, environment))

        port = find_free_port()
        api_options = f"--host 127.0.0.1 --port {port} --workers {API_WORKER_COUNT}"
        api = start_module("api", f"uvicorn shiftbell.main:create_app --factory {api_options}")
        celery = "celery --quiet --app shiftbell.worker"
        worker = start_module("worker", f"{celery} worker --concurrency 2")
        beat = start_module("beat", f"{celery} beat")
        client = await stack.enter_async_context(
            ClientSession(
                f"http://127.0.0.1:{port}",
                connector=TCPConnector(limit=0),
                timeout=ClientTimeout(total=REQUEST_TIMEOUT_SECONDS),
            )
        )
        await wait_until_healthy(client)
        yield Installation(dataset, client, stand_ins, postgres, api, worker, beat)
