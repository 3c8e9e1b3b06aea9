from pydantic import Field

from murmo.core.schemas import RequestModel

MAX_TOKEN_LENGTH = 2048


class PushTokenRequest(RequestModel):
    token: str = Field(
        max_length=MAX_TOKEN_LENGTH,
        pattern=r"^[ -~]+$",
        description="Printable ASCII. The server passes it to the push gateway unchanged.",
    )
