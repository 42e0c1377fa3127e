"""The payroll CSV, by work session or by member."""

from collections.abc import Iterator, Mapping, Sequence
from datetime import date
from decimal import Decimal
from operator import attrgetter
from typing import NamedTuple
from uuid import UUID

from anyio import to_thread
from sqlalchemy import select

from shiftbell.core.csv_export import CsvValue, encode_csv
from shiftbell.core.formatting import format_time
from shiftbell.core.local_time import get_week_start, list_dates
from shiftbell.core.money import round_money
from shiftbell.timesheets.calculation import ZERO, WeekCalculator
from shiftbell.timesheets.records import MemberRow, TimesheetRecords, load_records
from shiftbell.timesheets.schemas import (
    ExportGrouping,
    TimesheetExportQuery,
    TimesheetFlag,
    WorkSessionRead,
)
from shiftbell.timesheets.sessions import SessionsByWeek, load_detailed_sessions
from shiftbell.venues.context import VenueContext
from shiftbell.venues.models import Department

TIME_COLUMNS = {
    ExportGrouping.WORK_SESSION: ["Date", "Clock in", "Clock out"],
    ExportGrouping.MEMBER: ["From", "To"],
}
HOURS_COLUMNS = ["Break minutes", "Hours", "Regular hours", "Overtime hours"]
PAY_COLUMNS = ["Rate", "Cost"]
INCOMPLETE_LABELS = {
    TimesheetFlag.MISSING_CLOCK_OUT: "Missing clock-out",
    TimesheetFlag.PENDING_REQUEST: "Waiting for approval",
    TimesheetFlag.ON_SHIFT: "On shift",
}

CsvRow = dict[str, CsvValue]


class ExportedSession(NamedTuple):
    session: WorkSessionRead
    is_approved: bool


class RowGroup(NamedTuple):
    """What one CSV row covers. `entries` is empty if all of its punches are pending."""

    first_date: date
    entries: list[ExportedSession]
    has_pending_request: bool


async def export_payroll(context: VenueContext, query: TimesheetExportQuery) -> bytes:
    records = await load_records(context, query.start_date, query.end_date)
    sessions_by_week = await load_detailed_sessions(context, query.start_date, query.end_date)
    departments = await context.session.execute(
        select(Department.id, Department.name).where(Department.venue_id == context.venue.id)
    )
    department_names = {department.id: department.name for department in departments}
    header = [
        *(["Payroll ID"] if context.is_manager else []),
        *["Name", "Department"],
        *TIME_COLUMNS[query.group_by],
        *HOURS_COLUMNS,
        *(PAY_COLUMNS if context.is_manager else []),
        *["Status", "Edit reason"],
    ]
    rows = generate_rows(context, query, records, sessions_by_week, department_names)
    cells = ([row.get(column) for column in header] for row in rows)
    # A year of rows takes seconds, so a thread keeps the event loop answering other requests.
    return await to_thread.run_sync(encode_csv, header, cells, query.csv_format)


def generate_rows(
    context: VenueContext,
    query: TimesheetExportQuery,
    records: TimesheetRecords,
    sessions_by_week: SessionsByWeek,
    department_names: Mapping[UUID, str],
) -> Iterator[CsvRow]:
    first_week_start = get_week_start(query.start_date, context.venue.week_start_day)
    calculators = [
        WeekCalculator(context, records, week_start)
        for week_start in list_dates(first_week_start, query.end_date)[::7]
    ]
    for member in records.members:
        entries = list_member_sessions(query, calculators, sessions_by_week, member.id)
        for group in group_sessions(query, member, entries):
            shift_department_ids = [entry.session.department_id for entry in group.entries]
            department_ids = list(filter(None, shift_department_ids)) or member.department_ids
            yield {
                "Payroll ID": member.payroll_id,
                "Name": member.display_name,
                "Department": join_distinct([department_names.get(key) for key in department_ids]),
                "Date": group.first_date,
                "From": query.start_date,
                "To": query.end_date,
                **describe_group(context, group),
            }


