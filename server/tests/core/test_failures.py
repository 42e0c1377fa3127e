import json
import logging

import pytest
from fastapi import Request
from sqlalchemy import text

from shiftbell.core.context import open_request_context
from shiftbell.core.database import open_transaction
from shiftbell.core.json_logging import JsonFormatter

EMAIL = "ana@example.com"


@pytest.fixture
def read_log(caplog):
    caplog.set_level(logging.INFO, "shiftbell")
    caplog.handler.setFormatter(JsonFormatter())
    return lambda: [json.loads(line) for line in caplog.text.splitlines()]


@pytest.fixture
def send_failing_request(app, anonymous):
    """Send a request during which PostgreSQL runs the failing `statement`."""

    async def send_request(statement):
        async def execute_statement(request: Request):
            async with open_transaction(request.app.state.engine) as session:
                await session.execute(text(statement))

        app.dependency_overrides[open_request_context] = execute_statement
        return await anonymous.get("/health")

    yield send_request
    app.dependency_overrides.clear()


async def test_unreachable_database_is_unavailable(anonymous, disconnect_database):
    disconnect_database()

    response = await anonymous.get("/health")

    assert (response.status_code, response.json()["code"]) == (503, "UNAVAILABLE")


@pytest.mark.parametrize(
    "statement",
    [
        "SELECT pg_terminate_backend(pg_backend_pid())",
        "DO $$ BEGIN RAISE deadlock_detected; END $$",
        "DO $$ BEGIN RAISE disk_full; END $$",
    ],
)
async def test_transient_database_error_is_a_503_without_a_stack(
    send_failing_request, read_log, statement
):
    response = await send_failing_request(statement)

    assert response.status_code == 503
    assert [entry for entry in read_log() if "exceptions" in entry] == []


async def test_unhandled_error_is_logged_with_the_request_id(send_failing_request, read_log):
    response = await send_failing_request("SELECT 1 / 0")

    assert (response.status_code, response.json()["code"]) == (500, "INTERNAL_ERROR")
    error_entry, request_entry = read_log()
    assert error_entry["request_id"] == request_entry["request_id"]
    assert error_entry["request_id"] == response.headers["X-Request-Id"]
    assert error_entry["exceptions"][-1]["sqlstate"] == "22012"


async def test_logged_error_omits_the_failing_value(send_failing_request, read_log):
    await send_failing_request(f"SELECT '{EMAIL}'::integer")

    assert read_log()[0]["message"] == "Unhandled exception"
    assert EMAIL not in str(read_log())


async def test_request_is_logged_by_its_route_template(venue, read_log):
    await venue.manager.get(f"/members/{venue.staff.member_id}", params={"search": EMAIL})

    [entry] = read_log()
    assert (entry["route"], entry["status"]) == ("/members/{member_id}", 200)
    assert EMAIL not in str(entry)
    assert venue.manager.token not in str(entry)
