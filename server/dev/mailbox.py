"""A stand-in for the mail server."""

import re

CODE_PATTERN = re.compile(r"(?<!\d)\d{6}(?!\d)")


class Mailbox:
    """Keeps the last sign-in code of each address, and prints it."""

    def __init__(self) -> None:
        self.codes_by_email: dict[str, str] = {}

    async def send(self, *, recipient: str, subject: str, body: str) -> None:
        if match := CODE_PATTERN.search(body):
            self.codes_by_email[recipient] = match.group()
            print(f"Sign-in code for {recipient}: {match.group()}", flush=True)
