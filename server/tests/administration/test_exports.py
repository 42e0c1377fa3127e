import csv
import io
from uuid import uuid4
from zipfile import ZipFile

from shiftbell.administration.export_tables import build_venue_filters
from shiftbell.core.models import load_metadata
from tests.inventory.helpers import add_item
from tests.photos.helpers import upload_photo
from tests.posts.helpers import add_post
from tests.roster.helpers import add_draft, add_published_shift, claim_shift, offer_shift


async def download_archive(client, path):
    return ZipFile(io.BytesIO((await client.get(path)).raise_for_status().content))


def read_column(archive, table_name, column_name):
    text = archive.read(f"{table_name}.csv").decode("utf-8-sig")
    return [row[column_name] for row in csv.DictReader(io.StringIO(text))]


def read_all_text(archive):
    return "".join(archive.read(name).decode() for name in archive.namelist())


def test_venue_export_leaves_out_only_credentials_and_delivery_state():
    exported_names = {model.__tablename__ for model in build_venue_filters(uuid4())}

    assert set(load_metadata().tables) - exported_names == {
        "auth_sessions",
        "invites",
        "magic_links",
        "muted_notification_kinds",
        "notifications",
        "outbox_messages",
        "photos",
        "push_tickets",
        "push_tokens",
        "throttle_counters",
        "users",
    }


async def test_venue_export_holds_only_that_venue(venue, other_venue):
    await add_item(venue, name="Crème fraîche")
    await add_item(other_venue, name="Rice")

    archive = await download_archive(venue.owner, "/venue/export")

    assert read_column(archive, "items", "name") == ["Crème fraîche"]


async def test_venue_export_holds_referenced_photos(venue):
    photo_id = await upload_photo(venue.staff)
    await add_post(venue.manager, photoId=photo_id)

    archive = await download_archive(venue.owner, "/venue/export")

    assert f"photos/{photo_id}-full.jpg" in archive.namelist()


async def test_venue_export_skips_a_photo_whose_file_is_missing(venue, settings):
    photo_id = await upload_photo(venue.staff)
    await add_post(venue.manager, photoId=photo_id)
    (settings.photo_directory / venue.id / f"{photo_id}-full.jpg").unlink()

    archive = await download_archive(venue.owner, "/venue/export")

    assert read_column(archive, "posts", "photo_id") == [photo_id]


async def test_venue_export_escapes_formulas(venue):
    await add_item(venue, name="=1+1")

    archive = await download_archive(venue.owner, "/venue/export")

    assert read_column(archive, "items", "name") == ["'=1+1"]


async def test_venue_export_holds_no_hashes(venue):
    assert "_hash" not in read_all_text(await download_archive(venue.owner, "/venue/export"))


async def test_personal_export_holds_only_own_punches(venue, driver):
    await driver.record_session("09:00", "17:00")
    await driver.post_punch("in", "17:00", client=venue.supervisor)

    archive = await download_archive(venue.staff, "/me/export")

    assert sorted(read_column(archive, "punches", "type")) == ["in", "out"]


async def test_personal_export_holds_no_rate(venue, driver):
    await venue.add_rate(venue.staff, "17.77")
    await driver.record_session("09:00", "17:00")
    await driver.approve_week(8)

    assert "17.77" not in read_all_text(await download_archive(venue.staff, "/me/export"))


async def test_personal_export_holds_no_draft_shift(venue):
    await add_draft(venue)

    assert read_column(await download_archive(venue.staff, "/me/export"), "shifts", "id") == []


async def test_personal_export_names_the_subject_of_a_notification(venue):
    await offer_shift(venue.staff, await add_published_shift(venue))

    archive = await download_archive(venue.supervisor, "/me/export")

    assert read_column(archive, "notifications", "title") == ["Sam Staff is offering a shift"]


async def test_export_names_the_other_member_of_a_request(venue):
    shift = await add_published_shift(venue)
    await offer_shift(venue.staff, shift)
    await claim_shift(venue.supervisor, shift)

    archive = await download_archive(venue.owner, "/venue/export")

    (summary,) = read_column(archive, "approval_requests", "summary")
    assert summary.endswith("from Sam Staff")


async def test_export_keeps_the_text_of_a_notification_without_a_subject(venue):
    await add_published_shift(venue)

    archive = await download_archive(venue.staff, "/me/export")

    assert read_column(archive, "notifications", "title") == ["You have new shifts"]
