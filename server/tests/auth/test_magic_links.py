from uuid import UUID

import pytest
from sqlalchemy import func, select

from shiftbell.auth.errors import WrongCodeError, WrongPasswordError
from shiftbell.auth.identity import confirm_identity
from shiftbell.auth.magic_links import delete_expired_links
from shiftbell.auth.models import MagicLink
from shiftbell.auth.schemas import IdentityProof
from shiftbell.core.errors import InvalidFieldError
from tests.auth.helpers import EMAIL, PASSWORD, create_client, log_in, sign_up


async def redeem_link(client, **body):
    return await client.post("/auth/magic/redeem", json=body)


@pytest.fixture
def sign_in_by_link(app, anonymous, mailbox):
    async def redeem_new_link():
        token, _ = await mailbox.request_secrets(anonymous)
        return create_client(app, await redeem_link(anonymous, token=token))

    return redeem_new_link


@pytest.fixture
async def verified_account(account, sign_in_by_link):
    client = await sign_in_by_link()
    await client.put("/me/password", json={"newPassword": PASSWORD})
    return client


async def test_mailed_token_signs_in(account, anonymous, mailbox):
    token, _ = await mailbox.request_secrets(anonymous)

    response = await redeem_link(anonymous, token=token)

    assert response.json()["user"]["id"] == account.user_id


async def test_mailed_code_signs_in(account, anonymous, mailbox):
    _, code = await mailbox.request_secrets(anonymous)

    response = await redeem_link(anonymous, email=" ANA@example.com", code=f" {code} ")

    assert response.json()["user"]["id"] == account.user_id


async def test_code_is_bound_to_its_address(app, account, anonymous, mailbox):
    await sign_up(app, "ben@example.com")
    _, code = await mailbox.request_secrets(anonymous)

    response = await redeem_link(anonymous, email="ben@example.com", code=code)

    assert response.json()["code"] == "WRONG_CODE"


async def test_redeeming_the_code_consumes_the_link(account, anonymous, mailbox):
    token, code = await mailbox.request_secrets(anonymous)
    await redeem_link(anonymous, email=EMAIL, code=code)

    assert (await redeem_link(anonymous, token=token)).json()["code"] == "INVALID_LINK"


async def test_link_expires_after_10_minutes(account, anonymous, mailbox, clock):
    token, _ = await mailbox.request_secrets(anonymous)
    clock.advance_time(minutes=10)

    assert (await redeem_link(anonymous, token=token)).json()["code"] == "INVALID_LINK"


async def test_code_expires_after_10_minutes(account, anonymous, mailbox, clock):
    _, code = await mailbox.request_secrets(anonymous)
    clock.advance_time(minutes=10)

    assert (await redeem_link(anonymous, email=EMAIL, code=code)).json()["code"] == "WRONG_CODE"


@pytest.mark.parametrize(("age_seconds", "expected_count"), [(599, 1), (600, 0)])
async def test_cleanup_deletes_only_expired_links(
    account, anonymous, clock, open_context, age_seconds, expected_count
):
    await anonymous.post("/auth/magic", json={"email": EMAIL})
    clock.advance_time(seconds=age_seconds)

    async with open_context() as context:
        await delete_expired_links(context)

        assert await context.session.scalar(select(func.count(MagicLink.user_id))) == expected_count


async def test_new_link_replaces_the_previous_one(account, anonymous, mailbox):
    token, _ = await mailbox.request_secrets(anonymous)
    await mailbox.request_secrets(anonymous)

    assert (await redeem_link(anonymous, token=token)).json()["code"] == "INVALID_LINK"


async def test_opening_the_link_consumes_nothing(account, anonymous, mailbox):
    token, _ = await mailbox.request_secrets(anonymous)

    page = await anonymous.get(f"/auth/magic#token={token}")

    assert "shiftbell://magic" in page.text
    assert (await redeem_link(anonymous, token=token)).status_code == 200


async def test_redemption_requires_a_token_or_a_code(anonymous):
    assert (await redeem_link(anonymous, email=EMAIL)).status_code == 422


