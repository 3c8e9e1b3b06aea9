from uuid import UUID

from murmo.core.schemas import ResponseModel


class UserResponse(ResponseModel):
    """What any signed-in user may know about another."""

    id: UUID
    handle: str
    display_name: str
    avatar_url: str | None
    language: str
