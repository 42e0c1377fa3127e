from shiftbell.core.errors import ForbiddenError, RuleError, UnauthenticatedError


class EmailTakenError(RuleError):
    code = "EMAIL_TAKEN"
    message = "There's already an account with this email. Sign in instead."


class InvalidCredentialsError(UnauthenticatedError):
    code = "INVALID_CREDENTIALS"
    message = "That email and password don't match. Try again, or get a sign-in link."
    commits_transaction = True


class WrongPasswordError(ForbiddenError):
    code = "WRONG_PASSWORD"
    message = "That password isn't right."
    commits_transaction = True


class InvalidLinkError(ForbiddenError):
    code = "INVALID_LINK"
    message = "This link has expired or has already been used. Ask for a new one."


class WrongCodeError(ForbiddenError):
    code = "WRONG_CODE"
    message = (
        "That code is wrong, expired or already used. Check the newest email, or get a new code."
    )
    commits_transaction = True


class SharedDeviceError(ForbiddenError):
    message = "This can't be done on a shared device."
