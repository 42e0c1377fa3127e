"""Hours, overtime, cost and flags of one member's week. No function here reads the database."""

from collections.abc import Sequence
from datetime import date, datetime, timedelta
from decimal import Decimal
from uuid import UUID, uuid5

from shiftbell.core.local_time import get_week_end, list_dates
from shiftbell.core.money import compute_labour_cost, round_hours
from shiftbell.time_clock.sequence import has_timed_out
from shiftbell.timesheets.records import MemberRow, PayTerms, TimesheetRecords
from shiftbell.timesheets.schemas import (
    TimesheetFlag,
    TimesheetStatus,
    TimesheetWeek,
    WorkSessionRead,
)
from shiftbell.timesheets.sessions import DetailedSessionRow, SessionRow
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

    def build_timesheet(self, member: MemberRow, sessions: Sequence[SessionRow]) -> TimesheetWeek:
        is_approved = self.is_approved(member.id)
        terms = self.get_pay_terms(member.id)

        flags: set[TimesheetFlag] = set()
        hours, cost, break_minutes = ZERO, Decimal(0), 0
        for session in sessions:
            flags.update(list_session_flags(session, self.now))
            hours += session.hours or ZERO
            cost += self.compute_cost(session, terms) or 0
            break_minutes += session.break_minutes
        overtime_hours = compute_overtime_hours(hours, terms)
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
            work_session_count=len(sessions),
            missed_shift_count=member.missed_shift_count,
        )

    def get_pay_terms(self, member_id: UUID) -> PayTerms:
        """Return the terms frozen by the week's approval, or else the current ones."""
        approved_terms = self.records.approved_terms_by_week.get((member_id, self.week_start))
        rate_history = self.records.rate_history
        if approved_terms:
            return approved_terms if rate_history else approved_terms._replace(hourly_rates=[])
        rates = rate_history.list_rates(member_id, self.dates) if rate_history else []
        return PayTerms(rates, self.overtime_threshold_hours)

    def is_approved(self, member_id: UUID) -> bool:
        return (member_id, self.week_start) in self.records.approved_terms_by_week

    def get_rate(self, session: SessionRow, terms: PayTerms) -> Decimal | None:
        rates = terms.hourly_rates
        return rates[self.dates.index(session.work_date)] if rates else None

    def compute_cost(self, session: SessionRow, terms: PayTerms) -> Decimal | None:
        rate = self.get_rate(session, terms)
        if rate is None or session.hours is None:
            return None
        return compute_labour_cost(session.hours, rate, self.currency)

    def describe_sessions(
        self, member_id: UUID, sessions: Sequence[DetailedSessionRow]
    ) -> list[WorkSessionRead]:
        """`sessions` are in sequence, so overtime falls on the last hours of the week."""
        terms = self.get_pay_terms(member_id)
        work_sessions = []
        cumulative_hours = ZERO
        for session in sessions:
            hours = session.hours or ZERO
            cumulative_hours += hours
            work_sessions.append(
                WorkSessionRead(
                    id=session.id,
                    work_date=session.work_date,
                    clock_in_at=session.clock_in_at,
                    clock_out_at=session.clock_out_at,
                    break_minutes=session.break_minutes,
                    hours=session.hours,
                    overtime_hours=min(hours, compute_overtime_hours(cumulative_hours, terms)),
                    hourly_rate=self.get_rate(session, terms),
                    cost=self.compute_cost(session, terms),
                    shift_start=session.shift_start,
                    shift_end=session.shift_end,
                    department_id=session.department_id,
                    edit_reason=session.edit_reason,
                    flags=list_session_flags(session, self.now),
                )
            )
        return work_sessions


def compute_overtime_hours(week_hours: Decimal, terms: PayTerms) -> Decimal:
    threshold_hours = terms.overtime_threshold_hours
    return ZERO if threshold_hours is None else max(week_hours - threshold_hours, ZERO)


def list_session_flags(session: SessionRow, now: datetime) -> list[TimesheetFlag]:
    flags = []
    if session.open_since:
        is_missing = has_timed_out(session.open_since, now)
        flags.append(TimesheetFlag.MISSING_CLOCK_OUT if is_missing else TimesheetFlag.ON_SHIFT)
    if session.is_awaiting_override:
        flags.append(TimesheetFlag.PENDING_REQUEST)
    if not session.is_scheduled:
        flags.append(TimesheetFlag.UNSCHEDULED)
    if session.is_edited:
        flags.append(TimesheetFlag.EDITED)
    if session.is_synced_late:
        flags.append(TimesheetFlag.SYNCED_LATE)
    return flags
