from uuid import UUID, uuid4

import pytest

from shiftbell.photos.models import Photo
from shiftbell.posts.queries import list_open_faults
from shiftbell.posts.service import delete_member_content
from tests.helpers import list_notification_titles
from tests.posts.helpers import add_comment, add_post, list_titles, post_to_noticeboard


async def test_staff_cannot_post_an_announcement(venue):
    assert (await post_to_noticeboard(venue.staff)).status_code == 403


async def test_supervisor_cannot_announce_to_another_department(venue):
    response = await post_to_noticeboard(
        venue.supervisor, departmentId=await venue.add_department("Bar")
    )

    assert response.status_code == 403


async def test_post_to_another_venues_department_is_not_found(venue, other_venue):
    response = await post_to_noticeboard(venue.manager, departmentId=other_venue.department_id)

    assert response.status_code == 404


@pytest.mark.parametrize(
    ("fields", "field_name"),
    [
        ({"title": "  "}, "title"),
        ({"body": "x" * 5001}, "body"),
        ({"kind": "handover", "body": "Soup is on"}, "departmentId"),
        ({"kind": "fault", "isPinned": True}, "isPinned"),
    ],
)
async def test_invalid_post_names_the_field(venue, fields, field_name):
    response = await post_to_noticeboard(venue.manager, **fields)

    assert list(response.json()["fieldErrors"]) == [field_name]


async def test_department_post_is_hidden_from_other_departments(venue):
    post = await add_post(venue.manager, departmentId=await venue.add_department("Bar"))

    assert await list_titles(venue.staff) == []
    assert (await venue.staff.get(f"/posts/{post['id']}")).status_code == 404


async def test_manager_sees_every_departments_posts(venue):
    await add_post(venue.owner, departmentId=await venue.add_department("Bar"))

    assert await list_titles(venue.manager) == ["Wedding"]


async def test_author_sees_a_fault_reported_to_another_department(venue):
    department_id = await venue.add_department("Maintenance")
    await add_post(venue.staff, kind="fault", title="Leak", departmentId=department_id)

    assert await list_titles(venue.staff) == ["Leak"]


async def test_list_filters_by_kind(venue):
    await add_post(venue.manager)
    await add_post(venue.staff, kind="fault", title="Leak")

    assert await list_titles(venue.staff, kind="fault") == ["Leak"]


async def test_list_is_newest_first_although_an_older_post_is_pinned(venue, clock):
    await add_post(venue.manager, title="Pinned", isPinned=True)
    clock.advance_time(minutes=1)
    await add_post(venue.manager, title="Newer")

    assert await list_titles(venue.staff) == ["Newer", "Pinned"]


async def test_announcement_notifies_only_its_department(venue):
    other_department_member = await venue.add_member(department_ids=[])

    await add_post(venue.manager, departmentId=venue.department_id)

    assert await list_notification_titles(venue.staff) == ["New announcement"]
    assert await list_notification_titles(other_department_member) == []
    assert await list_notification_titles(venue.manager) == []


async def test_fault_notifies_managers_and_not_staff(venue):
    await add_post(venue.supervisor, kind="fault")

    assert await list_notification_titles(venue.manager) == ["New fault"]
    assert await list_notification_titles(venue.staff) == []


async def test_featured_posts_are_pinned_announcements_then_open_faults(venue, clock):
    pinned_post = await add_post(venue.manager, title="Pinned")
    await venue.manager.patch(f"/posts/{pinned_post['id']}", json={"isPinned": True})
    clock.advance_time(minutes=1)
    await add_post(venue.manager, title="Not pinned")
    await add_post(venue.staff, kind="fault", title="Leak")

    posts = (await venue.staff.get("/posts/featured")).json()

    assert [post["title"] for post in posts] == ["Pinned", "Leak"]


async def test_featured_posts_exclude_other_departments(venue):
    await add_post(venue.manager, isPinned=True, departmentId=await venue.add_department("Bar"))

    assert (await venue.staff.get("/posts/featured")).json() == []


async def test_featured_posts_exclude_other_venues(venue, other_venue):
    await add_post(other_venue.manager, isPinned=True)

    assert (await venue.manager.get("/posts/featured")).json() == []


async def test_supervisor_cannot_unpin_a_managers_venue_announcement(venue):
    post = await add_post(venue.manager, isPinned=True)

    response = await venue.supervisor.patch(f"/posts/{post['id']}", json={"isPinned": False})

    assert response.status_code == 403


@pytest.mark.parametrize(("states", "open_count"), [([], 1), ([True], 0), ([True, False], 1)])
async def test_fault_is_open_unless_marked_fixed(venue, open_member_context, states, open_count):
    post = await add_post(venue.staff, kind="fault")
    for is_fixed in states:
        await venue.staff.patch(f"/posts/{post['id']}", json={"isFixed": is_fixed})

    async with open_member_context(venue.manager) as context:
        assert len(await list_open_faults(context)) == open_count


async def test_first_fix_is_kept_and_notifies_the_reporter_once(venue):
    post = await add_post(venue.staff, kind="fault")
    await venue.supervisor.patch(f"/posts/{post['id']}", json={"isFixed": True})

    response = await venue.manager.patch(f"/posts/{post['id']}", json={"isFixed": True})

    assert response.json()["fixedByName"] == "Sofia Supervisor"
    assert await list_notification_titles(venue.staff) == ["Fault fixed"]


async def test_announcement_cannot_be_marked_fixed(venue):
    post = await add_post(venue.manager)

    response = await venue.manager.patch(f"/posts/{post['id']}", json={"isFixed": True})

    assert response.status_code == 422


@pytest.mark.parametrize(
    ("role", "status_code"), [("staff", 204), ("supervisor", 403), ("manager", 204)]
)
async def test_only_the_author_or_a_manager_deletes_a_post(venue, role, status_code):
    post = await add_post(venue.staff, kind="fault")

    response = await getattr(venue, role).delete(f"/posts/{post['id']}")

    assert response.status_code == status_code


async def test_deleting_a_post_removes_its_notifications(venue):
    post = await add_post(venue.manager)

    await venue.manager.delete(f"/posts/{post['id']}")

    assert await list_notification_titles(venue.staff) == []


async def test_deleting_a_post_releases_its_photo(venue, open_context):
    photo_id = uuid4()
    post = await add_post(venue.manager, photoId=str(photo_id))

    await venue.manager.delete(f"/posts/{post['id']}")

    async with open_context() as context:
        assert (await context.session.get_one(Photo, photo_id)).reference_count == 0


async def test_deleting_a_members_content_keeps_other_posts(venue, open_member_context):
    await add_post(venue.staff, kind="fault", title="Leak")
    await add_comment(venue.staff, await add_post(venue.manager))

    async with open_member_context(venue.staff) as context:
        await delete_member_content(context, UUID(venue.staff.member_id))

    (post,) = (await venue.manager.get("/posts")).json()["items"]
    assert (post["title"], post["commentCount"]) == ("Wedding", 0)


async def test_list_runs_three_queries(venue, record_queries):
    for client in (venue.owner, venue.manager, venue.supervisor):
        await add_comment(venue.staff, await add_post(client))

    with record_queries() as queries:
        await list_titles(venue.staff)

    assert len(queries) == 3
