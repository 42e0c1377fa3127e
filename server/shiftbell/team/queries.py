"""Reads of the team. This is the only place that adds pay to a member's reply."""

from uuid import UUID

from sqlalchemy import func, select

from shiftbell.auth.models import User
from shiftbell.core.errors import NotFoundError
from shiftbell.team.rates import load_rate_history
from shiftbell.team.schemas import TeamMemberRead
from shiftbell.venues.context import VenueContext
from shiftbell.venues.models import Member
from shiftbell.venues.schemas import MemberRead


async def list_members(context: VenueContext) -> list[TeamMemberRead]:
    return await load_members(context)


async def get_member(context: VenueContext, member_id: UUID) -> TeamMemberRead:
    members = await load_members(context, member_id=member_id)
    if not members:
        raise NotFoundError
    return members[0]


async def load_members(
    context: VenueContext, *, member_id: UUID | None = None
) -> list[TeamMemberRead]:
    statement = (
        select(Member, User.email)
        .outerjoin(User)
        .where(Member.venue_id == context.venue.id, Member.removed_at.is_(None))
        .order_by(func.lower(Member.display_name), Member.id)
    )
    if member_id:
        statement = statement.where(Member.id == member_id)
    rows = await context.session.execute(statement)
    if not context.is_manager:
        return [TeamMemberRead(**dict(MemberRead.model_validate(member))) for member, _ in rows]

    rate_history = await load_rate_history(context, since=context.today, member_id=member_id)
    return [
        TeamMemberRead(
            **dict(MemberRead.model_validate(member)),
            hourly_rate=rate_history.get_rate(member.id, context.today),
            payroll_id=member.payroll_id,
            email=email,
            is_pin_locked=member.is_pin_locked(context.now),
        )
        for member, email in rows
    ]
