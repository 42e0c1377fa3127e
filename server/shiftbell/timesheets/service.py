"""Approving and reopening weeks."""

from sqlalchemy import delete, select

from shiftbell.core.errors import NotFoundError
from shiftbell.core.events import Topic
from shiftbell.core.local_time import get_week_start
from shiftbell.time_clock.models import ApprovedWeek
from shiftbell.timesheets.calculation import WeekCalculator
from shiftbell.timesheets.errors import TimesheetChangedError, TimesheetIncompleteError
from shiftbell.timesheets.records import load_records
from shiftbell.timesheets.schemas import (
    ReviewedTotals,
    TimesheetApproval,
    TimesheetFlag,
    TimesheetReopening,
    TimesheetStatus,
    TimesheetWeek,
)
from shiftbell.timesheets.sessions import load_week_sessions
from shiftbell.venues.context import VenueContext
from shiftbell.venues.models import Member

BLOCKER_PHRASES = {
    TimesheetFlag.MISSING_CLOCK_OUT: "has a missing clock-out. Correct it first.",
    TimesheetFlag.PENDING_REQUEST: "has a request waiting. Decide it first.",
    TimesheetFlag.ON_SHIFT: "is still clocked in. Approve the week after they clock out.",
}


async def approve_timesheets(context: VenueContext, body: TimesheetApproval) -> list[TimesheetWeek]:
    """Approve every listed timesheet, or none. Approving one twice changes nothing."""
    totals_by_member_id = {totals.member_id: totals for totals in body.timesheets}
    # The lock also keeps `week_start_day` from changing during the first approval.
    await context.lock_venue()
    locked_ids = await context.session.scalars(
        select(Member.id)
        .where(Member.venue_id == context.venue.id, Member.id.in_(totals_by_member_id))
        .with_for_update(key_share=True)
    )
    if len(locked_ids.all()) != len(totals_by_member_id):
        raise NotFoundError

    week_start = get_week_start(body.week_start, context.venue.week_start_day)
    records = await load_records(context, week_start, week_start)
    sessions_by_member_id = await load_week_sessions(context, week_start)
    calculator = WeekCalculator(context, records, week_start)
    timesheets = [
        calculator.build_timesheet(member, sessions_by_member_id[member.id])
        for member in records.members
        if member.id in totals_by_member_id
    ]
    for timesheet in timesheets:
        if timesheet.status is TimesheetStatus.APPROVED:
            continue
        validate_timesheet(timesheet, totals_by_member_id[timesheet.member_id])
        terms = calculator.get_pay_terms(timesheet.member_id)
        context.session.add(
            ApprovedWeek(
                venue_id=context.venue.id,
                member_id=timesheet.member_id,
                week_start=week_start,
                approved_at=context.now,
                approved_by=context.member.id,
                **terms._asdict(),
            )
        )
        timesheet.status = TimesheetStatus.APPROVED
        timesheet.is_ready_to_approve = False
    context.venue.first_approval_at = context.venue.first_approval_at or context.now
    context.publish_event(Topic.TIMESHEETS)
    return timesheets


def validate_timesheet(timesheet: TimesheetWeek, reviewed: ReviewedTotals) -> None:
    for flag, phrase in BLOCKER_PHRASES.items():
        if flag in timesheet.flags:
            raise TimesheetIncompleteError(f"{timesheet.display_name} {phrase}")
    has_cost_changed = "cost" in reviewed.model_fields_set and reviewed.cost != timesheet.cost
    if reviewed.hours != timesheet.hours or has_cost_changed:
        raise TimesheetChangedError(
            f"The totals for {timesheet.display_name} have changed. Check them and approve again."
        )


async def reopen_timesheet(context: VenueContext, body: TimesheetReopening) -> None:
    member = await context.get_record(Member, body.member_id, lock=True)
    week_start = get_week_start(body.week_start, context.venue.week_start_day)
    await context.session.execute(
        delete(ApprovedWeek).where(
            ApprovedWeek.member_id == member.id, ApprovedWeek.week_start == week_start
        )
    )
    context.publish_event(Topic.TIMESHEETS)
