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


class WeekCalculator:
    """Builds the timesheets of one week. Values common to all members are computed once."""

    def __init__(self, context: VenueContext, records: TimesheetRecords, week_start: date) -> None:
        self.records = records
        self.week_start = week_start
        self.dates = list_dates(week_start, get_week_end(week_start))
        self.now = context.now
        self.is_manager = context.is_manager
        self.currency = context.venue.currency
        self.overtime_threshold_hours = context.venue.overtime_threshold_hours

    def build_timesheet(self, member: MemberRow) -> TimesheetWeek:
        member_week = (member.id, self.week_start)
        is_approved = member_week in self.records.approved_terms_by_week
        terms = self.get_pay_terms(member.id)
        sessions = self.build_sessions(self.records.sessions_by_week.get(member_week, []), terms)

        flags: set[TimesheetFlag] = set()
        hours, overtime_hours, cost, break_minutes = ZERO, ZERO, Decimal(0), 0
        for session in sessions:
            flags.update(session.flags)
            hours += session.hours or ZERO
            overtime_hours += session.overtime_hours
            cost += session.cost or 0
            break_minutes += session.break_minutes
        if any(day in self.dates for day in member.pending_dates):
            flags.add(TimesheetFlag.PENDING_REQUEST)
        if sessions and not terms.hourly_rates and self.is_manager:
            flags.add(TimesheetFlag.RATE_MISSING)
        is_complete = bool(sessions) and flags.isdisjoint(BLOCKING_FLAGS)

        return TimesheetWeek(
            id=uuid5(member.id, self.week_start.isoformat()),
            member_id=member.id,
            display_name=member.display_name,
            week_start=self.week_start,
            status=TimesheetStatus.APPROVED if is_approved else TimesheetStatus.OPEN,
            hours=hours,
            regular_hours=hours - overtime_hours,
            overtime_hours=overtime_hours,
            rostered_hours=round_hours(member.rostered_duration or timedelta(0)),
            break_minutes=break_minutes,
            cost=cost if terms.hourly_rates else None,
            flags=sorted(flags, key=FLAGS_BY_URGENCY.index),
            is_ready_to_approve=is_complete and not is_approved,
            work_sessions=sessions,
        )

    def get_pay_terms(self, member_id: UUID) -> PayTerms:
        """Return the terms frozen by the week's approval, or else the current ones."""
        approved_terms = self.records.approved_terms_by_week.get((member_id, self.week_start))
        rate_history = self.records.rate_history
        if approved_terms:
            return approved_terms if rate_history else approved_terms._replace(hourly_rates=[])
        rates = rate_history.list_rates(member_id, self.dates) if rate_history else []
        return PayTerms(rates, self.overtime_threshold_hours)

    def build_sessions(self, rows: list[SessionRow], terms: PayTerms) -> list[WorkSessionRead]:
        rates, threshold_hours = terms
        sessions = []
        cumulative_hours = ZERO
        for row in rows:
            hours = row.hours or ZERO
            cumulative_hours += hours
            rate = rates[self.dates.index(row.work_date)] if rates else None
            cost = None
            if rate is not None and row.hours is not None:
                cost = round_money(hours * rate, self.currency)
            sessions.append(
                WorkSessionRead(
                    id=row.id,
                    work_date=row.work_date,
                    clock_in_at=row.clock_in_at,
                    clock_out_at=row.clock_out_at,
                    break_minutes=row.break_minutes,
                    hours=row.hours,
                    overtime_hours=compute_overtime_hours(hours, cumulative_hours, threshold_hours),
                    hourly_rate=rate,
                    cost=cost,
                    shift_start=row.shift_start,
                    shift_end=row.shift_end,
                    department_id=row.department_id,
                    edit_reason=row.edit_reason,
                    flags=list_session_flags(row, self.now),
                )
            )
        return sessions


def compute_overtime_hours(
    session_hours: Decimal, cumulative_hours: Decimal, threshold_hours: Decimal | None
) -> Decimal:
    """Return the part of `session_hours` past the threshold. `cumulative_hours` includes them."""
    if threshold_hours is None or cumulative_hours <= threshold_hours:
        return ZERO
    return min(session_hours, cumulative_hours - threshold_hours)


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
