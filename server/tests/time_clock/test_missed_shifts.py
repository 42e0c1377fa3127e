async def test_past_shift_without_punches_is_listed_as_missed(driver):
    shift_id = await driver.add_shift("2027-01-11T09:00", "2027-01-11T17:00")

    missed_shifts = (await driver.get_timesheet())["missedShifts"]

    assert [shift["id"] for shift in missed_shifts] == [shift_id]


async def test_shifts_worked_in_one_session_are_not_missed(driver):
    await driver.add_shift("09:00", "13:00")
    await driver.add_shift("13:00", "17:00")
    await driver.record_session("09:00", "17:00")

    assert (await driver.get_timesheet())["missedShifts"] == []


async def test_shift_published_after_it_was_worked_is_not_missed(driver):
    await driver.record_session("09:00", "17:00")
    await driver.add_shift("09:00", "17:00")

    assert (await driver.get_timesheet())["missedShifts"] == []


async def test_shift_before_a_work_session_is_missed(driver):
    shift_id = await driver.add_shift("05:00", "09:00")
    await driver.record_session("09:00", "17:00")

    missed_shifts = (await driver.get_timesheet())["missedShifts"]

    assert [shift["id"] for shift in missed_shifts] == [shift_id]


async def test_work_session_of_the_previous_assignee_leaves_a_shift_missed(venue, driver):
    shift_id = await driver.add_shift("09:00", "17:00", client=venue.supervisor)
    await driver.record_session("09:00", "10:00", client=venue.supervisor)
    await venue.manager.patch(f"/shifts/{shift_id}", json={"memberId": venue.staff.member_id})
    driver.set_time("17:00")

    missed_shifts = (await driver.get_timesheet())["missedShifts"]

    assert [shift["id"] for shift in missed_shifts] == [shift_id]
