from shiftbell.core.errors import RuleError


class AlreadyDecidedError(RuleError):
    code = "ALREADY_DECIDED"
    message = "This request has already been decided."
