import asyncio

from tests.helpers import list_notification_titles
from tests.roster.helpers import WEEK, add_draft, add_published_shift, build_shift, list_shifts


async def test_staff_do_not_see_drafts(venue):
    shift = await add_draft(venue)

    assert await list_shifts(venue.staff) == []
    assert (await venue.staff.get(f"/shifts/{shift['id']}")).status_code == 404


async def test_staff_see_published_shifts(venue):
    shift = await add_draft(venue)

    await venue.manager.post("/shifts/publish", json=WEEK)

    assert await list_shifts(venue.staff) == [shift | {"status": "published"}]


async def test_publishing_leaves_drafts_outside_the_range(venue):
    await add_draft(venue, "18T09:00", "18T17:00")

    assert (await venue.manager.post("/shifts/publish", json=WEEK)).json() == []


async def test_publishing_notifies_each_member_once(venue, colleague):
    await add_draft(venue, "13T09:00", "13T17:00")
    await add_draft(venue, "14T09:00", "14T17:00")
    await add_draft(venue, memberId=None)

    await asyncio.gather(*(venue.manager.post("/shifts/publish", json=WEEK) for _ in range(2)))

    assert await list_notification_titles(venue.staff) == ["You have new shifts"]
    assert await list_notification_titles(colleague) == ["Open shifts available"]


async def test_editing_a_draft_notifies_nobody(venue):
    shift = await add_draft(venue)

    await venue.manager.patch(f"/shifts/{shift['id']}", json={"roleLabel": "Porter"})

    assert await list_notification_titles(venue.staff) == []


async def test_saving_a_published_shift_twice_notifies_of_one_change(venue):
    shift = await add_published_shift(venue)

    for _ in range(2):
        await venue.manager.patch(f"/shifts/{shift['id']}", json={"roleLabel": "Porter"})

    assert await list_notification_titles(venue.staff) == [
        "You have new shifts",
        "Your shift has changed",
    ]


async def test_moving_a_published_shift_notifies_both_members(venue, colleague):
    shift = await add_published_shift(venue)

    await venue.manager.patch(f"/shifts/{shift['id']}", json={"memberId": colleague.member_id})

    assert "You've been taken off a shift" in await list_notification_titles(venue.staff)
    assert await list_notification_titles(colleague) == ["You have a new shift"]


async def test_cancelling_a_published_shift_notifies_its_member(venue):
    shift = await add_published_shift(venue)

    await venue.manager.delete(f"/shifts/{shift['id']}")

    assert "Your shift has been cancelled" in await list_notification_titles(venue.staff)


async def test_staff_cannot_add_a_shift(venue):
    assert (await venue.staff.post("/shifts", json=build_shift(venue))).status_code == 403


async def test_supervisor_sees_only_their_departments_drafts(venue):
    kitchen_draft = await add_draft(venue)
    await add_draft(venue, memberId=None, departmentId=await venue.add_department("Bar"))

    assert await list_shifts(venue.supervisor) == [kitchen_draft]


async def test_supervisor_publishes_only_their_departments_drafts(venue):
    kitchen_draft = await add_draft(venue)
    await add_draft(venue, memberId=None, departmentId=await venue.add_department("Bar"))

    await venue.supervisor.post("/shifts/publish", json=WEEK)

    assert await list_shifts(venue.staff) == [kitchen_draft | {"status": "published"}]


async def test_supervisor_cannot_move_a_shift_out_of_their_department(venue):
    shift = await add_draft(venue)
    move = {"departmentId": await venue.add_department("Bar")}

    assert (await venue.supervisor.patch(f"/shifts/{shift['id']}", json=move)).status_code == 403


async def test_supervisor_cannot_move_a_shift_into_their_department(venue):
    shift = await add_published_shift(venue, departmentId=await venue.add_department("Bar"))
    move = {"departmentId": venue.department_id}

    assert (await venue.supervisor.patch(f"/shifts/{shift['id']}", json=move)).status_code == 403


async def test_overlap_refusal_hides_the_times_of_another_departments_draft(venue):
    await add_draft(venue, departmentId=await venue.add_department("Bar"))

    response = await venue.supervisor.post("/shifts", json=build_shift(venue))

    assert response.json()["message"] == "Sam Staff already has a shift planned at that time."