def group_sessions(
    query: TimesheetExportQuery, member: MemberRow, entries: list[ExportedSession]
) -> list[RowGroup]:
    """Pending punches always have a row, so that payroll does not overlook `member`."""
    pending_dates = {
        day for day in member.pending_dates if query.start_date <= day <= query.end_date
    }
    if query.group_by is ExportGrouping.MEMBER:
        has_work = entries or pending_dates
        return [RowGroup(query.start_date, entries, bool(pending_dates))] if has_work else []
    groups = [
        RowGroup(entry.session.work_date, [entry], entry.session.work_date in pending_dates)
        for entry in entries
    ]
    dates_without_session = pending_dates - {group.first_date for group in groups}
    groups += [RowGroup(day, [], has_pending_request=True) for day in dates_without_session]
    return sorted(groups, key=attrgetter("first_date"))


def describe_group(context: VenueContext, group: RowGroup) -> CsvRow:
    """Return the times, figures and status of `group`. An omitted column is exported blank."""
    if not group.entries:
        return {"Status": INCOMPLETE_LABELS[TimesheetFlag.PENDING_REQUEST]}
    session = group.entries[0].session
    zone = context.venue.zone
    return {
        "Clock in": format_time(session.clock_in_at, zone),
        "Clock out": format_time(session.clock_out_at, zone) if session.clock_out_at else None,
        **sum_sessions(context, group.entries, has_pending_request=group.has_pending_request),
    }


def list_member_sessions(
    query: TimesheetExportQuery,
    calculators: Sequence[WeekCalculator],
    sessions_by_week: SessionsByWeek,
    member_id: UUID,
) -> list[ExportedSession]:
    """Whole weeks are calculated, so that overtime is right when the range splits a week."""
    entries = []
    for calculator in calculators:
        rows = sessions_by_week[member_id, calculator.week_start]
        entries += [
            ExportedSession(session, calculator.is_approved(member_id))
            for session in calculator.describe_sessions(member_id, rows)
            if query.start_date <= session.work_date <= query.end_date
        ]
    return entries


def sum_sessions(
    context: VenueContext, entries: Sequence[ExportedSession], *, has_pending_request: bool
) -> CsvRow:
    """A total that is unknown stays blank: it is never exported as zero."""
    sessions = [entry.session for entry in entries]
    known_hours = [session.hours for session in sessions if session.hours is not None]
    hours = sum(known_hours, ZERO)
    overtime_hours = sum((session.overtime_hours for session in sessions), ZERO)
    rates = {session.hourly_rate for session in sessions}
    cost = sum((session.cost or 0 for session in sessions), Decimal(0))
    is_rate_missing = context.is_manager and None in rates
    statuses = [describe_status(entry) for entry in entries]
    if has_pending_request:
        statuses.append(INCOMPLETE_LABELS[TimesheetFlag.PENDING_REQUEST])
    return {
        "Break minutes": sum(session.break_minutes for session in sessions),
        "Hours": hours if known_hours else None,
        "Regular hours": hours - overtime_hours if known_hours else None,
        "Overtime hours": overtime_hours if known_hours else None,
        "Rate": trim_rate(sessions[0].hourly_rate, context) if len(rates) == 1 else None,
        "Cost": cost if known_hours and not is_rate_missing else None,
        "Status": join_distinct([*statuses, "Rate missing" if is_rate_missing else None]),
        "Edit reason": join_distinct([session.edit_reason for session in sessions]),
    }


def describe_status(entry: ExportedSession) -> str:
    labels = [INCOMPLETE_LABELS[flag] for flag in entry.session.flags if flag in INCOMPLETE_LABELS]
    if labels:
        return labels[0]
    return "Approved" if entry.is_approved else "Open"


def trim_rate(rate: Decimal | None, context: VenueContext) -> Decimal | None:
    """Drop the zeros past the currency's minor unit: 12.5000 becomes 12.50, and 12.125 stays."""
    if rate is None:
        return None
    rounded_rate = round_money(rate, context.venue.currency)
    return rounded_rate if rounded_rate == rate else rate.normalize()


def join_distinct(texts: Sequence[str | None]) -> str:
    return " / ".join(dict.fromkeys(filter(None, texts)))
