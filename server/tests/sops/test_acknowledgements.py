from shiftbell.venues.models import Member
from tests.sops.helpers import add_sop, put_sop


async def acknowledge_sop(client, sop, version=1):
    return await client.put(f"/sops/{sop['id']}/versions/{version}/acknowledgement")


async def list_unread_names(venue, sop):
    readers = (await venue.manager.get(f"/sops/{sop['id']}/readers")).json()
    return [reader["displayName"] for reader in readers if reader["acknowledgedAt"] is None]


async def test_manager_sees_who_has_not_read(venue):
    sop = await add_sop(venue)

    await acknowledge_sop(venue.staff, sop)

    assert await list_unread_names(venue, sop) == ["Olivia Owner", "Sofia Supervisor"]


async def test_repeated_acknowledgement_keeps_the_first_time(venue, clock):
    sop = await add_sop(venue)
    await acknowledge_sop(venue.staff, sop)
    clock.advance_time(hours=1)

    response = await acknowledge_sop(venue.staff, sop)

    assert response.json()["acknowledgedAt"] == "2027-01-12T09:00:00Z"


async def test_new_version_must_be_read_again(venue):
    sop = await add_sop(venue)
    await acknowledge_sop(venue.staff, sop)

    await put_sop(venue, sop, title="Chilling")

    assert "Sam Staff" in await list_unread_names(venue, sop)


async def test_readers_exclude_other_departments(venue):
    await venue.add_member(name="Bea Bartender", department_ids=[])
    sop = await add_sop(venue)

    assert "Bea Bartender" not in await list_unread_names(venue, sop)


async def test_venue_wide_sop_applies_to_every_department(venue):
    await venue.add_member(name="Bea Bartender", department_ids=[])
    sop = await add_sop(venue, departmentId=None)

    assert "Bea Bartender" in await list_unread_names(venue, sop)


async def test_readers_exclude_deactivated_members(venue):
    await venue.update_record(Member, venue.staff.member_id, active=False)
    sop = await add_sop(venue)

    assert "Sam Staff" not in await list_unread_names(venue, sop)


async def test_member_acknowledges_under_a_kiosk_pin(venue):
    cook = await venue.add_member(name="Casey Cook", pin="1234")
    kiosk = await venue.add_kiosk(member_id=cook.member_id, pin="1234")
    sop = await add_sop(venue)

    await acknowledge_sop(kiosk, sop)

    assert "Casey Cook" not in await list_unread_names(venue, sop)


async def test_unpublished_version_cannot_be_acknowledged(venue):
    sop = await add_sop(venue)

    assert (await acknowledge_sop(venue.staff, sop, version=2)).status_code == 404


async def test_staff_cannot_list_readers(venue):
    sop = await add_sop(venue)

    assert (await venue.staff.get(f"/sops/{sop['id']}/readers")).status_code == 403


async def test_each_version_notifies_its_readers(venue, clock):
    sop = await add_sop(venue)
    clock.advance_time(hours=1)

    await put_sop(venue, sop, title="Chilling")

    notifications = (await venue.staff.get("/notifications")).json()["items"]
    assert [(row["title"], row["body"]) for row in notifications] == [
        ("Procedure updated", "Chilling"),
        ("New procedure to read", "Cooling cooked food"),
    ]


async def test_publishing_does_not_notify_the_author(venue):
    await add_sop(venue)

    assert (await venue.manager.get("/notifications")).json()["items"] == []
