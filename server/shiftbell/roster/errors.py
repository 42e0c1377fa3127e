from shiftbell.core.errors import RuleError


class ShiftOverlapError(RuleError):
    code = "SHIFT_OVERLAP"


class ShiftCancelledError(RuleError):
    code = "SHIFT_CANCELLED"
    message = "This shift has been cancelled."


class InactiveMemberError(RuleError):
    code = "INACTIVE_MEMBER"


class ArchivedDepartmentError(RuleError):
    code = "ARCHIVED_DEPARTMENT"
    message = "That department is no longer in use. Choose another."


class ShiftUnavailableError(RuleError):
    code = "SHIFT_UNAVAILABLE"
    message = "This shift is no longer available."


class AlreadyClaimedError(RuleError):
    code = "ALREADY_CLAIMED"
    message = "Someone has already asked for this shift."


class AlreadyOfferedError(RuleError):
    code = "ALREADY_OFFERED"
    message = "This shift is already part of an offer or a swap."


class OutsideDepartmentError(RuleError):
    code = "OUTSIDE_DEPARTMENT"


class TimeOffOverlapError(RuleError):
    code = "TIME_OFF_OVERLAP"


class TimeOffClosedError(RuleError):
    code = "TIME_OFF_CLOSED"
    message = "This time off can no longer be cancelled."
