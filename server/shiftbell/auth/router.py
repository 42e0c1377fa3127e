from fastapi import APIRouter, status
from fastapi.responses import FileResponse

from shiftbell.auth import magic_links, passwords, sessions
from shiftbell.auth.access import SignedInContext
from shiftbell.auth.mail import TEMPLATE_DIRECTORY
from shiftbell.auth.schemas import (
    LoginRequest,
    MagicLinkRedemption,
    MagicLinkRequest,
    PasswordUpdate,
    SessionRead,
    SignupRequest,
    UserRead,
)
from shiftbell.core.context import PublicContext

router = APIRouter(tags=["auth"])


@router.post("/auth/signup", status_code=status.HTTP_201_CREATED)
async def sign_up(context: PublicContext, body: SignupRequest) -> SessionRead:
    return await passwords.sign_up(context, body)


@router.post("/auth/login")
async def log_in(context: PublicContext, body: LoginRequest) -> SessionRead:
    return await passwords.log_in(context, body)


@router.post("/auth/logout", status_code=status.HTTP_204_NO_CONTENT)
async def log_out(context: SignedInContext) -> None:
    await sessions.revoke_current_session(context)


@router.post("/auth/magic", status_code=status.HTTP_202_ACCEPTED)
async def request_magic_link(context: PublicContext, body: MagicLinkRequest) -> None:
    await magic_links.issue_magic_link(context, body)


@router.get("/auth/magic", include_in_schema=False)
async def get_magic_link_page() -> FileResponse:
    """Mail clients strip app links and scanners open web links, so this page consumes nothing."""
    return FileResponse(TEMPLATE_DIRECTORY / "open_app.html")


@router.post("/auth/magic/redeem")
async def redeem_magic_link(context: PublicContext, body: MagicLinkRedemption) -> SessionRead:
    return await magic_links.redeem_magic_link(context, body)


@router.get("/me")
async def get_current_user(context: SignedInContext) -> UserRead:
    return UserRead.model_validate(context.user)


@router.put("/me/password")
async def update_password(context: SignedInContext, body: PasswordUpdate) -> UserRead:
    await passwords.update_password(context, body)
    return UserRead.model_validate(context.user)
