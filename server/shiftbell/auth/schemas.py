from typing import Annotated, Self
from uuid import UUID

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, StringConstraints, model_validator

from shiftbell.core.schemas import ApiModel, Name

INVALID_EMAIL_MESSAGE = "Enter an email address, like name@example.com."


def normalize_email(value: str) -> str:
    try:
        # `test_environment` only admits the reserved .test domain, which staging servers use.
        address = validate_email(value, allow_smtputf8=False, test_environment=True)
    except EmailNotValidError as error:
        raise ValueError(INVALID_EMAIL_MESSAGE) from error
    return f"{address.local_part}@{address.ascii_domain}".lower()


def reject_encoded_word(value: str) -> str:
    """`EmailMessage` decodes a leading RFC 2047 word, which changes the recipient or raises."""
    if value.startswith("=?"):
        raise ValueError(INVALID_EMAIL_MESSAGE)
    return value


Email = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=254), AfterValidator(normalize_email)
]
RecipientEmail = Annotated[Email, AfterValidator(reject_encoded_word)]
NewPassword = Annotated[str, StringConstraints(min_length=8, max_length=128)]
EnteredPassword = Annotated[str, StringConstraints(min_length=1, max_length=128)]
MailedSecret = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=128)
]


class UserRead(ApiModel):
    id: UUID
    email: str
    display_name: str
    must_set_password: bool


class SessionRead(ApiModel):
    token: str
    user: UserRead


class SignupRequest(ApiModel):
    email: RecipientEmail
    password: NewPassword
    display_name: Name


class LoginRequest(ApiModel):
    email: Email
    password: EnteredPassword


class MagicLinkRequest(ApiModel):
    """With `displayName`, an unknown address gets an account. Without it, nothing is sent.

    With `isPasswordReset`, the mailed link makes the app ask for a new password.
    """

    email: RecipientEmail
    display_name: Name | None = None
    is_password_reset: bool = False


class MagicLinkRedemption(ApiModel):
    """Either `token`, or `email` and `code`."""

    token: MailedSecret | None = None
    email: Email | None = None
    code: MailedSecret | None = None

    @model_validator(mode="after")
    def require_token_or_code(self) -> Self:
        if not (self.token or (self.email and self.code)):
            raise ValueError("Open the link in your email, or enter your address and the code.")
        return self


class PasswordUpdate(ApiModel):
    """`currentPassword` may be omitted for 10 minutes after a sign-in by link or code."""

    current_password: EnteredPassword | None = None
    new_password: NewPassword


class IdentityProof(ApiModel):
    """Either the account's `password`, or the `code` mailed by `POST /auth/magic`."""

    password: EnteredPassword | None = None
    code: MailedSecret | None = None
