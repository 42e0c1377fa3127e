import asyncio

import pytest

from tests.helpers import list_notification_titles
from tests.roster.helpers import (
    add_draft,
    add_published_shift,
    claim_shift,
    get_assignee_id,
    list_closed_requests,
    list_cover,
    offer_shift,
    post_decision,
    submit_claim,
)


@pytest.fixture
async def open_shift(venue):
    return await add_published_shift(venue, memberId=None)


@pytest.fixture
async def offered_shift(venue):
    shift = await add_published_shift(venue)
    await offer_shift(venue.staff, shift)
    return shift


async def test_claim_waits_for_a_decision(venue, open_shift):
    response = await claim_shift(venue.staff, open_shift)

    assert (response.status_code, response.json()["reviewStatus"]) == (202, "pending")


async def test_claim_assigns_nothing_until_it_is_approved(venue, open_shift):
    await claim_shift(venue.staff, open_shift)

    assert await get_assignee_id(venue, open_shift) is None


async def test_supervisor_approval_assigns_an_open_shift(venue, open_shift):
    await post_decision(venue.supervisor, await submit_claim(venue.staff, open_shift))

    assert await get_assignee_id(venue, open_shift) == venue.staff.member_id
    assert await list_cover(venue.staff) == []


async def test_simultaneous_claims_create_one_request(venue, colleague, open_shift):
    responses = await asyncio.gather(
        claim_shift(venue.staff, open_shift), claim_shift(colleague, open_shift)
    )

    assert sorted(response.status_code for response in responses) == [202, 409]
    assert len((await venue.manager.get("/approval-requests")).json()) == 1


async def test_repeated_claim_returns_the_first_request(venue, open_shift):
    assert await submit_claim(venue.staff, open_shift) == await submit_claim(
        venue.staff, open_shift
    )


async def test_declined_claim_reopens_the_shift(venue, colleague, open_shift):
    request_id = await submit_claim(venue.staff, open_shift)

    await post_decision(venue.manager, request_id, is_approved=False)

    assert [cover["canClaim"] for cover in await list_cover(colleague)] == [True]


async def test_withdrawn_claim_reopens_the_shift(venue, colleague, open_shift):
    await claim_shift(venue.staff, open_shift)

    await venue.staff.delete(f"/shifts/{open_shift['id']}/claim")

    assert (await claim_shift(colleague, open_shift)).status_code == 202


@pytest.mark.usefixtures("open_shift")
async def test_open_shift_is_not_listed_for_another_department(venue):
    other_department_member = await venue.add_member(department_ids=[])

    assert await list_cover(other_department_member) == []


async def test_member_of_another_department_cannot_claim(venue, open_shift):
    other_department_member = await venue.add_member(department_ids=[])

    assert (await claim_shift(other_department_member, open_shift)).status_code == 403


@pytest.mark.usefixtures("open_shift")
async def test_shift_that_overlaps_an_own_shift_is_not_claimable(venue):
    await add_published_shift(venue, "13T16:00", "13T20:00")

    assert [cover["canClaim"] for cover in await list_cover(venue.staff)] == [False]


async def test_claim_that_overlaps_an_own_shift_is_refused(venue, open_shift):
    await add_published_shift(venue, "13T16:00", "13T20:00")

    assert (await claim_shift(venue.staff, open_shift)).json()["code"] == "SHIFT_OVERLAP"


async def test_approval_checks_overlap_again_and_leaves_the_request_pending(venue, open_shift):
    request_id = await submit_claim(venue.staff, open_shift)
    await add_draft(venue, "13T16:00", "13T20:00")

    response = await post_decision(venue.manager, request_id)

    assert response.json()["code"] == "SHIFT_OVERLAP"
    assert len((await venue.manager.get("/approval-requests")).json()) == 1


async def test_started_shift_cannot_be_claimed(venue, clock, open_shift):
    clock.set_time("2027-01-13T09:00Z")

    assert (await claim_shift(venue.staff, open_shift)).json()["code"] == "SHIFT_UNAVAILABLE"


async def test_assigned_shift_cannot_be_claimed_unless_it_is_offered(venue, colleague):
    shift = await add_published_shift(venue)

    assert (await claim_shift(colleague, shift)).json()["code"] == "SHIFT_UNAVAILABLE"


