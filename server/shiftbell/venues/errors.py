from shiftbell.core.errors import ForbiddenError, RuleError


class WrongPinError(ForbiddenError):
    code = "WRONG_PIN"
    message = "That PIN isn't right. Try again."
    commits_transaction = True


class PinLockedError(ForbiddenError):
    code = "PIN_LOCKED"
    message = "Too many wrong PINs. Wait 15 minutes, or ask a manager to reset it."
    commits_transaction = True


class PinNotSetError(ForbiddenError):
    code = "PIN_NOT_SET"
    message = "You don't have a PIN yet. Ask a manager to set one."


class NotAMemberError(ForbiddenError):
    code = "NOT_A_MEMBER"
    message = "You're not a member of this venue."


class MemberDeactivatedError(ForbiddenError):
    code = "MEMBER_DEACTIVATED"
    message = "Your access to this venue has been turned off. Ask a manager."


class DuplicateDepartmentError(RuleError):
    code = "DUPLICATE_DEPARTMENT"
    message = "You already have a department with that name."
