import pytest

from shiftbell.posts.queries import list_unread_posts
from tests.posts.helpers import add_post


@pytest.fixture
def list_unread_titles(open_member_context):
    async def list_titles(client):
        async with open_member_context(client) as context:
            return [post.title for post in await list_unread_posts(context)]

    return list_titles


@pytest.fixture
async def handover_note(venue):
    return await add_post(
        venue.supervisor, kind="handover", departmentId=venue.department_id, body="Soup is on"
    )


async def list_handover_bodies(client):
    return [post["body"] for post in (await client.get("/posts/handover-notes")).json()]


async def test_post_is_unread_until_opened(venue, list_unread_titles):
    post = await add_post(venue.manager)

    await venue.staff.post(f"/posts/{post['id']}/read")

    assert await list_unread_titles(venue.staff) == []
    assert await list_unread_titles(venue.supervisor) == ["Wedding"]


async def test_own_post_is_not_unread(venue, list_unread_titles):
    await add_post(venue.manager)

    assert await list_unread_titles(venue.manager) == []


async def test_fixed_fault_is_not_unread(venue, list_unread_titles):
    post = await add_post(venue.supervisor, kind="fault", title="Leak")

    await venue.supervisor.patch(f"/posts/{post['id']}", json={"isFixed": True})

    assert await list_unread_titles(venue.staff) == []


async def test_only_pinned_posts_stay_unread_after_14_days(venue, clock, list_unread_titles):
    await add_post(venue.manager, title="Pinned", isPinned=True)
    await add_post(venue.manager, title="Not pinned")

    clock.advance_time(days=14)

    assert await list_unread_titles(venue.staff) == ["Pinned"]


async def test_opening_a_post_reads_its_notification(venue):
    post = await add_post(venue.manager)

    await venue.staff.post(f"/posts/{post['id']}/read")

    assert (await venue.staff.get("/notifications/unread-count")).json() == {"unreadCount": 0}


async def test_readers_list_the_audience_with_first_read_times(venue, clock):
    await venue.add_member(name="Other Department", department_ids=[])
    post = await add_post(venue.supervisor, departmentId=venue.department_id)
    await venue.manager.post(f"/posts/{post['id']}/read")
    clock.advance_time(hours=1)
    await venue.manager.post(f"/posts/{post['id']}/read")

    readers = (await venue.supervisor.get(f"/posts/{post['id']}/readers")).json()

    assert [(reader["displayName"], reader["readAt"]) for reader in readers] == [
        ("Olivia Owner", None),
        ("Sam Staff", None),
        ("Marco Manager", "2027-01-12T09:00:00Z"),
    ]


@pytest.mark.parametrize(("pin", "expected_names"), [("1234", ["Pat Porter"]), (None, [])])
async def test_readers_include_a_member_without_an_account_who_has_a_pin(
    venue, pin, expected_names
):
    department_id = await venue.add_department("Housekeeping")
    body = {"displayName": "Pat Porter", "departmentIds": [department_id], "pin": pin}
    await venue.manager.post("/members", json=body)
    post = await add_post(venue.manager, departmentId=department_id)

    readers = (await venue.manager.get(f"/posts/{post['id']}/readers")).json()

    assert [reader["displayName"] for reader in readers] == expected_names


@pytest.mark.usefixtures("handover_note")
async def test_handover_note_is_shown_to_its_department_only(venue):
    other_manager = await venue.add_member("manager", department_ids=[])

    assert await list_handover_bodies(venue.staff) == ["Soup is on"]
    assert await list_handover_bodies(other_manager) == []


async def test_handover_note_is_shown_to_each_member_until_they_read_it(venue, handover_note):
    await venue.staff.post(f"/posts/{handover_note['id']}/read")

    assert await list_handover_bodies(venue.staff) == []
    assert await list_handover_bodies(venue.manager) == ["Soup is on"]


async def test_handover_note_that_a_colleague_read_ends_after_a_day(venue, handover_note, clock):
    await venue.manager.post(f"/posts/{handover_note['id']}/read")

    clock.advance_time(hours=24)

    assert await list_handover_bodies(venue.staff) == []


@pytest.mark.usefixtures("handover_note")
async def test_handover_note_that_nobody_read_outlasts_closed_days(venue, clock):
    clock.advance_time(days=3)

    assert await list_handover_bodies(venue.staff) == ["Soup is on"]


@pytest.mark.usefixtures("handover_note")
async def test_handover_note_is_shown_on_a_kiosk(venue):
    member = await venue.add_member(pin="1234")
    kiosk = await venue.add_kiosk(member_id=member.member_id, pin="1234")

    assert await list_handover_bodies(kiosk) == ["Soup is on"]
