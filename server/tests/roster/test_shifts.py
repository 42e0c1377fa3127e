import asyncio

import pytest

from shiftbell.venues.models import Department, Member
from tests.roster.helpers import WEEK, add_draft, add_published_shift, build_shift, list_shifts


async def test_new_shift_is_a_draft_with_its_date_and_hours(venue):
    shift = await add_draft(venue, "13T09:00", "13T17:30")

    assert (shift["status"], shift["date"], shift["hours"]) == ("draft", "2027-01-13", 8.5)


@pytest.mark.parametrize(
    ("end", "expected_status"),
    [("13T08:00", 422), ("13T09:00", 422), ("14T01:00", 201), ("14T01:01", 422)],
)
async def test_shift_must_end_after_its_start_and_within_16_hours(venue, end, expected_status):
    response = await venue.manager.post("/shifts", json=build_shift(venue, "13T09:00", end))

    assert response.status_code == expected_status


async def test_create_shift_rejects_overlap_with_a_draft(venue):
    await add_draft(venue, "13T09:00", "13T17:00")

    response = await venue.manager.post("/shifts", json=build_shift(venue, "13T16:00", "13T20:00"))

    assert response.status_code == 409
    assert response.json() == {
        "code": "SHIFT_OVERLAP",
        "message": "Sam Staff already has a shift on Wed 13 Jan, 09:00 – 17:00.",
    }


@pytest.mark.parametrize("times", [("13T17:00", "13T20:00"), ("13T06:00", "13T09:00")])
async def test_touching_shifts_are_allowed(venue, times):
    await add_draft(venue, "13T09:00", "13T17:00")

    response = await venue.manager.post("/shifts", json=build_shift(venue, *times))

    assert response.status_code == 201


async def test_overnight_shift_overlaps_the_next_morning(venue):
    await add_draft(venue, "13T22:00", "14T06:00")

    response = await venue.manager.post("/shifts", json=build_shift(venue, "14T05:00", "14T09:00"))

    assert response.status_code == 409


async def test_cancelled_shift_does_not_count_as_an_overlap(venue):
    shift = await add_published_shift(venue)
    await venue.manager.delete(f"/shifts/{shift['id']}")

    response = await venue.manager.post("/shifts", json=build_shift(venue))

    assert response.status_code == 201


async def test_simultaneous_overlapping_saves_create_one_shift(venue):
    responses = await asyncio.gather(
        *(venue.manager.post("/shifts", json=build_shift(venue)) for _ in range(5))
    )

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409, 409]
    assert len(await list_shifts(venue.manager)) == 1


