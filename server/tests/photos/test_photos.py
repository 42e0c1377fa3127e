import io
from uuid import UUID, uuid4

import pytest
from PIL import ExifTags, Image

from shiftbell.photos.service import attach_photos, release_photos
from shiftbell.photos.tasks import delete_unreferenced_photos
from tests.inventory.helpers import add_item, post_decision, post_reversal, post_waste
from tests.photos.helpers import build_image, put_photo, upload_photo
from tests.sops.helpers import add_sop


def build_exif(tag, value):
    exif = Image.Exif()
    exif[tag] = value
    return exif


async def download_image(client, photo_id, size="full"):
    response = await client.get(f"/photos/{photo_id}", params={"size": size})
    return Image.open(io.BytesIO(response.raise_for_status().content))


async def test_png_is_served_as_jpeg(venue):
    photo_id = await upload_photo(venue.staff, build_image(image_format="PNG", mode="RGBA"))

    assert (await download_image(venue.manager, photo_id)).format == "JPEG"


async def test_photo_without_its_file_is_not_found(venue, settings):
    photo_id = await upload_photo(venue.staff, build_image())
    next(settings.photo_directory.rglob(f"{photo_id}-full.jpg")).unlink()

    assert (await venue.staff.get(f"/photos/{photo_id}")).status_code == 404


async def test_transparency_becomes_white(venue):
    photo_id = await upload_photo(venue.staff, build_image(image_format="PNG", mode="RGBA"))

    assert (await download_image(venue.staff, photo_id)).getpixel((0, 0)) == (255, 255, 255)


@pytest.mark.parametrize("mode", ["L", "RGB"])
async def test_jpeg_keeps_its_colour(venue, mode):
    photo_id = await upload_photo(venue.staff, build_image(mode=mode))

    assert (await download_image(venue.staff, photo_id)).getpixel((0, 0)) == (0, 0, 0)


async def test_thumbnail_is_480_pixels_on_its_long_edge(venue):
    photo_id = await upload_photo(venue.staff, build_image((1600, 800)))

    assert (await download_image(venue.staff, photo_id, "thumbnail")).size == (480, 240)


async def test_large_image_is_reduced_without_decoding_in_the_api_process(venue, monkeypatch):
    monkeypatch.delattr("shiftbell.photos.encoding.decode_image")

    photo_id = await upload_photo(venue.staff, build_image((3000, 1500)))

    assert (await download_image(venue.staff, photo_id)).size == (2048, 1024)


@pytest.mark.parametrize(
    "content",
    [build_image(image_format="PNG"), build_image().ljust(3_000_000, b"\0")],
    ids=["PNG", "3 MB JPEG"],
)
async def test_photo_unlike_the_apps_is_not_opened_in_the_api_process(venue, monkeypatch, content):
    monkeypatch.delattr("PIL.Image.open")

    assert (await put_photo(venue.staff, content)).status_code == 204


async def test_exif_is_removed(venue):
    exif = build_exif(ExifTags.Base.Artist, "Sam Staff")
    photo_id = await upload_photo(venue.staff, build_image(exif=exif))

    assert dict((await download_image(venue.staff, photo_id)).getexif()) == {}


async def test_exif_orientation_is_applied(venue):
    exif = build_exif(ExifTags.Base.Orientation, 6)
    photo_id = await upload_photo(venue.staff, build_image((40, 20), exif=exif))

    assert (await download_image(venue.staff, photo_id)).size == (20, 40)


async def test_photo_with_malformed_exif_is_accepted_and_rotated(venue):
    exif = build_exif(ExifTags.Base.Orientation, 6)
    exif[ExifTags.Base.Make] = "Camera"
    # The first IFD entry is Make (0x010f). As ImageWidth (0x0100), its ASCII type is invalid.
    exif_bytes = exif.tobytes().replace(b"\x01\x0f\x00\x02", b"\x01\x00\x00\x02")

    photo_id = await upload_photo(venue.staff, build_image((40, 20), exif=exif_bytes))

    assert (await download_image(venue.staff, photo_id)).size == (20, 40)


async def test_16_bit_grayscale_png_keeps_its_brightness(venue):
    buffer = io.BytesIO()
    Image.new("I;16", (40, 20), 0x8080).save(buffer, "PNG")

    photo_id = await upload_photo(venue.staff, buffer.getvalue())

    assert (await download_image(venue.staff, photo_id)).getpixel((0, 0)) == (128, 128, 128)


async def test_second_upload_keeps_the_first_photo(venue):
    photo_id = await upload_photo(venue.staff, build_image((40, 20)))

    await put_photo(venue.staff, build_image((10, 10)), photo_id)

    assert (await download_image(venue.staff, photo_id)).size == (40, 20)


