"""Drives simulated devices through a shift change while the server's processes are killed."""

import asyncio
import shutil
import signal
import sys
from pathlib import Path
from tempfile import mkdtemp

from shiftbell_dev.faults.device import Device
from shiftbell_dev.faults.installation import DEVICE_COUNT, Installation, run_installation
from shiftbell_dev.faults.invariants import CHECKS
from shiftbell_dev.faults.scenario import inject_faults, start_shift

RUN_TIMEOUT_SECONDS = 480


async def run_scenario(installation: Installation, devices: list[Device]) -> list[bool]:
    await start_shift(installation, devices)
    saved_count = sum(len(device.acknowledged_ids) for device in devices)
    summary = f"{saved_count} of {len(devices)} clock-ins saved while SMTP hangs and push fails"
    outcomes = [report_result(saved_count == len(devices), summary)]

    async with await installation.stand_ins.restore_service():
        shifts = [device.work_shift() for device in devices]
        await asyncio.gather(inject_faults(installation, devices[0]), *shifts)
        return outcomes + [report_result(*await check(installation, devices)) for check in CHECKS]


def report_result(is_passed: bool, summary: str) -> bool:
    print(f"{'PASS' if is_passed else 'FAIL'}  {summary}", flush=True)
    return is_passed


async def run_faults(directory: Path) -> bool:
    async with (
        run_installation(directory) as installation,
        asyncio.timeout(RUN_TIMEOUT_SECONDS),
        asyncio.TaskGroup() as tasks,
    ):
        client, dataset = installation.client, installation.dataset
        devices = [Device(client, dataset, index) for index in range(DEVICE_COUNT)]
        socket_tasks = [tasks.create_task(device.maintain_socket()) for device in devices]
        outcomes = await run_scenario(installation, devices)
        for task in socket_tasks:
            task.cancel()
    return all(outcomes)


def main() -> None:
    # SIGTERM then unwinds like Ctrl-C, which stops the child processes.
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    directory = Path(mkdtemp(prefix="shiftbell-faults-"))
    print(f"Logs, kept if a check fails: {directory}", flush=True)
    if not asyncio.run(run_faults(directory)):
        sys.exit(1)
    shutil.rmtree(directory)


if __name__ == "__main__":
    main()
