"""Punches that follow the roster up to now, and a few things for a manager to sort out."""

from datetime import datetime, timedelta
from uuid import uuid4

from sqlalchemy import insert, select

from shiftbell.core.local_time import get_local_date, get_week_start
from shiftbell.roster.models import Shift, ShiftStatus
from shiftbell.time_clock.corrections import correct_punches
from shiftbell.time_clock.models import Punch, PunchSource, PunchType, WorkSession
from shiftbell.time_clock.schemas import PunchChange, PunchCorrection, PunchCreate
from shiftbell.time_clock.service import record_punch
from shiftbell.time_clock.work_sessions import derive_work_session
from shiftbell.venues.models import Member
from shiftbell_dev.demo.hotel import DemoHotel
from shiftbell_dev.demo.people import MANAGER

MISSING_CLOCK_OUT_NAME = "Tomasz Kowal"
EARLY_CLOCK_IN_NAME = "Noah Campbell"
ASKING_FOR_CORRECTION_NAME = "Priya Nair"
CORRECTED_NAME = "Lucía Moreno"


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


async def clock_in_early(hotel: DemoHotel, shift: Shift) -> None:
    member = hotel.members_by_name[EARLY_CLOCK_IN_NAME]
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
    week_start = get_week_start(context.today, context.venue.week_start_day)

    def find_last_week_shift(name: str) -> Shift:
        """Return the member's last shift of last week that is at least a day old."""
        return next(
            shift
            for shift in reversed(shifts)
            if shift.member_id == hotel.members_by_name[name].id
            and get_local_date(shift.start, context.venue.zone) < week_start
            and context.now - shift.start > timedelta(days=1)
        )

    early_shift = find_last_week_shift(EARLY_CLOCK_IN_NAME)
    unclosed_shift = find_last_week_shift(MISSING_CLOCK_OUT_NAME)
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
        punches_by_shift[find_last_week_shift(CORRECTED_NAME)][-1],
        hotel.get_member(MANAGER),
        "Stayed to reset the dining room",
    )
    await extend_clock_out(
        hotel,
        punches_by_shift[find_last_week_shift(ASKING_FOR_CORRECTION_NAME)][-1],
        hotel.members_by_name[ASKING_FOR_CORRECTION_NAME],
        "I clocked out, then was asked to turn over room 214",
    )
