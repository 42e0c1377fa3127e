"""Errors that a service raises to refuse a request. `message` is shown to the app's users."""


class ApiError(Exception):
    status_code: int
    code: str
    message: str
    # True for a refusal whose writes must persist, such as a failed-attempt count.
    commits_transaction = False

    def __init__(
        self, message: str | None = None, *, field_errors: dict[str, str] | None = None
    ) -> None:
        self.message = message or self.message
        self.field_errors = field_errors
        self.headers: dict[str, str] = {}
        super().__init__(self.message)


class UnauthenticatedError(ApiError):
    status_code = 401
    code = "UNAUTHENTICATED"
    message = "Please sign in again."


class ForbiddenError(ApiError):
    status_code = 403
    code = "FORBIDDEN"
    message = "You don't have permission to do that. Ask a manager."


class NotFoundError(ApiError):
    status_code = 404
    code = "NOT_FOUND"
    message = "We couldn't find that. It may have been removed."


class RuleError(ApiError):
    """Base class of business rule violations. A subclass sets `code` and `message`."""

    status_code = 409


class TooLargeError(ApiError):
    status_code = 413
    code = "TOO_LARGE"
    message = "That is too large to send."


class InvalidInputError(ApiError):
    status_code = 422
    code = "INVALID_INPUT"
    message = "Please check what you entered."


class InvalidFieldError(InvalidInputError):
    """An invalid value in one field. `field_name` is the field's camelCase JSON name."""

    def __init__(self, field_name: str, message: str) -> None:
        super().__init__(message, field_errors={field_name: message})


class ThrottledError(ApiError):
    status_code = 429
    code = "TOO_MANY_ATTEMPTS"
    message = "Too many tries. Wait a few minutes and try again."

    def __init__(self, *, retry_after_seconds: int) -> None:
        super().__init__()
        self.headers = {"Retry-After": str(retry_after_seconds)}


class DuplicateRecordError(RuleError):
    code = "DUPLICATE_RECORD"
    message = "That has already been saved."


class UnavailableError(ApiError):
    status_code = 503
    code = "UNAVAILABLE"
    message = "Shiftbell is busy right now. Try again in a moment."


class InternalError(ApiError):
    status_code = 500
    code = "INTERNAL_ERROR"
    message = "Something went wrong on our side. Try again in a moment."
