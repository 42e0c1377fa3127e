"""A temporary PostgreSQL instance on loopback, which the script is free to kill."""

import os
import secrets
import shutil
import subprocess
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory

import psycopg

from benchmarks.api_process import find_free_port
from shiftbell_dev.faults.processes import ChildProcess, wait_until

START_TIMEOUT_SECONDS = 60
# PostgreSQL refuses to run as root.
SYSTEM_USER = "postgres" if os.geteuid() == 0 else None


@dataclass(frozen=True)
class Postgres:
    process: ChildProcess
    database_url: str

    def is_accepting_connections(self) -> bool:
        try:
            psycopg.connect(self.database_url, connect_timeout=2).close()
        except psycopg.OperationalError:
            return False
        return True


def get_program_path(program_name: str) -> str:
    directory = subprocess.check_output(["pg_config", "--bindir"], text=True).strip()
    return f"{directory}/{program_name}"


def create_cluster(directory: Path, password: str) -> Path:
    """Return the data directory of a new cluster inside `directory`."""
    data_directory, password_path = directory / "data", directory / "password"
    password_path.write_text(password)
    if SYSTEM_USER:
        for path in (directory, password_path):
            shutil.chown(path, SYSTEM_USER)
    options = ["--username=shiftbell", "--auth=scram-sha-256", "--encoding=UTF8", "--no-sync"]
    subprocess.run(
        [get_program_path("initdb"), data_directory, f"--pwfile={password_path}", *options],
        check=True,
        stdout=subprocess.DEVNULL,
        cwd=directory,
        user=SYSTEM_USER,
    )
    return data_directory


@asynccontextmanager
async def run_postgres(log_path: Path) -> AsyncIterator[Postgres]:
    password, port = secrets.token_hex(16), find_free_port()
    with TemporaryDirectory(prefix="shiftbell-postgres-") as directory:
        data_directory = create_cluster(Path(directory), password)
        arguments = [get_program_path("postgres"), "-D", str(data_directory), "-k", directory]
        # Unlike the default kind, these segments are removed with the data directory.
        arguments += ["--dynamic_shared_memory_type=mmap", "-h", "127.0.0.1", "-p", str(port)]
        with ChildProcess(arguments, log_path, user=SYSTEM_USER) as process:
            database_url = f"postgresql://shiftbell:{password}@127.0.0.1:{port}/postgres"
            postgres = Postgres(process, database_url)
            if not await wait_until(
                postgres.is_accepting_connections, timeout_seconds=START_TIMEOUT_SECONDS
            ):
                raise TimeoutError(f"PostgreSQL did not start; see {log_path}")
            yield postgres
