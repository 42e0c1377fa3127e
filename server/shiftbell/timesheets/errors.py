from shiftbell.core.errors import RuleError


class TimesheetIncompleteError(RuleError):
    code = "TIMESHEET_INCOMPLETE"


class TimesheetChangedError(RuleError):
    code = "TIMESHEET_CHANGED"
