from datetime import timedelta
from decimal import Decimal
from random import Random
from uuid import uuid4

from shiftbell.auth.hashing import hash_password
from shiftbell.auth.models import User
from shiftbell.core.context import Context
from shiftbell.team.models import MemberRate
from shiftbell.venues.context import VenueContext
from shiftbell.venues.models import Department, Member, Venue, VenueType
from shiftbell.venues.pins import set_pin
from shiftbell_dev.demo.hotel import DemoHotel
from shiftbell_dev.demo.people import DEPARTMENT_COLORS, OWNER, PASSWORD, PEOPLE, PIN

VENUE_AGE = timedelta(weeks=26)


async def create_hotel(context: Context) -> DemoHotel:
    """Insert the venue with its departments, accounts, members and rates."""
    created_at = context.now - VENUE_AGE
    venue = Venue(
        name="The Harbour Hotel",
        type=VenueType.HOTEL,
        timezone="Europe/London",
        currency="GBP",
        overtime_threshold_hours=Decimal(45),
        created_at=created_at,
    )
    password_hash = await hash_password(context.settings, PASSWORD)
    users = [
        User(
            email=person.email,
            display_name=person.name,
            password_hash=password_hash,
            email_verified_at=created_at,
            created_at=created_at,
        )
        for person in PEOPLE
    ]
    context.session.add_all([venue, *users])
    await context.session.flush()

    departments_by_name = {
        name: Department(id=uuid4(), venue_id=venue.id, name=name, color=color)
        for name, color in DEPARTMENT_COLORS.items()
    }
    members_by_name = {
        person.name: Member(
            id=uuid4(),
            venue_id=venue.id,
            user_id=user.id,
            display_name=person.name,
            role=person.role,
            department_ids=[departments_by_name[person.department_name].id],
            payroll_id=f"HH{101 + index}",
            created_at=created_at,
        )
        for index, (person, user) in enumerate(zip(PEOPLE, users, strict=True))
    }
    for member in members_by_name.values():
        set_pin(context.settings, member, PIN)
    context.session.add_all([*departments_by_name.values(), *members_by_name.values()])
    await context.session.flush()

    context.session.add_all(
        MemberRate(
            venue_id=venue.id,
            member_id=members_by_name[person.name].id,
            effective_date=created_at.date(),
            hourly_rate=person.hourly_rate,
        )
        for person in PEOPLE
    )
    return DemoHotel(
        context=VenueContext(**vars(context), venue=venue, member=members_by_name[OWNER.name]),
        departments_by_name=departments_by_name,
        members_by_name=members_by_name,
        random=Random(0),
    )
