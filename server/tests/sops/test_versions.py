import asyncio
from uuid import UUID, uuid4

import pytest

from shiftbell.photos.models import Photo
from tests.sops.helpers import add_sop, build_sop_body, put_sop


async def test_staff_read_a_published_sop(venue):
    await add_sop(venue)

    [sop] = (await venue.staff.get("/sops")).json()

    assert (sop["title"], sop["version"], sop["updatedByName"]) == (
        "Cooling cooked food",
        1,
        "Marco Manager",
    )
    assert sop["steps"] == [
        {"order": 1, "text": "Portion into trays.", "photoId": None, "photoUri": None}
    ]


async def test_steps_are_sorted_by_order(venue):
    sop = await add_sop(venue, steps=[{"order": 9, "text": "Dry"}, {"order": 3, "text": "Wash"}])

    assert [(step["order"], step["text"]) for step in sop["steps"]] == [(1, "Wash"), (2, "Dry")]


async def test_edit_publishes_the_next_version(venue):
    sop = await add_sop(venue)

    await put_sop(venue, sop, steps=[{"text": "Use the blast chiller."}])

    [current] = (await venue.staff.get("/sops")).json()
    assert (current["version"], current["steps"][0]["text"]) == (2, "Use the blast chiller.")


async def test_edit_leaves_the_earlier_version_unchanged(venue):
    sop = await add_sop(venue)
    await put_sop(venue, sop, title="Chilling", steps=[{"text": "Use the blast chiller."}])

    first_version = (await venue.staff.get(f"/sops/{sop['id']}/versions/1")).json()

    assert first_version["title"] == "Cooling cooked food"
    assert first_version["steps"][0]["text"] == "Portion into trays."
    assert first_version["currentVersion"] == 2


async def test_department_change_keeps_the_version(venue):
    sop = await add_sop(venue)

    updated = (await put_sop(venue, sop, departmentId=None)).json()

    assert (updated["departmentId"], updated["version"]) == (None, 1)


async def test_concurrent_edits_get_separate_versions(venue):
    sop = await add_sop(venue)

    responses = await asyncio.gather(
        put_sop(venue, sop, title="First"), put_sop(venue, sop, title="Second")
    )

    assert sorted(response.json()["version"] for response in responses) == [2, 3]


async def test_history_lists_the_newest_version_first(venue):
    sop = await add_sop(venue)
    await put_sop(venue, sop, title="Chilling", changeNote="New chiller")

    versions = (await venue.staff.get(f"/sops/{sop['id']}/versions")).json()

    assert [(row["version"], row["changeNote"]) for row in versions] == [
        (2, "New chiller"),
        (1, ""),
    ]


async def test_photo_removed_from_a_step_stays_referenced_by_its_version(venue, open_context):
    photo_id = str(uuid4())
    sop = await add_sop(venue, steps=[{"text": "Like this", "photoId": photo_id}])

    await put_sop(venue, sop, steps=[{"text": "Like this"}])

    async with open_context() as context:
        assert (await context.session.get_one(Photo, UUID(photo_id))).reference_count == 1


async def test_archived_sop_stays_readable(venue):
    sop = await add_sop(venue)

    await venue.manager.patch(f"/sops/{sop['id']}", json={"archived": True})

    assert (await venue.staff.get(f"/sops/{sop['id']}")).json()["archived"] is True


async def test_archived_sop_rejects_an_edit(venue):
    sop = await add_sop(venue)
    await venue.manager.patch(f"/sops/{sop['id']}", json={"archived": True})

    response = await put_sop(venue, sop, title="Chilling")

    assert (response.status_code, response.json()["code"]) == (409, "SOP_ARCHIVED")


@pytest.mark.parametrize(
    "fields",
    [
        {"title": " "},
        {"steps": []},
        {"steps": [{"text": "x" * 5001}]},
        {"steps": [{"text": "Step"}] * 201},
    ],
    ids=["blank title", "no steps", "long step", "too many steps"],
)
async def test_create_rejects_invalid_content(venue, fields):
    response = await venue.manager.post("/sops", json=build_sop_body(**fields))

    assert response.status_code == 422


async def test_supervisor_cannot_publish(venue):
    assert (await venue.supervisor.post("/sops", json=build_sop_body())).status_code == 403


async def test_create_rejects_another_venues_department(venue, other_venue):
    body = build_sop_body(departmentId=other_venue.department_id)

    assert (await venue.manager.post("/sops", json=body)).status_code == 404


@pytest.mark.parametrize("suffix", ["", "/versions", "/versions/1", "/readers"])
async def test_another_venues_sop_is_not_found(venue, other_venue, suffix):
    sop = await add_sop(other_venue)

    assert (await venue.manager.get(f"/sops/{sop['id']}{suffix}")).status_code == 404


async def test_list_runs_two_queries(venue, record_queries):
    await add_sop(venue)
    await add_sop(venue, title="Handwashing")

    with record_queries() as queries:
        await venue.staff.get("/sops")

    assert len(queries) == 2
