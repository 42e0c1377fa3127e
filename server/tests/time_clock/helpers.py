"""Drives the clock through the API."""

from uuid import UUID

from shiftbell.roster.models import Shift, ShiftStatus
from tests.helpers import build_queued_write, format_instant, parse_time

WEEK_START = "2027-01-11"


def build_punch_body(punch_type, device_time, **fields):
    return build_queued_write(device_time, type=punch_type, **fields)


class TimeClockDriver:
    """Acts as the venue's staff member or manager unless `client` names another."""

    def __init__(self, venue, clock):
        self.venue = venue
        self.clock = clock

    def set_time(self, time):
        self.clock.now = parse_time(time)

    async def post_punch(self, punch_type, time, *, synced=None, client=None, **fields):
        self.set_time(synced or time)
        fields.setdefault("sentAt", self.clock.now.isoformat())
        body = build_punch_body(punch_type, time, **fields)
        return await (client or self.venue.staff).post("/punches", json=body)

    async def record_session(self, start, end, *, client=None):
        clock_in = await self.post_punch("in", start, client=client)
        clock_out = await self.post_punch("out", end, client=client)
        return clock_in.json(), clock_out.json()

    async def add_shift(self, start, end, *, client=None, status=ShiftStatus.PUBLISHED):
        shift = Shift(
            venue_id=UUID(self.venue.id),
            member_id=UUID((client or self.venue.staff).member_id),
            department_id=UUID(self.venue.department_id),
            start=parse_time(start),
            end=parse_time(end),
            role_label="Chef",
            status=status,
        )
        await self.venue.insert_records(shift)
        return str(shift.id)

    async def correct_punches(self, *changes, client=None, member=None, reason="Forgot", **fields):
        member_id = (member or self.venue.staff).member_id
        body = {"memberId": member_id, "reason": reason, "changes": changes} | fields
        return await (client or self.venue.manager).post("/punch-corrections", json=body)

    async def list_requests(self):
        return (await self.venue.manager.get("/approval-requests")).json()

    async def post_decision(self, *, is_approved=True, client=None):
        """Decide the only pending request."""
        (request,) = await self.list_requests()
        return await (client or self.venue.manager).post(
            f"/punch-requests/{request['id']}/decision", json={"isApproved": is_approved}
        )

    async def get_timesheet(self, week_start=WEEK_START, *, client=None, member=None):
        response = await (client or self.venue.manager).get(
            f"/members/{(member or self.venue.staff).member_id}/timesheet",
            params={"weekStart": week_start},
        )
        return response.json()

    async def list_session_hours(self):
        return [session["hours"] for session in (await self.get_timesheet())["workSessions"]]

    async def approve_week(self, hours, *, client=None, **totals):
        timesheets = [{"memberId": self.venue.staff.member_id, "hours": hours, **totals}]
        return await (client or self.venue.manager).post(
            "/timesheets/approve", json={"weekStart": WEEK_START, "timesheets": timesheets}
        )

    async def reopen_week(self, *, client=None):
        body = {"weekStart": WEEK_START, "memberId": self.venue.staff.member_id}
        return await (client or self.venue.manager).post("/timesheets/reopen", json=body)


def build_insertion(punch_type, time):
    return {"type": punch_type, "effectiveAt": format_instant(time)}


def build_replacement(punch, time):
    return build_insertion(punch["type"], time) | {"punchId": punch["id"]}


def build_void(punch):
    return {"type": punch["type"], "punchId": punch["id"]}
