"""The test entry: the real API under /api and the exported app, on one free loopback port.

It creates the database at DATABASE_URL, prints its origin as one line, and serves until standard
input closes. It then drops the database, so an aborted test run leaves nothing behind.
"""

import argparse
import asyncio
import socket
import sys
from datetime import datetime
from pathlib import Path

import uvicorn
from fastapi import FastAPI
from fastapi.responses import FileResponse
from fastapi.staticfiles import StaticFiles

from shiftbell.core.settings import Settings
from shiftbell.main import create_app
from shiftbell_dev.demo.template_database import create_demo_database
from shiftbell_dev.e2e.control import SettableTimeProvider, create_control_router
from shiftbell_dev.stand_ins.mail import Mail, start_mail_server
from shiftbell_dev.stand_ins.push import PushStandIn
from tests.database import (
    create_missing_database,
    drop_database,
    get_database_name,
    migrate_database,
)

LOOPBACK_HOST = "127.0.0.1"
DATABASE_NAME_PREFIX = "shiftbell_e2e_"


def create_site(api: FastAPI, web_directory: Path, mails: list[Mail]) -> FastAPI:
    push = PushStandIn()
    site = FastAPI(openapi_url=None)
    site.include_router(create_control_router(api, mails, push))
    site.mount("/api", api)
    site.mount("/push", push.create_app())
    for directory_name in ("_expo", "assets"):
        site.mount(f"/{directory_name}", StaticFiles(directory=web_directory / directory_name))

    @site.get("/{app_route:path}")
    async def get_app_page() -> FileResponse:
        return FileResponse(web_directory / "index.html")

    return site


async def serve_site(settings: Settings, web_directory: Path) -> None:
    http_socket = socket.create_server((LOOPBACK_HOST, 0))
    smtp_socket = socket.create_server((LOOPBACK_HOST, 0))
    origin = f"http://{LOOPBACK_HOST}:{http_socket.getsockname()[1]}"
    addresses = {
        "public_url": f"{origin}/api",
        "expo_push_url": f"{origin}/push",
        "smtp_host": LOOPBACK_HOST,
        "smtp_port": smtp_socket.getsockname()[1],
        "smtp_security": "none",
    }
    api = create_app(settings.model_copy(update=addresses), SettableTimeProvider())
    mails: list[Mail] = []
    config = uvicorn.Config(
        create_site(api, web_directory, mails),
        log_level="warning",
        timeout_keep_alive=300,
        timeout_graceful_shutdown=1,
    )
    server = uvicorn.Server(config)

    async with api.router.lifespan_context(api), await start_mail_server(smtp_socket, mails.append):
        serving = asyncio.create_task(server.serve([http_socket]))
        print(origin, flush=True)
        await asyncio.to_thread(sys.stdin.read)
        server.should_exit = True
        await serving


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--web-directory", type=Path, required=True)
    parser.add_argument("--demo-time", type=datetime.fromisoformat, help="seed the demo hotel")
    arguments = parser.parse_args()
    settings = Settings()
    if not get_database_name(settings.database_url).startswith(DATABASE_NAME_PREFIX):
        parser.error(f"DATABASE_URL is dropped on exit, so it must name {DATABASE_NAME_PREFIX}*")

    try:
        if arguments.demo_time:
            create_demo_database(settings, arguments.demo_time)
        else:
            create_missing_database(settings.database_url)
            migrate_database(settings.database_url)
        asyncio.run(serve_site(settings, arguments.web_directory))
    finally:
        drop_database(settings.database_url)


if __name__ == "__main__":
    main()
