from shiftbell.core.errors import RuleError


class AlreadyClockedInError(RuleError):
    code = "ALREADY_CLOCKED_IN"
    message = "Already clocked in"


class NotClockedInError(RuleError):
    code = "NOT_CLOCKED_IN"
    message = "You're not clocked in"


class AlreadyOnBreakError(RuleError):
    code = "ALREADY_ON_BREAK"
    message = "Already on a break"


class NotOnBreakError(RuleError):
    code = "NOT_ON_BREAK"
    message = "You're not on a break"


class StillOnBreakError(RuleError):
    code = "STILL_ON_BREAK"
    message = "End your break first"


class ShiftNotStartedError(RuleError):
    code = "SHIFT_NOT_STARTED"
    message = "Your early clock-in was declined, so your time starts when your shift does."


class InvalidSequenceError(RuleError):
    code = "INVALID_SEQUENCE"


class PunchChangedError(RuleError):
    code = "PUNCH_CHANGED"
    message = "These times have been changed since. Check the timesheet again."


class WeekApprovedError(RuleError):
    code = "WEEK_APPROVED"
    message = "That week is approved. A manager needs to reopen it in Timesheets first."
