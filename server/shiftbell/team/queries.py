"""Reads of the team. This is the only place that adds pay to a member's reply."""

from uuid import UUID

from sqlalchemy import ColumnElement, func, select

from shiftbell.auth.models import User
from shiftbell.core.errors import NotFoundError
from shiftbell.team.rates import load_rate_history
from shiftbell.team.schemas import TeamMemberRead
from shiftbell.venues.context import VenueContext
from shiftbell.venues.models import Member
from shiftbell.venues.schemas import MemberRead


async def list_members(context: VenueContext) -> list[TeamMemberRead]:
    return await load_members(context, Member.removed_at.is_(None))


async def get_member(context: VenueContext, member_id: UUID) -> TeamMemberRead:
    members = await load_members(context, Member.id == member_id, Member.removed_at.is_(None))
    if not members:
        raise NotFoundError
    return members[0]


async def load_members(
    context: VenueContext, *conditions: ColumnElement[bool]
) -> list[TeamMemberRead]:
    rows = await context.session.execute(
        select(Member, User.email)
        .outerjoin(User)
        .where(Member.venue_id == context.venue.id, *conditions)
        .order_by(func.lower(Member.display_name), Member.id)
    )
    if not context.is_manager:
        return [TeamMemberRead(**dict(MemberRead.model_validate(member))) for member, _ in rows]

    rate_history = await load_rate_history(context)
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
