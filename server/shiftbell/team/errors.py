from shiftbell.core.errors import NotFoundError, RuleError


class UnknownInviteError(NotFoundError):
    code = "UNKNOWN_INVITE"
    message = "We don't recognise that code. Check it, or ask your manager for a new one."
    commits_transaction = True


class InviteExpiredError(RuleError):
    code = "INVITE_EXPIRED"
    message = "That code has expired. Ask your manager for a new one."


class AlreadyAMemberError(RuleError):
    code = "ALREADY_A_MEMBER"
    message = "You're already a member of this venue."


class MemberNotInvitableError(RuleError):
    code = "MEMBER_NOT_INVITABLE"
    message = "Only an active member who has no account yet can be invited."


class InviteUsedError(RuleError):
    code = "INVITE_USED"
    message = "That code has already been used."


class OwnerRoleError(RuleError):
    code = "OWNER_ROLE_FIXED"
    message = "A venue has one owner. To change who it is, transfer ownership in Settings."
