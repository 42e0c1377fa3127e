import pytest

from tests.auth.helpers import Mailbox, sign_up


@pytest.fixture
async def account(app):
    """A client signed up as ana@example.com, whose address is not verified yet."""
    return await sign_up(app)


@pytest.fixture
async def mailbox(open_context):
    async with Mailbox(open_context) as mailbox:
        yield mailbox
