from sqlalchemy import func, select

from shiftbell.auth.models import Kiosk
from shiftbell.kiosk.access import KioskContext
from shiftbell.kiosk.schemas import KioskMember, KioskStatus
from shiftbell.time_clock.queries import list_open_sessions
from shiftbell.time_clock.schemas import OpenSession
from shiftbell.time_clock.sequence import ClockState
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
        select(Member, Department.color)
        # PostgreSQL arrays start at index 1.
        .outerjoin(Department, Department.id == Member.department_ids[1])
        .where(Member.venue_id == context.venue.id, Member.active)
        .order_by(func.lower(Member.display_name), Member.id)
    )
    sessions_by_member_id = {
        session.member_id: session
        for session in await list_open_sessions(context, context.venue.id)
        if session.state is not ClockState.OFF
    }
    return KioskStatus(
        venue=VenueRead.model_validate(context.venue),
        members=[
            describe_member(member, color, sessions_by_member_id.get(member.id))
            for member, color in rows
        ],
    )


def describe_member(
    member: Member, department_color: str | None, open_session: OpenSession | None
) -> KioskMember:
    return KioskMember(
        id=member.id,
        display_name=member.display_name,
        department_color=department_color,
        has_pin=member.has_pin,
        is_manager=member.role.is_at_least(Role.MANAGER),
        state=open_session.state if open_session else ClockState.OFF,
        clock_in_at=open_session.clock_in_at if open_session else None,
    )
