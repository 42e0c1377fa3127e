from shiftbell.checklists.items import ChecklistItem
from shiftbell.core.errors import ForbiddenError, InvalidFieldError, NotFoundError, RuleError

MAX_LISTED_LABEL_COUNT = 3


class NotAssignedError(ForbiddenError):
    message = "This checklist belongs to another department."


class UnknownItemError(NotFoundError):
    message = "That item is no longer on this checklist."


class RunWithdrawnError(NotFoundError):
    message = "A manager has taken this checklist off the schedule."


class NoteRequiredError(InvalidFieldError):
    def __init__(self) -> None:
        super().__init__("note", "That is out of range. Say what you did about it.")


class NotOnDemandError(RuleError):
    code = "NOT_ON_DEMAND"
    message = "This checklist can't be started by hand. Ask a manager."


class RunSubmittedError(RuleError):
    code = "RUN_SUBMITTED"
    message = "This checklist has already been submitted."


class RunIncompleteError(RuleError):
    code = "RUN_INCOMPLETE"

    def __init__(self, items: list[ChecklistItem]) -> None:
        labels = ", ".join(item.label for item in items[:MAX_LISTED_LABEL_COUNT])
        unlisted_count = len(items) - MAX_LISTED_LABEL_COUNT
        suffix = f" and {unlisted_count} more" if unlisted_count > 0 else ""
        super().__init__(f"Still to do: {labels}{suffix}.")
