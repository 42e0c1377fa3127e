"""Who may read a run, and who may write to it."""

from uuid import UUID

from shiftbell.checklists.earlier_items import (
    EarlierItemList,
    get_generation_time,
    load_earlier_lists,
)
from shiftbell.checklists.errors import NotAssignedError
from shiftbell.checklists.models import ChecklistRun
from shiftbell.checklists.run_schemas import ChecklistRunWrite
from shiftbell.core.queued_writes import is_synced_late
from shiftbell.venues.context import VenueContext


def is_assigned(context: VenueContext, department_id: UUID) -> bool:
    return context.is_supervisor_or_above or department_id in context.member.department_ids


async def require_write_access(
    context: VenueContext, run: ChecklistRun, body: ChecklistRunWrite
) -> None:
    """Also accept a write from the department that a template edit moved `run` away from."""
    if is_assigned(context, run.department_id):
        return
    earlier_lists = await load_earlier_lists(context, run)
    generation_time = get_generation_time(context, run)
    run_lists = [earlier for earlier in earlier_lists if earlier.replaced_at >= generation_time]
    get_cached_department_id(context, run_lists, body)


def get_cached_department_id(
    context: VenueContext, earlier_lists: list[EarlierItemList], body: ChecklistRunWrite
) -> UUID:
    """Return the caller's department that `body` was written for, or raise NotAssignedError.

    A write that synced late needs no `department_id`, which apps up to 0.2.0 do not send.
    """
    is_late = is_synced_late(effective_at=body.get_effective_at(context.now), at=context.now)
    for earlier in earlier_lists:
        department_id = earlier.department_id
        is_cached = is_late or department_id == body.department_id
        if is_cached and department_id and department_id in context.member.department_ids:
            return department_id
    raise NotAssignedError
