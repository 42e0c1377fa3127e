"""Loads the data in 0.1.0/ at that release's revision, upgrades it and reads it through the API."""

from datetime import UTC, datetime
from pathlib import Path

import psycopg
import pytest
from psycopg import sql

from shiftbell.core.context import open_request_context
from shiftbell.main import create_app
from tests.access.operations import OPERATIONS, list_placeholders, send_samples
from tests.access.sample_requests import VENUE_REQUESTS
from tests.database import create_temporary_database, migrate_database
from tests.factories import ApiClient
from tests.helpers import build_queued_write, open_uncommitted_context

REVISION = "0002"
DATA_DIRECTORY = Path(__file__).with_name("0.1.0")
DUMP_TIME = datetime(2027, 1, 12, 9, 15, tzinfo=UTC)

# The key that the data was written under, and the tokens that the release issued to devices.
SECRET_KEY = "release-fixture-key-0123456789abcdef"
MANAGER_TOKEN = (
    "eyJhbGciOiJIUzI1NiIsInR5cCI6IkpXVCJ9.eyJraW5kIjoic2Vzc2lvbiIsInN1YiI6IjAwMDAwMDAwLTAwMDAtNDAw"
    "MC04MDAwLTAwMDAwMDAwMDAxMyJ9.HtEnkjxrEDYYJweHjjgb5dX1mIX8nC2mmyi-u014q8k"
)
KIOSK_TOKEN = (
    "eyJhbGciOiJIUzI1NiIsInR5cCI6IkpXVCJ9.eyJraW5kIjoia2lvc2siLCJzdWIiOiIwMDAwMDAwMC0wMDAwLTQwMDAt"
    "ODAwMC0wMDAwMDAwMDAwMjMifQ.LrDjhEE7m3TPKxtuS_r3qepc7jhgC8cMQNbDLQrU1xs"
)
ID_SUFFIXES = {
    "venue_id": 7,
    "department_id": 8,
    "member_id": 20,
    "punch_request_id": 36,
    "shift_id": 40,
    "photo_id": 52,
    "sop_id": 53,
    "checklist_item_id": 62,
    "template_id": 64,
    "run_id": 65,
    "item_id": 72,
    "count_id": 74,
    "waste_request_id": 77,
    "post_id": 81,
    "announcement_id": 81,
}
IDS = {name: f"00000000-0000-4000-8000-{suffix:012}" for name, suffix in ID_SUFFIXES.items()}


def count_rows_by_table(database_url):
    with psycopg.connect(database_url) as connection:
        tables = connection.execute("SELECT tablename FROM pg_tables WHERE schemaname = 'public'")
        query = sql.SQL("SELECT count(*) FROM {}")
        return {
            name: connection.execute(query.format(sql.Identifier(name))).fetchone()[0]
            for (name,) in tables.fetchall()
        }


@pytest.fixture(scope="module")
def database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture(scope="module", autouse=True)
def released_row_counts(database_url):
    """Loads and upgrades the data, and returns the row counts from before the upgrade."""
    migrate_database(database_url, REVISION)
    with psycopg.connect(database_url) as connection:
        connection.execute((DATA_DIRECTORY / "data.sql").read_bytes())
    row_counts = count_rows_by_table(database_url)
    migrate_database(database_url)
    return row_counts


@pytest.fixture(scope="module")
async def app(settings, database_url):
    overrides = {
        "database_url": database_url,
        "secret_key": SECRET_KEY,
        "photo_directory": DATA_DIRECTORY / "photos",
    }
    upgraded_app = create_app(settings.model_copy(update=overrides), lambda: DUMP_TIME)
    upgraded_app.dependency_overrides[open_request_context] = open_uncommitted_context
    yield upgraded_app
    await upgraded_app.state.engine.dispose()


@pytest.fixture
def manager(app):
    return ApiClient(app, token=MANAGER_TOKEN, venue_id=IDS["venue_id"])


@pytest.fixture
def kiosk(app):
    client = ApiClient(app, token=KIOSK_TOKEN, venue_id=IDS["venue_id"])
    client.headers.update({"X-Member-Id": IDS["member_id"], "X-Member-Pin": "1234"})
    return client


async def get_json(client, path, **parameters):
    return (await client.get(path.format(**IDS), params=parameters)).raise_for_status().json()


def test_data_has_rows_in_every_table(released_row_counts):
    assert [name for name, row_count in released_row_counts.items() if row_count == 0] == []


def test_upgrade_keeps_every_row(database_url, released_row_counts):
    row_counts = count_rows_by_table(database_url)

    assert {name: row_counts.get(name) for name in released_row_counts} == released_row_counts


async def test_every_read_route_answers(manager):
    operation_ids = [
        operation_id
        for operation_id in VENUE_REQUESTS.keys() - {"export_venue"}
        if OPERATIONS[operation_id]["method"] == "get"
        and set(list_placeholders(operation_id).values()) <= IDS.keys()
    ]

    responses = await send_samples(manager, operation_ids, IDS)

    assert len(responses) > 40
    assert [name for name, response in responses.items() if response.status_code != 200] == []


@pytest.mark.parametrize(
    ("week_start", "expected"),
    [("2027-01-04", ("approved", 7, 0, 84)), ("2027-01-11", ("open", 7.33, 40, 109.95))],
)
async def test_timesheet_keeps_its_hours_and_cost(manager, week_start, expected):
    week = await get_json(manager, "/members/{member_id}/timesheet", weekStart=week_start)

    assert (week["status"], week["hours"], week["breakMinutes"], week["cost"]) == expected


async def test_item_keeps_its_stock_and_cost(manager):
    item = await get_json(manager, "/items/{item_id}")

    assert (item["name"], item["onHand"], item["costPerUnit"]) == ("Crème fraîche", 7.5, 5)


async def test_movements_keep_the_cost_of_their_time(manager):
    movements = (await get_json(manager, "/items/{item_id}/movements"))["items"]

    assert [(row["kind"], row["qty"], row["cost"]) for row in movements] == [
        ("waste", -1.5, 6),
        ("count_adjust", -1, 4),
        ("receive", 10, 40),
    ]


async def test_checklist_keeps_its_flagged_reading(manager):
    reading = (await get_json(manager, "/checklist-runs/{run_id}"))["answers"][0]

    assert (reading["value"], reading["outOfRange"], reading["note"]) == (8, True, "Moved the food")


async def test_procedure_step_keeps_its_photo(manager):
    (step,) = (await get_json(manager, "/sops/{sop_id}"))["steps"]

    response = await manager.get(step["photoUri"])

    assert response.content == next(DATA_DIRECTORY.rglob("*-full.jpg")).read_bytes()


async def test_password_still_signs_in(app):
    login = {"email": "owner@example.com", "password": "owner-password"}

    assert (await ApiClient(app).post("/auth/login", json=login)).status_code == 200


async def test_member_still_clocks_in_with_their_pin(kiosk):
    response = await kiosk.post("/punches", json=build_queued_write("09:15", type="in"))

    assert response.status_code == 201


@pytest.mark.parametrize(
    "path", ["/punch-requests/{punch_request_id}", "/waste-requests/{waste_request_id}"]
)
async def test_pending_request_can_be_approved(manager, path):
    response = await manager.post(f"{path.format(**IDS)}/decision", json={"isApproved": True})

    assert response.json()["status"] == "approved"
