"""Accounts created through the API, and a local SMTP server that receives their mail."""

import asyncio
import re
from email import message_from_bytes, policy
from types import SimpleNamespace

from aiosmtpd.smtp import SMTP

from shiftbell.auth.mail import send_pending_mail
from tests.factories import ApiClient

EMAIL = "ana@example.com"
PASSWORD = "correct horse"


def create_client(app, session_response):
    session = session_response.json()
    return ApiClient(app, token=session["token"], user_id=session["user"]["id"])


async def sign_up(app, email=EMAIL, display_name="Ana Silva"):
    body = {"email": email, "password": PASSWORD, "displayName": display_name}
    return create_client(app, await ApiClient(app).post("/auth/signup", json=body))


async def log_in(client, email=EMAIL, password=PASSWORD):
    return await client.post("/auth/login", json={"email": email, "password": password})


class Mailbox:
    def __init__(self, open_context, *, implicit_tls_context=None, **smtp_options):
        self.open_context = open_context
        self.implicit_tls_context = implicit_tls_context
        self.smtp_options = smtp_options
        self.messages = []
        self.refused_recipients = set()

    async def __aenter__(self):
        hooks = SimpleNamespace(handle_RCPT=self.check_recipient, handle_DATA=self.record_message)
        self.server = await asyncio.get_running_loop().create_server(
            lambda: SMTP(hooks, hostname="localhost", **self.smtp_options),
            host="127.0.0.1",
            port=0,
            ssl=self.implicit_tls_context,
        )
        return self

    async def __aexit__(self, *exception_details):
        self.server.close()

    async def record_message(self, server, session, envelope):
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"

    async def check_recipient(self, server, session, envelope, address, options):
        if address in self.refused_recipients:
            return "450 Mailbox unavailable"
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def deliver_mail(self, **setting_overrides):
        smtp_port = self.server.sockets[0].getsockname()[1]
        settings = {"smtp_port": smtp_port, "smtp_security": "none"} | setting_overrides
        async with self.open_context(**settings) as context:
            await send_pending_mail(context)

    async def request_secrets(self, client, email=EMAIL, **fields):
        """Request a magic link and return the `token` and `code` that arrive by SMTP."""
        await client.post("/auth/magic", json={"email": email, **fields})
        await self.deliver_mail()
        text = self.messages[-1].get_body("plain").get_content()
        return re.search(r"#token=([\w-]+)", text)[1], re.search(r"\b\d{6}\b", text)[0]
