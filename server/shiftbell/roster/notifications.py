"""Notifications about changes to the roster. The member who made a change is not notified."""

from collections.abc import Collection, Sequence
from uuid import UUID

from shiftbell.core.formatting import format_day_range
from shiftbell.core.local_time import get_local_date
from shiftbell.notifications.models import NotificationKind
from shiftbell.notifications.service import notify_members
from shiftbell.roster.formatting import format_shift_time
from shiftbell.roster.intervals import Interval
from shiftbell.roster.models import Shift
from shiftbell.venues.context import VenueContext
from shiftbell.venues.members import list_department_member_ids


async def notify_about_shift(
    context: VenueContext,
    shift: Shift,
    member_ids: Collection[UUID | None],
    *,
    title: str,
    body: str | None = None,
    kind: NotificationKind = NotificationKind.ROSTER_CHANGE,
) -> None:
    """`body` defaults to the shift's time. "{name}" stands for the caller's name."""
    await notify_members(
        context,
        member_ids={member_id for member_id in member_ids if member_id} - {context.member.id},
        kind=kind,
        title=title,
        body=body or format_shift_time(shift, context.venue.zone),
        path=f"/shifts/{shift.id}",
        subject_member_id=context.member.id,
    )


async def notify_shift_edited(
    context: VenueContext, shift: Shift, previous_member_id: UUID | None, previous_time: Interval
) -> None:
    if shift.member_id == previous_member_id:
        await notify_about_shift(context, shift, [shift.member_id], title="Your shift has changed")
        return

    await notify_about_shift(
        context,
        shift,
        [previous_member_id],
        title="You've been taken off a shift",
        body=format_shift_time(previous_time, context.venue.zone),
    )
    if shift.member_id:
        await notify_about_shift(context, shift, [shift.member_id], title="You have a new shift")
    elif shift.start > context.now:
        member_ids = await list_department_member_ids(
            context, context.venue.id, shift.department_id
        )
        await notify_about_shift(
            context,
            shift,
            member_ids - {previous_member_id},
            title="Open shift available",
            kind=NotificationKind.SHIFT_COVER,
        )


async def notify_shifts_published(context: VenueContext, shifts: Sequence[Shift]) -> None:
    """Notify each member once, however many of `shifts`, which are in start order, concern them."""
    first_date = get_local_date(shifts[0].start, context.venue.zone)
    days = format_day_range(first_date, get_local_date(shifts[-1].start, context.venue.zone))
    rostered_ids = {shift.member_id for shift in shifts if shift.member_id}
    await notify_members(
        context,
        member_ids=rostered_ids - {context.member.id},
        kind=NotificationKind.ROSTER_CHANGE,
        title="You have new shifts",
        body=f"The roster for {days} has been published.",
        path=f"/roster?view=mine&date={first_date}",
    )

    department_ids = {
        shift.department_id for shift in shifts if not shift.member_id and shift.start > context.now
    }
    eligible_ids = await list_department_member_ids(context, context.venue.id, *department_ids)
    await notify_members(
        context,
        member_ids=eligible_ids - rostered_ids - {context.member.id},
        kind=NotificationKind.SHIFT_COVER,
        title="Open shifts available",
        body=f"There are shifts to pick up in the roster for {days}.",
        path=f"/roster?view=mine&date={first_date}",
    )
