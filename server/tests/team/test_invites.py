import asyncio
import re

import pytest

from tests.auth.helpers import sign_up


@pytest.fixture
async def new_user(app):
    return await sign_up(app)


async def add_invite(client, role="staff", **fields):
    return (await client.post("/invites", json={"role": role, **fields})).json()


async def redeem_code(client, code):
    return await client.post("/invites/redeem", json={"code": code})


async def add_member_invite(client):
    member = (await client.post("/members", json={"displayName": "Ana", "hourlyRate": 12})).json()
    return (await client.post(f"/members/{member['id']}/invite")).json()


async def test_invite_grants_its_role_and_departments(venue, new_user):
    invite = await add_invite(venue.manager, "supervisor", departmentIds=[venue.department_id])

    member = (await redeem_code(new_user, invite["code"])).json()["member"]

    assert (member["role"], member["departmentIds"]) == ("supervisor", [venue.department_id])


async def test_code_ignores_case_and_spaces(venue, new_user):
    code = (await add_invite(venue.manager))["code"].lower()

    assert (await redeem_code(new_user, f" {code[:4]} {code[4:]} ")).status_code == 200


async def test_batch_creates_distinct_codes_without_look_alikes(venue):
    response = await venue.manager.post("/invites/batch", json={"role": "staff", "count": 50})

    codes = {invite["code"] for invite in response.json()}
    assert len(codes) == 50
    assert all(re.fullmatch("[2-9A-HJKMNP-Z]{8}", code) for code in codes)


async def test_concurrent_redemptions_admit_one_user(app, venue, new_user):
    code = (await add_invite(venue.manager))["code"]
    second_newcomer = await sign_up(app, "ben@example.com")

    responses = await asyncio.gather(
        redeem_code(new_user, code), redeem_code(second_newcomer, code)
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_invite_expires_after_7_days(venue, new_user, clock):
    invite = await add_invite(venue.manager)
    clock.advance_time(days=7)

    assert (await redeem_code(new_user, invite["code"])).json()["code"] == "INVITE_EXPIRED"


async def test_revoked_invite_is_unknown(venue, new_user):
    invite = await add_invite(venue.manager)

    await venue.manager.delete(f"/invites/{invite['id']}")

    assert (await redeem_code(new_user, invite["code"])).json()["code"] == "UNKNOWN_INVITE"


async def test_list_omits_used_and_expired_invites(venue, new_user, clock):
    await add_invite(venue.manager)
    clock.advance_time(days=7)
    await redeem_code(new_user, (await add_invite(venue.manager))["code"])
    open_invite = await add_invite(venue.manager)

    assert (await venue.manager.get("/invites")).json() == [open_invite]


async def test_repeated_redemption_reports_the_existing_membership(venue, new_user):
    invite = await add_invite(venue.manager)
    await redeem_code(new_user, invite["code"])

    response = await redeem_code(new_user, invite["code"])

    assert response.json()["code"] == "ALREADY_A_MEMBER"


async def test_existing_member_does_not_consume_the_invite(venue, new_user):
    invite = await add_invite(venue.owner, "manager")

    response = await redeem_code(venue.staff, invite["code"])

    assert response.json()["code"] == "ALREADY_A_MEMBER"
    assert (await redeem_code(new_user, invite["code"])).status_code == 200


async def test_deactivated_member_cannot_rejoin_by_invite(venue):
    await venue.manager.patch(f"/members/{venue.staff.member_id}", json={"active": False})
    invite = await add_invite(venue.manager)

    assert (await redeem_code(venue.staff, invite["code"])).status_code == 409


async def test_ten_unknown_codes_throttle_the_user(venue, new_user):
    invite = await add_invite(venue.manager)
    for _ in range(10):
        await redeem_code(new_user, "AAAAAAAA")

    assert (await redeem_code(new_user, invite["code"])).status_code == 429


async def test_manager_cannot_invite_a_manager(venue):
    assert (await add_invite(venue.manager, "manager"))["code"] == "FORBIDDEN"


async def test_nobody_can_invite_an_owner(venue):
    assert (await add_invite(venue.owner, "owner"))["code"] == "OWNER_ROLE_FIXED"


async def test_manager_cannot_read_a_manager_invite(venue):
    await add_invite(venue.owner, "manager")

    assert (await venue.manager.get("/invites")).json() == []


async def test_deactivating_a_manager_revokes_their_invites(venue, new_user):
    invite = await add_invite(venue.manager)

    await venue.owner.patch(f"/members/{venue.manager.member_id}", json={"active": False})

    assert (await redeem_code(new_user, invite["code"])).status_code == 404


async def test_member_invite_links_the_account_and_keeps_the_history(venue, new_user):
    invite = await add_member_invite(venue.manager)

    await redeem_code(new_user, invite["code"])

    member = (await venue.manager.get(f"/members/{invite['memberId']}")).json()
    assert (member["userId"], member["hourlyRate"]) == (new_user.user_id, 12)


async def test_member_invite_keeps_the_name_that_the_manager_entered(venue, new_user):
    await new_user.patch("/me", json={"displayName": "ana_99"})
    invite = await add_member_invite(venue.manager)

    membership = (await redeem_code(new_user, invite["code"])).json()

    assert membership["member"]["displayName"] == "Ana"


async def test_promotion_revokes_the_member_invite(venue, new_user):
    invite = await add_member_invite(venue.manager)

    await venue.owner.patch(f"/members/{invite['memberId']}", json={"role": "manager"})

    assert (await redeem_code(new_user, invite["code"])).status_code == 404


async def test_member_with_an_account_cannot_be_invited(venue):
    response = await venue.manager.post(f"/members/{venue.staff.member_id}/invite")

    assert response.json()["code"] == "MEMBER_NOT_INVITABLE"


async def test_member_of_another_venue_can_redeem_an_invite(venue, other_venue):
    invite = await add_invite(venue.manager)

    assert (await redeem_code(other_venue.staff, invite["code"])).status_code == 200


async def test_manager_cannot_revoke_an_invite_for_a_manager(venue):
    invite = await add_invite(venue.owner, "manager")

    assert (await venue.manager.delete(f"/invites/{invite['id']}")).status_code == 403


async def test_manager_cannot_invite_an_account_to_the_member_record_of_a_manager(venue):
    body = {"displayName": "Ana", "role": "manager"}
    member = (await venue.owner.post("/members", json=body)).json()

    assert (await venue.manager.post(f"/members/{member['id']}/invite")).status_code == 403
