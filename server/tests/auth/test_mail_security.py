import ssl

import pytest
import trustme
from aiosmtpd.smtp import AuthResult

from tests.auth.helpers import EMAIL, Mailbox

LOGIN = {"smtp_username": "shiftbell", "smtp_password": "smtp-password"}


def check_login(server, session, envelope, mechanism, credentials):
    return AuthResult(success=credentials == (b"shiftbell", b"smtp-password"), handled=False)


def create_tls_context(authority, host_name="127.0.0.1"):
    tls_context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    authority.issue_cert(host_name).configure_cert(tls_context)
    return tls_context


@pytest.fixture
def trusted_authority(monkeypatch):
    authority = trustme.CA()
    with authority.cert_pem.tempfile() as certificate_path:
        monkeypatch.setenv("SSL_CERT_FILE", certificate_path)
        yield authority


@pytest.fixture
def deliver_by_starttls(account, open_context):
    """Return the recipients of the mail that a server requiring STARTTLS and a login accepts."""

    async def deliver_mail(tls_context, **login):
        await account.post("/auth/magic", json={"email": EMAIL})
        options = {"require_starttls": True, "auth_required": True, "authenticator": check_login}
        async with Mailbox(open_context, tls_context=tls_context, **options) as mailbox:
            await mailbox.deliver_mail(smtp_security="starttls", **LOGIN | login)
        return [message["To"] for message in mailbox.messages]

    return deliver_mail


async def test_mail_is_sent_with_starttls_and_a_login(deliver_by_starttls, trusted_authority):
    assert await deliver_by_starttls(create_tls_context(trusted_authority)) == [EMAIL]


async def test_refused_login_is_logged_by_its_type(deliver_by_starttls, trusted_authority, caplog):
    await deliver_by_starttls(create_tls_context(trusted_authority), smtp_password="wrong")

    assert caplog.messages[-1].endswith(": SMTPAuthenticationError")


async def test_untrusted_certificate_is_refused(deliver_by_starttls):
    assert await deliver_by_starttls(create_tls_context(trustme.CA())) == []


async def test_certificate_of_another_host_is_refused(deliver_by_starttls, trusted_authority):
    assert await deliver_by_starttls(create_tls_context(trusted_authority, "mail.example")) == []


async def test_mail_is_sent_with_implicit_tls(account, open_context, trusted_authority):
    await account.post("/auth/magic", json={"email": EMAIL})
    tls_context = create_tls_context(trusted_authority)

    async with Mailbox(open_context, implicit_tls_context=tls_context) as mailbox:
        await mailbox.deliver_mail(smtp_security="tls")

    assert len(mailbox.messages) == 1