async def test_changing_the_time_withdraws_a_claim(venue, open_shift):
    await claim_shift(venue.staff, open_shift)

    await venue.manager.patch(f"/shifts/{open_shift['id']}", json={"end": "2027-01-13T23:00:00Z"})

    assert (await venue.manager.get("/approval-requests")).json() == []


async def test_offered_shift_moves_to_the_claimant(venue, colleague, offered_shift):
    await post_decision(venue.manager, await submit_claim(colleague, offered_shift))

    assert await get_assignee_id(venue, offered_shift) == colleague.member_id


@pytest.mark.parametrize(
    ("is_approved", "expected_title"),
    [(True, "Your shift is covered"), (False, "Cover declined: this shift stays yours")],
)
async def test_decision_notifies_the_offering_member(
    venue, colleague, offered_shift, is_approved, expected_title
):
    request_id = await submit_claim(colleague, offered_shift)

    await post_decision(venue.manager, request_id, is_approved=is_approved)

    assert expected_title in await list_notification_titles(venue.staff)


async def test_declined_claim_keeps_the_offer(venue, colleague, offered_shift):
    request_id = await submit_claim(colleague, offered_shift)

    await post_decision(venue.manager, request_id, is_approved=False)

    assert [cover["canClaim"] for cover in await list_cover(colleague)] == [True]


async def test_withdrawn_claim_notifies_the_offering_member(venue, colleague, offered_shift):
    await claim_shift(colleague, offered_shift)

    await colleague.delete(f"/shifts/{offered_shift['id']}/claim")

    assert "Casey Cook can no longer take your shift" in await list_notification_titles(venue.staff)


async def test_removing_the_claimant_notifies_the_offering_member(venue, colleague, offered_shift):
    await claim_shift(colleague, offered_shift)

    await venue.manager.delete(f"/members/{colleague.member_id}")

    assert "Shift request closed" in await list_notification_titles(venue.staff)


async def test_repeated_offer_succeeds(venue, offered_shift):
    assert (await offer_shift(venue.staff, offered_shift)).status_code == 204


async def test_repeated_offer_keeps_its_claim(venue, colleague, offered_shift):
    await claim_shift(colleague, offered_shift)

    await offer_shift(venue.staff, offered_shift)

    assert len((await venue.manager.get("/approval-requests")).json()) == 1


async def test_only_its_member_can_offer_a_shift(venue, colleague):
    shift = await add_published_shift(venue)

    assert (await offer_shift(colleague, shift)).status_code == 403


async def test_taking_an_offer_back_withdraws_its_claim(venue, colleague, offered_shift):
    await claim_shift(colleague, offered_shift)

    await venue.staff.delete(f"/shifts/{offered_shift['id']}/offer")

    assert (await venue.manager.get("/approval-requests")).json() == []


async def test_offering_member_sees_the_pending_claim(venue, colleague, offered_shift):
    await claim_shift(colleague, offered_shift)

    (request,) = (await venue.staff.get("/approval-requests")).json()
    assert (request["memberName"], request["canDecide"]) == ("Casey Cook", False)


async def test_offering_member_sees_the_decision(venue, colleague, offered_shift):
    await post_decision(venue.manager, await submit_claim(colleague, offered_shift))

    (request,) = await list_closed_requests(venue.staff)
    assert (request["status"], request["summary"]) == (
        "approved",
        "Cover for your Wed 13 Jan, 09:00 – 17:00",
    )


async def test_reply_to_a_claim_is_hidden_from_the_offering_member(venue, colleague, offered_shift):
    request_id = await submit_claim(colleague, offered_shift)

    await post_decision(venue.manager, request_id, is_approved=False, note="Too many hours")

    (claimant_request,) = await list_closed_requests(colleague)
    (offering_request,) = await list_closed_requests(venue.staff)
    assert claimant_request["decisionNote"] == "Too many hours"
    assert offering_request["decisionNote"] == ""


async def test_colleague_cannot_withdraw_a_claim(venue, colleague, open_shift):
    await claim_shift(venue.staff, open_shift)

    assert (await colleague.delete(f"/shifts/{open_shift['id']}/claim")).status_code == 409


async def test_colleague_cannot_end_an_offer(colleague, offered_shift):
    assert (await colleague.delete(f"/shifts/{offered_shift['id']}/offer")).status_code == 403
