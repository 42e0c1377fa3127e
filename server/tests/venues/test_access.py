from shiftbell.venues.models import Member

ROUTE = "/approval-requests"


async def test_request_without_token_is_unauthenticated(anonymous):
    response = await anonymous.get(ROUTE)

    assert response.status_code == 401
    assert response.json() == {"code": "UNAUTHENTICATED", "message": "Please sign in again."}


async def test_member_of_another_venue_is_forbidden(venue, other_venue):
    response = await other_venue.owner.get(ROUTE, headers={"X-Venue-Id": venue.id})

    assert (response.status_code, response.json()["code"]) == (403, "NOT_A_MEMBER")


async def test_deactivation_applies_to_the_next_request(venue):
    await venue.update_record(Member, venue.staff.member_id, active=False)

    response = await venue.staff.get(ROUTE)

    assert (response.status_code, response.json()["code"]) == (403, "MEMBER_DEACTIVATED")


async def test_access_check_is_one_query(venue, record_queries):
    with record_queries() as queries:
        await venue.staff.get(ROUTE)

    assert len([query for query in queries if "approval_requests" not in query]) == 1


async def test_kiosk_accepts_the_right_pin(venue):
    cook = await venue.add_member(pin="1234")
    kiosk = await venue.add_kiosk(member_id=cook.member_id, pin="1234")

    assert (await kiosk.get(ROUTE)).status_code == 200


async def test_five_wrong_pins_lock_the_right_pin(venue):
    cook = await venue.add_member(pin="1234")
    kiosk = await venue.add_kiosk(member_id=cook.member_id, pin="1234")
    for _ in range(5):
        await kiosk.get(ROUTE, headers={"X-Member-Pin": "0000"})

    response = await kiosk.get(ROUTE)

    assert (response.status_code, response.json()["code"]) == (403, "PIN_LOCKED")


async def test_pin_lock_ends_after_15_minutes(venue, clock):
    cook = await venue.add_member(pin="1234")
    kiosk = await venue.add_kiosk(member_id=cook.member_id, pin="1234")
    for _ in range(5):
        await kiosk.get(ROUTE, headers={"X-Member-Pin": "0000"})

    clock.advance_time(minutes=15)

    assert (await kiosk.get(ROUTE)).status_code == 200
