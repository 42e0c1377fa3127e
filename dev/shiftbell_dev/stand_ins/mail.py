"""An SMTP server that keeps mail in memory."""

import asyncio
import socket
from collections.abc import Callable
from dataclasses import dataclass
from email import message_from_bytes, policy

from aiosmtpd.smtp import SMTP, Envelope, Session


@dataclass(frozen=True)
class Mail:
    recipient: str
    subject: str
    text: str


@dataclass
class MailHandler:
    receive_mail: Callable[[Mail], None]

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        body = message.get_body(preferencelist=("plain", "html"))
        text = body.get_content() if body else ""
        self.receive_mail(Mail(", ".join(envelope.rcpt_tos), str(message["Subject"]), text))
        return "250 OK"


async def start_mail_server(
    listening_socket: socket.socket, receive_mail: Callable[[Mail], None]
) -> asyncio.Server:
    handler = MailHandler(receive_mail)
    return await asyncio.get_running_loop().create_server(
        lambda: SMTP(handler, hostname="localhost", enable_SMTPUTF8=True), sock=listening_socket
    )
