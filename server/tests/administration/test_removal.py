from uuid import UUID

import pytest
from sqlalchemy import text

from shiftbell.auth.models import User
from shiftbell.core.models import load_metadata
from shiftbell.venues.models import Member, Role
from tests.checklists.helpers import add_run, complete_run
from tests.factories import START_TIME
from tests.inventory.helpers import add_item, get_report, post_decision, post_waste
from tests.posts.helpers import add_comment, add_post
from tests.roster.helpers import add_published_shift, get_assignee_id
from tests.time_clock.helpers import build_replacement


async def dump_database(open_context):
    async with open_context() as context:
        rows = [
            row
            for table_name in load_metadata().tables
            for row in await context.session.scalars(text(f'SELECT t::text FROM "{table_name}" t'))
        ]
    return "\n".join(rows).lower()


async def correct_clock_out(driver, *, author, reason):
    _, clock_out = await driver.record_session("09:00", "17:00")
    change = build_replacement(clock_out, "16:00")
    (await driver.correct_punches(change, client=author, reason=reason)).raise_for_status()


async def test_deleted_account_cannot_be_used(venue):
    await venue.staff.delete("/me")

    assert (await venue.staff.get("/me")).status_code == 401


async def test_deleted_members_keep_separate_former_member_timesheets(venue, driver):
    colleague = await venue.add_member()
    await driver.record_session("09:00", "17:00")
    await driver.record_session("17:00", "23:00", client=colleague)

    await venue.staff.delete("/me")
    await colleague.delete("/me")

    timesheets = (await venue.manager.get("/timesheets?weekStart=2027-01-11")).json()
    assert sorted((week["displayName"], week["hours"]) for week in timesheets) == [
        ("Former member", 6),
        ("Former member", 8),
    ]


async def test_database_holds_no_personal_data_of_a_deleted_user(venue, driver, open_context):
    cook = await venue.add_member(name="Zebulon Quist", pin="1234")
    await venue.update_record(User, cook.user_id, email="zebulon@example.com")
    await venue.update_record(Member, cook.member_id, payroll_id="QUIST-1")
    shift = await add_published_shift(venue, memberId=cook.member_id)
    time_off = {"startDate": "2027-02-01", "endDate": "2027-02-02", "note": "Zebulon's wedding"}
    responses = [
        await cook.post("/auth/magic", json={"email": "zebulon@example.com"}),
        await cook.post(f"/shifts/{shift['id']}/offer", json={}),
        await cook.post("/time-off", json=time_off),
        await driver.post_punch("in", "09:00", client=cook),
        await post_waste(cook, await add_item(venue), 50),
    ]
    assert all(response.is_success for response in responses)
    await complete_run(cook, await add_run(venue), value=8, note="Moved food")
    await add_post(cook, kind="fault", title="Zebulon's locker is stuck")
    await add_comment(cook, await add_post(venue.manager), "Thanks, Zebulon here")

    await cook.delete("/me")

    dump = await dump_database(open_context)
    assert [word for word in ("zebulon", "quist") if word in dump] == []


@pytest.mark.parametrize("author_role", ["staff", "manager"])
async def test_account_deletion_erases_correction_reasons(venue, driver, open_context, author_role):
    await correct_clock_out(driver, author=getattr(venue, author_role), reason="Migraine")

    await venue.staff.delete("/me")

    assert "migraine" not in await dump_database(open_context)


async def test_account_deletion_erases_decision_notes(venue, driver, open_context):
    await correct_clock_out(driver, author=venue.staff, reason="Left early")
    (request,) = await driver.list_requests()
    response = await venue.manager.post(
        f"/punch-requests/{request['id']}/decision",
        json={"isApproved": True, "note": "Hope the migraine is over"},
    )
    response.raise_for_status()

    await venue.staff.delete("/me")

    assert "migraine" not in await dump_database(open_context)


async def test_account_deletion_erases_the_note_of_declined_waste(venue, open_context):
    request = (await post_waste(venue.staff, await add_item(venue), 50, note="Migraine")).json()
    (await post_decision(venue.manager, request["id"], is_approved=False)).raise_for_status()

    await venue.staff.delete("/me")

    assert "migraine" not in await dump_database(open_context)


async def test_pending_waste_of_a_deleted_member_can_be_approved(venue):
    request = (await post_waste(venue.staff, await add_item(venue), 50, note="Migraine")).json()
    await venue.staff.delete("/me")

    await post_decision(venue.manager, request["id"])

    assert (await get_report(venue))["totalCost"] == 200


async def test_account_deletion_keeps_the_hold_reason_of_a_punch(venue, driver):
    await driver.post_punch("out", "17:00", clockedInElsewhere=True)

    await venue.staff.delete("/me")

    (request,) = await driver.list_requests()
    assert request["note"] == "Says they clocked in on another device."


async def test_deleted_manager_leaves_the_reasons_for_correcting_a_colleague(venue, driver):
    await correct_clock_out(driver, author=venue.manager, reason="Left early")

    await venue.manager.delete("/me")

    (session,) = (await driver.get_timesheet(client=venue.owner))["workSessions"]
    assert session["editReason"] == "Left early"


async def test_account_deletion_anonymizes_every_membership(venue, other_venue, open_context):
    second_member = Member(
        venue_id=UUID(other_venue.id),
        user_id=UUID(venue.staff.user_id),
        display_name="Sam Staff",
        role=Role.STAFF,
        created_at=START_TIME,
    )
    await other_venue.insert_records(second_member)

    await venue.staff.delete("/me")

    async with open_context() as context:
        member = await context.session.get_one(Member, second_member.id)
    assert member.display_name == "Former member"


async def test_account_deletion_keeps_waste_in_the_report(venue):
    await post_waste(venue.staff, await add_item(venue), 2)

    await venue.staff.delete("/me")

    assert (await get_report(venue))["totalCost"] == 8


async def test_owner_cannot_delete_their_account(venue):
    response = await venue.owner.delete("/me")

    assert response.json() == {
        "code": "OWNS_VENUE",
        "message": "You own Test Hotel. Transfer ownership or delete the venue first.",
    }


async def test_removal_unassigns_future_shifts(venue):
    shift = await add_published_shift(venue)

    await venue.manager.delete(f"/members/{venue.staff.member_id}")

    assert await get_assignee_id(venue, shift) is None


async def test_removed_member_keeps_their_account_without_the_venue(venue):
    await venue.manager.delete(f"/members/{venue.staff.member_id}")

    assert (await venue.staff.get("/venues/mine")).json() == []


@pytest.mark.parametrize("role", ["manager", "owner"])
async def test_manager_cannot_remove_a_manager_or_the_owner(venue, role):
    target = venue.owner if role == "owner" else await venue.add_member("manager")

    assert (await venue.manager.delete(f"/members/{target.member_id}")).status_code == 403


async def test_owner_cannot_remove_themselves(venue):
    assert (await venue.owner.delete(f"/members/{venue.owner.member_id}")).status_code == 409
