import pytest

from shiftbell.venues.models import Member
from tests.checklists.helpers import add_run, complete_run
from tests.helpers import list_notifications
from tests.inventory.helpers import add_item, post_waste
from tests.photos.helpers import upload_photo


async def post_transfer(venue, client, proof):
    return await venue.owner.post("/venue/transfer", json=proof | {"memberId": client.member_id})


async def get_role(client):
    return (await client.get("/venues/mine")).json()[0]["member"]["role"]


async def test_transfer_makes_the_previous_owner_a_manager(venue, owner_proof):
    await post_transfer(venue, venue.staff, owner_proof)

    assert (await get_role(venue.staff), await get_role(venue.owner)) == ("owner", "manager")


async def test_transfer_notifies_the_new_owner(venue, owner_proof):
    await post_transfer(venue, venue.staff, owner_proof)

    (notification,) = await list_notifications(venue.staff)
    assert notification["title"] == "You now own Test Hotel"


@pytest.mark.usefixtures("owner_proof")
async def test_transfer_with_a_wrong_password_changes_nothing(venue):
    await post_transfer(venue, venue.staff, {"password": "wrong-password"})

    assert await get_role(venue.owner) == "owner"


async def test_transfer_to_a_deactivated_member_is_refused(venue, owner_proof):
    await venue.update_record(Member, venue.staff.member_id, active=False)

    assert (await post_transfer(venue, venue.staff, owner_proof)).status_code == 422


async def test_transfer_to_a_member_without_an_account_is_refused(venue, owner_proof):
    await venue.update_record(Member, venue.staff.member_id, user_id=None)

    assert (await post_transfer(venue, venue.staff, owner_proof)).status_code == 422


async def test_deleting_a_venue_with_records_ends_its_memberships(venue, driver, owner_proof):
    await complete_run(venue.staff, await add_run(venue))
    await post_waste(venue.staff, await add_item(venue), 1)
    await driver.record_session("09:00", "17:00")

    await venue.owner.post("/venue/deletion", json=owner_proof)

    assert (await venue.staff.get("/venues/mine")).json() == []


async def test_deleting_a_venue_removes_its_photo_files(venue, owner_proof, settings):
    await upload_photo(venue.staff)

    await venue.owner.post("/venue/deletion", json=owner_proof)

    assert not (settings.photo_directory / venue.id).exists()


async def test_deleting_a_venue_needs_proof_of_identity(venue):
    assert (await venue.owner.post("/venue/deletion", json={})).status_code == 422
