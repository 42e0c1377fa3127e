"""Routes through which an end-to-end test controls its server."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import Annotated

from fastapi import APIRouter, Body, FastAPI

from shiftbell.core.context import Context
from shiftbell.core.database import open_transaction
from shiftbell.core.time_provider import get_system_time
from shiftbell.worker import TASKS_BY_NAME
from shiftbell_dev.stand_ins.mail import Mail
from shiftbell_dev.stand_ins.push import JsonObject, PushStandIn


@dataclass
class SettableTimeProvider:
    """Keeps running from the time that it was set to, as the browser's clock does."""

    offset: timedelta = timedelta()

    def __call__(self) -> datetime:
        return get_system_time() + self.offset

    def set_time(self, now: datetime) -> None:
        self.offset = now.astimezone(UTC) - get_system_time()


def create_control_router(api: FastAPI, mails: list[Mail], push: PushStandIn) -> APIRouter:
    router = APIRouter(prefix="/control")

    @router.put("/time")
    async def set_time(now: Annotated[datetime, Body(embed=True)]) -> None:
        api.state.time_provider.set_time(now)

    @router.post("/tasks")
    async def run_tasks() -> None:
        for task in TASKS_BY_NAME.values():
            async with open_transaction(api.state.engine) as session:
                now = api.state.time_provider()
                await task.function(Context(session=session, now=now, settings=api.state.settings))

    @router.get("/mail")
    async def list_mail() -> list[Mail]:
        return mails

    @router.get("/pushes")
    async def list_pushes() -> list[JsonObject]:
        return push.messages

    return router
