from typing import Annotated

from pydantic import Field

from murmo.core.schemas import Page, PageSize, RequestModel, ResponseModel
from murmo.core.text import create_text_validator
from murmo.messages.schemas import MessageResponse
from murmo.profiles.schemas import UserResponse


class SearchQuery(RequestModel):
    q: Annotated[str, create_text_validator(min_length=1, max_length=100, single_line=True)]
    cursor: str | None = None
    limit: PageSize = 30


class SnippetSegment(ResponseModel):
    text: str
    is_match: bool


class SearchResult(ResponseModel):
    message: MessageResponse
    snippet: list[SnippetSegment] = Field(
        description="The words around the first match, from the text, transcript or a translation."
    )


class SearchPage(Page[SearchResult]):
    """Newest first."""

    users: list[UserResponse]
