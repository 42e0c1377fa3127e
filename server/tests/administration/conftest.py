import pytest


@pytest.fixture
async def owner_proof(venue):
    """The body that proves the identity of the venue's owner."""
    await venue.set_password(venue.owner, "owner-password")
    return {"password": "owner-password"}
