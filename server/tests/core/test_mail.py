import asyncio
import email
import email.policy
import socket

import pytest
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import AuthResult
from pydantic import ValidationError
from structlog.testing import capture_logs

from murmo.core.errors import ErrorCode, InvalidInputError, UnavailableError
from murmo.core.mail import MailSettings, SmtpMailer


class SmtpHandler:
    def __init__(self):
        self.envelopes = []
        self.logins = []

    def authenticate(self, _server, _session, _envelope, _mechanism, credentials):
        self.logins.append((credentials.login, credentials.password))
        return AuthResult(success=True)

    async def handle_RCPT(self, _server, _session, envelope, address, _options):  # noqa: N802
        if address.startswith("unknown"):
            return "550 No such mailbox"
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        if envelope.rcpt_tos[0].startswith("full"):
            return f"452 {envelope.rcpt_tos[0]} is over quota"
        self.envelopes.append(envelope)
        return "250 OK"


@pytest.fixture
def smtp_server():
    with socket.create_server(("127.0.0.1", 0)) as probe:
        port = probe.getsockname()[1]
    handler = SmtpHandler()
    controller = Controller(
        handler, "127.0.0.1", port, authenticator=handler.authenticate, auth_require_tls=False
    )
    controller.start()
    yield controller
    controller.stop()


def create_mailer(port, **settings):
    defaults = {"host": "127.0.0.1", "sender": "hello@example.com", "security": "none"}
    return SmtpMailer(MailSettings(port=port, **(defaults | settings)))


async def send_mail(mailer, recipient="mira@example.com"):
    await mailer.send(recipient=recipient, subject="確認コード", body="Código: 481220")


async def test_mail_arrives_with_its_text_intact(smtp_server):
    await send_mail(create_mailer(smtp_server.port))

    [envelope] = smtp_server.handler.envelopes
    message = email.message_from_bytes(envelope.content, policy=email.policy.default)
    assert envelope.rcpt_tos == ["mira@example.com"]
    assert message["From"] == "Murmo <hello@example.com>"
    assert message["Subject"] == "確認コード"
    assert message.get_body().get_content() == "Código: 481220"


async def test_mailer_logs_in_when_it_has_a_username(smtp_server):
    await send_mail(create_mailer(smtp_server.port, username="murmo", password="secret"))

    assert smtp_server.handler.logins == [(b"murmo", b"secret")]


async def test_starttls_is_required_when_configured(smtp_server):
    with pytest.raises(UnavailableError):
        await send_mail(create_mailer(smtp_server.port, security="starttls"))

    assert smtp_server.handler.envelopes == []


async def test_refused_recipient_is_an_input_error(smtp_server):
    with pytest.raises(InvalidInputError) as error:
        await send_mail(create_mailer(smtp_server.port), "unknown@example.com")

    assert error.value.body.code == ErrorCode.MAIL_FAILED


async def test_failure_is_logged_without_the_recipient(smtp_server):
    with capture_logs() as logs, pytest.raises(UnavailableError):
        await send_mail(create_mailer(smtp_server.port), "full@example.com")

    assert "over quota" in str(logs)
    assert "full@example.com" not in str(logs)


async def test_silent_server_times_out():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        mailer = create_mailer(listener.getsockname()[1], timeout_seconds=1)

        with pytest.raises(UnavailableError):
            await asyncio.wait_for(send_mail(mailer), timeout=30)


def test_settings_come_from_the_environment(monkeypatch):
    monkeypatch.setenv("MURMO_MAIL_HOST", "127.0.0.1")
    monkeypatch.setenv("MURMO_MAIL_SENDER", "hello@example.com")

    settings = MailSettings()

    assert (settings.host, settings.port, settings.security) == ("127.0.0.1", 587, "starttls")


def test_host_and_sender_are_required():
    with pytest.raises(ValidationError) as error:
        MailSettings()

    assert [problem["loc"] for problem in error.value.errors()] == [("host",), ("sender",)]
