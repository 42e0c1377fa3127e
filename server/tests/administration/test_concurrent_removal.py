"""Writes that overlap with the removal of a member or the deletion of an account."""

from dataclasses import replace
from operator import attrgetter
from uuid import UUID

import pytest

from shiftbell.administration.removal import remove_member
from shiftbell.core.errors import NotFoundError
from shiftbell.inventory.movements import create_movement
from shiftbell.inventory.schemas import MovementCreate
from shiftbell.posts.comments import create_comment
from shiftbell.posts.schemas import PostCommentCreate, PostCreate
from shiftbell.posts.service import create_post
from shiftbell.roster.time_off import create_time_off
from shiftbell.roster.validation import lock_roster
from shiftbell.team.errors import UnknownInviteError
from shiftbell.time_clock.corrections import correct_punches
from shiftbell.time_clock.schemas import PunchCorrection
from shiftbell.venues.errors import NotAMemberError
from tests.administration.helpers import build_time_off, lock_member, start_blocked_request
from tests.auth.helpers import sign_up
from tests.helpers import build_queued_write
from tests.inventory.helpers import add_item
from tests.posts.helpers import add_post
from tests.time_clock.helpers import build_insertion


async def test_account_deletion_does_not_deadlock_with_a_push_to_that_user(
    venue, open_member_context
):
    await venue.staff.put("/me/push-token", json={"token": "ExpoPushToken[staff]"})

    async with open_member_context(venue.manager) as context:
        await lock_roster(context)
        deletion = await start_blocked_request(context, venue.staff.delete("/me"))
        await create_time_off(context, build_time_off(venue))

    assert (await deletion).status_code == 204


async def test_account_deletion_locks_rosters_in_venue_id_order(
    venue, other_venue, open_member_context
):
    first_venue, second_venue = sorted([venue, other_venue], key=attrgetter("id"))
    invite = (await first_venue.manager.post("/invites", json={"role": "staff"})).json()
    redemption = await second_venue.staff.post("/invites/redeem", json={"code": invite["code"]})
    redemption.raise_for_status()

    async with (
        open_member_context(second_venue.manager) as second_context,
        open_member_context(first_venue.manager) as first_context,
    ):
        await lock_roster(first_context)
        deletion = await start_blocked_request(first_context, second_venue.staff.delete("/me"))
        await lock_roster(replace(second_context, session=first_context.session))

    assert (await deletion).status_code == 204


async def test_removal_does_not_deadlock_with_a_roster_write_on_a_kiosk(venue, open_member_context):
    async with open_member_context(venue.staff) as context:
        # The PIN check takes this lock.
        await lock_member(context, context.member.id)
        request = venue.manager.delete(f"/members/{venue.staff.member_id}")
        removal = await start_blocked_request(context, request)
        await create_time_off(context, build_time_off(venue))

    assert (await removal).status_code == 204


async def test_roster_write_is_refused_after_a_concurrent_removal(venue, open_member_context):
    async with open_member_context(venue.staff) as context:
        await venue.manager.delete(f"/members/{venue.staff.member_id}")

        with pytest.raises(NotAMemberError):
            await create_time_off(context, build_time_off(venue))


async def test_post_is_refused_after_a_concurrent_removal(venue, open_member_context):
    async with open_member_context(venue.staff) as context:
        await venue.manager.delete(f"/members/{venue.staff.member_id}")

        with pytest.raises(NotFoundError):
            await create_post(context, PostCreate(kind="fault", title="Leaking tap"))


async def test_comment_is_refused_after_a_concurrent_removal(venue, open_member_context):
    post = await add_post(venue.manager)

    async with open_member_context(venue.staff) as context:
        await venue.manager.delete(f"/members/{venue.staff.member_id}")

        with pytest.raises(NotFoundError):
            await create_comment(context, UUID(post["id"]), PostCommentCreate(body="Thanks"))


async def test_own_correction_is_refused_after_a_concurrent_removal(venue, open_member_context):
    changes = [build_insertion("in", "08:00")]
    body = PunchCorrection(member_id=venue.staff.member_id, reason="Forgot", changes=changes)

    async with open_member_context(venue.staff) as context:
        await venue.manager.delete(f"/members/{venue.staff.member_id}")

        with pytest.raises(NotFoundError):
            await correct_punches(context, body)


async def test_invite_redemption_does_not_deadlock_with_a_removal(app, venue, open_member_context):
    member = (await venue.manager.post("/members", json={"displayName": "Ana"})).json()
    invite = (await venue.manager.post(f"/members/{member['id']}/invite")).json()
    new_user = await sign_up(app)

    async with open_member_context(venue.manager) as context:
        await lock_member(context, UUID(member["id"]))
        request = new_user.post("/invites/redeem", json={"code": invite["code"]})
        redemption = await start_blocked_request(context, request)
        await remove_member(context, UUID(member["id"]))

    assert (await redemption).json()["code"] == UnknownInviteError.code


async def build_waste_above_stock(venue):
    fields = {"kind": "waste", "qty": 50, "reason": "dropped", "note": "Migraine"}
    body = build_queued_write("09:00", itemId=await add_item(venue), **fields)
    return MovementCreate.model_validate(body)


async def test_waste_note_is_refused_after_a_concurrent_removal(venue, open_member_context):
    body = await build_waste_above_stock(venue)

    async with open_member_context(venue.staff) as context:
        await venue.manager.delete(f"/members/{venue.staff.member_id}")

        with pytest.raises(NotFoundError):
            await create_movement(context, body)


async def test_removal_erases_the_note_of_an_uncommitted_waste_request(venue, open_member_context):
    body = await build_waste_above_stock(venue)

    async with open_member_context(venue.staff) as context:
        await create_movement(context, body)
        request = venue.manager.delete(f"/members/{venue.staff.member_id}")
        removal = await start_blocked_request(context, request)
    await removal

    (waste_request,) = (await venue.manager.get("/approval-requests")).json()
    assert waste_request["note"] == ""
