from uuid import UUID, uuid4

import pytest

from shiftbell.approvals.errors import AlreadyDecidedError
from shiftbell.approvals.models import ApprovalKind, ApprovalRequest
from shiftbell.approvals.schemas import ApprovalDecision
from shiftbell.approvals.service import decide_request, submit_request
from shiftbell.core.errors import NotFoundError
from tests.helpers import list_notification_titles, list_notifications


@pytest.fixture
def create_request(open_member_context):
    async def submit_time_off(client, department_id=None, other_member=None):
        async with open_member_context(client) as context:
            request = ApprovalRequest(
                kind=ApprovalKind.TIME_OFF,
                member_id=context.member.id,
                department_id=department_id and UUID(department_id),
                other_member_id=other_member and UUID(other_member.member_id),
                subject_id=uuid4(),
                summary="14 January",
            )
            await submit_request(context, request)
        return request.id

    return submit_time_off


@pytest.fixture
def approve_request(open_member_context):
    async def decide_as(client, request_id, kind=ApprovalKind.TIME_OFF):
        async with open_member_context(client) as context:
            decision = ApprovalDecision(is_approved=True)
            await decide_request(context, request_id, decision, kinds=[kind])

    return decide_as


async def list_pending(client):
    requests = (await client.get("/approval-requests")).json()
    return [(request["memberName"], request["canDecide"]) for request in requests]


async def test_manager_can_decide_any_request(venue, create_request):
    await create_request(venue.staff)

    assert await list_pending(venue.manager) == [("Sam Staff", True)]


async def test_staff_see_only_their_own_requests(venue, create_request):
    await create_request(venue.staff)
    await create_request(venue.supervisor)

    assert await list_pending(venue.staff) == [("Sam Staff", False)]


async def test_supervisor_sees_requests_of_their_department_only(venue, create_request):
    await create_request(venue.staff, venue.department_id)
    await create_request(await venue.add_member(), await venue.add_department("Bar"))

    assert await list_pending(venue.supervisor) == [("Sam Staff", True)]


async def test_supervisor_cannot_decide_their_own_request(venue, create_request):
    await create_request(venue.supervisor, venue.department_id)

    assert await list_pending(venue.supervisor) == [("Sofia Supervisor", False)]


async def test_first_decision_wins(venue, create_request, approve_request):
    request_id = await create_request(venue.staff)
    await approve_request(venue.manager, request_id)

    with pytest.raises(AlreadyDecidedError):
        await approve_request(venue.owner, request_id)


async def test_route_of_another_kind_cannot_decide(venue, create_request, approve_request):
    request_id = await create_request(venue.staff)

    with pytest.raises(NotFoundError):
        await approve_request(venue.manager, request_id, ApprovalKind.LATE_PUNCH)


@pytest.mark.parametrize("role", ["owner", "manager", "supervisor"])
async def test_request_notifies_those_who_can_decide(venue, create_request, role):
    await create_request(venue.staff, venue.department_id)

    (notification,) = await list_notifications(getattr(venue, role))

    assert notification["body"] == "Sam Staff sent a request."


async def test_request_does_not_notify_its_requester(venue, create_request):
    await create_request(venue.supervisor, venue.department_id)

    assert await list_notification_titles(venue.supervisor) == []


async def test_request_does_not_notify_its_other_member(venue, create_request):
    await create_request(venue.staff, venue.department_id, other_member=venue.supervisor)

    assert await list_notification_titles(venue.supervisor) == []


async def test_decision_notification_opens_the_decided_tab(venue, create_request, approve_request):
    await approve_request(venue.manager, await create_request(venue.staff))

    (notification,) = await list_notifications(venue.staff)

    assert notification["path"] == "/requests?tab=closed"


async def test_decision_notifies_the_requester(venue, create_request, approve_request):
    await approve_request(venue.manager, await create_request(venue.staff))

    assert await list_notification_titles(venue.staff) == ["Time off approved"]


async def test_requester_sees_who_decided(venue, create_request, approve_request):
    await approve_request(venue.manager, await create_request(venue.staff))

    (request,) = (await venue.staff.get("/approval-requests/history")).json()["items"]

    assert (request["status"], request["decidedByName"]) == ("approved", "Marco Manager")


async def test_history_pages_hold_every_request_once(venue, create_request, approve_request):
    for _ in range(51):
        await approve_request(venue.manager, await create_request(venue.staff))

    first_page = (await venue.staff.get("/approval-requests/history")).json()
    parameters = {"cursor": first_page["nextCursor"]}
    last_page = (await venue.staff.get("/approval-requests/history", params=parameters)).json()

    assert len({request["id"] for request in first_page["items"] + last_page["items"]}) == 51
    assert last_page["nextCursor"] is None
