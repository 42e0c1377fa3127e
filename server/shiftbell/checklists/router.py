from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, status

from shiftbell.checklists import answers, history, presets, readings, runs, templates
from shiftbell.checklists.run_responses import describe_run
from shiftbell.checklists.run_schemas import (
    ChecklistAnswerCreate,
    ChecklistHistoryQuery,
    ChecklistHistoryRange,
    ChecklistHistoryTotals,
    ChecklistReading,
    ChecklistRunRead,
    ChecklistRunStart,
    ChecklistRunSummary,
)
from shiftbell.checklists.template_schemas import (
    ChecklistPreset,
    ChecklistTemplateCreate,
    ChecklistTemplateRead,
    ChecklistTemplateWrite,
)
from shiftbell.core.pagination import Page
from shiftbell.core.queued_writes import QueuedWrite
from shiftbell.core.schemas import DateRangeQuery, LocalDate
from shiftbell.venues.access import ManagerContext, StaffContext

router = APIRouter(tags=["checklists"])


@router.get("/checklist-presets")
async def list_checklist_presets(context: ManagerContext) -> list[ChecklistPreset]:
    return presets.list_presets()


@router.get("/checklist-templates")
async def list_checklist_templates(context: StaffContext) -> list[ChecklistTemplateRead]:
    return await templates.list_templates(context)


@router.post("/checklist-templates", status_code=status.HTTP_201_CREATED)
async def create_checklist_template(
    context: ManagerContext, body: ChecklistTemplateCreate
) -> ChecklistTemplateRead:
    return templates.describe_template(await templates.create_template(context, body))


@router.put("/checklist-templates/{template_id}")
async def update_checklist_template(
    context: ManagerContext, template_id: UUID, body: ChecklistTemplateWrite
) -> ChecklistTemplateRead:
    return templates.describe_template(await templates.update_template(context, template_id, body))


@router.get("/checklist-templates/{template_id}/items/{item_id}/readings")
async def list_checklist_readings(
    context: ManagerContext, template_id: UUID, item_id: UUID, query: DateRangeQuery
) -> list[ChecklistReading]:
    return await readings.list_item_readings(
        context, template_id=template_id, item_id=item_id, date_range=query
    )


@router.get("/checklist-runs")
async def list_checklist_runs(
    context: StaffContext, date: LocalDate | None = None
) -> list[ChecklistRunRead]:
    """`date` defaults to today, whose list also has yesterday's unfinished runs."""
    return await runs.list_runs(context, date or context.today)


@router.post("/checklist-runs", status_code=status.HTTP_201_CREATED)
async def start_checklist_run(context: StaffContext, body: ChecklistRunStart) -> ChecklistRunRead:
    return await describe_run(context, await runs.start_run(context, body))


@router.get("/checklist-runs/{run_id}")
async def open_checklist_run(context: StaffContext, run_id: UUID) -> ChecklistRunRead:
    """The first call fixes the run's SOP version."""
    return await describe_run(context, await runs.open_run(context, run_id))


@router.post("/checklist-runs/{run_id}/answers")
async def create_checklist_answer(
    context: StaffContext, run_id: UUID, body: ChecklistAnswerCreate
) -> ChecklistRunRead:
    run = await answers.record_answer(context, run_id, body)
    return await answers.describe_written_run(context, run)


@router.post("/checklist-runs/{run_id}/submit")
async def submit_checklist_run(
    context: StaffContext, run_id: UUID, body: QueuedWrite
) -> ChecklistRunRead:
    run = await answers.submit_run(context, run_id, body)
    return await answers.describe_written_run(context, run)


@router.get("/checklist-history")
async def list_checklist_history(
    context: ManagerContext, query: Annotated[ChecklistHistoryQuery, Query()]
) -> Page[ChecklistRunSummary]:
    return await history.list_history(context, query)


@router.get("/checklist-history/totals")
async def get_checklist_history_totals(
    context: ManagerContext, query: Annotated[ChecklistHistoryRange, Query()]
) -> ChecklistHistoryTotals:
    return await history.compute_history_totals(context, query)
