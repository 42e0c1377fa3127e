import asyncio

import pytest
from sqlalchemy import select

from shiftbell.auth.models import ThrottleCounter
from shiftbell.auth.throttle import delete_expired_counters
from tests.auth.helpers import EMAIL, PASSWORD, create_client, log_in, sign_up

SIGNUP = {"email": EMAIL, "password": PASSWORD, "displayName": "Ana Silva"}


async def fail_logins(client, attempt_count, email=EMAIL):
    for _ in range(attempt_count):
        await log_in(client, email, "wrong password")


async def test_signup_opens_a_session(account):
    response = await account.get("/me")

    assert response.json() == {
        "id": account.user_id,
        "email": "ana@example.com",
        "displayName": "Ana Silva",
        "mustSetPassword": False,
    }


async def test_signup_rejects_a_taken_address_in_any_case(account, anonymous):
    response = await anonymous.post("/auth/signup", json=SIGNUP | {"email": " ANA@Example.com "})

    assert (response.status_code, response.json()["code"]) == (409, "EMAIL_TAKEN")


async def test_concurrent_signups_create_one_account(anonymous):
    responses = await asyncio.gather(
        *(anonymous.post("/auth/signup", json=SIGNUP) for _ in range(3))
    )

    assert sorted(response.status_code for response in responses) == [201, 409, 409]


@pytest.mark.parametrize(
    ("field_name", "value", "expected_message"),
    [
        ("email", "ana", "Enter an email address, like name@example.com."),
        ("email", "a@b.com\nBcc: c@d.com", "Enter an email address, like name@example.com."),
        ("password", "7 chars", "Use at least 8 characters."),
        ("password", "x" * 129, "Use at most 128 characters."),
        ("displayName", "  ", "This is required."),
    ],
)
async def test_signup_names_the_invalid_field(anonymous, field_name, value, expected_message):
    response = await anonymous.post("/auth/signup", json=SIGNUP | {field_name: value})

    assert response.json()["fieldErrors"] == {field_name: expected_message}


async def test_login_ignores_case_and_surrounding_spaces(account, anonymous):
    response = await log_in(anonymous, "  Ana@EXAMPLE.com ")

    assert response.json()["user"]["id"] == account.user_id


async def test_login_answers_alike_for_an_unknown_address(account, anonymous):
    wrong_password = await log_in(anonymous, EMAIL, "wrong password")
    unknown_address = await log_in(anonymous, "nobody@example.com")

    assert (wrong_password.status_code, unknown_address.status_code) == (401, 401)
    assert wrong_password.json() == unknown_address.json()


async def test_login_compares_the_password_past_72_bytes(anonymous):
    await anonymous.post("/auth/signup", json=SIGNUP | {"password": "x" * 100 + "a"})

    assert (await log_in(anonymous, EMAIL, "x" * 100 + "b")).status_code == 401


async def test_ten_failed_logins_throttle_the_address(account, anonymous, clock):
    await fail_logins(anonymous, 10)
    clock.advance_time(minutes=5)

    response = await log_in(anonymous)

    assert (response.status_code, response.headers["Retry-After"]) == (429, "600")


async def test_concurrent_logins_share_one_attempt_count(account, anonymous):
    responses = await asyncio.gather(*(log_in(anonymous, EMAIL, "wrong") for _ in range(12)))

    assert sorted(response.status_code for response in responses) == [401] * 10 + [429] * 2


async def test_throttle_ends_after_15_minutes(account, anonymous, clock):
    await fail_logins(anonymous, 11)
    clock.advance_time(minutes=15)

    assert (await log_in(anonymous)).status_code == 200


async def test_throttle_spares_colleagues_on_the_same_network(account, anonymous):
    await fail_logins(anonymous, 11, "ben@example.com")

    assert (await log_in(anonymous)).status_code == 200


async def test_successful_login_clears_the_attempt_count(account, anonymous):
    await fail_logins(anonymous, 9)
    await log_in(anonymous)

    assert (await log_in(anonymous)).status_code == 200


async def test_expired_attempt_counts_are_deleted(anonymous, clock, open_context):
    await fail_logins(anonymous, 1)
    clock.advance_time(minutes=15)

    async with open_context() as context:
        await delete_expired_counters(context)

        assert await context.session.scalar(select(ThrottleCounter)) is None


async def test_logout_revokes_only_that_session(app, account, anonymous):
    second_device = create_client(app, await log_in(anonymous))

    await account.post("/auth/logout")

    assert (await account.get("/me")).status_code == 401
    assert (await second_device.get("/me")).status_code == 200


async def test_password_change_replaces_the_password(account, anonymous):
    await account.put(
        "/me/password", json={"currentPassword": PASSWORD, "newPassword": "new secret"}
    )

    assert (await log_in(anonymous)).status_code == 401
    assert (await log_in(anonymous, EMAIL, "new secret")).status_code == 200


async def test_password_change_revokes_the_other_sessions(app, account, anonymous):
    second_device = create_client(app, await log_in(anonymous))
    other_account = await sign_up(app, "ben@example.com")

    await account.put(
        "/me/password", json={"currentPassword": PASSWORD, "newPassword": "new secret"}
    )

    clients = (account, second_device, other_account)
    assert [(await client.get("/me")).status_code for client in clients] == [200, 401, 200]


async def test_wrong_current_password_keeps_the_session(account):
    body = {"currentPassword": "wrong", "newPassword": "new secret"}

    response = await account.put("/me/password", json=body)

    assert (response.status_code, response.json()["code"]) == (403, "WRONG_PASSWORD")


async def test_password_change_requires_the_current_password(account):
    response = await account.put("/me/password", json={"newPassword": "new secret"})

    assert list(response.json()["fieldErrors"]) == ["currentPassword"]
