import pytest

PUBLIC_FIELDS = {
    "id",
    "venueId",
    "userId",
    "displayName",
    "role",
    "departmentIds",
    "hasPin",
    "active",
}


async def update_member(client, member_client, **body):
    return await client.patch(f"/members/{member_client.member_id}", json=body)


@pytest.mark.parametrize("role", ["staff", "supervisor"])
async def test_private_fields_are_absent_below_manager(venue, role):
    client = getattr(venue, role)
    await venue.add_rate(client, "12.50")

    own_profile = (await client.get(f"/members/{client.member_id}")).json()
    members = (await client.get("/members")).json()

    assert [set(member) for member in (own_profile, *members)] == [PUBLIC_FIELDS] * 5


async def test_manager_edits_a_member(venue):
    bar_id = await venue.add_department("Bar")
    changes = {"role": "supervisor", "departmentIds": [bar_id], "payrollId": "E-17"}

    member = (await update_member(venue.manager, venue.staff, **changes)).json()

    assert {field_name: member[field_name] for field_name in changes} == changes


async def test_omitted_fields_are_unchanged(venue):
    await update_member(venue.manager, venue.staff, pin="1234", payrollId="E-17")

    member = (await update_member(venue.manager, venue.staff, role="supervisor")).json()

    assert (member["hasPin"], member["payrollId"]) == (True, "E-17")


async def test_null_clears_the_pin_and_payroll_id(venue):
    await update_member(venue.manager, venue.staff, pin="1234", payrollId="E-17")

    member = (await update_member(venue.manager, venue.staff, pin=None, payrollId=None)).json()

    assert (member["hasPin"], member["payrollId"]) == (False, None)


async def test_manager_cannot_grant_the_manager_role(venue):
    assert (await update_member(venue.manager, venue.staff, role="manager")).status_code == 403


async def test_owner_grants_the_manager_role(venue):
    await update_member(venue.owner, venue.staff, role="manager")

    assert (await venue.staff.get("/invites")).status_code == 200


@pytest.mark.parametrize(
    "body", [{"role": "staff"}, {"active": False}, {"hourlyRate": 1}, {"pin": "1234"}]
)
async def test_manager_cannot_change_another_manager(venue, body):
    other_manager = await venue.add_member("manager")

    assert (await update_member(venue.manager, other_manager, **body)).status_code == 403


async def test_manager_cannot_change_their_own_rate(venue):
    assert (await update_member(venue.manager, venue.manager, hourlyRate=99)).status_code == 403


async def test_manager_changes_their_own_departments(venue):
    assert (await update_member(venue.manager, venue.manager, departmentIds=[])).status_code == 200


@pytest.mark.parametrize(
    ("target", "body"),
    [("staff", {"role": "owner"}), ("owner", {"role": "staff"}), ("owner", {"active": False})],
)
async def test_ownership_moves_only_by_transfer(venue, target, body):
    response = await update_member(venue.owner, getattr(venue, target), **body)

    assert response.json()["code"] == "OWNER_ROLE_FIXED"


async def test_department_of_another_venue_is_not_found(venue, other_venue):
    response = await update_member(
        venue.manager, venue.staff, departmentIds=[other_venue.department_id]
    )

    assert response.status_code == 404


async def test_deactivation_keeps_the_name(venue):
    member = (await update_member(venue.manager, venue.staff, active=False)).json()

    assert member["displayName"] == "Sam Staff"


async def test_deactivation_ends_access(venue):
    await update_member(venue.manager, venue.staff, active=False)

    assert (await venue.staff.get("/members")).json()["code"] == "MEMBER_DEACTIVATED"


async def test_reactivation_restores_access(venue):
    await update_member(venue.manager, venue.staff, active=False)

    await update_member(venue.manager, venue.staff, active=True)

    assert (await venue.staff.get("/members")).status_code == 200


async def test_member_without_an_account_uses_the_kiosk(venue):
    response = await venue.manager.post("/members", json={"displayName": "Kai", "pin": "0042"})
    kiosk = await venue.add_kiosk(member_id=response.json()["id"], pin="0042")

    assert (await kiosk.get("/departments")).status_code == 200


async def test_manager_cannot_rename_a_member_with_an_account(venue):
    assert (await update_member(venue.manager, venue.staff, displayName="X")).status_code == 422


@pytest.mark.parametrize("pin", ["123", "12345", "12a4", "1234\n", "١٢٣٤"])
async def test_pin_must_be_four_ascii_digits(venue, pin):
    response = await update_member(venue.manager, venue.staff, pin=pin)

    assert response.json()["fieldErrors"] == {"pin": "Enter 4 digits."}


async def test_member_sets_their_own_pin(venue):
    await venue.staff.put("/me/pin", json={"pin": "2468"})
    kiosk = await venue.add_kiosk(member_id=venue.staff.member_id, pin="2468")

    assert (await kiosk.get("/departments")).status_code == 200


async def test_pin_cannot_be_changed_on_a_kiosk(venue):
    cook = await venue.add_member(pin="1234")
    kiosk = await venue.add_kiosk(member_id=cook.member_id, pin="1234")

    assert (await kiosk.put("/me/pin", json={"pin": "2468"})).status_code == 403


async def test_profile_name_reaches_the_team_list(venue):
    await venue.staff.patch("/me", json={"displayName": "Samira Staff"})

    member = (await venue.manager.get(f"/members/{venue.staff.member_id}")).json()

    assert member["displayName"] == "Samira Staff"


async def test_team_list_uses_three_queries(venue, record_queries):
    with record_queries() as queries:
        await venue.manager.get("/members")

    assert len(queries) == 3


async def test_logout_makes_the_venue_recheck_its_sockets(venue, record_queries):
    with record_queries() as queries:
        await venue.staff.post("/auth/logout")

    assert "pg_notify" in queries[-1]


async def test_manager_cannot_create_a_manager(venue):
    response = await venue.manager.post("/members", json={"displayName": "Ana", "role": "manager"})

    assert response.status_code == 403
