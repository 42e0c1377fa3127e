"""Hours, overtime, cost and flags of one member's week. No function here reads the database."""

from datetime import date, datetime, timedelta
from decimal import Decimal
from uuid import UUID, uuid5

from shiftbell.core.local_time import get_week_end, list_dates
from shiftbell.core.money import round_hours, round_money
from shiftbell.time_clock.sequence import has_timed_out
from shiftbell.timesheets.records import MemberRow, PayTerms, SessionRow, TimesheetRecords
from shiftbell.timesheets.schemas import (
    TimesheetFlag,
    TimesheetStatus,
    TimesheetWeek,
    WorkSessionRead,
)
from shiftbell.venues.context import VenueContext

ZERO = Decimal("0.00")
FLAGS_BY_URGENCY = list(TimesheetFlag)
BLOCKING_FLAGS = {
    TimesheetFlag.MISSING_CLOCK_OUT,
    TimesheetFlag.PENDING_REQUEST,
    TimesheetFlag.ON_SHIFT,
}


def build_timesheet(
    context: VenueContext, records: TimesheetRecords, member: MemberRow, week_start: date
) -> TimesheetWeek:
    is_approved = (member.id, week_start) in records.approved_terms_by_week
    terms = get_pay_terms(context, records, member.id, week_start)
    rows = records.sessions_by_week.get((member.id, week_start), [])
    sessions = build_sessions(context, rows, terms, week_start)

    flags = {flag for session in sessions for flag in session.flags}
    if any(week_start <= day <= get_week_end(week_start) for day in member.pending_dates):
        flags.add(TimesheetFlag.PENDING_REQUEST)
    if sessions and not terms.hourly_rates and context.is_manager:
        flags.add(TimesheetFlag.RATE_MISSING)

    hours = sum((session.hours or ZERO for session in sessions), ZERO)
    overtime_hours = sum((session.overtime_hours for session in sessions), ZERO)
    cost = sum((session.cost or 0 for session in sessions), Decimal(0))
    return TimesheetWeek(
        id=uuid5(member.id, week_start.isoformat()),
        member_id=member.id,
        display_name=member.display_name,
        week_start=week_start,
        status=TimesheetStatus.APPROVED if is_approved else TimesheetStatus.OPEN,
        hours=hours,
        regular_hours=hours - overtime_hours,
        overtime_hours=overtime_hours,
        rostered_hours=round_hours(member.rostered_duration or timedelta(0)),
        break_minutes=sum(session.break_minutes for session in sessions),
        cost=cost if terms.hourly_rates else None,
        flags=sorted(flags, key=FLAGS_BY_URGENCY.index),
        is_ready_to_approve=bool(sessions) and not is_approved and flags.isdisjoint(BLOCKING_FLAGS),
        work_sessions=sessions,
    )


def get_pay_terms(
    context: VenueContext, records: TimesheetRecords, member_id: UUID, week_start: date
) -> PayTerms:
    """Return the terms frozen by the week's approval, or else the current ones."""
    approved_terms = records.approved_terms_by_week.get((member_id, week_start))
    terms = approved_terms or PayTerms([], context.venue.overtime_threshold_hours)
    if records.rate_history is None:
        return terms._replace(hourly_rates=[])
    if approved_terms:
        return approved_terms
    dates = list_dates(week_start, get_week_end(week_start))
    rates = [records.rate_history.get_rate(member_id, day) for day in dates]
    return terms._replace(hourly_rates=[rate for rate in rates if rate is not None])


def build_sessions(
    context: VenueContext, rows: list[SessionRow], terms: PayTerms, week_start: date
) -> list[WorkSessionRead]:
    sessions = []
    cumulative_hours = ZERO
    for row in rows:
        cumulative_hours += row.hours or ZERO
        rate = terms.hourly_rates[(row.work_date - week_start).days] if terms.hourly_rates else None
        cost = None
        if rate is not None and row.hours is not None:
            cost = round_money(row.hours * rate, context.venue.currency)
        sessions.append(
            WorkSessionRead(
                **row._asdict(),
                overtime_hours=compute_overtime_hours(
                    row.hours or ZERO, cumulative_hours, terms.overtime_threshold_hours
                ),
                hourly_rate=rate,
                cost=cost,
                flags=list_session_flags(row, context.now),
            )
        )
    return sessions


def compute_overtime_hours(
    session_hours: Decimal, cumulative_hours: Decimal, threshold_hours: Decimal | None
) -> Decimal:
    """Return the part of `session_hours` past the threshold. `cumulative_hours` includes them."""
    if threshold_hours is None:
        return ZERO
    return min(session_hours, max(cumulative_hours - threshold_hours, ZERO))


def list_session_flags(row: SessionRow, now: datetime) -> list[TimesheetFlag]:
    flags = []
    if row.clock_out_at is None:
        is_missing = has_timed_out(row.clock_in_at, now)
        flags.append(TimesheetFlag.MISSING_CLOCK_OUT if is_missing else TimesheetFlag.ON_SHIFT)
    if row.is_awaiting_override:
        flags.append(TimesheetFlag.PENDING_REQUEST)
    if row.shift_start is None:
        flags.append(TimesheetFlag.UNSCHEDULED)
    if row.edit_reason:
        flags.append(TimesheetFlag.EDITED)
    if row.is_synced_late:
        flags.append(TimesheetFlag.SYNCED_LATE)
    return flags
