from datetime import date
from uuid import UUID

from sqlalchemy import Select, func, select

from shiftbell.checklists.earlier_items import keep_earlier_list, renew_item_ids
from shiftbell.checklists.generation import generate_runs, refresh_runs
from shiftbell.checklists.items import parse_items, serialize_items
from shiftbell.checklists.models import ChecklistTemplate, ScheduleKind
from shiftbell.checklists.schedule import Occurrence, list_occurrences
from shiftbell.checklists.template_schemas import (
    ChecklistSchedule,
    ChecklistTemplateCreate,
    ChecklistTemplateRead,
    ChecklistTemplateWrite,
)
from shiftbell.core.errors import InvalidFieldError
from shiftbell.core.events import Topic
from shiftbell.core.local_time import ONE_DAY
from shiftbell.sops.models import Sop
from shiftbell.venues.context import VenueContext
from shiftbell.venues.models import Department


def select_templates(context: VenueContext) -> Select[ChecklistTemplate]:
    return (
        select(ChecklistTemplate)
        .where(ChecklistTemplate.venue_id == context.venue.id)
        .order_by(func.lower(ChecklistTemplate.name), ChecklistTemplate.id)
    )


async def list_templates(context: VenueContext) -> list[ChecklistTemplateRead]:
    """Managers get every template; others get the active ones whose runs they may open."""
    statement = select_templates(context)
    if not context.is_manager:
        statement = statement.where(ChecklistTemplate.active)
    if not context.is_supervisor_or_above:
        statement = statement.where(
            ChecklistTemplate.department_id.in_(context.member.department_ids)
        )
    return [describe_template(template) for template in await context.session.scalars(statement)]


async def list_venue_occurrences(
    context: VenueContext, start_date: date, end_date: date
) -> list[Occurrence]:
    """Return when the venue's active templates are due, whether or not the runs exist yet."""
    templates = await context.session.scalars(
        select_templates(context).where(ChecklistTemplate.active)
    )
    occurrences = [
        occurrence
        for template in templates
        for occurrence in list_occurrences(template, start_date, end_date, context.venue.zone)
    ]
    return sorted(occurrences, key=lambda occurrence: occurrence.due_at)


async def create_template(
    context: VenueContext, body: ChecklistTemplateCreate
) -> ChecklistTemplate:
    if existing_template := await context.find_record(ChecklistTemplate, body.id):
        return existing_template
    template = ChecklistTemplate(
        id=body.id, venue_id=context.venue.id, generated_through=context.today
    )
    await save_template(context, template, body)
    return template


async def update_template(
    context: VenueContext, template_id: UUID, body: ChecklistTemplateWrite
) -> ChecklistTemplate:
    # Days that an outage skipped belong to the template as it was before this edit.
    await generate_runs(context, context.venue)
    template = await context.get_record(ChecklistTemplate, template_id, lock=True)
    keep_earlier_list(template, body, context.now)
    renew_item_ids(template, body.items, context.now)
    await save_template(context, template, body)
    return template


async def save_template(
    context: VenueContext, template: ChecklistTemplate, body: ChecklistTemplateWrite
) -> None:
    if body.due_time is None and body.schedule.kind is not ScheduleKind.ON_DEMAND:
        raise InvalidFieldError("dueTime", "Choose a due time.")
    await context.get_record(Department, body.department_id)
    if body.sop_id:
        await context.get_record(Sop, body.sop_id)

    template.name = body.name
    template.department_id = body.department_id
    template.sop_id = body.sop_id
    template.schedule_kind = body.schedule.kind
    template.schedule_days = body.schedule.days
    template.schedule_date = body.schedule.date
    template.due_times = body.list_due_times()
    template.items = serialize_items(body.items)
    template.active = body.active
    context.session.add(template)
    await refresh_runs(context, template, start_date=context.today)
    context.publish_event(Topic.CHECKLISTS)


async def reschedule_runs(context: VenueContext) -> None:
    """Move unanswered future runs to their local due times in the venue's new time zone."""
    await generate_runs(context, context.venue)
    # Time zones differ by up to 26 hours, so the local date can advance by two days.
    start_date = context.today - 2 * ONE_DAY
    for template in await context.session.scalars(select_templates(context)):
        await refresh_runs(context, template, start_date=start_date)
    context.publish_event(Topic.CHECKLISTS)


def describe_template(template: ChecklistTemplate) -> ChecklistTemplateRead:
    due_times = [due_time.strftime("%H:%M") for due_time in template.due_times]
    return ChecklistTemplateRead(
        id=template.id,
        venue_id=template.venue_id,
        name=template.name,
        department_id=template.department_id,
        sop_id=template.sop_id,
        schedule=ChecklistSchedule(
            kind=template.schedule_kind, days=template.schedule_days, date=template.schedule_date
        ),
        due_time=due_times[0] if due_times else None,
        extra_due_times=due_times[1:],
        items=parse_items(template.items),
        active=template.active,
    )
