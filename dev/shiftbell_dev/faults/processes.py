"""Child processes of the fault script. Nothing here signals any other process."""

import asyncio
import subprocess
from collections.abc import Callable, Mapping
from contextlib import suppress
from dataclasses import dataclass, field
from pathlib import Path
from typing import Self

import psutil

POLL_INTERVAL_SECONDS = 0.25


async def wait_until(condition: Callable[[], object], *, timeout_seconds: float) -> bool:
    """Return whether `condition` became true within `timeout_seconds`."""
    for _ in range(int(timeout_seconds / POLL_INTERVAL_SECONDS)):
        if condition():
            return True
        await asyncio.sleep(POLL_INTERVAL_SECONDS)
    return False


@dataclass
class ChildProcess:
    """A command that runs inside a `with` block, and can be killed and started again."""

    arguments: list[str]
    log_path: Path
    environment: Mapping[str, str] | None = None
    user: str | None = None
    process: psutil.Popen = field(init=False)

    def __enter__(self) -> Self:
        self.start_process()
        return self

    def __exit__(self, *exception_details: object) -> None:
        self.kill_process()

    def start_process(self) -> None:
        with self.log_path.open("ab") as log_file:
            self.process = psutil.Popen(
                self.arguments,
                stdout=log_file,
                stderr=subprocess.STDOUT,
                env=self.environment,
                user=self.user,
            )

    def kill_process(self) -> None:
        """Send SIGKILL to the process and its descendants."""
        if self.process.poll() is not None:
            return
        for process in [self.process, *self.process.children(recursive=True)]:
            with suppress(psutil.NoSuchProcess):
                process.kill()
        self.process.wait()
