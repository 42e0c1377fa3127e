from uuid import UUID, uuid4

import pytest

from shiftbell.roster.models import Shift
from tests.helpers import get_refusal
from tests.time_clock.helpers import build_insertion, build_replacement, build_void


@pytest.fixture
async def recorded_punches(driver):
    return await driver.record_session("09:00", "17:00")


@pytest.fixture
def earlier_clock_out(recorded_punches):
    return build_replacement(recorded_punches[1], "16:00")


async def test_correction_changes_the_hours(driver, earlier_clock_out):
    await driver.correct_punches(earlier_clock_out)

    assert (await driver.get_timesheet())["hours"] == 7.0


async def test_correction_flags_the_timesheet_as_edited(driver, earlier_clock_out):
    await driver.correct_punches(earlier_clock_out)

    assert "edited" in (await driver.get_timesheet())["flags"]


async def test_correction_appends_a_row_and_keeps_the_original(driver, earlier_clock_out):
    await driver.correct_punches(earlier_clock_out, reason="Left early")

    punches = (await driver.get_timesheet())["punches"]

    assert [
        (punch["source"], punch["editedByName"], punch["editReason"], bool(punch["workSessionId"]))
        for punch in punches
    ] == [
        ("self", None, None, True),
        ("edit", "Marco Manager", "Left early", True),
        ("self", None, None, False),
    ]


async def test_repeated_id_returns_the_first_edits(driver):
    changes = [build_insertion("in", "07:00"), build_insertion("out", "08:00")]
    correction_id = str(uuid4())
    first_response = await driver.correct_punches(*changes, id=correction_id)

    retry_response = await driver.correct_punches(*changes, id=correction_id)

    assert (retry_response.status_code, retry_response.json()) == (201, first_response.json())


async def test_repeated_id_raises_one_request(venue, driver, earlier_clock_out):
    correction_id = str(uuid4())

    for _ in range(2):
        await driver.correct_punches(earlier_clock_out, client=venue.staff, id=correction_id)

    assert len(await driver.list_requests()) == 1


async def test_id_of_another_authors_correction_is_refused(venue, driver, earlier_clock_out):
    correction_id = str(uuid4())
    await driver.correct_punches(earlier_clock_out, id=correction_id)

    response = await driver.correct_punches(earlier_clock_out, client=venue.staff, id=correction_id)

    assert response.json()["code"] == "DUPLICATE_RECORD"


async def test_id_of_another_members_correction_is_refused(venue, driver):
    change, correction_id = build_insertion("in", "08:00"), str(uuid4())
    await driver.correct_punches(change, id=correction_id)

    response = await driver.correct_punches(change, member=venue.supervisor, id=correction_id)

    assert get_refusal(response) == (409, "DUPLICATE_RECORD")


async def test_clock_out_before_the_clock_in_is_refused(driver, recorded_punches):
    response = await driver.correct_punches(build_replacement(recorded_punches[1], "08:00"))

    assert get_refusal(response) == (409, "INVALID_SEQUENCE")
    assert len((await driver.get_timesheet())["punches"]) == 2


async def test_blank_reason_is_refused(driver, earlier_clock_out):
    response = await driver.correct_punches(earlier_clock_out, reason="  ")

    assert response.json()["fieldErrors"] == {"reason": "This is required."}


async def test_future_time_is_refused(driver, recorded_punches):
    response = await driver.correct_punches(build_replacement(recorded_punches[1], "17:01"))

    assert response.json()["message"] == "That time is in the future. Enter an earlier one."


@pytest.mark.usefixtures("recorded_punches")
async def test_break_is_inserted_as_a_pair(driver):
    await driver.correct_punches(
        build_insertion("break_start", "12:00"), build_insertion("break_end", "12:45")
    )

    timesheet = await driver.get_timesheet()

    assert (timesheet["hours"], timesheet["breakMinutes"]) == (7.25, 45)


async def test_added_session_is_matched_to_its_missed_shift(driver):
    await driver.add_shift("2027-01-11T09:00", "2027-01-11T17:00")

    await driver.correct_punches(
        build_insertion("in", "2027-01-11T09:00"), build_insertion("out", "2027-01-11T17:00")
    )

    timesheet = await driver.get_timesheet()
    assert (timesheet["missedShifts"], timesheet["hours"]) == ([], 8.0)


async def test_voiding_every_punch_removes_the_session(driver, recorded_punches):
    await driver.correct_punches(*map(build_void, recorded_punches))

    timesheet = await driver.get_timesheet()

    assert (timesheet["workSessions"], len(timesheet["punches"])) == ([], 4)


async def test_moving_the_clock_in_moves_the_session_to_another_week(driver):
    clock_in, _ = await driver.record_session("2027-01-11T00:30", "2027-01-11T07:00")

    await driver.correct_punches(build_replacement(clock_in, "2027-01-10T23:00"))

    previous_week = await driver.get_timesheet("2027-01-04")
    assert (previous_week["hours"], len(previous_week["punches"])) == (8.0, 2)
    assert (await driver.get_timesheet())["hours"] == 0


async def test_punch_moved_to_another_week_has_its_original_time(driver):
    clock_in, _ = await driver.record_session("2027-01-11T00:30", "2027-01-11T07:00")

    await driver.correct_punches(build_replacement(clock_in, "2027-01-10T23:00"))

    punches = (await driver.get_timesheet("2027-01-04"))["punches"]
    assert [punch["replacedEffectiveAt"] for punch in punches] == ["2027-01-11T00:30:00Z", None]


