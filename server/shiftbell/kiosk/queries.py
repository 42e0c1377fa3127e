from sqlalchemy import func, select

from shiftbell.auth.models import Kiosk
from shiftbell.kiosk.access import KioskContext
from shiftbell.kiosk.schemas import KioskMember, KioskStatus
from shiftbell.time_clock.queries import (
    build_held_punch_check,
    list_recent_punches,
    summarize_open_sessions,
)
from shiftbell.time_clock.sequence import ClockSummary, get_clock_summary
from shiftbell.venues.context import VenueContext
from shiftbell.venues.models import Department, Member, Role
from shiftbell.venues.schemas import VenueRead


async def list_kiosks(context: VenueContext) -> list[Kiosk]:
    kiosks = await context.session.scalars(
        select(Kiosk)
        .where(Kiosk.venue_id == context.venue.id, Kiosk.revoked_at.is_(None))
        .order_by(Kiosk.created_at, Kiosk.name)
    )
    return list(kiosks)


async def get_kiosk_status(context: KioskContext) -> KioskStatus:
    rows = await context.session.execute(
        select(Member, Department.color, build_held_punch_check(context, context.venue.id))
        # PostgreSQL arrays start at index 1.
        .outerjoin(Department, Department.id == Member.department_ids[1])
        .where(Member.venue_id == context.venue.id, Member.active)
        .order_by(func.lower(Member.display_name), Member.id)
    )
    clocks = await summarize_open_sessions(context, context.venue.id)
    members = []
    for member, color, has_held_punch in rows:
        clock = clocks.get(member.id, ClockSummary())
        if has_held_punch:
            punches = await list_recent_punches(VenueContext(**vars(context), member=member))
            clock = get_clock_summary(punches, context.now)
        members.append(describe_member(member, color, clock))
    return KioskStatus(venue=VenueRead.model_validate(context.venue), members=members)


def describe_member(
    member: Member, department_color: str | None, clock: ClockSummary
) -> KioskMember:
    return KioskMember(
        id=member.id,
        display_name=member.display_name,
        department_color=department_color,
        has_pin=member.has_pin,
        is_manager=member.role.is_at_least(Role.MANAGER),
        state=clock.state,
        clock_in_at=clock.clock_in_at,
    )
