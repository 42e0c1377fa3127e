"""Answers and submissions. Both are queued writes, and both lock their run first."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import select

from shiftbell.checklists.answer_values import apply_cached_range, build_value_columns
from shiftbell.checklists.earlier_items import load_earlier_lists, restore_item
from shiftbell.checklists.errors import RunIncompleteError, RunSubmittedError
from shiftbell.checklists.items import (
    find_item,
    get_subject,
    list_incomplete_items,
    list_missing_items,
    parse_items,
)
from shiftbell.checklists.models import ChecklistAnswer, ChecklistRun, ChecklistSubmission, RunEntry
from shiftbell.checklists.notifications import notify_out_of_range
from shiftbell.checklists.run_responses import describe_run
from shiftbell.checklists.run_schemas import (
    ChecklistAnswerCreate,
    ChecklistAnswerRead,
    ChecklistRunRead,
)
from shiftbell.checklists.runs import is_assigned, pin_sop_version, require_assignment
from shiftbell.core.events import Topic
from shiftbell.core.queued_writes import QueuedWrite
from shiftbell.photos.service import attach_photos
from shiftbell.venues.context import VenueContext


async def record_answer(
    context: VenueContext, run_id: UUID, body: ChecklistAnswerCreate
) -> ChecklistRun:
    run = await context.get_record(ChecklistRun, run_id, lock=True)
    answers = await list_answers(context, run)
    if stored_answer := next((answer for answer in answers if answer.id == body.id), None):
        require_replay_access(context, run, stored_answer)
        return run
    require_assignment(context, run.department_id)
    entry_columns = build_entry_columns(context, run, body, answers)
    require_unsubmitted(run, entry_columns["effective_at"])
    item = find_item(run.items, body.item_id) or await restore_item(context, run, body.item_id)

    answer = ChecklistAnswer(
        **entry_columns,
        **build_value_columns(item, body),
        item_id=item.id,
        photo_id=body.photo_id,
        note=body.note or "",
    )
    await apply_cached_range(context, run, answer)
    context.session.add(answer)
    await attach_photos(context, [body.photo_id])
    await context.session.flush()

    update_progress(run, [*answers, answer])
    await pin_sop_version(context, run, opened_at=answer.effective_at)
    if answer.out_of_range and not any(
        earlier.out_of_range and earlier.item_id == item.id for earlier in answers
    ):
        run.has_out_of_range_answer = True
        await notify_out_of_range(context, run, item)
    context.publish_event(Topic.CHECKLISTS)
    return run


async def submit_run(context: VenueContext, run_id: UUID, body: QueuedWrite) -> ChecklistRun:
    """Complete the run. Of two submissions the earlier one counts, whichever arrives first."""
    run = await context.get_record(ChecklistRun, run_id, lock=True)
    stored_submission = await context.session.get(ChecklistSubmission, body.id)
    if stored_submission and stored_submission.run_id == run.id:
        require_replay_access(context, run, stored_submission)
        return run
    require_assignment(context, run.department_id)
    answers = await list_answers(context, run)
    submission = ChecklistSubmission(**build_entry_columns(context, run, body, answers))
    require_unsubmitted(run, submission.effective_at)
    await require_complete(context, run, answers, submission)

    context.session.add(submission)
    run.is_withdrawn = False
    run.completed_by = context.member.id
    run.completed_at = submission.effective_at
    await pin_sop_version(context, run, opened_at=submission.effective_at)
    context.publish_event(Topic.CHECKLISTS)
    return run


def require_replay_access(context: VenueContext, run: ChecklistRun, entry: RunEntry) -> None:
    """The author of `entry` may repeat it even after leaving the department of `run`."""
    if entry.member_id != context.member.id:
        require_assignment(context, run.department_id)


async def describe_written_run(context: VenueContext, run: ChecklistRun) -> ChecklistRunRead:
    """Describe `run`, without other members' answers if the caller is not assigned to it."""
    description = await describe_run(context, run)
    if is_assigned(context, run.department_id):
        return description
    return description.model_copy(
        update={
            "subject": "",
            "answers": filter_own_answers(context, description.answers),
            "earlier_answers": filter_own_answers(context, description.earlier_answers),
        }
    )


def filter_own_answers(
    context: VenueContext, answers: list[ChecklistAnswerRead]
) -> list[ChecklistAnswerRead]:
    return [answer for answer in answers if answer.member_id == context.member.id]


def update_progress(run: ChecklistRun, answers: list[ChecklistAnswer]) -> None:
    items = parse_items(run.items)
    run.completed_item_count = len(items) - len(list_incomplete_items(items, answers))
    run.subject = get_subject(items, answers)
    run.has_answers = True
    run.is_withdrawn = False


async def require_complete(
    context: VenueContext,
    run: ChecklistRun,
    answers: list[ChecklistAnswer],
    submission: ChecklistSubmission,
) -> None:
    """A submission that synced late may instead complete the earlier list that its device had."""
    missing_items = list_missing_items(parse_items(run.items), answers)
    if not missing_items:
        return
    earlier_lists = await load_earlier_lists(context, run) if submission.is_synced_late else []
    if all(list_missing_items(earlier.items, answers) for earlier in earlier_lists):
        raise RunIncompleteError(missing_items)


async def list_answers(context: VenueContext, run: ChecklistRun) -> list[ChecklistAnswer]:
    statement = select(ChecklistAnswer).where(ChecklistAnswer.run_id == run.id)
    return list(await context.session.scalars(statement))


def require_unsubmitted(run: ChecklistRun, effective_at: datetime) -> None:
    if run.completed_at and effective_at >= run.completed_at:
        raise RunSubmittedError


def build_entry_columns(
    context: VenueContext, run: ChecklistRun, body: QueuedWrite, answers: list[ChecklistAnswer]
) -> dict[str, Any]:
    """Return the `RunEntry` columns of `body`, never dated before its device's own `answers`."""
    device_times = [
        answer.effective_at
        for answer in answers
        if body.device_id
        and (answer.device_id, answer.member_id) == (body.device_id, context.member.id)
    ]
    return {
        "id": body.id,
        "venue_id": context.venue.id,
        "run_id": run.id,
        "member_id": context.member.id,
        "at": context.now,
        "device_at": body.device_at,
        "device_id": body.device_id,
        "effective_at": body.get_effective_at(
            context.now, not_before=max(device_times, default=None)
        ),
    }
