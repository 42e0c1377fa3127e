import pytest

from tests.helpers import get_refusal, list_notification_titles, list_notifications
from tests.roster.helpers import (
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
async def swap_shifts(venue, colleague):
    """Two overlapping shifts: the staff member's, proposed for the colleague's."""
    shift = await add_published_shift(venue, "13T09:00", "13T17:00")
    swap_shift = await add_published_shift(
        venue, "13T12:00", "13T20:00", memberId=colleague.member_id
    )
    await offer_shift(venue.staff, shift, swapShiftId=swap_shift["id"])
    return shift, swap_shift


async def list_outcomes(client):
    requests = await list_closed_requests(client)
    return [(request["status"], request["decidedByName"]) for request in requests]


async def test_closed_swap_notifies_both_members(venue, colleague, swap_shifts):
    await claim_shift(colleague, swap_shifts[0])

    await venue.manager.delete(f"/shifts/{swap_shifts[1]['id']}")

    assert "Shift request closed" in await list_notification_titles(venue.staff)
    assert "Shift request closed" in await list_notification_titles(colleague)


@pytest.mark.usefixtures("swap_shifts")
async def test_proposed_swap_raises_no_request(venue):
    assert (await venue.manager.get("/approval-requests")).json() == []


async def test_accepted_swap_notifies_the_proposing_member(venue, colleague, swap_shifts):
    await claim_shift(colleague, swap_shifts[0])

    assert "Casey Cook accepted your swap" in await list_notification_titles(venue.staff)


async def test_accepted_swap_raises_a_request_that_names_both_shifts(venue, colleague, swap_shifts):
    await claim_shift(colleague, swap_shifts[0])

    (request,) = (await venue.manager.get("/approval-requests")).json()
    assert request["summary"] == (
        "Take Wed 13 Jan, 09:00 – 17:00 from Sam Staff, who takes Wed 13 Jan, 12:00 – 20:00"
    )


async def test_approved_swap_exchanges_two_overlapping_shifts(venue, colleague, swap_shifts):
    shift, swap_shift = swap_shifts

    await post_decision(venue.supervisor, await submit_claim(colleague, shift))

    assert await get_assignee_id(venue, shift) == colleague.member_id
    assert await get_assignee_id(venue, swap_shift) == venue.staff.member_id


async def test_declined_swap_ends_the_proposal(venue, colleague, swap_shifts):
    await post_decision(
        venue.manager, await submit_claim(colleague, swap_shifts[0]), is_approved=False
    )

    assert await list_cover(venue.staff) == []


async def test_colleague_can_decline_a_swap(venue, colleague, swap_shifts):
    await colleague.delete(f"/shifts/{swap_shifts[0]['id']}/offer")

    assert await list_cover(venue.staff) == []


async def test_declining_a_swap_notifies_the_proposing_member(venue, colleague, swap_shifts):
    await colleague.delete(f"/shifts/{swap_shifts[0]['id']}/offer")

    assert "Casey Cook can't swap with you" in await list_notification_titles(venue.staff)


async def test_proposing_member_sees_the_accepted_swap(venue, colleague, swap_shifts):
    request_id = await submit_claim(colleague, swap_shifts[0])

    (request,) = (await venue.staff.get("/approval-requests")).json()
    assert (request["id"], request["canDecide"]) == (request_id, False)


async def test_uninvolved_member_does_not_see_the_swap(venue, colleague, swap_shifts):
    await claim_shift(colleague, swap_shifts[0])
    other_member = await venue.add_member()

    assert (await other_member.get("/approval-requests")).json() == []


async def test_proposing_member_sees_the_decision(venue, colleague, swap_shifts):
    await post_decision(venue.supervisor, await submit_claim(colleague, swap_shifts[0]))

    assert await list_outcomes(venue.staff) == [("approved", "Sofia Supervisor")]


@pytest.mark.parametrize(
    ("reader", "expected_summary"),
    [
        ("proposer", "Your Wed 13 Jan, 09:00 – 17:00 for their Wed 13 Jan, 12:00 – 20:00"),
        (
            "colleague",
            "Take Wed 13 Jan, 09:00 – 17:00 from Sam Staff, who takes Wed 13 Jan, 12:00 – 20:00",
        ),
    ],
)
async def test_approved_swap_is_addressed_to_its_reader(
    venue, colleague, swap_shifts, reader, expected_summary
):
    await post_decision(venue.manager, await submit_claim(colleague, swap_shifts[0]))

    client = {"proposer": venue.staff, "colleague": colleague}[reader]
    (request,) = await list_closed_requests(client)
    assert request["summary"] == expected_summary


async def test_declined_swap_is_addressed_to_the_colleague_who_reads_it(colleague, swap_shifts):
    await colleague.delete(f"/shifts/{swap_shifts[0]['id']}/offer")

    (request,) = await list_closed_requests(colleague)
    assert request["summary"] == (
        "Your Wed 13 Jan, 12:00 – 20:00 for their Wed 13 Jan, 09:00 – 17:00"
    )


async def test_proposing_member_sees_that_the_colleague_declined(venue, colleague, swap_shifts):
    await colleague.delete(f"/shifts/{swap_shifts[0]['id']}/offer")

    assert await list_outcomes(venue.staff) == [("declined", "Casey Cook")]


async def test_declining_an_accepted_swap_records_one_outcome(venue, colleague, swap_shifts):
    await claim_shift(colleague, swap_shifts[0])

    await colleague.delete(f"/shifts/{swap_shifts[0]['id']}/offer")

    assert await list_outcomes(venue.staff) == [("withdrawn", "Casey Cook")]


async def test_declining_an_accepted_swap_notifies_the_proposing_member_once(
    venue, colleague, swap_shifts
):
    await claim_shift(colleague, swap_shifts[0])
    await venue.staff.post("/notifications/read")

    await colleague.delete(f"/shifts/{swap_shifts[0]['id']}/offer")

    notifications = await list_notifications(venue.staff)
    unread_titles = [entry["title"] for entry in notifications if entry["readAt"] is None]
    assert unread_titles == ["Casey Cook can't swap with you"]


async def test_cancelling_an_accepted_swap_notifies_the_colleague(venue, colleague, swap_shifts):
    await claim_shift(colleague, swap_shifts[0])

    await venue.staff.delete(f"/shifts/{swap_shifts[0]['id']}/offer")

    assert "Shift request closed" in await list_notification_titles(colleague)


async def test_cancelling_an_unanswered_swap_records_no_outcome(venue, swap_shifts):
    await venue.staff.delete(f"/shifts/{swap_shifts[0]['id']}/offer")

    assert await list_outcomes(venue.staff) == []


@pytest.mark.parametrize(("time", "expected_count"), [("10:00", 1), ("17:00", 0)])
async def test_accepted_swap_is_listed_until_its_shift_ends(
    venue, colleague, swap_shifts, clock, time, expected_count
):
    await claim_shift(colleague, swap_shifts[0])

    clock.set_time(f"2027-01-13T{time}Z")

    assert len(await list_cover(venue.manager)) == expected_count


@pytest.mark.usefixtures("swap_shifts")
async def test_unanswered_swap_is_not_listed_once_its_shift_starts(venue, clock):
    clock.set_time("2027-01-13T09:00Z")

    assert await list_cover(venue.manager) == []


async def test_only_the_named_colleague_can_accept_a_swap(venue, swap_shifts):
    assert (await claim_shift(venue.supervisor, swap_shifts[0])).status_code == 403


async def test_repeated_swap_succeeds_without_a_second_notification(venue, colleague, swap_shifts):
    shift, swap_shift = swap_shifts
    expected_titles = await list_notification_titles(colleague)

    response = await offer_shift(venue.staff, shift, swapShiftId=swap_shift["id"])

    assert response.status_code == 204
    assert await list_notification_titles(colleague) == expected_titles


async def test_proposed_swap_cannot_be_replaced_by_an_open_offer(venue, swap_shifts):
    assert (await offer_shift(venue.staff, swap_shifts[0])).json()["code"] == "ALREADY_OFFERED"


async def test_shift_in_a_swap_cannot_be_offered_again(colleague, swap_shifts):
    assert (await offer_shift(colleague, swap_shifts[1])).json()["code"] == "ALREADY_OFFERED"


async def test_cancelling_either_shift_ends_a_swap(venue, colleague, swap_shifts):
    await claim_shift(colleague, swap_shifts[0])

    await venue.manager.delete(f"/shifts/{swap_shifts[1]['id']}")

    assert await list_cover(venue.staff) == []
    assert (await venue.manager.get("/approval-requests")).json() == []


async def test_swap_that_would_overlap_another_shift_is_refused(venue, colleague):
    shift = await add_published_shift(venue, "13T09:00", "13T17:00")
    await add_published_shift(venue, "14T16:00", "14T20:00")
    swap_shift = await add_published_shift(
        venue, "14T09:00", "14T17:00", memberId=colleague.member_id
    )

    response = await offer_shift(venue.staff, shift, swapShiftId=swap_shift["id"])

    assert response.json()["message"] == "You already have a shift on Thu 14 Jan, 16:00 – 20:00."


async def test_supervisor_cannot_decide_a_swap_across_two_departments(venue):
    bar_id = await venue.add_department("Bar")
    first, second = [
        await venue.add_member(department_ids=[venue.department_id, bar_id]) for _ in range(2)
    ]
    shift = await add_published_shift(venue, memberId=first.member_id)
    swap_shift = await add_published_shift(venue, memberId=second.member_id, departmentId=bar_id)
    await offer_shift(first, shift, swapShiftId=swap_shift["id"])

    response = await post_decision(venue.supervisor, await submit_claim(second, shift))

    assert response.status_code == 403


@pytest.fixture
async def expired_swap_shift(venue, colleague, clock):
    """The staff member's shift, proposed for an earlier one that has started since."""
    shift = await add_published_shift(venue, "15T09:00", "15T17:00")
    swap_shift = await add_published_shift(
        venue, "13T09:00", "13T17:00", memberId=colleague.member_id
    )
    await offer_shift(venue.staff, shift, swapShiftId=swap_shift["id"])
    clock.set_time("2027-01-13T09:00Z")
    return shift


@pytest.mark.usefixtures("expired_swap_shift")
async def test_unanswered_swap_is_unlisted_once_the_requested_shift_starts(colleague):
    assert await list_cover(colleague) == []


async def test_shift_of_an_expired_swap_can_be_offered_again(venue, colleague, expired_swap_shift):
    await offer_shift(venue.staff, expired_swap_shift)

    (cover,) = await list_cover(colleague)

    assert (cover["swapShift"], cover["canClaim"]) == (None, True)


async def test_swap_for_a_shift_of_another_department_is_refused(venue):
    bar_id = await venue.add_department("Bar")
    bartender = await venue.add_member(department_ids=[venue.department_id, bar_id])
    shift = await add_published_shift(venue)
    swap_shift = await add_published_shift(venue, memberId=bartender.member_id, departmentId=bar_id)

    response = await offer_shift(venue.staff, shift, swapShiftId=swap_shift["id"])

    assert get_refusal(response) == (409, "OUTSIDE_DEPARTMENT")
