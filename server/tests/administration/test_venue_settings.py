from tests.inventory.helpers import add_item, post_waste


async def update_venue(venue, **fields):
    return await venue.manager.patch("/venue", json=fields)


async def test_update_keeps_absent_fields(venue):
    updated = (await update_venue(venue, name="The Ship")).json()

    assert (updated["name"], updated["currency"]) == ("The Ship", "GBP")


async def test_null_threshold_turns_overtime_off(venue):
    await update_venue(venue, overtimeThresholdHours=40)

    updated = (await update_venue(venue, overtimeThresholdHours=None)).json()

    assert updated["overtimeThresholdHours"] is None


async def test_currency_changes_before_money_is_recorded(venue):
    assert (await update_venue(venue, currency="eur")).json()["currency"] == "EUR"


async def test_currency_is_fixed_once_stock_has_a_cost(venue):
    await add_item(venue)

    assert (await update_venue(venue, currency="EUR")).json()["code"] == "CURRENCY_FIXED"


async def test_currency_is_fixed_once_a_rate_is_set(venue):
    await venue.add_rate(venue.staff, "12")

    assert (await update_venue(venue, currency="EUR")).json()["code"] == "CURRENCY_FIXED"


async def test_currency_stays_fixed_after_the_rate_of_an_approved_week_is_deleted(venue, driver):
    await venue.add_rate(venue.staff, "12")
    await driver.record_session("09:00", "17:00")
    await driver.approve_week(8)
    rates_path = f"/members/{venue.staff.member_id}/rates"
    (rate,) = (await venue.manager.get(rates_path)).json()
    (await venue.manager.delete(f"{rates_path}/{rate['id']}")).raise_for_status()

    assert (await update_venue(venue, currency="EUR")).status_code == 409


async def test_currency_stays_fixed_after_the_cost_of_pending_waste_is_cleared(venue):
    item_id = await add_item(venue, onHand=0)
    await post_waste(venue.staff, item_id, 3)
    (await venue.manager.patch(f"/items/{item_id}", json={"costPerUnit": 0})).raise_for_status()

    assert (await update_venue(venue, currency="JPY")).status_code == 409


async def test_currency_changes_after_a_week_is_approved_without_a_rate(venue, driver):
    await driver.record_session("09:00", "17:00")
    await driver.approve_week(8)

    assert (await update_venue(venue, currency="EUR")).status_code == 200


async def test_resending_the_fixed_currency_is_accepted(venue):
    await add_item(venue)

    assert (await update_venue(venue, name="The Ship", currency="GBP")).status_code == 200


async def test_week_start_is_fixed_after_the_first_approval(venue, driver):
    await driver.record_session("09:00", "17:00")
    await driver.approve_week(8)

    assert (await update_venue(venue, weekStartDay=6)).json()["code"] == "WEEK_START_FIXED"


async def test_week_start_stays_fixed_after_the_week_is_reopened(venue, driver):
    await driver.record_session("09:00", "17:00")
    await driver.approve_week(8)
    await driver.reopen_week()

    assert (await update_venue(venue, weekStartDay=6)).status_code == 409


async def test_time_zone_change_moves_no_work_session(venue, driver):
    await driver.record_session("20:00", "23:00")

    await update_venue(venue, timezone="Australia/Sydney")

    (session,) = (await driver.get_timesheet())["workSessions"]
    assert session["workDate"] == "2027-01-12"
