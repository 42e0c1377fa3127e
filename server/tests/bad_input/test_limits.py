import pytest

from tests.access.operations import OPERATIONS, resolve_schema
from tests.checklists.helpers import FRIDGE, TICK, add_run, add_template, post_answer
from tests.inventory.helpers import add_item, post_waste
from tests.photos.helpers import build_image, put_photo
from tests.sops.helpers import add_sop

MEGABYTE = 1024 * 1024


@pytest.mark.parametrize("content_type", ["application/json", "multipart/form-data; boundary=x"])
@pytest.mark.parametrize("path", ["/auth/login", "/departments"])
async def test_json_route_stops_reading_after_1_megabyte(anonymous, path, content_type):
    chunks = iter([bytes(MEGABYTE)] * 10)

    async def stream_chunks():
        for chunk in chunks:
            yield chunk

    headers = {"Content-Type": content_type}
    response = await anonymous.post(path, content=stream_chunks(), headers=headers)

    assert response.json()["message"] == "That is too large to send. The limit is 1 MB."
    assert len(list(chunks)) == 8


async def test_json_of_more_than_100_000_arrays_is_refused_before_parsing(anonymous):
    response = await anonymous.post("/auth/login", json=[[]] * 100_000)

    assert response.status_code == 413
    assert response.json()["message"].endswith("The limit is 100,000 opening brackets.")


async def test_upload_has_no_limit_on_brackets(venue):
    response = await put_photo(venue.staff, build_image() + b"[" * 100_001)

    assert response.status_code == 204


async def test_photo_of_15_megabytes_is_accepted(venue):
    response = await put_photo(venue.staff, build_image().ljust(15 * MEGABYTE, b"\0"))

    assert response.status_code == 204


async def test_webp_is_refused_without_decoding(venue):
    response = await put_photo(venue.staff, build_image(image_format="WEBP"))

    assert response.json()["code"] == "NOT_AN_IMAGE"


async def test_import_above_5_megabytes_is_refused_before_the_access_check(anonymous):
    files = {"file": ("items.csv", bytes(6 * MEGABYTE))}

    response = await anonymous.post("/items/import", files=files)

    assert response.json()["message"] == "That is too large to send. The limit is 5 MB."


async def test_import_of_10_000_rows_is_complete(venue):
    content = "Item,Unit\n" + "".join(f"Item {index},kg\n" for index in range(10_000))
    files = {"file": ("items.csv", content.encode())}

    response = await venue.manager.post("/items/import", params={"dryRun": True}, files=files)

    assert response.json()["createdCount"] == 10_000


@pytest.mark.parametrize(
    ("length", "expected_message"), [(2000, None), (2001, "Use at most 2,000 characters.")]
)
async def test_note_is_limited_to_2000_characters(venue, length, expected_message):
    response = await post_waste(venue.staff, await add_item(venue), 1, note="x" * length)

    assert response.json().get("message") == expected_message


async def test_checklist_of_200_items_is_complete(venue):
    template = await add_template(venue, items=[TICK] * 200)

    assert len(template["items"]) == 200


async def test_sop_of_200_steps_of_5000_characters_is_complete(venue):
    sop = await add_sop(venue, steps=[{"text": "x" * 5000}] * 200)

    assert [len(step["text"]) for step in sop["steps"]] == [5000] * 200


async def test_range_of_366_days_is_accepted(venue):
    params = {"startDate": "2026-01-01", "endDate": "2027-01-01"}

    assert (await venue.manager.get("/reports/waste", params=params)).status_code == 200


@pytest.mark.parametrize("value", ["NaN", "Infinity", 1e308, "1e999999999", "1e-999999999"])
async def test_reading_must_be_a_finite_number_in_range(venue, value):
    run = await add_run(venue, items=[FRIDGE])

    response = await post_answer(venue.staff, run, value, note="Moved food")

    assert response.status_code == 422


async def test_year_9999_is_refused_with_the_range(venue):
    response = await venue.manager.get("/timesheets", params={"weekStart": "9999-12-27"})

    assert response.json()["message"] == "Choose a date between 2000 and 2099."


async def test_limit_that_several_fields_exceed_is_named(venue):
    params = {"startDate": "9999-01-01", "endDate": "9999-01-02"}

    response = await venue.manager.get("/reports/waste", params=params)

    assert response.json()["message"] == "Choose a date between 2000 and 2099."


@pytest.mark.parametrize(
    ("qty", "expected_message"),
    [
        (10**9, "Enter less than 1,000,000,000."),
        ("NaN", "Enter an ordinary number."),
        ("two", "Enter a number."),
    ],
)
async def test_invalid_quantity_is_refused_in_plain_words(venue, qty, expected_message):
    response = await post_waste(venue.staff, await add_item(venue), qty)

    assert response.json()["message"] == expected_message


def find_unbounded_arrays(schema, location):
    schema = resolve_schema(schema)
    if schema.get("type") == "array" and "maxItems" not in schema:
        yield location
    for child in [*schema.get("anyOf", []), *filter(None, [schema.get("items")])]:
        yield from find_unbounded_arrays(child, location)
    for name, property_schema in schema.get("properties", {}).items():
        yield from find_unbounded_arrays(property_schema, f"{location}/{name}")


def test_every_array_in_a_request_has_a_maximum_length():
    # Otherwise 1 MB of invalid entries makes 300,000 validation errors, which take 400 MB.
    locations = [
        location
        for operation_id, operation in OPERATIONS.items()
        for content in operation.get("requestBody", {}).get("content", {}).values()
        for location in find_unbounded_arrays(content["schema"], operation_id)
    ]

    assert locations == []
