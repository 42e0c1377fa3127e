from shiftbell.core.errors import RuleError


class SopArchivedError(RuleError):
    code = "SOP_ARCHIVED"
    message = "This procedure is archived. Restore it before editing."
