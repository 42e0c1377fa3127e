import asyncio

BAR = {"name": "Bar", "color": "#0ea5e9"}


async def list_department_names(client):
    return [department["name"] for department in (await client.get("/departments")).json()]


async def test_staff_see_a_new_department(venue):
    await venue.manager.post("/departments", json=BAR)

    assert await list_department_names(venue.staff) == ["Bar", "Kitchen"]


async def test_supervisor_cannot_create_a_department(venue):
    assert (await venue.supervisor.post("/departments", json=BAR)).status_code == 403


async def test_color_must_be_hexadecimal(venue):
    response = await venue.manager.post("/departments", json=BAR | {"color": "blue"})

    assert list(response.json()["fieldErrors"]) == ["color"]


async def test_rename_rejects_a_name_in_use(venue):
    bar_id = await venue.add_department("Bar")

    response = await venue.manager.patch(f"/departments/{bar_id}", json={"name": "kitchen"})

    assert response.json()["code"] == "DUPLICATE_DEPARTMENT"
    assert await list_department_names(venue.staff) == ["Bar", "Kitchen"]


async def test_concurrent_creates_store_one_department(venue):
    await asyncio.gather(*(venue.manager.post("/departments", json=BAR) for _ in range(3)))

    assert await list_department_names(venue.staff) == ["Bar", "Kitchen"]


async def test_archived_department_frees_its_name(venue):
    await venue.manager.patch(f"/departments/{venue.department_id}", json={"archived": True})

    response = await venue.manager.post("/departments", json=BAR | {"name": "Kitchen"})

    assert response.status_code == 201


async def test_archived_department_stays_listed(venue):
    await venue.manager.patch(f"/departments/{venue.department_id}", json={"archived": True})

    [department] = (await venue.staff.get("/departments")).json()

    assert (department["name"], department["archived"]) == ("Kitchen", True)


async def test_name_of_a_department_in_another_venue_is_available(venue, other_venue):
    await other_venue.add_department("Bar")

    assert (await venue.manager.post("/departments", json=BAR)).status_code == 201
