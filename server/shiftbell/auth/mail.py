"""Sends the outbox's sign-in mail by SMTP."""

import logging
import smtplib
import ssl
from email.message import EmailMessage
from email.utils import format_datetime, make_msgid, parseaddr
from html import escape
from pathlib import Path
from string import Template

from anyio import to_thread

from shiftbell.auth.magic_links import is_token_current
from shiftbell.core.context import Context
from shiftbell.core.outbox import claim_due_messages, schedule_retry
from shiftbell.core.outbox_models import OutboxKind
from shiftbell.core.settings import Settings

TEMPLATE_DIRECTORY = Path(__file__).parent / "templates"
SMTP_TIMEOUT_SECONDS = 10
BATCH_SIZE = 20

logger = logging.getLogger(__name__)


async def send_pending_mail(context: Context) -> None:
    for message in await claim_due_messages(context, kind=OutboxKind.MAIL, limit=BATCH_SIZE):
        # A retry could otherwise deliver an invalid code after the one that replaced it.
        if not await is_token_current(context, message.payload["token"]):
            await context.session.delete(message)
            continue
        mail = build_sign_in_mail(context, **message.payload)
        try:
            await to_thread.run_sync(send_mail, context.settings, mail)
        except OSError as error:
            # The error's text can contain the recipient's address.
            logger.warning(
                "SMTP failed for outbox message %s: %s", message.id, type(error).__name__
            )
            schedule_retry(context, message)
            if not isinstance(error, smtplib.SMTPRecipientsRefused):
                # The server itself failed, so the rest of the batch would wait for it in vain.
                return
        else:
            await context.session.delete(message)


def build_sign_in_mail(
    context: Context, *, recipient: str, token: str, code: str, is_password_reset: bool = False
) -> EmailMessage:
    settings = context.settings
    # A fragment is sent to no server, so the token stays out of access logs.
    link = f"{settings.public_url.rstrip('/')}/auth/magic#token={token}"
    if is_password_reset:
        link += "&reset=true"
    link_label = "Choose a new password" if is_password_reset else "Sign in to Shiftbell"
    _, sender_address = parseaddr(settings.mail_from)

    mail = EmailMessage()
    mail["From"] = settings.mail_from
    mail["To"] = recipient
    mail["Subject"] = f"{code} is your Shiftbell code"
    mail["Date"] = format_datetime(context.now)
    mail["Message-ID"] = make_msgid(domain=sender_address.rpartition("@")[2])
    mail.set_content(render_template("sign_in_mail.txt", link=link, code=code))
    html = render_template("sign_in_mail.html", link=escape(link), code=code, link_label=link_label)
    mail.add_alternative(html, subtype="html")
    return mail


def render_template(file_name: str, **values: str) -> str:
    return Template((TEMPLATE_DIRECTORY / file_name).read_text("utf-8")).substitute(values)


def send_mail(settings: Settings, mail: EmailMessage) -> None:
    with connect_smtp(settings) as smtp:
        if settings.smtp_security == "starttls":
            smtp.starttls(context=ssl.create_default_context())
        if settings.smtp_username:
            smtp.login(settings.smtp_username, settings.smtp_password)
        smtp.send_message(mail)


def connect_smtp(settings: Settings) -> smtplib.SMTP:
    host, port = settings.smtp_host, settings.smtp_port
    if settings.smtp_security == "tls":
        tls_context = ssl.create_default_context()
        return smtplib.SMTP_SSL(host, port, timeout=SMTP_TIMEOUT_SECONDS, context=tls_context)
    return smtplib.SMTP(host, port, timeout=SMTP_TIMEOUT_SECONDS)