async def test_simultaneous_moves_to_the_same_time_apply_one(venue, colleague):
    shifts = [await add_draft(venue, memberId=None), await add_draft(venue, memberId=None)]
    move = {"memberId": colleague.member_id}

    responses = await asyncio.gather(
        *(venue.manager.patch(f"/shifts/{shift['id']}", json=move) for shift in shifts)
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


@pytest.mark.parametrize(
    ("start", "end", "expected_hours"),
    [
        ("2027-03-27T23:00:00+00:00", "2027-03-28T07:00:00+01:00", 7.0),
        ("2027-10-30T23:00:00+01:00", "2027-10-31T07:00:00+00:00", 9.0),
    ],
)
async def test_hours_follow_a_clock_change(venue, start, end, expected_hours):
    assert (await add_draft(venue, start, end))["hours"] == expected_hours


async def test_sunday_night_shift_belongs_to_the_week_it_starts_in(venue):
    await add_draft(venue, "17T22:00", "18T06:00")

    next_week = {"startDate": "2027-01-18", "endDate": "2027-01-24"}
    assert len(await list_shifts(venue.manager, WEEK)) == 1
    assert await list_shifts(venue.manager, next_week) == []


async def test_shift_date_is_the_venue_date(venue):
    shift = await add_draft(venue, "2027-07-01T23:30:00Z", "2027-07-02T05:00:00Z")

    assert shift["date"] == "2027-07-02"


async def test_batch_adds_one_shift_on_several_days(venue):
    shifts = [build_shift(venue, f"{day}T09:00", f"{day}T17:00") for day in (13, 14, 15)]

    response = await venue.manager.post("/shifts/batch", json={"shifts": shifts})

    assert [shift["date"] for shift in response.json()] == [
        "2027-01-13",
        "2027-01-14",
        "2027-01-15",
    ]


async def test_batch_with_one_overlap_adds_nothing(venue):
    shifts = [build_shift(venue), build_shift(venue, "13T16:00", "13T20:00")]

    response = await venue.manager.post("/shifts/batch", json={"shifts": shifts})

    assert response.status_code == 409
    assert await list_shifts(venue.manager) == []


async def test_deactivated_member_cannot_be_rostered(venue):
    await venue.update_record(Member, venue.staff.member_id, active=False)

    response = await venue.manager.post("/shifts", json=build_shift(venue))

    assert response.json()["code"] == "INACTIVE_MEMBER"


async def test_archived_department_takes_no_new_shift(venue):
    await venue.update_record(Department, venue.department_id, archived=True)

    response = await venue.manager.post("/shifts", json=build_shift(venue))

    assert response.json()["code"] == "ARCHIVED_DEPARTMENT"


async def test_member_of_another_venue_is_not_found(venue, other_venue):
    body = build_shift(venue, memberId=other_venue.staff.member_id)

    assert (await venue.manager.post("/shifts", json=body)).status_code == 404


async def test_edit_keeps_the_fields_that_it_omits(venue):
    shift = await add_draft(venue, note="Delivery at ten")

    response = await venue.manager.patch(
        f"/shifts/{shift['id']}", json={"end": "2027-01-13T18:00:00Z"}
    )

    assert response.json() == shift | {"end": "2027-01-13T18:00:00Z", "hours": 9.0}


async def test_null_member_makes_a_shift_open(venue):
    shift = await add_draft(venue)

    response = await venue.manager.patch(f"/shifts/{shift['id']}", json={"memberId": None})

    assert response.json()["memberId"] is None


async def test_cancelled_shift_leaves_the_roster_and_keeps_its_record(venue):
    shift = await add_published_shift(venue)

    await venue.manager.delete(f"/shifts/{shift['id']}")

    assert await list_shifts(venue.staff) == []
    assert (await venue.staff.get(f"/shifts/{shift['id']}")).json()["status"] == "cancelled"


async def test_cancelled_shift_cannot_be_edited(venue):
    shift = await add_published_shift(venue)
    await venue.manager.delete(f"/shifts/{shift['id']}")

    response = await venue.manager.patch(f"/shifts/{shift['id']}", json={"note": "Back on"})

    assert response.json()["code"] == "SHIFT_CANCELLED"


async def test_deleting_drafts_keeps_published_shifts(venue):
    published_shift = await add_published_shift(venue)
    await add_draft(venue, "14T09:00", "14T17:00")

    await venue.manager.delete("/roster/drafts", params=WEEK)

    assert await list_shifts(venue.manager) == [published_shift]


async def test_presets_list_the_most_used_times_first(venue):
    await add_draft(venue, "13T07:00", "13T15:30")
    await add_draft(venue, "14T07:00", "14T15:30")
    await add_draft(venue, "15T17:00", "16T00:30")

    presets = (await venue.manager.get("/roster/presets")).json()

    assert [(preset["startTime"], preset["endTime"]) for preset in presets] == [
        ("07:00", "15:30"),
        ("17:00", "00:30"),
    ]


async def test_list_shifts_uses_two_queries(venue, record_queries):
    await add_draft(venue)
    await add_draft(venue, memberId=None)

    with record_queries() as queries:
        await list_shifts(venue.manager)

    assert len(queries) == 2


async def test_department_filter_excludes_the_shifts_of_another_department(venue):
    await add_draft(venue)
    bar_week = WEEK | {"departmentId": await venue.add_department("Bar")}

    assert await list_shifts(venue.manager, bar_week) == []
