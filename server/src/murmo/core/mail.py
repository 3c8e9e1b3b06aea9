"""Outgoing mail."""

from enum import StrEnum, auto
from typing import Protocol

import aiosmtplib
import structlog
from fastapi_mail import ConnectionConfig, FastMail, MessageSchema, MessageType
from fastapi_mail.errors import ConnectionErrors
from pydantic import EmailStr, Field, NameEmail, SecretStr
from pydantic_settings import SettingsConfigDict

from murmo.core.errors import ErrorCode, InvalidInputError, UnavailableError
from murmo.core.settings import EnvironmentSettings

logger = structlog.get_logger()


class Mailer(Protocol):
    async def send(self, *, recipient: str, subject: str, body: str) -> None:
        """Send plain text to one validated address, or raise an `ApiError`."""


class MailSecurity(StrEnum):
    STARTTLS = auto()
    TLS = auto()
    NONE = auto()


class MailSettings(EnvironmentSettings):
    model_config = SettingsConfigDict(env_prefix="MURMO_MAIL_")

    host: str
    sender: EmailStr
    port: int = 587
    security: MailSecurity = MailSecurity.STARTTLS
    username: str = ""
    password: SecretStr = SecretStr("")
    timeout_seconds: int = Field(default=10, ge=1)


class SmtpMailer:
    def __init__(self, settings: MailSettings) -> None:
        self._client = FastMail(
            ConnectionConfig(
                MAIL_SERVER=settings.host,
                MAIL_PORT=settings.port,
                MAIL_STARTTLS=settings.security is MailSecurity.STARTTLS,
                MAIL_SSL_TLS=settings.security is MailSecurity.TLS,
                MAIL_USERNAME=settings.username,
                MAIL_PASSWORD=settings.password,
                USE_CREDENTIALS=bool(settings.username),
                MAIL_FROM=settings.sender,
                MAIL_FROM_NAME="Murmo",
                TIMEOUT=settings.timeout_seconds,
            )
        )

    async def send(self, *, recipient: str, subject: str, body: str) -> None:
        message = MessageSchema(
            recipients=[NameEmail("", recipient)],
            subject=subject,
            body=body,
            subtype=MessageType.plain,
        )
        try:
            await self._client.send_message(message)
        except aiosmtplib.SMTPRecipientsRefused as error:
            raise InvalidInputError(
                "email: the mail server refused this address", code=ErrorCode.MAIL_FAILED
            ) from error
        except (ConnectionErrors, aiosmtplib.SMTPException, OSError) as error:
            # The server's reply may quote the recipient, which must stay out of logs.
            logger.error("mail_failed", reason=str(error).replace(recipient, "<recipient>"))
            raise UnavailableError(
                "The mail server is unavailable. Retry later.", code=ErrorCode.MAIL_FAILED
            ) from error
