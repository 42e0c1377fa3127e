"""Six past weeks, this week and the next. The week after is empty, ready for a copy."""

from datetime import date, time, timedelta

from shiftbell.core.local_time import get_week_start, list_dates
from shiftbell.roster.intervals import build_interval
from shiftbell.roster.models import Shift, ShiftStatus
from shiftbell.roster.offers import offer_shift
from shiftbell.roster.schemas import TimeOffCreate, UnavailablePeriod
from shiftbell.roster.time_off import create_time_off
from shiftbell.roster.unavailability import replace_unavailability
from shiftbell_dev.demo.hotel import DemoHotel
from shiftbell_dev.demo.people import PEOPLE, STAFF, Person

PEOPLE_BY_NAME = {person.name: person for person in PEOPLE}
ON_LEAVE = PEOPLE_BY_NAME["Ines Carvalho"]
ASKING_FOR_LEAVE = PEOPLE_BY_NAME["Joe Sullivan"]
OFFERING_SHIFT = PEOPLE_BY_NAME["Yusuf Demir"]
STUDENT = PEOPLE_BY_NAME["Callum Fraser"]
DRAFT_COUNT_PER_WEEK = 3


def build_shift(hotel: DemoHotel, person: Person, day: date, status: ShiftStatus) -> Shift:
    venue = hotel.context.venue
    start, end = build_interval(day, person.shift_start, person.shift_end, venue.zone)
    return Shift(
        venue_id=venue.id,
        member_id=hotel.get_member(person).id,
        department_id=hotel.departments_by_name[person.department_name].id,
        start=start,
        end=end,
        role_label=person.job_title,
        status=status,
    )


def build_extra_drafts(hotel: DemoHotel, day: date) -> list[Shift]:
    people = [person for person in PEOPLE if not person.works_on(day.weekday())]
    staff = [person for person in people if person.role == STAFF.role and person != ON_LEAVE]
    return [
        build_shift(hotel, person, day, ShiftStatus.DRAFT)
        for person in staff[:DRAFT_COUNT_PER_WEEK]
    ]


def build_open_shift(hotel: DemoHotel, first_date: date) -> Shift:
    """Return a shift on a day off of the staff login, so that they can claim it."""
    day = first_date + timedelta(days=(STAFF.first_day_off - first_date.weekday()) % 7)
    shift = build_shift(hotel, STUDENT, day, ShiftStatus.PUBLISHED)
    shift.member_id = None
    shift.note = "Wedding party of 80 in the Harbour Room."
    return shift


async def seed_absences(hotel: DemoHotel, leave_dates: list[date]) -> None:
    context = hotel.context
    leave = TimeOffCreate(
        member_id=hotel.get_member(ON_LEAVE).id,
        start_date=leave_dates[0],
        end_date=leave_dates[-1],
        note="Visiting family in Porto",
    )
    await create_time_off(context, leave)

    request = TimeOffCreate(
        start_date=context.today + timedelta(days=5),
        end_date=context.today + timedelta(days=6),
        note="My sister's wedding",
    )
    request_time = context.now - timedelta(hours=3)
    await create_time_off(
        hotel.create_context(hotel.get_member(ASKING_FOR_LEAVE), request_time), request
    )

    college_day = UnavailablePeriod(
        weekday=STUDENT.first_day_off, start_time=time.min, end_time=time.min
    )
    student_context = hotel.create_context(hotel.get_member(STUDENT), context.now)
    await replace_unavailability(student_context, [college_day])


async def seed_roster(hotel: DemoHotel) -> None:
    context = hotel.context
    tomorrow = context.today + timedelta(days=1)
    week_end = get_week_start(context.today, context.venue.week_start_day) + timedelta(days=6)
    next_week_end = week_end + timedelta(weeks=1)
    leave_dates = list_dates(context.today, context.today + timedelta(days=3))

    shifts = [
        build_shift(hotel, person, day, ShiftStatus.PUBLISHED)
        for day in list_dates(hotel.history_start_date, next_week_end)
        for person in PEOPLE
        if person.works_on(day.weekday()) and not (person == ON_LEAVE and day in leave_dates)
    ]
    drafts = [*build_extra_drafts(hotel, week_end), *build_extra_drafts(hotel, next_week_end)]
    context.session.add_all([*shifts, *drafts, build_open_shift(hotel, tomorrow)])
    await seed_absences(hotel, leave_dates)

    member = hotel.get_member(OFFERING_SHIFT)
    last_shift = next(shift for shift in reversed(shifts) if shift.member_id == member.id)
    offer_context = hotel.create_context(member, context.now - timedelta(hours=1))
    await offer_shift(offer_context, last_shift.id, swap_shift_id=None)
