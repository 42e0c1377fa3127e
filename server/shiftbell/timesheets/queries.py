from datetime import date
from uuid import UUID

from sqlalchemy import func, or_, select

from shiftbell.core.errors import ForbiddenError
from shiftbell.core.local_time import (
    get_range_bounds,
    get_week_end,
    get_week_start,
)
from shiftbell.roster.models import Shift, ShiftStatus
from shiftbell.time_clock.corrections import can_correct_punches
from shiftbell.time_clock.models import Punch, WorkSession
from shiftbell.timesheets.calculation import BLOCKING_FLAGS, WeekCalculator
from shiftbell.timesheets.records import (
    IS_MISSED_SHIFT,
    REPLACED_PUNCH,
    can_read_timesheet,
    load_records,
)
from shiftbell.timesheets.schemas import (
    MemberTimesheet,
    PunchHistoryEntry,
    RosteredShift,
    TimesheetWeek,
)
from shiftbell.timesheets.sessions import load_detailed_sessions, load_week_sessions
from shiftbell.venues.context import VenueContext
from shiftbell.venues.members import get_member_names
from shiftbell.venues.models import Member


async def list_timesheets(context: VenueContext, day: date) -> list[TimesheetWeek]:
    """Return the week of `day` for each member with work, shifts or a request, problems first."""
    week_start = get_week_start(day, context.venue.week_start_day)
    records = await load_records(context, week_start, week_start)
    sessions_by_member_id = await load_week_sessions(context, week_start)
    calculator = WeekCalculator(context, records, week_start)
    timesheets = [
        calculator.build_timesheet(member, sessions_by_member_id[member.id])
        for member in records.members
    ]
    return sorted(
        filter(has_content, timesheets),
        key=lambda timesheet: BLOCKING_FLAGS.isdisjoint(timesheet.flags),
    )


def has_content(timesheet: TimesheetWeek) -> bool:
    return bool(timesheet.work_session_count or timesheet.rostered_hours or timesheet.flags)


async def get_member_timesheet(
    context: VenueContext, member_id: UUID, day: date
) -> MemberTimesheet:
    member = await context.get_record(Member, member_id)
    if not can_read_timesheet(context, member.id, member.department_ids):
        raise ForbiddenError
    week_start = get_week_start(day, context.venue.week_start_day)
    records = await load_records(context, week_start, week_start, member_id=member.id)
    sessions_by_week = await load_detailed_sessions(
        context, week_start, week_start, member_id=member.id
    )
    sessions = sessions_by_week[member.id, week_start]
    calculator = WeekCalculator(context, records, week_start)
    timesheet = calculator.build_timesheet(records.members[0], sessions)
    return MemberTimesheet(
        **vars(timesheet),
        work_sessions=calculator.describe_sessions(member.id, sessions),
        punches=await list_punch_history(context, timesheet, [session.id for session in sessions]),
        missed_shifts=await list_missed_shifts(context, timesheet),
        can_correct=can_correct_punches(context, member),
    )


async def list_punch_history(
    context: VenueContext, timesheet: TimesheetWeek, session_ids: list[UUID]
) -> list[PunchHistoryEntry]:
    """Return the punches of the week's work sessions in sequence, then those that do not count."""
    sessions = await context.session.execute(
        select(WorkSession.id, WorkSession.punch_ids).where(WorkSession.id.in_(session_ids))
    )
    session_ids_by_punch_id = {
        punch_id: session_id for session_id, punch_ids in sessions for punch_id in punch_ids
    }
    week_end = get_week_end(timesheet.week_start)
    is_in_week = (Punch.member_id == timesheet.member_id) & Punch.work_date.between(
        timesheet.week_start, week_end
    )
    # Matches an edit that moved a punch to another week. With an array, the planner uses the index.
    week_punch_ids = func.array(
        select(Punch.id).where(is_in_week).correlate(None).scalar_subquery()
    )
    replaces_week_punch = Punch.replaced_punch_id == func.any(week_punch_ids)
    rows = await context.session.execute(
        select(Punch, REPLACED_PUNCH.effective_at)
        .outerjoin(REPLACED_PUNCH, REPLACED_PUNCH.id == Punch.replaced_punch_id)
        .where(or_(is_in_week, replaces_week_punch, Punch.id.in_(session_ids_by_punch_id)))
        .order_by(Punch.arrival_index)
    )
    names = await get_member_names(context, context.venue.id)
    entries_by_id = {}
    for punch, replaced_effective_at in rows:
        entry = entries_by_id[punch.id] = PunchHistoryEntry.model_validate(punch)
        entry.work_session_id = session_ids_by_punch_id.get(punch.id)
        entry.edited_by_name = names[punch.edited_by] if punch.edited_by else None
        entry.replaced_effective_at = replaced_effective_at
    counted_entries = [entries_by_id.pop(punch_id) for punch_id in session_ids_by_punch_id]
    return [*counted_entries, *entries_by_id.values()]


async def list_missed_shifts(
    context: VenueContext, timesheet: TimesheetWeek
) -> list[RosteredShift]:
    week_end = get_week_end(timesheet.week_start)
    start, end = get_range_bounds(timesheet.week_start, week_end, context.venue.zone)
    shifts = await context.session.scalars(
        select(Shift)
        .where(
            Shift.member_id == timesheet.member_id,
            Shift.status == ShiftStatus.PUBLISHED,
            Shift.start >= start,
            Shift.start < end,
            IS_MISSED_SHIFT,
        )
        .order_by(Shift.start),
        {"now": context.now},
    )
    return [RosteredShift.model_validate(shift) for shift in shifts]