async def test_week_lists_the_edit_that_moved_its_punch_away(driver):
    clock_in, _ = await driver.record_session("2027-01-11T00:30", "2027-01-11T07:00")

    await driver.correct_punches(build_replacement(clock_in, "2027-01-10T23:00"))

    punches = (await driver.get_timesheet("2027-01-11"))["punches"]
    assert [punch["replacedPunchId"] for punch in punches] == [None, None, clock_in["id"]]


async def test_replaced_punch_cannot_be_corrected_again(driver, earlier_clock_out):
    await driver.correct_punches(earlier_clock_out)

    assert get_refusal(await driver.correct_punches(earlier_clock_out)) == (409, "PUNCH_CHANGED")


async def test_punch_of_another_member_is_not_found(driver, venue, earlier_clock_out):
    response = await driver.correct_punches(earlier_clock_out, member=venue.supervisor)

    assert response.status_code == 404


@pytest.mark.parametrize(
    ("role", "is_same_department", "expected_status_code"),
    [("supervisor", True, 201), ("supervisor", False, 403), ("staff", True, 403)],
)
async def test_correcting_another_member_needs_supervision(
    driver, venue, earlier_clock_out, role, is_same_department, expected_status_code
):
    editor = await venue.add_member(role, department_ids=None if is_same_department else [])

    response = await driver.correct_punches(earlier_clock_out, client=editor)

    assert response.status_code == expected_status_code


class TestSupervisorsOwnCorrection:
    @pytest.fixture
    async def correction_response(self, driver, venue):
        _, clock_out = await driver.record_session("09:00", "17:00", client=venue.supervisor)
        return await driver.correct_punches(
            build_replacement(clock_out, "16:00"), client=venue.supervisor, member=venue.supervisor
        )

    async def test_is_stored_as_a_request(self, correction_response):
        assert correction_response.status_code == 202

    @pytest.mark.usefixtures("correction_response")
    async def test_cannot_be_approved_by_them(self, driver, venue):
        assert (await driver.post_decision(client=venue.supervisor)).status_code == 403


async def test_correction_request_names_the_change_and_reason(driver, venue, earlier_clock_out):
    await driver.correct_punches(earlier_clock_out, client=venue.staff, reason="Left early")

    (request,) = await driver.list_requests()

    assert request["summary"] == "Tue 12 Jan: clock-out 17:00 → 16:00"
    assert request["note"] == "Left early"


async def test_correction_request_names_the_original_date(driver, venue, recorded_punches):
    clock_in, clock_out = recorded_punches
    await driver.correct_punches(
        build_replacement(clock_in, "2027-01-11T09:00"),
        build_replacement(clock_out, "2027-01-11T17:00"),
        client=venue.staff,
    )

    (request,) = await driver.list_requests()

    assert request["summary"] == (
        "Mon 11 Jan: clock-in 09:00 (was Tue 12 Jan, 09:00),"
        " clock-out 17:00 (was Tue 12 Jan, 17:00)"
    )


async def test_undecided_correction_leaves_the_hours(driver, venue, earlier_clock_out):
    await driver.correct_punches(earlier_clock_out, client=venue.staff)

    assert (await driver.get_timesheet())["hours"] == 8.0


@pytest.mark.parametrize(("is_approved", "expected_hours"), [(True, 7.0), (False, 8.0)])
async def test_supervisor_decides_a_correction(
    driver, venue, earlier_clock_out, is_approved, expected_hours
):
    await driver.correct_punches(earlier_clock_out, client=venue.staff)

    await driver.post_decision(is_approved=is_approved, client=venue.supervisor)

    assert (await driver.get_timesheet())["hours"] == expected_hours


async def test_correction_request_goes_to_the_department_of_the_shift(driver, venue):
    bar_id = await venue.add_department("Bar")
    cook = await venue.add_member(department_ids=[bar_id, venue.department_id])
    await driver.add_shift("09:00", "17:00", client=cook)
    _, clock_out = await driver.record_session("09:00", "17:00", client=cook)
    await driver.correct_punches(build_replacement(clock_out, "16:00"), client=cook, member=cook)

    response = await driver.post_decision(client=venue.supervisor)

    assert response.status_code == 200


async def test_correction_request_skips_a_department_that_the_member_is_not_in(driver, venue):
    shift_id = await driver.add_shift("09:00", "17:00")
    await venue.update_record(
        Shift, shift_id, department_id=UUID(await venue.add_department("Bar"))
    )
    _, clock_out = await driver.record_session("09:00", "17:00")
    await driver.correct_punches(build_replacement(clock_out, "16:00"), client=venue.staff)

    assert (await driver.post_decision(client=venue.supervisor)).status_code == 200


async def test_correction_request_ignores_the_department_of_another_shift(driver, venue):
    bar_id = await venue.add_department("Bar")
    cook = await venue.add_member(department_ids=[venue.department_id, bar_id])
    other_shift_id = await driver.add_shift("06:00", "08:00", client=venue.manager)
    await venue.update_record(Shift, other_shift_id, department_id=UUID(bar_id))
    await driver.add_shift("09:00", "17:00", client=cook)
    _, clock_out = await driver.record_session("09:00", "17:00", client=cook)
    await driver.correct_punches(build_replacement(clock_out, "16:00"), client=cook, member=cook)

    assert (await driver.post_decision(client=venue.supervisor)).status_code == 200
