"""Outgoing mail."""

from typing import Protocol


class Mailer(Protocol):
    async def send(self, *, recipient: str, subject: str, body: str) -> None:
        """Send plain text, or raise an `ApiError`."""
