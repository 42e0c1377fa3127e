from shiftbell.core.errors import ForbiddenError


class ManagerRequiredError(ForbiddenError):
    code = "MANAGER_REQUIRED"
    message = "Only a manager of this venue can do that."


class NotAKioskError(ForbiddenError):
    code = "NOT_A_KIOSK"
    message = "This can only be done on a kiosk."
