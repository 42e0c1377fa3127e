"""Loads each release's data at its revision, upgrades it and reads it through the API."""

from datetime import UTC, datetime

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
from tests.releases.dumps import REVISIONS_BY_RELEASE, get_data_directory, load_dump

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
    "photo_item_id": 63,
    "template_id": 64,
    "run_id": 65,
    "next_run_id": 66,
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


@pytest.fixture(scope="module", params=REVISIONS_BY_RELEASE)
def release_version(request):
    return request.param


@pytest.fixture(scope="module")
def database_url(release_version):
    """A new database for each `release_version`."""
    with create_temporary_database() as url:
        yield url


@pytest.fixture(scope="module", autouse=True)
def released_row_counts(database_url, release_version):
    """Loads and upgrades the data, and returns the row counts from before the upgrade."""
    load_dump(database_url, release_version)
    row_counts = count_rows_by_table(database_url)
    migrate_database(database_url)
    return row_counts


@pytest.fixture(scope="module")
async def upgraded_app(settings, database_url, release_version):
    overrides = {
        "database_url": database_url,
        "secret_key": SECRET_KEY,
        "photo_directory": get_data_directory(release_version) / "photos",
    }
    app = create_app(settings.model_copy(update=overrides), lambda: DUMP_TIME)
    app.dependency_overrides[open_request_context] = open_uncommitted_context
    yield app
    await app.state.engine.dispose()


@pytest.fixture
def manager_client(upgraded_app):
    return ApiClient(upgraded_app, token=MANAGER_TOKEN, venue_id=IDS["venue_id"])


@pytest.fixture
def kiosk_client(upgraded_app):
    client = ApiClient(upgraded_app, token=KIOSK_TOKEN, venue_id=IDS["venue_id"])
    client.headers.update({"X-Member-Id": IDS["member_id"], "X-Member-Pin": "1234"})
    return client


async def get_json(client, path, **parameters):
    return (await client.get(path.format(**IDS), params=parameters)).raise_for_status().json()


def test_data_has_rows_in_every_table(released_row_counts):
    assert [name for name, row_count in released_row_counts.items() if row_count == 0] == []


def test_upgrade_keeps_every_row(database_url, released_row_counts):
    row_counts = count_rows_by_table(database_url)

    assert {name: row_counts.get(name) for name in released_row_counts} == released_row_counts


async def test_every_read_route_answers(manager_client):
    operation_ids = [
        operation_id
        for operation_id in VENUE_REQUESTS.keys() - {"export_venue"}
        if OPERATIONS[operation_id]["method"] == "get"
        and set(list_placeholders(operation_id).values()) <= IDS.keys()
    ]

    responses = await send_samples(manager_client, operation_ids, IDS)

    assert len(responses) > 40
    assert [name for name, response in responses.items() if response.status_code != 200] == []


@pytest.mark.parametrize(
    ("week_start", "expected"),
    [("2027-01-04", ("approved", 7, 0, 84)), ("2027-01-11", ("open", 7.33, 40, 109.95))],
)
async def test_timesheet_keeps_its_hours_and_cost(manager_client, week_start, expected):
    week = await get_json(manager_client, "/members/{member_id}/timesheet", weekStart=week_start)

    assert (week["status"], week["hours"], week["breakMinutes"], week["cost"]) == expected


async def test_item_keeps_its_stock_and_cost(manager_client):
    item = await get_json(manager_client, "/items/{item_id}")

    assert (item["name"], item["onHand"], item["costPerUnit"]) == ("Crème fraîche", 7.5, 5)


async def test_movements_keep_the_cost_of_their_time(manager_client):
    movements = (await get_json(manager_client, "/items/{item_id}/movements"))["items"]

    assert [(row["kind"], row["qty"], row["cost"]) for row in movements] == [
        ("waste", -1.5, 6),
        ("count_adjust", -1, 4),
        ("receive", 10, 40),
    ]


async def test_checklist_keeps_its_flagged_reading(manager_client):
    reading = (await get_json(manager_client, "/checklist-runs/{run_id}"))["answers"][0]

    assert (reading["value"], reading["outOfRange"], reading["note"]) == (8, True, "Moved the food")


async def test_procedure_step_keeps_its_photo(manager_client, release_version):
    (step,) = (await get_json(manager_client, "/sops/{sop_id}"))["steps"]

    response = await manager_client.get(step["photoUri"])

    (photo_path,) = get_data_directory(release_version).rglob("*-full.jpg")
    assert response.content == photo_path.read_bytes()


async def test_password_still_signs_in(upgraded_app):
    login = {"email": "owner@example.com", "password": "owner-password"}

    assert (await ApiClient(upgraded_app).post("/auth/login", json=login)).status_code == 200


async def test_member_still_clocks_in_with_their_pin(kiosk_client):
    response = await kiosk_client.post("/punches", json=build_queued_write("09:15", type="in"))

    assert response.status_code == 201


@pytest.mark.parametrize(
    "path", ["/punch-requests/{punch_request_id}", "/waste-requests/{waste_request_id}"]
)
async def test_pending_request_can_be_approved(manager_client, path):
    response = await manager_client.post(
        f"{path.format(**IDS)}/decision", json={"isApproved": True}
    )

    assert response.json()["status"] == "approved"


async def test_offline_answer_to_a_released_item_is_stored(manager_client):
    """In the 0.2.0 data, the item is only in the template's `earlier_item_lists`."""
    body = build_queued_write("09:10", itemId=IDS["photo_item_id"], photoId=IDS["photo_id"])

    response = await manager_client.post(
        "/checklist-runs/{next_run_id}/answers".format(**IDS), json=body
    )

    assert response.status_code == 200
