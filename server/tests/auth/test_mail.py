import pytest
from sqlalchemy import select

from shiftbell.auth.mail import send_pending_mail
from shiftbell.core.outbox_models import OutboxMessage
from tests.auth.helpers import EMAIL, PASSWORD, sign_up


async def test_mail_carries_the_link_and_the_code(account, mailbox):
    token, code = await mailbox.request_secrets(account)

    [message] = mailbox.messages
    assert (message["To"], message["Subject"]) == (EMAIL, f"{code} is your Shiftbell code")
    link = f'href="http://localhost:8000/auth/magic#token={token}"'
    assert link in message.get_body("html").get_content()


async def test_password_reset_link_carries_the_reset_parameter(account, mailbox):
    await mailbox.request_secrets(account, isPasswordReset=True)

    assert "&reset=true\r\n" in mailbox.messages[0].get_body("plain").get_content()


async def test_sent_mail_leaves_the_outbox(account, mailbox, open_context):
    await mailbox.request_secrets(account)

    async with open_context() as context:
        assert await context.session.scalar(select(OutboxMessage)) is None


async def test_mail_is_retried_after_an_smtp_outage(account, mailbox, open_context, clock):
    await account.post("/auth/magic", json={"email": EMAIL})
    async with open_context() as context:
        await send_pending_mail(context)

    clock.advance_time(seconds=5)
    await mailbox.deliver_mail()

    assert len(mailbox.messages) == 1


async def test_refused_recipient_does_not_delay_other_mail(app, account, mailbox, clock):
    await sign_up(app, "ben@example.com")
    mailbox.refused_recipients.add(EMAIL)
    await account.post("/auth/magic", json={"email": EMAIL})
    clock.advance_time(seconds=1)

    await mailbox.request_secrets(account, "ben@example.com")

    assert [message["To"] for message in mailbox.messages] == ["ben@example.com"]


async def test_mail_is_not_sent_in_clear_text_when_starttls_is_missing(account, mailbox):
    await account.post("/auth/magic", json={"email": EMAIL})

    await mailbox.deliver_mail(smtp_security="starttls")

    assert mailbox.messages == []


@pytest.mark.parametrize("path", ["/auth/magic", "/auth/signup"])
@pytest.mark.parametrize("email", ["=?utf-8?q?ben?=@example.com", "=?utf-8?q??=@example.com"])
async def test_address_that_starts_with_an_encoded_word_is_refused(anonymous, path, email):
    body = {"email": email, "displayName": "Ben", "password": PASSWORD}

    response = await anonymous.post(path, json=body)

    assert (response.status_code, list(response.json().get("fieldErrors", []))) == (422, ["email"])


async def test_replaced_link_is_not_mailed_after_an_smtp_outage(
    account, mailbox, open_context, clock
):
    await account.post("/auth/magic", json={"email": EMAIL})
    async with open_context() as context:
        await send_pending_mail(context)
    _, code = await mailbox.request_secrets(account)

    clock.advance_time(seconds=5)
    await mailbox.deliver_mail()

    subjects = [message["Subject"] for message in mailbox.messages]
    assert subjects == [f"{code} is your Shiftbell code"]


async def test_expired_link_is_not_mailed(account, mailbox, clock):
    await account.post("/auth/magic", json={"email": EMAIL})
    clock.advance_time(minutes=10)

    await mailbox.deliver_mail()

    assert mailbox.messages == []
