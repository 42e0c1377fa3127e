from uuid import UUID

from shiftbell.auth.magic_links import consume_code
from shiftbell.auth.models import User
from shiftbell.auth.passwords import confirm_password
from shiftbell.auth.schemas import IdentityProof
from shiftbell.core.context import Context
from shiftbell.core.errors import InvalidFieldError


async def confirm_identity(context: Context, user_id: UUID | None, proof: IdentityProof) -> None:
    """Raise unless `proof` holds the password of `user_id` or a code mailed to that user.

    Call it before any write: a refusal commits the transaction to keep its attempt count.
    """
    user = await context.session.get_one(User, user_id)
    if proof.code:
        await consume_code(context, user.email, proof.code)
    elif proof.password:
        await confirm_password(context, user, proof.password)
    else:
        raise InvalidFieldError("password", "Enter your password, or a code from your email.")