async def test_file_that_is_not_an_image_is_refused(venue):
    response = await put_photo(venue.staff, b"%PDF-1.7")

    assert (response.status_code, response.json()["code"]) == (422, "NOT_AN_IMAGE")


@pytest.mark.parametrize("size", [(400, 400), (2000, 2000)])
async def test_truncated_image_is_refused(venue, size):
    response = await put_photo(venue.staff, build_image(size)[:900])

    assert (response.status_code, response.json()["code"]) == (422, "NOT_AN_IMAGE")


async def test_image_too_narrow_to_reduce_is_refused(venue):
    response = await put_photo(venue.staff, build_image((5000, 1), "PNG"))

    assert (response.status_code, response.json()["code"]) == (422, "NOT_AN_IMAGE")


async def test_image_above_50_megapixels_is_refused(venue):
    response = await put_photo(venue.staff, build_image((10_000, 5_001), "PNG", mode="1"))

    assert response.status_code == 413
    assert response.json()["message"] == "That photo is too large. The limit is 50 megapixels."


async def test_file_above_15_megabytes_is_refused(venue):
    response = await put_photo(venue.staff, bytes(16 * 1024 * 1024))

    assert response.status_code == 413
    assert response.json()["message"] == "That is too large to send. The limit is 15 MB."


async def test_photo_of_another_venue_is_not_found(venue, other_venue):
    photo_id = await upload_photo(venue.staff)

    assert (await other_venue.owner.get(f"/photos/{photo_id}")).status_code == 404


async def get_status_after_clean_up(venue, open_context, photo_id):
    async with open_context() as context:
        await delete_unreferenced_photos(context)
    return (await venue.staff.get(f"/photos/{photo_id}")).status_code


async def test_unreferenced_photo_is_kept_for_29_days(venue, clock, open_context):
    photo_id = await upload_photo(venue.staff)
    clock.advance_time(days=29)

    assert await get_status_after_clean_up(venue, open_context, photo_id) == 200


async def test_unreferenced_photo_is_deleted_after_30_days(venue, clock, open_context, settings):
    photo_id = await upload_photo(venue.staff)
    clock.advance_time(days=30)

    assert await get_status_after_clean_up(venue, open_context, photo_id) == 404
    assert list(settings.photo_directory.glob(f"*/{photo_id}*")) == []


async def test_photo_attached_before_its_upload_is_kept(
    venue, clock, open_context, open_member_context
):
    photo_id = uuid4()
    async with open_member_context(venue.staff) as context:
        await attach_photos(context, [photo_id])
    await put_photo(venue.staff, build_image(), photo_id)
    clock.advance_time(days=31)

    assert await get_status_after_clean_up(venue, open_context, photo_id) == 200


async def test_photo_is_kept_while_one_reference_remains(venue, open_context, open_member_context):
    photo_id = UUID(await upload_photo(venue.staff))
    async with open_member_context(venue.staff) as context:
        await attach_photos(context, [photo_id])
        await attach_photos(context, [photo_id])
        await release_photos(context, [photo_id])

    assert await get_status_after_clean_up(venue, open_context, photo_id) == 200


async def test_photo_uri_of_a_record_serves_the_photo(venue):
    steps = [{"text": "Stack like this.", "photoId": await upload_photo(venue.manager)}]
    (step,) = (await add_sop(venue, steps=steps))["steps"]

    response = await venue.staff.get(step["photoUri"])

    assert response.headers["Content-Type"] == "image/jpeg"


class TestWasteRequestPhoto:
    @pytest.fixture
    async def photo_id(self, venue):
        return await upload_photo(venue.staff)

    @pytest.fixture
    async def request_id(self, venue, photo_id):
        response = await post_waste(venue.staff, await add_item(venue), 50, photoId=photo_id)
        return response.json()["id"]

    @pytest.mark.parametrize(("is_approved", "expected_status"), [(True, 200), (False, 404)])
    async def test_photo_is_kept_only_if_approved(
        self, venue, open_context, photo_id, request_id, is_approved, expected_status
    ):
        await post_decision(venue.manager, request_id, is_approved=is_approved)

        assert await get_status_after_clean_up(venue, open_context, photo_id) == expected_status

    @pytest.mark.parametrize("attempt_count", [1, 2])
    async def test_withdrawal_releases_the_photo_once(
        self, venue, open_context, photo_id, request_id, attempt_count
    ):
        for _ in range(attempt_count):
            await post_reversal(venue.staff, request_id)

        assert await get_status_after_clean_up(venue, open_context, photo_id) == 404
