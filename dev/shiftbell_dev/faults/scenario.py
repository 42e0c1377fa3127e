"""The shift change, and the faults injected during it."""

import asyncio

from shiftbell_dev.faults.device import Device
from shiftbell_dev.faults.installation import Installation
from shiftbell_dev.faults.processes import ChildProcess

FAULT_INTERVAL_SECONDS = 7
DOWNTIME_SECONDS = 4
MAIL_COUNT = 10


def list_mail_recipients(installation: Installation) -> list[str]:
    return installation.fetch_values(f"SELECT email FROM users ORDER BY id LIMIT {MAIL_COUNT}")


async def post_announcement(owner: Device) -> None:
    """An announcement notifies every other member."""
    body = {"kind": "announcement", "title": "Shift change", "body": "Check the noticeboard."}
    await owner.send_request("POST", "/posts", body)


async def start_shift(installation: Installation, devices: list[Device]) -> None:
    # Without a roster, no clock-in is early, whatever the time of day.
    installation.execute_statement("DELETE FROM shifts WHERE start > current_date")
    await asyncio.gather(*(device.register_push_token() for device in devices))
    for email in list_mail_recipients(installation):
        await devices[0].send_request("POST", "/auth/magic", {"email": email})
    await post_announcement(devices[0])
    await asyncio.gather(*(device.send_queued_write("/punches", type="in") for device in devices))


async def kill_api_worker(installation: Installation) -> None:
    """Kill the worker with the most connections. Uvicorn's supervisor replaces it."""
    workers = installation.api.process.children()
    max(workers, key=lambda worker: len(worker.net_connections())).kill()


async def restart_processes(*processes: ChildProcess) -> None:
    for process in processes:
        process.kill_process()
    await asyncio.sleep(DOWNTIME_SECONDS)
    for process in processes:
        process.start_process()


async def restart_celery(installation: Installation) -> None:
    await restart_processes(installation.celery_worker, installation.celery_beat)


async def restart_postgres(installation: Installation) -> None:
    await restart_processes(installation.postgres.process)


async def inject_faults(installation: Installation, owner: Device) -> None:
    # Celery restarts before PostgreSQL, so it has to survive the loss of its broker unaided.
    for inject_fault in (restart_celery, kill_api_worker, restart_postgres):
        await asyncio.sleep(FAULT_INTERVAL_SECONDS)
        await post_announcement(owner)
        print(f"Fault: {inject_fault.__name__}", flush=True)
        await inject_fault(installation)
    await post_announcement(owner)
