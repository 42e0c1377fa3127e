"""Punches that follow the roster up to now, and three recent problems for a manager."""

from datetime import datetime, time, timedelta
from uuid import uuid4

from sqlalchemy import insert, select

from shiftbell.core.local_time import get_local_date
from shiftbell.roster.models import Shift, ShiftStatus
from shiftbell.time_clock.corrections import correct_punches
from shiftbell.time_clock.models import Punch, PunchSource, PunchType, WorkSession
from shiftbell.time_clock.schemas import PunchChange, PunchCorrection, PunchCreate
from shiftbell.time_clock.service import record_punch
from shiftbell.time_clock.work_sessions import derive_work_session
from shiftbell.venues.models import Member
from shiftbell_dev.demo.hotel import HISTORY_WEEK_COUNT, DemoHotel
from shiftbell_dev.demo.people import MANAGER

# Several people hold each of these jobs, so every day has such a shift.
MISSING_CLOCK_OUT_JOB = "Bartender"
EARLY_CLOCK_IN_JOB = "Server"
CORRECTION_REQUEST_JOB = "Housekeeper"
CORRECTED_NAME = "Lucía Moreno"
# A work session that is still open after 16 hours counts as a missing clock-out.
MIN_SHIFT_AGE = timedelta(hours=17)


def plan_punch_times(hotel: DemoHotel, shift: Shift) -> dict[PunchType, datetime]:
    def choose_offset(minimum_minutes: int, maximum_minutes: int) -> timedelta:
        return timedelta(minutes=hotel.random.randint(minimum_minutes, maximum_minutes))

    break_start = shift.start + choose_offset(180, 270)
    return {
        PunchType.IN: shift.start + choose_offset(-9, 2),
        PunchType.BREAK_START: break_start,
        PunchType.BREAK_END: break_start + choose_offset(25, 35),
        PunchType.OUT: shift.end + choose_offset(0, 18),
    }


def build_punches(hotel: DemoHotel, shift: Shift, *, has_clock_out: bool) -> list[Punch]:
    source = hotel.random.choice([PunchSource.SELF, PunchSource.KIOSK])
    times = plan_punch_times(hotel, shift)
    return [
        Punch(
            id=uuid4(),
            venue_id=shift.venue_id,
            member_id=shift.member_id,
            shift_id=shift.id if punch_type is PunchType.IN else None,
            type=punch_type,
            source=source,
            work_date=get_local_date(times[PunchType.IN], hotel.context.venue.zone),
            at=instant,
            device_at=instant,
            effective_at=instant,
        )
        for punch_type, instant in times.items()
        if instant <= hotel.context.now and (has_clock_out or punch_type is not PunchType.OUT)
    ]


def get_assignee(hotel: DemoHotel, shift: Shift) -> Member:
    return next(member for member in hotel.members_by_name.values() if member.id == shift.member_id)


def find_latest_shift(hotel: DemoHotel, shifts: list[Shift], job_title: str) -> Shift:
    """Return the latest shift with `job_title` that started at least MIN_SHIFT_AGE ago."""
    latest_start = hotel.context.now - MIN_SHIFT_AGE
    return max(
        (
            shift
            for shift in shifts
            if shift.role_label == job_title and shift.start <= latest_start
        ),
        key=lambda shift: (shift.start, get_assignee(hotel, shift).display_name),
    )


def find_first_shift_of_last_week(hotel: DemoHotel, shifts: list[Shift], name: str) -> Shift:
    week_start = hotel.history_start_date + timedelta(weeks=HISTORY_WEEK_COUNT - 1)
    earliest_start = hotel.get_instant(week_start, time.min)
    member_id = hotel.members_by_name[name].id
    return next(
        shift for shift in shifts if shift.member_id == member_id and shift.start >= earliest_start
    )


async def clock_in_early(hotel: DemoHotel, shift: Shift) -> None:
    member = get_assignee(hotel, shift)
    times = plan_punch_times(hotel, shift) | {PunchType.IN: shift.start - timedelta(minutes=90)}
    for punch_type, instant in times.items():
        body = PunchCreate(id=uuid4(), type=punch_type, device_at=instant)
        await record_punch(hotel.create_context(member, instant), body)


async def extend_clock_out(hotel: DemoHotel, clock_out: Punch, editor: Member, reason: str) -> None:
    new_time = clock_out.effective_at + timedelta(minutes=45)
    change = PunchChange(type=clock_out.type, punch_id=clock_out.id, effective_at=new_time)
    edited_at = min(new_time + timedelta(hours=1), hotel.context.now)
    body = PunchCorrection(member_id=clock_out.member_id, reason=reason, changes=[change])
    await correct_punches(hotel.create_context(editor, edited_at), body)


async def seed_time_clock(hotel: DemoHotel) -> None:
    context = hotel.context
    statement = select(Shift).where(
        Shift.venue_id == context.venue.id,
        Shift.status == ShiftStatus.PUBLISHED,
        Shift.member_id.is_not(None),
        Shift.start <= context.now,
    )
    shifts = list(await context.session.scalars(statement.order_by(Shift.start, Shift.role_label)))
    early_shift = find_latest_shift(hotel, shifts, EARLY_CLOCK_IN_JOB)
    unclosed_shift = find_latest_shift(hotel, shifts, MISSING_CLOCK_OUT_JOB)
    extended_shift = find_latest_shift(hotel, shifts, CORRECTION_REQUEST_JOB)
    corrected_shift = find_first_shift_of_last_week(hotel, shifts, CORRECTED_NAME)

    punches_by_shift = {
        shift: punches
        for shift in shifts
        if shift is not early_shift
        and (punches := build_punches(hotel, shift, has_clock_out=shift is not unclosed_shift))
    }
    for punches in punches_by_shift.values():
        context.session.add_all(punches)
    sessions = [vars(derive_work_session(punches)) for punches in punches_by_shift.values()]
    await context.session.execute(insert(WorkSession), sessions)

    await clock_in_early(hotel, early_shift)
    await extend_clock_out(
        hotel,
        punches_by_shift[corrected_shift][-1],
        hotel.get_member(MANAGER),
        "Stayed to reset the dining room",
    )
    await extend_clock_out(
        hotel,
        punches_by_shift[extended_shift][-1],
        get_assignee(hotel, extended_shift),
        "I clocked out, then was asked to turn over room 214",
    )
