"""Notifications about runs. Their pushes hold no reading, note or `run.subject`."""

from uuid import UUID

from shiftbell.checklists.items import ChecklistItem
from shiftbell.checklists.models import ChecklistRun
from shiftbell.core.context import Context
from shiftbell.notifications.models import NotificationKind
from shiftbell.notifications.service import notify_members
from shiftbell.time_clock.queries import list_open_sessions
from shiftbell.venues.context import VenueContext
from shiftbell.venues.members import list_department_member_ids, list_manager_ids


async def notify_out_of_range(
    context: VenueContext, run: ChecklistRun, item: ChecklistItem
) -> None:
    manager_ids = await list_manager_ids(context, run.venue_id)
    await notify_members(
        context,
        member_ids=set(manager_ids) - {context.member.id},
        kind=NotificationKind.READING_OUT_OF_RANGE,
        title=f"{item.label} is out of range",
        body=f"{run.name}\nTap to see the reading and what was done.",
        private_detail=run.subject or None,
        path=f"/runs/{run.id}",
    )


async def notify_overdue(context: Context, run: ChecklistRun) -> None:
    manager_ids = await list_manager_ids(context, run.venue_id)
    await notify_members(
        context,
        member_ids={*manager_ids, *await list_clocked_in_member_ids(context, run)},
        kind=NotificationKind.CHECKLIST_OVERDUE,
        title=f"Overdue · {run.name}",
        body=f"{run.completed_item_count} of {run.item_count} done. It can still be finished.",
        private_detail=run.subject or None,
        path=f"/runs/{run.id}",
    )


async def list_clocked_in_member_ids(context: Context, run: ChecklistRun) -> set[UUID]:
    """Return the members of the department of `run` who are on shift or on a break."""
    clocked_in_ids = {
        work_session.member_id
        for work_session in await list_open_sessions(context, run.venue_id)
        if not work_session.is_missing_clock_out
    }
    member_ids = await list_department_member_ids(context, run.venue_id, run.department_id)
    return clocked_in_ids & member_ids