async def test_unknown_address_is_accepted_and_gets_no_mail(anonymous, mailbox):
    response = await anonymous.post("/auth/magic", json={"email": "nobody@example.com"})
    await mailbox.deliver_mail()

    assert (response.status_code, mailbox.messages) == (202, [])


async def test_request_with_a_name_signs_up_an_unknown_address(anonymous, mailbox):
    token, _ = await mailbox.request_secrets(anonymous, displayName="Ana Silva")

    response = await redeem_link(anonymous, token=token)

    assert response.json()["user"]["displayName"] == "Ana Silva"


async def test_request_with_a_name_does_not_rename_an_account(account, anonymous):
    await anonymous.post("/auth/magic", json={"email": EMAIL, "displayName": "Someone Else"})

    assert (await account.get("/me")).json()["displayName"] == "Ana Silva"


async def test_sixth_mail_request_is_throttled(anonymous):
    responses = [await anonymous.post("/auth/magic", json={"email": EMAIL}) for _ in range(6)]

    assert [response.status_code for response in responses] == [202] * 5 + [429]


async def test_five_wrong_codes_throttle_the_right_code(account, anonymous, mailbox):
    _, code = await mailbox.request_secrets(anonymous)
    for _ in range(5):
        await redeem_link(anonymous, email=EMAIL, code="wrong")

    assert (await redeem_link(anonymous, email=EMAIL, code=code)).status_code == 429


async def test_first_proof_revokes_the_other_sessions(account, sign_in_by_link):
    await sign_in_by_link()

    assert (await account.get("/me")).status_code == 401


async def test_first_proof_discards_the_password(account, anonymous, sign_in_by_link):
    client = await sign_in_by_link()

    assert (await client.get("/me")).json()["mustSetPassword"] is True
    assert (await log_in(anonymous)).status_code == 401


async def test_first_sign_in_by_link_discards_the_password_after_an_identity_confirmation(
    account, mailbox, open_context, sign_in_by_link
):
    _, code = await mailbox.request_secrets(account)
    async with open_context() as context:
        await confirm_identity(context, UUID(account.user_id), IdentityProof(code=code))

    client = await sign_in_by_link()

    assert (await client.get("/me")).json()["mustSetPassword"] is True


async def test_later_proof_keeps_sessions_and_password(verified_account, sign_in_by_link):
    await sign_in_by_link()

    assert (await verified_account.get("/me")).json()["mustSetPassword"] is False


async def test_link_resets_a_forgotten_password(verified_account, anonymous, sign_in_by_link):
    client = await sign_in_by_link()

    await client.put("/me/password", json={"newPassword": "new secret"})

    assert (await log_in(anonymous, EMAIL, "new secret")).status_code == 200


async def test_password_reset_closes_after_10_minutes(verified_account, sign_in_by_link, clock):
    client = await sign_in_by_link()
    clock.advance_time(minutes=10)

    response = await client.put("/me/password", json={"newPassword": "new secret"})

    assert response.status_code == 422


async def test_identity_code_works_once(account, anonymous, mailbox, open_context):
    _, code = await mailbox.request_secrets(anonymous)

    async with open_context() as context:
        await confirm_identity(context, UUID(account.user_id), IdentityProof(code=code))

        with pytest.raises(WrongCodeError):
            await confirm_identity(context, UUID(account.user_id), IdentityProof(code=code))


@pytest.mark.parametrize(
    ("proof", "expected_error"),
    [(IdentityProof(password="wrong"), WrongPasswordError), (IdentityProof(), InvalidFieldError)],
)
async def test_identity_is_refused_without_proof(account, open_context, proof, expected_error):
    async with open_context() as context:
        with pytest.raises(expected_error):
            await confirm_identity(context, UUID(account.user_id), proof)


async def test_link_survives_the_request_of_another_user(app, account, anonymous, mailbox):
    token, _ = await mailbox.request_secrets(anonymous)
    await sign_up(app, "ben@example.com")

    await anonymous.post("/auth/magic", json={"email": "ben@example.com"})

    assert (await redeem_link(anonymous, token=token)).status_code == 200
